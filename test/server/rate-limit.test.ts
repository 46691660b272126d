import { getMonitoring } from '@bedside/contract/monitoring';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../support/server-test.ts';

const REQUESTS_PER_MINUTE = 3000;

test('a user who exceeds the rate limit does not block a colleague at the same address', async ({ ward }) => {
  // The limiter reads `Date.now`, and its window must not expire on a slow machine.
  const dateNow = vi.spyOn(Date, 'now').mockReturnValue(Date.now());
  onTestFinished(() => dateNow.mockRestore());
  for (let count = 0; count < REQUESTS_PER_MINUTE; count += 10)
    await Promise.all(Array.from({ length: 10 }, () => ward.as('nurse').call(getMonitoring, {})));
  await expect(ward.as('nurse').call(getMonitoring, {})).rejects.toMatchObject({ status: 429 });
  expect(await ward.as('colleague').call(getMonitoring, {})).toEqual({ sentryDsn: null });
});
