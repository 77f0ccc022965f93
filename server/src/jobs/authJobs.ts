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
import { isRedeemable } from '../modules/auth/sessions.js';
import type { Job } from './job.js';

/** Reuse of a superseded refresh token is detected only while its row exists. */
const SUPERSEDED_TOKEN_RETENTION_MS = 30 * 86_400_000;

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
      run: () => deleteExpiredCredentials(database),
    },
  ];
}
