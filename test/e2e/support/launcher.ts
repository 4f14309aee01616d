import type { Page } from '@playwright/test';

/** The preview shows the phone's home screen beside the app only in a window this wide. */
export const WITH_LAUNCHER = { viewport: { width: 1280, height: 844 } };

export function getLauncher(phone: Page) {
  return phone.getByRole('complementary', { name: 'Phone home screen' });
}
