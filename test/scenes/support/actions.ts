import type { Page } from '@playwright/test';

export function fillField(phone: Page, name: string, text: string): Promise<void> {
  return phone
    .getByLabel(name, { exact: true })
    .and(phone.locator('input:visible, textarea:visible'))
    .fill(text);
}

/** Escape is the preview's Android Back. */
export function closeSheet(phone: Page): Promise<void> {
  return phone.keyboard.press('Escape');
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
