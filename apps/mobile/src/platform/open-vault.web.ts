import { type DBSchema, type IDBPDatabase, openDB } from 'idb';
import { type Cipher, type Disk, Vault } from '../sync/vault';

const IV_BYTES = 12;

interface Stores extends DBSchema {
  entries: { key: string; value: { key: string; value: Uint8Array } };
  keys: { key: string; value: CryptoKey };
}

/** The key cannot be extracted: scripts can use it, but never read it. */
async function loadKey(db: IDBPDatabase<Stores>): Promise<CryptoKey> {
  const fresh = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  // One transaction, so that two tabs opening together agree on one key.
  const transaction = db.transaction('keys', 'readwrite', { durability: 'strict' });
  const stored = await transaction.store.get('vault');
  if (!stored) await transaction.store.add(fresh, 'vault');
  await transaction.done;
  return stored ?? fresh;
}

function createCipher(key: CryptoKey): Cipher {
  return {
    encrypt: async (plain) => {
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
      const body = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plain.slice());
      const sealed = new Uint8Array(IV_BYTES + body.byteLength);
      sealed.set(iv);
      sealed.set(new Uint8Array(body), IV_BYTES);
      return sealed;
    },
    decrypt: async (sealed) => {
      const algorithm = { name: 'AES-GCM', iv: sealed.slice(0, IV_BYTES) };
      return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, sealed.slice(IV_BYTES)));
    },
  };
}

function createDisk(db: IDBPDatabase<Stores>): Disk {
  return {
    read: (prefix) => db.getAll('entries', IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
    write: async (changes) => {
      const { store, done } = db.transaction('entries', 'readwrite', { durability: 'strict' });
      await Promise.all([
        done,
        ...changes.map(({ key, value }) => (value ? store.put({ key, value }) : store.delete(key))),
      ]);
    },
  };
}

export async function openVault(name: string): Promise<Vault> {
  const db = await openDB<Stores>(name, 1, {
    upgrade: (created) => {
      created.createObjectStore('entries', { keyPath: 'key' });
      created.createObjectStore('keys');
    },
  });
  // Asks the browser not to evict the queue when its disk runs low.
  void navigator.storage.persist();
  return new Vault(createDisk(db), createCipher(await loadKey(db)));
}
