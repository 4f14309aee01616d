import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useChangeAnnouncement } from './useChangeAnnouncement';

test('announces only the changed text', () => {
  const { rerender } = renderHook(useChangeAnnouncement, { initialProps: 'Pending 1' });

  rerender('Synced');

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls).toEqual([['Synced', { queue: true }]]);
});
