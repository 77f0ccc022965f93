import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { startTestServer } from '../testing/testServer.js';
import { runJobExclusively, startScheduler } from './scheduler.js';

const server = await startTestServer();
const otherServer = await startTestServer();

function createJob(implementation) {
  return { name: randomUUID(), schedule: '* * * * * *', runTask: vi.fn(implementation) };
}

it('skips a job that another server is running', async () => {
  const job = createJob();
  job.runTask.mockImplementationOnce(() => runJobExclusively(otherServer, job));

  await runJobExclusively(server, job);

  expect(job.runTask).toHaveBeenCalledTimes(1);
});

it('logs a failure and releases the lock', async () => {
  const job = createJob(() => Promise.reject(new Error('disk full')));

  await runJobExclusively(server, job);
  await runJobExclusively(otherServer, job);

  expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
    job: job.name,
    error: { message: 'disk full' },
  });
  expect(job.runTask).toHaveBeenCalledTimes(2);
});

it('runs a job on its schedule, and waits for it when stopped', async () => {
  let finishJob;
  const job = createJob(() => new Promise(resolve => (finishJob = resolve)));
  const stopScheduler = startScheduler(server, [job]);
  await vi.waitUntil(() => finishJob, { timeout: 30_000 });

  const stopped = stopScheduler();

  expect(await Promise.race([stopped, setImmediate('pending')])).toBe('pending');
  finishJob();
  await stopped;
});
