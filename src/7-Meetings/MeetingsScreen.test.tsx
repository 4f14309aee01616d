import { act, screen, waitFor } from '@testing-library/react-native';
import { buildTalk } from '../../test/builders';
import { renderSignedInApp, type AppOptions } from '../../test/renderApp';
import { pressControl } from '../../test/screenActions';

async function openMeetings(options?: AppOptions) {
  const app = await renderSignedInApp(options);
  await pressControl('tab', 'Meetings');
  return app;
}

async function listTalkTitles() {
  const titles = await screen.findAllByText(/^Talk in /);
  return titles.map(title => title.props.children);
}

const talks = [
  buildTalk({ title: 'Talk in May', date: '2026-05-03T14:00:00.000Z' }),
  buildTalk({ title: 'Talk in December', date: '2025-12-07T15:00:00.000Z' }),
  buildTalk({ title: 'Talk in April', date: '2026-04-05T14:00:00.000Z' }),
  buildTalk({ title: 'Talk in March', date: '2026-03-29T14:00:00.000Z' }),
];

test('lists upcoming talks from the next one on', async () => {
  await openMeetings({ talks });

  expect(await listTalkTitles()).toEqual(['Talk in April', 'Talk in May']);
});

test('lists past talks from the latest one back', async () => {
  await openMeetings({ talks });

  await pressControl('tab', 'Past');

  expect(await listTalkTitles()).toEqual(['Talk in March', 'Talk in December']);
});

test('names the year of a month in another year', async () => {
  await openMeetings({ talks: [buildTalk({ date: '2027-01-03T15:00:00.000Z' })] });

  expect(await screen.findByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
});

test('keeps a talk upcoming until its day ends in congregation time', async () => {
  await openMeetings({ talks, now: '2026-04-06T03:59:00.000Z' });

  expect(await listTalkTitles()).toContain('Talk in April');
});

test('moves a talk out of the upcoming list at midnight without a restart', async () => {
  const { services } = await openMeetings({ talks });
  await screen.findByText('Talk in April');

  act(() => services.clock.setNow('2026-04-06T04:00:00.000Z'));

  await waitFor(async () => expect(await listTalkTitles()).toEqual(['Talk in May']));
});

test('lists talks offline', async () => {
  await openMeetings({
    talks,
    configureServices: ({ connectivity }) => connectivity.setOnline(false),
  });

  expect(await screen.findByText('Talk in April')).toBeOnTheScreen();
});

describe('on a phone in another time zone', () => {
  function openMeetingsIn(timeZone: string) {
    return openMeetings({
      talks: [buildTalk({ date: '2026-04-30T23:30:00.000Z' })],
      configureServices: ({ clock }) => clock.setTimeZone(timeZone),
    });
  }

  test('shows a talk in congregation time', async () => {
    await openMeetingsIn('Pacific/Auckland');

    expect(await screen.findByLabelText(/Thu,? 30 Apr, 19:30/)).toBeOnTheScreen();
  });

  test('names the time zone of the congregation', async () => {
    await openMeetingsIn('Pacific/Auckland');

    expect(await screen.findByText('Shown in New York time')).toBeOnTheScreen();
  });

  test('does not name the time zone if the phone shows the same time', async () => {
    await openMeetingsIn('America/Toronto');
    await screen.findByText('19:30');

    expect(screen.queryByText('Shown in New York time')).toBeNull();
  });
});

test('shows a publisher no edit control', async () => {
  await openMeetings({ talks, member: { role: 'publisher' } });
  await screen.findByText('Talk in April');

  expect(screen.queryByRole('button', { name: /talk/i })).toBeNull();
});

test('tells a member who adds the talks when there are none', async () => {
  await openMeetings();

  expect(await screen.findByText(/as soon as your secretary adds them/)).toBeOnTheScreen();
});

test('says that a missing speaker is to be announced', async () => {
  await openMeetings({ talks: [buildTalk({ speaker: '' })] });

  expect(await screen.findByText('Speaker to be announced')).toBeOnTheScreen();
});
