import openApi from '../../server/openapi.json';
import { listCaptures, PLURAL_SUFFIX, readSourceFiles } from '../../test/catalogs';
import { getErrorMessage } from './getErrorMessage';
import errorMessages from './locales/en/errors.json';
import { applyLanguage } from '.';

// Each pattern captures an expression or a type whose string literals are error codes.
const APP_CODE_PATTERNS = [
  /new AppError\(([^,]*),/g,
  /type \w+ErrorCode =([^;]*);/g,
  /\{ code: ('\w+') \}/g,
];

const source = readSourceFiles().join('\n');
const appCodes = APP_CODE_PATTERNS.flatMap(pattern => listCaptures(source, pattern)).flatMap(
  expression => listCaptures(expression, /'([a-z_]+)'/g),
);
const codes = [...openApi.components.schemas.ErrorCode.enum, ...appCodes];

beforeEach(() => applyLanguage(null, 'en-GB'));

test('every error code of the server and the app has a message', () => {
  expect(codes.filter(code => !(code in errorMessages))).toEqual([]);
});

test('every message belongs to an error code', () => {
  const keys = Object.keys(errorMessages).filter(key => !PLURAL_SUFFIX.test(key));

  expect(keys.filter(key => !codes.includes(key))).toEqual([]);
});

test('a code from a newer server gets the general message', () => {
  expect(getErrorMessage({ code: 'future_code' })).toBe('Something went wrong. Try again.');
});

test("a code that shares another code's message gets it in the current language", async () => {
  await applyLanguage('de', 'en-GB');

  expect(getErrorMessage({ code: 'signed_out' })).toBe('Bitte melde dich erneut an.');
});
