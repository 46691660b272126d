import { createPublicKey, generateKeyPairSync, type KeyObject } from 'node:crypto';
import { daySchema } from '@bedside/clinical/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { Problem } from '../../problem.ts';

const ALGORITHM = 'Ed25519';
const TOKEN_TYPE = 'bedside-licence+jwt';

const licenceSchema = z.object({
  facilityCode: z.string(),
  /** The origin of the facility's PUBLIC_URL. Two hospitals can choose the same facility code. */
  serverOrigin: z.string(),
  /** The last valid day, in the facility's time zone. */
  expires: daySchema,
});
export type Licence = z.infer<typeof licenceSchema>;

/** `publicKey` is the 32 raw bytes in base64url, which fit on one line of a settings file. */
export function generateSigningKey(): { privateKey: KeyObject; publicKey: string } {
  const { privateKey, publicKey } = generateKeyPairSync('ed25519');
  return { privateKey, publicKey: z.string().parse(publicKey.export({ format: 'jwk' }).x) };
}

export function signLicence(licence: Licence, privateKey: KeyObject): Promise<string> {
  return new SignJWT(licence).setProtectedHeader({ alg: ALGORITHM, typ: TOKEN_TYPE }).sign(privateKey);
}

/** Checks the signature only. `activateLicence` checks the facility and the expiry. */
export async function verifyLicence(licenceKey: string, publicKey: string): Promise<Licence> {
  const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: ALGORITHM, x: publicKey } });
  try {
    const { payload } = await jwtVerify(licenceKey, key, { algorithms: [ALGORITHM], typ: TOKEN_TYPE });
    return licenceSchema.parse(payload);
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new Problem(
      'invalid',
      'This is not a licence key from the publisher. Check that you pasted all of it.',
    );
  }
}
