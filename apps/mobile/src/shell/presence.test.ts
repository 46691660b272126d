import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { MemoryDisk, noCipher } from '../../../../test/stand-ins/memory-disk.ts';
import { Vault } from '../sync/vault';
import { Presence } from './presence';

const MINUTE_MS = 60_000;
const identified = { patientId: 'rosa', band: { method: 'scanner', code: 'BAND-1' } };

function createIdentifiedPresence() {
  const vault = new Vault(new MemoryDisk(), noCipher);
  const presence = new Presence(vault, undefined);
  presence.unlock();
  presence.identify(identified);
  const getRestoredState = async () => (await Presence.restore(vault)).state.getState();
  return { presence, getState: presence.state.getState, getRestoredState };
}

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

describe('a band scan', () => {
  test.for([
    [4.99, identified],
    [5, null],
  ])('after %d idle minutes is %j', ([idleMinutes, expected]) => {
    const { presence, getState } = createIdentifiedPresence();
    vi.advanceTimersByTime(idleMinutes * MINUTE_MS);
    presence.checkIdle();
    expect(getState().identified).toEqual(expected);
  });

  test('ends when the phone locks', () => {
    const { presence, getState } = createIdentifiedPresence();
    presence.lock();
    expect(getState().identified).toBeNull();
  });

  test('ends on a change of patient', () => {
    const { presence, getState } = createIdentifiedPresence();
    presence.turnTo('walter');
    expect(getState().identified).toBeNull();
  });
});

describe('the lock', () => {
  test.for([
    [9.99, false],
    [10, true],
  ])('at the first touch after %d idle minutes is %s', ([idleMinutes, expected]) => {
    const { presence, getState } = createIdentifiedPresence();
    vi.advanceTimersByTime(idleMinutes * MINUTE_MS);
    presence.touch();
    expect(getState().isLocked).toBe(expected);
  });

  test('persists across a restart', async () => {
    const { presence, getRestoredState } = createIdentifiedPresence();
    presence.lock();
    expect(await getRestoredState()).toMatchObject({ isLocked: true });
  });

  test('keeps its count of wrong badges across a restart', async () => {
    const { presence, getRestoredState } = createIdentifiedPresence();
    presence.countWrongBadge();
    presence.countWrongBadge();
    expect(await getRestoredState()).toMatchObject({ wrongBadges: 2 });
  });

  test('is set by a restart with the device clock set back', async () => {
    const { getRestoredState } = createIdentifiedPresence();
    vi.setSystemTime(Date.now() - 60 * MINUTE_MS);
    expect(await getRestoredState()).toMatchObject({ isLocked: true });
  });
});
