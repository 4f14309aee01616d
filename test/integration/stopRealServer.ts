import { once } from 'node:events';

export default async function stopRealServer() {
  if (globalThis.serverProcess.kill()) {
    await once(globalThis.serverProcess, 'exit');
  }
}
