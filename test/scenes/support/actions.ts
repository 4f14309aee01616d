import type { Page } from '@playwright/test';
import { expect, openSection, pressButton } from '../../e2e/support/fixtures';

export function openLink(phone: Page, url: string): Promise<void> {
  return phone.evaluate(link => window.sheaf.links.openUrl(link), url);
}

export function fillField(phone: Page, name: string, text: string): Promise<void> {
  return phone
    .getByLabel(name, { exact: true })
    .and(phone.locator('input:visible, textarea:visible'))
    .fill(text);
}

export function chooseOption(phone: Page, name: string | RegExp): Promise<void> {
  return phone.getByRole('radio', { name, exact: true }).click();
}

/** Escape is the preview's Android Back. */
export function closeSheet(phone: Page): Promise<void> {
  return phone.keyboard.press('Escape');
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

/** Leaves matching requests unanswered. The resolved function fails them, and all later ones. */
export async function suspendRequests(phone: Page, url: RegExp): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => {
    failRequests = resolve;
  });
  await phone.route(url, route => failure.then(() => route.abort()));
  return failRequests;
}

/** Restarts the app. `configure` runs in the page before the app starts. */
export async function restartApp(phone: Page, configure: () => void): Promise<void> {
  await phone.addInitScript(`window.addEventListener('sheaf:configure', ${configure})`);
  await phone.reload();
}

/** Makes every later database statement fail. */
export function failDatabase(phone: Page): Promise<void> {
  return phone.evaluate(() => window.sheaf.databaseDriver.deleteDatabase());
}

export async function logTwoHours(phone: Page): Promise<void> {
  await pressButton(phone, 'Log');
  await chooseOption(phone, '2 h');
  await pressButton(phone, 'Save');
}

export async function openMembers(phone: Page): Promise<void> {
  await openSection(phone, 'Secretary');
  await openSection(phone, 'Members');
}
