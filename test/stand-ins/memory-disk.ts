import type { Cipher, Disk } from '../../apps/mobile/src/sync/vault.ts';

/** A phone's storage. It outlives the app that used it, and can be filled up. */
export class MemoryDisk implements Disk {
  readonly entries = new Map<string, Uint8Array>();
  isFull = false;

  async read(prefix: string) {
    return [...this.entries]
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, value]) => ({ key, value }));
  }

  async write(changes: Parameters<Disk['write']>[0]) {
    if (this.isFull && changes.some(({ value }) => value)) throw new Error('database or disk is full');
    for (const { key, value } of changes) {
      if (value) this.entries.set(key, value);
      else this.entries.delete(key);
    }
  }
}

/** Leaves bytes as they are. Browser tests cover the real encryption. */
export const noCipher: Cipher = { encrypt: async (plain) => plain, decrypt: async (sealed) => sealed };
