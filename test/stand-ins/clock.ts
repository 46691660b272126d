import { type Instant, MINUTE_MS, toInstant } from '@bedside/clinical/time';

/** A server clock that runs like any other, and that a test can move. Phones follow it at their next request. */
export class MovableClock {
  #offsetMs = 0;

  constructor(startsAt?: Instant) {
    if (startsAt) this.set(startsAt);
  }

  now = (): Instant => toInstant(Date.now() + this.#offsetMs);

  set(now: Instant): void {
    this.#offsetMs = Date.parse(now) - Date.now();
  }

  advanceMinutes(minutes: number): void {
    this.#offsetMs += minutes * MINUTE_MS;
  }
}
