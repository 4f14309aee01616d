import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { SectionedList } from '../components/SectionedList';
import { StackScreen } from '../components/StackScreen';
import { useSyncRefresh } from '../components/records/useSyncRefresh';
import { getRecordKey, isUnsent } from '../domain/syncedRecords';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useAppSelector } from '../state/hooks';
import { useListUnsyncedChangesQuery } from '../state/syncEndpoints';
import { UnsyncedRecordRow } from './UnsyncedRecordRow';
import { useSyncSummary } from './useSyncSummary';

const SECTION_STATES = ['rejected', 'conflict', 'pending'] as const;

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { data: records = [], error, isSuccess, refetch } = useListUnsyncedChangesQuery();
  const isOnline = useAppSelector(state => state.sync.isOnline);
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const summary = useSyncSummary(records.filter(isUnsent).length);
  const sections = SECTION_STATES.map(syncState => ({
    key: syncState,
    title: t(`sections.${syncState}`),
    data: records.filter(({ record }) => record.syncState === syncState),
  }));

  return (
    <StackScreen
      title={t('title')}
      footer={
        <Button
          icon="sync"
          label={t('syncNow')}
          isBusy={isRefreshing}
          isDisabled={!isOnline}
          onPress={onRefresh}
        />
      }
    >
      {error && <ErrorState message={getErrorMessage(error)} onRetry={refetch} />}
      {isSuccess && (
        <SectionedList
          sections={sections}
          getItemKey={({ type, record }) => `${type}:${getRecordKey(record)}`}
          renderItem={item => <UnsyncedRecordRow item={item} />}
          header={records.length > 0 && <Banner {...summary} />}
          empty={<EmptyState {...summary} />}
        />
      )}
    </StackScreen>
  );
}
