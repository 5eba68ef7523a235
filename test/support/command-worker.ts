import { spawn } from 'node:child_process';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';

import { serverCliPath, type ServerEnvironment } from '../../dev/runner/server-cli';

const pythonPath = join(dirname(serverCliPath), 'python');

/** Runs `sectormark` commands in one Python process: its imports take longer than a command. */
export function startCommandWorker(environment: ServerEnvironment) {
  const child = spawn(pythonPath, ['-m', 'tests.support.command_worker'], {
    cwd: 'server',
    env: { ...process.env, ...environment },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const responseLines = createInterface(child.stdout)[Symbol.asyncIterator]();

  return {
    /** Returns the command's standard output, and rejects if it fails. */
    async runCommand(...commandArguments: string[]): Promise<string> {
      child.stdin.write(`${JSON.stringify(commandArguments)}\n`);
      const { done, value } = await responseLines.next();
      const { stdout, error } = done ? { error: 'the command worker exited' } : JSON.parse(value);
      if (error) throw new Error(`sectormark ${commandArguments.join(' ')} failed: ${error}`);
      return stdout;
    },
    stop: () => void child.kill(),
  };
}
