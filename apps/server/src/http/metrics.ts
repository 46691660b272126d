import { hash, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Services } from '../context.ts';
import { NotPermitted } from '../problem.ts';

function isSameSecret(a: string, b: string): boolean {
  return timingSafeEqual(hash('sha256', a, 'buffer'), hash('sha256', b, 'buffer'));
}

/** Prometheus metrics. Labels hold route patterns, and never anything from a request. */
export function serveMetrics(app: FastifyInstance, { db }: Services, token: string): void {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    name: 'bedside_request_seconds',
    help: 'Time to answer a request.',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  const sockets = new Gauge({
    name: 'bedside_feed_sockets',
    help: 'Phones connected to this node.',
    registers,
  });
  const undelivered = new Gauge({
    name: 'bedside_undelivered_records',
    help: 'Records that the hospital does not have yet.',
    labelNames: ['state'],
    registers,
  });

  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    requests.observe({ method, route: routeOptions.url ?? 'none', status: statusCode }, elapsedTime / 1000);
    done();
  });

  app.get(
    '/metrics',
    { config: { access: 'checks-its-own' }, schema: { hide: true } },
    async ({ headers }, reply) => {
      if (!isSameSecret(headers.authorization ?? '', `Bearer ${token}`)) throw new NotPermitted();
      const backlog = await db
        .selectFrom('deliveries')
        .select(({ fn }) => ['syncState', fn.countAll<string>().as('count')])
        .where('syncState', '<>', 'sent')
        .groupBy('syncState')
        .execute();
      for (const state of ['pending', 'failed']) {
        undelivered.set({ state }, Number(backlog.find(({ syncState }) => syncState === state)?.count ?? 0));
      }
      sockets.set(app.websocketServer.clients.size);
      return reply.type(register.contentType).send(await register.metrics());
    },
  );
}
