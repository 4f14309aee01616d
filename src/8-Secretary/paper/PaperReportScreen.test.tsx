import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/screenActions';
import { buildMissingMember, openAdminReports } from '../../../test/secretaryApp';
import type { ReportingRole } from '../../domain/records';

const SAVE_ROUTE = 'PUT /admin/members/Agnes/reports/2026-03';

async function openFormForAgnes(reportingRole: ReportingRole = 'publisher') {
  const app = await openAdminReports({
    missingMembers: [buildMissingMember('Agnes', { reportingRole }), buildMissingMember('Luis')],
  });
  await pressButton('Enter a report for Agnes');
  return { ...app, requests: app.server.recordRequestBodies(SAVE_ROUTE) };
}

test("saves a publisher's yes with the second tap", async () => {
  const { requests } = await openFormForAgnes();

  await pressButton('Save and next');

  await screen.findByText('Saved the report for Agnes');
  expect(requests).toMatchObject([
    { participated: true, hours: 0, reportingRole: 'publisher', handedInOn: '2026-04-03' },
  ]);
});

test('moves on to the next missing member with no answer selected', async () => {
  await openFormForAgnes();

  await pressButton('Save and next');

  expect(await screen.findByRole('heading', { name: 'Luis' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
});

test('saves nothing for a skipped member', async () => {
  const { requests } = await openFormForAgnes();

  await pressButton('Skip');

  await screen.findByRole('heading', { name: 'Luis' });
  expect(requests).toEqual([]);
});

test('requires hours from a regular', async () => {
  await openFormForAgnes('regular');

  await pressButton('Save and next');

  expect(await screen.findByText(/^Enter the hours/)).toBeOnTheScreen();
});

test('keeps the figures when saving fails', async () => {
  const { server } = await openFormForAgnes();
  server.interceptRoute(SAVE_ROUTE, () => new Response(null, { status: 500 }));
  await pressButton('Increase Bible studies');

  await pressButton('Save and next');

  await screen.findByText(/^The server has a problem/);
  expect(screen.getByDisplayValue('1')).toBeOnTheScreen();
});

test('asks before discarding a changed form', async () => {
  await openFormForAgnes();
  await pressButton('Increase Bible studies');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
