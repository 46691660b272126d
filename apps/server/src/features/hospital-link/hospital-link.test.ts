import {
  addPatientByBand,
  declareDowntime,
  endDowntime,
  getLinkKeys,
  getLinkStatus,
  getUnitLinks,
  offerSchema,
  removeLink,
  retryLinkFailure,
  saveLink,
  testLink,
} from '@bedside/contract/hospital-link';
import { describe, expect } from 'vitest';
import { faults } from '../../../../../test/stand-ins/hospital/index.ts';
import { aVisit, systems } from '../../../../../test/stand-ins/hospital/resources.ts';
import { linkHospital } from '../../../../../test/support/hospital.ts';
import { aPatient, bandOf } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { deriveSecrets } from '../../secrets.ts';

const statusOf = async (ward) => (await ward.as('admin').call(getLinkStatus, {})).link;
const auditsOf = async (ward, action) =>
  (await ward.auditTrail()).filter((entry) => action.test(entry.action));

describe('settings', () => {
  test('the secret is in no reply, table or audit entry, and is kept when left empty', async ({ ward }) => {
    const { linkForm } = await linkHospital(ward);
    await ward.as('admin').call(saveLink, { ...linkForm, version: 1, clientSecret: '', tubeSystem: '' });
    await expect(ward.as('admin').call(testLink, {})).resolves.toEqual({});
    const stored = await ward.db.selectFrom('hospitalLinks').selectAll().execute();
    expect(JSON.stringify([await statusOf(ward), stored, await ward.auditTrail()])).not.toContain(
      linkForm.clientSecret,
    );
  });

  test.for(['tokenUrl', 'interfaceUrl'])('a new %s needs the secret again', async (field, { ward }) => {
    const { linkForm } = await linkHospital(ward);
    const moved = { ...linkForm, version: 1, clientSecret: '', [field]: `${linkForm[field]}/other` };
    await expect(ward.as('admin').call(saveLink, moved)).rejects.toThrow('enter the client secret again');
  });

  test("one administrator does not overwrite another's change", async ({ ward }) => {
    const { linkForm } = await linkHospital(ward);
    await expect(ward.as('admin').call(saveLink, linkForm)).rejects.toMatchObject({ code: 'conflict' });
  });

  test('saving the link replaces a signing key that a new server secret cannot decrypt', async ({ ward }) => {
    const { linkForm } = await linkHospital(ward, { behaviour: 'epic-like' });
    const { seal, unseal } = await deriveSecrets('another server secret');
    Object.assign(ward.server.services.secrets, { seal, unseal });
    await ward.as('admin').call(saveLink, { ...linkForm, version: 1 });
    await expect(ward.as('admin').call(testLink, {})).resolves.toEqual({});
  });

  test('saving the link has every patient read again, once', async ({ ward }) => {
    const hospital = await linkHospital(ward);
    const visit = await hospital.admit();
    const sweepAfterOneMinute = async () => {
      ward.clock.advanceMinutes(1);
      await hospital.sweep();
      return (await hospital.ours(visit)).hospitalReadAt;
    };
    const firstReadAt = await sweepAfterOneMinute();
    await ward.as('admin').call(saveLink, { ...hospital.linkForm, version: 1 });
    const secondReadAt = await sweepAfterOneMinute();
    expect(secondReadAt).not.toBe(firstReadAt);
    expect(await sweepAfterOneMinute()).toBe(secondReadAt);
  });

  test('a server with TLS refuses a hospital without', async ({ ward }) => {
    ward.server.services.publicUrl = 'https://bedside.example';
    await expect(linkHospital(ward)).rejects.toThrow('must start with https://');
  });

  test('only the public half of the signing key is published', async ({ ward }) => {
    await linkHospital(ward, { behaviour: 'epic-like' });
    const { keys } = await ward.as('admin').call(getLinkKeys, { facilityId: ward.facility.id });
    expect(keys.map((key) => Object.keys(key).sort())).toEqual([['alg', 'e', 'kid', 'kty', 'n', 'use']]);
  });

  test('the link can be removed only once nobody depends on it', async ({ ward }) => {
    const hospital = await linkHospital(ward);
    const { encounter } = await hospital.admit();
    await expect(ward.as('admin').call(removeLink, { version: 1 })).rejects.toThrow('Admitted patients');
    await hospital.put({ ...encounter, status: 'finished' });
    await hospital.sync();
    await ward.as('admin').call(removeLink, { version: 1 });
    expect(await statusOf(ward)).toBeNull();
  });
});

describe('testing the connection', () => {
  test.for([
    ['full', []],
    ['epic-like', ['ward-lists', 'changes', 'doses', 'specimens', 'corrections']],
    ['oracle-like', ['ward-lists', 'doses', 'specimens']],
  ])('finds what a %s hospital lacks', async ([behaviour, lacking], { ward }) => {
    await linkHospital(ward, { behaviour });
    await ward.as('admin').call(testLink, {});
    const { offers } = await statusOf(ward);
    expect(offerSchema.options.filter((offer) => !offers.includes(offer))).toEqual(lacking);
  });

  test.for([
    ['credentials', /token/, faults.status(400)],
    ['could not be reached', /./, faults.dropRequest],
    ['not the FHIR', /metadata/, () => new Response('<html>Sign in</html>')],
    ['not the FHIR', /metadata/, () => new Response('['.repeat(200_000) + ']'.repeat(200_000))],
    ['over 10 MB', /metadata/, () => new Response(' '.repeat(10_000_001))],
    ['leads elsewhere', /metadata/, faults.status(302, { location: '/sign-in' })],
    [
      'needs R4',
      /metadata/,
      async (proceed) => Response.json({ ...(await (await proceed()).json()), fhirVersion: '3.0.1' }),
    ],
  ])('names the cause: %s', async ([cause, when, fault], { ward }) => {
    (await linkHospital(ward)).fail(when, fault);
    await expect(ward.as('admin').call(testLink, {})).rejects.toThrow(cause);
  });
});

test.for(['none', 'client-secret', 'signed-assertion'])(
  'with sign-in by %s, a token is shared, and renewed when it expires or is revoked',
  async (auth, { ward }) => {
    const hospital = await linkHospital(ward, { quirks: { auth } });
    await hospital.admit();
    ward.clock.advanceMinutes(10);
    await hospital.sync();
    hospital.revokeTokens();
    await hospital.sync();
    expect(await statusOf(ward)).toMatchObject({ outage: null, failures: [], patientCount: 1 });
    expect(hospital.requests.filter((line) => line.includes('token'))).toHaveLength(auth === 'none' ? 0 : 3);
  },
);

describe('status', () => {
  test("only the hospital's admitted patients are counted", async ({ ward }) => {
    const hospital = await linkHospital(ward);
    await ward.admit({ externalId: null });
    await hospital.admit();
    const { encounter } = await hospital.admit();
    await hospital.put({ ...encounter, status: 'finished' });
    await hospital.sync();
    expect(await statusOf(ward)).toMatchObject({ patientCount: 1 });
  });

  test('a failed read keeps the count and the time of the last read', async ({ ward }) => {
    const hospital = await linkHospital(ward);
    const { patient } = await hospital.admit();
    ward.clock.advanceMinutes(10);
    hospital.fail(/^GET MedicationRequest/, faults.status(500));
    await hospital.sync();
    expect(await statusOf(ward)).toMatchObject({ patientCount: 1, lastReadAt: patient.hospitalReadAt });
  });
});

describe('adding a patient by band', () => {
  async function atHospital(ward, unit, settings) {
    const hospital = await linkHospital(ward, { behaviour: 'epic-like', settings });
    const patient = aPatient();
    const visit = aVisit(unit, patient);
    await hospital.put(...Object.values(visit));
    const add = (scan) =>
      ward.as('nurse').call(addPatientByBand, { unitId: ward.facility.unitIds.medical, scan });
    return { hospital, patient, visit, add };
  }

  test("works with the Patient's identifier, which goes into no URL, and a typed one is an override", async ({
    ward,
  }) => {
    const { hospital, patient, add } = await atHospital(ward, 'medical', { bandSystem: systems.mrn });
    const { patientId } = await add({ method: 'typed', code: patient.mrn, reason: 'Band is smudged' });
    expect(await auditsOf(ward, /by-band/)).toMatchObject([{ patientId, outcome: 'override' }]);
    expect(hospital.requests.join()).not.toContain(patient.mrn);
  });

  test('tells a nurse nothing about a patient whom the hospital has on another unit', async ({ ward }) => {
    const { patient, add } = await atHospital(ward, 'maternity');
    await expect(add(bandOf(patient))).rejects.toThrow('does not have this patient on your unit');
    expect(await auditsOf(ward, /by-band/)).toMatchObject([{ outcome: 'refused' }]);
  });

  test('takes nobody from a hospital that ignores the identifier', async ({ ward }) => {
    const { hospital, visit, add } = await atHospital(ward, 'medical');
    hospital.fail(/_search/, () =>
      Response.json({ resourceType: 'Bundle', entry: [{ resource: visit.encounter }] }),
    );
    await expect(add(bandOf(aPatient()))).rejects.toMatchObject({ code: 'not-found' });
  });

  test("keeps them on the nurse's unit where it has no Location", async ({ ward }) => {
    await ward.db.updateTable('units').set({ externalId: null }).execute();
    const { hospital, patient, visit, add } = await atHospital(ward, 'medical');
    await add(bandOf(patient));
    await hospital.sync();
    const bed = { unitId: ward.facility.unitIds.medical, room: patient.room, dischargedAt: null };
    expect(await hospital.ours(visit)).toMatchObject(bed);
  });
});

test.for(['full', 'epic-like', 'oracle-like'])(
  'downtime can be declared only while a %s hospital is down, by a charge nurse, and is audited',
  async (behaviour, { ward }) => {
    const hospital = await linkHospital(ward, { behaviour });
    const visit = await hospital.admit();
    const declaration = { unitId: ward.facility.unitIds.medical, reason: 'Outage' };
    const unit = async () => (await ward.as('nurse').call(getUnitLinks, {})).units[0];
    await expect(ward.as('charge').call(declareDowntime, declaration)).rejects.toThrow('link is working');

    const mend = hospital.fail(/./, faults.status(503));
    await hospital.sync();
    for (const who of ['nurse', 'maternityCharge']) {
      await expect(ward.as(who).call(declareDowntime, declaration)).rejects.toMatchObject({ status: 403 });
    }
    await ward.as('charge').call(declareDowntime, declaration);
    await ward.as('charge').call(declareDowntime, declaration);
    expect((await hospital.ours(visit)).downtimeSince).not.toBeNull();

    mend();
    await hospital.sync();
    expect(await unit()).toMatchObject({ downSince: null, downtimeSince: expect.any(String) });
    await ward.as('charge').call(endDowntime, declaration);
    expect(await hospital.ours(visit)).toMatchObject({ downtimeSince: null });
    expect(await auditsOf(ward, /-downtime$/)).toMatchObject([
      { action: 'declare-downtime', outcome: 'override', userId: ward.facility.userIds.charge },
      { action: 'end-downtime', outcome: 'ok' },
    ]);
  },
);

test('one patient who cannot be read is a failure in Admin, and not an outage', async ({ ward }) => {
  const hospital = await linkHospital(ward);
  const [{ patient }] = [await hospital.admit(), await hospital.admit()];
  const mend = hospital.fail(new RegExp(`Patient/${patient.externalId}`), faults.status(500));
  await hospital.sync();
  expect((await ward.as('nurse').call(getUnitLinks, {})).units).toMatchObject([{ downSince: null }]);
  const { failures } = await statusOf(ward);
  expect(failures).toMatchObject([{ kind: null, count: 1, cause: { code: 'hospital-error' } }]);
  expect(JSON.stringify(failures)).not.toContain(patient.externalId);

  mend();
  await ward.as('admin').call(retryLinkFailure, { kind: null, code: 'hospital-error' });
  await hospital.sweep();
  expect((await statusOf(ward)).failures).toEqual([]);
});
