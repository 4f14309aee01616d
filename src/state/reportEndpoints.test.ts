import { createSyncedPhone, signInPhone } from '../../test/TestPhone';
import { buildReport } from '../../test/builders';
import { startServer } from '../../test/startServer';
import { buildEntryTotals, buildSummaryInput } from '../../test/summaryBuilders';
import { summarizeMonth } from '../domain/monthSummary';
import { getReportPrefill } from '../domain/reports';
import { reportEndpoints } from './reportEndpoints';

const { submitReport, unsubmitReport } = reportEndpoints.endpoints;

function buildSubmission(month: string, duration: string) {
  const input = buildSummaryInput({ entryTotals: [buildEntryTotals(month, duration)] });
  const summary = summarizeMonth(input, month);
  return { summary, values: getReportPrefill(summary) };
}

test('December can be submitted on 31 December with 45 of 50 hours', async () => {
  const phone = await createSyncedPhone({ now: '2026-12-31T15:00:00.000Z' });

  await phone.store.dispatch(submitReport.initiate(buildSubmission('2026-12', '45:00')));

  expect(await phone.listRecords('reports')).toMatchObject([{ month: '2026-12', hours: 45 }]);
});

test('a report that has not opened is refused', async () => {
  const { store } = await createSyncedPhone({ now: '2026-12-30T15:00:00.000Z' });

  const { error } = await store.dispatch(
    submitReport.initiate(buildSubmission('2026-12', '45:00')),
  );

  expect(error).toEqual({ code: 'report_not_open' });
});

test('a submitted report is not overwritten by a second submission', async () => {
  const phone = await createSyncedPhone({
    reports: [buildReport({ month: '2026-03', hours: 10 })],
  });

  await phone.store.dispatch(submitReport.initiate(buildSubmission('2026-03', '45:00')));

  expect(await phone.listRecords('reports')).toMatchObject([{ hours: 10 }]);
});

test('Unsubmit after the deadline is refused', async () => {
  const server = await startServer({
    now: '2026-04-21T04:00:00.000Z',
    reports: [buildReport({ month: '2026-03' })],
  });
  const { store } = await signInPhone(server);

  const { error } = await store.dispatch(unsubmitReport.initiate('2026-03'));

  expect(error).toEqual({ code: 'deadline_passed' });
});
