import { act, screen } from '@testing-library/react-native';
import { buildLogEntry, buildReport } from '../../test/builders';
import { renderSignedInApp, type AppOptions } from '../../test/renderApp';
import {
  pressButton,
  pressControl,
  submitOpenReport,
  unsubmitOpenReport,
} from '../../test/screenActions';

const logEntries = [
  buildLogEntry({ date: '2026-03-07', minutes: 360, returnVisits: 2 }),
  buildLogEntry({ date: '2026-03-21', minutes: 285, note: 'Market square' }),
];

async function openMonth(monthName: string, options?: AppOptions) {
  const app = await renderSignedInApp({ logEntries, ...options });
  await pressControl('tab', 'History');
  await pressButton(new RegExp(`^${monthName}`));
  return app;
}

async function saveTwoHours() {
  await pressControl('radio', '2 h');
  await pressButton('Save');
}

test('names the minutes that a month carries out', async () => {
  await openMonth('March');

  expect(await screen.findByText('45 min carried into April')).toBeOnTheScreen();
});

test('includes the carry in the total of the next month', async () => {
  await openMonth('April');

  expect(await screen.findByText('Includes 45 min carried from March')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours: 0.75 h')).toBeOnTheScreen();
});

test('marks a credit entry', async () => {
  await openMonth('March', { logEntries: [buildLogEntry({ isCredit: true })] });

  expect(await screen.findByLabelText('Sunday 1, 1 h, Credit')).toBeOnTheScreen();
});

test('marks an entry that has not synced', async () => {
  const { services } = await openMonth('March');
  act(() => services.connectivity.setOnline(false));

  await pressButton(/^Saturday 21, /);
  await saveTwoHours();

  expect(await screen.findByLabelText(/2 h, Market square, Waiting to sync$/)).toBeOnTheScreen();
});

test('adds an entry on the last day of a past month', async () => {
  await openMonth('March');

  await pressButton('Add an entry');
  await saveTwoHours();

  expect(await screen.findByLabelText('Tuesday 31, 2 h')).toBeOnTheScreen();
});

test('lists a deleted entry again after Undo', async () => {
  await openMonth('March');
  await pressButton(/^Saturday 21, /);
  await pressButton('Delete entry');
  await screen.findByLabelText('Hours: 6 h');

  await pressButton('Undo');

  expect(await screen.findByLabelText(/4 h 45 min, Market square/)).toBeOnTheScreen();
});

test('submits a month whose deadline has passed', async () => {
  await openMonth('March', { now: '2026-07-01T15:00:00.000Z' });

  await pressButton('Submit the March report');
  await submitOpenReport();
  await pressButton('Done');

  expect(await screen.findByText('Late')).toBeOnTheScreen();
});

describe('the calendar', () => {
  test('logs an empty day', async () => {
    await openMonth('March');

    await pressButton('Tuesday 10 March, nothing logged');
    await saveTwoHours();

    expect(await screen.findByLabelText('Tuesday 10 March, 2 h')).toBeOnTheScreen();
  });

  test('edits the only entry of a day', async () => {
    await openMonth('March');

    await pressButton('Saturday 21 March, 4 h 45 min');

    expect(await screen.findByDisplayValue('Market square')).toBeOnTheScreen();
  });

  test('offers another entry on a day that has several', async () => {
    await openMonth('March', { logEntries: [buildLogEntry(), buildLogEntry()] });

    await pressButton('Sunday 1 March, 2 h');
    await pressButton('Add another entry');
    await saveTwoHours();

    expect(await screen.findByLabelText('Sunday 1 March, 4 h')).toBeOnTheScreen();
  });

  test('offers no future day', async () => {
    await openMonth('April');

    expect(await screen.findByRole('button', { name: /^Friday 3 April/ })).toBeEnabled();
    expect(screen.getByRole('button', { name: /^Saturday 4 April/ })).toBeDisabled();
  });
});

describe('a submitted month', () => {
  const reports = [buildReport({ hours: 10, returnVisits: 2 })];

  test('offers no way to change its entries', async () => {
    await openMonth('March', { reports });
    await screen.findByText('Market square');

    const name = /^(Saturday|Add an entry)/;
    expect(screen.queryAllByRole('button', { name, disabled: false })).toHaveLength(0);
  });

  test('can be edited after Unsubmit', async () => {
    await openMonth('March', { reports });

    await unsubmitOpenReport();

    expect(await screen.findByRole('button', { name: /^Saturday 21, / })).toBeEnabled();
  });

  test('offers no Unsubmit after the deadline', async () => {
    await openMonth('March', { reports, now: '2026-04-21T04:00:00.000Z' });
    await screen.findByText(/entries stay locked/);

    expect(screen.queryByRole('button', { name: 'Unsubmit' })).toBeNull();
  });

  test('says that an Unsubmit reached the server after the deadline', async () => {
    const { server, services } = await openMonth('March', { reports });
    act(() => services.connectivity.setOnline(false));
    await unsubmitOpenReport();
    await screen.findByLabelText('Submit the March report');

    server.clock.setNow('2026-04-21T04:00:00.000Z');
    act(() => {
      services.clock.setNow('2026-04-21T04:00:00.000Z');
      services.connectivity.setOnline(true);
    });

    expect(await screen.findByText(/the report stays submitted/)).toBeOnTheScreen();
  });

  test('says that the log differs from the report', async () => {
    await openMonth('March', { reports, logEntries: [...logEntries, buildLogEntry()] });

    expect(await screen.findByText(/Your log differs from this report/)).toBeOnTheScreen();
  });

  test('shows only the report if it has no entries', async () => {
    await openMonth('March', { reports, logEntries: [] });
    await screen.findByText('Your report');

    expect(screen.queryByLabelText('Hours: 0 h')).toBeNull();
  });
});
