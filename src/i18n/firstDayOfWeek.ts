// Hermes has no Intl.Locale#getWeekInfo. These are the regions whose week starts on Sunday.
const SUNDAY_REGIONS = new Set(
  (
    'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO ' +
    'MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
  ).split(' '),
);

// Intl formats `en` as `en-US` and `pt` as `pt-BR`.
const SUNDAY_LANGUAGES = new Set(['en', 'pt']);

/** Returns 0 for Sunday and 1 for Monday. */
export function getFirstDayOfWeek(locale: string): 0 | 1 {
  const region = locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
  const startsOnSunday = region ? SUNDAY_REGIONS.has(region) : SUNDAY_LANGUAGES.has(locale);
  return startsOnSunday ? 0 : 1;
}
