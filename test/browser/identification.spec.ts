import { expect, test } from '../support/browser-test.ts';
import { drawBarcode, showPicture } from '../support/camera.ts';

const audited = (ward, entry) => expect.poll(ward.auditTrail).toContainEqual(expect.objectContaining(entry));

test('a band scanned anywhere opens that patient, and the look is audited', async ({ ward, openPhone }) => {
  const [first, second] = [await ward.admit(), await ward.admit({ nurse: 'colleague' })];
  const phone = await openPhone('nurse');
  await phone.openTab('More');

  await phone.scan(first.wristbandCode);
  await expect(phone.byRole('banner')).toContainText(first.name);
  await expect(phone.byRole('banner')).toContainText(`7 Mar 1956 (70 y) · MRN ${first.mrn}`);
  await expect(phone.text('Band scanned')).toBeVisible();
  await phone.expectAccessible();

  await phone.scan(second.wristbandCode);
  await expect(phone.byRole('banner')).toContainText(second.name);
  await audited(ward, { action: 'chart-view', patientId: second.id });

  await phone.tap('Back');
  await expect(phone.button('Sign out')).toBeVisible();
});

test('the camera reads a picture of a band once, however long it stays in view', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const phone = await openPhone('nurse', { camera: true });
  await phone.tap('Scan wristband');
  await showPicture(phone.page, await drawBarcode('code128', patient.wristbandCode));
  await expect(phone.byRole('banner')).toContainText(patient.name);
  await audited(ward, { action: 'chart-view' });
  expect((await ward.auditTrail()).filter(({ action }) => action === 'identification')).toHaveLength(1);
});

test("another unit's band is a mismatch that names nobody", async ({ ward, openPhone }) => {
  const [patient, elsewhere] = [await ward.admit(), await ward.admit({ unit: 'maternity' })];
  const phone = await openPhone('nurse', { camera: true });
  await phone.openChart(patient);
  await phone.tap('Scan band');
  await phone.scan(elsewhere.wristbandCode);

  await expect(phone.stop()).toContainText('Wrong patient');
  await expect(phone.stop()).not.toContainText(elsewhere.name);
  await phone.expectAccessible();
  await audited(ward, { outcome: 'mismatch', patientId: patient.id });
});

test('with the camera denied, a typed code needs a reason and is audited as an override', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const phone = await openPhone('nurse', { permissions: [] });
  await phone.tap('Scan wristband');
  await expect(phone.text('Camera access is off')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Type the code');
  await phone.field('Code').fill(patient.wristbandCode);
  await phone.tap('Use this code');
  await expect(phone.text('Required')).toBeVisible();
  await phone.expectAccessible();

  await phone.choose('No camera');
  await phone.tap('Use this code');
  await expect(phone.byRole('banner')).toContainText(patient.name);
  await audited(ward, { action: 'identification', outcome: 'override' });
});

test("typing a band's code on a keyboard is not a scan", async ({ ward, openPhone }) => {
  const [typed, scanned] = [await ward.admit(), await ward.admit()];
  const phone = await openPhone('nurse');
  await phone.typeOnKeyboard(typed.wristbandCode);
  await phone.scan(scanned.wristbandCode);
  await audited(ward, { action: 'identification', patientId: scanned.id });
  expect(await ward.auditTrail()).not.toContainEqual(
    expect.objectContaining({ action: 'identification', patientId: typed.id }),
  );
});

test('a band scan ends after five idle minutes', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const phone = await openPhone('nurse');
  await phone.scan(patient.wristbandCode);
  await expect(phone.text('Band scanned')).toBeVisible();

  await phone.leaveIdle(6);
  await expect(phone.text('Band scanned')).toBeHidden();
});

test('a scan that lands in a text field is taken back out of it', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const phone = await openPhone('nurse');
  await phone.openChart(patient);
  await phone.tap('More for this patient');
  await phone.tap('Allergies');
  await phone.tap('Add an allergy');
  await phone.field('Allergic to').fill('Latex');
  await phone.scan(patient.wristbandCode);
  await expect(phone.text('Scan ignored')).toBeVisible();
  await expect(phone.field('Allergic to')).toHaveValue('Latex');
  await phone.expectAccessible();
});
