import {
  FlexWidget,
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  SvgWidget,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { HomeWidget, WidgetContent } from '../platform/services';
import { themes } from '../theme';
import { renderHoursWidget } from './HoursWidget';
import { loadContentWithoutApp, type WidgetServices } from './widgetContent';

/** The name of the Kotlin class that provides the widget. */
const WIDGET_NAME = 'HoursWidget';

// On iOS the library finds no widget and draws nothing.
export const androidWidget: HomeWidget = {
  isPlaced: async () => (await getWidgetInfo(WIDGET_NAME)).length > 0,
  drawContent: content =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: () => renderBothThemes(content),
    }),
};

/** Android runs the task when a widget is added or resized, and every 30 minutes. */
export function registerWidgetTask(services: WidgetServices): void {
  registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
    if (widgetAction !== 'WIDGET_DELETED') {
      renderWidget(renderBothThemes(await loadContentWithoutApp(services)));
    }
  });
}

/** Android shows the one that matches the system's appearance. */
function renderBothThemes(content: WidgetContent): WidgetRepresentation {
  const elements = { FlexWidget, SvgWidget, TextWidget };
  return {
    light: renderHoursWidget(content, themes.light, elements),
    dark: renderHoursWidget(content, themes.dark, elements),
  };
}
