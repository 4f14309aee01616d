import { screen, waitFor } from '@testing-library/react-native';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, pressControl } from '../../test/screenActions';
import { themes } from '../theme';

test('choosing Light changes the theme', async () => {
  await renderSignedInApp();
  await pressButton('Settings');

  await pressButton('Appearance: Dark');
  await pressControl('radio', 'Light');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: themes.light.colors.text,
  });
});

test("choosing a language changes the language of the member's mail", async () => {
  const { server } = await renderSignedInApp();
  await pressButton('Settings');

  await pressButton('Language: English');
  await pressControl('radio', 'Español');

  await waitFor(() => expect(server.member.language).toBe('es'));
});
