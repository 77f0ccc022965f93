import { createAuthorizer } from '../../networking/authorizer';
import { createHttpClient } from '../../networking/httpClient';
import type { Tokens } from '../../networking/publicApi';
import type { SessionContextOptions } from './sessionContext';

/**
 * Ends a closed session and its push registration on the server, without waiting for the response.
 * After a failure they expire by themselves.
 */
export function requestRevocation(
  { serverUrl, httpAdapter }: Pick<SessionContextOptions, 'serverUrl' | 'httpAdapter'>,
  tokens: Tokens,
): void {
  const client = createHttpClient({ serverUrl, httpAdapter });
  const runAuthorized = createAuthorizer({ client, initialTokens: tokens });
  runAuthorized(headers =>
    client.sendRequest({ method: 'POST', path: '/auth/sign-out', headers }),
  ).catch(() => {});
}
