import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/schemas';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Statistic, StatisticRow } from '../../components/Statistic';
import { useFormatters } from '../../i18n/formatters';
import { SPACING } from '../../theme';

// These are listed even without a column, so that a header that went unrecognized is noticed.
const OPTIONAL_FIELDS: Schemas['ImportField'][] = ['email', 'role', 'group'];

interface ImportSummaryProps {
  fileName: string;
  preview: Schemas['ImportPreview'];
  onChangeFile(): void;
}

export function ImportSummary({
  fileName,
  preview,
  onChangeFile,
}: ImportSummaryProps): ReactElement {
  const { t } = useTranslation('secretary');
  const { formatList, formatNumber } = useFormatters();
  const { columns, newRows, existingRows, faultyRows } = preview;
  const fields = [...new Set([...columns.map(column => column.field), ...OPTIONAL_FIELDS])];

  function renderField(field: Schemas['ImportField']): ReactElement {
    const headers = columns.filter(column => column.field === field).map(column => column.header);
    return (
      <View key={field} accessible style={styles.field}>
        <AppText variant="secondary" color="textMuted">
          {t(`import.fields.${field}`)}
        </AppText>
        <AppText
          variant="secondary"
          color={headers.length > 0 ? 'text' : 'warning'}
          style={styles.headers}
        >
          {formatList(headers) || t('import.noColumn')}
        </AppText>
      </View>
    );
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title={fileName}
          numberOfLines={2}
          actionLabel={t('import.change')}
          onPress={onChangeFile}
        />
        <Card>
          <StatisticRow>
            <Statistic
              value={formatNumber(newRows.length)}
              label={t('import.new')}
              color="success"
            />
            <Statistic value={formatNumber(existingRows.length)} label={t('import.existing')} />
            <Statistic
              value={formatNumber(faultyRows.length)}
              label={t('import.faulty')}
              color={faultyRows.length > 0 ? 'warning' : 'text'}
            />
          </StatisticRow>
        </Card>
        <Card style={styles.columns}>
          <AppText role="heading" variant="bodyStrong">
            {t('import.columns')}
          </AppText>
          {fields.map(renderField)}
        </Card>
      </ListGroup>
      {faultyRows.length > 0 && <Notice tone="warning" message={t('import.faultyNotice')} />}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { gap: SPACING.xs },
  field: { flexDirection: 'row', gap: SPACING.lg },
  headers: { flex: 1, textAlign: 'right' },
});
