import { act, screen } from '@testing-library/react-native';
import { buildContact, buildLogEntry, buildMonthSetting, buildVisit } from '../../test/builders';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, pressControl, submitOpenReport, typeInto } from '../../test/screenActions';
import { buildErrorResponse } from '../../test/server/routes';
import type { ServerOptions } from '../../test/startServer';

const logEntries = [buildLogEntry({ date: '2026-03-07', minutes: 10 * 60 + 45, returnVisits: 3 })];

async function openMarchReport(options: ServerOptions = { logEntries }) {
  const app = await renderSignedInApp(options);
  await act(async () => app.services.links.openUrl('sheaf://report/2026-03'));
  await screen.findByText('March 2026');
  return app;
}

test('the prefilled figures reach the server', async () => {
  const { server } = await openMarchReport();

  await submitOpenReport();

  await screen.findByText('Received');
  expect(server.records.listRecords('reports')).toMatchObject([
    { month: '2026-03', participated: true, hours: 10, returnVisits: 3 },
  ]);
});

test('overridden figures are sent beside the prefilled hours', async () => {
  const { server } = await openMarchReport();

  await typeInto('Hours', '11');
  await typeInto('Bible studies', '2');
  await submitOpenReport();

  await screen.findByText('Received');
  expect(server.records.listRecords('reports')).toMatchObject([
    { hours: 11, prefilledHours: 10, studies: 2 },
  ]);
});

test('nothing is stored until the member confirms', async () => {
  const { phone } = await openMarchReport();

  await pressButton('Submit report');
  await pressButton('Not yet');

  expect(await phone.listRecords('reports')).toEqual([]);
});

test('the carry notice goes away when the hours exceed the log', async () => {
  await openMarchReport();
  const notice = screen.getByText('45 min carry into April');

  await pressButton('Increase Hours');

  expect(notice).not.toBeOnTheScreen();
});

test('the people behind the study count are named', async () => {
  const contacts = ['Elena', 'Sam'].map(label => buildContact({ label, status: 'study' }));

  await openMarchReport({
    contacts,
    visits: contacts.map(({ id }) => buildVisit({ contactId: id })),
  });

  expect(await screen.findByText('Elena and Sam')).toBeOnTheScreen();
});

test('an entry that syncs in updates only the fields that the member has not changed', async () => {
  const { server, services } = await openMarchReport();
  await typeInto('Return visits', '7');

  server.records.saveRecord(
    'logEntries',
    buildLogEntry({ date: '2026-03-08', minutes: 60, returnVisits: 1 }),
  );
  await act(async () => services.connectivity.setOnline(false));
  await act(async () => services.connectivity.setOnline(true));

  await screen.findByText('11 h 45 min in your log');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('11');
  expect(screen.getByLabelText('Return visits')).toHaveDisplayValue('7');
});

test('leaving typed comments asks first', async () => {
  await openMarchReport();
  await typeInto('Comments (optional)', 'Away for a week');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a report cannot be submitted before the last day of its month', async () => {
  await openMarchReport({ now: '2026-03-30T15:00:00.000Z' });

  expect(screen.getByText('This report opens on 31 March')).toBeOnTheScreen();
  expect(screen.queryByText('Submit report')).not.toBeOnTheScreen();
});

test('a refusal by the server is shown with its reason', async () => {
  const { server } = await openMarchReport();
  server.interceptRoute('POST /reports', () => buildErrorResponse(409, 'report_not_open'));

  await submitOpenReport();

  expect(
    await screen.findByText(/your secretary doesn’t have it.*last day of its month/),
  ).toBeOnTheScreen();
});

describe('offline', () => {
  test.each([
    ['2026-04-21T03:59:30.000Z', 'Submitted'],
    ['2026-04-21T04:00:00.000Z', 'Late'],
  ])('a report confirmed at %s shows %s at once', async (now, status) => {
    const { services } = await openMarchReport({ logEntries, now });
    await act(async () => services.connectivity.setOnline(false));

    await submitOpenReport();

    expect(await screen.findByText(status)).toBeOnTheScreen();
  });
});

describe('a publisher', () => {
  const member = { role: 'publisher' } as const;

  test('must say whether they took part', async () => {
    await openMarchReport({ member });

    await pressButton('Submit report');

    expect(await screen.findByText('Choose Yes or No.')).toBeOnTheScreen();
  });

  test('finds their answer from Home filled in', async () => {
    await renderSignedInApp({ member });

    await pressButton('No');

    expect(await screen.findByRole('radio', { name: 'No' })).toBeChecked();
  });

  test('cannot answer No with figures above 0', async () => {
    await openMarchReport({ member, logEntries });

    await pressControl('radio', 'No');
    await pressButton('Submit report');

    expect(await screen.findByText(/set every figure to 0/)).toBeOnTheScreen();
  });

  test('must enter hours for a month as assistant', async () => {
    await openMarchReport({
      member,
      monthSettings: [buildMonthSetting({ assistantGoalHours: 15 })],
    });

    await pressControl('radio', 'Yes');
    await pressButton('Submit report');

    expect(await screen.findByText(/Enter the hours/)).toBeOnTheScreen();
  });
});
