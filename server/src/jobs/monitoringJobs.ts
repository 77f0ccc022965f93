import { organizations } from '../database/schema/organizations.js';
import { createTenant, type Tenant } from '../database/tenant.js';
import type { Dependencies } from '../dependencies.js';
import { DAY_MS, MINUTE_MS } from '../durations.js';
import { deleteEventsBefore } from '../modules/events/log.js';
import { deleteReadingsBefore } from '../modules/readings/storage.js';
import { detectOfflineSystems } from '../modules/systems/offlineDetection.js';
import type { Job } from './job.js';

const EVENT_RETENTION_DAYS = 7;
/** After a server outage every system looks offline until its gateway has reconnected. */
const STARTUP_GRACE_PERIOD_MS = 15 * MINUTE_MS;

function getRetentionCutoff(retentionDays: number): Date {
  return new Date(Date.now() - retentionDays * DAY_MS);
}

export function createMonitoringJobs(dependencies: Dependencies): Job[] {
  const { config, database, logger, shutdownSignal } = dependencies;
  const startTimeMs = Date.now();
  const { readingRetentionDays } = config;

  function createTenantJob(
    name: string,
    schedule: string,
    runForTenant: (tenant: Tenant) => Promise<void>,
  ): Job {
    return {
      name,
      schedule,
      async runTask() {
        for (const { id } of await database.select({ id: organizations.id }).from(organizations)) {
          if (shutdownSignal.aborted) return;
          await runForTenant(createTenant(database, id)).catch((error: unknown) =>
            logger.error({ job: name, orgId: id, error }, 'job failed'),
          );
        }
      },
    };
  }

  const jobs = [
    createTenantJob('detect-offline-systems', '*/15 * * * * *', tenant => {
      const now = new Date();
      const canNotify = now.getTime() - startTimeMs >= STARTUP_GRACE_PERIOD_MS;
      return tenant.runTransaction(transaction =>
        detectOfflineSystems(transaction, { now, canNotify }),
      );
    }),
    createTenantJob('delete-expired-events', '20 * * * *', tenant =>
      tenant.runTransaction(transaction =>
        deleteEventsBefore(transaction, getRetentionCutoff(EVENT_RETENTION_DAYS)),
      ),
    ),
  ];
  if (readingRetentionDays !== undefined) {
    jobs.push(
      createTenantJob('delete-expired-readings', '40 2 * * *', tenant =>
        deleteReadingsBefore(tenant, getRetentionCutoff(readingRetentionDays), shutdownSignal),
      ),
    );
  }
  return jobs;
}
