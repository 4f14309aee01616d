import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option, OptionValue } from './options';

interface OptionRowProps {
  option: Option<OptionValue>;
  /** Undefined for a command in a menu, which has no radio mark. */
  isSelected?: boolean;
  onPress(): void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  const rowProps = {
    title: option.label,
    subtitle: option.description,
    icon: option.icon,
    onPress,
  };
  if (isSelected === undefined) {
    return <ListRow {...rowProps} hasChevron={false} />;
  }
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'textMuted'}
        />
      }
    />
  );
}
