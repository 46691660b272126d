import type { Id } from '@bedside/clinical/fields';
import { oauth, type TokenResponse } from '@bedside/contract/sign-in';
import formBody from '@fastify/formbody';
import OAuth2Server from '@node-oauth/oauth2-server';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { type Context, outsideTransaction, type Services } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { auditAs } from '../audit/audit.ts';
import { facilityWithCode } from '../facility/queries.ts';
import { finishHandover, type Handover, readHandover, startHandover } from './identity-provider.ts';
import { createOAuthServer } from './oauth-server.ts';

const options = { config: { access: 'public' }, schema: { hide: true } } as const;

function backToApp(request: Handover['request'], error: 'access_denied' | 'temporarily_unavailable'): string {
  return `${request.redirect_uri}?${new URLSearchParams({ error, state: request.state }).toString()}`;
}

/** The facility's active user for a subject. Anyone else is refused, and that is audited. */
async function admitSubject(ctx: Context, facilityId: Id, subject: string | null): Promise<Id | undefined> {
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'active'])
    .where('facilityId', '=', facilityId)
    .where('authSubject', '=', subject)
    .executeTakeFirst();
  if (user?.active) return user.id;
  await auditAs(
    ctx,
    { facilityId, userId: user?.id ?? null },
    { action: 'sign-in', outcome: 'refused', detail: { subject } },
  );
  return undefined;
}

/** The app signs in against these routes, which hand over to the hospital's identity provider. */
export async function serveOAuth(
  app: FastifyInstance,
  services: Services,
  appOrigins: string[],
): Promise<void> {
  const redirectUris = [`${oauth.appScheme}:/`, services.publicUrl, ...appOrigins].map(
    (origin) => `${origin}/${oauth.redirectPath}`,
  );
  const server = createOAuthServer(services, redirectUris);
  const requestSchema = z.object({
    facility: z.string().max(32),
    response_type: z.literal('code'),
    client_id: z.literal(oauth.clientId),
    redirect_uri: z.literal(redirectUris),
    state: z.string().regex(/^[\x20-\x7e]{1,128}$/),
    code_challenge: z.base64url().length(43),
    code_challenge_method: z.literal('S256'),
  });
  await app.register(formBody);

  const providerFailed = (request: Handover['request'], err: unknown): string => {
    services.log.warn({ err }, 'the identity provider failed');
    return backToApp(request, 'temporarily_unavailable');
  };

  app.get(oauth.authorizePath, options, async ({ query }, reply) => {
    const ctx = outsideTransaction(services);
    const { facility: code, ...request } = requestSchema.parse(query);
    const facility = await facilityWithCode(ctx, code);
    try {
      return await reply.redirect((await startHandover(ctx, facility.id, request)).href);
    } catch (error) {
      return reply.redirect(providerFailed(request, error));
    }
  });

  app.get(oauth.callbackPath, options, async ({ url }, reply) => {
    const ctx = outsideTransaction(services);
    const callback = new URL(url, services.publicUrl);
    const handover = await readHandover(ctx, callback);
    let subject: string | null;
    try {
      subject = await finishHandover(ctx, handover, callback);
    } catch (error) {
      return reply.redirect(providerFailed(handover.request, error));
    }
    const userId = await admitSubject(ctx, handover.facilityId, subject);
    if (!userId) return reply.redirect(backToApp(handover.request, 'access_denied'));
    const request = new OAuth2Server.Request({ method: 'GET', headers: {}, query: handover.request });
    const response = new OAuth2Server.Response();
    await server.authorize(request, response, { authenticateHandler: { handle: () => ({ userId }) } });
    return reply.redirect(response.get('location') as string);
  });

  app.post(oauth.tokenPath, options, async ({ method, headers, body }, reply) => {
    const request = new OAuth2Server.Request({
      method,
      headers: headers as Record<string, string>,
      query: {},
      body,
    });
    try {
      const granted = await server.token(request, new OAuth2Server.Response());
      return { token_type: 'Bearer', ...(granted.tokens as TokenResponse) };
    } catch (error) {
      if (!(error instanceof OAuth2Server.OAuthError)) throw error;
      // A session that the database no longer has is a refusal too, not a failure.
      const isRefusal = error.code < 500 || ('inner' in error && error.inner instanceof Problem);
      if (!isRefusal) throw error;
      return reply
        .status(400)
        .send({ error: error.code < 500 ? error.name : 'invalid_grant', error_description: error.message });
    }
  });
}
