import { once } from 'node:events';
import { DEMO_LOGINS } from '../demo/logins';
import { createProcessGroup, type ProcessGroup } from './processGroup';

function printSummary(urls: Record<string, string>): void {
  const formatRow = ([name, value]: [string, string]) => `  ${name.padEnd(24)}${value}`;
  const lines = [
    '\nDoseline is running. Press Ctrl-C to stop it.\n',
    ...Object.entries(urls).map(formatRow),
    `\nTest logins, all with the password ${DEMO_LOGINS.technician.password}\n`,
    ...Object.values(DEMO_LOGINS).map(({ email, description }) => formatRow([email, description])),
  ];
  console.log(`${lines.join('\n')}\n`);
}

/** Runs what `startStack` starts until a signal arrives or a part fails, then stops all of it. */
export async function runStack(
  startStack: (processes: ProcessGroup) => Promise<Record<string, string>>,
): Promise<never> {
  const processes = createProcessGroup();
  const interruption = new Promise(resolve => {
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, resolve);
  });

  async function runUntilFailure(): Promise<void> {
    const urls = await startStack(processes);
    processes.failureSignal.throwIfAborted();
    printSummary(urls);
    await once(processes.failureSignal, 'abort');
    processes.failureSignal.throwIfAborted();
  }

  // An uncaught exception must not leave the children running either.
  process.on('exit', () => void processes.stopAll());
  await Promise.race([interruption, runUntilFailure()]).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
  await processes.stopAll();
  // This also ends the simulator and the in-memory server.
  process.exit();
}
