import { type Instant, toInstant } from '@bedside/clinical/time';

export interface DeviceClocks {
  /** Anyone can set it. */
  wallMs: () => number;
  /** Nobody can set it, but it may pause while the phone sleeps. */
  monotonicMs: () => number;
}

const deviceClocks: DeviceClocks = { wallMs: () => Date.now(), monotonicMs: () => performance.now() };

/** Below this, a gap between the two clocks is rounding and not sleep. */
const JITTER_MS = 50;
/** Beyond this, the wall clock was set back and not merely trimmed by the network. */
const SET_BACK_MS = 5000;

/**
 * The server's time, carried forward on the phone. Between replies it advances by whichever device clock
 * moved more, so changing the device's time can make orders look stale but never fresh.
 */
export class ServerClock {
  readonly #device: DeviceClocks;
  #last: { nowMs: number; wallMs: number; monotonicMs: number };
  #isVerified = false;

  constructor(savedOffsetMs: number, device: DeviceClocks = deviceClocks) {
    this.#device = device;
    this.#last = this.#reading(device.wallMs() + savedOffsetMs);
  }

  /**
   * False after a start, or after the device's time was set back, until the server answers: either could
   * hide time that has passed. No window, expiry or freshness check may pass until it is true.
   */
  get isVerified(): boolean {
    return this.#isVerified;
  }

  get offsetMs(): number {
    return this.#last.nowMs - this.#last.wallMs;
  }

  now(): Instant {
    const reading = this.#reading(this.#last.nowMs);
    const wall = reading.wallMs - this.#last.wallMs;
    const monotonic = reading.monotonicMs - this.#last.monotonicMs;
    if (wall < monotonic - SET_BACK_MS) this.#isVerified = false;
    reading.nowMs += wall > monotonic + JITTER_MS ? wall : monotonic;
    this.#last = reading;
    return toInstant(reading.nowMs);
  }

  set(serverNow: Instant): void {
    this.#last = this.#reading(Date.parse(serverNow));
    this.#isVerified = true;
  }

  #reading(nowMs: number): { nowMs: number; wallMs: number; monotonicMs: number } {
    return { nowMs, wallMs: this.#device.wallMs(), monotonicMs: this.#device.monotonicMs() };
  }
}
