import {
  bigint,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { createTenantPolicy, createTimestampColumn } from './common.js';
import { users } from './users.js';

function createUserForeignKey(name: string, table: { orgId: PgColumn; userId: PgColumn }) {
  return foreignKey({
    name,
    columns: [table.orgId, table.userId],
    foreignColumns: [users.orgId, users.id],
  });
}

export const sessions = pgTable(
  'sessions',
  {
    orgId: text().notNull(),
    id: uuid().notNull().defaultRandom(),
    userId: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
    /** The refresh token that was redeemed last; null before the first refresh. */
    redeemedTokenHash: text(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.id] }),
    createUserForeignKey('sessions_user_fk', table),
    index('sessions_user_index').on(table.orgId, table.userId),
    createTenantPolicy(table.orgId),
  ],
);

/** One row for each issued pair of access token and refresh token. */
export const tokenPairs = pgTable(
  'token_pairs',
  {
    accessTokenHash: text().primaryKey(),
    accessTokenExpiresAt: createTimestampColumn().notNull(),
    refreshTokenHash: text().notNull().unique('token_pairs_refresh_token_hash_unique'),
    /** The refresh token that was redeemed for this pair; null for a session's first pair. */
    parentTokenHash: text(),
    orgId: text().notNull(),
    sessionId: uuid().notNull(),
  },
  table => [
    foreignKey({
      name: 'token_pairs_session_fk',
      columns: [table.orgId, table.sessionId],
      foreignColumns: [sessions.orgId, sessions.id],
    }).onDelete('cascade'),
    index('token_pairs_session_index').on(table.orgId, table.sessionId),
    createTenantPolicy(table.orgId),
  ],
);

export const authorizationCodes = pgTable(
  'authorization_codes',
  {
    codeHash: text().primaryKey(),
    orgId: text().notNull(),
    userId: text().notNull(),
    /** `users.credentialVersion` when the password was verified. */
    credentialVersion: integer().notNull(),
    redirectUri: text().notNull(),
    codeChallenge: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [
    createUserForeignKey('authorization_codes_user_fk', table),
    createTenantPolicy(table.orgId),
  ],
);

/** A user has at most one link: a new one replaces it. */
export const passwordLinks = pgTable(
  'password_links',
  {
    orgId: text().notNull(),
    userId: text().notNull(),
    tokenHash: text().notNull().unique('password_links_token_hash_unique'),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.userId] }),
    createUserForeignKey('password_links_user_fk', table),
    createTenantPolicy(table.orgId),
  ],
);

/**
 * rate-limiter-flexible requires these columns in this order; `expire` is in epoch milliseconds.
 * The table has no policy, so the tenant role has no access.
 */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: bigint({ mode: 'number' }),
}).enableRLS();
