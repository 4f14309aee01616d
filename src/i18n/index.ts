import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../domain/records';
import { GRAMMAR_FORMATS } from './grammarFormats';
import { CATALOGS } from './locales';
import type { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    // Listing every namespace lets a `t` without one accept `namespace:key`.
    defaultNS: ['common', ...(keyof typeof en)[]];
    resources: typeof en;
  }
}

const FALLBACK_LANGUAGE: Language = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

i18n.use(initReactI18next).init({
  resources: CATALOGS,
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // Translations are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

for (const [name, format] of Object.entries(GRAMMAR_FORMATS)) {
  i18n.services.formatter?.add(name, format);
}

export { i18n };

function findLanguage(locale: string): Language | undefined {
  return LANGUAGES.find(language => language === locale.split('-')[0]);
}

export function getDefaultLanguage(deviceLocale: string): Language {
  return findLanguage(deviceLocale) ?? FALLBACK_LANGUAGE;
}

/**
 * Switches text and formats to `chosenLanguage`, or to the phone's language if it is null.
 * The phone's region applies when the languages match, so `en-GB` keeps its date order.
 */
export async function applyLanguage(
  chosenLanguage: Language | null,
  deviceLocale: string,
): Promise<void> {
  const language = chosenLanguage ?? getDefaultLanguage(deviceLocale);
  await i18n.changeLanguage(findLanguage(deviceLocale) === language ? deviceLocale : language);
}
