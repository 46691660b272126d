import type { Id } from '@bedside/clinical/fields';
import type { Cache, State } from 'swr';
import { isProblem } from './transport';
import type { Vault } from './vault';

const PREFIX = 'cache/';

/** SWR's cache for one user, mirrored to the vault so that a restart without a network keeps the lists. */
export class ReadCache implements Cache<unknown> {
  readonly #vault: Vault;
  readonly #prefix: string;
  readonly #states = new Map<string, State<unknown, unknown>>();
  #isClosed = false;

  static async restore(vault: Vault, userId: Id): Promise<ReadCache> {
    const cache = new ReadCache(vault, userId);
    // A cache that cannot be read is only a cache: the server has all of it.
    const saved = await vault.read<unknown>(cache.#prefix).catch(() => []);
    for (const [key, data] of saved) cache.#states.set(key, { data });
    // Whoever signs in at a locked phone replaces its last user without a sign-out.
    vault.erase(PREFIX, (key) => key.startsWith(cache.#prefix)).catch(() => undefined);
    return cache;
  }

  static eraseAll(vault: Vault): Promise<void> {
    return vault.erase(PREFIX);
  }

  constructor(vault: Vault, userId: Id) {
    this.#vault = vault;
    this.#prefix = `${PREFIX}${userId}/`;
  }

  keys(): IterableIterator<string> {
    return this.#states.keys();
  }

  get(key: string): State<unknown, unknown> | undefined {
    return this.#states.get(key);
  }

  set(key: string, given: State<unknown, unknown>): void {
    // SWR keeps old data through an error, which is right offline and wrong once access has ended.
    const state = isProblem(given.error, 'not-permitted') ? { ...given, data: undefined } : given;
    if (state.data !== this.#states.get(key)?.data) this.#persist(key, state.data);
    this.#states.set(key, state);
  }

  delete(key: string): void {
    this.#persist(key, undefined);
    this.#states.delete(key);
  }

  /** Keeps a reply that arrives after a sign-out off the disk. */
  close(): void {
    this.#isClosed = true;
  }

  #persist(key: string, data: unknown): void {
    if (!this.#isClosed) this.#vault.write({ [this.#prefix + key]: data }).catch(() => undefined);
  }
}
