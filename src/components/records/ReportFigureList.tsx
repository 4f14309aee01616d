import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportFigures } from '../../domain/reports';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { useReportFigureLines } from './useReportFigureLines';

export function ReportFigureList({ figures }: { figures: ReportFigures }): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const lines = useReportFigureLines(figures);
  return (
    <View style={styles.list}>
      {lines.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('common:form.labelWithValue', { label, value })}
          style={styles.line}
        >
          <AppText color="textMuted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </View>
      ))}
      {figures.comments ? (
        <View>
          <AppText color="textMuted">{t('fields.comments')}</AppText>
          <AppText>{figures.comments}</AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});
