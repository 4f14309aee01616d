import { i18n } from '.';

test.each([
  ['en', 0, '0 return visits'],
  ['es', 1, '1 revisita'],
  ['es', 1_000_000, '1000000 revisitas'],
  ['pt-BR', 2, '2 revisitas'],
  ['fr', 0, '0 nouvelle visite'],
  ['fr', 2, '2 nouvelles visites'],
  ['de-AT', 0, '0 Rückbesuche'],
])('%s chooses the plural form for a count of %d', (locale, count, expected) => {
  expect(i18n.t('history:entries.returnVisitCount', { lng: locale, count })).toBe(expected);
});

test.each([
  ['mars', 'Rapport de mars'],
  ['avril', 'Rapport d’avril'],
  ['août', 'Rapport d’août'],
  ['octobre 2026', 'Rapport d’octobre 2026'],
])('French elides "de" only before a vowel: %s', (month, expected) => {
  expect(i18n.t('titles.monthReport', { lng: 'fr', month })).toBe(expected);
});

test.each([
  ['1 avril 2021', 'Remis le 1er avril 2021'],
  ['11 avril', 'Remis le 11 avril'],
  ['21 avril', 'Remis le 21 avril'],
])('French writes only the first day as an ordinal: %s', (date, expected) => {
  expect(i18n.t('report:submitted.date', { lng: 'fr', date })).toBe(expected);
});

test.each([
  ['Luis', 'Ana y Luis'],
  ['Isabel', 'Ana e Isabel'],
  ['Hilda', 'Ana e Hilda'],
  ['Iago', 'Ana y Iago'],
])('Spanish writes "e" for "y" only before the vowel i: %s', (lastItem, expected) => {
  expect(i18n.t('list', { lng: 'es', leadingItems: 'Ana', lastItem })).toBe(expected);
});
