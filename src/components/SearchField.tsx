import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

export interface SearchFieldProps {
  /** Also the field's name for screen readers. */
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      aria-label={placeholder}
      icon="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
