import { Emitter } from '../../src/platform/Emitter';
import type { Connectivity, Unsubscribe } from '../../src/platform/services';

export class FakeConnectivity implements Connectivity {
  private readonly changes = new Emitter<boolean>();
  private isOnline = true;

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.addListener(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.notifyListeners(isOnline);
  }
}
