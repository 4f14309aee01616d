import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { FirstSyncProgress } from '../components/records/FirstSyncProgress';
import type { TalkPeriod } from '../domain/talks';
import { useIsFirstSyncPending } from '../state/useIsFirstSyncPending';
import { SPACING } from '../theme';

interface MeetingsEmptyStateProps {
  period: TalkPeriod;
  /** Set only for a secretary. */
  onAdd?(): void;
}

export function MeetingsEmptyState({ period, onAdd }: MeetingsEmptyStateProps): ReactElement {
  const { t } = useTranslation('meetings');
  const isFirstSyncPending = useIsFirstSyncPending();
  if (isFirstSyncPending) {
    return (
      <View style={styles.progress}>
        <FirstSyncProgress />
      </View>
    );
  }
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

const styles = StyleSheet.create({
  progress: { flexGrow: 1, gap: SPACING.md },
});
