import axios, { isAxiosError, type AxiosAdapter, type AxiosError } from 'axios';
import { ApiError, ConnectionError } from './errors';
import type { ErrorBody, OAuthError } from './generated/api';
import { REQUEST_TIMEOUT_MS, runWithInactivityTimeout } from './inactivityTimeout';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
  onUploadProgress?: (fraction: number) => void;
}

export interface HttpClient {
  /** Resolves with the response body. Rejects with `ApiError` or `ConnectionError`. */
  sendRequest: <Body = void>(request: HttpRequest) => Promise<Body>;
}

interface HttpClientOptions {
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
  onServerDate?: (dateHeader: string, requestStartTime: number) => void;
}

function convertAxiosError(
  error: AxiosError<Partial<ErrorBody & OAuthError> | null>,
  request: HttpRequest,
) {
  const operation = `${request.method} ${request.path}`;
  // An error with a success status means that the response body was cut off.
  if (!error.response || error.response.status < 300) {
    return new ConnectionError(`${operation}: ${error.message}`);
  }
  const { status, data } = error.response;
  return new ApiError(
    status,
    data?.code ?? data?.error ?? null,
    `${operation}: ${data?.message ?? error.message}`,
  );
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const instance = axios.create({ baseURL: options.serverUrl, adapter: options.httpAdapter });

  async function sendRequest<Body>(request: HttpRequest): Promise<Body> {
    const { timeoutMs = REQUEST_TIMEOUT_MS, onUploadProgress } = request;
    const startTime = Date.now();
    try {
      const response = await runWithInactivityTimeout(
        timeoutMs,
        [options.signal, request.signal],
        (signal, restartTimer) =>
          instance.request<Body>({
            method: request.method,
            url: request.path,
            params: request.query,
            data: request.body,
            headers: request.headers,
            signal,
            onUploadProgress:
              onUploadProgress &&
              (event => {
                restartTimer();
                onUploadProgress(event.progress ?? 0);
              }),
          }),
      );
      // axios leaves a body that is not JSON, such as a proxy's page, as a string.
      if (typeof response.data === 'string' && response.data !== '') {
        throw new ConnectionError(`${request.method} ${request.path}: the body is not JSON`);
      }
      const dateHeader: unknown = response.headers.date;
      if (typeof dateHeader === 'string') options.onServerDate?.(dateHeader, startTime);
      return response.data;
    } catch (error) {
      throw isAxiosError<ErrorBody>(error) ? convertAxiosError(error, request) : error;
    }
  }

  return { sendRequest };
}
