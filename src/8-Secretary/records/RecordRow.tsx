import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { capitalizeText, useFormatters } from '../../i18n/formatters';
import { describeReport } from '../describeReport';

interface RecordRowProps {
  record: Schemas['MemberRecord'];
  row: Schemas['RecordMonth'];
  /** Whether the month's report can be handed in yet. */
  isOpen: boolean;
}

export function RecordRow({ record, row, isOpen }: RecordRowProps): ReactElement {
  const { t } = useTranslation(['secretary', 'common']);
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  const { month, reportingRole, report } = row;
  const title = capitalizeText(formatMonth(month));

  function openForm(): void {
    const member = { id: record.memberId, displayName: record.displayName, reportingRole };
    navigation.navigate('PaperReport', { filter: { month }, member, report: report ?? undefined });
  }

  if (report) {
    return (
      <ListRow
        icon={report.participated ? 'checkmark-circle' : 'remove-circle-outline'}
        iconColor={report.participated ? 'success' : 'textMuted'}
        title={title}
        subtitle={describeReport(report)}
        trailing={
          reportingRole === 'assistant' && (
            <Badge tone="accent" label={t('common:roles.assistant')} />
          )
        }
        hasChevron
        onPress={openForm}
      />
    );
  }
  return isOpen ? (
    <ListRow
      icon="ellipse-outline"
      iconColor="textMuted"
      title={title}
      subtitle={t('record.noReport')}
      actionLabel={t('reports.enter')}
      onPress={openForm}
    />
  ) : (
    <ListRow
      icon="ellipse-outline"
      iconColor="border"
      title={title}
      titleColor="textMuted"
      value={t('record.notOpen')}
    />
  );
}
