import type { Services } from '../src/platform/services';
import { createWebSocketPushGateway } from '../src/sync/webSocketPushGateway';
import { BarCanvas } from './browser/BarCanvas';
import { DatePicker } from './browser/DatePicker';
import { DownloadShareSheet } from './browser/DownloadShareSheet';
import { databaseDriver } from './browser/databaseDriver';
import { files, photoPicker } from './browser/pickers';
import { createBrowserStorage } from './browser/storage';
import { FakeClock } from './fakes/FakeClock';
import { FakeConnectivity } from './fakes/FakeConnectivity';
import { FakeHomeWidget } from './fakes/FakeHomeWidget';
import { FakeKeystore } from './fakes/FakeKeystore';
import { FakeLinkSource } from './fakes/FakeLinkSource';
import { FakeNotificationScheduler } from './fakes/FakeNotificationScheduler';

export interface PreviewServices extends Services {
  clock: FakeClock;
  keystore: FakeKeystore;
  links: FakeLinkSource;
  notifications: FakeNotificationScheduler;
  shareSheet: DownloadShareSheet;
  widget: FakeHomeWidget;
}

export function createPreviewServices(): PreviewServices {
  const clock = new FakeClock();
  setInterval(() => clock.emitTick(), 60_000);

  const connectivity = new FakeConnectivity();
  connectivity.setOnline(navigator.onLine);
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));

  return {
    apiUrl: import.meta.env.VITE_API_URL ?? 'http://localhost:8000',
    deviceLocale: navigator.language,
    clock,
    keystore: new FakeKeystore(createBrowserStorage('keystore')),
    settingsStorage: createBrowserStorage('settings'),
    databaseDriver,
    connectivity,
    notifications: new FakeNotificationScheduler(clock),
    links: new FakeLinkSource(),
    createPushGateway: createWebSocketPushGateway,
    widget: new FakeHomeWidget(),
    photoPicker,
    files,
    shareSheet: new DownloadShareSheet(),
    DatePicker,
    BarCanvas,
  };
}
