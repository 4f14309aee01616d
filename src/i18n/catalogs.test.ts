import { getMessages, listCaptures, PLURAL_SUFFIX, readSourceFiles } from '../../test/catalogs';
import type { Language } from '../domain/records';
import { GRAMMAR_FORMATS } from './grammarFormats';
import { LANGUAGES } from '.';

// A file's `t` comes from `useTranslation`, or is a prop of type `TFunction`.
const NAMESPACE_PATTERN = /(?:useTranslation\(\[?|TFunction<)'(\w+)'/g;

const englishMessages = getMessages('en');
const baseKeys = [...new Set([...englishMessages.keys()].map(removePluralSuffix))];
const keyPatterns = readSourceFiles().flatMap(findKeyPatterns);

function removePluralSuffix(key: string) {
  return key.replace(PLURAL_SUFFIX, '');
}

/** Finds the keys in the first argument of each `t` call. A `${…}` matches one key segment. */
function findKeyPatterns(source: string) {
  const [defaultNamespace = 'common'] = listCaptures(source, NAMESPACE_PATTERN);
  return listCaptures(source.replace(/\$\{[^}`(]*\}/g, '*'), /\bt\(([^,)]*)/g)
    .flatMap(argument => listCaptures(argument, /(?<!== )['`]([\w.:*]+)['`]/g))
    .map(key => (key.includes(':') ? key : `${defaultNamespace}:${key}`))
    .map(key => new RegExp(`^${key.replaceAll('.', '\\.').replaceAll('*', '\\w+')}$`));
}

function listExpectedKeys(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return baseKeys.flatMap(key =>
    englishMessages.has(key) ? key : pluralCategories.map(category => `${key}_${category}`),
  );
}

function getPlaceholderNames(message = '') {
  return [...new Set(listCaptures(message, /\{\{(\w+)[^}]*\}\}/g))].sort().join();
}

test('every key in the source has an English message', () => {
  const missingKeys = keyPatterns.filter(pattern => !baseKeys.some(key => pattern.test(key)));

  expect(missingKeys).toEqual([]);
});

test('every English message is used in the source', () => {
  const unusedKeys = baseKeys.filter(key => !keyPatterns.some(pattern => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGES)('the %s catalog', language => {
  const messages = getMessages(language);
  const keys = [...messages.keys()];
  const expectedKeys = listExpectedKeys(language);

  test('has every key, in each plural category of its language', () => {
    expect(expectedKeys.filter(key => !messages.get(key))).toEqual([]);
  });

  test('has no other key', () => {
    expect(keys.filter(key => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has the placeholders of the English messages', () => {
    const mismatchedKeys = keys.filter(key => {
      const englishMessage =
        englishMessages.get(key) ?? englishMessages.get(`${removePluralSuffix(key)}_other`);
      return getPlaceholderNames(messages.get(key)) !== getPlaceholderNames(englishMessage);
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('uses only registered formats', () => {
    const formatNames = listCaptures([...messages.values()].join(), /\{\{\w+, *(\w+)/g);

    expect(formatNames.filter(name => !(name in GRAMMAR_FORMATS))).toEqual([]);
  });
});
