/** How long a code must be out of sight before seeing it is a new scan. */
const OUT_OF_SIGHT_MS = 1500;
/** A camera that has just started needs this long to focus and decode. */
const WARM_UP_MS = 1500;
export const HEARTBEAT_INTERVAL_MS = 250;

/** The camera reports a code many times a second for as long as it sees it. That is one scan. */
export class CameraSightings {
  readonly #inViewUntil = new Map<string, number>();
  #lastHeartbeatAtMs: number | null = null;

  /** Call every `HEARTBEAT_INTERVAL_MS`. A blocked thread sees nothing, so a delay is not time out of sight. */
  recordHeartbeat(atMs: number): void {
    const delayMs = atMs - (this.#lastHeartbeatAtMs ?? atMs) - HEARTBEAT_INTERVAL_MS;
    this.#lastHeartbeatAtMs = atMs;
    if (delayMs <= 0) return;
    for (const [code, until] of this.#inViewUntil) this.#inViewUntil.set(code, until + delayMs);
  }

  isNew(code: string, atMs: number): boolean {
    this.#forgetGone(atMs);
    const isNew = !this.#inViewUntil.has(code);
    this.#inViewUntil.set(code, atMs + OUT_OF_SIGHT_MS);
    return isNew;
  }

  /** Between two screens nothing is seen, and what was in view may well still be. */
  pause(atMs: number): void {
    this.#forgetGone(atMs);
    this.#lastHeartbeatAtMs = null;
    for (const code of this.#inViewUntil.keys()) this.#inViewUntil.set(code, Infinity);
  }

  resume(atMs: number): void {
    for (const code of this.#inViewUntil.keys()) this.#inViewUntil.set(code, atMs + WARM_UP_MS);
  }

  #forgetGone(atMs: number): void {
    // After a stall, a sighting can arrive before the overdue heartbeat.
    if (this.#lastHeartbeatAtMs !== null) this.recordHeartbeat(atMs);
    for (const [code, until] of this.#inViewUntil) if (until < atMs) this.#inViewUntil.delete(code);
  }
}
