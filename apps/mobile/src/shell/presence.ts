import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import { policy } from '@bedside/clinical/policy';
import { type Instant, minutesBetween } from '@bedside/clinical/time';
import { createStore } from 'zustand/vanilla';

export interface Identified {
  patientId: Id;
  band: Scan;
}

/** When someone last used the phone, and at whose bedside they have shown themselves to be. */
export class Presence {
  readonly state = createStore<{ identified: Identified | null }>(() => ({ identified: null }));
  readonly #clock: { now: () => Instant };
  #lastActiveAt: Instant;

  constructor(clock: { now: () => Instant }) {
    this.#clock = clock;
    this.#lastActiveAt = clock.now();
  }

  get idleMinutes(): number {
    return minutesBetween(this.#lastActiveAt, this.#clock.now());
  }

  /** Call at every touch, key and scan. */
  readonly touch = (): void => {
    // Timers stop while a phone sleeps, so the touch that wakes it must not revive an old scan.
    this.checkIdle();
    this.#lastActiveAt = this.#clock.now();
  };

  checkIdle(): void {
    if (this.idleMinutes >= policy.identification.bandIdleMinutes) this.identify(null);
  }

  identify(identified: Identified | null): void {
    if (identified !== this.state.getState().identified) this.state.setState({ identified });
  }

  /** Turning to another patient ends the last one's band scan. */
  turnTo(patientId: Id): void {
    if (this.state.getState().identified?.patientId !== patientId) this.identify(null);
  }
}
