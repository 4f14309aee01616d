import type { Page } from '@playwright/test';
import { expect, pressButton } from './fixtures';

export function openLink(phone: Page, url: string): Promise<void> {
  return phone.evaluate(link => window.sheaf.links.openUrl(link), url);
}

export function chooseOption(phone: Page, name: string | RegExp): Promise<void> {
  return phone.getByRole('radio', { name, exact: true }).click();
}

export async function chooseFile(
  phone: Page,
  buttonName: string,
  file: Parameters<Page['setInputFiles']>[1],
): Promise<void> {
  const fileChooser = phone.waitForEvent('filechooser');
  await pressButton(phone, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Unlike a phone, the preview downloads its chart library on first use. */
export function waitForChart(phone: Page): Promise<void> {
  return expect(phone.locator('canvas:visible')).toBeVisible();
}
