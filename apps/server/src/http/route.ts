import type { Endpoint } from '@bedside/contract/endpoint';
import type { z } from 'zod';
import type { Policy } from '../access/policy.ts';
import { type CallerContext, type Context, transact } from '../context.ts';

/** The handler of an endpoint whose output is `nothing` need not return a value. */
type Reply<Output> = Output extends Record<string, never> ? unknown : Output;

type Handler<E extends Endpoint, Ctx> = (
  ctx: Ctx,
  input: z.output<E['input']>,
) => Promise<Reply<z.input<E['output']>>>;

export type Route = { endpoint: Endpoint; bypassesReadQueue?: true } & (
  | { policy: Policy; handle: Handler<Endpoint, CallerContext> }
  | { policy: 'public'; handle: Handler<Endpoint, Context> }
);

/**
 * A route outside any transaction: a read, or work that waits on another system. Before any handler
 * runs, a `patientId` or `unitId` at the top of its input has been checked against the caller's access.
 */
export function query<E extends Endpoint>(
  endpoint: E,
  policy: Policy,
  handle: Handler<E, CallerContext>,
): Route {
  return { endpoint, policy, handle };
}

/** A route whose handler is one transaction. */
export function command<E extends Endpoint>(
  endpoint: E,
  policy: Policy,
  handle: Handler<E, CallerContext>,
): Route {
  return query(endpoint, policy, ({ services, caller }, input) =>
    transact(services, (ctx) => handle({ ...ctx, caller }, input)),
  );
}

export function publicQuery<E extends Endpoint>(endpoint: E, handle: Handler<E, Context>): Route {
  return { endpoint, policy: 'public', handle };
}

/** For a GET route that must not wait behind routine reads, or that is slow enough to hold them up. */
export function bypassReadQueue(route: Route): Route {
  return { ...route, bypassesReadQueue: true };
}
