import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthSummary } from '../../domain/monthSummary';
import { ASSISTANT_MONTH_GOALS, getAssignedRole } from '../../domain/roles';
import { useFormatters } from '../../i18n/formatters';
import { useProfile } from '../../state/hooks';
import { useUpdateMonthSettingsMutation } from '../../state/monthEndpoints';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { OptionSheet } from '../OptionSheet';
import { showFailureToast } from '../toast';

/** Lets a publisher serve one unsubmitted month as an assistant. Other roles see nothing. */
export function AssistantMonthRow({ summary }: { summary: MonthSummary }): ReactElement | null {
  const { t } = useTranslation(['report', 'common']);
  const { formatHours, formatMonth } = useFormatters();
  const { member } = useProfile();
  const [isChoosing, setIsChoosing] = useState(false);
  const [updateMonthSettings] = useUpdateMonthSettingsMutation();
  if (
    summary.submittedReport ||
    getAssignedRole(member, summary.month).reportingRole !== 'publisher'
  ) {
    return null;
  }
  const month = formatMonth(summary.month);
  const isAssistant = summary.reportingRole === 'assistant';
  const chosenGoal = ASSISTANT_MONTH_GOALS.find(
    hours => isAssistant && hours === summary.goalHours,
  );

  return (
    <>
      <ListGroup>
        <ListRow
          icon="flag-outline"
          title={chosenGoal ? t('assistantMonth.chosen', { month }) : t('assistantMonth.offer')}
          subtitle={
            chosenGoal
              ? t('assistantMonth.goal', { hours: formatHours(chosenGoal) })
              : t('assistantMonth.scope', { month })
          }
          onPress={() => setIsChoosing(true)}
        />
      </ListGroup>
      <OptionSheet
        isVisible={isChoosing}
        title={t('assistantMonth.question', { month })}
        value={chosenGoal ?? null}
        options={[
          {
            value: null,
            label: t('common:roles.publisher'),
            description: t('assistantMonth.publisherDescription'),
          },
          ...ASSISTANT_MONTH_GOALS.map(hours => ({
            value: hours,
            label: t('assistantMonth.assistantOption', { hours: formatHours(hours) }),
            description: t('assistantMonth.assistantDescription'),
          })),
        ]}
        onSelect={assistantGoalHours =>
          updateMonthSettings([{ month: summary.month, assistantGoalHours }])
            .unwrap()
            .catch(showFailureToast)
        }
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
