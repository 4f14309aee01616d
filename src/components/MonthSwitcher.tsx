import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { addMonths } from '../domain/calendar';
import { MAX_MONTH, MIN_MONTH } from '../domain/limits';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { stateStyles, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';
import { MonthPickerSheet, type MonthChoiceProps } from './MonthPickerSheet';
import { PeriodSwitcher } from './PeriodSwitcher';

/** Steps through months. A tap on the month's name opens the month picker. */
export function MonthSwitcher(props: MonthChoiceProps): ReactElement {
  const { value, maxMonth = MAX_MONTH, onChange } = props;
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const monthName = capitalizeText(formatMonth(value, 'monthYear'));
  return (
    <PeriodSwitcher
      previous={{
        label: t('monthPicker.previousMonth'),
        isDisabled: value <= MIN_MONTH,
        onPress: () => onChange(addMonths(value, -1)),
      }}
      next={{
        label: t('monthPicker.nextMonth'),
        isDisabled: value >= maxMonth,
        onPress: () => onChange(addMonths(value, 1)),
      }}
    >
      <Pressable
        role="button"
        aria-label={t('monthPicker.open', { month: monthName })}
        onPress={() => setIsPickerVisible(true)}
        style={({ pressed }) => [styles.month, pressed && stateStyles.pressed]}
      >
        <AppText variant="title" isCentered>
          {monthName}
        </AppText>
      </Pressable>
      <MonthPickerSheet
        {...props}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </PeriodSwitcher>
  );
}

const styles = StyleSheet.create({
  month: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
