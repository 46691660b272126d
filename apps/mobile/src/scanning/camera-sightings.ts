/** How long a code must be out of sight before seeing it is a new scan. */
const OUT_OF_SIGHT_MS = 1500;
/** A camera that has just started needs this long to focus and decode. */
const WARM_UP_MS = 1500;

/** The camera reports a code many times a second for as long as it sees it. That is one scan. */
export class CameraSightings {
  readonly #inViewUntil = new Map<string, number>();

  isNew(code: string, atMs: number): boolean {
    this.#forgetGone(atMs);
    const isNew = !this.#inViewUntil.has(code);
    this.#inViewUntil.set(code, atMs + OUT_OF_SIGHT_MS);
    return isNew;
  }

  /** Between two screens nothing is seen, and what was in view may well still be. */
  pause(atMs: number): void {
    this.#forgetGone(atMs);
    for (const code of this.#inViewUntil.keys()) this.#inViewUntil.set(code, Infinity);
  }

  resume(atMs: number): void {
    for (const code of this.#inViewUntil.keys()) this.#inViewUntil.set(code, atMs + WARM_UP_MS);
  }

  #forgetGone(atMs: number): void {
    for (const [code, until] of this.#inViewUntil) if (until < atMs) this.#inViewUntil.delete(code);
  }
}
