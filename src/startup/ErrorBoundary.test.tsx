import { screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';

function FailingDatePicker(): never {
  throw new Error('The native component is missing.');
}

async function openFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderSignedInApp({
    configureServices(services) {
      services.DatePicker = FailingDatePicker;
      services.links.initialUrl = 'sheaf://log';
    },
  });
}

test('a screen that throws is replaced by an explanation', async () => {
  await openFailingScreen();

  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('reopening leads to Home and not to the link that failed', async () => {
  await openFailingScreen();

  await pressButton('Reopen Sheaf');

  expect(await screen.findByRole('heading', { name: 'April' })).toBeOnTheScreen();
});
