import { render, screen } from '@testing-library/react-native';
import { Avatar } from './Avatar';

test.each([
  ['Elena Marsh', 'EM'],
  [' maría del ángel ', 'MÁ'],
  ['Tom', 'T'],
  ['🏠 Blue door', '🏠D'],
])('"%s" has the initials %s', (name, expected) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});
