import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { TextField } from '../components/form/TextField';
import { useDiscardGuard } from '../components/form/useDiscardGuard';
import { AssistantMonthRow } from '../components/records/AssistantMonthRow';
import { MAX_NOTE_LENGTH } from '../domain/limits';
import type { MonthSummary } from '../domain/monthSummary';
import { getReportPrefill, type ReportSubmission, type ReportValues } from '../domain/reports';
import { useFormatters } from '../i18n/formatters';
import { CarryNotice } from './CarryNotice';
import { EarlierFiguresBanner } from './EarlierFiguresBanner';
import { ReportFields } from './ReportFields';
import { ReportLayout } from './ReportLayout';
import { SubmitConfirmationSheet } from './SubmitConfirmationSheet';

interface ReportFormProps {
  summary: MonthSummary;
  /** The answer to "Did you share in the ministry?" on Home. */
  initialAnswer?: boolean;
}

export function ReportForm({ summary, initialAnswer }: ReportFormProps): ReactElement {
  const { t } = useTranslation('report');
  const { formatDate } = useFormatters();
  const prefill = getReportPrefill(summary);
  // A field that the member has not changed follows entries that sync in while the form is open.
  const form = useForm<ReportValues>({
    values: { ...prefill, participated: initialAnswer ?? prefill.participated },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { control, handleSubmit, formState } = form;
  const { discardSheet } = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);
  const [submission, setSubmission] = useState<ReportSubmission | null>(null);
  // The field that has the error can be scrolled out of view, so the footer points to it.
  const hasErrors = Object.keys(formState.errors).length > 0;

  function requestConfirmation(values: ReportValues): void {
    Keyboard.dismiss();
    setSubmission({ summary, values });
  }

  return (
    <ReportLayout
      summary={summary}
      footer={
        <>
          <AppText variant="secondary" color={hasErrors ? 'danger' : 'textMuted'} isCentered>
            {hasErrors ? t('checkAnswers') : t('privacy')}
          </AppText>
          <Button
            label={t('submit')}
            icon="paper-plane-outline"
            onPress={handleSubmit(requestConfirmation)}
          />
        </>
      }
    >
      {summary.daysLeft < 0 && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={t('pastDeadline', { date: formatDate(summary.deadlineDate, 'dayMonth') })}
        />
      )}
      <ReportFields control={control} summary={summary} />
      {summary.draftReport && <EarlierFiguresBanner form={form} report={summary.draftReport} />}
      <CarryNotice control={control} summary={summary} />
      <TextField
        control={control}
        name="comments"
        label={t('comments.label')}
        placeholder={t('comments.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <AssistantMonthRow summary={summary} />
      {submission && (
        <SubmitConfirmationSheet
          submission={submission}
          isLate={summary.daysLeft < 0}
          onClose={() => setSubmission(null)}
        />
      )}
      {discardSheet}
    </ReportLayout>
  );
}
