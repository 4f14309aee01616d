import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import type { TalkPeriod } from '../domain/talks';

interface MeetingsEmptyStateProps {
  period: TalkPeriod;
  /** Set only for a secretary. */
  onAdd?(): void;
}

export function MeetingsEmptyState({ period, onAdd }: MeetingsEmptyStateProps): ReactElement {
  const { t } = useTranslation('meetings');
  if (period === 'past') {
    return (
      <EmptyState
        icon="time-outline"
        title={t('empty.pastTitle')}
        message={t('empty.pastMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('empty.upcomingTitle')}
      message={onAdd ? t('empty.secretaryMessage') : t('empty.upcomingMessage')}
      action={onAdd && { label: t('addTalk'), icon: 'add', onPress: onAdd }}
    />
  );
}
