import type { Id } from '@bedside/clinical/fields';
import type { Fact } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import { toHttpRequest } from '@bedside/contract/endpoint';
import { submitFact } from '@bedside/contract/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Author, hasInvalidGrant, QUEUE_FORMAT, type QueueEntry } from './queue-entry';
import { isRefusal, ServerProblem, type Transport } from './transport';
import type { Vault } from './vault';

const PREFIX = 'queue/';
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface Outgoing {
  fact: Fact;
  dependsOn?: Id[];
}

/** Facts on their way to the server. Each is on disk before `add` resolves, and stays until it is received. */
export class Queue {
  readonly state: StoreApi<{ entries: readonly QueueEntry[] }>;
  readonly #vault: Vault;
  readonly #transport: Pick<Transport, 'send'>;
  #sequence: number;
  #flushing: Promise<void> = Promise.resolve();
  #nextFlush: Promise<void> | undefined;
  #retryMs = FIRST_RETRY_MS;
  #retryTimer: ReturnType<typeof setTimeout> | undefined;
  #isStopped = false;

  static async restore(vault: Vault, transport: Pick<Transport, 'send'>): Promise<Queue> {
    const entries = [...(await vault.read<QueueEntry>(PREFIX)).values()];
    return new Queue(
      vault,
      transport,
      entries.sort((a, b) => a.sequence - b.sequence),
    );
  }

  constructor(vault: Vault, transport: Pick<Transport, 'send'>, entries: readonly QueueEntry[]) {
    this.#vault = vault;
    this.#transport = transport;
    this.#sequence = entries.at(-1)?.sequence ?? 0;
    this.state = createStore(() => ({ entries }));
  }

  /** Stores all of the facts or, if it rejects, none. */
  async add(outgoing: Outgoing[], author: Author): Promise<void> {
    const added = outgoing.map(({ fact, dependsOn = [] }): QueueEntry => ({
      format: QUEUE_FORMAT,
      sequence: ++this.#sequence,
      fact,
      author,
      dependsOn: fact.correction ? [...dependsOn, fact.correction.of] : dependsOn,
      receivedAt: null,
      failure: null,
    }));
    await this.#vault.write(Object.fromEntries(added.map((entry) => [PREFIX + entry.fact.id, entry])));
    this.state.setState({ entries: [...this.#entries, ...added] });
    void this.flush();
  }

  async retry(id: Id): Promise<void> {
    const entry = this.#entries.find(({ fact }) => fact.id === id);
    if (entry?.failure) await this.#replace({ ...entry, failure: null });
    await this.flush();
  }

  /** A database restore or a new server secret invalidates upload grants. The author's next sign-in replaces them. */
  async replaceInvalidGrants({ userId, serverUrl, uploadGrant }: Omit<Author, 'userName'>): Promise<void> {
    const rejectedEntries = this.#entries.filter(
      (entry) =>
        hasInvalidGrant(entry) && entry.author.userId === userId && entry.author.serverUrl === serverUrl,
    );
    for (const entry of rejectedEntries) {
      await this.#replace({ ...entry, author: { ...entry.author, uploadGrant }, failure: null });
    }
    if (rejectedEntries.length > 0) await this.flush();
  }

  /** Sends what can be sent. Calls made during a pass share the one that follows it. */
  flush(): Promise<void> {
    this.#nextFlush ??= this.#flushing.then(() => {
      this.#nextFlush = undefined;
      return this.#pass();
    });
    this.#flushing = this.#nextFlush;
    return this.#flushing;
  }

  /** A sent entry stays a while, to stand in for its record in charts that were read before it arrived. */
  async forgetReceivedBefore(instant: Instant): Promise<void> {
    const old = new Set(
      this.#entries.filter(({ receivedAt }) => receivedAt !== null && receivedAt < instant),
    );
    if (old.size === 0) return;
    this.state.setState({ entries: this.#entries.filter((entry) => !old.has(entry)) });
    await this.#vault.write(Object.fromEntries([...old].map(({ fact }) => [PREFIX + fact.id, undefined])));
  }

  stop(): void {
    this.#isStopped = true;
    clearTimeout(this.#retryTimer);
  }

  get #entries(): readonly QueueEntry[] {
    return this.state.getState().entries;
  }

  async #pass(): Promise<void> {
    clearTimeout(this.#retryTimer);
    let mustRetry = false;
    for (const entry of this.#entries) {
      if (this.#isStopped) return;
      if (!this.#isReady(entry)) continue;
      try {
        await this.#replace({ ...entry, ...(await this.#upload(entry)) });
      } catch (error) {
        mustRetry = true;
        // A 500 may be this one fact's fault, and must not hold back the rest.
        if (!(error instanceof ServerProblem && error.status === 500)) break;
      }
    }
    if (mustRetry) this.#retryLater();
    else this.#retryMs = FIRST_RETRY_MS;
  }

  #isReady({ receivedAt, failure, dependsOn }: QueueEntry): boolean {
    const isWaitedFor = (other: QueueEntry): boolean =>
      !other.receivedAt && dependsOn.includes(other.fact.id);
    return !receivedAt && !failure && !this.#entries.some(isWaitedFor);
  }

  async #upload({ fact, author }: QueueEntry): Promise<Partial<QueueEntry>> {
    const request = {
      ...toHttpRequest(submitFact, { fact }),
      serverUrl: author.serverUrl,
      token: author.uploadGrant,
    };
    try {
      return submitFact.output.parse(await this.#transport.send(request));
    } catch (error) {
      if (isRefusal(error)) return { failure: { code: error.code, message: error.message } };
      throw error;
    }
  }

  #retryLater(): void {
    if (this.#isStopped) return;
    // Jitter keeps a ward's phones from all returning in the same instant.
    this.#retryTimer = setTimeout(() => void this.flush(), this.#retryMs * (0.5 + Math.random() / 2));
    this.#retryMs = Math.min(this.#retryMs * 2, LONGEST_RETRY_MS);
  }

  async #replace(changed: QueueEntry): Promise<void> {
    this.state.setState({
      entries: this.#entries.map((entry) => (entry.fact.id === changed.fact.id ? changed : entry)),
    });
    // If the disk is full the entry stays as it was there, and sending it again does no harm.
    await this.#vault.write({ [PREFIX + changed.fact.id]: changed }).catch(() => undefined);
  }
}
