import { buildReport } from '../builders';
import { createCongregation, signInToApi } from '../devServer/devApi';
import { openLink } from './support/actions';
import { logTypedDuration, submitOpenReport } from './support/activity';
import {
  expect,
  expectSynced,
  getVisibleText,
  openSection,
  pressButton,
  test,
} from './support/fixtures';
import { expectReportCounts, openMembers, readSharedContent } from './support/secretary';

function createThreeMembers() {
  return createCongregation([
    { displayName: 'Helen Carter', role: 'secretary', firstReportMonth: '2026-03' },
    { displayName: 'José Muñoz', role: 'regular', firstReportMonth: '2026-03' },
    { displayName: 'Paul Mensah', role: 'publisher', firstReportMonth: '2026-03' },
  ]);
}

test('acceptance 8: of 3 members, one of whom has submitted, 1 is received and 2 are missing', async ({
  openPhone,
}) => {
  const [secretary, regular] = await createThreeMembers();
  const regularApi = await signInToApi(regular);
  await regularApi.post('/reports', buildReport({ month: '2026-03', status: 'submitted' }));
  const phone = await openPhone(secretary);

  await openSection(phone, 'Secretary');

  await expectReportCounts(phone, { received: 1, missing: 2 });
});

test("time logged offline reaches the secretary's screen and CSV file", async ({
  clock,
  openPhone,
}) => {
  await clock.setNow('2026-03-31T15:00:00.000Z');
  const [secretary, regular] = await createThreeMembers();
  const secretaryPhone = await openPhone(secretary);
  await openSection(secretaryPhone, 'Secretary');
  const phone = await openPhone(regular);

  await phone.context().setOffline(true);
  await logTypedDuration(phone, { hours: '2', minutes: '30' });
  await expect(getVisibleText(phone, 'Pending 1')).toBeVisible();
  await phone.context().setOffline(false);
  await expectSynced(phone);
  await pressButton(phone, 'Review');
  await submitOpenReport(phone);

  await expect(secretaryPhone.getByRole('button', { name: /José Muñoz 2 h/ })).toBeVisible();
  const lines = (await readSharedContent(secretaryPhone, 'Export reports as CSV')).split('\r\n');
  expect(lines[0]).toMatch(/^\ufeffName,Group,Month,/);
  expect(lines[1]).toBe('José Muñoz,,2026-03,Regular,Received,Yes,2,0,0,0,,2026-03-31,,2026-03');
});

test("a paper report appears on the member's open phone with who entered it", async ({
  openPhone,
}) => {
  const [secretary, , publisher] = await createThreeMembers();
  const memberPhone = await openPhone(publisher);
  await openLink(memberPhone, 'sheaf://report/2026-03');
  const phone = await openPhone(secretary);
  await openSection(phone, 'Secretary');

  await pressButton(phone, 'Enter a report for Paul Mensah');
  await pressButton(phone, 'Save and next');

  await expect(getVisibleText(memberPhone, /^Entered by Helen Carter/)).toBeVisible();
});

test("an earlier month entered from a member's record is in its export", async ({ openPhone }) => {
  const [secretary] = await createThreeMembers();
  const phone = await openPhone(secretary);
  await openMembers(phone);
  await pressButton(phone, /José Muñoz/);
  await pressButton(phone, /Member record/);

  await pressButton(phone, /^October/);
  await phone.getByRole('textbox', { name: 'Hours', exact: true }).fill('51');
  await pressButton(phone, 'Save report');

  await expect(phone.getByRole('group', { name: 'Hours: 51' })).toBeVisible();
  expect(await readSharedContent(phone, 'Export record as CSV')).toContain(
    'José Muñoz,,2025-10,Yes,0,No,51,0,',
  );
});
