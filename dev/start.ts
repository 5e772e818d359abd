import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startDevServer } from './devServer';

const httpAddress = process.env.HTTP_ADDRESS ?? '127.0.0.1:8080';
const metroPort = process.env.RCT_METRO_PORT ?? '8081';

/** Runs the server, then Metro, until either ends. Ctrl-C reaches both. */
async function startDevelopment(): Promise<void> {
  const server = await startDevServer({ HTTP_ADDRESS: httpAddress }, 'inherit');
  if (!server) {
    process.exit(1);
  }
  console.log(
    `\nOpen the app at http://localhost:${metroPort}. The API is at http://${httpAddress}.\n`,
  );

  const expoArguments = ['start', '--port', metroPort, ...process.argv.slice(2)];
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_API_URL: `http://${httpAddress}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
    },
  });
  const stopProcesses = () => [server, metro].forEach((child) => child.kill());
  process.on('SIGINT', stopProcesses).on('SIGTERM', stopProcesses);
  await Promise.race([once(server, 'exit'), once(metro, 'exit')]);
  stopProcesses();
}

void startDevelopment();
