import { buildTalk } from '../builders';
import { signInToApi } from '../devServer/devApi';
import { pullServerRecords } from './support/activity';
import { expect, getVisibleText, openSection, pressButton, test } from './support/fixtures';
import { addTalk, createSecretaryAndPublisher } from './support/meetings';

async function createCongregationWithTalk() {
  const [secretary, publisher] = await createSecretaryAndPublisher();
  const talk = buildTalk();
  const secretaryApi = await signInToApi(secretary);
  await secretaryApi.put(`/talks/${talk.id}`, talk);
  return { secretary, publisher, talk };
}

test('acceptance 7: a publisher sees no edit control, and a direct write is rejected', async ({
  clock,
  openPhone,
}) => {
  const { publisher, talk } = await createCongregationWithTalk();
  const phone = await openPhone(publisher);

  await openSection(phone, 'Meetings');

  await expect(getVisibleText(phone, talk.title)).toBeVisible();
  await expect(phone.getByRole('button')).toHaveCount(0);

  const api = await signInToApi(publisher);
  const path = `/talks/${talk.id}`;
  const updatedAt = clock.now;
  const refusal = { response: { status: 403, data: { code: 'secretary_required' } } };

  await expect(api.put(path, { ...talk, title: 'Changed', updatedAt })).rejects.toMatchObject(
    refusal,
  );
  await expect(api.delete(path, { params: { updatedAt } })).rejects.toMatchObject(refusal);
  expect((await pullServerRecords(publisher)).talks).toMatchObject([
    { title: talk.title, deleted: false },
  ]);
});

test('a talk that is added offline syncs on reconnecting', async ({ openPhone }) => {
  const [secretary, publisher] = await createSecretaryAndPublisher();
  const phone = await openPhone(secretary);
  await phone.context().setOffline(true);
  await addTalk(phone, 'Honesty at work');
  await expect(getVisibleText(phone, 'Waiting to sync')).toBeVisible();

  await phone.context().setOffline(false);

  await expect(getVisibleText(phone, 'Waiting to sync')).toBeHidden();
  expect((await pullServerRecords(publisher)).talks).toMatchObject([{ title: 'Honesty at work' }]);
});

test('a secretary in Tokyo schedules Sunday at 10:00 in New York', async ({ openPhone }) => {
  const [secretary] = await createSecretaryAndPublisher();
  const phone = await openPhone(secretary, { timezoneId: 'Asia/Tokyo' });

  await addTalk(phone, 'Honesty at work');

  await expect
    .poll(() => pullServerRecords(secretary))
    .toMatchObject({ talks: [{ date: '2026-04-05T14:00:00.000Z' }] });
});

test("a deleted talk leaves a publisher's open list", async ({ openPhone }) => {
  const { secretary, publisher, talk } = await createCongregationWithTalk();
  const publisherPhone = await openPhone(publisher);
  await openSection(publisherPhone, 'Meetings');
  await expect(getVisibleText(publisherPhone, talk.title)).toBeVisible();
  const secretaryPhone = await openPhone(secretary);

  await openSection(secretaryPhone, 'Meetings');
  await pressButton(secretaryPhone, new RegExp(talk.title));
  await pressButton(secretaryPhone, 'Delete talk');
  await pressButton(secretaryPhone, 'Delete for everyone');

  await expect(getVisibleText(publisherPhone, 'No talks planned yet')).toBeVisible();
});

test('the toast after saving a talk stays above the add button', async ({ openPhone }) => {
  const { secretary } = await createCongregationWithTalk();
  const phone = await openPhone(secretary, { reducedMotion: 'reduce' });

  await addTalk(phone, 'Honesty at work');

  await expect(async () => {
    const toast = await phone.getByRole('status').boundingBox();
    const addButton = await phone.getByRole('button', { name: 'Add a talk' }).boundingBox();
    expect(toast!.y + toast!.height).toBeLessThan(addButton!.y);
  }).toPass();
});
