import { TextInput, View } from 'react-native';
import { FakeClock } from '../dev/fakes/FakeClock';
import { FakeConnectivity } from '../dev/fakes/FakeConnectivity';
import { FakeDatabaseDriver } from '../dev/fakes/FakeDatabaseDriver';
import { FakeFiles } from '../dev/fakes/FakeFiles';
import { FakeHomeWidget } from '../dev/fakes/FakeHomeWidget';
import { FakeKeystore } from '../dev/fakes/FakeKeystore';
import { FakeLinkSource } from '../dev/fakes/FakeLinkSource';
import { FakeNotificationScheduler } from '../dev/fakes/FakeNotificationScheduler';
import { FakePhotoPicker } from '../dev/fakes/FakePhotoPicker';
import { FakePushGateway } from '../dev/fakes/FakePushGateway';
import { FakeSettingsStorage } from '../dev/fakes/FakeSettingsStorage';
import { FakeShareSheet } from '../dev/fakes/FakeShareSheet';
import type { BarCanvasProps, DatePickerProps } from '../src/platform/services';

/** Pick a value with `fireEvent.changeText(screen.getByLabelText('Picked date'), '2026-03-05')`. */
function FakeDatePicker({ isVisible, mode, value, onConfirm }: DatePickerProps) {
  return isVisible ? (
    <TextInput aria-label={`Picked ${mode}`} value={value} onChangeText={onConfirm} />
  ) : null;
}

function FakeBarCanvas(props: BarCanvasProps) {
  return <View testID="bar-canvas" {...props} />;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** One phone's operating system. It keeps its storage when an app on it is restarted. */
export function createTestServices(apiUrl: string, now: string) {
  const clock = new FakeClock();
  clock.setNow(now);
  clock.setTimeZone('America/New_York');
  const pushGateway = new FakePushGateway();
  return {
    apiUrl,
    deviceLocale: 'en-GB',
    clock,
    keystore: new FakeKeystore(new FakeSettingsStorage()),
    settingsStorage: new FakeSettingsStorage(),
    databaseDriver: new FakeDatabaseDriver(),
    connectivity: new FakeConnectivity(),
    notifications: new FakeNotificationScheduler(clock),
    links: new FakeLinkSource(),
    pushGateway,
    createPushGateway: () => pushGateway,
    widget: new FakeHomeWidget(),
    photoPicker: new FakePhotoPicker(),
    files: new FakeFiles(),
    shareSheet: new FakeShareSheet(),
    DatePicker: FakeDatePicker,
    BarCanvas: FakeBarCanvas,
  };
}
