import { Emitter } from '../../src/platform/Emitter';
import type { PushGateway, PushMessage, Unsubscribe } from '../../src/platform/services';

export class FakePushGateway implements PushGateway {
  private readonly messages = new Emitter<PushMessage>();
  readonly registeredTokens: string[] = [];

  register(token: string): void {
    this.registeredTokens.push(token);
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.messages.addListener(listener);
  }

  fireMessage(message: PushMessage): void {
    this.messages.notifyListeners(message);
  }
}
