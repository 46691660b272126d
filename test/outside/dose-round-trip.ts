import { existsSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import type { Patient } from '@bedside/clinical/patients';
import type { Chart } from '@bedside/contract/patients';
import { chromium } from '@playwright/test';
import { people } from '../stand-ins/invented-facility.ts';
import { getLaunchOptions, PHONE_VIEWPORT, WEB_BUILD } from '../support/chromium.ts';
import { packCode } from '../support/drugs.ts';
import type { LinkedHospital } from '../support/hospital.ts';
import { holdPhone, type Phone } from '../support/phone.ts';
import type { Ward } from '../support/ward.ts';
import type { Measure } from './check.ts';

/** HL7's example order of Myleran: 6 mg daily, from tablets of 2 mg. */
const REQUEST_ID = 'medrx0306';
const PACK_CODES = ['1', '2', '3'].map((serial) => packCode('76388-713-25', { serial }));

async function giveDose(phone: Phone, patient: Patient): Promise<void> {
  await phone.signIn(people.nurse.name);
  await phone.text(patient.name).waitFor();
  await phone.scan(patient.wristbandCode);
  await phone.text('Band scanned').waitFor();
  for (const code of PACK_CODES) {
    await phone.scan(code);
    await phone.text(/^Med Pass/).waitFor();
  }
  // HL7's examples say nothing of this patient's allergies.
  await phone.choose('I checked the allergies myself');
  await phone.tap('Confirm');
  await phone
    .byRole('article', /Given: Myleran/)
    .getByText('Sent · in the hospital record')
    .waitFor();
}

/** Gives one imported order in Chromium, and looks for that dose at the hospital. */
export async function checkDoseRoundTrip(
  ward: Ward,
  hospital: LinkedHospital,
  charts: Chart[],
): Promise<Omit<Measure, 'source'>> {
  if (!existsSync(WEB_BUILD)) throw new Error(`${WEB_BUILD} does not exist. Run \`npm run build\` first.`);
  const chart = charts.find(({ orders }) => orders.some(({ externalId }) => externalId === REQUEST_ID));
  if (!chart) throw new Error(`MedicationRequest/${REQUEST_ID} was not imported`);

  const existingIds = new Set(hospital.all('MedicationAdministration').map(({ id }) => id));
  ward.server.startSweeping(500);
  await using browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT });
  await page.goto(ward.url);
  await giveDose(await holdPhone(page), chart.patient);

  const found = hospital
    .all('MedicationAdministration')
    .filter(({ id }) => !existingIds.has(id))
    .map(({ status, request, subject, performer, dosage }) => ({
      status,
      request: request?.reference,
      subject: subject.reference,
      performer: performer?.[0]?.actor.display,
      dose: `${dosage?.dose?.value} ${dosage?.dose?.unit}`,
    }));
  const expected = {
    status: 'completed',
    request: `MedicationRequest/${REQUEST_ID}`,
    subject: `Patient/${chart.patient.externalId}`,
    performer: people.nurse.name,
    dose: '6 mg',
  };
  return {
    name: "given in Chromium, and found once in the hospital's record",
    count: isDeepStrictEqual(found, [expected]) ? 1 : 0,
    of: 1,
    target: { atLeast: 1 },
    notes: found.map((dose) => Object.values(dose).join(', ')),
  };
}
