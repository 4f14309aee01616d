import type { Page } from '@playwright/test';
import { createCongregation } from '../../devServer/devApi';
import { openSection, pressButton } from './fixtures';

export function createSecretaryAndPublisher() {
  return createCongregation([
    { displayName: 'David Whitlock', role: 'secretary' },
    { displayName: 'Luis Ferreira', role: 'publisher' },
  ]);
}

/** Adds a talk at the suggested date and time. */
export async function addTalk(phone: Page, title: string): Promise<void> {
  await openSection(phone, 'Meetings');
  await pressButton(phone, 'Add a talk');
  await phone.getByLabel('Title', { exact: true }).fill(title);
  await pressButton(phone, 'Save talk');
}
