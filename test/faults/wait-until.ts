import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Polls until `getResult` is truthy. Only the run's overall timeout bounds it. */
export async function waitUntil<Result>(
  getResult: () => Result | false | undefined | Promise<Result | false | undefined>,
): Promise<Result> {
  for (;;) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
}
