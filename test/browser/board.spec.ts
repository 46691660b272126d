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
  await expect(bed).toContainText('High: NEWS2 6');
  await expect(bed.getByText(/NEWS2|No recent vitals/)).toHaveCount(1);
  await charge.expectAccessible();

  await ward.as('nurse').record(patient, 'dose', unscannedDose);
  await charge.tap('1 flagged record');
  await charge.tap('Mark reviewed');
  await charge.choose('Prescriber told');
  await charge.expectAccessible();
  await charge.tap('Mark reviewed');
  await expect(charge.text('No flagged records')).toBeVisible();
});

test('a bed with a critical alert moves to the top of the board', async ({ ward, openPhone }) => {
  for (const room of ['401', '402', '403', '404', '405', '406']) await ward.admit({ room });
  const patient = await ward.admit({ room: '499', name: 'Zimmer, Paul' });
  const charge = await openPhone('charge');
  await charge.byRole('tab', /^Unit/).click();
  const bed = charge.button(/Zimmer, Paul/);
  await bed.waitFor();
  await expect(bed).not.toBeInViewport();

  await ward.as('nurse').record(patient, 'vitals', { spo2: 75 });
  await expect(bed).toContainText('Critical: SpO2 75%');
  await expect(bed).toBeInViewport();
});

test('offline, the board says that it is not live', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const charge = await openPhone('charge');
  await charge.byRole('tab', /^Unit/).click();
  await charge.text(patient.name).waitFor();
  await charge.setOffline(true);
  await expect(charge.text('This board is not live')).toBeVisible();
});
