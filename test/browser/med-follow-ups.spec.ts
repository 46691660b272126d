import { expect, test } from '../support/browser-test.ts';
import { asNeeded, doseOf, ofDrug, packOf } from '../support/doses.ts';
import { giveDose } from '../support/give-dose.ts';
import { expectAudited, expectDoses, scanAtBedside } from '../support/med-pass.ts';
import { amendOrder, placeOrder } from '../support/place-order.ts';

test('an as-needed dose takes an indication, and is followed by its effect check', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const order = await placeOrder(
    ward,
    patient,
    ofDrug('ibuprofen 400 mg tablet', '400 mg', { schedule: asNeeded({ minIntervalMinutes: 360 }) }),
  );
  const phone = await openPhone('nurse');
  await scanAtBedside(phone, patient, packOf(order));
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.choose('pain');
  await phone.tap('Confirm');

  await phone.tap(/Check the effect at 11:0/);
  await phone.choose('Effective');
  await phone.expectAccessible();
  await phone.tap('Save');
  await expect(phone.byRole('article', /^Effect check/)).toContainText(/Effective.*Sent/);
  await expect(phone.text('Check the effect')).toBeHidden();

  await phone.scan(packOf(order));
  await expect(phone.byRole('article', order.drugName)).toContainText(/Last dose: 400 mg.*Too soon/);
});

test('an infusion is started, changed, paused and rebagged, and stays in view until it is stopped', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient, {
    ...ofDrug('sodium chloride 0.9% 1000 mL bag', '75-125 mL/h'),
    dosing: doseOf('75-125 mL/h', 'infusion'),
    schedule: { kind: 'continuous' },
    routes: ['intravenous'],
  });
  const phone = await openPhone('nurse');
  const setRate = async (rate, button) => {
    await phone.field('Rate on the pump').fill(rate);
    await phone.tap(button);
  };
  await scanAtBedside(phone, patient, packOf(order));
  await setRate('125', 'Confirm');

  await phone.tap(/Running at 125 mL\/h/);
  await phone.tap('Change, pause or stop');
  await phone.field('Rate on the pump').fill('750');
  await expect(phone.text('Not the ordered rate')).toBeVisible();
  await expect(phone.button('Save')).toBeDisabled();
  await phone.expectAccessible();
  await setRate('75', 'Save');

  await phone.tap(/Running at 75 mL\/h/);
  await expect(phone.byRole('dialog')).toContainText(/Running at 75 mL\/h.*Last bag hung at 125 mL\/h/);
  await phone.tap('Change, pause or stop');
  await phone.choose('Pause');
  await phone.choose('No IV access');
  await phone.tap('Save');
  await expect(phone.button(/Paused since/)).toBeVisible();
  await phone.scan(packOf(order));
  await setRate('100', 'Confirm');
  await expectDoses(ward, patient).toMatchObject([
    { flags: [], body: { course: 'infusion-start' } },
    { flags: [], body: { course: 'new-bag' } },
  ]);

  await amendOrder(ward, patient, order, { status: 'discontinued' });
  await phone.tap(/Running at 100 mL\/h.*Order discontinued/);
  await phone.tap('Change, pause or stop');
  await phone.choose('Order ended');
  await phone.tap('Save');
  await expect(phone.byRole('article', /^Stopped/)).toContainText('Sent');
  await expect(phone.text('Running at')).toBeHidden();
});

test('refused, unscanned and corrected doses all reach the 24-hour record', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  await placeOrder(ward, patient);
  await giveDose(
    ward,
    'nurse',
    patient,
    await placeOrder(ward, patient, ofDrug('lisinopril 10 mg tablet', '10 mg')),
  );
  const phone = await openPhone('nurse');
  await phone.openChart(patient);
  await phone.tap(/^metoprolol/);
  await phone.expectAccessible();
  await phone.tap('Held or refused');
  await phone.choose('Refused');
  await phone.choose('Nausea');
  await phone.expectAccessible();
  await expect(phone.button('Save')).toBeDisabled();
  await phone.scan(patient.wristbandCode);
  await phone.tap('Save');

  await phone.tap('More for this patient');
  await phone.expectAccessible();
  await phone.tap('Record what happened');
  await phone.tap('A drug with no order here');
  await phone.field('Drug').fill('naloxone');
  await phone.field('Amount given').fill('0.4');
  for (const chip of ['mg', 'IV', '15 min ago', 'Emergency']) await phone.choose(chip);
  await phone.expectAccessible();
  await phone.tap('Save');
  await expectAudited(ward, { action: 'dose', outcome: 'override' });

  await phone.tap('24-hour record');
  await expect(phone.button(/^Refused: metoprolol.*Nausea.*Amara Okafor · due 10:00/)).toBeVisible();
  await expect(phone.button(/^Given: naloxone.*Unscanned: Emergency/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap(/^Given: lisinopril/);
  await phone.tap('Correct');
  await expect(phone.button('Save')).toBeEnabled();
  await phone.field('Amount given').fill('5');
  await phone.expectAccessible();
  await phone.tap('Save');
  await phone.byRole('dialog').getByRole('radio').first().click();
  await phone.tap(/^Save/);
  await expectDoses(ward, patient).toMatchObject([
    { body: { drugName: 'naloxone', identifiedBy: 'unscanned' }, flags: [{ code: 'unscanned' }] },
    { body: { doseGiven: '5' }, flags: [{ code: 'wrong-dose' }] },
    { body: { status: 'refused' }, flags: [] },
  ]);
});

test('a patch stays on the Meds tab until its removal is recorded', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const patch = ofDrug('nicotine 21 mg/24 hr patch', '1 patch', { routes: ['transdermal'] });
  await giveDose(ward, 'nurse', patient, await placeOrder(ward, patient, patch), { site: 'Left arm' });
  const phone = await openPhone('nurse');
  const patchCard = phone.button(/^nicotine.*Left arm/);
  await scanAtBedside(phone, patient);
  await patchCard.click();
  await expect(phone.button('Save')).toBeEnabled();
  await phone.expectAccessible();
  await phone.tap('Save');
  await expect(phone.byRole('article', /removed/i)).toContainText('Sent');
  await expect(patchCard).toBeHidden();
});

test('a toast covers neither the first card of a chart tab nor its main action', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient);
  const phone = await openPhone('nurse');
  await scanAtBedside(phone, patient);
  const card = await phone.button(/^metoprolol/).boundingBox();
  const action = await phone.button('Start med pass').boundingBox();
  await phone.scan(packOf(order));

  // Polled inside the page, because a toast lasts only 2.5 seconds.
  const toastInGap = phone.page.waitForFunction(
    ({ gapTop, gapBottom }) => {
      const box = document.querySelector('[data-sonner-toast]')?.getBoundingClientRect();
      return box && box.top >= gapTop && box.bottom <= gapBottom;
    },
    { gapTop: card.y + card.height, gapBottom: action.y },
  );
  await phone.tap('Confirm');
  expect(await (await toastInGap).jsonValue()).toBe(true);
});

test('the message about a missing dose links back to its order', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  await placeOrder(ward, patient);
  const phone = await openPhone('nurse');
  await phone.openChart(patient);
  for (const button of [/^metoprolol/, 'Dose missing', 'Send']) await phone.tap(button);
  await expect(phone.byRole('article')).toContainText('Sent');
  await phone.tap(/metoprolol/);
  await expect(phone.byRole('heading', /^Order/)).toBeVisible();
  await expect(phone.button('Scan to give')).toBeVisible();
  await phone.expectAccessible();
});
