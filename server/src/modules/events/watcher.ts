import { setTimeout as sleep } from 'node:timers/promises';
import { eventCounters } from '../../database/schema/events.js';
import type { Tenant } from '../../database/tenant.js';
import { equalsAny } from '../../database/unnest.js';
import type { Dependencies } from '../../dependencies.js';
import { groupBy } from '../../groupBy.js';
import { encodePosition, type EventPosition } from './log.js';
import { readEventBatch, type EventBatch } from './page.js';

const POLL_INTERVAL_MS = 100;

interface WaitRequest {
  tenant: Tenant;
  position: EventPosition;
  sessionIds: string[];
  timeoutMs: number;
  signal: AbortSignal;
}

interface Waiter extends WaitRequest {
  /** Set after the first read, which validates `position` and finds the events that exist already. */
  timeout?: NodeJS.Timeout;
  resolve(batch: EventBatch | null): void;
  reject(error: unknown): void;
}

function getGroupKey({ tenant, position }: Waiter): string {
  return `${tenant.orgId}/${encodePosition(position)}`;
}

/** Serves every waiter of `group`, which share an organisation and a position, from one read. */
async function deliverEvents(group: Waiter[]): Promise<void> {
  if (!group[0]) return;
  const { tenant, position } = group[0];
  const sessionIds = group.flatMap(waiter => waiter.sessionIds);
  try {
    const batch = await tenant.runTransaction(transaction =>
      readEventBatch(transaction, position, sessionIds),
    );
    for (const waiter of group) {
      if (batch) waiter.resolve(batch);
      else waiter.timeout ??= setTimeout(() => waiter.resolve(null), waiter.timeoutMs).unref();
    }
  } catch (error) {
    for (const waiter of group) waiter.reject(error);
  }
}

/**
 * Lets requests wait for events without holding a connection. While any request waits, one query
 * in each interval reads the event counters of all their organisations. First reads are shared too,
 * because every phone sends its next request at the same moment after an event.
 */
export function createEventWatcher({ database, shutdownSignal }: Dependencies) {
  const waiters = new Set<Waiter>();
  let isPolling = false;
  shutdownSignal.addEventListener('abort', () => waiters.forEach(waiter => waiter.resolve(null)));

  async function listWaitersToRead(): Promise<Waiter[]> {
    // Copied before the query, because a later waiter's position can be newer than its result.
    const candidates = [...waiters];
    const orgIds = [...new Set(candidates.map(waiter => waiter.tenant.orgId))];
    const rows = await database
      .select()
      .from(eventCounters)
      .where(equalsAny(eventCounters.orgId, orgIds));
    const counters = new Map(rows.map(row => [row.orgId, row.lastSequenceNumber]));
    return candidates.filter(
      ({ tenant, position, timeout }) =>
        !timeout || (counters.get(tenant.orgId) ?? 0) !== position.sequenceNumber,
    );
  }

  async function pollCounters(): Promise<void> {
    isPolling = true;
    await sleep(POLL_INTERVAL_MS);
    while (waiters.size > 0) {
      try {
        const groups = groupBy(await listWaitersToRead(), getGroupKey);
        await Promise.all([...groups.values()].map(deliverEvents));
      } catch (error) {
        for (const waiter of waiters) waiter.reject(error);
      }
      await sleep(POLL_INTERVAL_MS);
    }
    isPolling = false;
  }

  /** Resolves with null after `timeoutMs`, when `signal` aborts, or at shutdown. */
  async function waitForEvents(request: WaitRequest): Promise<EventBatch | null> {
    if (shutdownSignal.aborted || request.signal.aborted) return null;
    let waiter: Waiter;
    return new Promise<EventBatch | null>((resolve, reject) => {
      waiter = { ...request, resolve, reject };
      request.signal.addEventListener('abort', () => resolve(null));
      waiters.add(waiter);
      if (!isPolling) void pollCounters();
    }).finally(() => {
      clearTimeout(waiter.timeout);
      waiters.delete(waiter);
    });
  }

  return { waitForEvents };
}
