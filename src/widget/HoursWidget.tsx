// The library calls these components as plain functions, so they cannot use hooks or fragments.
import type { ComponentType, ReactElement } from 'react';
import type {
  FlexWidgetProps,
  FlexWidgetStyle,
  HexColor,
  SvgWidgetProps,
  TextWidgetProps,
  TextWidgetStyle,
} from 'react-native-android-widget';
import { displayName as appName } from '../../app.json';
import { MINUTES_PER_HOUR } from '../domain/duration';
import { getGoalRatio } from '../domain/pace';
import { i18n } from '../i18n';
import { capitalizeText, getFormatters } from '../i18n/formatters';
import { LINK_PREFIX } from '../navigation/deepLinks';
import type { WidgetContent } from '../platform/services';
import { FONTS, RADIUS, SPACING, type ColorName, type Theme } from '../theme';

/** Playfair Display's lining digits, as a font of their own: a widget cannot set `fontVariant`. */
const FIGURE_FONT = 'SheafFigures-Bold';
/** Android takes whole numbers as layout weights. */
const PROGRESS_WEIGHT = 1000;

/** The library's elements. They are a parameter because the library does not load in a browser. */
export interface WidgetElements {
  FlexWidget: ComponentType<FlexWidgetProps>;
  SvgWidget: ComponentType<SvgWidgetProps>;
  TextWidget: ComponentType<TextWidgetProps>;
}

interface RenderContext extends WidgetElements {
  colors: Record<ColorName, HexColor>;
}

type WithRenderContext<Props> = Props & { context: RenderContext };
type Hours = Extract<WidgetContent, { status: 'ready' }>;

export function renderHoursWidget(
  content: WidgetContent,
  theme: Theme,
  elements: WidgetElements,
): ReactElement {
  const context = { ...elements, colors: theme.colors as RenderContext['colors'] };
  return content.status === 'ready' ? (
    <HoursCard {...content} context={context} />
  ) : (
    <MessageCard message={i18n.t(`widget:${content.status}`)} context={context} />
  );
}

function HoursCard({ context, ...hours }: WithRenderContext<Hours>): ReactElement {
  const { FlexWidget, TextWidget, colors } = context;
  const { month, totalMinutes, goalHours } = hours;
  const { formatMonth, formatNumber } = getFormatters();
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={describeHours(hours)}
      style={{ ...styles.card, backgroundColor: colors.background }}
    >
      <FlexWidget style={styles.row}>
        <FlexWidget style={styles.summary}>
          <TextWidget
            text={capitalizeText(formatMonth(month))}
            maxLines={1}
            style={{ ...styles.label, color: colors.textMuted }}
          />
          <HoursFigure figure={formatNumber(totalMinutes / MINUTES_PER_HOUR)} context={context} />
        </FlexWidget>
        <LogButton context={context} />
      </FlexWidget>
      {goalHours !== null && (
        <GoalProgress ratio={getGoalRatio(totalMinutes, goalHours)} context={context} />
      )}
    </FlexWidget>
  );
}

function HoursFigure({ context, figure }: WithRenderContext<{ figure: string }>): ReactElement {
  const { FlexWidget, TextWidget, colors } = context;
  // The widget cannot grow, so a figure such as "123.75" shrinks to fit beside the button.
  const fontSize = figure.length > 4 ? 34 : 46;
  return (
    <FlexWidget style={styles.figureRow}>
      <TextWidget
        text={figure}
        allowFontScaling={false}
        style={{ fontFamily: FIGURE_FONT, fontSize, color: colors.text }}
      />
      <TextWidget
        text={i18n.t('units.hourSymbol')}
        allowFontScaling={false}
        maxLines={1}
        style={{ ...styles.unit, color: colors.textMuted }}
      />
    </FlexWidget>
  );
}

function LogButton({ context }: { context: RenderContext }): ReactElement {
  const { FlexWidget, SvgWidget, colors } = context;
  const plusIcon = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="M12 3v18M3 12h18" stroke="${colors.onPrimary}" stroke-width="2" stroke-linecap="round"/>
  </svg>`;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: `${LINK_PREFIX}log` }}
      accessibilityLabel={i18n.t('titles.logActivity')}
      style={{ ...styles.button, backgroundColor: colors.primary }}
    >
      <SvgWidget svg={plusIcon} style={styles.icon} />
    </FlexWidget>
  );
}

function GoalProgress({ context, ratio }: WithRenderContext<{ ratio: number }>): ReactElement {
  const { FlexWidget, colors } = context;
  const filledWeight = Math.round(ratio * PROGRESS_WEIGHT);
  return (
    <FlexWidget style={{ ...styles.track, backgroundColor: colors.surfaceRaised }}>
      <FlexWidget
        style={{ ...styles.segment, flex: filledWeight, backgroundColor: colors.accent }}
      />
      <FlexWidget style={{ ...styles.segment, flex: PROGRESS_WEIGHT - filledWeight }} />
    </FlexWidget>
  );
}

function MessageCard({ context, message }: WithRenderContext<{ message: string }>): ReactElement {
  const { FlexWidget, TextWidget, colors } = context;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={message}
      style={{ ...styles.card, backgroundColor: colors.background }}
    >
      <TextWidget text={appName} style={{ ...styles.title, color: colors.text }} />
      <TextWidget text={message} style={{ ...styles.label, color: colors.accent }} />
    </FlexWidget>
  );
}

function describeHours({ month, totalMinutes, goalHours }: Hours): string {
  const { formatHours, formatMonth } = getFormatters();
  const values = { month: formatMonth(month), hours: formatHours(totalMinutes / MINUTES_PER_HOUR) };
  return goalHours === null
    ? i18n.t('widget:summary', values)
    : i18n.t('widget:summaryWithGoal', { ...values, goal: formatHours(goalHours) });
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  row: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  summary: { width: 0, flex: 1 },
  // Android aligns the texts of a top-aligned row by their baselines.
  figureRow: { flexDirection: 'row' },
  label: { fontFamily: FONTS.medium, fontSize: 14 },
  title: { fontFamily: FONTS.display, fontSize: 28 },
  unit: { fontFamily: FONTS.display, fontSize: 22, marginLeft: SPACING.sm },
  button: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  icon: { width: 24, height: 24 },
  track: {
    width: 'match_parent',
    height: 8,
    flexDirection: 'row',
    marginTop: SPACING.sm,
    borderRadius: 4,
  },
  segment: { width: 0, height: 'match_parent', borderRadius: 4 },
} satisfies Record<string, FlexWidgetStyle & TextWidgetStyle>;
