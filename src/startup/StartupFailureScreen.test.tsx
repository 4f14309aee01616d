import { screen, waitFor } from '@testing-library/react-native';
import { buildLogEntry } from '../../test/builders';
import type { TestServices } from '../../test/createTestServices';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';

function lockKeystore({ keystore }: TestServices) {
  keystore.isLocked = true;
}

function deleteKey({ keystore }: TestServices) {
  return keystore.deleteSecret('databaseKey');
}

function replaceKey({ keystore }: TestServices) {
  return keystore.setSecret('databaseKey', '0'.repeat(64));
}

function raiseSchemaVersion({ databaseDriver }: TestServices) {
  return databaseDriver.executeStatement('PRAGMA user_version = 999');
}

describe.each([
  ['a locked keystore', lockKeystore, /secure storage isn’t answering/],
  ['a lost key', deleteKey, /is no longer on this phone/],
  ['a wrong key', replaceKey, /couldn’t be read/],
  ['a database from a newer release', raiseSchemaVersion, /Update Sheaf/],
])('%s', (_description, configureServices, expectedReason) => {
  test('shows its reason', async () => {
    await renderSignedInApp({ configureServices });

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('erases nothing', async () => {
    const { phone } = await renderSignedInApp({ configureServices, logEntries: [buildLogEntry()] });

    expect(await phone.listRecords('logEntries')).toHaveLength(1);
  });
});

test('Retry opens Home once the keystore is unlocked', async () => {
  const { services } = await renderSignedInApp({ configureServices: lockKeystore });
  services.keystore.isLocked = false;

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'April' })).toBeOnTheScreen();
});

test('cancelling the reset keeps the database', async () => {
  const { services } = await renderSignedInApp({ configureServices: deleteKey });

  await pressButton('Reset Sheaf on this phone');
  await pressButton('Keep my records');

  expect(await services.databaseDriver.hasDatabase()).toBe(true);
});

describe('confirming the reset', () => {
  async function confirmReset() {
    const { services } = await renderSignedInApp({ configureServices: deleteKey });
    await pressButton('Reset Sheaf on this phone');
    await pressButton('Erase and reset');
    return services;
  }

  test('opens Sign-in', async () => {
    await confirmReset();

    expect(await screen.findByLabelText('Congregation code')).toBeOnTheScreen();
  });

  test('erases the database', async () => {
    const { databaseDriver } = await confirmReset();

    await waitFor(() => expect(databaseDriver.file).toBeNull());
  });
});
