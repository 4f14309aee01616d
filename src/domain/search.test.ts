import { createSearch } from './search';

const NAMES = ['José Álvarez', "Ann O'Neill", 'Hauptstraße 5'];
const searchNames = createSearch(NAMES, name => name);

test.each([
  ['ignores case and accents in the text', 'ALVAREZ', ['José Álvarez']],
  ['ignores accents in the query', 'ánn', ["Ann O'Neill"]],
  ['matches words in any order', 'alv jose', ['José Álvarez']],
  ['needs every word', 'jose neill', []],
  ['treats both apostrophes alike', 'o’neill', ["Ann O'Neill"]],
  ['treats ß as ss', 'strasse', ['Hauptstraße 5']],
  ['treats pattern characters as text', '.*', []],
  ['lists everything for a blank query', '  ', NAMES],
])('search %s', (_behaviour, query, expected) => {
  expect(searchNames(query)).toEqual(expected);
});
