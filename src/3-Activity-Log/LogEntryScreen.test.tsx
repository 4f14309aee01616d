import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildContact, buildLogEntry, buildReport, buildVisit } from '../../test/builders';
import { expectServerRecords } from '../../test/expectServerRecords';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, pressControl, typeInto, unsubmitOpenReport } from '../../test/screenActions';
import type { ServerOptions } from '../../test/startServer';

async function openNewEntry(options: ServerOptions = {}) {
  const app = await renderSignedInApp(options);
  await pressButton('Log');
  return app;
}

async function saveEntry() {
  await pressButton('Save');
  await screen.findByText('Activity saved');
}

test('a new entry is dated today on the phone', async () => {
  const { server } = await openNewEntry({ now: '2026-04-04T02:00:00.000Z' });

  await pressControl('radio', '2 h');
  await saveEntry();

  await expectServerRecords(server, 'logEntries', [{ date: '2026-04-03', minutes: 120 }]);
});

test('an untouched form moves to the new day at midnight', async () => {
  const { services } = await openNewEntry({ now: '2026-04-01T03:59:00.000Z' });

  await act(async () => services.clock.setNow('2026-04-01T04:00:00.000Z'));

  expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
});

test('a form that was filled in before midnight keeps its date', async () => {
  const { services } = await openNewEntry({ now: '2026-04-01T03:59:00.000Z' });
  await pressControl('radio', '2 h');

  await act(async () => services.clock.setNow('2026-04-01T04:00:00.000Z'));

  expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
});

test('another day can be picked', async () => {
  const { server } = await openNewEntry();

  await pressControl('radio', 'Other day');
  await typeInto('Picked date', '2026-03-05');
  await pressButton('Add 15 min');
  await saveEntry();

  await expectServerRecords(server, 'logEntries', [{ date: '2026-03-05', minutes: 15 }]);
});

test('a double tap on Save stores one entry', async () => {
  const { server } = await openNewEntry();
  await pressControl('radio', '1 h');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Activity saved');
  await waitFor(() => expect(server.records.listRecords('logEntries')).toHaveLength(1));
});

test("the return visit count starts at the day's visits that are not logged yet", async () => {
  const contact = buildContact();
  const date = '2026-04-03';
  await openNewEntry({
    contacts: [contact],
    visits: Array.from({ length: 3 }, () => buildVisit({ contactId: contact.id, date })),
    logEntries: [buildLogEntry({ date, returnVisits: 1 })],
  });

  await screen.findByText('3 visits recorded today');

  expect(screen.getByLabelText('Return visits')).toHaveDisplayValue('2');
});

test("a regular's credit stays out of the month's hours", async () => {
  await openNewEntry();

  await pressControl('radio', '4 h');
  await pressControl('switch', /^Credit/);
  await saveEntry();

  await screen.findByText('Plus 4 h of credit toward your service year');
  expect(screen.getByText('0 h')).toBeOnTheScreen();
});

test('an assistant is offered no credit', async () => {
  await openNewEntry({ member: { role: 'assistant' } });
  await screen.findByLabelText('Minutes');

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await openNewEntry();
  await pressControl('radio', '1 h');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a full disk shows an error and keeps the form', async () => {
  const { services } = await openNewEntry();
  await pressControl('radio', '1 h');
  await typeInto('Note (optional)', 'Market square');
  services.databaseDriver.isDiskFull = true;

  await pressButton('Save');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Market square');
});

describe('Save is refused', () => {
  test('without time or a return visit', async () => {
    await openNewEntry();

    await pressButton('Save');

    expect(await screen.findByText('Add some time or a return visit.')).toBeOnTheScreen();
  });

  test('for typed minutes that are no multiple of 15', async () => {
    await openNewEntry();

    await typeInto('Minutes', '20');
    await pressButton('Save');

    expect(await screen.findByText(/Minutes go in steps of 15/)).toBeOnTheScreen();
  });

  test("when the day's entries would exceed 24 hours", async () => {
    await openNewEntry({ logEntries: [buildLogEntry({ date: '2026-04-03', minutes: 23 * 60 })] });

    await pressControl('radio', '2 h');
    await pressButton('Save');

    expect(await screen.findByText('A day holds at most 24 hours.')).toBeOnTheScreen();
  });
});

describe('on 31 March, after March was submitted', () => {
  const options = {
    now: '2026-03-31T15:00:00.000Z',
    reports: [buildReport({ month: '2026-03', hours: 0 })],
  };

  test('Save is disabled', async () => {
    await openNewEntry(options);

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('Unsubmit lets the typed entry be saved', async () => {
    const { server } = await openNewEntry(options);
    await pressControl('radio', '1 h');

    await unsubmitOpenReport();
    await screen.findByText('March after saving');
    await saveEntry();

    await expectServerRecords(server, 'logEntries', [{ date: '2026-03-31', minutes: 60 }]);
  });
});

describe('a stored entry', () => {
  const entry = buildLogEntry({ date: '2026-04-02', minutes: 90, note: 'Letter writing' });

  async function openStoredEntry() {
    const app = await renderSignedInApp({ logEntries: [entry] });
    await pressControl('tab', 'History');
    await pressButton(/In progress/);
    await pressButton(/Letter writing/);
    await screen.findByDisplayValue('Letter writing');
    return app;
  }

  test('is replaced by its edit', async () => {
    const { server } = await openStoredEntry();

    await pressControl('radio', '3 h');
    await saveEntry();

    await expectServerRecords(server, 'logEntries', [
      { id: entry.id, minutes: 180, note: 'Letter writing' },
    ]);
  });

  test('can be deleted', async () => {
    const { server } = await openStoredEntry();

    await pressButton('Delete entry');

    await screen.findByText('Entry deleted');
    await expectServerRecords(server, 'logEntries', [{ deleted: true }]);
  });

  test('returns with its note after Undo', async () => {
    const { server } = await openStoredEntry();

    await pressButton('Delete entry');
    await pressButton('Undo');

    await expectServerRecords(server, 'logEntries', [{ deleted: false, note: 'Letter writing' }]);
  });
});
