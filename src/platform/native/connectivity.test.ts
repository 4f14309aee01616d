import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as isOnline %p', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  connectivity.onChange(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('disables the reachability requests to a third party', () => {
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
