import { expect, test } from '../support/browser-test.ts';
import { placeOrder } from '../support/place-order.ts';

test('a charge nurse completes a sliding scale, and its frequency is remembered', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const phone = await openPhone('charge');
  await phone.openTab('More');
  await phone.tap('Orders to review');
  await expect(phone.text('No orders to review')).toBeVisible();

  const draft = {
    dosing: null,
    schedule: null,
    startsAt: null,
    endsAt: null,
    count: null,
    unknown: { frequency: 'TID15AC' },
  };
  await placeOrder(ward, patient, {
    externalId: 'rx-1',
    drugName: 'insulin lispro',
    routes: ['subcutaneous'],
    originalText: 'Low dose sliding scale, Subcut, TID15AC',
    review: { code: 'sliding-scale', message: 'This looks like a sliding scale.', draft },
  });
  await expect(phone.button(/insulin lispro/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap(/insulin lispro/);
  await phone.field('Glucose from').fill('150');
  await phone.field('Give').fill('2');
  await phone.tap('Add a row');
  await phone.field('Glucose from').last().fill('200');
  await phone.field('Give').last().fill('4');
  await phone.choose('Meals');
  await expect(phone.text('Low dose sliding scale, Subcut, TID15AC')).toBeInViewport();
  await phone.expectAccessible();
  await phone.tap('Check order');
  await expect(phone.text('150 to 199 mg/dL: 2 units')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Save order');

  await expect(phone.text('No orders to review')).toBeVisible();
  expect((await ward.as('nurse').chart(patient)).orders).toMatchObject([
    {
      review: null,
      phases: [
        {
          dosing: {
            steps: [
              { fromGlucose: 150, dose: '2' },
              { fromGlucose: 200, dose: '4' },
            ],
          },
        },
      ],
    },
  ]);
  await phone.tap('Remembered spellings');
  await expect(phone.text('Daily at 08:00, 12:00, 17:00')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Forget “TID15AC”');
  await phone.tap('Forget');
  await expect(phone.text('Nothing remembered yet')).toBeVisible();
});

test('a charge nurse enters a taper by hand, and stops it', async ({ ward, openPhone }) => {
  const patient = await ward.admit({ nurse: 'charge' });
  const phone = await openPhone('charge');
  await phone.openChart(patient);
  for (const button of ['More for this patient', 'Medication orders', 'New order']) await phone.tap(button);
  await phone.field('Drug').fill('Prednisone 10 mg tablet');
  for (const choice of ['By mouth', 'mg', 'Daily', 'Days']) await phone.choose(choice);
  await phone.field('Dose').fill('40');
  await phone.field('Number of days').fill('3');
  await phone.tap(/Add a step/);
  await phone.field('Dose').last().fill('20');
  await phone.expectAccessible();
  await phone.tap('Check order');
  await expect(phone.text('First dose due: tomorrow 09:00')).toBeVisible();
  await phone.tap('Save order');

  await expect(phone.button(/^Stop /)).toBeVisible();
  await expect(phone.text('20 mg · By mouth')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap(/^Stop /);
  await phone.choose('Prescriber stopped it');
  await phone.expectAccessible();
  await phone.tap('Stop order');
  await expect(phone.byRole('heading', 'Ended')).toBeVisible();
  expect((await ward.as('charge').chart(patient)).orders).toMatchObject([
    { status: 'discontinued', phases: [{ dosing: { low: '40' } }, { dosing: { low: '20' } }] },
  ]);
});
