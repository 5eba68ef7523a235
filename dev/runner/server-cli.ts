import { type ChildProcess, execFile, spawn, type StdioOptions } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { waitForUrl } from './ports';

export const serverCliPath = resolve(
  process.platform === 'win32'
    ? 'server/.venv/Scripts/sectormark.exe'
    : 'server/.venv/bin/sectormark',
);

/** The server's settings, as environment variables. */
export type ServerEnvironment = Record<string, string>;

/** Runs a `sectormark` command and returns its standard output. */
export async function runServerCommand(
  commandArguments: string[],
  environment: ServerEnvironment,
): Promise<string> {
  const { stdout } = await promisify(execFile)(serverCliPath, commandArguments, {
    cwd: 'server',
    env: { ...process.env, ...environment },
  });
  return stdout;
}

interface ServeOptions {
  port: number;
  environment: ServerEnvironment;
  stdio: StdioOptions;
  serveArguments?: string[];
}

export async function startServerProcess({
  port,
  environment,
  stdio,
  serveArguments = [],
}: ServeOptions): Promise<ChildProcess> {
  const child = spawn(serverCliPath, ['serve', '--port', String(port), ...serveArguments], {
    cwd: 'server',
    env: { ...process.env, ...environment },
    stdio,
  });
  await waitForUrl(`http://127.0.0.1:${port}/api/v1/health`, child);
  return child;
}
