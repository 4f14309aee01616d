import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { FailureNotice } from '../components/FailureNotice';
import { FormScreen } from '../components/FormScreen';
import { DateField } from '../components/form/DateField';
import { TextField } from '../components/form/TextField';
import { TimeField } from '../components/form/TimeField';
import { useDiscardGuard } from '../components/form/useDiscardGuard';
import { showSuccessToast } from '../components/toast';
import { addDays } from '../domain/calendar';
import { MAX_DATE, MAX_LABEL_LENGTH, MIN_DATE } from '../domain/limits';
import { isSkippedTime } from '../domain/localTime';
import { useFormatters } from '../i18n/formatters';
import { useNow, useProfile } from '../state/hooks';
import { useSaveTalkMutation, type TalkFormData } from '../state/talkEndpoints';
import { DeleteTalkButton } from './DeleteTalkButton';
import { getDefaultValues, toTalkInput, type TalkValues } from './talkValues';

// The server applies its date limits in UTC, which can be a day off the congregation's date.
const MIN_TALK_DATE = addDays(MIN_DATE, 1);
const MAX_TALK_DATE = addDays(MAX_DATE, -1);

interface TalkFormProps {
  talkId: string;
  isNew: boolean;
  data: TalkFormData;
}

export function TalkForm({ talkId, isNew, data }: TalkFormProps): ReactElement {
  const { t } = useTranslation(['meetings', 'common']);
  const { formatTimeZone } = useFormatters();
  const { timezone } = useProfile().congregation;
  const { control, formState, handleSubmit, setFocus } = useForm<TalkValues>({
    defaultValues: getDefaultValues(data, timezone, useNow()),
  });
  const { discardSheet, closeForm } = useDiscardGuard(formState.isDirty);
  const [saveTalk, { error }] = useSaveTalkMutation();

  async function submitTalk(values: TalkValues): Promise<void> {
    // Saving unchanged values would overwrite an edit that arrived while the form was open.
    if (isNew || formState.isDirty) {
      const result = await saveTalk(toTalkInput(talkId, values, timezone));
      if (result.error) {
        return;
      }
      showSuccessToast(t('form.saved'));
    }
    closeForm();
  }

  return (
    <FormScreen
      title={isNew ? t('form.newTitle') : t('form.editTitle')}
      actions={!isNew && data.talk && <DeleteTalkButton talk={data.talk} onDeleted={closeForm} />}
      footer={
        <>
          <FailureNotice failure={error} />
          <Button label={t('form.save')} onPress={handleSubmit(submitTalk)} />
        </>
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        rules={{ validate: title => title.trim() !== '' || t('form.titleRequired') }}
        maxLength={MAX_LABEL_LENGTH}
        onNext={() => setFocus('speaker')}
      />
      <TextField
        control={control}
        name="speaker"
        label={t('form.speaker')}
        placeholder={t('form.speakerPlaceholder')}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus('originCongregation')}
      />
      <TextField
        control={control}
        name="originCongregation"
        label={t('form.originCongregation')}
        placeholder={t('common:form.optional')}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DateField
        control={control}
        name="date"
        label={t('common:labels.date')}
        rules={{ deps: 'time' }}
        minimumDate={MIN_TALK_DATE}
        maximumDate={MAX_TALK_DATE}
      />
      <TimeField
        control={control}
        name="time"
        label={t('form.time')}
        hint={t('form.timeHint', { city: formatTimeZone(timezone) })}
        rules={{
          validate: (time, { date }) =>
            !isSkippedTime({ date, time }, timezone) || t('form.timeSkipped'),
        }}
      />
      {discardSheet}
    </FormScreen>
  );
}
