import { DATABASE_URL } from '../devServer/environment';
import { startDevServer } from '../devServer/serverProcess';

export default async function startRealServer() {
  globalThis.serverProcess = await startDevServer(DATABASE_URL);
}
