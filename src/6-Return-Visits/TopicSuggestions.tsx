import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { createSearch } from '../domain/search';
import { useListTopicsQuery } from '../state/contactEndpoints';

const MAX_SUGGESTION_COUNT = 8;

interface TopicSuggestionsProps {
  /** What the member has typed so far. */
  query: string;
  excludedTopics: string[];
  onSelect(topic: string): void;
}

/** Offers the member's own topics, the most used first. */
export function TopicSuggestions({
  query,
  excludedTopics,
  onSelect,
}: TopicSuggestionsProps): ReactElement | null {
  const { t } = useTranslation('visits');
  const { data: topics } = useListTopicsQuery();
  const searchTopics = useMemo(() => createSearch(topics ?? [], topic => topic), [topics]);
  const suggestions = searchTopics(query)
    .filter(topic => !excludedTopics.includes(topic))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow isScrollable role="group" aria-label={t('topics.suggestions')}>
      {suggestions.map(topic => (
        <Chip
          key={topic}
          icon="add"
          label={topic}
          aria-label={t('topics.useSuggestion', { topic })}
          onPress={() => onSelect(topic)}
        />
      ))}
    </ChipRow>
  );
}
