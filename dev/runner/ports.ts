import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

async function probePort(requestedPort: number): Promise<number> {
  const server = createServer().listen(requestedPort, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  await probePort(port).catch(() => {
    throw new Error(`Port ${port} is in use. Stop what uses it, or set ${variableName}`);
  });
}

/** Resolves when `url` answers, and rejects if `child`, which should serve it, exits first. */
export async function waitForUrl(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer; exit code of ${child.spawnfile}: ${child.exitCode}`);
}
