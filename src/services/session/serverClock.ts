import type { Database } from '../../database/database';
import { defineSetting } from '../../database/settingsRepository';

/** The Date header has whole seconds, and servers cache it for up to one more. */
const TOLERANCE_MS = 2000;

const clockOffsetSetting = defineSetting<number>('clockOffsetMs');

export interface ServerClock {
  /** The server's time, in milliseconds since the epoch, whatever the phone's clock says. */
  getTime: () => number;
  getTimestamp: () => string;
  applyDateHeader: (dateHeader: string, requestStartTime: number) => Promise<void>;
}

export async function loadServerClock(database: Database): Promise<ServerClock> {
  let offsetMs = (await database.runTransaction(clockOffsetSetting.readValue)) ?? 0;
  const getTime = () => Date.now() + offsetMs;

  async function applyDateHeader(dateHeader: string, requestStartTime: number) {
    const headerTime = Date.parse(dateHeader);
    // The server wrote the header between the start of the request and now.
    const isOffsetWrong =
      headerTime < requestStartTime + offsetMs - TOLERANCE_MS ||
      headerTime > getTime() + TOLERANCE_MS;
    if (!isOffsetWrong) return;
    offsetMs = headerTime - Date.now();
    await database.runTransaction(transaction =>
      clockOffsetSetting.writeValue(transaction, offsetMs),
    );
  }

  return { getTime, getTimestamp: () => new Date(getTime()).toISOString(), applyDateHeader };
}
