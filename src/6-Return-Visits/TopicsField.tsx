import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { IconButton } from '../components/IconButton';
import { TextField } from '../components/form/TextField';
import { MAX_LABEL_LENGTH, MAX_TOPICS_PER_CONTACT } from '../domain/limits';
import { addTopic } from '../domain/topics';
import { TopicSuggestions } from './TopicSuggestions';
import type { ContactValues } from './contactValues';

export function TopicsField({ form }: { form: UseFormReturn<ContactValues> }): ReactElement {
  const { t } = useTranslation(['visits', 'errors']);
  const { control, getValues, setValue, trigger } = form;
  const {
    field: { value: topics, onChange: setTopics },
  } = useController({ control, name: 'topics' });
  const topicText = useWatch({ control, name: 'topicText' });
  const hasText = topicText.trim() !== '';

  function validateTopicCount(text: string, values: ContactValues): true | string {
    const topicCount = addTopic(values.topics, text).length;
    return topicCount <= MAX_TOPICS_PER_CONTACT || t('errors:topic_limit_exceeded');
  }

  /** A topic that is not valid stays in the input, beside its error. */
  async function confirmTopic(text: string): Promise<void> {
    setValue('topicText', text);
    if (await trigger('topicText')) {
      setValue('topicText', '');
      setTopics(addTopic(getValues('topics'), text));
    }
  }

  return (
    <>
      <TextField
        control={control}
        name="topicText"
        label={t('topics.title')}
        placeholder={t('topics.placeholder')}
        rules={{ validate: validateTopicCount }}
        maxLength={MAX_LABEL_LENGTH}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => (hasText ? confirmTopic(topicText) : Keyboard.dismiss())}
        trailing={
          hasText && (
            <IconButton
              icon="add-circle"
              label={t('topics.add')}
              onPress={() => confirmTopic(topicText)}
            />
          )
        }
      />
      {topics.length > 0 && (
        <ChipRow>
          {topics.map(topic => (
            <Chip
              key={topic}
              role="button"
              label={topic}
              aria-label={t('topics.remove', { topic })}
              trailingIcon="close"
              isSelected
              onPress={() => setTopics(topics.filter(other => other !== topic))}
            />
          ))}
        </ChipRow>
      )}
      <TopicSuggestions query={topicText} excludedTopics={topics} onSelect={confirmTopic} />
    </>
  );
}
