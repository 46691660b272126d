import { getFacilitySettings } from '@bedside/contract/facility';
import { importStaff } from '@bedside/contract/staff';
import { people } from '../stand-ins/invented-facility.ts';
import { startPrinter } from '../stand-ins/printer.ts';
import { expect, test } from '../support/browser-test.ts';
import { showPicture } from '../support/camera.ts';
import { issueLicence, setClockBeforeExpiry } from '../support/licence.ts';
import type { Phone } from '../support/phone.ts';

const BLOCK_TITLE = 'Facility licence inactive';

async function openUser(admin: Phone, name: string) {
  await admin.tap(/^Staff/);
  await admin.tap(new RegExp(`^${name}`));
}

test("a role change and a deactivation reach the nurse's open phone", async ({ ward, openPhone }) => {
  await ward.admit();
  const [nurse, admin] = [await openPhone('nurse'), await openPhone('admin')];
  await admin.expectAccessible();
  await openUser(admin, people.nurse.name);
  await admin.choose('Charge nurse');
  await admin.expectAccessible();
  await admin.tap('Save');
  await expect(nurse.byRole('tab', /^Unit/)).toBeVisible();

  await admin.button(/^Amara Okafor Charge nurse/).waitFor();
  await admin.expectAccessible();
  await admin.tap(/^Amara Okafor Charge nurse/);
  await admin.tap('Deactivate');
  await admin.byRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await expect(nurse.button('Single sign-on')).toBeVisible();
});

test('scrolling the staff list loads its next page', async ({ ward, openPhone }) => {
  const rows = Array.from({ length: 60 }, (_, index) => `Hana Ito ${index + 10},hito-${index},nurse`);
  const base64 = btoa(['name,subject,role', ...rows].join('\n'));
  await ward.as('admin').call(importStaff, { base64, isDryRun: false });
  const admin = await openPhone('admin');
  await admin.tap(/^Staff/);
  await admin.button(/^Amara Okafor/).hover();
  await expect(async () => {
    await admin.page.mouse.wheel(0, 2000);
    expect(await admin.button(/^Hana Ito 69/).count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('an administrator signs out a lost phone', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const [nurse, admin] = [await openPhone('nurse'), await openPhone('admin')];
  await expect(nurse.text(patient.name)).toBeVisible();
  await openUser(admin, people.nurse.name);
  await admin.tap(/^Lost phone/);
  await admin.tap('Sign it out');

  await expect(admin.text('Signed out as lost')).toBeVisible();
  await expect(nurse.button('Single sign-on')).toBeVisible();
  await expect.poll(nurse.rawStorage).not.toContain('cache/');
});

test("an administrator sets a unit's printer and prints a test label", async ({ openPhone }) => {
  const printer = await startPrinter();
  const admin = await openPhone('admin');
  await admin.tap(/^Units and printers/);
  await admin.tap(/^4 West Medical/);
  await admin.field(/^Label printer/).fill(printer.address);
  await admin.expectAccessible();
  await admin.tap('Save');
  await admin.button(/^4 West Medical Printer at/).waitFor();
  await admin.expectAccessible();
  await admin.tap(/^4 West Medical Printer at/);
  await admin.tap('Print a test label');
  await expect.poll(() => printer.labels).toHaveLength(1);
  await printer.switchOff();
});

test('an administrator changes shift and ward times', async ({ ward, openPhone }) => {
  const admin = await openPhone('admin');
  await admin.tap(/^Name and times/);
  await admin.field('Day shift starts').fill('630');
  await admin.field('Twice daily').fill('0800 2000');
  await admin.expectAccessible();
  await admin.tap('Save');
  await expect(admin.text('Shifts start at 06:30 and 19:00')).toBeVisible();
  const { wardTimes } = await ward.as('admin').call(getFacilitySettings, {});
  expect(wardTimes.twiceDaily).toEqual(['08:00', '20:00']);
});

test("a new phone's camera reads the set-up code from the Admin screen", async ({ openPhone }) => {
  const admin = await openPhone('admin', { colorScheme: 'dark' });
  await admin.tap(/^Set-up code/);
  const picture = await admin.byRole('img', 'Set-up code').screenshot();
  await admin.expectAccessible();

  const newPhone = await openPhone(null, { camera: true });
  await newPhone.tap('Use the camera');
  await showPicture(newPhone.page, picture);
  await expect(newPhone.field('Facility code')).toHaveValue('ALDER');
});

test('an expired licence blocks an offline phone until an administrator renews it', async ({
  ward,
  openPhone,
}) => {
  await setClockBeforeExpiry(ward, 5);
  const patient = await ward.admit();
  const nurse = await openPhone('nurse');
  await expect(nurse.text(patient.name)).toBeVisible();

  await nurse.setOffline(true);
  ward.clock.advanceMinutes(6);
  await nurse.leaveIdle(6);
  await expect(nurse.text(BLOCK_TITLE)).toBeVisible();
  await expect(nurse.text(patient.name)).toHaveCount(0);
  await nurse.expectAccessible();

  await nurse.setOffline(false);
  const admin = await openPhone(null);
  await admin.signIn(people.admin.name);
  await admin.field('Licence key').fill(await issueLicence(ward));
  await admin.tap('Renew licence');
  await admin.tap(/^Licence Active until 31 Dec 2035/);
  await admin.field('Licence key').waitFor();
  await admin.expectAccessible();
  await expect(nurse.text(patient.name)).toBeVisible({ timeout: 45_000 });
});
