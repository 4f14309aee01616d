import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../i18n';
import type { DatePickerProps } from '../services';
import { DatePicker } from './DatePicker';

jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');

function renderPicker(props: Partial<DatePickerProps> = {}) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DatePicker isVisible mode="date" value="2026-03-01" {...callbacks} {...props} />);
  return callbacks;
}

function confirmDate(date: Date) {
  fireEvent(screen.root, 'confirm', date);
  act(() => screen.root.props.modalPropsIOS.onDismiss());
}

afterEach(() => jest.restoreAllMocks());

test.each([0, 23])('a date picked at hour %i keeps its calendar day', hour => {
  const { onConfirm } = renderPicker();

  confirmDate(new Date(2026, 2, 8, hour));

  expect(onConfirm).toHaveBeenCalledWith('2026-03-08');
});

test('confirming an unchanged time returns the same value', () => {
  const { onConfirm } = renderPicker({ mode: 'time', value: '02:30' });

  confirmDate(screen.root.props.date);

  expect(onConfirm).toHaveBeenCalledWith('02:30');
});

test('the whole of maximumDate can be picked', () => {
  renderPicker({ maximumDate: '2026-03-01' });

  expect(screen.root.props.maximumDate).toEqual(new Date(2026, 2, 1, 23, 59, 59, 999));
});

test('reports a cancelled picker', () => {
  const { onCancel } = renderPicker();

  fireEvent(screen.root, 'cancel');

  expect(onCancel).toHaveBeenCalled();
});

test('on iOS, the picker hides before it reports the date', () => {
  const { onConfirm } = renderPicker();

  fireEvent(screen.root, 'confirm', new Date(2026, 2, 8));

  expect(screen.root.props.isVisible).toBe(false);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('on Android, which has no dismiss event, the date is reported at once', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { onConfirm } = renderPicker();

  fireEvent(screen.root, 'confirm', new Date(2026, 2, 8));

  expect(onConfirm).toHaveBeenCalledWith('2026-03-08');
});
