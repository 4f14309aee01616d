import { act, screen, waitFor } from '@testing-library/react-native';
import { buildReport } from '../../test/builders';
import type { TestServices } from '../../test/createTestServices';
import { renderSignedInApp, renderSignedOutApp } from '../../test/renderApp';
import { pressButton, pressControl } from '../../test/screenActions';

function setDeviceLocale(deviceLocale: string) {
  return (services: TestServices) => Object.assign(services, { deviceLocale });
}

test("the first launch is in the phone's language", async () => {
  await renderSignedOutApp({ configureServices: setDeviceLocale('pt-BR') });

  expect(screen.getByLabelText('Código da congregação')).toBeOnTheScreen();
});

test('choosing a language rewrites the scheduled reminders', async () => {
  const { services } = await renderSignedInApp();
  await pressButton('Settings');

  await pressButton('Language: English');
  await pressControl('radio', 'Deutsch');

  await waitFor(() =>
    expect(services.notifications.scheduled[0]?.title).toBe(
      'Dein Bericht für März ist in 3 Tagen fällig',
    ),
  );
});

test("a shared report is in the phone's language", async () => {
  const { services } = await renderSignedInApp({
    reports: [buildReport({ hours: 40, returnVisits: 12, studies: 2 })],
    configureServices: setDeviceLocale('es-MX'),
  });
  await act(async () => services.links.openUrl('sheaf://report/2026-03'));

  await pressButton('Compartir como texto');

  expect(services.shareSheet.sharedTexts[0]?.split('\n')).toEqual([
    'Informe de predicación de marzo de 2026',
    'Ruth Okafor · Precursor regular',
    '',
    'Participé: Sí',
    'Horas: 40',
    'Revisitas: 12',
    'Cursos bíblicos: 2',
  ]);
});
