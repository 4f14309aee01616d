import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '../components/Badge';
import { useChangeAnnouncement } from '../components/useChangeAnnouncement';
import type { SyncState } from '../domain/records';
import type { Change } from '../domain/syncedRecords';
import { useAppSelector } from '../state/hooks';
import { useListUnsyncedChangesQuery } from '../state/syncEndpoints';
import { selectHasSynced } from '../state/syncSlice';
import { SPACING, stateStyles, TOUCH_TARGET } from '../theme';

export function SyncChip(): ReactElement | null {
  const { isLoading, pendingCount, rejectedCount } = useListUnsyncedChangesQuery(undefined, {
    selectFromResult: result => ({
      isLoading: result.isLoading,
      pendingCount: countRecords(result.data ?? [], 'pending'),
      rejectedCount: countRecords(result.data ?? [], 'rejected'),
    }),
  });
  const badge = useSyncBadge(pendingCount);
  return isLoading ? null : <SyncButton badge={badge} rejectedCount={rejectedCount} />;
}

function SyncButton({
  badge,
  rejectedCount,
}: {
  badge: BadgeProps;
  rejectedCount: number;
}): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const label =
    rejectedCount > 0
      ? t('sync.rejected', { status: badge.label, count: rejectedCount })
      : badge.label;
  useChangeAnnouncement(label);

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t('sync.hint')}
      onPress={() => navigation.navigate('SyncStatus')}
      style={({ pressed }) => [styles.button, pressed && stateStyles.pressed]}
    >
      <Badge {...badge} />
      {rejectedCount > 0 && (
        <Badge label={String(rejectedCount)} tone="danger" icon="alert-circle" />
      )}
    </Pressable>
  );
}

function useSyncBadge(pendingCount: number): BadgeProps {
  const { t } = useTranslation('home');
  const isOffline = useAppSelector(({ sync }) => !sync.isOnline || sync.failure !== null);
  const hasSynced = useAppSelector(selectHasSynced);
  if (pendingCount > 0) {
    return {
      label: t('sync.pending', { count: pendingCount }),
      tone: 'warning',
      icon: 'cloud-upload-outline',
    };
  }
  if (isOffline) {
    return { label: t('sync.offline'), tone: 'neutral', icon: 'cloud-offline-outline' };
  }
  return hasSynced
    ? { label: t('sync.synced'), tone: 'success', icon: 'cloud-done-outline' }
    : { label: t('sync.syncing'), tone: 'accent', icon: 'cloud-download-outline' };
}

function countRecords(records: Change[], syncState: SyncState): number {
  return records.filter(({ record }) => record.syncState === syncState).length;
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
