import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../i18n';
import { NumberInput } from './NumberInput';

test('on Android, focusing selects the text without selectTextOnFocus', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const setSelection = jest.fn();
  render(<NumberInput value="15" />);

  fireEvent(screen.root, 'focus', { currentTarget: { setSelection } });

  expect(setSelection).toHaveBeenCalledWith(0, 2);
  expect(screen.root).toHaveProp('selectTextOnFocus', false);
});
