import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';
import { FieldFrame } from './form/FieldFrame';
import { LARGE_FONT_SCALE } from './textMetrics';

export interface SearchFieldProps {
  /** Also the field's name for screen readers. */
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  // A placeholder cannot wrap, so with large text it becomes a label.
  const isLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const input = (
    <TextBox
      role="searchbox"
      aria-label={placeholder}
      icon="search"
      placeholder={isLargeText ? undefined : placeholder}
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
  return isLargeText ? <FieldFrame label={placeholder}>{input}</FieldFrame> : input;
}
