import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../components/ListGroup';
import { showFailureToast } from '../components/toast';
import type { Language } from '../domain/records';
import { getDefaultLanguage, LANGUAGE_NAMES, LANGUAGES } from '../i18n';
import { useServices } from '../platform/ServicesContext';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { updateSettings, type Appearance } from '../state/settingsSlice';
import { requestSync } from '../state/syncThunks';
import { ChoiceRow } from './ChoiceRow';

const APPEARANCES: Appearance[] = ['dark', 'light', 'system'];
const APPEARANCE_ICONS = {
  dark: 'moon-outline',
  light: 'sunny-outline',
  system: 'phone-portrait-outline',
} as const;

export function DisplayRows(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const phoneLanguage = getDefaultLanguage(useServices().deviceLocale);

  function selectLanguage(language: Language | null): void {
    dispatch(updateSettings({ language })).catch(showFailureToast);
    // The sync cycle tells the server, so that mail follows the language.
    dispatch(requestSync());
  }

  return (
    <ListGroup>
      <ChoiceRow
        icon="language-outline"
        title={t('display.language')}
        options={[
          {
            value: null,
            label: t('display.phoneLanguage'),
            description: LANGUAGE_NAMES[phoneLanguage],
          },
          ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={settings.language}
        valueText={LANGUAGE_NAMES[settings.language ?? phoneLanguage]}
        onSelect={selectLanguage}
      />
      <ChoiceRow
        icon="contrast-outline"
        title={t('display.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`display.${value}`),
          icon: APPEARANCE_ICONS[value],
        }))}
        value={settings.appearance}
        valueText={t(`display.${settings.appearance}`)}
        onSelect={appearance => dispatch(updateSettings({ appearance })).catch(showFailureToast)}
      />
    </ListGroup>
  );
}
