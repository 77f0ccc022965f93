import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { ROOT_DIRECTORY } from './environment';

const READINESS_POLL_INTERVAL_MS = 100;
const STOP_TIMEOUT_MS = 5000;

export interface NodeCommand {
  /** Names the process in error messages. */
  name: string;
  nodeArguments: string[];
  directory?: string;
  environment?: Record<string, string | undefined>;
}

export type ProcessGroup = ReturnType<typeof createProcessGroup>;

function isResponding(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD' }).then(
    response => response.ok,
    () => false,
  );
}

/** Node.js child processes that are stopped together. */
export function createProcessGroup() {
  const children = new Set<ChildProcess>();
  const failure = new AbortController();
  let isStopped = false;

  function spawnCommand({ name, nodeArguments, directory, environment }: NodeCommand) {
    if (isStopped) throw new Error(`${name} was not started: its process group has stopped`);
    const child = spawn(process.execPath, nodeArguments, {
      cwd: directory ?? ROOT_DIRECTORY,
      env: { ...process.env, ...environment },
    });
    children.add(child);
    return child.on('exit', () => children.delete(child));
  }

  /** Resolves with stdout, or rejects with stderr when the exit code is not 0. */
  async function runCommand(command: NodeCommand): Promise<string> {
    const child = spawnCommand(command);
    const output = { stdout: '', stderr: '' };
    child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
    child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
    await once(child, 'close');
    if (child.exitCode !== 0) throw new Error(`${command.name} failed: ${output.stderr.trim()}`);
    return output.stdout;
  }

  /** Resolves once `readinessUrl` answers. Stdout is discarded until then. */
  async function startService(command: NodeCommand, readinessUrl: string): Promise<void> {
    const child = spawnCommand(command).on('exit', (exitCode, signal) => {
      failure.abort(new Error(`${command.name} exited with ${signal ?? `code ${exitCode}`}`));
    });
    child.stderr.pipe(process.stderr);
    child.stdout.resume();
    while (!(await isResponding(readinessUrl))) {
      failure.signal.throwIfAborted();
      await setTimeout(READINESS_POLL_INTERVAL_MS);
    }
    child.stdout.pipe(process.stdout);
  }

  async function stopChild(child: ChildProcess): Promise<void> {
    child.kill();
    const signal = AbortSignal.timeout(STOP_TIMEOUT_MS);
    await once(child, 'exit', { signal }).catch(() => child.kill('SIGKILL'));
  }

  async function stopAll(): Promise<void> {
    isStopped = true;
    await Promise.all([...children].map(stopChild));
  }

  return {
    runCommand,
    startService,
    stopAll,
    /** Aborts when a service exits. */
    failureSignal: failure.signal,
  };
}
