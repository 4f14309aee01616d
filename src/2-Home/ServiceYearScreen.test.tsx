import { screen } from '@testing-library/react-native';
import { buildReport } from '../../test/builders';
import { expectServerRecords } from '../../test/expectServerRecords';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, typeInto } from '../../test/screenActions';

async function enterPriorHours(month: string, hours: string) {
  await pressButton(/Service year/);
  await pressButton('Enter');
  await typeInto(month, hours);
  await pressButton('Save');
}

test('40 ministry hours and 30 credit hours add 55 to the year on Home', async () => {
  await renderSignedInApp({ reports: [buildReport({ hours: 40, creditHours: 30 })] });

  expect(await screen.findByText('55 of 600 h')).toBeOnTheScreen();
});

test('an assistant has no service year', async () => {
  await renderSignedInApp({ member: { role: 'assistant' } });
  await screen.findByLabelText('Studies: 0');

  expect(screen.queryByText('Service year')).not.toBeOnTheScreen();
});

test('typed-in hours lower the monthly average that is still needed', async () => {
  await renderSignedInApp();

  await enterPriorHours('September', '100');

  expect(await screen.findByText('100 h a month gets you there')).toBeOnTheScreen();
});

test('typed-in hours sync without becoming a report', async () => {
  const { server } = await renderSignedInApp();

  await enterPriorHours('September', '52');

  await expectServerRecords(server, 'monthSettings', [{ month: '2025-09', priorHours: 52 }]);
  expect(server.records.listRecords('reports')).toEqual([]);
});
