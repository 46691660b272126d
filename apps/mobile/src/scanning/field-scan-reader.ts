import { isScannerSpeed, NEW_BURST_GAP_MS } from './keystrokes';

/** A scanner sends Enter with its code. After a paste, a finger takes longer than this to reach the key. */
const MAX_ENTER_DELAY_MS = 200;
/** Autocorrection and dictation also insert text together with Enter, but that text contains words. */
const LOWERCASE_WORD = /(^|\s)[A-Z]?[a-z']+([\s.,]|$)/;

interface FieldScan {
  code: string;
  /** The field's text before the scanner typed into it. */
  originalText: string;
}

/** The part of `after` that is not in the prefix or suffix that it shares with `before`. */
export function getInsertedText(before: string, after: string): string {
  const maxShared = Math.min(before.length, after.length);
  let prefixLength = 0;
  while (prefixLength < maxShared && before[prefixLength] === after[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxShared &&
    before.at(-1 - suffixLength) === after.at(-1 - suffixLength)
  )
    suffixLength++;
  // A scan replaces selected text, and then a shared prefix or suffix is a coincidence.
  const isReplacement = prefixLength + suffixLength < maxShared;
  return isReplacement ? after : after.slice(prefixLength, after.length - suffixLength);
}

/**
 * Detects a scan from the changes of a text field. One change can hold any number of characters:
 * Android coalesces change events, and many handhelds commit a whole code at once.
 */
export class FieldScanReader {
  #burst: { originalText: string; startedAt: number } | null = null;
  #text = '';
  #changedAt = -Infinity;

  recordChange(before: string, after: string, atMs: number): void {
    if (atMs - this.#changedAt > NEW_BURST_GAP_MS) {
      this.#burst = { originalText: before, startedAt: atMs };
    } else if (!this.#burst) {
      // A busy phone can receive a second code before the first has been removed from the field.
      const hasPreviousCode = after !== this.#text && after.startsWith(this.#text);
      this.#burst = { originalText: hasPreviousCode ? this.#text : before, startedAt: atMs };
    }
    this.#text = after;
    this.#changedAt = atMs;
  }

  /** Call at Enter. Returns null unless a scanner made the latest changes. */
  finish(atMs: number): FieldScan | null {
    const burst = this.#burst;
    this.#burst = null;
    if (!burst || atMs - this.#changedAt > MAX_ENTER_DELAY_MS) return null;
    const code = getInsertedText(burst.originalText, this.#text).replace(/[\r\n]+$/, '');
    const isScan = isScannerSpeed(code, atMs - burst.startedAt) && !LOWERCASE_WORD.test(code);
    return isScan ? { code, originalText: burst.originalText } : null;
  }
}
