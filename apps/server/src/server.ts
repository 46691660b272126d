import type { FastifyInstance } from 'fastify';
import type { Services } from './context.ts';
import { createHttpApp, type HttpSettings } from './http/app.ts';
import { closeServices, openServices, type ServiceDeps } from './services.ts';
import { sweepOnce, sweepUntilStopped } from './sweeps.ts';

const SWEEP_EVERY_MS = 2000;

export type ServerDeps = ServiceDeps & HttpSettings;

export interface FacilityServer {
  http: FastifyInstance;
  services: Services;
  /** Acts once on every deadline that has passed. */
  sweep: () => Promise<void>;
  /** Keeps doing so until the server closes. */
  startSweeping: (everyMs?: number) => void;
  /** Finishes the work in hand, then lets go of everything. */
  close: () => Promise<void>;
}

export async function createServer(deps: ServerDeps): Promise<FacilityServer> {
  const shutdown = new AbortController();
  const services = await openServices(deps, shutdown.signal);
  const http = await createHttpApp(services, deps);
  let sweeping: Promise<void> | undefined;
  return {
    http,
    services,
    sweep: () => sweepOnce(services),
    startSweeping: (everyMs = SWEEP_EVERY_MS) => {
      sweeping ??= sweepUntilStopped(services, everyMs);
    },
    close: async () => {
      shutdown.abort();
      await Promise.all([http.close(), sweeping]);
      await closeServices(services);
    },
  };
}
