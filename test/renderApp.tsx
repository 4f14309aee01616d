import { render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { signInPhone } from './TestPhone';
import { addCleanupTask } from './cleanup';
import { createTestServices, type TestServices } from './createTestServices';
import { startServer, type ServerOptions } from './startServer';

export interface AppOptions extends ServerOptions {
  /** Adjusts the stand-ins just before the app starts. */
  configureServices?(services: TestServices): unknown;
}

/** Launches the app on a phone that may already hold data. */
export function launchApp(services: TestServices) {
  // The app updates on real I/O, which `act` cannot wrap, so tests wait with `findBy` queries.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const app = render(<App services={services} />);
  addCleanupTask(app.unmount);
  return app;
}

/** Renders the whole app on Home, signed in and synced with a server that holds `options`. */
export async function renderSignedInApp(options: AppOptions = {}) {
  const server = await startServer(options);
  const phone = await signInPhone(server);
  await options.configureServices?.(phone.services);
  launchApp(phone.services);
  await screen.findAllByRole('heading');
  return { server, phone, services: phone.services };
}

/** Renders the whole app on a phone that holds no data. */
export async function renderSignedOutApp(options: AppOptions = {}) {
  const server = await startServer(options);
  const services = createTestServices(server.url, server.clock.getNow().toISOString());
  await options.configureServices?.(services);
  launchApp(services);
  await screen.findAllByRole('heading');
  return { server, services };
}
