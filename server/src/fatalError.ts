import {
  isConnectionRejected,
  isDatabaseUnavailable,
  unwrapQueryError,
} from './database/errors.js';

function describeError(error: unknown): string {
  const { message, code } = unwrapQueryError(error) as NodeJS.ErrnoException;
  return isDatabaseUnavailable(error) || isConnectionRejected(error)
    ? `cannot connect to PostgreSQL (${message || code}): start it, or correct DATABASE_URL`
    : message;
}

/** Ends the server or a command with one line on stderr and exit code 1. */
export function exitWithError(error: unknown): never {
  console.error(`error: ${describeError(error)}`);
  process.exit(1);
}
