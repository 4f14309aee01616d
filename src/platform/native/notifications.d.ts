// Metro resolves ./notifications to notifications.android.ts or notifications.ios.ts.
import type { LinkSource, NotificationScheduler } from '../services';

export const notificationScheduler: NotificationScheduler;
/** The links of tapped notifications. */
export const notificationLinks: LinkSource;
