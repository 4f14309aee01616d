import { fireEvent, screen } from '@testing-library/react-native';
import { buildLogEntry, buildReport } from '../../test/builders';
import { renderSignedInApp, renderSignedOutApp } from '../../test/renderApp';
import { pressButton, pressControl, submitSignInForm } from '../../test/screenActions';
import type { ServerOptions } from '../../test/startServer';

async function openHistory(options?: ServerOptions) {
  await renderSignedInApp(options);
  await pressControl('tab', 'History');
}

function findMonthRow(monthName: string) {
  return screen.findByRole('button', { name: new RegExp(`^${monthName}`) });
}

const logEntries = [
  buildLogEntry({ date: '2026-03-10', minutes: 645, returnVisits: 3 }),
  buildLogEntry({ date: '2026-04-02', minutes: 105, returnVisits: 1 }),
];

test('totals the last 12 months', async () => {
  await openHistory({ logEntries });

  expect(await screen.findByLabelText('Hours: 12.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average: 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Return visits: 4')).toBeOnTheScreen();
});

test('gives screen readers the hours of each bar', async () => {
  await openHistory({ logEntries });

  expect(await screen.findAllByRole('radio', { name: /^\w+ 202[56]: [\d.]+ h$/ })).toHaveLength(12);
});

test('shows the hours and the goal of a tapped bar', async () => {
  await openHistory({ logEntries });

  await pressControl('radio', 'March 2026: 10 h');

  expect(screen.getByText('Mar · 10 h · goal 50')).toBeOnTheScreen();
});

test('draws the bars to the scale of the goal line', async () => {
  await openHistory({ logEntries });

  const chart = await screen.findByLabelText('Hours in each of the last 12 months');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326 } } });

  const { bars, dashedLine } = screen.getByTestId('bar-canvas', {
    includeHiddenElements: true,
  }).props;
  expect([...bars.slice(-2), dashedLine]).toMatchObject([
    { ratio: 0.2 },
    { ratio: 0.05 },
    { ratio: 1 },
  ]);
});

test('starts a new service year in September', async () => {
  await openHistory({ now: '2026-09-03T15:00:00.000Z' });

  const texts = await screen.findAllByText(/^(Service year .*|September|August)$/);

  expect(texts.map(text => text.props.children)).toEqual([
    'Service year 2026–27',
    'September',
    'Service year 2025–26',
    'August',
  ]);
});

test('shows the report status of each month', async () => {
  await openHistory({
    member: { firstReportMonth: '2025-12' },
    reports: [buildReport({ month: '2025-12' }), buildReport({ month: '2026-01', status: 'late' })],
  });

  expect(await findMonthRow('April')).toHaveTextContent(/In progress/);
  expect(await findMonthRow('March')).toHaveTextContent(/Due 20 Apr/);
  expect(await findMonthRow('February')).toHaveTextContent(/Not submitted/);
  expect(await findMonthRow('January')).toHaveTextContent(/Late/);
  expect(await findMonthRow('December')).toHaveTextContent(/Received/);
});

test('shows the reported figures of a submitted month', async () => {
  const report = buildReport({ hours: 11, prefilledHours: 10, returnVisits: 5, studies: 1 });
  await openHistory({ logEntries, reports: [report] });

  expect(await findMonthRow('March')).toHaveTextContent(/11 h · 5 visits · 1 study/);
});

test('shows a publisher without hours the months of participation', async () => {
  const report = buildReport({ hours: 0, reportingRole: 'publisher' });
  await openHistory({ member: { role: 'publisher' }, reports: [report] });

  expect(await screen.findByLabelText('March 2026: Took part')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('shows the chart to a publisher who logs hours', async () => {
  await openHistory({ member: { role: 'publisher' }, logEntries });

  expect(await screen.findByText('Apr · 2.5 h')).toBeOnTheScreen();
});

test('shows a new member the empty state', async () => {
  await openHistory();

  expect(await screen.findByText('Your history starts here')).toBeOnTheScreen();
});

test('lists an overdue month for a member without records', async () => {
  await openHistory({ member: { firstReportMonth: '2026-02' } });

  expect(await findMonthRow('February')).toBeOnTheScreen();
});

test('lists no month until the first sync has finished', async () => {
  const { server } = await renderSignedOutApp({ member: { firstReportMonth: '2026-02' } });
  server.interceptRoute('GET /sync/pull', () => new Response(null, { status: 500 }));
  await submitSignInForm(server.password);

  await pressControl('tab', 'History');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('February')).toBeNull();
});

test('opens a month that precedes the list', async () => {
  await openHistory();

  await pressButton('Open an earlier month');
  await pressControl('radio', 'January 2026');

  expect(
    await screen.findByRole('button', { name: 'Submit the January report' }),
  ).toBeOnTheScreen();
});
