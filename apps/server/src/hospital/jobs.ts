import { setTimeout as sleep } from 'node:timers/promises';
import { type Instant, toInstant } from '@bedside/clinical/time';
import type { Services } from '../context.ts';
import type { HospitalFailure } from './client/failure.ts';

const FIRST_WAIT_MS = 4000;
const LOOK_AGAIN_MS = 1000;

export function addMs(instant: Instant, ms: number): Instant {
  return toInstant(Date.parse(instant) + ms);
}

/** Doubles with each attempt, and is spread so that a recovering hospital is not asked everything at once. */
export function backOffMs(attempts: number, longestMs: number, { traits }: HospitalFailure): number {
  const doubled = Math.min(FIRST_WAIT_MS * 2 ** (attempts - 1), longestMs);
  return Math.max(doubled * (1 - Math.random() / 4), traits.waitMs ?? 0);
}

interface Queue<Job> {
  atOnce: number;
  /** Leases up to this many jobs that are due. */
  claim: (count: number) => Promise<Job[]>;
  work: (job: Job) => Promise<unknown>;
}

/** Works until nothing is due. One slow job does not hold up those that fall due meanwhile. */
export async function drain<Job>(
  { stopping, log }: Services,
  { atOnce, claim, work }: Queue<Job>,
): Promise<void> {
  const running = new Set<Promise<unknown>>();
  try {
    while (!stopping.aborted) {
      const wasIdle = running.size === 0;
      const jobs = running.size < atOnce ? await claim(atOnce - running.size) : [];
      if (wasIdle && jobs.length === 0) return;
      for (const job of jobs) {
        const task: Promise<unknown> = work(job)
          .catch((err: unknown) => log.error({ err }, 'hospital job failed'))
          .finally(() => running.delete(task));
        running.add(task);
      }
      if (running.size > 0) await Promise.race([...running, sleep(LOOK_AGAIN_MS, undefined, { ref: false })]);
    }
  } finally {
    await Promise.all(running);
  }
}
