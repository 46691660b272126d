import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { type Cipher, type Disk, Vault } from '../sync/vault';

// The queue must also send while the phone is locked, and the key must never reach a backup.
const keyOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function loadKey(name: string, disk: Disk): Promise<AESEncryptionKey> {
  const stored = await SecureStore.getItemAsync(name, keyOptions);
  if (stored) return AESEncryptionKey.import(stored, 'hex');
  // An iOS backup restores the database without its key. Such entries could never be decrypted again.
  await disk.write((await disk.read('')).map(({ key }) => ({ key, value: null })));
  const key = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(name, await key.encoded('hex'), keyOptions);
  return key;
}

function createCipher(key: AESEncryptionKey): Cipher {
  return {
    encrypt: async (plain) => (await aesEncryptAsync(plain, key)).combined(),
    decrypt: (sealed) => aesDecryptAsync(AESSealedData.fromCombined(sealed), key),
  };
}

async function openDisk(name: string): Promise<Disk> {
  const db = await openDatabaseAsync(`${name}.db`);
  await db.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    create table if not exists entries (key text primary key, value blob not null);
  `);
  return {
    read: (prefix) => db.getAllAsync('select key, value from entries where instr(key, ?) = 1', prefix),
    write: (changes) =>
      db.withTransactionAsync(async () => {
        for (const { key, value } of changes) {
          await (value
            ? db.runAsync('insert or replace into entries values (?, ?)', key, value)
            : db.runAsync('delete from entries where key = ?', key));
        }
      }),
  };
}

export async function openVault(name: string): Promise<Vault> {
  const disk = await openDisk(name);
  return new Vault(disk, createCipher(await loadKey(name, disk)));
}
