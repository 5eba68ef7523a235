import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findFreePort } from '../../dev/runner/ports';
import {
  dropDatabase,
  ensureDatabase,
  LOCAL_POSTGRES_URL,
  replaceDatabaseName,
} from '../../dev/runner/postgres';
import { type ServerEnvironment, startServerProcess } from '../../dev/runner/server-cli';
import { startCommandWorker } from './command-worker';

export interface TestServer {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  getProcessId(): number | undefined;
  readLog(): string;
  /** Runs a `sectormark` command against this server's database. */
  runCommand(...commandArguments: string[]): Promise<string>;
  /** Kills the process and keeps the data. */
  killProcess(): Promise<void>;
  /** Starts the process again on the same port. */
  startProcess(): Promise<void>;
  /** Stops the process and deletes its database and media. */
  stop(): Promise<void>;
}

interface TestServerOptions {
  environment?: ServerEnvironment;
  serveArguments?: string[];
}

/** Starts the real server on a new database in the PostgreSQL that TEST_DATABASE_URL names. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = replaceDatabaseName(
    process.env.TEST_DATABASE_URL ?? LOCAL_POSTGRES_URL,
    `sectormark_test_${randomBytes(6).toString('hex')}`,
  );
  const directory = mkdtempSync(join(tmpdir(), 'sectormark-test-'));
  const mediaDirectory = join(directory, 'media');
  const logPath = join(directory, 'server.log');
  const logDescriptor = openSync(logPath, 'a');
  const port = await findFreePort();
  const environment = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: mediaDirectory,
    ...options.environment,
  };
  let child: ChildProcess | undefined;

  async function startProcess() {
    child = await startServerProcess({
      port,
      environment,
      stdio: ['ignore', logDescriptor, logDescriptor],
      serveArguments: options.serveArguments,
    }).catch((error: Error) => {
      throw new Error(`${error.message}\n${readFileSync(logPath, 'utf8')}`);
    });
  }

  async function stopProcess(signal: NodeJS.Signals) {
    if (child?.kill(signal)) await once(child, 'exit');
  }

  await ensureDatabase(databaseUrl);
  const commandWorker = startCommandWorker(environment);

  async function stop() {
    commandWorker.stop();
    await stopProcess('SIGTERM');
    await dropDatabase(databaseUrl);
    closeSync(logDescriptor);
    rmSync(directory, { recursive: true });
  }

  try {
    await commandWorker.runCommand('migrate');
    await startProcess();
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl,
    mediaDirectory,
    getProcessId: () => child?.pid,
    readLog: () => readFileSync(logPath, 'utf8'),
    runCommand: commandWorker.runCommand,
    killProcess: () => stopProcess('SIGKILL'),
    startProcess,
    stop,
  };
}
