import { Emitter } from '../../src/platform/Emitter';
import type { LinkSource, Unsubscribe } from '../../src/platform/services';

export class FakeLinkSource implements LinkSource {
  private readonly urls = new Emitter<string>();
  /** The link that launches the app. */
  initialUrl: string | null = null;

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  onUrl(listener: (url: string) => void): Unsubscribe {
    return this.urls.addListener(listener);
  }

  /** Opens a link in the running app. */
  openUrl(url: string): void {
    this.urls.notifyListeners(url);
  }
}
