import { Emitter } from '../../src/platform/Emitter';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/platform/services';
import type { FakeClock } from './FakeClock';

/** Delivers each notification when the clock reaches its time, whether or not the app is running. */
export class FakeNotificationScheduler implements NotificationScheduler {
  readonly changes = new Emitter();
  permission: NotificationPermission = 'granted';
  /** What the user answers when the system prompts for the permission. */
  promptAnswer: NotificationPermission = 'granted';
  scheduled: ScheduledNotification[] = [];
  delivered: LocalNotification[] = [];

  constructor(private readonly clock: FakeClock) {
    clock.onTick(() => this.deliverDueNotifications());
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  /** The user allows notifications there and returns to the app. */
  async openSystemSettings(): Promise<void> {
    this.permission = 'granted';
    this.clock.emitTick();
  }

  /** Like iOS, this discards what is scheduled without the permission. */
  async replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
    this.scheduled = this.permission === 'granted' ? notifications : [];
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') {
      this.setDelivered([
        ...this.delivered.filter(({ id }) => id !== notification.id),
        notification,
      ]);
    }
  }

  async cancelAll(): Promise<void> {
    this.scheduled = [];
    this.setDelivered([]);
  }

  dismissNotification(notificationId: number): void {
    this.setDelivered(this.delivered.filter(({ id }) => id !== notificationId));
  }

  private deliverDueNotifications(): void {
    const now = this.clock.getNow();
    const dueNotifications = this.scheduled.filter(({ fireAt }) => fireAt <= now);
    this.scheduled = this.scheduled.filter(({ fireAt }) => fireAt > now);
    dueNotifications.forEach(notification => this.showNotification(notification));
  }

  private setDelivered(notifications: LocalNotification[]): void {
    this.delivered = notifications;
    this.changes.notifyListeners();
  }
}
