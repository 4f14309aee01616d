import { normalizeSearchText } from './search';

/** Topics that differ only in case or accents are the same topic. */
function hasTopic(topics: readonly string[], topic: string): boolean {
  return topics.map(normalizeSearchText).includes(normalizeSearchText(topic));
}

/** Ignores a blank topic, and one that `topics` already has. */
export function addTopic(topics: string[], text: string): string[] {
  const topic = text.trim();
  return topic === '' || hasTopic(topics, topic) ? topics : [...topics, topic];
}

/** Applies to `current` the additions and removals that turned `initial` into `edited`. */
export function mergeTopics(current: string[], initial: string[], edited: string[]): string[] {
  const keptTopics = current.filter(topic => edited.includes(topic) || !initial.includes(topic));
  return edited.filter(topic => !initial.includes(topic)).reduce(addTopic, keptTopics);
}
