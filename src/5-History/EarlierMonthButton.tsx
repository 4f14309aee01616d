import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { MonthPickerSheet } from '../components/MonthPickerSheet';
import type { Month } from '../domain/records';

interface EarlierMonthButtonProps {
  suggestedMonth: Month;
  maxMonth: Month;
}

/** Opens a month that precedes the list, so that it can be logged and submitted too. */
export function EarlierMonthButton({
  suggestedMonth,
  maxMonth,
}: EarlierMonthButtonProps): ReactElement {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <Button
        variant="flat"
        isCompact
        icon="calendar-outline"
        label={t('openEarlierMonth')}
        onPress={() => setIsPickerVisible(true)}
      />
      <MonthPickerSheet
        isVisible={isPickerVisible}
        value={suggestedMonth}
        maxMonth={maxMonth}
        onChange={month => navigation.navigate('MonthDetail', { month })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
