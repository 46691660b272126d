import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import { errors, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context.ts';

/** A token is good for one of these only. */
export type TokenUse = 'access' | 'refresh' | 'upload';

export interface TokenClaims extends JWTPayload {
  sub: Id;
  /** The session. */
  sid: Id;
  /** A refresh token's place in its session's rotation. */
  generation?: number;
}

export function signToken(
  ctx: Context,
  use: TokenUse,
  claims: TokenClaims,
  expiresAt: Instant | null,
): Promise<string> {
  const token = new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).setAudience(use);
  if (expiresAt) token.setExpirationTime(new Date(expiresAt));
  return token.sign(ctx.services.secrets.tokenKey);
}

/** Null for a token that is forged, expired or meant for another use. */
export async function readToken(ctx: Context, use: TokenUse, token: string): Promise<TokenClaims | null> {
  try {
    const options = { algorithms: ['HS256'], audience: use, currentDate: new Date(ctx.now) };
    return (await jwtVerify<TokenClaims>(token, ctx.services.secrets.tokenKey, options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
