import { pino, type DestinationStream, type Logger } from 'pino';
import { unwrapQueryError } from './database/errors.js';

/** Keeps only these fields, because a PostgreSQL error's `detail` contains row values. */
function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  const { message, code, stack } = cause as NodeJS.ErrnoException;
  return { message, code, stack };
}

/** Errors are logged under the key `error`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
