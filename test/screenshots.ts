import path from 'node:path';
import { outsideTransaction } from '@bedside/server/context';
import { runProgram } from '@bedside/server/run-program';
import { chromium } from '@playwright/test';
import { MovableClock } from './stand-ins/clock.ts';
import { getLaunchOptions, WEB_BUILD } from './support/chromium.ts';
import { createDatabase } from './support/database.ts';
import { openPhone } from './support/open-phone.ts';
import type { Phone } from './support/phone.ts';
import { freePort } from './support/ports.ts';
import { NOW } from './support/samples.ts';
import { startFacility } from '../dev/start-facility.ts';
import { listShelves, type Shelf } from '../dev/tray/supplies.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../docs/screenshots');
const ANIMATION_MS = 800;

async function saveScreenshot({ page }: Phone, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

function listCodes(shelf: Shelf | undefined, kind: string): string[] {
  return shelf?.supplies.filter((supply) => supply.kind === kind).map(({ code }) => code) ?? [];
}

async function scanAll(phone: Phone, codes: string[]): Promise<void> {
  for (const code of codes) {
    await phone.scan(code);
    await phone.page.waitForTimeout(ANIMATION_MS);
  }
}

async function captureMedPass(phone: Phone, [bedside, wrongPacks]: Shelf[]): Promise<void> {
  await scanAll(phone, [...listCodes(bedside, 'Wristband'), ...listCodes(bedside, 'Pack')]);
  await saveScreenshot(phone, 'med-pass');
  await scanAll(phone, listCodes(wrongPacks, 'Wrong release'));
  await saveScreenshot(phone, 'stop');
  await phone.tap('Go back');
  await phone.tap(/^Confirm/);
}

async function captureVitals(phone: Phone): Promise<void> {
  await phone.openTab('Vitals/I&O');
  await phone.tap('Add vitals');
  const keyLabels: Record<string, string> = { ' ': 'Next', '.': 'Decimal point' };
  for (const key of '118 104 62 22 93 38.4') await phone.tap(keyLabels[key] ?? key);
  for (const choice of ['Room air', 'Alert']) await phone.choose(choice);
  await phone.page.locator('[data-sonner-toast]').waitFor({ state: 'detached' });
  await saveScreenshot(phone, 'vitals');
  await phone.tap('Save');
  await phone.button('Add vitals').waitFor();
}

await runProgram(async () => {
  await using resources = new AsyncDisposableStack();
  const database = resources.adopt(await createDatabase('dev'), ({ drop }) => drop());
  const url = `http://127.0.0.1:${await freePort()}`;
  const { server } = await startFacility(resources, {
    databaseUrl: database.url,
    publicUrl: url,
    webRoot: WEB_BUILD,
    clock: new MovableClock(NOW),
  });
  const browser = resources.use(await chromium.launch(getLaunchOptions()));

  const nurse = await openPhone(browser, url, 'nurse', { deviceScaleFactor: 2 });
  await saveScreenshot(nurse, 'my-patients');
  await captureMedPass(nurse, await listShelves(outsideTransaction(server.services)));
  await captureVitals(nurse);

  const chargeNurse = await openPhone(browser, url, 'charge', { deviceScaleFactor: 2, colorScheme: 'dark' });
  await chargeNurse.byRole('tab', /^Unit/).click();
  await saveScreenshot(chargeNurse, 'unit-board');
});
