import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';

const databases = new Map<string, DatabaseSync>();

/** The part of expo-sqlite that the app uses, on Node's SQLite. */
export const sqlite = {
  openDatabaseAsync: async (name: string) => {
    const database = databases.get(name) ?? new DatabaseSync(':memory:');
    databases.set(name, database);
    return {
      execAsync: async (sql: string) => database.exec(sql),
      runAsync: async (sql: string, ...parameters) => database.prepare(sql).run(...parameters),
      getAllAsync: async (sql: string, ...parameters) => database.prepare(sql).all(...parameters),
      withTransactionAsync: async (task: () => Promise<void>) => {
        database.exec('begin');
        try {
          await task();
          database.exec('commit');
        } finally {
          if (database.isTransaction) database.exec('rollback');
        }
      },
    };
  },
};

const keychain = new Map<string, string>();

export const secureStore = {
  getItemAsync: async (name: string) => keychain.get(name) ?? null,
  setItemAsync: async (name: string, value: string) => void keychain.set(name, value),
  deleteItemAsync: async (name: string) => void keychain.delete(name),
};

const IV_BYTES = 12;
const TAG_BYTES = 16;
const toKey = (bytes: Buffer) => ({ bytes, encoded: async (encoding: 'hex') => bytes.toString(encoding) });

/** The AES-GCM part of expo-crypto, on Node's cipher. */
export const aes = {
  AESEncryptionKey: {
    generate: async () => toKey(randomBytes(32)),
    import: async (text: string, encoding: 'hex') => toKey(Buffer.from(text, encoding)),
  },
  AESSealedData: { fromCombined: (combined: Uint8Array) => combined },
  aesEncryptAsync: async (plaintext: Uint8Array, key: { bytes: Buffer }) => {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
    const combined = Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    return { combined: async () => combined };
  },
  aesDecryptAsync: async (combined: Uint8Array, key: { bytes: Buffer }) => {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, combined.subarray(0, IV_BYTES));
    decipher.setAuthTag(combined.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(combined.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
  },
};
