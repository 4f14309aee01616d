import { useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import logoUrl from '../../assets/images/logo.png?url';
import type { LocalNotification } from '../../src/platform/services';
import { themes } from '../../src/theme';
import { renderHoursWidget } from '../../src/widget/HoursWidget';
import type { PreviewServices } from '../createPreviewServices';
import { createWidgetElements } from './createWidgetElements';
import './launcher.css';

/** The phone's home screen, beside the app in a wide window: notifications and the widget. */
export function Launcher({ services }: { services: PreviewServices }): ReactElement {
  const { clock, links, notifications, widget } = services;
  const theme = useColorScheme() === 'light' ? themes.light : themes.dark;
  const widgetElements = useMemo(() => createWidgetElements(uri => links.openUrl(uri)), [links]);
  const deliveredNotifications = useSyncExternalStore(
    listener => notifications.changes.addListener(listener),
    () => notifications.delivered,
  );
  const widgetContent = useSyncExternalStore(
    listener => widget.changes.addListener(listener),
    () => widget.content,
  );

  function openNotification({ id, url }: LocalNotification): void {
    notifications.dismissNotification(id);
    links.openUrl(url);
  }

  function advanceToNextReminder(): void {
    const [fireAt] = notifications.scheduled.map(item => item.fireAt.toISOString()).sort();
    if (fireAt) {
      clock.setNow(fireAt);
    }
  }

  return (
    <>
      {deliveredNotifications.map(notification => (
        <button
          key={notification.id}
          className="notification"
          onClick={() => openNotification(notification)}
        >
          <img alt="" src={logoUrl} />
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
        </button>
      ))}
      {widgetContent && (
        <div className="widget">{renderHoursWidget(widgetContent, theme, widgetElements)}</div>
      )}
      <footer>
        <button disabled={widgetContent !== null} onClick={() => widget.placeWidget(services)}>
          Place the widget
        </button>
        <button onClick={advanceToNextReminder}>Advance to the next reminder</button>
      </footer>
    </>
  );
}
