import type { CSSProperties, ReactElement } from 'react';
import { Modal } from 'react-native';
import type { DatePickerProps } from '../../src/platform/services';

/** The browser's own date or time input, in place of the system's picker dialog. */
export function DatePicker(props: DatePickerProps): ReactElement | null {
  if (!props.isVisible) {
    return null;
  }
  return (
    <Modal transparent aria-label="System picker" onRequestClose={props.onCancel}>
      <form style={formStyle} action={form => props.onConfirm(String(form.get('value')))}>
        <input
          required
          name="value"
          aria-label={`Picked ${props.mode}`}
          type={props.mode}
          defaultValue={props.value}
          min={props.minimumDate}
          max={props.maximumDate}
        />
        <button type="button" onClick={props.onCancel}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </Modal>
  );
}

const formStyle: CSSProperties = {
  display: 'flex',
  gap: 8,
  height: 44,
  margin: 'auto',
  padding: 16,
  borderRadius: 14,
  background: 'Canvas',
  boxShadow: '0 0 0 100vmax #0009',
};
