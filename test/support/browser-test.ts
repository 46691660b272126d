import { test as base, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { people, type Who } from '../stand-ins/invented-facility.ts';
import { fitCamera } from './camera.ts';
import { WEB_BUILD } from './chromium.ts';
import { holdPhone, type Phone } from './phone.ts';
import { storeSignIn } from './stored-sign-in.ts';
import { startWard, type Ward } from './ward.ts';

export { expect };

/** What the browser itself says when a request fails, as many tests mean it to. */
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

interface PhoneOptions extends BrowserContextOptions {
  camera?: boolean;
  url?: string;
}

interface Options {
  /** Whether `openPhone` signs in through the identity provider, and not from a stored session. */
  usesSingleSignOn: boolean;
}

interface Fixtures {
  /** The real server with the production web build, acting on its deadlines. */
  ward: Ward;
  /** A phone with storage of its own, signed in unless `who` is null. */
  openPhone: (who: Who | null, options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures & Options>({
  usesSingleSignOn: [false, { option: true }],

  ward: async ({}, provide) => {
    const ward = await startWard({ webRoot: WEB_BUILD });
    ward.server.startSweeping(500);
    await provide(ward);
    await ward.close();
  },

  openPhone: async ({ browser, ward, usesSingleSignOn }, provide, testInfo) => {
    const pages: Page[] = [];
    const complaints: string[] = [];
    await provide(async (who, { camera, url = ward.url, ...options } = {}) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      page.on('pageerror', (error) => complaints.push(String(error.stack ?? error)));
      page.on('console', (line) => {
        if (['error', 'warning'].includes(line.type()) && !NETWORK_NOISE.test(line.text()))
          complaints.push(line.text());
      });
      if (camera) await fitCamera(page);
      if (who && !usesSingleSignOn) await storeSignIn(page, ward, who);
      await page.goto(url);
      const phone = await holdPhone(page);
      if (who && usesSingleSignOn) await phone.signIn(people[who].name);
      if (who) await expect(phone.byRole('tab', 'More')).toBeVisible();
      return phone;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed')
        await page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      await page.context().close();
    }
    expect(complaints, 'The console shows no error or warning').toEqual([]);
  },
});
