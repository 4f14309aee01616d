import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { API_PORT, API_URL } from './environment';

/** Resolves when the server responds at `API_URL`. */
export async function startDevServer(databaseUrl: string): Promise<ChildProcess> {
  const serverProcess = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev'], {
    env: { ...process.env, PORT: API_PORT, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  createInterface(serverProcess.stderr).on('line', line => {
    // Uvicorn logs every socket, which would interrupt the caller's own output.
    if (!line.startsWith('INFO:')) {
      console.error(line);
    }
  });
  while (!(await isServerHealthy())) {
    if (serverProcess.exitCode !== null) {
      throw new Error(`The dev server exited with code ${serverProcess.exitCode}.`);
    }
    await sleep(200);
  }
  return serverProcess;
}

export async function stopDevServer(serverProcess: ChildProcess): Promise<void> {
  if (serverProcess.kill()) {
    await once(serverProcess, 'exit');
  }
}

function isServerHealthy() {
  return fetch(`${API_URL}/health`).then(
    response => response.ok,
    () => false,
  );
}
