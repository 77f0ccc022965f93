import { createSingleFlight } from '../utils/singleFlight';
import { ApiError, isRejection } from './errors';
import type { HttpClient } from './httpClient';
import { createAuthorizationHeaders, exchangeRefreshToken, type Tokens } from './publicApi';

/** Calls `sendRequest` with the Authorization header. After a 401, refreshes and calls it once more. */
export type Authorizer = <Result>(
  sendRequest: (headers: Record<string, string>) => Promise<Result>,
) => Promise<Result>;

interface AuthorizerOptions {
  client: HttpClient;
  initialTokens: Tokens;
  saveTokens?: (tokens: Tokens) => Promise<void>;
  /** Not called for a timeout, 429 or 5xx, which keep the session. */
  onRefreshRejected?: () => void;
}

export function createAuthorizer(options: AuthorizerOptions): Authorizer {
  let tokens = options.initialTokens;

  const refreshTokens = createSingleFlight(async () => {
    try {
      const newTokens = await exchangeRefreshToken(options.client, tokens.refreshToken);
      // Saved before use: the server revokes a session whose stored token is two rotations old.
      await options.saveTokens?.(newTokens);
      tokens = newTokens;
    } catch (error) {
      if (isRejection(error)) options.onRefreshRejected?.();
      throw error;
    }
  });

  return async sendRequest => {
    const sentTokens = tokens;
    try {
      return await sendRequest(createAuthorizationHeaders(sentTokens));
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      if (tokens === sentTokens) await refreshTokens();
      return sendRequest(createAuthorizationHeaders(tokens));
    }
  };
}
