import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import { errors, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';

const MAX_CACHED_TOKENS = 10_000;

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

async function verifyToken(ctx: Context, use: TokenUse, token: string): Promise<TokenClaims | null> {
  try {
    const options = { algorithms: ['HS256'], audience: use, currentDate: new Date(ctx.now) };
    return (await jwtVerify<TokenClaims>(token, ctx.services.secrets.tokenKey, options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** Saves only the signature check. A token's session and user are still read on every request. */
export function createTokenCache(): LRUCache<string, TokenClaims> {
  return new LRUCache({ max: MAX_CACHED_TOKENS });
}

/** Null for a token that is forged, expired or meant for another use. */
export async function readToken(ctx: Context, use: TokenUse, token: string): Promise<TokenClaims | null> {
  const { verifiedTokens } = ctx.services;
  const cachedClaims = verifiedTokens.get(token);
  if (cachedClaims?.aud === use && Date.parse(ctx.now) < (cachedClaims.exp ?? Infinity) * 1000)
    return cachedClaims;
  const claims = await verifyToken(ctx, use, token);
  if (claims) verifiedTokens.set(token, claims);
  return claims;
}
