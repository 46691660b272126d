import { problemStatus } from '@bedside/contract/problem';
import type { FastifyInstance } from 'fastify';
import pg from 'pg';
import { z } from 'zod';
import { outsideTransaction, type Services } from '../context.ts';
import { auditRefusal } from '../features/audit/refusals.ts';
import { describeInvalid, Problem } from '../problem.ts';
import { MAX_BODY_BYTES } from './limits.ts';

const UNIQUE_VIOLATION = '23505';
const NUMERIC_VALUE_OUT_OF_RANGE = '22003';

/** Null for an error that is the server's own fault. */
function toProblem(error: unknown): Problem | null {
  if (error instanceof Problem) return error;
  if (error instanceof z.ZodError) return new Problem('invalid', describeInvalid(error));
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
    return new Problem('conflict', 'That already exists. Refresh and try again.');
  }
  if (error instanceof pg.DatabaseError && error.code === NUMERIC_VALUE_OUT_OF_RANGE) {
    return new Problem('invalid', 'A number in the request is too large.');
  }
  if (!(error instanceof Error && 'statusCode' in error)) return null;
  if (error.statusCode === problemStatus['too-large']) {
    return new Problem('too-large', `A request can hold at most ${MAX_BODY_BYTES / 1024} KB.`);
  }
  return Number(error.statusCode) < 500 ? new Problem('invalid', error.message) : null;
}

export function answerErrors(app: FastifyInstance, services: Services): void {
  app.setNotFoundHandler(() => {
    throw new Problem('not-found', 'There is nothing at this address.');
  });

  app.setErrorHandler(async (error, { caller, method, params, routeOptions }, reply) => {
    const route = `${method} ${routeOptions.url ?? ''}`;
    if (caller) {
      const request = { route, operation: routeOptions.schema?.summary, params };
      // Fastify would send the client the message of an error that is thrown here.
      await auditRefusal({ ...outsideTransaction(services), caller }, error, request).catch((err: unknown) =>
        services.log.error({ err, route }, 'auditing a refusal failed'),
      );
    }
    const isOurReply = error instanceof Error && 'serialization' in error;
    const known = isOurReply ? null : toProblem(error);
    if (!known) services.log.error({ err: error, route }, 'request failed');
    const { code, message, field } =
      known ?? new Problem('server-error', 'The server could not do that. Try again.');
    return reply.status(problemStatus[code]).send({ code, message, field });
  });
}
