import { addMinutes } from '@bedside/clinical/time';
import { startSession } from '@bedside/server/features/sign-in/sessions';
import type { Page } from '@playwright/test';
import { FACILITY_CODE, type Who } from '../stand-ins/invented-facility.ts';
import type { Ward } from './ward.ts';

/** Runs in the page. Writes `entries` in the format of `open-vault.web.ts`. */
async function writeVault(entries: Record<string, unknown>) {
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  const rows = await Promise.all(
    Object.entries(entries).map(async ([name, value]) => {
      const iv = crypto.getRandomValues(new Uint8Array(12));
      const plaintext = new TextEncoder().encode(JSON.stringify(value));
      const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plaintext);
      return { key: name, value: new Uint8Array([...iv, ...new Uint8Array(ciphertext)]) };
    }),
  );
  const request = indexedDB.open('bedside', 1);
  request.onupgradeneeded = () => {
    request.result.createObjectStore('keys').add(key, 'vault');
    const store = request.result.createObjectStore('entries', { keyPath: 'key' });
    for (const row of rows) store.add(row);
  };
  await new Promise((resolve, reject) => Object.assign(request, { onsuccess: resolve, onerror: reject }));
  request.result.close();
}

/** Starts a session for `who` and stores it on a new phone, which saves the popup and its second copy of the app. */
export async function storeSignIn(page: Page, ward: Ward, who: Who) {
  const tokens = await ward.run((ctx) => startSession(ctx, ward.facility.userIds[who]));
  const now = ward.clock.now();
  const entries = {
    setup: { serverUrl: ward.url, facilityCode: FACILITY_CODE },
    'sign-in': { tokens, refreshAt: addMinutes(now, tokens.expires_in / 60 - 1) },
    'clock-offset': Date.parse(now) - Date.now(),
  };
  // Storage belongs to an origin, and this is the origin's cheapest page.
  await page.goto(`${ward.url}/health`);
  await page.evaluate(writeVault, entries);
}
