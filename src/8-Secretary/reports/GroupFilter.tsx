import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips';

interface GroupFilterProps {
  groupNames: string[];
  value?: string;
  onChange(groupName?: string): void;
}

export function GroupFilter({
  groupNames,
  value,
  onChange,
}: GroupFilterProps): ReactElement | null {
  const { t } = useTranslation(['secretary', 'common']);
  // The selected group keeps its chip after its last member has left it.
  const names = [...new Set(value ? [...groupNames, value] : groupNames)];
  if (names.length === 0) {
    return null;
  }
  return (
    <ChoiceChips
      label={t('common:labels.group')}
      layout="scroll"
      options={[
        { value: null, label: t('reports.allGroups') },
        ...names.map(name => ({ value: name, label: name })),
      ]}
      value={value ?? null}
      onChange={groupName => onChange(groupName ?? undefined)}
    />
  );
}
