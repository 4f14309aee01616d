import type { Control, FieldPath, FieldValues, UseControllerProps } from 'react-hook-form';

/** What every field of the form kit takes. Each rule's message is shown beside the field. */
export interface FieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
  label: string;
  hint?: string;
}
