import { Cron } from 'croner';
import type { Dependencies } from '../dependencies.js';
import type { Job } from './job.js';

/** Runs `job` unless another process is running it. A failure is logged, never thrown. */
export async function runJobExclusively(
  { database, logger }: Dependencies,
  job: Job,
): Promise<void> {
  try {
    const client = await database.$client.connect();
    try {
      const { rows } = await client.query<{ isLocked: boolean }>(
        'select pg_try_advisory_lock(hashtext($1)) as "isLocked"',
        [`doseline.job.${job.name}`],
      );
      if (rows[0]?.isLocked) await job.runTask();
    } finally {
      await client.query('select pg_advisory_unlock_all()').finally(() => client.release());
    }
  } catch (error) {
    logger.error({ job: job.name, error }, 'job failed');
  }
}

/** Schedules `jobs`. The returned function cancels the schedules and waits for running jobs. */
export function startScheduler(dependencies: Dependencies, jobs: Job[]): () => Promise<void> {
  const latestRuns = new Map<Job, Promise<void>>();
  const schedules = jobs.map(
    job =>
      new Cron(job.schedule, { timezone: 'UTC', protect: true }, () => {
        const run = runJobExclusively(dependencies, job);
        latestRuns.set(job, run);
        return run;
      }),
  );
  return async () => {
    for (const schedule of schedules) schedule.stop();
    await Promise.all(latestRuns.values());
  };
}
