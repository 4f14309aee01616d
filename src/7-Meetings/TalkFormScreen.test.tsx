import { act, screen } from '@testing-library/react-native';
import { buildMember, buildTalk } from '../../test/builders';
import { expectServerRecords } from '../../test/expectServerRecords';
import { renderSignedInApp, type AppOptions } from '../../test/renderApp';
import { pressButton, pressControl, typeInto } from '../../test/screenActions';

const talk = buildTalk();

async function openForm(buttonName: string | RegExp, options: AppOptions) {
  const app = await renderSignedInApp({ member: { role: 'secretary' }, ...options });
  await pressControl('tab', 'Meetings');
  await pressButton(buttonName);
  await screen.findByLabelText('Title');
  return app;
}

function openNewTalk(options?: AppOptions) {
  return openForm('Add a talk', options);
}

function openExistingTalk() {
  return openForm(new RegExp(talk.title), { talks: [talk] });
}

async function pickStart(date: string, time: string) {
  await pressButton(/^Date:/);
  await typeInto('Picked date', date);
  await pressButton(/^Time:/);
  await typeInto('Picked time', time);
}

test('sends a new talk without surrounding spaces', async () => {
  const { server } = await openNewTalk();

  await typeInto('Title', ' Honesty at work ');
  await typeInto('Speaker', 'Joseph Amadi ');
  await typeInto('Speaker’s congregation', ' ');
  await pressButton('Save talk');

  await expectServerRecords(server, 'talks', [
    { title: 'Honesty at work', speaker: 'Joseph Amadi', originCongregation: null },
  ]);
});

test('reads the picked time as congregation time on a phone in another zone', async () => {
  const { server } = await openNewTalk({
    configureServices: ({ clock }) => clock.setTimeZone('Asia/Tokyo'),
  });

  await typeInto('Title', 'Honesty at work');
  await pickStart('2026-11-01', '10:00');
  await pressButton('Save talk');

  await expectServerRecords(server, 'talks', [{ date: '2026-11-01T15:00:00.000Z' }]);
});

test('suggests the same local time a week after the latest talk, across a clock change', async () => {
  const latestTalk = buildTalk({ date: '2026-10-25T13:30:00.000Z' });
  const { server } = await openNewTalk({ talks: [latestTalk] });

  await typeInto('Title', 'Honesty at work');
  await pressButton('Save talk');

  await expectServerRecords(server, 'talks', [latestTalk, { date: '2026-11-01T14:30:00.000Z' }]);
});

test('refuses a time that daylight saving skips', async () => {
  await openNewTalk();

  await typeInto('Title', 'Honesty at work');
  await pickStart('2027-03-14', '02:30');
  await pressButton('Save talk');

  expect(await screen.findByText(/The clocks go forward/)).toBeOnTheScreen();
});

test('refuses a title of spaces', async () => {
  await openNewTalk();

  await typeInto('Title', '  ');
  await pressButton('Save talk');

  expect(await screen.findByText('Enter the talk’s title.')).toBeOnTheScreen();
});

test('asks before discarding a changed form', async () => {
  await openNewTalk();

  await typeInto('Title', 'Honesty at work');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('sends an edit under the id of the talk', async () => {
  const { server } = await openExistingTalk();

  await typeInto('Speaker', 'Joseph Amadi');
  await pressButton('Save talk');

  await expectServerRecords(server, 'talks', [
    { id: talk.id, date: talk.date, speaker: 'Joseph Amadi' },
  ]);
});

test('stores no edit for an unchanged form', async () => {
  const { phone } = await openExistingTalk();

  await pressButton('Save talk');
  await screen.findByRole('heading', { name: 'Meetings' });

  expect(await phone.listRecords('talks')).toMatchObject([{ updatedAt: talk.updatedAt }]);
});

test('deletes a talk after confirmation', async () => {
  const { server } = await openExistingTalk();

  await pressButton('Delete talk');
  await pressButton('Delete for everyone');

  await expectServerRecords(server, 'talks', [{ id: talk.id, deleted: true }]);
  expect(await screen.findByText('No talks planned yet')).toBeOnTheScreen();
});

test('marks a talk that was saved offline as waiting', async () => {
  const { services } = await openNewTalk();
  act(() => services.connectivity.setOnline(false));

  await typeInto('Title', 'Honesty at work');
  await pressButton('Save talk');

  expect(await screen.findByLabelText(/^Honesty at work.*Waiting to sync$/)).toBeOnTheScreen();
});

describe('for a secretary who was demoted while offline', () => {
  async function openTalkBeforeDemotion() {
    const { server, services } = await openExistingTalk();
    act(() => services.connectivity.setOnline(false));
    return function reconnectAsPublisher() {
      server.member = buildMember({ role: 'publisher' });
      act(() => services.connectivity.setOnline(true));
    };
  }

  test('marks a refused edit with its reason', async () => {
    const reconnectAsPublisher = await openTalkBeforeDemotion();
    await typeInto('Speaker', 'Joseph Amadi');
    await pressButton('Save talk');
    await screen.findByText('Waiting to sync');

    reconnectAsPublisher();

    expect(await screen.findByLabelText(/not accepted, Only a secretary/)).toBeOnTheScreen();
  });

  test('lists a talk again if its deletion is refused', async () => {
    const reconnectAsPublisher = await openTalkBeforeDemotion();
    await pressButton('Delete talk');
    await pressButton('Delete for everyone');
    await screen.findByText('No talks planned yet');

    reconnectAsPublisher();

    expect(
      await screen.findByLabelText(/^Lessons from the harvest.*not accepted/),
    ).toBeOnTheScreen();
  });
});
