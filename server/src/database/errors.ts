import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes 08 connection exception, 53 insufficient resources, 57 operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|55000|3D000)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
];
/** `pg` gives these errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|when trying to connect$/;

/** Returns the driver's error. Drizzle's wrapper contains every bound parameter and is never logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === '23505' &&
    cause.constraint === constraintName
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  const { code = '' } = cause as NodeJS.ErrnoException;
  return SOCKET_ERROR_CODES.includes(code) || CONNECTION_MESSAGE_PATTERN.test(cause.message);
}

/** SQLSTATE class 28: the user name or password of the connection is wrong. */
export function isConnectionRejected(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code?.startsWith('28') === true;
}
