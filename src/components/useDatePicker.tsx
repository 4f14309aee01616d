import { useState, type ReactElement } from 'react';
import { useServices } from '../platform/ServicesContext';
import type { DatePickerProps } from '../platform/services';

interface DatePickerControl {
  /** Render this anywhere in the component. */
  picker: ReactElement;
  openPicker(): void;
}

/** The system's date or time picker, which closes itself when it is confirmed or cancelled. */
export function useDatePicker({
  onConfirm,
  ...pickerProps
}: Omit<DatePickerProps, 'isVisible' | 'onCancel'>): DatePickerControl {
  const { DatePicker } = useServices();
  const [isVisible, setIsVisible] = useState(false);

  function confirmValue(value: string): void {
    setIsVisible(false);
    onConfirm(value);
  }

  return {
    picker: (
      <DatePicker
        {...pickerProps}
        isVisible={isVisible}
        onConfirm={confirmValue}
        onCancel={() => setIsVisible(false)}
      />
    ),
    openPicker: () => setIsVisible(true),
  };
}
