import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** An expected failure. `message` names the parameter and its value. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Also the response for another organisation's row. */
export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError(404, `${entityName}_not_found`, `${entityName} "${id}" was not found`);
}
