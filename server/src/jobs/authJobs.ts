import { and, lt, notExists, sql } from 'drizzle-orm';
import type { Database } from '../database/client.js';
import { matchSession } from '../database/joins.js';
import {
  authorizationCodes,
  passwordLinks,
  rateLimits,
  sessions,
  tokenPairs,
} from '../database/schema/auth.js';
import type { Dependencies } from '../dependencies.js';
import { DAY_MS } from '../durations.js';
import { isRedeemable } from '../modules/auth/sessions.js';
import type { Job } from './job.js';

/** Reuse of a superseded refresh token is detected only while its row exists. */
const SUPERSEDED_TOKEN_RETENTION_MS = 30 * DAY_MS;

async function deleteExpiredCredentials(database: Database): Promise<void> {
  for (const table of [sessions, authorizationCodes, passwordLinks]) {
    await database.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  await database.delete(tokenPairs).where(
    and(
      lt(tokenPairs.accessTokenExpiresAt, new Date(Date.now() - SUPERSEDED_TOKEN_RETENTION_MS)),
      notExists(
        database
          .select()
          .from(sessions)
          .where(and(matchSession(tokenPairs), isRedeemable)),
      ),
    ),
  );
}

export function createAuthJobs({ database }: Dependencies): Job[] {
  return [
    {
      name: 'delete-expired-credentials',
      schedule: '7 * * * *',
      runTask: () => deleteExpiredCredentials(database),
    },
  ];
}
