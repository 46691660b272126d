import { randomUUID } from 'node:crypto';
import { deleteItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { openVault } from './open-vault';

jest.mock('expo-sqlite', () => jest.requireActual('../../../../test/stand-ins/native-storage.ts').sqlite);
jest.mock(
  'expo-secure-store',
  () => jest.requireActual('../../../../test/stand-ins/native-storage.ts').secureStore,
);
jest.mock('expo-crypto', () => jest.requireActual('../../../../test/stand-ins/native-storage.ts').aes);

async function createVault() {
  const name = randomUUID();
  const vault = await openVault(name);
  await vault.write({ 'queue/1': 'Quillfeather', 'cache/1': 'other' });
  return { name, vault, database: await openDatabaseAsync(`${name}.db`) };
}

test('entries are read by prefix after a restart', async () => {
  const { name } = await createVault();
  expect([...(await (await openVault(name)).read('queue/'))]).toEqual([['1', 'Quillfeather']]);
});

test('the database contains no plaintext', async () => {
  const { database } = await createVault();
  const rows = await database.getAllAsync('select value from entries');
  expect(rows.map(({ value }) => Buffer.from(value).includes('Quillfeather'))).toEqual([false, false]);
});

test('a write to a full disk rejects and changes no entry', async () => {
  const { vault, database } = await createVault();
  await database.execAsync('pragma max_page_count = 1');
  await expect(vault.write({ 'queue/1': undefined, 'queue/2': 'x'.repeat(100_000) })).rejects.toThrow('full');
  expect([...(await vault.read('queue/')).keys()]).toEqual(['1']);
});

test('a database that was restored without its key opens empty', async () => {
  const { name } = await createVault();
  await deleteItemAsync(name);
  expect((await (await openVault(name)).read('')).size).toBe(0);
});
