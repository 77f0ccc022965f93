import { ApiError, ConnectionError, isRejection, isRequestError } from '../../networking/errors';
import { createHttpClient } from '../../networking/httpClient';
import {
  checkServerHealth,
  createAuthorizationRequest,
  exchangeAuthorizationCode,
} from '../../networking/publicApi';
import type { Credentials } from './credentialStorage';
import type { SessionContextOptions } from './sessionContext';

export type SignInFailure = 'noConnection' | 'noAccess' | 'unexpectedError';

type SignInOptions = Pick<SessionContextOptions, 'device' | 'serverUrl' | 'httpAdapter'>;

/** Runs the hosted sign-in. Resolves with null when the user closes the browser. */
export async function requestCredentials({
  device,
  serverUrl,
  httpAdapter,
}: SignInOptions): Promise<Credentials | null> {
  const client = createHttpClient({ serverUrl, httpAdapter });
  // The browser reports an unreachable page as a cancellation.
  if (!(await checkServerHealth(client))) {
    throw new ConnectionError(`${serverUrl}/health did not answer`);
  }
  const grant = await device.signInBrowser.requestAuthorization(
    createAuthorizationRequest(serverUrl),
  );
  return grant && exchangeAuthorizationCode(client, grant);
}

export function classifySignInError(error: unknown): SignInFailure {
  if (error instanceof ApiError && error.status === 403) return 'noAccess';
  return isRequestError(error) && !isRejection(error) ? 'noConnection' : 'unexpectedError';
}
