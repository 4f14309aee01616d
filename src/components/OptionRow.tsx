import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option, OptionValue } from './options';

interface OptionRowProps {
  option: Option<OptionValue>;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      onPress={onPress}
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
