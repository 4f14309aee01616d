import { screen } from '@testing-library/react-native';
import { buildContact } from '../../test/builders';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';

const contacts = [
  buildContact({ label: 'Person D', nextVisitAt: '2026-05-01' }),
  buildContact({ label: 'Person B', nextVisitAt: '2026-04-03' }),
  buildContact({ label: 'Person C', nextVisitAt: '2026-04-04' }),
  buildContact({ label: 'Person A', nextVisitAt: '2026-04-01' }),
];

test('Up next shows the three earliest next visits', async () => {
  await renderSignedInApp({ contacts });

  const names = await screen.findAllByText(/^Person/);

  expect(names.map(name => name.props.children)).toEqual(['Person A', 'Person B', 'Person C']);
});

test('a row opens its contact', async () => {
  await renderSignedInApp({ contacts });

  await pressButton(/Person B/);

  expect(await screen.findByRole('heading', { name: 'Person B' })).toBeVisible();
});

test('All visits opens the list', async () => {
  await renderSignedInApp({ contacts });

  await pressButton('All visits');

  expect(await screen.findByText('Person D')).toBeVisible();
});
