import { performance } from 'node:perf_hooks';
import { afterEach, expect, test, vi } from 'vitest';
import { createLoadThrottle } from './load-throttle.ts';

afterEach(() => vi.restoreAllMocks());

test.for([
  [0.2, false],
  [0.9, true],
])('at an event loop utilization of %s, busy is %s', async ([utilization, isBusy]) => {
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ idle: 1, active: 1, utilization });
  const waitIfBusy = createLoadThrottle();
  await waitIfBusy();

  expect(await waitIfBusy()).toBe(isBusy);
});
