import { foreignKey, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTenantPolicy, createTimestampColumn } from './common.js';
import { users } from './users.js';

export const sessions = pgTable(
  'sessions',
  {
    orgId: text().notNull(),
    id: uuid().notNull().defaultRandom(),
    userId: text().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.id] }),
    foreignKey({
      name: 'sessions_user_fk',
      columns: [table.orgId, table.userId],
      foreignColumns: [users.orgId, users.id],
    }),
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
