import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../testing/apiClient.js';
import { createAccount, createSignInClient } from '../../../testing/signInClient.js';
import { startTestServer } from '../../../testing/testServer.js';

const REDIRECT_URIS = ['com.doseline.mobile:/oauth/callback', 'http://localhost:5173/callback'];
const MARKUP = '"><script>alert(1)</script>';

const server = await startTestServer({ OAUTH_REDIRECT_URIS: REDIRECT_URIS.join(',') });
const client = createSignInClient(server.url);

describe('GET /auth/authorize', () => {
  it('allows no script and no foreign frame, but every redirect URI', async () => {
    const response = await client.openSignInPage();

    expect(response.headers.get('Content-Security-Policy').split('; ')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "frame-ancestors 'self'",
        "form-action 'self' com.doseline.mobile: http://localhost:5173",
      ]),
    );
  });

  it('refers only to assets that the server has', async () => {
    const assetClient = createApiClient(`${server.url}/auth/assets/`);
    const page = await client.openSignInPage();
    const stylesheet = await assetClient.get('hostedPage.css');
    const matches = `${page.bytes}${stylesheet.bytes}`.matchAll(/(?:"assets\/|url\(')([^"']+)/g);
    const fileNames = new Set([...matches].map(match => match[1]));

    const responses = await Promise.all([...fileNames].map(name => assetClient.get(name)));

    expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200]);
  });

  it.each([
    ['redirect_uri', 'https://other.example/callback'],
    ['redirect_uri', `${REDIRECT_URIS[0]}/other`],
    ['client_id', 'other-app'],
    ['response_type', 'token'],
    ['code_challenge', ''],
    ['code_challenge_method', 'plain'],
    ['state', 'a\0b'],
  ])('shows no form, and names the parameter, when %s is %j', async (name, value) => {
    const response = await client.openSignInPage({ [name]: value });

    expect(response.status).toBe(400);
    expect(response.bytes.toString()).toContain(name);
    expect(response.bytes.toString()).not.toContain('<form');
  });
});

describe('POST /auth/authorize', () => {
  it.each(REDIRECT_URIS)("redirects the form's fields to %s, without a cookie", async uri => {
    const { email, password } = await createAccount(server);
    const page = await client.openSignInPage({ redirect_uri: uri, state: 'abc' });
    const matches = page.bytes.toString().matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g);
    const hiddenFields = Object.fromEntries([...matches].map(match => match.slice(1)));

    const { headers } = await client.postForm('/auth/authorize', {
      ...hiddenFields,
      email,
      password,
    });

    expect(headers.get('Location').replace(/code=\w+/, 'code')).toBe(`${uri}?code&state=abc`);
    expect(headers.has('Set-Cookie')).toBe(false);
  });

  it('does not redirect to an unregistered URI', async () => {
    const response = await client.submitCredentials(await createAccount(server), {
      redirect_uri: 'https://other.example/callback',
    });

    expect(response.status).toBe(400);
  });

  it('ignores the case of the email and spaces around it', async () => {
    const { email, password } = await createAccount(server);

    const response = await client.submitCredentials({
      email: ` ${email.toUpperCase()} `,
      password,
    });

    expect(response.status).toBe(303);
  });

  it('accepts a password in either Unicode normalisation form', async () => {
    const { email, password } = await createAccount(server, { password: 'Kühlturm 2026' });

    const response = await client.submitCredentials({ email, password: password.normalize('NFD') });

    expect(response.status).toBe(303);
  });

  it.each([
    ['an enabled account', {}],
    ['a disabled account', { disabled: true }],
    ['an account without a password', { password: undefined }],
  ])('answers a wrong password for %s as it does an unknown email', async (_title, fields) => {
    const { email } = await createAccount(server, fields);
    const unknownEmail = `unknown-${email}`;

    const response = await client.submitCredentials({ email, password: 'wrong' });
    const control = await client.submitCredentials({ email: unknownEmail, password: 'wrong' });

    expect([response.status, control.status]).toEqual([401, 401]);
    expect(response.bytes.toString()).toBe(control.bytes.toString().replace(unknownEmail, email));
  });

  it('keeps the email, but not the password, after a failure', async () => {
    const { email } = await createAccount(server);

    const page = (await client.submitCredentials({ email, password: 'mistyped' })).bytes.toString();

    expect(page).toContain('The email or password is incorrect');
    expect(page).toContain(`value="${email}"`);
    expect(page).not.toContain('mistyped');
  });

  it.each([
    { email: '', password: '' },
    { email: 'a\0b@example.com', password: 'password' },
    { email: 'a@example.com', password: '\0' },
  ])('treats %j as wrong credentials', async credentials => {
    expect((await client.submitCredentials(credentials)).status).toBe(401);
  });

  it('escapes the email and the state', async () => {
    const response = await client.submitCredentials(
      { email: MARKUP, password: 'wrong' },
      { state: MARKUP },
    );

    expect(response.bytes.toString().match(/&quot;&gt;&lt;script&gt;/g)).toHaveLength(2);
    expect(response.bytes.toString()).not.toContain('<script');
  });
});
