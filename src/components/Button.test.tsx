import { render } from '@testing-library/react-native';
import { pressButton } from '../../test/screenActions';
import { Button } from './Button';

test('a second press is ignored while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a press counts again once the first has settled', async () => {
  const onPress = jest.fn(async () => {});
  render(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isBusy onPress={onPress} />);

  await pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});
