import { execFileSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';

import { buildDevServer, spawnDevServer } from '../dev/devServer';

const ADMIN_URL = process.env.TEST_DATABASE_URL ?? 'postgres:///postgres';

/**
 * The port of each server that is restarted. It is unbound meanwhile, so each has its own, and all
 * lie below the ephemeral range, where no outgoing connection can take them.
 */
export const RESTART_PORTS = {
  longSimulation: 18200,
  shortSimulation: 18201,
  restore: 18202,
  outages: 18203,
};

/** The dev server on a database of its own. */
export class ApiServer {
  private process: ChildProcess | null = null;

  private constructor(
    private readonly httpAddress: string,
    private readonly databaseName: string,
  ) {}

  /**
   * Starts a server and publishes its address as `TEST_API_URL`. One that will be restarted needs a
   * `preferredPort` of its own from `RESTART_PORTS`.
   */
  static async create(preferredPort?: number): Promise<ApiServer> {
    buildDevServer();
    const port = await getPort({ host: '127.0.0.1', port: preferredPort });
    const server = new ApiServer(`127.0.0.1:${port}`, `tercet_test_${Date.now()}_${port}`);
    await server.startProcess();
    process.env.TEST_API_URL = `http://${server.httpAddress}`;
    return server;
  }

  get databaseUrl(): string {
    const url = new URL(ADMIN_URL);
    url.pathname = this.databaseName;
    return url.href;
  }

  /** `settings` override the defaults, for this process only. */
  async startProcess(settings: Record<string, string> = {}): Promise<void> {
    const environment = {
      DATABASE_URL: this.databaseUrl,
      HTTP_ADDRESS: this.httpAddress,
      BCRYPT_COST: '4',
      LOG_LEVEL: 'error',
      ...settings,
    };
    this.process = await spawnDevServer(environment, 'ignore');
    if (!this.process) {
      throw new Error('the API server exited; the tests need PostgreSQL at TEST_DATABASE_URL');
    }
  }

  async killProcess(): Promise<void> {
    if (this.process?.kill('SIGKILL')) {
      await once(this.process, 'exit');
    }
  }

  /** Ends the process and drops the database. */
  async close(): Promise<void> {
    await this.killProcess();
    const command = `DROP DATABASE ${this.databaseName} WITH (FORCE)`;
    execFileSync('psql', ['--quiet', '--command', command, ADMIN_URL]);
  }
}

/** Starts the server that a test run shares, and resolves to the function that closes it. */
export async function startApiServer(): Promise<() => Promise<void>> {
  const server = await ApiServer.create();
  return () => server.close();
}
