import OAuth2Server from '@node-oauth/oauth2-server';
import { eq } from 'drizzle-orm';
import { matchUser } from '../../database/joins.js';
import { authorizationCodes } from '../../database/schema/auth.js';
import { users } from '../../database/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { hashSecret } from '../../http/secrets.js';
import type { VerifiedUser } from './credentials.js';
import {
  createSession,
  findRefreshGrant,
  rotateTokens,
  type IssuedTokens,
  type RefreshGrant,
} from './sessions.js';

export const CLIENT_ID = 'doseline-app';
export const GRANT_TYPES = ['authorization_code', 'refresh_token'];

const AUTHORIZATION_CODE_LIFETIME_SECONDS = 300;
const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;
/** Counted from the session's latest refresh. */
const SESSION_LIFETIME_SECONDS = 90 * 86_400;

type CompleteModel = OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel;
/** `authenticateUser` checks access tokens, so the library never calls `getAccessToken`. */
type GrantModel = Omit<CompleteModel, 'getAccessToken'>;
type PkceCode = OAuth2Server.AuthorizationCode & { codeChallenge: string };

function createAccountDisabledError(): Error {
  return new OAuth2Server.AccessDeniedError('the account is disabled');
}

function createModel({ config, database }: Dependencies): GrantModel {
  const client = {
    id: CLIENT_ID,
    grants: GRANT_TYPES,
    redirectUris: config.oauthRedirectUris,
  };
  return {
    getClient: clientId => Promise.resolve(clientId === CLIENT_ID && client),

    async saveAuthorizationCode(code: PkceCode, _client, user: VerifiedUser) {
      const { authorizationCode, redirectUri, codeChallenge, expiresAt } = code;
      const codeHash = hashSecret(authorizationCode);
      await database
        .insert(authorizationCodes)
        .values({ ...user, codeHash, redirectUri, codeChallenge, expiresAt });
      return { ...code, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const [row] = await database
        .select({ code: authorizationCodes, isUserDisabled: users.disabled })
        .from(authorizationCodes)
        .innerJoin(users, matchUser(authorizationCodes))
        .where(eq(authorizationCodes.codeHash, hashSecret(authorizationCode)));
      if (!row) return undefined;
      if (row.isUserDisabled) throw createAccountDisabledError();
      const { orgId, userId, credentialVersion, ...code } = row.code;
      const user: VerifiedUser = { orgId, userId, credentialVersion };
      return { ...code, authorizationCode, codeChallengeMethod: 'S256', client, user };
    },

    async revokeAuthorizationCode({ authorizationCode }) {
      const { rowCount } = await database
        .delete(authorizationCodes)
        .where(eq(authorizationCodes.codeHash, hashSecret(authorizationCode)));
      return rowCount === 1;
    },

    async getRefreshToken(refreshToken) {
      const grant = await findRefreshGrant(database, refreshToken);
      if (!grant) return undefined;
      if (grant.isUserDisabled) throw createAccountDisabledError();
      return { refreshToken, refreshTokenExpiresAt: grant.expiresAt, client, user: grant };
    },

    // `saveToken` supersedes the old refresh token in the transaction that stores the new one.
    revokeToken: () => Promise.resolve(true),

    async saveToken(tokens: IssuedTokens, _client, user: VerifiedUser | RefreshGrant) {
      const isSaved =
        'sessionId' in user
          ? await rotateTokens(database, user, tokens)
          : await createSession(database, user, tokens);
      if (!isSaved) throw new OAuth2Server.InvalidGrantError('the grant is revoked');
      return { ...tokens, client, user };
    },
  };
}

export function createOAuthServer(dependencies: Dependencies): OAuth2Server {
  return new OAuth2Server({
    model: createModel(dependencies) as CompleteModel,
    requirePKCE: true,
    // PKCE binds the response to its request, which makes `state` optional.
    allowEmptyState: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
    authorizationCodeLifetime: AUTHORIZATION_CODE_LIFETIME_SECONDS,
    accessTokenLifetime: ACCESS_TOKEN_LIFETIME_SECONDS,
    refreshTokenLifetime: SESSION_LIFETIME_SECONDS,
  });
}
