import { Buffer } from 'buffer';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/screenActions';
import { buildMissingMember, buildOverview, openAdminReports } from '../../../test/secretaryApp';

test('hands the exact bytes of the CSV file to the share sheet', async () => {
  const content = Buffer.from('\ufeffName\r\nJosé\r\n');
  const { server, services } = await openAdminReports();
  server.interceptRoute('GET /admin/reports.csv', () => new Response(content));

  await pressButton('Export reports as CSV');

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toEqual([
      { name: 'reports-2026-03.csv', mimeType: 'text/csv', base64: content.toString('base64') },
    ]),
  );
});

test('keeps path characters of a group name out of the file name', async () => {
  const { server, services } = await openAdminReports({
    groupNames: ['North/East #2'],
  });
  server.interceptRoute('GET /admin/reports.csv', () => new Response('Name'));
  await pressControl('radio', 'North/East #2');

  await pressButton('Export reports as CSV');

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([
      { name: 'reports-2026-03-North-East-2.csv' },
    ]),
  );
});

test('lists nobody as missing for a month that has not opened', async () => {
  await openAdminReports({ missingMembers: [buildMissingMember('Agnes')] });

  await pressButton('Next month');

  expect(await screen.findByText('Not open yet')).toBeOnTheScreen();
  expect(screen.queryByText('Agnes')).toBeNull();
});

test('loads a month on Retry after a failure', async () => {
  const { server } = await openAdminReports();
  server.interceptRoute('GET /admin/reports', () => new Response(null, { status: 500 }));
  await pressButton('Previous month');
  await screen.findByText('This didn’t load');
  const overview = buildOverview({ missingMembers: [buildMissingMember('Agnes')] });
  server.interceptRoute('GET /admin/reports', () => Response.json(overview));

  await pressButton('Retry');

  expect(await screen.findByText('Agnes')).toBeOnTheScreen();
});

test('closes a month with the totals that the secretary saw', async () => {
  const { server } = await openAdminReports();
  const requests = server.recordRequestBodies('PUT /admin/closed-months/2026-03');
  await pressButton('Totals and trend');

  await pressButton('Mark totals as sent');
  await pressButton('Close the month');

  await screen.findByText('The month is closed');
  expect(requests).toEqual([{ expectedTotals: buildOverview().totals }]);
});
