import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import { policy } from '@bedside/clinical/policy';
import { type Instant, minutesBetween } from '@bedside/clinical/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ServerClock } from '../sync/server-clock';
import type { Vault } from '../sync/vault';

const KEY = 'presence';
/** A restart can find the last touch this much older than it was, which errs toward locking. */
const SAVE_EVERY_MINUTES = 0.25;

export interface Identified {
  patientId: Id;
  band: Scan;
}

interface Lock {
  isLocked: boolean;
  wrongBadges: number;
}

type Saved = Lock & { lastActiveAt: Instant };

/** Whether the signed-in person still has the phone, and at whose bedside they have shown themselves to be. */
export class Presence {
  readonly state: StoreApi<Lock & { identified: Identified | null }>;
  readonly #vault: Vault;
  /** Never set from the server, since a correction of the time is not time passing. */
  readonly #clock = new ServerClock(0);
  #lastActiveAt: Instant;
  #savedActiveAt: Instant;

  static async restore(vault: Vault): Promise<Presence> {
    return new Presence(vault, await vault.get<Saved>(KEY));
  }

  constructor(vault: Vault, saved: Saved | undefined) {
    const now = this.#clock.now();
    const { lastActiveAt = now, isLocked = false, wrongBadges = 0 } = saved ?? {};
    this.#vault = vault;
    this.#lastActiveAt = this.#savedActiveAt = lastActiveAt;
    const wasClockSetBack = minutesBetween(lastActiveAt, now) < -1;
    this.state = createStore<Lock & { identified: Identified | null }>(() => ({
      isLocked: isLocked || wasClockSetBack,
      wrongBadges,
      identified: null,
    }));
    this.checkIdle();
  }

  /** Call at every touch, key and scan. */
  readonly touch = (): void => {
    // Timers stop while a phone sleeps, so the touch that wakes it must not cancel the time asleep.
    this.checkIdle();
    this.#lastActiveAt = this.#clock.now();
    if (minutesBetween(this.#savedActiveAt, this.#lastActiveAt) > SAVE_EVERY_MINUTES) this.#save();
  };

  checkIdle(): void {
    const idleMinutes = minutesBetween(this.#lastActiveAt, this.#clock.now());
    if (idleMinutes >= policy.identification.bandIdleMinutes) this.identify(null);
    if (idleMinutes >= policy.sessions.idleLockMinutes) this.lock();
  }

  lock(): void {
    if (!this.state.getState().isLocked) this.#change({ isLocked: true, wrongBadges: 0 });
  }

  unlock(): void {
    this.#lastActiveAt = this.#clock.now();
    this.#change({ isLocked: false, wrongBadges: 0 });
  }

  countWrongBadge(): void {
    this.#change({ isLocked: true, wrongBadges: this.state.getState().wrongBadges + 1 });
  }

  identify(identified: Identified | null): void {
    if (identified !== this.state.getState().identified) this.state.setState({ identified });
  }

  /** Turning to another patient ends the last one's band scan. */
  turnTo(patientId: Id): void {
    if (this.state.getState().identified?.patientId !== patientId) this.identify(null);
  }

  #change(lock: Lock): void {
    this.state.setState({ ...lock, identified: null });
    this.#save();
  }

  /** So that restarting the app neither unlocks it nor forgives wrong badges. */
  #save(): void {
    const { isLocked, wrongBadges } = this.state.getState();
    this.#savedActiveAt = this.#lastActiveAt;
    const saved: Saved = { isLocked, wrongBadges, lastActiveAt: this.#lastActiveAt };
    this.#vault.write({ [KEY]: saved }).catch(() => undefined);
  }
}
