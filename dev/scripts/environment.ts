import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/doseline_dev';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const LOOPBACK_HOST = '127.0.0.1';

/** Reads the environment, then .env. An empty variable counts as unset. */
export function readVariable(name: string): string | undefined {
  const environmentFilePath = resolve(ROOT_DIRECTORY, '.env');
  if (existsSync(environmentFilePath)) process.loadEnvFile(environmentFilePath);
  return process.env[name] || undefined;
}

export function readDatabaseUrl(): URL {
  const value = readVariable('DATABASE_URL') ?? DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\/[^/]*\/[^?]/.test(value) || !URL.canParse(value)) {
    throw new Error(`DATABASE_URL is invalid: expected a URL such as ${DEFAULT_DATABASE_URL}`);
  }
  return new URL(value);
}
