import { addHours } from '@bedside/clinical/time';
import { aMedicationRequest } from '../stand-ins/hospital/resources.ts';
import { people } from '../stand-ins/invented-facility.ts';
import { expect, test } from '../support/browser-test.ts';
import { drawBarcode, showPicture, stallDecoder } from '../support/camera.ts';
import { asNeeded, ofDrug, packOf } from '../support/doses.ts';
import { stock } from '../support/give-dose.ts';
import { linkHospital } from '../support/hospital.ts';
import { expectAudited, expectDoses, scanAtBedside } from '../support/med-pass.ts';
import { amendOrder, placeOrder } from '../support/place-order.ts';
import { NOW } from '../support/samples.ts';

test("Acceptance 1: another patient's band on the Med Pass is a red, audited mismatch", async ({
  ward,
  openPhone,
}) => {
  const [patient, other] = [await ward.admit(), await ward.admit()];
  const order = await placeOrder(ward, patient);
  const phone = await openPhone('nurse');
  await scanAtBedside(phone, patient, packOf(order));
  await expect(phone.button('Confirm')).toBeEnabled();

  await phone.scan(other.wristbandCode);
  await expect(phone.stop()).toContainText('Wrong patient');
  await phone.tap('Go back');
  await expect(phone.button('Confirm')).toBeDisabled();
  await expectAudited(ward, { action: 'patient-check', outcome: 'mismatch', patientId: patient.id });
});

test('Acceptance 2: through the camera, a different drug fails Right drug, and the ordered one passes', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  await placeOrder(ward, patient, ofDrug('amlodipine 5 mg tablet', '5 mg', { ndcBarcode: '12345-6789-0' }));
  const gtin = (await stock(ward, 'metformin 500 mg tablet')).slice(2, 16);
  const phone = await openPhone('nurse', { camera: true });
  await phone.openChart(patient);
  await phone.tap('Start med pass');
  await phone.tap('Use the camera');
  await showPicture(phone.page, await drawBarcode('code128', patient.wristbandCode));
  await expect(phone.text('Scan a medication')).toBeVisible();

  await showPicture(phone.page, await drawBarcode('gs1datamatrix', `(01)${gtin}(17)391231(10)A17`));
  await expect(phone.stop()).toContainText(
    /Wrong drug.*Ordered:\s*amlodipine 5 mg.*Scanned:\s*metformin 500 mg/is,
  );
  await showPicture(phone.page, null);
  await expectAudited(ward, { action: 'drug-check', outcome: 'mismatch' });
  await phone.tap('Go back');
  await expect(phone.byRole('img', 'Right drug: failed')).toBeVisible();
  await expect(phone.button('Confirm')).toBeDisabled();

  await showPicture(phone.page, await drawBarcode('upca', '312345678906'));
  await phone.tap('Confirm');
  await expectDoses(ward, patient).toMatchObject([
    { band: { method: 'camera' }, body: { doseGiven: '5', packs: [{ method: 'camera' }] } },
  ]);
  // The band stayed in view when the drug step began.
  expect((await ward.auditTrail()).filter(({ action }) => action === 'identification')).toHaveLength(1);
});

test('Acceptance 3: a dose two hours late needs a reason before it is saved', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient, { startsAt: addHours(NOW, -2), schedule: { kind: 'once' } });
  const phone = await openPhone('nurse');
  await expect(phone.text('1 overdue')).toBeVisible();
  await scanAtBedside(phone, patient, packOf(order));
  await expect(phone.byRole('img', 'Right time: needs a reason')).toBeVisible();
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.expectAccessible();

  await phone.choose('Off the unit');
  await phone.tap('Confirm');
  await expectDoses(ward, patient).toMatchObject([
    { flags: [], body: { overrides: { late: 'Off the unit' } } },
  ]);
  await expectAudited(ward, { action: 'dose', outcome: 'override' });
});

test('Acceptance 4: a drug that the patient is allergic to is a hard stop', async ({ ward, openPhone }) => {
  const patient = await ward.admit({
    allergies: [{ substance: 'PCN', category: 'medication', reaction: null }],
  });
  const order = await placeOrder(
    ward,
    patient,
    ofDrug('Zosyn 4.5 g vial', '4.5 g', { routes: ['intravenous'] }),
  );
  const phone = await openPhone('nurse');
  await scanAtBedside(phone, patient, packOf(order));
  await expect(phone.stop()).toContainText('The patient is allergic to PCN');
  await expect(phone.stop().getByRole('button')).toHaveText(['Go back']);

  await phone.tap('Go back');
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.expectAccessible();
  await expectAudited(ward, { action: 'allergy-check', outcome: 'mismatch' });
});

test("a band, a pack and one tap take a hospital's order to the hospital's record", async ({
  ward,
  openPhone,
}) => {
  const hospital = await linkHospital(ward);
  const visit = await hospital.admit({ admittedAt: addHours(NOW, -3) });
  await hospital.put(aMedicationRequest(visit));
  await hospital.sync();
  const phone = await openPhone('nurse');
  await expect(phone.text('1 dose due')).toBeVisible();
  const getTapCount = await phone.startTapCounter();

  await scanAtBedside(phone, visit.patient, '0100312345678906');
  await phone.tap('Confirm');
  await expect(phone.byRole('article', /Given: metoprolol/)).toContainText('Sent · in the hospital record');
  expect(await getTapCount()).toBe(1);
  await phone.expectAccessible();
  expect(await hospital.all('MedicationAdministration')).toMatchObject([
    { status: 'completed', dosage: { dose: { value: 25, unit: 'mg' } } },
  ]);
});

test('five routine drugs are one band, five packs in any order and one tap', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const packs = [];
  for (const name of ['amlodipine 5', 'lisinopril 10', 'atorvastatin 40', 'furosemide 20', 'sertraline 50']) {
    packs.push(
      packOf(await placeOrder(ward, patient, ofDrug(`${name} mg tablet`, `${name.split(' ')[1]} mg`))),
    );
  }
  const phone = await openPhone('nurse');
  const getTapCount = await phone.startTapCounter();

  await scanAtBedside(phone, patient, ...[3, 0, 4, 2, 1].map((index) => packs[index]));
  await expect(phone.byRole('img', /^Right \w+: passed$/)).toHaveCount(35);
  await expect(phone.byRole('img', 'Right reason: passed').last()).toBeInViewport({ ratio: 1 });
  await phone.tap('Confirm 5 doses');
  await expect(phone.text('No scheduled dose is due now.')).toBeVisible();
  await expectDoses(ward, patient).toMatchObject(
    Array(5).fill({ flags: [], body: { identifiedBy: 'scan' } }),
  );
  expect(await getTapCount()).toBe(1);
});

test('650 mg from 325 mg tablets passes on the second tablet, and a third is refused', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const pack = packOf(await placeOrder(ward, patient, ofDrug('acetaminophen 325 mg tablet', '650 mg')));
  const phone = await openPhone('nurse');
  await scanAtBedside(phone, patient, pack);
  await expect(phone.byRole('article')).toContainText('Scan 1 more');
  await expect(phone.button('Confirm')).toBeDisabled();

  await phone.scan(pack);
  await expect(phone.text('Give 2 tablets')).toBeVisible();
  await phone.scan(pack);
  await expect(phone.stop()).toContainText('One pack too many');
  await phone.tap('Go back');
  await phone.tap('Confirm');
  await expectDoses(ward, patient).toMatchObject([
    { flags: [], body: { doseGiven: '650', packs: [{}, {}] } },
  ]);
});

test("one tablet in the camera's view is not counted again after the app stalls", async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  await placeOrder(
    ward,
    patient,
    ofDrug('acetaminophen 325 mg tablet', '650 mg', { ndcBarcode: '12345-6789-0' }),
  );
  const phone = await openPhone('nurse', { camera: true });
  await scanAtBedside(phone, patient);
  await phone.tap('Start med pass');
  await phone.tap('Use the camera');
  await showPicture(phone.page, await drawBarcode('upca', '312345678906'));
  await expect(phone.byRole('article')).toContainText('Scan 1 more');

  await stallDecoder(phone.page, 2000);
  await expect(phone.byRole('article')).toContainText('Scan 1 more');
  await expect(phone.button('Confirm')).toBeDisabled();
});

test('after two charts, the witness dialog alone gets each scan', async ({ ward, openPhone }) => {
  const [first, patient] = [await ward.admit(), await ward.admit()];
  const order = await placeOrder(ward, patient, ofDrug('warfarin 5 mg tablet', '5 mg', { highAlert: true }));
  const phone = await openPhone('nurse');
  await scanAtBedside(phone, first);
  await phone.scan(patient.wristbandCode);
  await expect(phone.byRole('banner')).toContainText(patient.name);
  await phone.scan(packOf(order));
  await expect(phone.button('Confirm')).toBeDisabled();

  await phone.tap('Get a witness');
  await phone.scan(first.wristbandCode);
  await expect(phone.byRole('dialog', 'Witness')).toContainText('That is not a staff badge');
  await phone.scan(people.nurse.badge);
  await expect(phone.text('You cannot witness your own dose')).toBeVisible();
  await phone.expectAccessible();
  await phone.scan(people.colleague.badge);
  await expect(phone.text('Witnessed by Ben Castillo')).toBeVisible();

  await phone.tap('Confirm');
  await expectDoses(ward, patient).toMatchObject([
    { flags: [], body: { witness: { userId: ward.facility.userIds.colleague } } },
  ]);
  expect((await ward.auditTrail()).map(({ action }) => action)).not.toContain('patient-check');
  expect(JSON.stringify(await ward.db.selectFrom('records').selectAll().execute())).not.toContain('STAFF-');
});

test('an order put on hold while the pass is open turns Confirm off and says why', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient);
  const phone = await openPhone('nurse');
  await scanAtBedside(phone, patient, packOf(order));
  await expect(phone.button('Confirm')).toBeEnabled();

  await amendOrder(ward, patient, order, { status: 'on-hold' });
  await expect(phone.byRole('article')).toContainText('Order on hold');
  await expect(phone.byRole('img', 'Right reason: failed')).toBeVisible();
  await expect(phone.button('Confirm')).toBeDisabled();
});

test('a pack that fits two orders asks which one it is for', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const scheduled = await placeOrder(ward, patient);
  const { id } = await placeOrder(ward, patient, { ndcBarcode: scheduled.ndcBarcode, schedule: asNeeded() });
  const phone = await openPhone('nurse');
  await scanAtBedside(phone, patient, packOf(scheduled));
  const sheet = phone.byRole('dialog', 'Which order is this for?');
  await expect(sheet.getByRole('button', { name: /^metoprolol/ })).toHaveCount(2);
  await phone.expectAccessible();

  await sheet.getByRole('button', { name: /as needed/i }).click();
  await phone.choose('pain');
  await phone.tap('Confirm');
  await expectDoses(ward, patient).toMatchObject([{ body: { orderId: id } }]);
});
