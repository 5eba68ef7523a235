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
import {
  runServerCommand,
  type ServerEnvironment,
  startServerProcess,
} from '../../dev/runner/server-cli';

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
  await runServerCommand(['migrate'], environment);
  await startProcess();

  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl,
    mediaDirectory,
    getProcessId: () => child?.pid,
    readLog: () => readFileSync(logPath, 'utf8'),
    runCommand: (...commandArguments) => runServerCommand(commandArguments, environment),
    killProcess: () => stopProcess('SIGKILL'),
    startProcess,
    async stop() {
      await stopProcess('SIGTERM');
      await dropDatabase(databaseUrl);
      closeSync(logDescriptor);
      rmSync(directory, { recursive: true });
    },
  };
}
