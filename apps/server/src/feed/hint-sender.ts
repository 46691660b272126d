import { type Hint, parseRecordHint } from '@bedside/contract/feed';

export const RECORD_HINT_INTERVAL_MS = 2000;

/**
 * Sends one socket's hints. Every phone of a unit gets a hint for each of its records, so record hints are limited
 * to one message per interval. Any other hint is sent at once, with the record hints that were waiting.
 */
export class HintSender {
  readonly #sendMessage: (hints: Hint[]) => void;
  readonly #pendingHints = new Set<Hint>();
  #intervalTimer: NodeJS.Timeout | undefined;

  constructor(sendMessage: (hints: Hint[]) => void) {
    this.#sendMessage = sendMessage;
  }

  send(hints: Hint[]): void {
    for (const hint of hints) this.#pendingHints.add(hint);
    const canWait = this.#intervalTimer !== undefined && hints.every((hint) => parseRecordHint(hint));
    if (!canWait) this.#flush();
  }

  #flush(): void {
    clearTimeout(this.#intervalTimer);
    this.#intervalTimer = undefined;
    if (this.#pendingHints.size === 0) return;
    this.#sendMessage([...this.#pendingHints]);
    this.#pendingHints.clear();
    this.#intervalTimer = setTimeout(() => this.#flush(), RECORD_HINT_INTERVAL_MS).unref();
  }
}
