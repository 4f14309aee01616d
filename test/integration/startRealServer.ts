import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { API_PORT, API_URL, DATABASE_URL } from '../e2e/support/environment';

export default async function startRealServer() {
  const serverProcess = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev'], {
    env: { ...process.env, PORT: API_PORT, DATABASE_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  globalThis.serverProcess = serverProcess;
  while (!(await isServerHealthy())) {
    if (serverProcess.exitCode !== null) {
      throw new Error(`The dev server exited with code ${serverProcess.exitCode}.`);
    }
    await sleep(200);
  }
}

function isServerHealthy() {
  return fetch(`${API_URL}/health`).then(
    response => response.ok,
    () => false,
  );
}
