import { chooseOption } from './support/actions';
import { createMemberWithLog } from './support/activity';
import { expect, pressButton, test } from './support/fixtures';
import { getLauncher, WITH_LAUNCHER } from './support/launcher';

test('acceptance 10: the widget shows the new total after logging 1 h', async ({ openPhone }) => {
  const phone = await openPhone(await createMemberWithLog('regular'), WITH_LAUNCHER);
  const widget = getLauncher(phone).getByRole('group');
  await pressButton(phone, 'Place the widget');
  await expect(widget).toHaveText('April 0 h', { useInnerText: true });

  await widget.getByRole('button', { name: 'Log activity' }).click();
  await chooseOption(phone, '1 h');
  await pressButton(phone, 'Save');

  await expect(widget).toHaveText('April 1 h', { useInnerText: true });
});
