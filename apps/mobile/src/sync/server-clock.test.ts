import { addMinutes } from '@bedside/clinical/time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { NOW } from '../../../../test/support/samples.ts';
import { ServerClock } from './server-clock';

function aDevice() {
  const minutes = { wall: 123_456, monotonic: 0 };
  return {
    minutes,
    clock: new ServerClock(0, {
      wallMs: () => minutes.wall * 60_000,
      monotonicMs: () => minutes.monotonic * 60_000,
    }),
  };
}

test('the time is unverified until the server answers, and then ignores a wrong device clock', () => {
  const { clock } = aDevice();
  expect(clock.isVerified).toBe(false);
  clock.set(NOW);
  expect([clock.now(), clock.isVerified]).toEqual([NOW, true]);
});

test('time asleep counts, though the monotonic clock stood still', () => {
  const { clock, minutes } = aDevice();
  clock.set(NOW);
  minutes.wall += 20;
  expect([clock.now(), clock.isVerified]).toEqual([addMinutes(NOW, 20), true]);
});

test('a device clock that is set back makes the time unverified, since it could hide time asleep', () => {
  const { clock, minutes } = aDevice();
  clock.set(NOW);
  minutes.wall -= 20;
  expect([clock.now(), clock.isVerified]).toEqual([NOW, false]);
});

test('however the device clock is changed, no less time passes than really did', async () => {
  await fc.assert(
    fc.property(
      fc.array(fc.record({ passed: fc.nat(30), changed: fc.integer({ min: -900, max: 900 }) })),
      (steps) => {
        const { clock, minutes } = aDevice();
        clock.set(NOW);
        for (const { passed, changed } of steps) {
          minutes.monotonic += passed;
          minutes.wall += passed + changed;
          expect(clock.now() >= addMinutes(NOW, minutes.monotonic)).toBe(true);
        }
      },
    ),
  );
});
