import { AppState } from 'react-native';
import { clock } from './clock';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-31T23:59:40Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

test('ticks at the start of each minute', () => {
  const tickTimes: string[] = [];
  clock.onTick(() => tickTimes.push(clock.getNow().toISOString()));

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2026-04-01T00:00:00.000Z', '2026-04-01T00:01:00.000Z']);
});

test('ticks when the app returns to the foreground', () => {
  const listener = jest.fn();
  clock.onTick(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops ticking after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = clock.onTick(listener);

  unsubscribe();
  jest.advanceTimersByTime(90_000);

  expect(listener).not.toHaveBeenCalled();
});
