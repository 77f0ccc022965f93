import { randomUUID } from 'node:crypto';
import { Hono, type Context } from 'hono';
import type * as Schema from '../../../src/networking/generated/api';
import type { InMemoryData, InMemorySession } from '../data';
import { findById } from '../http';
import { renderSignInForm } from '../signInPage';

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

async function readFormFields(context: Context): Promise<Partial<Record<string, string>>> {
  return Object.fromEntries(new URLSearchParams(await context.req.text()));
}

/** The code flow without its protections: no PKCE check, redirect allowlist or token rotation. */
export function createSignInRoutes(data: InMemoryData) {
  function issueTokens(context: Context, session: InMemorySession | undefined) {
    if (!session) return context.json({ error: 'invalid_grant' } satisfies Schema.OAuthError, 400);
    if (findById(data.users, 'user', session.userId).disabled) {
      return context.json({ error: 'access_denied' } satisfies Schema.OAuthError, 403);
    }
    session.authorizationCode = null;
    session.accessToken = randomUUID();
    return context.json({
      access_token: session.accessToken,
      token_type: 'Bearer',
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      refresh_token: session.refreshToken,
    } satisfies Schema.TokenResponse);
  }

  return new Hono()
    .get('/authorize', context => context.html(renderSignInForm()))
    .post('/authorize', async context => {
      const { email = '', password } = await readFormFields(context);
      const user = data.users.find(candidate => candidate.email === email.trim().toLowerCase());
      if (!user || user.password !== password) {
        return context.html(renderSignInForm('Account not found or no access'), 401);
      }
      const code = randomUUID();
      data.sessions.push({
        userId: user.id,
        authorizationCode: code,
        accessToken: null,
        refreshToken: randomUUID(),
        pushRegistration: null,
      });
      const query = new URLSearchParams({ code, state: context.req.query('state') ?? '' });
      return context.redirect(`${context.req.query('redirect_uri')}?${query.toString()}`, 303);
    })
    .post('/token', async context => {
      const { code } = await readFormFields(context);
      return issueTokens(
        context,
        data.sessions.find(session => session.authorizationCode === code),
      );
    })
    .post('/refresh', async context => {
      const fields = await readFormFields(context);
      return issueTokens(
        context,
        data.sessions.find(session => session.refreshToken === fields.refresh_token),
      );
    });
}
