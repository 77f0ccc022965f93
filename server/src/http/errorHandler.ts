import type { IncomingMessage } from 'node:http';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../database/errors.js';
import { ApiError } from './errors.js';
import type { RouterEnvironment } from './router.js';

function convertToApiError(error: Error, request: IncomingMessage): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validator reports an unparsable body as 400 and an undeclared Content-Type as 415.
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError(422, 'invalid_request', `body: ${error.message}`);
  }
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError(
      415,
      'unsupported_media_type',
      `Content-Type is "${request.headers['content-type'] ?? ''}", expected "application/json"`,
    );
  }
  // A client's disconnect has the same ECONNRESET code as a lost database connection.
  if (error === request.errored) {
    return new ApiError(422, 'invalid_request', 'body: the connection closed before its end');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'database_unavailable', 'the database is unavailable');
  }
  return new ApiError(500, 'internal_error', 'unexpected error; the server log has its requestId');
}

export function createErrorHandler(logger: Logger): ErrorHandler<RouterEnvironment> {
  return (error, context) => {
    const { requestId } = context.var;
    const { status, code, message } = convertToApiError(error, context.env.incoming);
    if (status >= 500) logger.error({ requestId, error }, 'request failed');
    if (status === 401) context.header('WWW-Authenticate', 'Bearer');
    return context.json({ code, message, requestId }, status);
  };
}
