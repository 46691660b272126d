import { addHours } from '@bedside/clinical/time';
import { expect, test } from '../support/browser-test.ts';
import { placeOrder } from '../support/place-order.ts';
import { NOW } from '../support/samples.ts';
import { unscannedDose } from '../support/team.ts';

const septic = {
  heartRate: 115,
  systolic: 100,
  diastolic: 60,
  respiratoryRate: 20,
  spo2: 95,
  temperature: 38.4,
  oxygen: 'air',
  consciousness: 'alert',
} as const;

test('the board follows the unit with no refresh, and leads to what waits for the charge nurse', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit({ admittedAt: addHours(NOW, -3) });
  await placeOrder(ward, patient, {
    schedule: { kind: 'clock', times: ['08:00'], everyDays: 1, weekdays: [] },
  });
  const charge = await openPhone('charge');
  await charge.byRole('tab', /^Unit/).click();
  const bed = charge.button(new RegExp(patient.name));
  await expect(bed).toContainText(/Amara Okafor.*1 dose overdue.*Round overdue/);
  await expect(charge.button(/Amara Okafor's phone is unreachable/)).toContainText('Not signed in');

  await ward.as('nurse').record(patient, 'vitals', septic);
  await expect(bed).toContainText(/NEWS2 6 · \d+ min/);
  await charge.expectAccessible();

  await ward.as('nurse').record(patient, 'dose', unscannedDose);
  await charge.tap('1 flagged record');
  await charge.tap('Mark reviewed');
  await charge.choose('Prescriber told');
  await charge.expectAccessible();
  await charge.tap('Mark reviewed');
  await expect(charge.text('No flagged records')).toBeVisible();
});
