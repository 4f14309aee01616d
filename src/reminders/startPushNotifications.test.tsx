import { screen, waitFor } from '@testing-library/react-native';
import { buildReport } from '../../test/builders';
import type { TestServices } from '../../test/createTestServices';
import { launchApp, renderSignedInApp, renderSignedOutApp } from '../../test/renderApp';
import type { LocalNotification } from '../platform/services';

function expectDelivered(services: TestServices, expected: Partial<LocalNotification>) {
  return waitFor(() => expect(services.notifications.delivered).toMatchObject([expected]));
}

test('registers the same token at each launch', async () => {
  const { services } = await renderSignedInApp();
  const { registeredTokens } = services.pushGateway;
  screen.unmount();

  launchApp(services);

  await waitFor(() => expect(registeredTokens).toEqual([expect.any(String), registeredTokens[0]]));
});

test('registers nothing while signed out', async () => {
  const { services } = await renderSignedOutApp();

  expect(services.pushGateway.registeredTokens).toEqual([]);
});

test('a deadline message becomes a notification that opens the report', async () => {
  const { services } = await renderSignedInApp({ now: '2026-04-20T13:00:00.000Z' });

  services.pushGateway.fireMessage({ kind: 'deadline', month: '2026-03' });

  await expectDelivered(services, {
    title: 'Your March report is due today',
    url: 'sheaf://report/2026-03',
  });
});

test('a message that arrives after the deadline day does not say that it is today', async () => {
  const { services } = await renderSignedInApp({ now: '2026-04-22T13:00:00.000Z' });

  services.pushGateway.fireMessage({ kind: 'deadline', month: '2026-03' });

  await expectDelivered(services, { title: 'Your secretary is waiting for your March report' });
});

test('a message about a submitted month is dropped', async () => {
  const { services } = await renderSignedInApp({ reports: [buildReport({ month: '2026-03' })] });

  services.pushGateway.fireMessage({ kind: 'reminder', month: '2026-03' });
  services.pushGateway.fireMessage({ kind: 'reminder', month: '2026-02' });

  await expectDelivered(services, { url: 'sheaf://report/2026-02' });
});
