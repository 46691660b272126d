/** A scanner sends a key every few milliseconds. The fastest typists average over 50. */
const SCANNER_MEAN_GAP_MS = 30;
/** A busy phone can stall in the middle of a scan, so only a longer pause starts a new one. */
const NEW_BURST_GAP_MS = 300;
const SHORTEST_CODE = 4;

/** Tells a scanner that types from a person who does, by speed. */
export class KeystrokeReader {
  #code = '';
  #firstAt = 0;
  #lastAt = -Infinity;

  /** Several characters at once are a paste or an autocompletion, and spoil the burst. */
  press(typed: string, atMs: number): void {
    if (atMs - this.#lastAt > NEW_BURST_GAP_MS) {
      this.#code = '';
      this.#firstAt = atMs;
    }
    if (typed.length !== 1) this.#firstAt = -Infinity;
    this.#code += typed;
    this.#lastAt = atMs;
  }

  /** Call at Enter. It gives the code if a scanner sent it. */
  finish(atMs: number): string | null {
    const code = this.#code;
    this.#code = '';
    this.#lastAt = -Infinity;
    const isScan =
      code.length >= SHORTEST_CODE && (atMs - this.#firstAt) / code.length <= SCANNER_MEAN_GAP_MS;
    return isScan ? code : null;
  }
}
