import { randomUUID } from 'node:crypto';
import { calculateJwkThumbprint, exportJWK, generateKeyPair, type JWK, SignJWT } from 'jose';
import { z } from 'zod';
import type { Services } from '../../context.ts';
import type { Link } from '../../features/hospital-link/settings.ts';
import type { Secrets } from '../../secrets.ts';
import { HospitalFailure } from './failure.ts';
import { exchange, refusal } from './http.ts';

const CLIENT_SECRET = 'hospital client secret';
const PRIVATE_KEY = 'hospital signing key';
const ALGORITHM = 'RS384';

const READ =
  'Patient Encounter Location RelatedPerson AllergyIntolerance MedicationRequest Medication ServiceRequest';
const READ_AND_WRITTEN = 'MedicationAdministration Observation Specimen Practitioner';

/** Spelled out, since some servers refuse wildcards. */
const EVERY_SCOPE = [
  ...`${READ} ${READ_AND_WRITTEN}`.split(' ').map((type) => `system/${type}.read`),
  ...READ_AND_WRITTEN.split(' ').map((type) => `system/${type}.write`),
].join(' ');

export function sealClientSecret(secrets: Secrets, secret: string): Promise<string> {
  return secrets.seal(CLIENT_SECRET, secret);
}

/** The private key is made here and never leaves, so nobody has to handle it. */
export async function newSigningKey(
  secrets: Secrets,
): Promise<{ sealedPrivateKey: string; publicKey: string }> {
  const pair = await generateKeyPair(ALGORITHM, { extractable: true });
  const publicKey = await exportJWK(pair.publicKey);
  const names = { kid: await calculateJwkThumbprint(publicKey), alg: ALGORITHM, use: 'sig' };
  const privateKey = { ...(await exportJWK(pair.privateKey)), ...names };
  return {
    sealedPrivateKey: await secrets.seal(PRIVATE_KEY, JSON.stringify(privateKey)),
    publicKey: JSON.stringify({ ...publicKey, ...names }),
  };
}

/** False without a stored key, and for one that was encrypted under another SERVER_SECRET. */
export function hasUsableSigningKey(secrets: Secrets, link: Link | undefined): Promise<boolean> {
  return secrets.unseal(PRIVATE_KEY, link?.sealedPrivateKey ?? '').then(Boolean, () => false);
}

async function proofOfIdentity(
  secrets: Secrets,
  { settings: { authMethod, clientId, tokenUrl }, sealedClientSecret, sealedPrivateKey }: Link,
): Promise<{ headers?: Record<string, string>; fields?: Record<string, string> }> {
  if (authMethod === 'client-secret') {
    const pair = [clientId, await secrets.unseal(CLIENT_SECRET, sealedClientSecret ?? '')];
    return { headers: { authorization: `Basic ${btoa(pair.map(encodeURIComponent).join(':'))}` } };
  }
  const key = JSON.parse(await secrets.unseal(PRIVATE_KEY, sealedPrivateKey ?? '')) as JWK;
  const assertion = await new SignJWT({ iss: clientId, sub: clientId, aud: tokenUrl, jti: randomUUID() })
    .setProtectedHeader({ alg: ALGORITHM, typ: 'JWT', kid: key.kid })
    .setExpirationTime('4 minutes')
    .sign(key);
  const type = 'urn:ietf:params:oauth:client-assertion-type:jwt-bearer';
  return { fields: { client_assertion_type: type, client_assertion: assertion } };
}

export interface AccessToken {
  value: string;
  renewAtMs: number;
}

const grantSchema = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.coerce.number().positive().catch(300),
});

async function grantedToken({ secrets, clock, stopping }: Services, link: Link): Promise<AccessToken> {
  const { headers, fields } = await proofOfIdentity(secrets, link);
  const scope = link.settings.scope || EVERY_SCOPE;
  const askedAtMs = Date.parse(clock.now());
  const reply = await exchange(link.settings.tokenUrl, {
    method: 'POST',
    headers: { accept: 'application/json', ...headers },
    body: new URLSearchParams({ grant_type: 'client_credentials', scope, ...fields }),
    signal: stopping,
  });
  const { data: grant } = grantSchema.safeParse(reply.body);
  if (grant) return { value: grant.access_token, renewAtMs: askedAtMs + grant.expires_in * 900 };
  if (z.object({ error: z.literal('invalid_scope') }).safeParse(reply.body).success) {
    throw new HospitalFailure('scope', 'The hospital did not grant the scopes asked for.', {
      isPassing: true,
    });
  }
  throw refusal(reply.status >= 500 || reply.status === 429 ? reply : { ...reply, status: 401 }, 'a token');
}

/** The OAuth client-credentials grant, with a client secret or as SMART Backend Services has it. */
export function requestToken(services: Services, link: Link): Promise<AccessToken> {
  return grantedToken(services, link).catch((error: unknown) => {
    // Whatever became of this request, the one that needed the token was never sent.
    if (error instanceof HospitalFailure) error.traits.mayHaveArrived = false;
    throw error;
  });
}
