import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import type { IconName } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { showFailureToast } from '../components/toast';
import { getRecordKey, isDeleted, type ChangeType, type Change } from '../domain/syncedRecords';
import { useFormatters } from '../i18n/formatters';
import { getErrorMessage } from '../i18n/getErrorMessage';
import {
  useDiscardRecordMutation,
  useDismissConflictMutation,
  useRetryRecordMutation,
} from '../state/syncEndpoints';
import { SPACING } from '../theme';
import { describeRecord } from './describeRecord';

const RECORD_ICONS: Record<ChangeType, IconName> = {
  logEntries: 'time-outline',
  contacts: 'person-outline',
  visits: 'chatbubbles-outline',
  monthSettings: 'flag-outline',
  reports: 'document-text-outline',
  talks: 'calendar-outline',
  photos: 'image-outline',
};

interface RecordProps {
  item: Change;
}

export function UnsyncedRecordRow({ item }: RecordProps): ReactElement {
  const { t } = useTranslation('sync');
  const formatters = useFormatters();
  return (
    <>
      <ListRow
        icon={RECORD_ICONS[item.type]}
        title={t(`records.${item.type}`)}
        subtitle={describeRecord(item, formatters)}
        numberOfLines={2}
        trailing={isDeleted(item.record) && <Badge label={t('deleted')} />}
      />
      {item.record.syncState === 'rejected' && <RejectionDetails item={item} />}
      {item.record.syncState === 'conflict' && <ConflictDetails item={item} />}
    </>
  );
}

function RejectionDetails({ item }: RecordProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const formatters = useFormatters();
  const [retryRecord] = useRetryRecordMutation();
  const [discardRecord, { isLoading: isDiscarding }] = useDiscardRecordMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const reference = { type: item.type, key: getRecordKey(item.record) };
  return (
    <View style={styles.details}>
      <AppText variant="secondary" color="danger">
        {getErrorMessage({ code: item.record.rejectionCode })}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="outline"
          isCompact
          label={t('common:actions.retry')}
          onPress={() => retryRecord(reference).unwrap().catch(showFailureToast)}
        />
        <Button
          variant="flat"
          color="danger"
          isCompact
          label={t('discard.action')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        icon="trash-outline"
        title={t('discard.title')}
        message={t('discard.message')}
        cancelLabel={t('discard.cancel')}
        confirmLabel={t('discard.confirm')}
        isBusy={isDiscarding}
        onConfirm={() => discardRecord(reference).unwrap().catch(showFailureToast)}
        onCancel={() => setIsConfirming(false)}
      >
        <AppText variant="bodyStrong">{describeRecord(item, formatters)}</AppText>
      </ConfirmationSheet>
    </View>
  );
}

function ConflictDetails({ item }: RecordProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const [dismissConflict] = useDismissConflictMutation();
  const reference = { type: item.type, key: getRecordKey(item.record) };
  const isSubmittedReport = item.type === 'reports' && item.record.status !== 'draft';
  return (
    <View style={styles.details}>
      <AppText variant="secondary" color="warning">
        {isSubmittedReport ? t('conflict.reportMessage') : t('conflict.message')}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="outline"
          isCompact
          label={t('common:actions.dismiss')}
          onPress={() => dismissConflict(reference).unwrap().catch(showFailureToast)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
