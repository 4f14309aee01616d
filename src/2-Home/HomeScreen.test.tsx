import { act, screen } from '@testing-library/react-native';
import { buildLogEntry, buildReport } from '../../test/builders';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, pressControl } from '../../test/screenActions';

test('a new member sees zeros and a prompt to log', async () => {
  await renderSignedInApp({ member: { role: 'publisher', firstReportMonth: '2026-04' } });

  expect(await screen.findByText('Log your first activity')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours: 0 h')).toBeOnTheScreen();
});

test('the total includes the carry and names it', async () => {
  await renderSignedInApp({
    logEntries: [
      buildLogEntry({ date: '2026-03-10', minutes: 45 }),
      buildLogEntry({ date: '2026-04-01', minutes: 105 }),
    ],
  });

  expect(await screen.findByText('2.5 h')).toBeOnTheScreen();
  expect(screen.getByText('45 min carried in')).toBeOnTheScreen();
});

test('Home moves to the new month at midnight without a save', async () => {
  const { services } = await renderSignedInApp({
    now: '2026-04-01T03:59:00.000Z',
    logEntries: [buildLogEntry({ date: '2026-03-10', minutes: 12 * 60 })],
  });
  await screen.findByText('12 h');

  await act(async () => services.clock.setNow('2026-04-01T04:00:00.000Z'));

  expect(screen.getByRole('heading', { name: 'April' })).toBeOnTheScreen();
  expect(screen.getByText('0 h')).toBeOnTheScreen();
});

describe('the deadline', () => {
  test("is the previous month's while that report is unsubmitted", async () => {
    await renderSignedInApp();

    expect(await screen.findByText('17 days left · due 20 Apr')).toBeOnTheScreen();
  });

  test("is the current month's once the previous report is submitted", async () => {
    await renderSignedInApp({ reports: [buildReport({ month: '2026-03' })] });

    expect(await screen.findByText('April report · 47 days left · opens 30 Apr')).toBeOnTheScreen();
  });
});

describe('the goal', () => {
  test.each([null, 0])('shows no progress bar when it is %s', async monthlyGoalHours => {
    await renderSignedInApp({ member: { monthlyGoalHours } });
    await screen.findByLabelText('Studies: 0');

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  test('says how much time a day reaches it', async () => {
    await renderSignedInApp({
      logEntries: [buildLogEntry({ date: '2026-04-01', minutes: 8 * 60 })],
    });

    expect(await screen.findByText('1 h 30 min a day gets you there')).toBeOnTheScreen();
  });

  test('is celebrated when it is reached', async () => {
    await renderSignedInApp({
      member: { monthlyGoalHours: 15 },
      logEntries: [buildLogEntry({ date: '2026-04-01', minutes: 15 * 60 })],
    });

    expect(await screen.findByText('Goal reached')).toBeOnTheScreen();
  });

  test('appears for a publisher who chooses a month as assistant', async () => {
    await renderSignedInApp({ member: { role: 'publisher' } });

    await pressButton(/Serve as an assistant/);
    await pressControl('radio', /goal of 15 h/);

    expect(await screen.findByText('15 h to your goal of 15')).toBeOnTheScreen();
  });
});
