import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { Problem } from '../problem.ts';

export const MAX_BODY_BYTES = 1024 * 1024;
const MAX_NESTING = 16;
const USER_REQUESTS_PER_MINUTE = 3000;
/** A whole hospital can share one address, so this only bounds those who have not signed in. */
const ADDRESS_REQUESTS_PER_MINUTE = 12_000;

/** Replaces the characters that PostgreSQL cannot store, so that a stray one costs nobody a record. */
function storable(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return value.toWellFormed().replaceAll('\0', '\uFFFD');
  if (typeof value !== 'object' || value === null) return value;
  if (depth > MAX_NESTING)
    throw new Problem('invalid', `A request can nest at most ${MAX_NESTING} levels deep.`);
  const fields = value as Record<string, unknown>;
  for (const key of Object.keys(fields)) fields[key] = storable(fields[key], depth + 1);
  return fields;
}

export async function limitRequests(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    hook: 'preParsing',
    timeWindow: 60_000,
    keyGenerator: ({ caller, ip }) => caller?.userId ?? ip,
    max: ({ caller }) => (caller ? USER_REQUESTS_PER_MINUTE : ADDRESS_REQUESTS_PER_MINUTE),
    errorResponseBuilder: (_, { max }) =>
      new Problem('too-many-requests', `More than ${max} requests in a minute. Try again shortly.`),
  });
  app.addHook('preValidation', ({ body, query, params }, _, done) => {
    storable([body, query, params], 0);
    done();
  });
}
