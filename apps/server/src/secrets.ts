import { hkdfSync, type webcrypto } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

/** Keys derived from the server's one secret, each for a single purpose. */
export interface Secrets {
  tokenKey: webcrypto.CryptoKey;
  /** Encrypts text that only this installation may read. */
  seal: (purpose: string, plaintext: string) => Promise<string>;
  /** Rejects text that was changed, or sealed for another purpose or under another secret. */
  unseal: (purpose: string, sealed: string) => Promise<string>;
}

export async function deriveSecrets(serverSecret: string): Promise<Secrets> {
  const keyFor = (purpose: string): Uint8Array<ArrayBuffer> =>
    new Uint8Array(hkdfSync('sha256', serverSecret, '', purpose, 32));
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  return {
    tokenKey: await crypto.subtle.importKey('raw', keyFor('sign tokens'), hmac, false, ['sign', 'verify']),
    seal: (purpose, plaintext) =>
      new CompactEncrypt(Buffer.from(plaintext))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(keyFor(`seal ${purpose}`)),
    unseal: async (purpose, sealed) =>
      Buffer.from((await compactDecrypt(sealed, keyFor(`seal ${purpose}`))).plaintext).toString(),
  };
}
