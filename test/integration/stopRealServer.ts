import { stopDevServer } from '../e2e/support/devServer';

export default function stopRealServer() {
  return stopDevServer(globalThis.serverProcess);
}
