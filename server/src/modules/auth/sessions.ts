import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/client.js';
import { matchSession, matchUser } from '../../database/joins.js';
import { sessions, tokenPairs } from '../../database/schema/auth.js';
import { users } from '../../database/schema/users.js';
import { createTenant, type TenantTransaction } from '../../database/tenant.js';
import { hashSecret } from '../../http/secrets.js';
import type { VerifiedUser } from './credentials.js';

export interface IssuedTokens {
  accessToken: string;
  accessTokenExpiresAt: Date;
  refreshToken: string;
  refreshTokenExpiresAt: Date;
}

export type RefreshGrant = NonNullable<Awaited<ReturnType<typeof findRefreshGrant>>>;

/**
 * True for the refresh token that its session redeemed last, and for that token's successors.
 * The former stays valid so that a client whose response was lost can retry.
 */
export const isRedeemable = sql`(
  ${sessions.redeemedTokenHash} is not distinct from ${tokenPairs.refreshTokenHash}
  or ${sessions.redeemedTokenHash} is not distinct from ${tokenPairs.parentTokenHash}
)`;

async function insertTokenPair(
  transaction: TenantTransaction,
  sessionId: string,
  tokens: IssuedTokens,
  parentTokenHash: string | null,
): Promise<void> {
  await transaction.insert(tokenPairs).values({
    orgId: transaction.orgId,
    sessionId,
    parentTokenHash,
    accessTokenHash: hashSecret(tokens.accessToken),
    accessTokenExpiresAt: tokens.accessTokenExpiresAt,
    refreshTokenHash: hashSecret(tokens.refreshToken),
  });
}

/** Returns false when the user's sessions were revoked after the password was verified. */
export function createSession(database: Database, user: VerifiedUser, tokens: IssuedTokens) {
  const { orgId, userId, credentialVersion } = user;
  return createTenant(database, orgId).runTransaction(async transaction => {
    const [unchangedUser] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), eq(users.credentialVersion, credentialVersion)))
      .for('share');
    if (!unchangedUser) return false;
    const id = randomUUID();
    await transaction
      .insert(sessions)
      .values({ orgId, id, userId, expiresAt: tokens.refreshTokenExpiresAt });
    await insertTokenPair(transaction, id, tokens, null);
    return true;
  });
}

export async function findRefreshGrant(database: Database, refreshToken: string) {
  const [grant] = await database
    .select({
      orgId: sessions.orgId,
      sessionId: sessions.id,
      expiresAt: sessions.expiresAt,
      refreshTokenHash: tokenPairs.refreshTokenHash,
      isUserDisabled: users.disabled,
    })
    .from(tokenPairs)
    .innerJoin(sessions, matchSession(tokenPairs))
    .innerJoin(users, matchUser(sessions))
    .where(eq(tokenPairs.refreshTokenHash, hashSecret(refreshToken)));
  return grant;
}

/** Redeems `grant` for `tokens`. A superseded token revokes its session, and false is returned. */
export function rotateTokens(database: Database, grant: RefreshGrant, tokens: IssuedTokens) {
  const { orgId, sessionId, refreshTokenHash } = grant;
  return createTenant(database, orgId).runTransaction(async transaction => {
    const { rowCount } = await transaction
      .update(sessions)
      .set({ redeemedTokenHash: refreshTokenHash, expiresAt: tokens.refreshTokenExpiresAt })
      .from(tokenPairs)
      .where(
        and(
          matchSession(tokenPairs),
          eq(tokenPairs.refreshTokenHash, refreshTokenHash),
          isRedeemable,
        ),
      );
    if (rowCount === 0) {
      await revokeSession(transaction, sessionId);
      return false;
    }
    await insertTokenPair(transaction, sessionId, tokens, refreshTokenHash);
    return true;
  });
}

/** Foreign keys cascade to the session's tokens and push registration. */
export async function revokeSession(transaction: TenantTransaction, sessionId: string) {
  await transaction.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function revokeUserSessions(transaction: TenantTransaction, userId: string) {
  await transaction
    .update(users)
    .set({ credentialVersion: sql`${users.credentialVersion} + 1` })
    .where(eq(users.id, userId));
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
}
