import { screen, waitFor } from '@testing-library/react-native';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, pressControl } from '../../test/screenActions';

async function expireSessionWithUnsavedEntry() {
  const app = await renderSignedInApp();
  await pressButton('Log');
  await pressControl('radio', '2 h');
  app.services.connectivity.setOnline(false);
  app.server.sessionTokens.clear();
  app.services.connectivity.setOnline(true);
  await waitFor(async () =>
    expect(await app.services.keystore.getSecret('sessionToken')).toBeNull(),
  );
  return app;
}

test('a form that is open when the session expires can still be saved', async () => {
  const { phone } = await expireSessionWithUnsavedEntry();

  await pressButton('Save');

  await waitFor(async () =>
    expect(await phone.listRecords('logEntries')).toMatchObject([{ minutes: 120 }]),
  );
});

test('an expired session asks for sign-in once the form is left', async () => {
  await expireSessionWithUnsavedEntry();

  await pressButton('Save');

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});
