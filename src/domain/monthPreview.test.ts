import { buildLogEntry } from '../../test/builders';
import { buildEntryTotals, buildSummaryInput } from '../../test/summaryBuilders';
import { previewMonthTotal } from './monthPreview';

const input = buildSummaryInput({ entryTotals: [buildEntryTotals('2026-03', '1:45')] });
const storedEntry = buildLogEntry({ date: '2026-03-31', minutes: 105 });

test('a new entry adds to the carry', () => {
  const entry = buildLogEntry({ date: '2026-04-01', minutes: 60 });

  expect(previewMonthTotal(input, entry, null).totalMinutes).toBe(105);
});

test('an edit replaces the stored minutes', () => {
  expect(previewMonthTotal(input, { ...storedEntry, minutes: 30 }, storedEntry).totalMinutes).toBe(
    30,
  );
});

test('an entry that moves to the next month no longer carries into it', () => {
  expect(
    previewMonthTotal(input, { ...storedEntry, date: '2026-04-01' }, storedEntry).totalMinutes,
  ).toBe(105);
});

test('an entry that becomes credit leaves the total', () => {
  expect(
    previewMonthTotal(input, { ...storedEntry, isCredit: true }, storedEntry).totalMinutes,
  ).toBe(0);
});
