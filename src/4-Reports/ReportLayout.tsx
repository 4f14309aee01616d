import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { FormScreen } from '../components/FormScreen';
import { ReportSyncNotice } from '../components/records/ReportSyncNotice';
import type { MonthSummary } from '../domain/monthSummary';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { useProfile } from '../state/hooks';

interface ReportLayoutProps {
  summary: MonthSummary;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame that a report has in every state. */
export function ReportLayout({ summary, footer, children }: ReportLayoutProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const { formatDate, formatMonth } = useFormatters();
  const { member } = useProfile();

  return (
    <FormScreen title={t('common:titles.monthlyReport')} footer={footer}>
      <View>
        <AppText role="heading" variant="screenTitle" isCentered>
          {capitalizeText(formatMonth(summary.month, 'monthYear'))}
        </AppText>
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('subtitle', {
            name: member.displayName,
            role: t(`common:roles.${summary.reportingRole}`),
            date: formatDate(summary.deadlineDate, 'dayMonth'),
          })}
        </AppText>
      </View>
      <ReportSyncNotice summary={summary} />
      {children}
    </FormScreen>
  );
}
