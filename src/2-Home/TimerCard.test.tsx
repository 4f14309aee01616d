import { act, screen } from '@testing-library/react-native';
import { buildReport } from '../../test/builders';
import { expectServerRecords } from '../../test/expectServerRecords';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, pressControl } from '../../test/screenActions';
import type { ServerOptions } from '../../test/startServer';

/** Starts the timer, by default at 11:00 on Friday 3 April, and advances the clock by `minutes`. */
async function runTimer(minutes: number, options: ServerOptions = {}) {
  const app = await renderSignedInApp(options);
  const { clock } = app.services;
  await pressButton('Timer');
  await screen.findByText('Timer running');
  const endTime = new Date(clock.getNow().getTime() + minutes * 60_000);
  await act(async () => clock.setNow(endTime.toISOString()));
  return app;
}

test('Pause holds the measured time', async () => {
  await runTimer(20);

  await pressButton('Pause');

  await screen.findByText('Timer paused');
  expect(screen.getByRole('timer')).toHaveTextContent('0:20:00');
});

test('Stop opens Log Entry with the time rounded down to 15 minutes', async () => {
  await runTimer(100);

  await pressButton('Stop');

  expect(await screen.findByLabelText('Hours')).toHaveDisplayValue('1');
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('30');
});

test('the remainder stays on the timer after the save', async () => {
  await runTimer(100);

  await pressButton('Stop');
  await pressButton('Save');

  expect(await screen.findByText('0:10:00')).toBeOnTheScreen();
});

test('a failed save leaves all the time on the timer', async () => {
  const { services } = await runTimer(100);
  await pressButton('Stop');
  await screen.findByText('Log activity');
  services.databaseDriver.isDiskFull = true;

  await pressButton('Save');
  await screen.findByRole('alert');
  await pressButton('Close');

  expect(await screen.findByText('1:40:00')).toBeOnTheScreen();
});

test('Stop under 15 minutes offers to keep the time', async () => {
  await runTimer(10);

  await pressButton('Stop');

  expect(await screen.findByText('Keep it on the timer')).toBeOnTheScreen();
});

test('a timer can be discarded instead of saved', async () => {
  await runTimer(100);

  await pressButton('Stop');
  await pressButton('Discard the timer');
  await pressButton('Discard this time');

  expect(await screen.findByRole('button', { name: 'Timer' })).toBeOnTheScreen();
});

test('a timer left overnight takes a corrected time for the day it started', async () => {
  const { server } = await runTimer(20 * 60);

  await pressButton('Stop');
  await pressButton('Enter the time myself');
  await pressControl('radio', '2 h');
  await pressButton('Save');

  await screen.findByText('Activity saved');
  await expectServerRecords(server, 'logEntries', [{ date: '2026-04-03', minutes: 120 }]);
});

test('a timer that started in a submitted month can be logged for today', async () => {
  const { server } = await runTimer(120, {
    now: '2026-04-01T03:00:00.000Z',
    reports: [buildReport({ month: '2026-03' })],
  });

  await pressButton('Stop');
  await pressButton('Log it for today');
  await pressButton('Save');

  await screen.findByText('Activity saved');
  await expectServerRecords(server, 'logEntries', [{ date: '2026-04-01', minutes: 120 }]);
});
