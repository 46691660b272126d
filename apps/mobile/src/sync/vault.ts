export interface Disk {
  read: (prefix: string) => Promise<{ key: string; value: Uint8Array }[]>;
  /** All or nothing, and durable once it resolves. A null value deletes. */
  write: (changes: { key: string; value: Uint8Array | null }[]) => Promise<void>;
}

export interface Cipher {
  encrypt: (plain: Uint8Array) => Promise<Uint8Array>;
  decrypt: (sealed: Uint8Array) => Promise<Uint8Array>;
}

/** Everything that the phone keeps, as encrypted JSON. Keys are not encrypted, so they hold only ids. */
export class Vault {
  readonly #disk: Disk;
  readonly #cipher: Cipher;
  #lastTurn: Promise<unknown> = Promise.resolve();

  constructor(disk: Disk, cipher: Cipher) {
    this.#disk = disk;
    this.#cipher = cipher;
  }

  /** The entries under a prefix, by the rest of their key. */
  read<Value>(prefix: string): Promise<Map<string, Value>> {
    return this.#inTurn(async () => {
      const entries = (await this.#disk.read(prefix)).map(async ({ key, value }) => {
        const json = new TextDecoder().decode(await this.#cipher.decrypt(value));
        return [key.slice(prefix.length), JSON.parse(json) as Value] as const;
      });
      return new Map(await Promise.all(entries));
    });
  }

  async get<Value>(key: string): Promise<Value | undefined> {
    return (await this.read<Value>(key)).get('');
  }

  /** All or nothing, and durable once it resolves. An undefined value deletes. */
  write(changes: Record<string, unknown>): Promise<void> {
    return this.#inTurn(async () => {
      const sealed = Object.entries(changes).map(async ([key, value]) => ({
        key,
        value:
          value === undefined
            ? null
            : await this.#cipher.encrypt(new TextEncoder().encode(JSON.stringify(value))),
      }));
      await this.#disk.write(await Promise.all(sealed));
    });
  }

  erase(prefix: string, isKept: (key: string) => boolean = () => false): Promise<void> {
    return this.#inTurn(async () => {
      const erased = (await this.#disk.read(prefix)).filter(({ key }) => !isKept(key));
      await this.#disk.write(erased.map(({ key }) => ({ key, value: null })));
    });
  }

  /** Encryption takes varying time, so without turns a later write could land before an earlier one. */
  #inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.#lastTurn.then(work, work);
    this.#lastTurn = turn;
    return turn;
  }
}
