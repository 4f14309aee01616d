import { splitIntoBatches } from './splitIntoBatches';

function getBatchLengths(itemCount, item) {
  return splitIntoBatches(Array(itemCount).fill(item)).map(batch => batch.length);
}

test('a batch holds at most 500 records', () => {
  expect(getBatchLengths(1001, {})).toEqual([500, 500, 1]);
});

test('the body limit counts bytes, not characters', () => {
  expect(getBatchLengths(500, { note: '語'.repeat(2000) })).toEqual([331, 169]);
});
