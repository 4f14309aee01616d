import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { OptionSheet } from '../../components/OptionSheet';
import { PickerBox } from '../../components/form/PickerBox';
import { createSearch } from '../../domain/search';
import { useFormatters } from '../../i18n/formatters';
import { listTimeZoneOptions } from './timeZones';

interface TimeZoneFieldProps {
  value: string;
  onChange(timeZone: string): void;
}

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation('members');
  const { formatTimeZone } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <PickerBox
        label={t('congregation.timeZone')}
        hint={t('congregation.timeZoneHint')}
        icon="globe-outline"
        valueText={formatTimeZone(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <TimeZoneSheet value={value} onChange={onChange} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

function TimeZoneSheet({
  value,
  onChange,
  onClose,
}: TimeZoneFieldProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation('members');
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(
    () => createSearch(listTimeZoneOptions(value), option => option.value),
    [value],
  );
  return (
    <OptionSheet
      isVisible
      title={t('congregation.timeZone')}
      search={{ placeholder: t('congregation.searchTimeZones'), value: query, onChange: setQuery }}
      options={searchOptions(query)}
      value={value}
      empty={
        <EmptyState
          icon="globe-outline"
          title={t('congregation.noTimeZoneTitle')}
          message={t('congregation.noTimeZoneMessage')}
        />
      }
      onSelect={onChange}
      onClose={onClose}
    />
  );
}
