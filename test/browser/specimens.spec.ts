import { containerNames, ownLabel } from '@bedside/clinical/specimens';
import { expect, test } from '../support/browser-test.ts';
import { orderLab } from '../support/order-lab.ts';
import { collectionOf } from '../support/specimens.ts';

const labOrders = (ward) => () => ward.db.selectFrom('labOrders').selectAll().execute();
const stops = (ward) => async () =>
  (await ward.auditTrail())
    .filter(({ outcome }) => outcome === 'mismatch')
    .map(({ action, detail }) => `${action}: ${detail.cause}`);

async function atTheBedside(openPhone, patient, who = 'nurse') {
  const phone = await openPhone(who, { camera: true });
  await phone.scan(patient.wristbandCode);
  await expect(phone.text('Band scanned')).toBeVisible();
  return phone;
}

test('Acceptance 5: band, label and Collect mark the order collected, with a time and the user', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const order = await orderLab(ward, patient);
  const phone = await openPhone('nurse', { camera: true });
  await expect(phone.text('1 specimen due')).toBeVisible();
  await phone.openChart(patient);
  await phone.openTab('Specimens');
  await phone.expectAccessible();
  await phone.tap('Collect specimens');
  await expect(phone.text('Scan the wristband')).toBeVisible();
  await phone.scan(order.hospitalLabel);
  await expect(phone.text('That is a specimen label. Scan the wristband first.')).toBeVisible();
  await expect(phone.button('Collect')).toBeDisabled();

  await phone.scan(patient.wristbandCode);
  await phone.scan(order.hospitalLabel);
  await phone.tap('Collect 1 specimen');
  await expect.poll(labOrders(ward)).toMatchObject([
    {
      status: 'collected',
      collectedAt: expect.stringMatching(/^2027-02-09T15:0/),
      collectedBy: ward.facility.userIds.nurse,
    },
  ]);
  await expect(phone.byRole('article', 'Collected: CBC')).toContainText('Amara Okafor');
});

test('three tubes are one band scan, three label scans and one tap, offline too', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const orders = [
    await orderLab(ward, patient, { test: 'CBC', priority: 'stat' }),
    await orderLab(ward, patient, { test: 'Metabolic panel', container: containerNames.gold }),
    await orderLab(ward, patient, { test: 'PT/INR', container: containerNames.citrate }),
  ];
  const phone = await atTheBedside(openPhone, patient);
  const getTapCount = await phone.startTapCounter();
  await phone.setOffline(true);
  for (const order of orders) {
    await phone.scan(order.hospitalLabel);
    await expect(phone.button(new RegExp(`${order.test}.*Scanned`))).toBeVisible();
  }
  await expect(phone.button(/Scanned/)).toHaveText([/Light blue/, /Gold/, /Lavender/]);
  await phone.expectAccessible();
  await phone.tap('Collect 3 specimens');
  await expect(phone.text('3 specimens collected')).toBeVisible();
  expect(await getTapCount()).toBe(1);

  await phone.setOffline(false);
  await expect.poll(labOrders(ward)).toMatchObject(orders.map(() => ({ status: 'collected' })));
});

test("another patient's label, a cancelled order and a tube that a colleague drew are all stopped", async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const theirs = await orderLab(ward, await ward.admit());
  const cancelled = await orderLab(ward, patient, { test: 'Lactate', requestState: 'cancelled' });
  const order = await orderLab(ward, patient);
  const phone = await atTheBedside(openPhone, patient);
  await phone.scan(order.hospitalLabel);
  await expect(phone.button('Collect 1 specimen')).toBeEnabled();

  await ward.as('colleague').record(patient, 'collection', collectionOf(order));
  await expect(phone.text('Already collected: CBC')).toBeVisible();
  await expect(phone.button('Collect')).toBeDisabled();

  for (const [{ hospitalLabel }, words] of [
    [theirs, "Not this patient's label"],
    [cancelled, 'Order cancelled'],
    [order, 'by Ben Castillo'],
  ]) {
    await phone.scan(hospitalLabel);
    await expect(phone.stop()).toContainText(words);
    await phone.tap('Go back');
  }
  await expect
    .poll(stops(ward))
    .toEqual(['other-patient', 'cancelled', 'collected'].map((cause) => `specimen-check: ${cause}`));
});

test('a failed attempt leaves the order open, and a redraw takes a new label and another container', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const order = await orderLab(ward, patient);
  const phone = await atTheBedside(openPhone, patient);
  await phone.openTab('Specimens');
  await phone.tap(/^CBC/);
  await phone.expectAccessible();
  await phone.tap('Unable to collect');
  await phone.choose('Difficult draw');
  await phone.expectAccessible();
  await phone.tap('Save attempt');
  await expect(phone.button(/^CBC.*Difficult draw.*Due/)).toBeVisible();

  await ward.as('colleague').record(patient, 'collection', collectionOf(order));
  await phone.tap(/^CBC.*Collected/);
  await phone.tap('Redraw');
  await phone.choose('Clotted');
  await phone.tap('Start redraw');
  await expect(phone.byRole('figure')).toContainText(ownLabel(order.id, 2));
  await phone.scan(order.hospitalLabel);
  await expect(phone.stop()).toContainText('This label was replaced');
  await phone.tap('Go back');

  await phone.scan(ownLabel(order.id, 2));
  await phone.tap(/^CBC.*Scanned/);
  await phone.choose('Pink (EDTA)');
  await phone.expectAccessible();
  await phone.tap('Use this container');
  await expect(phone.text('Required')).toBeVisible();
  await phone.choose('Ordered tube not in stock');
  await phone.tap('Use this container');
  await phone.tap('Collect 1 specimen');
  await expect
    .poll(labOrders(ward))
    .toMatchObject([{ status: 'collected', collectedBy: ward.facility.userIds.nurse }]);

  await phone.tap(/^Collected: CBC.*Pink/);
  await phone.tap('Correct');
  await phone.choose('15 min ago');
  await phone.expectAccessible();
  await phone.tap('Save correction');
  await phone.choose('Wrong time');
  await phone.tap('Save correction');
  await expect.poll(labOrders(ward)).toMatchObject([{ collectedAt: expect.stringContaining('T14:4') }]);
});

test('a charge nurse enters a lab order by hand, and cancels it', async ({ ward, openPhone }) => {
  const phone = await atTheBedside(openPhone, await ward.admit(), 'charge');
  await phone.openTab('Specimens');
  await phone.tap('Enter a lab order');
  await phone.field('Test').fill('PT/INR');
  await phone.choose('STAT');
  await phone.expectAccessible();
  await phone.tap('Save order');
  await phone.tap(/^PT\/INR.*Light blue.*STAT/);
  await phone.tap('Cancel order');
  await phone.choose('Duplicate');
  await phone.tap('Cancel this order');
  await expect(phone.button(/^PT\/INR.*Cancelled/)).toBeVisible();
});
