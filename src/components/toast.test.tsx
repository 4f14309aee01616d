import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../../test/screenActions';
import { BottomSheet } from './BottomSheet';
import { ToastHost } from './ToastHost';
import { showSuccessToast, showUndoToast } from './toast';

function ScreenWithSheet({ isSheetVisible = false }) {
  return (
    <>
      <ToastHost />
      <BottomSheet isVisible={isSheetVisible} title="Add visit" onClose={jest.fn()} />
    </>
  );
}

test('a toast is announced to screen readers', async () => {
  render(<ToastHost />);

  await act(async () => showSuccessToast('Entry saved'));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Entry saved',
    { queue: true },
  );
});

test('Undo can be pressed only once', async () => {
  const onUndo = jest.fn();
  render(<ToastHost />);
  await act(async () => showUndoToast('Entry deleted', onUndo));

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a toast shown over a sheet stays when the sheet closes', async () => {
  render(<ScreenWithSheet isSheetVisible />);
  await act(async () => showSuccessToast('Visit saved'));

  screen.rerender(<ScreenWithSheet />);

  expect(screen.getByText('Visit saved')).toBeOnTheScreen();
});
