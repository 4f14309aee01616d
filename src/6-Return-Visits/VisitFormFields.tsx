import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../components/form/DateField';
import { TextField } from '../components/form/TextField';
import type { VisitFields } from '../domain/contacts';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../domain/limits';
import { useToday } from '../state/hooks';
import { TopicSuggestions } from './TopicSuggestions';

export function trimVisitFields({ date, topic, note }: VisitFields): VisitFields {
  return { date, topic: topic.trim(), note: note?.trim() || null };
}

/** The fields that adding and editing a visit share. */
export function VisitFormFields({ form }: { form: UseFormReturn<VisitFields> }): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const today = useToday();
  const { control, setFocus, setValue } = form;
  const topic = useWatch({ control, name: 'topic' });
  return (
    <>
      <DateField
        control={control}
        name="date"
        label={t('common:labels.date')}
        maximumDate={today}
      />
      <TextField
        control={control}
        name="topic"
        label={t('visit.topic')}
        placeholder={t('visit.topicPlaceholder')}
        maxLength={MAX_LABEL_LENGTH}
        onNext={() => setFocus('note')}
      />
      <TopicSuggestions
        query={topic}
        excludedTopics={[topic]}
        onSelect={suggestion =>
          setValue('topic', suggestion, { shouldDirty: true, shouldValidate: true })
        }
      />
      <TextField
        control={control}
        name="note"
        label={t('common:labels.note')}
        placeholder={t('visit.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
