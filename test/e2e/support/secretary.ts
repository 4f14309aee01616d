import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, openSection, pressButton } from './fixtures';

export async function openMembers(phone: Page): Promise<void> {
  await openSection(phone, 'Secretary');
  await openSection(phone, 'Members');
}

export async function expectReportCounts(
  phone: Page,
  counts: { received: number; missing: number },
): Promise<void> {
  for (const name of [`Received: ${counts.received}`, `Missing: ${counts.missing}`]) {
    await expect(phone.getByRole('group', { name, exact: true })).toBeVisible();
  }
}

/** Presses a share button and resolves the shared content, which the preview offers as a download. */
export async function readSharedContent(phone: Page, buttonName: string): Promise<string> {
  const download = phone.waitForEvent('download');
  await pressButton(phone, buttonName);
  return readFile(await (await download).path(), 'utf8');
}
