import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { Stepper, type StepperProps } from '../Stepper';
import { FieldRow } from './FieldRow';
import type { FieldProps } from './fieldProps';

/** A whole number, as a row of a `ListGroup`. */
export function StepperField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
  ...stepperProps
}: FieldProps<Values, Name> & Pick<StepperProps, 'min' | 'max'>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <FieldRow label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Stepper
        ref={field.ref}
        label={label}
        value={field.value}
        onChange={field.onChange}
        {...stepperProps}
      />
    </FieldRow>
  );
}
