import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { OptionSheet } from '../components/OptionSheet';
import type { Option, OptionValue } from '../components/options';

interface ChoiceRowProps<Value extends OptionValue> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  valueText: string;
  onSelect(value: Value): void;
}

/** A setting whose row shows its value and opens a sheet of options. */
export function ChoiceRow<Value extends OptionValue>({
  icon,
  title,
  valueText,
  ...sheetProps
}: ChoiceRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={valueText}
        aria-label={t('form.labelWithValue', { label: title, value: valueText })}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
