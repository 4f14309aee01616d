import { Emitter } from '../../src/platform/Emitter';
import type { Clock, Unsubscribe } from '../../src/platform/services';

/** Follows the real time until `setNow` stops it at an instant. */
export class FakeClock implements Clock {
  private readonly ticks = new Emitter();
  private fixedNow: string | null = null;
  private timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  getNow(): Date {
    return this.fixedNow ? new Date(this.fixedNow) : new Date();
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  onTick(listener: () => void): Unsubscribe {
    return this.ticks.addListener(listener);
  }

  setNow(now: string): void {
    this.fixedNow = now;
    this.emitTick();
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
    this.emitTick();
  }

  emitTick(): void {
    this.ticks.notifyListeners();
  }
}
