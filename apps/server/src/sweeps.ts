import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from './context.ts';

type Sweep = (services: Services) => Promise<void>;

function sweepsOf(services: Services): Sweep[] {
  return services.features.flatMap((feature) => feature.sweeps ?? []);
}

/** Acts once on every deadline that has passed. */
export async function sweepOnce(services: Services): Promise<void> {
  for (const sweep of sweepsOf(services)) await sweep(services);
}

/** Each sweep has a loop of its own, so that a slow hospital never delays an escalation. */
export async function sweepUntilStopped(services: Services, everyMs: number): Promise<void> {
  const { log, stopping } = services;
  await Promise.all(
    sweepsOf(services).map(async (sweep) => {
      while (!stopping.aborted) {
        await sweep(services).catch((err: unknown) => log.error({ err, sweep: sweep.name }, 'sweep failed'));
        await sleep(everyMs, undefined, { signal: stopping }).catch(() => undefined);
      }
    }),
  );
}
