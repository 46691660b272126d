import { addHours } from '@bedside/clinical/time';
import { expect, test } from '../support/browser-test.ts';
import { showPicture } from '../support/camera.ts';
import { admitFamily, labelOf, someMilk } from '../support/infants.ts';
import { NOW } from '../support/samples.ts';

const volumes = (ward) => async () =>
  (await ward.db.selectFrom('milkContainers').select('volumeMl').orderBy('volumeMl').execute()).map(
    ({ volumeMl }) => volumeMl,
  );
const expectAudit = (ward, entry) =>
  expect.poll(ward.auditTrail).toContainEqual(expect.objectContaining(entry));

async function storeMilk(ward, mother, stored = {}) {
  const { body } = await ward.as('maternityNurse').record(mother, 'milk-label', someMilk(mother.id, stored));
  return labelOf(body).code;
}

async function atTheCot(openPhone, baby, who = 'maternityNurse') {
  const phone = await openPhone(who, { camera: true });
  await phone.scan(baby.wristbandCode);
  await expect(phone.byRole('banner')).toContainText(baby.name);
  return phone;
}

async function labelFreshMilk(phone, volume) {
  await phone.openTab('Infant Care');
  await phone.tap('Label milk');
  await phone.field('Volume').fill(volume);
  await phone.expectAccessible();
  await phone.tap('Make label');
}

/** Reads the code off the label on the screen, and puts the label away. */
async function takeLabel(phone) {
  const [code] = /BM-\w+/.exec(await phone.byRole('figure').innerText());
  await phone.tap('Close');
  return code;
}

test('Acceptance 6: refrigerated milk expressed 100 h ago cannot be fed', async ({ ward, openPhone }) => {
  const { mother, baby } = await admitFamily(ward, 'Lindqvist');
  const code = await storeMilk(ward, mother, { storage: 'refrigerated', expressedAt: addHours(NOW, -100) });
  const phone = await atTheCot(openPhone, baby);
  await phone.scan(code);
  await expect(phone.stop()).toContainText('Milk expired');
  await phone.tap('Go back');
  await expect(phone.button('Record feeding')).toBeDisabled();
  await expectAudit(ward, { action: 'milk-check', outcome: 'mismatch', patientId: baby.id });
});

test("Acceptance 7: another mother's band is a mismatch, and the baby's own mother's a match", async ({
  ward,
  openPhone,
}) => {
  const [{ mother, baby }, other] = [await admitFamily(ward, 'Lindqvist'), await admitFamily(ward, 'Osei')];
  const phone = await atTheCot(openPhone, baby);
  await expect(phone.byRole('tab', 'Infant Care')).toHaveAttribute('aria-selected', 'true');
  await phone.expectAccessible();
  await phone.tap(/^Check pairing/);
  await expect(phone.text("Scan the mother's band")).toBeVisible();
  await phone.scan(other.mother.wristbandCode);
  await expect(phone.stop()).toContainText('Wrong mother');
  await expectAudit(ward, { action: 'mother-check', outcome: 'mismatch', patientId: baby.id });

  await phone.tap('Go back');
  await phone.scan(mother.wristbandCode);
  await expect(phone.text('Mother and baby match')).toBeVisible();
  await phone.expectAccessible();
  await expectAudit(ward, { action: 'pairing', outcome: 'ok', patientId: baby.id });
});

test('milk is labelled, the camera reads a picture of that label, and the feeding counts as intake', async ({
  ward,
  openPhone,
}) => {
  const { mother, baby } = await admitFamily(ward, 'Lindqvist');
  const phone = await atTheCot(openPhone, baby);
  await labelFreshMilk(phone, '45');
  await expect(phone.byRole('figure')).toContainText(
    new RegExp(`${mother.name}.*MRN ${mother.mrn}.*USE BY 9 Feb 2027 14:0`, 's'),
  );
  await phone.expectAccessible();
  const picture = await phone.byRole('figure').screenshot();
  for (const button of ['Close', 'Back', 'Feed', 'Use the camera']) await phone.tap(button);

  await showPicture(phone.page, picture);
  await expect(phone.text('Right milk for this baby')).toBeVisible();
  await phone.field('Volume fed').fill('50');
  await phone.tap('Record feeding');
  await expect(phone.text('Only 45 mL is left')).toBeVisible();
  await phone.expectAccessible();
  await phone.field('Volume fed').fill('12.5');
  await phone.tap('Record feeding');
  await expect(phone.button(/^32.5 mL left/)).toBeVisible();
  await expect.poll(volumes(ward)).toEqual(['32.5']);
  await phone.openTab('Vitals/I&O');
  await phone.choose('Fluids');
  await expect(phone.byRole('row', 'This shift 12.5 0 +12.5')).toBeVisible();
});

test("each twin's feeding is two scans, a volume and one tap, and another mother's milk is a stop", async ({
  ward,
  openPhone,
}) => {
  const { mother, babies } = await admitFamily(ward, 'Lindqvist', ['Twin A', 'Twin B']);
  const [ours, theirs] = [
    await storeMilk(ward, mother),
    await storeMilk(ward, (await admitFamily(ward, 'Osei')).mother),
  ];
  const phone = await openPhone('maternityNurse', { camera: true });
  await phone.setOffline(true);
  for (const [twin, left] of [
    [babies[0], 60],
    [babies[1], 35],
  ]) {
    const getTapCount = await phone.startTapCounter();
    await phone.scan(twin.wristbandCode);
    await expect(phone.byRole('banner')).toContainText(twin.name);
    await phone.scan(ours);
    await expect(phone.text(`${left} mL left`)).toBeVisible();
    await phone.field('Volume fed').and(phone.page.locator(':focus')).fill('25');
    await phone.tap('Record feeding');
    await expect(phone.byRole('tab', 'Infant Care')).toBeVisible();
    expect(await getTapCount()).toBe(1);
  }

  await phone.scan(theirs);
  await expect(phone.stop()).toContainText('Wrong milk');
  await phone.tap('Go back');
  await phone.scan(babies[0].wristbandCode);
  await expect(phone.stop()).toContainText('Wrong patient');
  await phone.setOffline(false);
  await expect.poll(volumes(ward)).toEqual(['10', '60']);
});

test('milk labelled offline is chilled, frozen, thawed, pooled, fortified, split, warmed and discarded', async ({
  ward,
  openPhone,
}) => {
  const { mother } = await admitFamily(ward, 'Lindqvist');
  const older = await storeMilk(ward, mother, { storage: 'refrigerated', expressedAt: addHours(NOW, -90) });
  const phone = await atTheCot(openPhone, mother);
  await phone.setOffline(true);
  await labelFreshMilk(phone, '40');
  const code = await takeLabel(phone);
  await expect(phone.button('Refrigerate')).toBeDisabled();
  await phone.scan(code);
  await phone.expectAccessible();
  for (const [action, expiry] of [
    ['Refrigerate', '13 Feb'],
    ['Freeze', '8 Aug'],
    ['Thaw', '10 Feb'],
  ]) {
    await phone.tap(action);
    await phone.expectAccessible();
    await phone.tap('Confirm');
    await expect(phone.byRole('figure')).toContainText(`USE BY ${expiry} 2027`);
    await phone.tap('Close');
  }
  await expect(phone.button('Freeze')).toBeHidden();

  await phone.tap('Pool');
  await expect(phone.text('Scan each container to add')).toBeVisible();
  await phone.scan(older);
  await phone.expectAccessible();
  await phone.tap('Pool 2 containers');
  await expect(phone.byRole('figure')).toContainText('USE BY 9 Feb 2027 16:00');
  await phone.scan(await takeLabel(phone));
  for (const [action, field, entry] of [
    ['Fortify', /^Fortifier/, 'HMF 24 kcal/oz'],
    ['Split', /^Volume/, '0.3'],
  ]) {
    await phone.tap(action);
    await phone.field(field).fill(entry);
    await phone.expectAccessible();
    await phone.tap('Confirm');
    await phone.scan(await takeLabel(phone));
  }
  await phone.tap('Warm');
  await phone.tap('Confirm');
  await expect(phone.text('0.3 mL left · Thawed, fortified, warmed')).toBeVisible();
  await phone.tap('Discard');
  await phone.choose('Spilled or contaminated');
  await phone.expectAccessible();
  await phone.tap('Confirm');

  await phone.setOffline(false);
  await expect.poll(volumes(ward)).toEqual(['0', '0', '0', '99.7']);
});

test('an unlinked baby has breast and formula feeds, until a charge nurse links the mother by both bands', async ({
  ward,
  openPhone,
}) => {
  const mother = await ward.admit({ unit: 'maternity', birthDate: '1996-05-14' });
  const baby = await ward.admit({ unit: 'maternity', birthDate: '2027-02-08' });
  const phone = await atTheCot(openPhone, baby, 'maternityCharge');
  await phone.openTab('Infant Care');
  await phone.tap('Feed');
  await phone.field('Formula name').fill('Term formula');
  await phone.field('Volume fed').fill('15');
  await phone.tap('Record feeding');
  await phone.tap('Feed');
  await phone.choose('Breast');
  await phone.field('Time at the breast').fill('20');
  await phone.tap('Record feeding');
  await expect(phone.byRole('article')).toHaveText([/Breastfed 20 min.*Sent/, /Formula 15 mL.*Sent/]);

  await phone.tap('Link mother');
  await expect(phone.button('Link mother and baby')).toBeDisabled();
  await phone.scan(mother.wristbandCode);
  await expect(phone.text('14 May 1996')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Link mother and baby');
  await expect(phone.text(`Mother: ${mother.name}`)).toBeVisible();
});
