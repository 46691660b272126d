import type { Patient } from '@bedside/clinical/patients';
import { currentRecords } from '@bedside/clinical/records';
import { expect } from '@playwright/test';
import type { Phone } from './phone.ts';
import type { Ward } from './ward.ts';

/** The doses that the server has, polled. */
export const expectDoses = (ward: Ward, patient: Patient) =>
  expect.poll(async () => currentRecords((await ward.as('charge').chart(patient)).records, 'dose'), {
    timeout: 45_000,
  });

export const expectAudited = (ward: Ward, entry: Record<string, unknown>) =>
  expect.poll(ward.auditTrail).toContainEqual(expect.objectContaining(entry));

/** Scans the band, and then each pack. */
export async function scanAtBedside(phone: Phone, patient: Patient, ...packs: string[]) {
  await phone.scan(patient.wristbandCode);
  await expect(phone.text('Band scanned')).toBeVisible();
  for (const pack of packs) {
    await phone.scan(pack);
    await expect(phone.page.getByText(/^Med Pass/)).toBeVisible();
  }
}
