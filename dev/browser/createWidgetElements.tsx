import type { CSSProperties } from 'react';
import type { FlexWidgetStyle } from 'react-native-android-widget';
import type { WidgetElements } from '../../src/widget/HoursWidget';

/** HTML in place of the views that Android builds for a widget. */
export function createWidgetElements(openUri: (uri: string) => void): WidgetElements {
  return {
    FlexWidget({ accessibilityLabel, children, clickActionData, style = {} }) {
      const uri = clickActionData?.uri;
      const interactionProps =
        typeof uri === 'string'
          ? { role: 'button', onClick: () => openUri(uri) }
          : { role: accessibilityLabel && 'group' };
      return (
        <div aria-label={accessibilityLabel} style={convertFlexStyle(style)} {...interactionProps}>
          {children}
        </div>
      );
    },
    SvgWidget: ({ svg, style }) => (
      <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} style={style} />
    ),
    TextWidget: ({ text, style }) => <span style={style}>{text}</span>,
  };
}

function convertFlexStyle(widgetStyle: FlexWidgetStyle): CSSProperties {
  const { width, height, paddingHorizontal, ...style } = widgetStyle;
  return {
    boxSizing: 'border-box',
    display: 'flex',
    flexDirection: 'column',
    alignItems: style.flexDirection === 'row' ? 'baseline' : 'flex-start',
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    paddingInline: paddingHorizontal,
    ...style,
  };
}
