// Builds and starts backend/dev. `npm run dev`, the sync tests and the benchmarks share it.
import { execFileSync, spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../backend');
const EXECUTABLE_PATH = path.join(BACKEND_DIRECTORY, 'bin/dev');
const START_TIMEOUT_MS = 20_000;

export function buildDevServer() {
  execFileSync('go', ['build', '-o', EXECUTABLE_PATH, './dev'], { cwd: BACKEND_DIRECTORY, stdio: 'inherit' });
}

/** Resolves with the child process and its loopback URL once GET /healthz responds. */
export async function startDevServer({ host = '127.0.0.1', port, environment, stdout = 'ignore' }) {
  const child = spawn(EXECUTABLE_PATH, {
    env: { ...process.env, HTTP_ADDRESS: `${host}:${port}`, ...environment },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const url = `http://127.0.0.1:${port}`;
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await sleep(50);
    if (child.exitCode !== null) break;
    const response = await fetch(`${url}/healthz`).catch(() => null);
    if (response?.ok) return { child, url };
  }
  child.kill();
  throw new Error(`backend/dev exited or did not respond on port=${port} within ${START_TIMEOUT_MS} ms`);
}
