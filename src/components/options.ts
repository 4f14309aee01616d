import type { IconName } from './Icon';

export type OptionValue = string | number | boolean | null;

/** One of the values that chips, a segmented control or an option list offer. */
export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shown under the label in an option list. */
  description?: string;
}
