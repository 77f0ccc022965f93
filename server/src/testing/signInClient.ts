import { hash, randomUUID } from 'node:crypto';
import { generateSecret } from '../http/secrets.js';
import { createApiClient } from './apiClient.js';
import { createTestOrganization } from './organizationFactory.js';
import type { TestServer } from './testServer.js';

type Fields = Record<string, string>;

interface Credentials {
  email: string;
  password: string;
}

export const APP_CLIENT = {
  client_id: 'doseline-app',
  redirect_uri: 'com.doseline.mobile:/oauth/callback',
};

/** Creates an organisation and, through the platform API, a user with a password. */
export async function createAccount(server: TestServer, overrides: object = {}) {
  const organization = await createTestOrganization(server);
  const userId = randomUUID();
  const userPath = `/platform/users/${userId}`;
  const profile = { email: `${userId}@example.com`, displayName: 'Dana Weber', role: 'technician' };
  const input = { ...profile, password: generateSecret(), ...overrides };
  await organization.platformClient.put(userPath, input);
  return {
    ...organization,
    ...input,
    userId,
    updateUser: (fields: object) =>
      organization.platformClient.put(userPath, { ...profile, ...fields }),
    /** Returns the link's path and query. */
    async createPasswordLink() {
      const response = await organization.platformClient.post(`${userPath}/password-link`);
      return (response.body as { url: string }).url.slice(server.config.publicUrl.length);
    },
  };
}

/** Performs the steps of the authorization code flow as a browser without cookies and the app do. */
export function createSignInClient(baseUrl: string, headers: Fields = {}) {
  const apiClient = createApiClient(baseUrl);
  const codeVerifier = generateSecret();
  const parameters = {
    ...APP_CLIENT,
    response_type: 'code',
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
  };

  function postForm(path: string, fields: Fields) {
    return apiClient.post(path, new URLSearchParams(fields).toString(), {
      ...headers,
      'Content-Type': 'application/x-www-form-urlencoded',
    });
  }

  function openSignInPage(overrides: Fields = {}) {
    const query = new URLSearchParams({ ...parameters, ...overrides });
    return apiClient.get(`/auth/authorize?${query.toString()}`);
  }

  function submitCredentials({ email, password }: Credentials, overrides: Fields = {}) {
    return postForm('/auth/authorize', { ...parameters, email, password, ...overrides });
  }

  async function requestCode(credentials: Credentials) {
    const response = await submitCredentials(credentials);
    const location = response.headers.get('Location');
    const code = location && new URL(location).searchParams.get('code');
    if (!code) throw new Error(`POST /auth/authorize returned status ${response.status}, no code`);
    return code;
  }

  function exchangeCode(code: string, overrides: Fields = {}) {
    const grant = { grant_type: 'authorization_code', code, code_verifier: codeVerifier };
    return postForm('/auth/token', { ...APP_CLIENT, ...grant, ...overrides });
  }

  return {
    codeVerifier,
    postForm,
    openSignInPage,
    submitCredentials,
    requestCode,
    exchangeCode,
    signIn: async (credentials: Credentials) =>
      (await exchangeCode(await requestCode(credentials))).body,
    refreshTokens: ({ refresh_token }: { refresh_token: string }) =>
      postForm('/auth/refresh', { ...APP_CLIENT, grant_type: 'refresh_token', refresh_token }),
    getCurrentUser: ({ access_token }: { access_token: string }) =>
      createApiClient(baseUrl, access_token).get('/me'),
  };
}
