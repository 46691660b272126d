import { randomBytes } from 'node:crypto';
import { parseEnv } from 'node:util';
import { addDays } from '@bedside/clinical/time';
import { connectOrExplain } from '@bedside/server/db/database';
import { startIdentityProvider } from '../stand-ins/identity-provider.ts';
import { accounts, FACILITY_CODE, people } from '../stand-ins/invented-facility.ts';
import { expect, test } from '../support/browser-test.ts';
import { createDatabase } from '../support/database.ts';
import { packCode } from '../support/drugs.ts';
import { holdPhone, type Phone } from '../support/phone.ts';
import { freePort } from '../support/ports.ts';
import { startProgram } from '../support/program.ts';

const PATIENT = { name: 'Rivera, Ana', wristbandCode: 'BAND-A100' };
const DRUG = { name: 'Amlodipine 5 mg tablet', ndc: '12345-6789-0' };
const STAFF_CSV = `name,subject,role,units,badge\n${people.nurse.name},nurse,nurse,4 West,${people.nurse.badge}\n`;

/** The production server uses the system clock. In this zone it is 12:xx, hours from a shift change. */
function getMiddayZone(): string {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

async function runFacility(
  settings: Record<string, string>,
  args: string[],
  options: Record<string, string> = {},
) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { exitCode, stdout, stderr } = await startProgram('facility', settings, [...args, ...flags]).ended;
  expect({ exitCode, stderr }).toEqual({ exitCode: 0, stderr: '' });
  return stdout;
}

async function activateLicence(phone: Phone, licenceKey: string) {
  await expect(phone.text('Facility licence inactive')).toBeVisible();
  await phone.field('Licence key').fill(licenceKey.trim());
  await phone.tap('Activate licence');
}

async function addUnitAndStaff(phone: Phone) {
  await phone.tap('Add the first unit');
  await phone.field('Unit name').fill('4 West');
  await phone.tap('Save');

  await phone.tap('Add staff');
  await phone.tap('Add user');
  await phone.field('Name').fill(people.charge.name);
  await phone.field('Sign-on ID').fill('charge');
  await phone.choose('Charge nurse');
  await phone.choose('4 West');
  await phone.scan(people.charge.badge);
  await expect(phone.field('Badge code')).toHaveValue(people.charge.badge);
  await phone.tap('Save');

  await phone.tap('Import');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a CSV file');
  await (
    await fileChooser
  ).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(STAFF_CSV) });
  await phone.tap('Import');
  await expect(phone.button(`${people.nurse.name} Nurse · 4 West`)).toBeVisible();
  await phone.tap('Back');
}

async function admitPatient(phone: Phone) {
  await phone.openTab('More');
  await phone.tap('Admit a patient');
  await phone.field('Name').fill(PATIENT.name);
  await phone.field('MRN').fill('A100');
  await phone.field('Birth date').fill('19480307');
  await phone.choose('Female');
  await phone.choose('None known');
  await phone.field('Room').fill('412');
  await phone.field('Wristband code (optional)').fill(PATIENT.wristbandCode);
  await phone.tap('Admit');
}

async function enterOrder(phone: Phone) {
  for (const button of ['More for this patient', 'Medication orders', 'New order']) await phone.tap(button);
  await phone.field('Drug').fill(DRUG.name);
  await phone.field('NDC or barcode').fill(DRUG.ndc);
  for (const choice of ['By mouth', 'mg', 'Once']) await phone.choose(choice);
  await phone.field('Dose').fill('5');
  await phone.tap('Check order');
  await phone.tap('Save order');
  await expect(phone.button(/^Stop /)).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button('More for this patient')).toBeVisible();
  await phone.tap('Back');
}

async function assignPatient(phone: Phone) {
  await phone.byRole('tab', /^Unit/).click();
  await phone.tap('Assignments');
  await phone.byRole('checkbox', new RegExp(PATIENT.name)).click();
  await phone.byRole('radio', new RegExp(people.nurse.name)).click();
  await phone.tap('Publish');
  await expect(phone.text(`Published by ${people.charge.name}`)).toBeVisible();
  await phone.tap('Back');
}

async function giveDose(phone: Phone) {
  await expect(phone.text(PATIENT.name)).toBeVisible();
  await phone.scan(PATIENT.wristbandCode);
  await expect(phone.text('Band scanned')).toBeVisible();
  await phone.scan(packCode(DRUG.ndc));
  await phone.tap('Confirm');
  await expect(phone.text('Dose charted')).toBeVisible();
}

test('a hospital goes from an empty database to a given dose', async ({ page }, testInfo) => {
  test.slow();
  await using resources = new AsyncDisposableStack();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const database = resources.adopt(await createDatabase('test'), ({ drop }) => drop());
  const provider = resources.adopt(await startIdentityProvider(url, accounts), ({ close }) => close());

  const keyFile = testInfo.outputPath('publisher.pem');
  const publicKeySetting = parseEnv(await runFacility({}, ['make-signing-key', keyFile]));
  const licenceKey = await runFacility({}, ['issue-licence'], {
    key: keyFile,
    facility: FACILITY_CODE,
    server: url,
    expires: addDays(new Date().toISOString().slice(0, 10), 365),
  });

  const settings = {
    ...publicKeySetting,
    DATABASE_URL: database.url,
    SERVER_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: String(port),
  };
  await runFacility({ ...settings, OIDC_CLIENT_SECRET: provider.settings.clientSecret }, ['create'], {
    code: FACILITY_CODE,
    name: 'Alder Creek Hospital',
    zone: getMiddayZone(),
    issuer: provider.settings.issuer,
    'client-id': provider.settings.clientId,
    'admin-name': people.admin.name,
    'admin-subject': 'admin',
  });
  await resources.adopt(startProgram('main', settings), async ({ stop }) => void (await stop())).listening();

  await page.goto(url);
  const phone = await holdPhone(page);
  await phone.signIn(people.admin.name);
  await activateLicence(phone, licenceKey);
  await addUnitAndStaff(phone);
  await phone.signOut();

  await phone.signIn(people.charge.name);
  await admitPatient(phone);
  await enterOrder(phone);
  await assignPatient(phone);
  await phone.signOut();

  await phone.signIn(people.nurse.name);
  await giveDose(phone);

  const client = resources.adopt(await connectOrExplain(database.url), (connected) => connected.end());
  const query = `select body->>'doseGiven' as dose, flags from records where kind = 'dose'`;
  await expect.poll(async () => (await client.query(query)).rows).toEqual([{ dose: '5', flags: [] }]);
  await page.close();
});
