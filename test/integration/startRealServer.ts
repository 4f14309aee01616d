import { startDevServer } from '../e2e/support/devServer';
import { DATABASE_URL } from '../e2e/support/environment';

export default async function startRealServer() {
  globalThis.serverProcess = await startDevServer(DATABASE_URL);
}
