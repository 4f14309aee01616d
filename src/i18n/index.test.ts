import { applyLanguage, getDefaultLanguage, i18n } from '.';

test("the default language is the phone's", () => {
  expect(getDefaultLanguage('pt-BR')).toBe('pt');
});

test('a phone in an unsupported language gets English', () => {
  expect(getDefaultLanguage('ja-JP')).toBe('en');
});

test("a chosen language keeps the phone's region when the languages match", async () => {
  await applyLanguage('en', 'en-GB');

  expect(i18n.language).toBe('en-GB');
});

test("a chosen language drops the phone's region when the languages differ", async () => {
  await applyLanguage('de', 'en-US');

  expect(i18n.language).toBe('de');
});
