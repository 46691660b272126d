import { expect, test } from '../support/browser-test.ts';
import { placeOrder } from '../support/place-order.ts';
import { publish, whoAnswersFor } from '../support/team.ts';

test('the night nurse reads the SBAR page with the day nurse’s note, and takes over', async ({
  ward,
  openPhone,
}) => {
  ward.clock.set('2027-02-09T23:00:00.000Z');
  const patient = await ward.admit({
    allergies: [{ substance: 'Penicillin', category: 'medication', reaction: 'Hives' }],
  });
  await placeOrder(ward, patient, {
    schedule: { kind: 'clock', times: ['21:00'], everyDays: 1, weekdays: [] },
  });
  for (const heartRate of [78, 96]) await ward.as('nurse').record(patient, 'vitals', { heartRate });
  await ward.as('nurse').record(patient, 'intake', { route: 'oral', volumeMl: 240 });
  await publish(ward, 'next', [patient, 'colleague']);
  ward.clock.advanceMinutes(62);

  const [day, night] = [await openPhone('nurse'), await openPhone('colleague')];
  for (const button of ['Hand over 1 patient', /To Ben Castillo/, 'Write handoff note'])
    await day.tap(button);
  await day.field(/next nurse/).fill('Watch her pulse.');
  await day.expectAccessible();
  await day.tap('Save');

  await night.tap('Take over 1 patient');
  await night.expectAccessible();
  await night.tap(/From Amara Okafor/);
  await expect(night.byRole('article', 'Handoff note')).toContainText('Watch her pulse.');
  await expect(night.byRole('group', 'Allergies')).toContainText('Penicillin: Hives');
  await expect(night.byRole('group', /Trend/)).toContainText('Pulse 78 → 96');
  await expect(night.byRole('group', 'Fluid balance')).toContainText('Since 07:00: in 240, out 0');
  await expect(night.byRole('group', 'Doses due')).toContainText(/21:00.*metoprolol/);
  await night.expectAccessible();
  expect(await whoAnswersFor(ward, patient)).toEqual(['nurse', 'colleague']);

  await night.tap('Accept handoff');
  await expect(day.text(/Handed to Ben Castillo/)).toBeVisible();
  expect(await whoAnswersFor(ward, patient)).toEqual(['colleague']);
});
