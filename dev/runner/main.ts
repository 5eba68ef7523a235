// Starts the server with the manager, and the app: as a browser preview, or with --phone as Metro
// for a development build on the local network.
import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';

import { seedDatabase } from '../seed';
import { startGateway } from './gateway';
import { assertPortIsFree, findFreePort, waitForUrl } from './ports';
import { ensureDatabase, LOCAL_POSTGRES_URL } from './postgres';
import { runServerCommand, serverCliPath, startServerProcess } from './server-cli';

const isForPhone = process.argv.includes('--phone');
const serverPort = Number(process.env.SERVER_PORT ?? 8000);
const appPort = Number(process.env.APP_PORT ?? 8081);
const serverUrl = `http://127.0.0.1:${serverPort}`;

const environment = {
  DATABASE_URL: process.env.DATABASE_URL ?? `${LOCAL_POSTGRES_URL}/sectormark_dev`,
  SECRET_KEY: 'development-only-secret-key-never-deploy',
  MEDIA_DIRECTORY: resolve('.data/media'),
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
};

/** Ties a child to this process: when either ends, so does the other. */
function superviseProcess(child: ChildProcess): ChildProcess {
  process.on('exit', () => child.kill());
  return child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}

function startTool(binPath: string, toolArguments: string[], env: Record<string, string> = {}) {
  return superviseProcess(
    spawn(process.execPath, [binPath, ...toolArguments], {
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
      stdio: [isForPhone ? 'inherit' : 'ignore', 'inherit', 'inherit'],
    }),
  );
}

async function checkPrerequisites(): Promise<void> {
  if (!existsSync(serverCliPath)) {
    throw new Error("The server's packages are missing. Run: poetry -P server install");
  }
  await ensureDatabase(environment.DATABASE_URL).catch((error: Error) => {
    const { host } = new URL(environment.DATABASE_URL);
    throw new Error(
      `PostgreSQL at ${host} is not usable: ${error.message}\n` +
        'Start it, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/sectormark_dev',
    );
  });
  await assertPortIsFree(serverPort, 'SERVER_PORT');
  await assertPortIsFree(appPort, 'APP_PORT');
}

async function startPreview(): Promise<string> {
  const metroPort = await findFreePort();
  const metroUrl = `http://localhost:${metroPort}`;
  const metro = startTool(
    'node_modules/expo/bin/cli',
    ['start', 'dev', '--localhost', '--port', String(metroPort)],
    { EXPO_OFFLINE: '1', EXPO_NO_METRO_LAZY: '1' },
  );
  await waitForUrl(`${metroUrl}/status`, metro);
  const gateway = await startGateway({ port: appPort, serverUrl, app: { metroUrl } });
  return `App        ${gateway.url} (the first load compiles for a minute or two)`;
}

function startPhoneBundler(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('This computer has no address on a local network');
  const apiUrl = `http://${address}:${serverPort}`;
  startTool('node_modules/expo/bin/cli', ['start', '--dev-client', '--port', String(appPort)], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  return `Server     ${apiUrl} (for the phone)`;
}

async function main(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));
  await checkPrerequisites();

  const { build } = await import('vite');
  await build({ root: 'manager', logLevel: 'warn', build: { watch: {} } });

  const runCommand = (...commandArguments: string[]) =>
    runServerCommand(commandArguments, environment);
  await runCommand('migrate');
  superviseProcess(
    await startServerProcess({
      port: serverPort,
      environment,
      stdio: ['ignore', 'inherit', 'inherit'],
      serveArguments: isForPhone ? ['--host', '0.0.0.0'] : [],
    }),
  );
  const loginLines = await seedDatabase({ url: serverUrl, runCommand }, environment.DATABASE_URL);
  const appLine = isForPhone ? startPhoneBundler() : await startPreview();

  console.log(['', appLine, `Manager    ${serverUrl}`, ...loginLines, ''].join('\n'));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
