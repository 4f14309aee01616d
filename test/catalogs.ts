import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '../src/domain/records';
import { CATALOGS } from '../src/i18n/locales';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node: object, prefix: string): [string, string][] {
  return Object.entries(node).flatMap(([name, child]) =>
    typeof child === 'string'
      ? [[prefix + name, child]]
      : flattenMessages(child, `${prefix}${name}.`),
  );
}

/** Returns the registered messages of `language`, keyed by `namespace:key`. */
export function getMessages(language: Language): Map<string, string> {
  return new Map(
    Object.entries(CATALOGS[language]).flatMap(([namespace, messages]) =>
      flattenMessages(messages as object, `${namespace}:`),
    ),
  );
}

/** Returns the text of each source file of the app, without tests and generated code. */
export function readSourceFiles(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(fileName => /(?<!\.test|generated)\.tsx?$/.test(fileName))
    .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]!);
}
