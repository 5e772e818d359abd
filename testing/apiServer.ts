import { execFileSync } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';

import { startDevServer } from '../dev/devServer';

/**
 * Runs the dev server on a new database and a free port, and publishes its address as
 * `TEST_API_URL`. Resolves to the function that stops it and drops the database.
 */
export async function startApiServer(): Promise<() => Promise<void>> {
  const port = await getPort();
  const adminUrl = process.env.TEST_DATABASE_URL ?? 'postgres:///postgres';
  const databaseName = `tercet_test_${Date.now()}_${port}`;
  const databaseUrl = new URL(adminUrl);
  databaseUrl.pathname = databaseName;

  const environment = {
    DATABASE_URL: databaseUrl.href,
    HTTP_ADDRESS: `127.0.0.1:${port}`,
    BCRYPT_COST: '4',
    LOG_LEVEL: 'error',
  };
  const server = await startDevServer(environment, 'ignore');
  if (!server) {
    throw new Error('the API server exited; the tests need PostgreSQL at TEST_DATABASE_URL');
  }
  process.env.TEST_API_URL = `http://${environment.HTTP_ADDRESS}`;

  const exit = once(server, 'exit');
  return async () => {
    server.kill();
    await exit;
    execFileSync('psql', ['--quiet', '--command', `DROP DATABASE ${databaseName}`, adminUrl]);
  };
}
