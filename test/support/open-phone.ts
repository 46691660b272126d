import type { Browser, BrowserContextOptions } from '@playwright/test';
import { people, type Who } from '../stand-ins/invented-facility.ts';
import { PHONE_VIEWPORT } from './chromium.ts';
import { holdPhone, type Phone } from './phone.ts';

/** Opens the app at `url` and signs `who` in. For scripts: browser tests use the `openPhone` fixture. */
export async function openPhone(
  browser: Browser,
  url: string,
  who: Who,
  options: BrowserContextOptions = {},
): Promise<Phone> {
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, ...options });
  await page.goto(url);
  const phone = await holdPhone(page);
  await phone.signIn(people[who].name);
  await phone.byRole('tab', /^More/).waitFor();
  return phone;
}
