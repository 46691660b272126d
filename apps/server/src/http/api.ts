import { memoizeByReference } from '@bedside/clinical/memoize';
import { type Endpoint, pathFields } from '@bedside/contract/endpoint';
import { problemSchema } from '@bedside/contract/problem';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { authenticate, signedOut } from '../access/authenticate.ts';
import { requirePatient, requirePolicy, requireUnit } from '../access/policy.ts';
import { type Caller, outsideTransaction, type Services } from '../context.ts';
import { Problem } from '../problem.ts';
import type { Route } from './route.ts';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Where each field of the input travels, for the OpenAPI document. */
function describe(endpoint: Endpoint, isPublic: boolean): FastifySchema {
  const inPath = pathFields(endpoint);
  const fields = Object.groupBy(Object.entries<z.ZodType>(endpoint.input.shape), ([name]) =>
    inPath.includes(name) ? 'params' : endpoint.method === 'GET' ? 'querystring' : 'body',
  );
  return {
    summary: endpoint.summary,
    security: isPublic ? [] : [{ token: [] }],
    ...Object.fromEntries(
      Object.entries(fields).map(([part, own]) => [part, z.object(Object.fromEntries(own))]),
    ),
    response: { 200: endpoint.output, default: problemSchema },
  };
}

/** Runs before the body is read, so that a stranger's costs nothing. */
async function admit(services: Services, { policy }: Route, request: FastifyRequest): Promise<void> {
  if (policy === 'public') return;
  const ctx = outsideTransaction(services);
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  request.caller = await authenticate(ctx, token, policy === 'uploader' ? 'upload' : 'access');
  requirePolicy({ ...ctx, caller: request.caller }, policy);
}

async function answer(services: Services, route: Route, request: FastifyRequest): Promise<unknown> {
  const { caller, query, body, params } = request;
  const input = route.endpoint.input.parse(
    Object.assign({}, request.method === 'POST' ? body : query, params),
  );
  if (route.policy === 'public') return route.handle(outsideTransaction(services), input);
  if (!caller) throw signedOut();
  const ctx = { ...outsideTransaction(services), caller };
  if (typeof input.patientId === 'string') await requirePatient(ctx, input.patientId);
  if (typeof input.unitId === 'string') await requireUnit(ctx, input.unitId);
  return route.handle(ctx, input);
}

function answerFromQueue(services: Services, route: Route, request: FastifyRequest): Promise<unknown> {
  return services.limitReads(() => {
    // A phone retries after its timeout, so answering abandoned requests would keep an overload going.
    if (request.socket.destroyed)
      throw new Problem('too-many-requests', 'The connection closed while the request waited.');
    return answer(services, route, request);
  });
}

const compileSchema = memoizeByReference((schema: z.ZodType) => z.compile(schema));

/** Parsing a reply drops whatever the contract does not name. A schema is compiled on its first use. */
function createSerializer(schema: z.ZodType): (reply: unknown) => string {
  return (reply) => JSON.stringify(compileSchema(schema).parse(reply));
}

export function serveApi(app: FastifyInstance, services: Services): void {
  for (const route of services.features.flatMap((feature) => feature.routes ?? [])) {
    const isRoutineRead = route.endpoint.method === 'GET' && !route.bypassesReadQueue;
    const respond = isRoutineRead ? answerFromQueue : answer;
    app.route({
      method: route.endpoint.method,
      url: route.endpoint.path,
      config: { access: route.policy },
      schema: describe(route.endpoint, route.policy === 'public'),
      // `answer` checks the input whole, since its rules can span the path and the body.
      validatorCompiler: () => () => true,
      serializerCompiler: ({ schema }) => createSerializer(schema as z.ZodType),
      onRequest: (request) => admit(services, route, request),
      handler: async (request) => (await respond(services, route, request)) ?? {},
    });
  }
}
