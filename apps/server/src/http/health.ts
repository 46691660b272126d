import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../context.ts';

/** `/health` says that the process runs. `/ready` says that a load balancer may send it work. */
export function serveHealth(app: FastifyInstance, { db, stopping }: Services): void {
  const options = { config: { access: 'public', rateLimit: false }, schema: { hide: true } } as const;
  app.get('/health', options, () => ({ status: 'up' }));
  app.get('/ready', options, async (_, reply) => {
    const hasDatabase = await sql`select 1`.execute(db).then(Boolean, () => false);
    const status = stopping.aborted ? 'stopping' : hasDatabase ? 'ready' : 'no-database';
    return reply.status(status === 'ready' ? 200 : 503).send({ status });
  });
}
