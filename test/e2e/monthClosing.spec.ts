import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { AdminMember } from '../../src/domain/records';
import { buildReport } from '../builders';
import { createCongregation, signInToApi, type Account } from '../devServer/devApi';
import { chooseFile } from './support/actions';
import { expect, getVisibleText, openSection, pressButton, test } from './support/fixtures';
import { expectReportCounts, readSharedContent } from './support/secretary';

const FIGURES_BY_ROLE = {
  regular: { hours: 50, returnVisits: 10, studies: 2 },
  assistant: { hours: 30, returnVisits: 4, studies: 1 },
  publisher: { hours: 0, returnVisits: 1, studies: 0 },
};

/** Members 1 to 10 are regulars and 11 to 15 assistants. Only 116 to 120 have an address. */
function buildMemberFile(): Buffer {
  const roles = [...Array(10).fill('Regular Pioneer'), ...Array(5).fill('Auxiliary Pioneer')];
  const rows = Array.from({ length: 120 }, (_, index) => {
    const email = index >= 115 ? `${randomUUID()}@example.org` : '';
    return [`Member ${index + 1}`, email, roles[index], `Group ${(index % 7) + 1}`].join(';');
  });
  return Buffer.from(['Name;E-mail;Role;Group', ...rows].join('\r\n'));
}

async function enterReportsOfMembers2To110(secretary: Account): Promise<void> {
  const api = await signInToApi(secretary);
  const { data: members } = await api.get<AdminMember[]>('/admin/members');
  for (const { id, reportingRole } of members.slice(1, 110)) {
    await api.put(`/admin/members/${id}/reports/2026-03`, {
      ...FIGURES_BY_ROLE[reportingRole],
      participated: true,
      reportingRole,
      handedInOn: '2026-04-02',
    });
  }
}

async function saveAnswer(phone: Page, memberName: string, answer: 'Yes' | 'No'): Promise<void> {
  await expect(phone.getByRole('heading', { name: memberName })).toBeVisible();
  await phone.getByRole('radio', { name: answer }).click();
  await pressButton(phone, 'Save and next');
  await expect(getVisibleText(phone, `Saved the report for ${memberName}`)).toBeVisible();
}

async function readTotals(phone: Page): Promise<string[]> {
  await pressButton(phone, /^Totals and trend/);
  const text = await readSharedContent(phone, 'Share totals as text');
  await pressButton(phone, 'Back');
  return text.split('\n\n').map(paragraph => paragraph.replaceAll('\n', ' | '));
}

test('a secretary imports 120 members and closes March; a late report counts in April', async ({
  clock,
  openPhone,
}) => {
  const [secretary, regular] = await createCongregation([
    { displayName: 'Zoe Whitlock', role: 'secretary', firstReportMonth: '2026-03' },
    { displayName: 'Ruth Okafor', role: 'regular', firstReportMonth: '2026-03' },
  ]);
  const phone = await openPhone(secretary);
  await openSection(phone, 'Secretary');

  await test.step('import 120 members in 7 groups', async () => {
    await openSection(phone, 'Members');
    await pressButton(phone, 'Import and export');
    await pressButton(phone, 'Import members');
    const file = { name: 'members.csv', mimeType: 'text/csv', buffer: buildMemberFile() };
    await chooseFile(phone, 'Choose a CSV file', file);
    await pressButton(phone, 'Import 120 members');
    await openSection(phone, 'Reports');
    await expectReportCounts(phone, { received: 0, missing: 122 });
    await phone.getByRole('radio', { name: 'Group 7' }).click();
    await expectReportCounts(phone, { received: 0, missing: 17 });
    await phone.getByRole('radio', { name: 'All groups' }).click();
  });

  await test.step('enter paper reports', async () => {
    await enterReportsOfMembers2To110(secretary);
    await expectReportCounts(phone, { received: 109, missing: 13 });
    await pressButton(phone, 'Enter a report for Member 1');
    await phone.getByRole('textbox', { name: 'Hours', exact: true }).fill('52');
    await phone.getByRole('textbox', { name: 'Bible studies' }).fill('3');
    await pressButton(phone, 'Save and next');
    await saveAnswer(phone, 'Member 111', 'Yes');
    await saveAnswer(phone, 'Member 112', 'No');
    await pressButton(phone, 'Close');
    await expectReportCounts(phone, { received: 112, missing: 10 });
  });

  await test.step('remind the missing', async () => {
    await pressButton(phone, 'Remind 7');
    await expect(getVisibleText(phone, 'Reminded 7 members')).toBeVisible();
    await expect(getVisibleText(phone, 'Member 113, Member 114 and Member 115')).toBeVisible();
    await pressButton(phone, 'Done');
  });

  await test.step('close March', async () => {
    await pressButton(phone, 'Totals and trend');
    await pressButton(phone, 'Mark totals as sent');
    await pressButton(phone, 'Close the month');
    await expect(getVisibleText(phone, 'Marked as sent on 3 April 2026.')).toBeVisible();
    await pressButton(phone, 'Back');
  });

  await test.step('receive a late report', async () => {
    await clock.setNow('2026-05-02T15:00:00.000Z');
    const api = await signInToApi(regular);
    const report = buildReport({ month: '2026-03', hours: 48, returnVisits: 6, studies: 1 });
    await api.post('/reports', { ...report, status: 'submitted', submittedAt: clock.now });
    await expectReportCounts(phone, { received: 113, missing: 9 });
  });

  expect(await readTotals(phone)).toEqual([
    'Riverside · March 2026',
    'Publishers | Took part: 96 | Visits: 95 | Studies: 0',
    'Assistants | Took part: 5 | Hours: 150 | Visits: 20 | Studies: 5',
    'Regulars | Took part: 10 | Hours: 502 | Visits: 90 | Studies: 21',
    'Active members: 111',
  ]);
  await pressButton(phone, 'Next month');
  await expect(getVisibleText(phone, 'April 2026')).toBeVisible();
  expect(await readTotals(phone)).toEqual([
    'Riverside · April 2026',
    'Publishers | Took part: 0 | Visits: 0 | Studies: 0',
    'Assistants | Took part: 0 | Hours: 0 | Visits: 0 | Studies: 0',
    'Regulars | Took part: 1 | Hours: 48 | Visits: 6 | Studies: 1',
    'Active members: 112',
    'Includes 1 report from an earlier month.',
  ]);
});
