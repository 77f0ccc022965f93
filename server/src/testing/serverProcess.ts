import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';

const SERVER_DIRECTORY_URL = new URL('../..', import.meta.url);

interface ProcessExit {
  exitCode: number | null;
  signal: NodeJS.Signals | null;
  stdout: string;
  stderr: string;
}

/** Runs a TypeScript entry point. Call it inside a test; the process is killed when that ends. */
export function spawnEntryPoint(commandArguments: string[], environment: Record<string, string>) {
  // The `tsx` command would add a parent process, which cannot forward SIGKILL.
  const child = spawn(process.execPath, ['--import', 'tsx', ...commandArguments], {
    cwd: SERVER_DIRECTORY_URL,
    env: environment,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  const exit = new Promise<ProcessExit>(resolve => {
    child.on('close', (exitCode, signal) => resolve({ exitCode, signal, ...output }));
  });
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  return { child, exit };
}

/** Starts `main.ts` as a child process on a free loopback port, and waits until it listens. */
export async function startServerProcess(options: {
  databaseUrl: string;
  storageDirectory: string;
}) {
  const { child, exit } = spawnEntryPoint(['src/main.ts'], {
    DATABASE_URL: options.databaseUrl,
    STORAGE_DIRECTORY: options.storageDirectory,
    PORT: '0',
  });
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line) as { msg: string; port: number };
      if (entry.msg === 'listening') resolve(entry.port);
    });
    void exit.then(({ exitCode, stderr }) =>
      reject(new Error(`the server exited with code ${exitCode} before listening: ${stderr}`)),
    );
  });
  return {
    url: `http://127.0.0.1:${port}`,
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    exit,
  };
}
