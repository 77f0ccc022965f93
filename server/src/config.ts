import { resolve } from 'node:path';
import { z } from 'zod';

const APP_REDIRECT_URI = 'com.doseline.mobile:/oauth/callback';

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected a URL such as postgres://user:password@host:5432/database',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  STORAGE_DIRECTORY: z.string().default('storage'),
  OAUTH_REDIRECT_URIS: z
    .string()
    .default(APP_REDIRECT_URI)
    .transform(list => list.split(',').map(uri => uri.trim()))
    .pipe(z.array(z.url())),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  READING_RETENTION_DAYS: z.coerce.number().int().min(1).optional(),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
});

export type Config = ReturnType<typeof parseConfig>;

/** Validates the environment variables. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(`invalid configuration: ${problems.join('; ')}`);
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: (variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`).replace(/\/+$/, ''),
    storageDirectory: resolve(variables.STORAGE_DIRECTORY),
    oauthRedirectUris: variables.OAUTH_REDIRECT_URIS,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    readingRetentionDays: variables.READING_RETENTION_DAYS,
    logLevel: variables.LOG_LEVEL,
  };
}
