import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { ChoiceField } from '../../components/form/ChoiceField';
import { MonthField } from '../../components/form/MonthField';
import { StepperField } from '../../components/form/StepperField';
import { MAX_HOURS_PER_MONTH } from '../../domain/limits';
import { DEFAULT_GOAL_HOURS, REPORTING_ROLES } from '../../domain/roles';
import { startsRolePeriod, type MemberFormValues } from './memberFormValues';

const ROLES = [...REPORTING_ROLES, 'secretary'] as const;

interface RoleFieldsProps {
  form: UseFormReturn<MemberFormValues>;
  initialValues: MemberFormValues;
  isNewMember: boolean;
  isSelf: boolean;
}

export function RoleFields({
  form,
  initialValues,
  isNewMember,
  isSelf,
}: RoleFieldsProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { control, getValues, setValue } = form;
  const [role, reportingRole, goalHours] = useWatch({
    control,
    name: ['role', 'reportingRole', 'goalHours'],
  });

  /** A secretary keeps the reporting role, and returning to the stored role restores its goal. */
  function applyRoleDefaults(): void {
    const values = getValues();
    const nextRole = values.role === 'secretary' ? values.reportingRole : values.role;
    if (nextRole === reportingRole) {
      return;
    }
    const isStoredRole = nextRole === initialValues.reportingRole;
    const nextGoalHours = isStoredRole ? initialValues.goalHours : DEFAULT_GOAL_HOURS[nextRole];
    setValue('reportingRole', nextRole, { shouldDirty: true });
    setValue('goalHours', nextGoalHours ?? 0, { shouldDirty: true });
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="role"
        rules={{ onChange: applyRoleDefaults }}
        label={t('common:labels.role')}
        layout="list"
        options={ROLES.map(value => ({
          value,
          label: t(`common:roles.${value}`),
          description: t(`roleDescriptions.${value}`),
        }))}
      />
      {isSelf && role !== 'secretary' && <Notice tone="warning" message={t('form.selfDemotion')} />}
      {role === 'secretary' && (
        <ChoiceField
          control={control}
          name="reportingRole"
          rules={{ onChange: applyRoleDefaults }}
          label={t('common:labels.reportingRole')}
          layout="fill"
          options={REPORTING_ROLES.map(value => ({ value, label: t(`common:roles.${value}`) }))}
        />
      )}
      <ListGroup>
        <StepperField
          control={control}
          name="goalHours"
          label={t('common:labels.goal')}
          hint={goalHours === 0 ? t('form.noGoalHint') : t('common:figures.hours')}
          max={MAX_HOURS_PER_MONTH}
        />
      </ListGroup>
      {!isNewMember && startsRolePeriod({ reportingRole, goalHours }, initialValues) && (
        <MonthField
          control={control}
          name="fromMonth"
          label={t('fields.fromMonth')}
          hint={t('form.fromMonthHint')}
        />
      )}
    </>
  );
}
