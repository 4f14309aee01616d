import type { Unsubscribe } from './services';

/** Delivers values of one type to any number of listeners. */
export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  addListener(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notifyListeners(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }
}
