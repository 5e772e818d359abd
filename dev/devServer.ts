import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const BINARY_PATH = path.resolve(__dirname, '../.cache/tercet-dev');
const POLL_INTERVAL_MS = 100;

/**
 * Builds and starts the Go dev entry with `environment` added to this process's. Resolves once it
 * answers, or to null when it exits first, in which case it has printed the reason.
 */
export async function startDevServer(
  environment: { HTTP_ADDRESS: string } & Record<string, string>,
  stdout: 'inherit' | 'ignore',
): Promise<ChildProcess | null> {
  execFileSync('go', ['build', '-o', BINARY_PATH, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  const server = spawn(BINARY_PATH, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', stdout, 'inherit'],
  });
  process.once('exit', () => server.kill());
  while (server.exitCode === null && server.signalCode === null) {
    await sleep(POLL_INTERVAL_MS);
    const response = await fetch(`http://${environment.HTTP_ADDRESS}/readyz`).catch(() => null);
    if (response?.ok && server.exitCode === null) {
      return server;
    }
  }
  return null;
}
