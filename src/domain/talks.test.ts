import { suggestTalkStart } from './talks';

describe('suggestTalkStart on Friday 3 April', () => {
  const today = '2026-04-03';

  test('suggests Sunday at 10:00 for the first talk', () => {
    expect(suggestTalkStart(null, today)).toEqual({ date: '2026-04-05', time: '10:00' });
  });

  test('suggests the week after the latest upcoming talk', () => {
    const start = suggestTalkStart({ date: '2026-04-18', time: '17:30' }, today);
    expect(start).toEqual({ date: '2026-04-25', time: '17:30' });
  });

  test('keeps the weekday and time of a past talk', () => {
    const start = suggestTalkStart({ date: '2026-01-08', time: '19:00' }, today);
    expect(start).toEqual({ date: '2026-04-09', time: '19:00' });
  });
});
