import { randomUUID } from 'node:crypto';
import type { Clock } from '@bedside/server/context';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { http, HttpResponse } from 'msw';
import type { Behaviour } from './behaviours.ts';

const TOKEN_SECONDS = 570;

/** What the hospital has on file for Bedside. */
export interface Registration {
  clientId: string;
  clientSecret: string;
  keysUrl?: string;
}

export function oauthHandlers(origin: string, behaviour: Behaviour, client: Registration, clock: Clock) {
  const tokenUrl = `${origin}/oauth/token`;
  const expiries = new Map<string, number>();
  const usedAssertions = new Set<unknown>();

  const hasSecret = (request: Request) =>
    request.headers.get('authorization') === `Basic ${btoa(`${client.clientId}:${client.clientSecret}`)}`;

  const hasAssertion = async (form: URLSearchParams) => {
    if (form.get('client_assertion_type') !== 'urn:ietf:params:oauth:client-assertion-type:jwt-bearer')
      return false;
    const keys = createRemoteJWKSet(new URL(client.keysUrl ?? ''));
    const { payload } = await jwtVerify(form.get('client_assertion') ?? '', keys, {
      algorithms: ['RS384'],
      typ: 'JWT',
      issuer: client.clientId,
      subject: client.clientId,
      audience: tokenUrl,
      requiredClaims: ['jti', 'exp'],
    });
    const isReplay = usedAssertions.has(payload.jti);
    usedAssertions.add(payload.jti);
    return !isReplay && Number(payload.exp) <= Date.now() / 1000 + 300;
  };

  const handlers = [
    http.post(tokenUrl, async ({ request }) => {
      const form = new URLSearchParams(await request.text());
      const isKnown =
        behaviour.auth === 'client-secret' ? hasSecret(request) : await hasAssertion(form).catch(() => false);
      if (!isKnown || form.get('grant_type') !== 'client_credentials') {
        return HttpResponse.json({ error: 'invalid_client' }, { status: 400 });
      }
      const token = randomUUID();
      expiries.set(`Bearer ${token}`, Date.parse(clock.now()) + TOKEN_SECONDS * 1000);
      return HttpResponse.json({ access_token: token, token_type: 'bearer', expires_in: TOKEN_SECONDS });
    }),

    http.all(`${origin}/fhir/*`, ({ request }) => {
      const expiry = expiries.get(request.headers.get('authorization') ?? '') ?? 0;
      if (behaviour.auth === 'none' || expiry > Date.parse(clock.now())) return undefined;
      return new HttpResponse(null, { status: 401 });
    }),
  ];
  return { tokenUrl, handlers, revokeTokens: () => expiries.clear() };
}
