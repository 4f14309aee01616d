import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/schemas';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { PersonHeading } from '../../components/PersonHeading';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { ReportFigureFields } from '../../components/records/ReportFigureFields';
import { showSuccessToast } from '../../components/toast';
import { getCongregationDate } from '../../domain/deadlines';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import type { CalendarDate, Month } from '../../domain/records';
import { getReportFigures, type ReportValues } from '../../domain/reports';
import { capitalizeText, joinDetails, useFormatters } from '../../i18n/formatters';
import type { RouteParams } from '../../navigation/routes';
import { useEnterReportMutation } from '../../state/adminReportEndpoints';
import { useCongregationDate, useProfile } from '../../state/hooks';
import { SPACING } from '../../theme';
import { ReportDetailFields, type ReportDetails } from './ReportDetailFields';
import { WithdrawReportButton } from './WithdrawReportButton';

interface PaperReportFormProps {
  month: Month;
  nextOpenMonth: Month;
  member: RouteParams['PaperReport']['member'];
  /** The report to correct. */
  report?: Schemas['ReceivedReport'];
  /** The date on the previous member's form, if the screen moved on from one. */
  previousDate?: CalendarDate;
  remainingCount: number;
  onDone(handedInOn: CalendarDate): void;
}

function getDefaultFigures({ member, report, previousDate }: PaperReportFormProps): ReportValues {
  // Later forms start unanswered, so that a double tap on Save cannot report for the next member.
  const isYesPreselected = member.reportingRole === 'publisher' && !previousDate;
  return {
    participated: report?.participated ?? (isYesPreselected || null),
    hours: report?.hours ?? null,
    creditHours: report?.creditHours ?? 0,
    returnVisits: report?.returnVisits ?? 0,
    studies: report?.studies ?? 0,
    comments: report?.comments ?? '',
  };
}

export function PaperReportForm(props: PaperReportFormProps): ReactElement {
  const { month, nextOpenMonth, member, report, previousDate, remainingCount, onDone } = props;
  const { t } = useTranslation(['secretary', 'report', 'common']);
  const { formatMonth } = useFormatters();
  const { congregation } = useProfile();
  const today = useCongregationDate();
  const [enterReport, { error, isLoading }] = useEnterReportMutation();
  const storedDate = report && getCongregationDate(new Date(report.submittedAt), congregation);
  const figuresForm = useForm<ReportValues>({ defaultValues: getDefaultFigures(props) });
  const detailsForm = useForm<ReportDetails>({
    defaultValues: {
      reportingRole: member.reportingRole,
      handedInOn: storedDate ?? previousDate ?? today,
    },
  });
  const reportingRole = useWatch({ control: detailsForm.control, name: 'reportingRole' });
  const isDirty = figuresForm.formState.isDirty || detailsForm.formState.isDirty;
  const { discardSheet, disableGuard } = useDiscardGuard(isDirty);

  function finishForm(): void {
    disableGuard();
    onDone(detailsForm.getValues('handedInOn'));
  }

  async function saveReport(values: ReportValues): Promise<void> {
    const result = await enterReport({
      memberId: member.id,
      month,
      ...getReportFigures(values),
      ...detailsForm.getValues(),
    });
    if (!result.error) {
      showSuccessToast(t('paper.saved', { name: member.displayName }));
      finishForm();
    }
  }

  return (
    <FormScreen
      title={capitalizeText(
        t('common:titles.monthReport', { month: formatMonth(month, 'monthYear') }),
      )}
      actions={
        remainingCount > 0 && (
          <Button
            variant="flat"
            isCompact
            label={t('paper.skip')}
            isDisabled={isLoading || figuresForm.formState.isDirty}
            onPress={finishForm}
            style={styles.skip}
          />
        )
      }
      footer={
        <>
          <FailureNotice failure={error} />
          <Button
            label={remainingCount > 0 ? t('paper.saveAndNext') : t('paper.save')}
            isBusy={isLoading}
            isDisabled={report !== undefined && !isDirty}
            onPress={figuresForm.handleSubmit(saveReport)}
          />
        </>
      }
    >
      <PersonHeading
        name={member.displayName}
        details={joinDetails([
          t(`common:roles.${reportingRole}`),
          report?.enteredByName && t('paper.enteredBy', { name: report.enteredByName }),
          remainingCount > 0 && t('paper.remaining', { count: remainingCount }),
        ])}
      />
      {report?.countedMonth ? (
        <Notice
          tone="warning"
          message={t('paper.alreadyCounted', { month: formatMonth(report.countedMonth) })}
        />
      ) : (
        nextOpenMonth !== month && (
          <Notice message={t('paper.countsLater', { month: formatMonth(nextOpenMonth) })} />
        )
      )}
      <ReportFigureFields
        control={figuresForm.control}
        reportingRole={reportingRole}
        participationLabel={t('paper.participated')}
      />
      <ReportDetailFields control={detailsForm.control} month={month} />
      <TextField
        control={figuresForm.control}
        name="comments"
        label={t('report:fields.comments')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {report?.enteredByName && !report.countedMonth ? (
        <WithdrawReportButton member={member} month={month} onWithdrawn={finishForm} />
      ) : null}
      {discardSheet}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  skip: { marginHorizontal: SPACING.sm },
});
