import { hash } from 'node:crypto';
import type { Id } from '@bedside/clinical/fields';
import { oauth, type TokenResponse } from '@bedside/contract/sign-in';
import OAuth2Server from '@node-oauth/oauth2-server';
import { type Services, transact } from '../../context.ts';
import { refreshSession, startSession } from './sessions.ts';

const CODE_SECONDS = 60;

/** What the library carries from a grant to `saveToken`: who signed in, or their rotated tokens. */
type Grantee = { userId: Id } | { tokens: TokenResponse };

type Model = Omit<OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel, 'getAccessToken'>;

function digest(code: string): string {
  return hash('sha256', code);
}

function createModel(services: Services, client: OAuth2Server.Client): Model {
  const { db } = services;
  return {
    getClient: (clientId) => Promise.resolve(clientId === client.id && client),

    saveAuthorizationCode: async (code, _, user) => {
      const { redirectUri, codeChallenge = '' } = code;
      const row = {
        redirectUri,
        codeChallenge,
        userId: user.userId as Id,
        expiresAt: code.expiresAt.toISOString(),
      };
      await db.deleteFrom('authorizationCodes').where('expiresAt', '<', new Date().toISOString()).execute();
      await db
        .insertInto('authorizationCodes')
        .values({ ...row, digest: digest(code.authorizationCode) })
        .execute();
      return { ...code, client, user };
    },

    // Reading a code spends it, so of two requests that race only one gets it.
    getAuthorizationCode: async (authorizationCode) => {
      const row = await db
        .deleteFrom('authorizationCodes')
        .where('digest', '=', digest(authorizationCode))
        .returningAll()
        .executeTakeFirst();
      if (!row) return null;
      const user: Grantee = { userId: row.userId };
      return {
        ...row,
        authorizationCode,
        codeChallengeMethod: 'S256',
        expiresAt: new Date(row.expiresAt),
        client,
        user,
      };
    },
    revokeAuthorizationCode: () => Promise.resolve(true),

    // Reading a refresh token rotates it, for the same reason.
    getRefreshToken: async (refreshToken) => {
      const tokens = await transact(services, (ctx) => refreshSession(ctx, refreshToken));
      return tokens && { refreshToken, client, user: { tokens } satisfies Grantee };
    },
    revokeToken: () => Promise.resolve(true),

    saveToken: async (_token, _client, user) => {
      const grantee = user as Grantee;
      const tokens =
        'tokens' in grantee
          ? grantee.tokens
          : await transact(services, (ctx) => startSession(ctx, grantee.userId));
      return { tokens, accessToken: tokens.access_token, client, user };
    },
  };
}

export function createOAuthServer(services: Services, redirectUris: string[]): OAuth2Server {
  const client = { id: oauth.clientId, redirectUris, grants: ['authorization_code', 'refresh_token'] };
  return new OAuth2Server({
    // `getAccessToken` is left out because requests are authenticated in access/, not by this library.
    model: createModel(services, client) as OAuth2Server.AuthorizationCodeModel & Model,
    authorizationCodeLifetime: CODE_SECONDS,
    requirePKCE: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });
}
