import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import '../i18n';
import { Stepper } from './Stepper';

function DayStepper({ initialValue = 20 }) {
  const [value, setValue] = useState(initialValue);
  return <Stepper label="Day" value={value} onChange={setValue} min={1} max={28} />;
}

test('the increase button adds one', () => {
  render(<DayStepper />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase Day' }));

  expect(screen.getByLabelText('Day')).toHaveDisplayValue('21');
});

test('the decrease button is disabled at the minimum', () => {
  render(<DayStepper initialValue={1} />);

  expect(screen.getByRole('button', { name: 'Decrease Day' })).toBeDisabled();
});

test.each([
  ['7', '7'],
  ['99', '28'],
  ['2.5', '20'],
  ['-3', '20'],
  ['', ''],
])('typing "%s" shows "%s"', (text, expected) => {
  render(<DayStepper />);

  fireEvent.changeText(screen.getByLabelText('Day'), text);

  expect(screen.getByLabelText('Day')).toHaveDisplayValue(expected);
});

test('an emptied input shows the minimum once it loses focus', () => {
  render(<DayStepper />);
  fireEvent.changeText(screen.getByLabelText('Day'), '');

  fireEvent(screen.getByLabelText('Day'), 'blur');

  expect(screen.getByLabelText('Day')).toHaveDisplayValue('1');
});
