import { expect, test } from './support/fixtures';

test('the focused input stays in view when the keyboard takes half of the screen', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const passwordInput = phone.getByLabel('Password', { exact: true });
  await passwordInput.focus();

  await phone.setViewportSize({ width: 390, height: 360 });

  await expect(passwordInput).toBeInViewport({ ratio: 1 });
});
