import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../components/SwitchRow';
import type { LogEntryValues } from './logEntryValues';

export function CreditField({ control }: { control: Control<LogEntryValues> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isCredit' });
  return (
    <SwitchRow
      title={t('figures.credit')}
      subtitle={t('figures.creditHint')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
