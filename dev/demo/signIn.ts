import { createHash, randomBytes } from 'node:crypto';
import type * as Schema from '../../src/networking/generated/api';

export const OAUTH_CLIENT = {
  client_id: 'doseline-app',
  redirect_uri: 'com.doseline.mobile:/oauth/callback',
};

export function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

/** Runs the app's code flow with PKCE through the hosted form, without a browser. */
export async function signIn(
  serverUrl: string,
  { email, password }: { email: string; password: string },
): Promise<Schema.TokenResponse> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    ...OAUTH_CLIENT,
    response_type: 'code',
    state: randomBytes(16).toString('base64url'),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const formResponse = await postForm(`${serverUrl}/auth/authorize?${query.toString()}`, {
    email,
    password,
  });
  const location = formResponse.headers.get('Location');
  const code = location && new URL(location).searchParams.get('code');
  if (!code) throw new Error(`sign-in of ${email} returned ${formResponse.status} without a code`);

  const tokenResponse = await postForm(`${serverUrl}/auth/token`, {
    ...OAUTH_CLIENT,
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
  } satisfies Schema.TokenRequest);
  if (!tokenResponse.ok)
    throw new Error(`code exchange of ${email} returned ${tokenResponse.status}`);
  return (await tokenResponse.json()) as Schema.TokenResponse;
}
