import { AppRegistry } from 'react-native';
import { createSyncedPhone } from '../../test/TestPhone';
import { buildLogEntry } from '../../test/builders';
import type { TestServices } from '../../test/createTestServices';
import { signOut } from '../state/sessionThunks';
import { androidWidget, registerWidgetTask } from './androidWidget';

interface NativeView {
  props: Record<string, unknown>;
  children: NativeView[];
}

// The library's JavaScript runs unmocked, down to its native module.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { drawWidgetById: jest.fn(), getWidgetInfo: async () => [{ widgetId: 1 }] },
}));
const { AndroidWidget: nativeModule } = jest.requireMock(
  'react-native-android-widget/lib/commonjs/AndroidWidget',
);

/** Lists the values of one prop across the views that were drawn last. */
function listDrawnValues(propName: string, appearance = 'dark') {
  const collectValues = (view: NativeView): unknown[] => [
    view.props[propName],
    ...view.children.flatMap(collectValues),
  ];
  const [views] = nativeModule.drawWidgetById.mock.lastCall;
  return collectValues(views[appearance]).filter(value => value !== undefined);
}

async function runWidgetTask(services: TestServices) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask(services);
  const [, getTask] = registerTask.mock.lastCall!;
  await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetId: 1 });
}

async function createPhone() {
  const logEntries = [buildLogEntry({ date: '2026-04-02', minutes: 750 })];
  return createSyncedPhone({ logEntries });
}

describe('while the app is closed', () => {
  test('draws this month’s hours from the database', async () => {
    await runWidgetTask((await createPhone()).services);

    expect(listDrawnValues('text')).toEqual(['April', '12.5', 'h']);
  });

  test('draws the month and the decimal separator in the phone’s language', async () => {
    const { services } = await createPhone();

    await runWidgetTask({ ...services, deviceLocale: 'fr-FR' });

    expect(listDrawnValues('text')).toEqual(['Avril', '12,5', 'h']);
  });

  test('starts a new month with the carried minutes, as Home does', async () => {
    const { services } = await createPhone();
    services.clock.setNow('2026-05-01T04:00:00Z');

    await runWidgetTask(services);

    expect(listDrawnValues('text')).toEqual(['May', '0.5', 'h']);
  });

  test('asks for a sign-in after signing out', async () => {
    const { services, store } = await createPhone();
    await store.dispatch(signOut());

    await runWidgetTask(services);

    expect(listDrawnValues('text')).toEqual(['Sheaf', 'Sign in to see your hours.']);
  });

  test('shows no hours when the keystore is locked', async () => {
    const { services } = await createPhone();
    services.keystore.isLocked = true;
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    await runWidgetTask(services);

    expect(listDrawnValues('text')).toEqual(['Sheaf', 'Open Sheaf to see your hours.']);
  });
});

describe('drawContent', () => {
  const content = { status: 'ready', month: '2026-04', totalMinutes: 750, goalHours: 50 } as const;

  test('links the button to Log Entry', async () => {
    await androidWidget.drawContent(content);

    expect(listDrawnValues('clickActionData')).toContainEqual({ uri: 'sheaf://log' });
  });

  test('fills the progress bar in proportion to the goal', async () => {
    await androidWidget.drawContent(content);

    expect(listDrawnValues('weight').slice(-2)).toEqual([250, 750]);
  });

  test('draws no progress bar without a goal', async () => {
    await androidWidget.drawContent({ ...content, goalHours: null });

    expect(listDrawnValues('backgroundColor')).toEqual(['#0B0B0D', '#C22B2B']);
  });

  test('draws a light form too', async () => {
    await androidWidget.drawContent(content);

    expect(listDrawnValues('backgroundColor', 'light')[0]).toBe('#F6F3EE');
  });
});
