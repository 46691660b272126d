import { policy } from '@bedside/clinical/policy';
import {
  addUnit,
  getFacilitySettings,
  getUnitSettings,
  printTestLabel,
  saveFacilitySettings,
  unitFieldsSchema,
  updateUnit,
} from '@bedside/contract/facility';
import { getWorkingSet } from '@bedside/contract/patients';
import { describe, expect, onTestFinished } from 'vitest';
import { aMedicationRequest } from '../../../../../test/stand-ins/hospital/resources.ts';
import { startPrinter } from '../../../../../test/stand-ins/printer.ts';
import { giveDose } from '../../../../../test/support/give-dose.ts';
import { linkHospital } from '../../../../../test/support/hospital.ts';
import { placeOrder } from '../../../../../test/support/place-order.ts';
import { startProgram } from '../../../../../test/support/program.ts';
import { test } from '../../../../../test/support/server-test.ts';

describe('units', () => {
  const newUnit = { name: '5 North', externalId: null, printerAddress: null };

  test('an update replaces the name, location and printer', async ({ ward }) => {
    const { unitId } = await ward.as('admin').call(addUnit, newUnit);
    const fields = { name: '5 South', externalId: 'Location/ward-5', printerAddress: 'printer.example:6101' };
    await ward.as('admin').call(updateUnit, { ...fields, unitId, version: 1 });
    const { units } = await ward.as('admin').call(getUnitSettings, {});
    expect(units).toContainEqual({ ...fields, externalId: 'ward-5', id: unitId, version: 2 });
  });

  test('a stale version is a conflict', async ({ ward }) => {
    const update = { ...newUnit, unitId: ward.facility.unitIds.medical, version: 1 };
    await ward.as('admin').call(updateUnit, update);
    await expect(ward.as('admin').call(updateUnit, update)).rejects.toMatchObject({ code: 'conflict' });
  });

  test.for([{ name: '4 WEST medical' }, { externalId: 'ward-4-west' }])(
    'a duplicate %o names the other unit',
    async (fields, { ward }) => {
      await expect(ward.as('admin').call(addUnit, { ...newUnit, ...fields })).rejects.toThrow(
        '4 West Medical',
      );
    },
  );

  test.for(['http://printer.example', 'printer.example:0', 'printer.example:65536', 'two words'])(
    '%s is not a printer address',
    (printerAddress) => {
      expect(unitFieldsSchema.safeParse({ ...newUnit, printerAddress }).success).toBe(false);
    },
  );

  test("a test label reaches the unit's printer", async ({ ward }) => {
    const printer = await startPrinter();
    onTestFinished(printer.switchOff);
    const { unitId } = await ward.as('admin').call(addUnit, { ...newUnit, printerAddress: printer.address });
    await ward.as('admin').call(printTestLabel, { unitId });
    await expect.poll(() => printer.labels).toEqual([expect.stringContaining('Bedside test label')]);
  });
});

describe('settings', () => {
  async function changeSettings(ward, changes) {
    const settings = await ward.as('admin').call(getFacilitySettings, {});
    await ward.as('admin').call(saveFacilitySettings, { ...settings, ...changes });
  }

  test("a new zone and new shift times reach the nurses' working set", async ({ ward }) => {
    const shiftTimes = { day: '06:30', night: '18:30' };
    await changeSettings(ward, { timeZone: 'America/Chicago', shiftTimes });
    const { facility } = await ward.as('nurse').call(getWorkingSet, {});
    expect(facility).toMatchObject({ zone: { name: 'America/Chicago' }, shiftTimes });
  });

  test('a stale version is a conflict', async ({ ward }) => {
    await changeSettings(ward, { name: 'Alder Creek Medical Center' });
    await expect(changeSettings(ward, { version: 1 })).rejects.toMatchObject({ code: 'conflict' });
  });

  test('new ward times apply to new hospital orders, and not to running ones', async ({ ward }) => {
    const hospital = await linkHospital(ward);
    const visit = await hospital.admit();
    const importDailyOrder = async () => {
      await hospital.put(
        aMedicationRequest(visit, { dosageInstruction: [{ text: '25 mg by mouth daily' }] }),
      );
      await hospital.sync();
    };
    await importDailyOrder();
    await changeSettings(ward, { wardTimes: { ...policy.wardTimes, daily: ['22:00'] } });
    await importDailyOrder();

    const { orders } = await ward.as('nurse').chart(visit.patient);
    expect(orders.flatMap(({ phases }) => phases[0].schedule.times).sort()).toEqual(['09:00', '22:00']);
  });

  test('a zone abbreviation is rejected', async ({ ward }) => {
    await expect(changeSettings(ward, { timeZone: 'EST' })).rejects.toThrow('"EST" is not a time zone');
  });

  test('the zone cannot change once an admitted patient has a charted dose', async ({ ward }) => {
    const patient = await ward.admit();
    await giveDose(ward, 'nurse', patient, await placeOrder(ward, patient));
    await expect(changeSettings(ward, { timeZone: 'America/Chicago' })).rejects.toThrow(
      /due times would move/,
    );
  });
});

describe('commands', () => {
  const providerOptions = ['--code', 'alder', '--issuer', 'https://idp.example', '--client-id', 'bedside'];
  const createOptions = [
    '--name',
    'Alder',
    '--zone',
    'UTC',
    '--admin-name',
    'Jo Park',
    '--admin-subject',
    'jpark',
  ];

  function runFacility(ward, args: string[]) {
    const { databaseUrl, serverSecret } = ward.deps;
    const settings = { DATABASE_URL: databaseUrl, SERVER_SECRET: serverSecret, PUBLIC_URL: ward.url };
    return startProgram('facility', { ...settings, OIDC_CLIENT_SECRET: 'rotated-secret' }, args).ended;
  }

  test('create needs the client secret in the environment', async () => {
    const result = await startProgram('facility', {}, ['create', ...providerOptions, ...createOptions]).ended;
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^OIDC_CLIENT_SECRET: .*\n$/),
    });
  });

  test('create rejects an existing facility code', async ({ ward }) => {
    const result = await runFacility(ward, ['create', ...providerOptions, ...createOptions]);
    expect(result).toMatchObject({ exitCode: 1, stderr: 'The facility ALDER already exists.\n' });
  });

  test('set-identity-provider stores the new issuer and an encrypted secret', async ({ ward }) => {
    await runFacility(ward, ['set-identity-provider', ...providerOptions]);
    const provider = await ward.db.selectFrom('identityProviders').selectAll().executeTakeFirstOrThrow();
    expect(provider.issuer).toBe('https://idp.example');
    const { unseal } = ward.server.services.secrets;
    expect(await unseal('identity provider secret', provider.sealedClientSecret)).toBe('rotated-secret');
  });
});
