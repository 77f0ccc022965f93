import { Mutex } from 'async-mutex';
import { defineSetting } from '../../database/settingsRepository';
import { ApiError } from '../../networking/errors';
import type { EventPage, FeedEvent } from '../../networking/generated/api';
import type { SessionContext } from '../session/sessionContext';

const SERVER_PAGE_SIZE = 500;
const MAX_BATCH_SIZE = 5000;

const cursorSetting = defineSetting<string>('eventCursor');

/** A rejection, or a kill before it resolves, has the same events delivered again. */
export type EventListener = (events: FeedEvent[]) => Promise<void>;

export type EventFeed = ReturnType<typeof createEventFeed>;

/** Reads the server's event log from a stored cursor. */
export function createEventFeed(
  { api, database }: SessionContext,
  onCursorExpired: () => Promise<void>,
) {
  const listeners = new Set<EventListener>();
  const mutex = new Mutex();
  const readCursor = () => database.runTransaction(cursorSetting.readValue);

  /** Of concurrent reads from one `cursor`, only the first is delivered. */
  function advanceCursor(
    cursor: string | null,
    nextCursor: string,
    deliverEvents?: () => Promise<unknown>,
  ) {
    return mutex.runExclusive(async () => {
      if (nextCursor === cursor || (await readCursor()) !== cursor) return;
      await deliverEvents?.();
      await database.runTransaction(transaction =>
        cursorSetting.writeValue(transaction, nextCursor),
      );
    });
  }

  /** Joins the pages of a backlog, so that it is summarized once. */
  async function fetchBatch(
    cursor: string,
    waitSeconds: number,
    signal?: AbortSignal,
  ): Promise<EventPage> {
    let page = await api.listEvents({ cursor, waitSeconds }, signal);
    const items = [...page.items];
    while (page.items.length >= SERVER_PAGE_SIZE && items.length < MAX_BATCH_SIZE) {
      page = await api.listEvents({ cursor: page.nextCursor }, signal);
      items.push(...page.items);
    }
    return { items, nextCursor: page.nextCursor };
  }

  /** Delivers the events after the stored cursor. Without a valid one, only stores the latest. */
  async function readEvents(waitSeconds: number, signal?: AbortSignal): Promise<void> {
    const fetchLatestCursor = async () => (await api.listEvents({}, signal)).nextCursor;
    const cursor = await readCursor();
    if (cursor === null) return advanceCursor(null, await fetchLatestCursor());
    try {
      const { items, nextCursor } = await fetchBatch(cursor, waitSeconds, signal);
      await advanceCursor(cursor, nextCursor, async () => {
        for (const listener of listeners) await listener(items);
      });
      if (items.length >= MAX_BATCH_SIZE) await readEvents(0, signal);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 410)) throw error;
      await advanceCursor(cursor, await fetchLatestCursor(), onCursorExpired);
    }
  }

  return {
    readEvents,
    hasCursor: async () => (await readCursor()) !== null,
    subscribe: (listener: EventListener): (() => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
