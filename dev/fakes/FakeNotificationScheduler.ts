import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/platform/services';

export class FakeNotificationScheduler implements NotificationScheduler {
  permission: NotificationPermission = 'granted';
  scheduled: ScheduledNotification[] = [];
  delivered: LocalNotification[] = [];

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.permission = 'granted';
  }

  async replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.delivered.push(notification);
  }

  async cancelAll(): Promise<void> {
    this.scheduled = [];
    this.delivered = [];
  }
}
