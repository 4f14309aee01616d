import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceChips } from '../ChoiceChips';
import { ListGroup } from '../ListGroup';
import { OptionRow } from '../OptionRow';
import type { Option } from '../options';
import { FieldFrame } from './FieldFrame';
import { FieldRow } from './FieldRow';
import type { FieldProps } from './fieldProps';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldProps<Values, Name> {
  options: readonly Option<FieldPathValue<Values, Name>>[];
  /**
   * `fill` puts chips under the label. `row` puts them beside it, in a `ListGroup`.
   * `list` gives each option a row with its description.
   */
  layout: 'fill' | 'row' | 'list';
}

export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  hint,
  options,
  layout,
}: ChoiceFieldProps<Values, Name>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  const frameProps = { label, hint, errorMessage: fieldState.error?.message };
  const chipProps = { label, options, value: field.value, onChange: field.onChange };

  if (layout === 'row') {
    return (
      <FieldRow {...frameProps}>
        <ChoiceChips {...chipProps} />
      </FieldRow>
    );
  }
  return (
    <FieldFrame {...frameProps}>
      {layout === 'list' ? (
        <View role="radiogroup" aria-label={label}>
          <ListGroup>
            {options.map(option => (
              <OptionRow
                key={String(option.value)}
                option={option}
                isSelected={option.value === field.value}
                onPress={() => field.onChange(option.value)}
              />
            ))}
          </ListGroup>
        </View>
      ) : (
        <ChoiceChips {...chipProps} layout={layout} />
      )}
    </FieldFrame>
  );
}
