import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ChoiceChips } from '../components/ChoiceChips';
import { IconButton } from '../components/IconButton';
import { FieldError } from '../components/form/FieldError';
import { getYear } from '../domain/calendar';
import { MINUTE_STEP, roundDownToStep } from '../domain/duration';
import { MAX_MINUTES_PER_DAY } from '../domain/limits';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { useToday } from '../state/hooks';
import { SPACING } from '../theme';
import { DurationPartInput } from './DurationPartInput';
import { toDuration, toMinutes, type LogEntryValues } from './logEntryValues';

const PRESET_MINUTES = [30, 60, 120, 180, 240];
// In a narrower window, or with larger text, the last preset would wrap onto a line of its own.
const MIN_WIDTH_FOR_ALL_PRESETS = 360;

interface DurationFieldProps {
  control: Control<LogEntryValues>;
  /** The sum of the date's other entries. */
  otherMinutes: number;
  /** Returns the error message, if there is one. */
  validate(values: LogEntryValues): string | undefined;
}

export function DurationField({
  control,
  otherMinutes,
  validate,
}: DurationFieldProps): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const { formatDate, formatDuration } = useFormatters();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const presets =
    width / fontScale < MIN_WIDTH_FOR_ALL_PRESETS ? PRESET_MINUTES.slice(0, -1) : PRESET_MINUTES;
  const date = useWatch({ control, name: 'date' });
  const { field, fieldState } = useController({
    control,
    name: 'duration',
    rules: { validate: (_duration, values) => validate(values) },
  });
  const totalMinutes = toMinutes(field.value);
  const dateText = capitalizeText(
    formatDate(date, getYear(date) === getYear(today) ? 'weekdayDayMonth' : 'full'),
  );

  function setTotalMinutes(minutes: number): void {
    field.onChange(toDuration(minutes));
  }

  return (
    <Card style={styles.card}>
      <AppText variant="label" color="textMuted" isCentered>
        {otherMinutes > 0
          ? t('date.withLoggedTime', { date: dateText, duration: formatDuration(otherMinutes) })
          : dateText}
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={t('duration.decrease', { duration: formatDuration(MINUTE_STEP) })}
          isFilled
          isDisabled={totalMinutes === 0}
          onPress={() => setTotalMinutes(roundDownToStep(totalMinutes - 1))}
        />
        <View style={styles.parts}>
          <DurationPartInput
            label={t('common:figures.hours')}
            unit={t('common:units.hourSymbol')}
            value={field.value.hours}
            onChange={hours => field.onChange({ ...field.value, hours })}
          />
          <DurationPartInput
            label={t('duration.minutes')}
            unit={t('common:units.minuteSymbol')}
            value={field.value.minutes}
            onChange={minutes => field.onChange({ ...field.value, minutes })}
          />
        </View>
        <IconButton
          icon="add"
          label={t('duration.increase', { duration: formatDuration(MINUTE_STEP) })}
          isFilled
          isDisabled={totalMinutes >= MAX_MINUTES_PER_DAY}
          onPress={() => setTotalMinutes(roundDownToStep(totalMinutes + MINUTE_STEP))}
        />
      </View>
      <ChoiceChips
        label={t('duration.presets')}
        layout="fill"
        options={presets.map(minutes => ({
          value: minutes,
          label: formatDuration(minutes),
        }))}
        value={totalMinutes}
        onChange={setTotalMinutes}
      />
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  parts: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
});
