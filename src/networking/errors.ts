/** The server answered with an error status. `code` is null when the body is not the API's. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | null,
    message: string,
  ) {
    super(message);
  }
}

/** No complete response arrived: no route, a timeout, or an aborted request. */
export class ConnectionError extends Error {}

export function isRequestError(error: unknown): error is ApiError | ConnectionError {
  return error instanceof ApiError || error instanceof ConnectionError;
}

/** The row is unknown, archived or another organisation's. */
export function isNotFoundError(error: unknown): boolean {
  return isRejection(error) && (error.status === 403 || error.status === 404);
}

/** The API itself, not a proxy, refused the request, and would refuse a repetition. */
export function isRejection(error: unknown): error is ApiError & { code: string } {
  return (
    error instanceof ApiError &&
    error.code !== null &&
    error.status < 500 &&
    ![401, 408, 429].includes(error.status)
  );
}
