import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips';
import { TextField } from '../../components/form/TextField';
import { MAX_LABEL_LENGTH } from '../../domain/limits';
import { createSearch } from '../../domain/search';
import type { MemberFormValues } from './memberFormValues';

interface GroupFieldProps {
  form: UseFormReturn<MemberFormValues>;
  groupNames: string[];
}

export function GroupField({
  form: { control, setValue },
  groupNames,
}: GroupFieldProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const text = useWatch({ control, name: 'groupName' });
  const searchGroups = createSearch(groupNames, name => name);
  const suggestions = groupNames.includes(text) ? groupNames : searchGroups(text);
  return (
    <>
      <TextField
        control={control}
        name="groupName"
        label={t('common:labels.group')}
        placeholder={t('common:form.optional')}
        maxLength={MAX_LABEL_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <ChoiceChips
          label={t('form.existingGroups')}
          layout="scroll"
          options={suggestions.map(value => ({ value, label: value }))}
          value={text}
          onChange={name => setValue('groupName', name, { shouldDirty: true })}
        />
      )}
    </>
  );
}
