/** A scanner sends a key every few milliseconds. The fastest typists average over 50. */
const SCANNER_MEAN_GAP_MS = 30;
/** A busy phone can stall in the middle of a scan, so only a longer pause starts a new one. */
export const NEW_BURST_GAP_MS = 300;
const SHORTEST_CODE = 4;

export function isScannerSpeed(code: string, durationMs: number): boolean {
  return code.length >= SHORTEST_CODE && durationMs / code.length <= SCANNER_MEAN_GAP_MS;
}

/** Distinguishes a scanner from a typist by the speed of key events. */
export class KeystrokeReader {
  #code = '';
  #firstAt = 0;
  #lastAt = -Infinity;

  press(key: string, atMs: number): void {
    if (atMs - this.#lastAt > NEW_BURST_GAP_MS) {
      this.#code = '';
      this.#firstAt = atMs;
    }
    this.#code += key;
    this.#lastAt = atMs;
  }

  /** Call at Enter. Returns the code if a scanner sent it. */
  finish(atMs: number): string | null {
    const code = this.#code;
    this.#code = '';
    this.#lastAt = -Infinity;
    return isScannerSpeed(code, atMs - this.#firstAt) ? code : null;
  }
}
