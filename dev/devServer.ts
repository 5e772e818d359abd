import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const BINARY_PATH = path.resolve(__dirname, '../.cache/tercet-dev');
const POLL_INTERVAL_MS = 100;

type Environment = { HTTP_ADDRESS: string } & Record<string, string>;

/**
 * Builds and starts the Go dev entry with `environment` added to this process's. Resolves once it
 * answers, or to null when it exits first, in which case it has printed the reason.
 */
export function startDevServer(environment: Environment, stdout: 'inherit' | 'ignore') {
  buildDevServer();
  return spawnDevServer(environment, stdout);
}

export function buildDevServer(): void {
  execFileSync('go', ['build', '-o', BINARY_PATH, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Like `startDevServer`, for a binary that is already built. */
export async function spawnDevServer(
  environment: Environment,
  stdout: 'inherit' | 'ignore',
): Promise<ChildProcess | null> {
  const server = spawn(BINARY_PATH, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const stopServer = () => server.kill();
  process.once('exit', stopServer);
  server.once('exit', () => process.off('exit', stopServer));
  while (server.exitCode === null && server.signalCode === null) {
    await sleep(POLL_INTERVAL_MS);
    const response = await fetch(`http://${environment.HTTP_ADDRESS}/readyz`).catch(() => null);
    if (response?.ok && server.exitCode === null) {
      return server;
    }
  }
  return null;
}
