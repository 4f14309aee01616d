import { act, screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, pressControl } from '../../test/screenActions';
import { buildErrorResponse } from '../../test/server/routes';

async function logOneHour() {
  await pressButton('Log');
  await pressControl('radio', '1 h');
  await pressButton('Save');
}

test('the chip says Offline without a connection', async () => {
  await renderSignedInApp({
    configureServices: ({ connectivity }) => connectivity.setOnline(false),
  });

  expect(await screen.findByRole('button', { name: 'Offline' })).toBeOnTheScreen();
});

test('the chip counts pending changes while offline', async () => {
  const { services } = await renderSignedInApp();
  await act(async () => services.connectivity.setOnline(false));

  await logOneHour();

  expect(await screen.findByRole('button', { name: 'Pending 1' })).toBeOnTheScreen();
});

test('the chip marks a change that the server refused', async () => {
  const { server } = await renderSignedInApp();
  server.interceptRoute('POST /sync/push', () => buildErrorResponse(403, 'secretary_required'));

  await logOneHour();

  expect(await screen.findByLabelText('Synced. 1 change wasn’t accepted.')).toBeOnTheScreen();
});
