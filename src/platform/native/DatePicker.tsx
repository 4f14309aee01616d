import moment from 'moment-timezone';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../services';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function DatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate } = props;
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  // The picker discards the user's selection whenever it receives a new Date object.
  const date = useMemo(() => parseValue(mode, value), [mode, value]);

  // On iOS the picker is a modal. A sheet that closes before a modal over it is dismissed stays
  // presented and blocks every touch, so `pendingValue` is confirmed after the dismissal.
  const [pendingValue, setPendingValue] = useState<string | null>(null);
  const confirmValue = Platform.OS === 'ios' ? setPendingValue : props.onConfirm;

  function confirmPendingValue(): void {
    if (pendingValue !== null) {
      setPendingValue(null);
      props.onConfirm(pendingValue);
    }
  }

  return (
    <DateTimePickerModal
      isVisible={props.isVisible && pendingValue === null}
      mode={mode}
      date={date}
      minimumDate={minimumDate ? moment(minimumDate).startOf('day').toDate() : undefined}
      maximumDate={maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined}
      onConfirm={pickedDate => confirmValue(moment(pickedDate).format(VALUE_FORMATS[mode]))}
      onCancel={props.onCancel}
      modalPropsIOS={{ onDismiss: confirmPendingValue }}
      locale={i18n.language}
      confirmTextIOS={t('actions.done')}
      cancelTextIOS={t('actions.cancel')}
      buttonTextColorIOS={colors.accent}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}

/** The picker works in the phone's zone. Noon and 1 January avoid the hours that DST skips. */
function parseValue(mode: DatePickerProps['mode'], value: string): Date {
  return moment(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`).toDate();
}
