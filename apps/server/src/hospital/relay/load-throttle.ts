import { type EventLoopUtilization, performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const BUSY_UTILIZATION = 0.5;
const PAUSE_MS = 200;

/** The returned function pauses, and resolves to true, if the event loop has been busy since its last call. */
export function createLoadThrottle(): () => Promise<boolean> {
  let lastSample: EventLoopUtilization | undefined;
  return async () => {
    const isBusy =
      lastSample !== undefined && performance.eventLoopUtilization(lastSample).utilization > BUSY_UTILIZATION;
    lastSample = performance.eventLoopUtilization();
    if (isBusy) await sleep(PAUSE_MS);
    return isBusy;
  };
}
