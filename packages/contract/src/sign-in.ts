import { idSchema, text } from '@bedside/clinical/fields';
import { plainCode } from '@bedside/clinical/identification';
import { roleSchema } from '@bedside/clinical/staff';
import { instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';

/** OAuth 2.0, authorization code with PKCE. The authorization request also takes `facility`, its code. */
export const oauth = {
  clientId: 'bedside',
  authorizePath: '/oauth/authorize',
  tokenPath: '/oauth/token',
  /** Where the hospital's identity provider sends the browser back to. */
  callbackPath: '/oauth/callback',
  /** The app's redirect URI is `bedside://signed-in` on a phone and `/signed-in` in a browser. */
  appScheme: 'bedside',
  redirectPath: 'signed-in',
} as const;

export const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
  refresh_token: z.string(),
  /** Uploads this sign-in's queued facts and its sign-out, even after it ends, and can read nothing. */
  upload_grant: z.string(),
  session_expires_at: instantSchema,
  user: z.object({ id: idSchema, displayName: z.string(), role: roleSchema }),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

export const findFacility = endpoint({
  method: 'GET',
  path: '/api/facilities/:code',
  summary: 'Check a facility code and its licence before signing in.',
  input: z.object({ code: text(32) }),
  output: z.object({ code: z.string(), name: z.string(), isLicensed: z.boolean() }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/api/sign-out',
  summary: 'End this sign-in. Its queued facts can still be uploaded.',
  input: nothing,
  output: nothing,
});

export const uploadSignOut = endpoint({
  method: 'POST',
  path: '/api/sign-out/upload',
  summary: 'End the sign-in of this upload grant, for a phone that has already erased its other tokens.',
  input: nothing,
  output: nothing,
});

/** Plain HTTP is acceptable only where nothing leaves the machine. */
export function isSafeAddress(url: string): boolean {
  return /^https:\/\/|^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/i.test(url);
}

/** Where a phone belongs. */
export interface Setup {
  serverUrl: string;
  facilityCode: string;
}

const SETUP_PREFIX = 'BEDSIDE-SETUP';

/** What Admin shows as a QR code, for a new phone to scan. It holds no secret. */
export function writeSetupCode({ serverUrl, facilityCode }: Setup): string {
  return [SETUP_PREFIX, serverUrl, facilityCode].join(' ');
}

export function readSetupCode(code: string): Setup | null {
  const [prefix, serverUrl, facilityCode] = plainCode(code).split(' ');
  return prefix === SETUP_PREFIX && serverUrl && facilityCode ? { serverUrl, facilityCode } : null;
}
