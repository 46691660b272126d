import type { Id } from '@bedside/clinical/fields';
import { oauth } from '@bedside/contract/sign-in';
import * as oidc from 'openid-client';
import type { Context } from '../../context.ts';
import { Problem } from '../../problem.ts';

const CLIENT_SECRET = 'identity provider secret';
const HANDOVER = 'sign-in handover';
const HANDOVER_SECONDS = 600;
const PROVIDER_TIMEOUT_SECONDS = 8;
const PROVIDER_CLOCK_SKEW_SECONDS = 15;

export interface IdentityProviderSettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
}

/** A sign-in that is with the provider. It travels sealed in `state`, so any node can finish it. */
export interface Handover {
  facilityId: Id;
  /** The app's own authorization request. */
  request: Record<string, string> & { redirect_uri: string; state: string };
  verifier: string;
  nonce: string;
  /** In the machine's own epoch seconds, since it is compared with the provider's. */
  startedAt: number;
}

export async function saveIdentityProvider(
  ctx: Context,
  facilityId: Id,
  { issuer, clientId, clientSecret }: IdentityProviderSettings,
): Promise<void> {
  const provider = {
    issuer,
    clientId,
    sealedClientSecret: await ctx.services.secrets.seal(CLIENT_SECRET, clientSecret),
  };
  await ctx.db
    .insertInto('identityProviders')
    .values({ facilityId, ...provider })
    .onConflict((conflict) => conflict.column('facilityId').doUpdateSet(provider))
    .execute();
}

async function discover(ctx: Context, facilityId: Id): Promise<oidc.Configuration> {
  const provider = await ctx.db
    .selectFrom('identityProviders')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .executeTakeFirstOrThrow();
  const secret = await ctx.services.secrets.unseal(CLIENT_SECRET, provider.sealedClientSecret);
  const issuer = new URL(provider.issuer);
  // A provider without TLS is accepted only by a server that has none itself.
  const isPlainHttp = issuer.protocol === 'http:' && ctx.services.publicUrl.startsWith('http:');
  return oidc.discovery(issuer, provider.clientId, undefined, oidc.ClientSecretBasic(secret), {
    timeout: PROVIDER_TIMEOUT_SECONDS,
    execute: isPlainHttp ? [oidc.allowInsecureRequests] : [],
  });
}

export async function startHandover(
  ctx: Context,
  facilityId: Id,
  request: Handover['request'],
): Promise<URL> {
  const verifier = oidc.randomPKCECodeVerifier();
  const nonce = oidc.randomNonce();
  const handover: Handover = { facilityId, request, verifier, nonce, startedAt: Date.now() / 1000 };
  return oidc.buildAuthorizationUrl(await discover(ctx, facilityId), {
    redirect_uri: ctx.services.publicUrl + oauth.callbackPath,
    scope: 'openid',
    // Handhelds are shared, so the provider's cookie must never answer for the next person.
    prompt: 'login',
    // Obliges the provider to say, in auth_time, when the person really signed in.
    max_age: '0',
    code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
    nonce,
    state: await ctx.services.secrets.seal(HANDOVER, JSON.stringify(handover)),
  });
}

export async function readHandover(ctx: Context, callback: URL): Promise<Handover> {
  const handover = await ctx.services.secrets.unseal(HANDOVER, callback.searchParams.get('state') ?? '').then(
    (json) => JSON.parse(json) as Handover,
    () => null,
  );
  if (!handover || Date.now() / 1000 > handover.startedAt + HANDOVER_SECONDS) {
    throw new Problem('invalid', 'This sign-in has lapsed. Close this page and start again in the app.');
  }
  return handover;
}

/** The subject who has just proved who they are, or null if the provider refused or did not ask them. */
export async function finishHandover(
  ctx: Context,
  handover: Handover,
  callback: URL,
): Promise<string | null> {
  if (callback.searchParams.has('error')) return null;
  const tokens = await oidc.authorizationCodeGrant(await discover(ctx, handover.facilityId), callback, {
    pkceCodeVerifier: handover.verifier,
    expectedNonce: handover.nonce,
    // Unsealing it has already shown that the state is ours.
    expectedState: callback.searchParams.get('state') ?? '',
  });
  const claims = tokens.claims();
  const wasAsked = (claims?.auth_time ?? 0) >= handover.startedAt - PROVIDER_CLOCK_SKEW_SECONDS;
  return claims && wasAsked ? claims.sub : null;
}
