import { act, screen } from '@testing-library/react-native';
import { buildReport } from '../../test/builders';
import { expectServerRecords } from '../../test/expectServerRecords';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, unsubmitOpenReport } from '../../test/screenActions';
import type { Report } from '../domain/records';

const AFTER_DEADLINE = '2026-04-21T04:00:00.000Z';

async function openSubmittedReport(report: Partial<Report> = {}, now?: string) {
  const app = await renderSignedInApp({ reports: [buildReport(report)], now });
  await act(async () => app.services.links.openUrl('sheaf://report/2026-03'));
  await screen.findByText('Your report');
  return app;
}

async function reopenForm() {
  await unsubmitOpenReport();
  await screen.findByText('Submit report');
}

test('a report that the secretary entered says so', async () => {
  await openSubmittedReport({ enteredByName: 'David Whitlock' });

  expect(screen.getByText(/Entered by David Whitlock/)).toBeOnTheScreen();
});

test('a report is shared as text', async () => {
  const { services } = await openSubmittedReport({
    hours: 40,
    creditHours: 30,
    returnVisits: 12,
    studies: 2,
    comments: 'Hall <repairs>',
  });

  await pressButton('Share as text');

  expect(services.shareSheet.sharedTexts[0]?.split('\n')).toEqual([
    'Ministry report for March 2026',
    'Ruth Okafor · Regular',
    '',
    'I took part: Yes',
    'Hours: 40',
    'Credit hours: 30',
    'Return visits: 12',
    'Bible studies: 2',
    'Comments: Hall <repairs>',
  ]);
});

test('Unsubmit turns the report into a draft on the server', async () => {
  const { server } = await openSubmittedReport();

  await reopenForm();

  await expectServerRecords(server, 'reports', [{ status: 'draft', submittedAt: null }]);
});

test('figures that were typed can be restored after Unsubmit', async () => {
  await openSubmittedReport({ hours: 50, prefilledHours: 0 });
  await reopenForm();

  await pressButton('Restore');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('50');
});

test('Unsubmit is not offered after the deadline', async () => {
  await openSubmittedReport({}, AFTER_DEADLINE);

  expect(screen.queryByText('Unsubmit')).not.toBeOnTheScreen();
});

describe('an Unsubmit that reaches the server after the deadline', () => {
  beforeEach(async () => {
    const { server, services } = await openSubmittedReport();
    await act(async () => services.connectivity.setOnline(false));
    await reopenForm();
    server.clock.setNow(AFTER_DEADLINE);
    await act(async () => services.clock.setNow(AFTER_DEADLINE));
    await act(async () => services.connectivity.setOnline(true));
  });

  test('leaves the report submitted and says so', async () => {
    expect(await screen.findByText(/so the report stays submitted/)).toBeOnTheScreen();
  });

  test('is pointed out on Home', async () => {
    await screen.findByText('Your report');

    await pressButton('Done');

    expect(
      await screen.findByText('Your change to the March report wasn’t applied'),
    ).toBeOnTheScreen();
  });
});
