import { addTopic, mergeTopics } from './topics';

test('an added topic is trimmed', () => {
  expect(addTopic(['Prayer'], ' Hope ')).toEqual(['Prayer', 'Hope']);
});

test('a blank topic is not added', () => {
  expect(addTopic([], '  ')).toEqual([]);
});

test('a topic that differs only in case and accents is not added', () => {
  expect(addTopic(['Oración'], 'oracion')).toEqual(['Oración']);
});

test('a merge keeps a topic that was added while the form was open', () => {
  expect(mergeTopics(['Prayer', 'Hope'], ['Prayer'], ['Peace'])).toEqual(['Hope', 'Peace']);
});

test('a merge does not restore a topic that was removed while the form was open', () => {
  expect(mergeTopics([], ['Prayer'], ['Prayer', 'Peace'])).toEqual(['Peace']);
});
