import { getAlerts } from '@bedside/contract/alerts';
import { FEED_ACCESS_ENDED } from '@bedside/contract/feed';
import { submitLicence } from '@bedside/contract/licence';
import { getWorkingSet } from '@bedside/contract/patients';
import * as fc from 'fast-check';
import { describe, expect } from 'vitest';
import { FACILITY_CODE } from '../../../../../test/stand-ins/invented-facility.ts';
import { publisher } from '../../../../../test/stand-ins/publisher.ts';
import { linkHospital } from '../../../../../test/support/hospital.ts';
import { issueLicence, setClockBeforeExpiry } from '../../../../../test/support/licence.ts';
import { listenToFeed, test } from '../../../../../test/support/server-test.ts';
import { generateSigningKey, signLicence, verifyLicence } from './keys.ts';

const submit = (ward, licenceKey: string) => ward.as('admin').call(submitLicence, { licenceKey });

describe('activation', () => {
  test('a signed key renews the licence, and is audited', async ({ ward }) => {
    await submit(ward, await issueLicence(ward, { expires: '2031-03-31' }));
    const { facility } = await ward.as('nurse').call(getWorkingSet, {});
    expect(facility).toMatchObject({ licenseStatus: 'active', licenseExpires: '2031-03-31' });
    expect(await ward.auditTrail()).toContainEqual(
      expect.objectContaining({ action: 'activate-licence', userId: ward.facility.userIds.admin }),
    );
  });

  test('a key that a mail client wrapped is accepted', async ({ ward }) => {
    const wrappedKey = (await issueLicence(ward, { expires: '2031-03-31' })).replace(/.{72}/g, '$&\r\n ');
    expect(await submit(ward, wrappedKey)).toEqual({ licenseExpires: '2031-03-31' });
  });

  test.for([
    [{ facilityCode: 'BIRCH' }, /is for BIRCH/],
    [{ serverOrigin: 'https://other.example' }, /at https:\/\/other\.example/],
    [{ expires: '2020-01-01' }, /already ended/],
    [{ expires: '2027-12-01' }, /ends sooner/],
  ] as const)('a licence with %o is rejected', async ([overrides, expectedMessage], { ward }) => {
    await expect(submit(ward, await issueLicence(ward, overrides))).rejects.toThrow(expectedMessage);
  });

  test("a licence signed with another key than the publisher's is rejected", async ({ ward }) => {
    const licence = { facilityCode: FACILITY_CODE, serverOrigin: ward.url, expires: '2031-03-31' };
    const licenceKey = await signLicence(licence, generateSigningKey().privateKey);
    await expect(submit(ward, licenceKey)).rejects.toThrow(/not a licence key from the publisher/);
  });

  test('a server without a public key names the missing setting', async ({ ward }) => {
    ward.deps.licencePublicKey = undefined;
    await ward.restart();
    await expect(submit(ward, await issueLicence(ward))).rejects.toThrow(/LICENCE_PUBLIC_KEY/);
  });

  test('a key with any character removed is rejected', async () => {
    const licence = {
      facilityCode: FACILITY_CODE,
      serverOrigin: 'https://alder.example',
      expires: '2031-03-31',
    };
    const characters = [...(await publisher.issueLicence(licence))];
    await fc.assert(
      fc.asyncProperty(fc.nat(characters.length - 1), async (index) => {
        const damagedKey = characters.toSpliced(index, 1).join('');
        await expect(verifyLicence(damagedKey, publisher.publicKey)).rejects.toMatchObject({
          code: 'invalid',
        });
      }),
    );
  });
});

describe('after expiry', () => {
  /** Admits a patient in the licence's last minutes, and then moves the clock past its end. */
  async function admitThenExpire(ward) {
    await setClockBeforeExpiry(ward, 2);
    const patient = await ward.admit();
    ward.clock.advanceMinutes(3);
    return patient;
  }

  test('the API refuses a chart', async ({ ward }) => {
    const patient = await admitThenExpire(ward);
    await expect(ward.as('nurse').chart(patient)).rejects.toMatchObject({
      status: 402,
      message: 'Facility licence inactive',
    });
  });

  test('the working set has no patients', async ({ ward }) => {
    await admitThenExpire(ward);
    expect(await ward.as('nurse').call(getWorkingSet, {})).toMatchObject({ census: [], charts: [] });
  });

  test('the sweep closes open sockets', async ({ ward }) => {
    await setClockBeforeExpiry(ward, 2);
    const feed = await listenToFeed(ward.url, (await ward.tokensOf('nurse')).access_token);
    ward.clock.advanceMinutes(3);
    await ward.server.sweep();
    await expect.poll(() => feed.closeCode).toBe(FEED_ACCESS_ENDED);
  });

  test('concurrent sweeps audit the expiry once', async ({ ward }) => {
    await admitThenExpire(ward);
    await Promise.all([ward.server.sweep(), ward.server.sweep()]);
    expect((await ward.auditTrail()).filter(({ action }) => action === 'expire-licence')).toHaveLength(1);
  });

  test('a queued record is accepted and relayed to the hospital', async ({ ward }) => {
    await setClockBeforeExpiry(ward, 2);
    const hospital = await linkHospital(ward);
    const { patient } = await hospital.admit();
    const occurredAt = ward.clock.now();
    ward.clock.advanceMinutes(3);
    await ward.server.sweep();

    await ward.as('nurse').record(patient, 'vitals', { heartRate: 72 }, { occurredAt });
    await ward.server.sweep();
    expect(hospital.all('Observation')).toMatchObject([{ valueQuantity: { value: 72 } }]);
  });

  test('an unacknowledged critical alert escalates', async ({ ward }) => {
    await setClockBeforeExpiry(ward, 2);
    await ward.as('nurse').record(await ward.admit(), 'vitals', { spo2: 70 });
    ward.clock.advanceMinutes(6);
    await ward.server.sweep();
    const alerts = await ward.db.selectFrom('alerts').select('state').where('type', '=', 'spo2').execute();
    expect(alerts).toEqual([{ state: 'escalated' }]);
  });

  test('an administrator can sign in and renew', async ({ ward }) => {
    await admitThenExpire(ward);
    await ward.server.sweep();
    await submit(ward, await issueLicence(ward));
    await expect(ward.as('nurse').call(getAlerts, {})).resolves.toHaveProperty('alerts');
  });
});
