import { screen } from '@testing-library/react-native';
import { buildContact, buildVisit } from '../../test/builders';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, pressControl, typeInto } from '../../test/screenActions';
import type { ServerOptions } from '../../test/startServer';

const SEARCH_LABEL = 'Search name, address or topic';

const contacts = [
  buildContact({ label: 'Blue door', topics: ['Oración'] }),
  buildContact({ label: 'José Ruiz', nextVisitAt: '2026-04-10', status: 'study' }),
  buildContact({ label: 'Noor Haddad', address: '7 Quarry Lane', nextVisitAt: '2026-04-01' }),
];

async function openList(options: ServerOptions = { contacts }) {
  await renderSignedInApp(options);
  await pressControl('tab', 'Visits');
}

function listVisibleNames() {
  return screen
    .queryAllByText(/^(Blue door|José Ruiz|Noor Haddad)$/)
    .map(text => text.props.children);
}

test('an empty list says "No return visits yet"', async () => {
  await openList({});

  expect(await screen.findByText('No return visits yet')).toBeVisible();
});

test('contacts are grouped as due, upcoming and without a date', async () => {
  await openList();

  const texts = await screen.findAllByText(/^(Due|Upcoming|No date set|Blue door|José.*|Noor.*)$/);

  expect(texts.map(text => text.props.children)).toEqual([
    'Due',
    'Noor Haddad',
    'Upcoming',
    'José Ruiz',
    'No date set',
    'Blue door',
  ]);
});

test('a contact without a next visit shows its last visit', async () => {
  const contact = buildContact();
  await openList({
    contacts: [contact],
    visits: [buildVisit({ contactId: contact.id, date: '2026-03-12' })],
  });

  expect(await screen.findByText('Last visit 3 weeks ago')).toBeVisible();
});

test.each([
  ['name', 'JOSE', 'José Ruiz'],
  ['address', 'quarry', 'Noor Haddad'],
  ['topic', 'oracion', 'Blue door'],
])('search finds a contact by %s', async (_field, query, expected) => {
  await openList();

  await typeInto(SEARCH_LABEL, query);

  expect(listVisibleNames()).toEqual([expected]);
});

test.each([
  ['Due 1', ['Noor Haddad']],
  ['Active 2', ['Noor Haddad', 'Blue door']],
  ['Study 1', ['José Ruiz']],
])('the filter "%s" shows %j', async (filter, expected) => {
  await openList();

  await pressControl('radio', filter);

  expect(listVisibleNames()).toEqual(expected);
});

test('the no-match state clears the search and the filter', async () => {
  await openList();
  await pressControl('radio', 'Study 1');
  await typeInto(SEARCH_LABEL, 'quarry');

  await pressButton('Show everyone');

  expect(listVisibleNames()).toHaveLength(3);
});
