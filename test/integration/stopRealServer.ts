import { stopDevServer } from '../devServer/serverProcess';

export default function stopRealServer() {
  return stopDevServer(globalThis.serverProcess);
}
