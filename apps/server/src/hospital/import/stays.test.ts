import { allergyList } from '@bedside/clinical/patients';
import { getLinkStatus } from '@bedside/contract/hospital-link';
import { getWorkingSet } from '@bedside/contract/patients';
import { describe, expect } from 'vitest';
import { faults } from '../../../../../test/stand-ins/hospital/index.ts';
import {
  anAllergy,
  aRoom,
  aVisit,
  referenceTo,
  systems,
} from '../../../../../test/stand-ins/hospital/resources.ts';
import { linkHospital } from '../../../../../test/support/hospital.ts';
import { aPatient } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';

const latex = { substance: 'Latex', category: 'environment', reaction: null };
const movedTo = (encounter, room) => [room, { ...encounter, location: [{ location: referenceTo(room) }] }];
const failuresOf = async (ward) => (await ward.as('admin').call(getLinkStatus, {})).link.failures;

function merged(old, survivor) {
  return [
    { ...old.person, active: false, link: [{ type: 'replaced-by', other: referenceTo(survivor) }] },
    { ...old.encounter, subject: referenceTo(survivor) },
    survivor,
  ];
}

describe.for(['full', 'epic-like', 'oracle-like'])('with a %s hospital', (behaviour) => {
  test('a patient arrives with their room, band and allergies', async ({ ward }) => {
    const hospital = await linkHospital(ward, { behaviour });
    const who = {
      name: 'Ibarra, Ana Sofia',
      mrn: '55501',
      wristbandCode: 'V|1,2',
      room: '412',
      sex: 'female',
    };
    const { patient } = await hospital.admit({ ...who, allergies: [{ substance: 'Penicillin' }] });
    expect(patient).toMatchObject({
      ...who,
      allergyStatus: 'listed',
      allergies: [{ substance: 'Penicillin' }],
    });
    expect(patient.hospitalReadAt).not.toBeNull();
    expect(await failuresOf(ward)).toEqual([]);
  });

  test('a transfer, a discharge and a readmission follow the hospital', async ({ ward }) => {
    const hospital = await linkHospital(ward, { behaviour });
    const visit = await hospital.admit();
    await hospital.put(...movedTo(visit.encounter, aRoom('maternity', '207')));
    await hospital.sync();
    expect(await hospital.ours(visit)).toMatchObject({
      unitId: ward.facility.unitIds.maternity,
      room: '207',
    });

    const end = ward.clock.now();
    await hospital.put({ ...visit.encounter, status: 'finished', period: { end } });
    await hospital.sync();
    expect(await hospital.ours(visit)).toMatchObject({ dischargedAt: end });
    expect(await ward.db.selectFrom('hospitalReads').selectAll().execute()).toEqual([]);

    const { patient } = await hospital.admit({ ...visit.patient, wristbandCode: 'SECOND-VISIT' });
    expect(patient).toMatchObject({
      id: visit.patient.id,
      dischargedAt: null,
      wristbandCode: 'SECOND-VISIT',
    });
    expect(patient.stayId).not.toBe(visit.patient.stayId);
    expect(patient.retiredBands).toMatchObject([{ code: visit.patient.wristbandCode }]);
  });

  test("a merged patient keeps their chart and nurse, and later records go to the survivor's", async ({
    ward,
  }) => {
    const hospital = await linkHospital(ward, { behaviour });
    const unknown = await hospital.admit({ name: 'Doe, John', birthDate: null });
    const { person } = aVisit('medical', aPatient({ name: 'Novak, Pavel' }));
    await hospital.put(...merged(unknown, person));
    await hospital.sync();
    const { census, assignedPatientIds } = await ward.as('nurse').call(getWorkingSet, {});
    expect(census).toMatchObject([
      { id: unknown.patient.id, name: 'Novak, Pavel', stayId: unknown.patient.stayId },
    ]);
    expect(assignedPatientIds).toEqual([unknown.patient.id]);

    await ward.as('nurse').record(census[0], 'vitals', { heartRate: 72 });
    await hospital.sync();
    expect(hospital.all('Observation')).toMatchObject([{ subject: referenceTo(person) }]);
  });

  test('a baby is linked to the mother whom the hospital names', async ({ ward }) => {
    const hospital = await linkHospital(ward, { behaviour });
    const mother = await hospital.admit({ unit: 'maternity' });
    const baby = await hospital.admit({ unit: 'maternity', birthDate: '2027-02-08' });
    await hospital.put({
      resourceType: 'RelatedPerson',
      patient: referenceTo(baby.person),
      relationship: [{ coding: [{ code: 'MTH' }] }],
      identifier: mother.person.identifier,
    });
    await hospital.sync();
    expect(await hospital.ours(baby)).toMatchObject({ isInfant: true, motherId: mother.patient.id });
  });
});

test('a merge into a former patient of ours carries over the allergy that a nurse added then', async ({
  ward,
}) => {
  const hospital = await linkHospital(ward, { settings: { bandSystem: systems.mrn } });
  const before = await hospital.admit();
  await ward.as('nurse').record(before.patient, 'allergy', latex);
  await hospital.put({ ...before.encounter, status: 'finished' });
  const unknown = await hospital.admit({ name: 'Doe, John', birthDate: null });
  const survivor = { ...before.person, link: [{ type: 'replaces', other: referenceTo(unknown.person) }] };
  await hospital.put(...merged(unknown, survivor));
  await hospital.sync();
  await hospital.sync();
  const { patient, records } = await ward.as('nurse').chart(unknown.patient);
  expect(patient).toMatchObject({
    name: before.patient.name,
    wristbandCode: before.patient.mrn,
    dischargedAt: null,
  });
  expect(allergyList(patient, records)).toEqual({ status: 'listed', allergies: [latex] });
});

test('a mother who is on none of our units is still linked to her baby', async ({ ward }) => {
  const hospital = await linkHospital(ward);
  const mother = aVisit('maternity', aPatient());
  const baby = aVisit('maternity', aPatient({ birthDate: '2027-02-08' }));
  baby.encounter.partOf = referenceTo(mother.encounter);
  await hospital.put(mother.person, { ...mother.encounter, status: 'finished' }, ...Object.values(baby));
  await hospital.sync();
  const { id, dischargedAt } = await hospital.ours(mother);
  expect(dischargedAt).not.toBeNull();
  expect(await hospital.ours(baby)).toMatchObject({ motherId: id });
});

test("a patient admitted by hand becomes the hospital's, and keeps their allergies", async ({ ward }) => {
  const byHand = await ward.admit({ allergies: [latex] });
  const hospital = await linkHospital(ward);
  const { patient } = await hospital.admit({ ...byHand, allergyStatus: 'none-known', allergies: [] });
  expect(patient).toMatchObject({
    id: byHand.id,
    stayId: byHand.stayId,
    allergyStatus: 'listed',
    allergies: [latex],
  });
});

test('care charted on a patient admitted by hand is sent once the hospital lists them', async ({ ward }) => {
  const byHand = await ward.admit();
  await ward.as('nurse').record(byHand, 'vitals', { heartRate: 72 });
  const hospital = await linkHospital(ward);
  const { encounter } = await hospital.admit(byHand);
  await hospital.sweep();
  expect(hospital.all('Observation')).toMatchObject([
    { valueQuantity: { value: 72 }, encounter: { reference: `Encounter/${encounter.id}` } },
  ]);
});

test('a discharge and a readmission between two reads make two stays, and our own band is replaced', async ({
  ward,
}) => {
  const hospital = await linkHospital(ward, { settings: { bandSystem: '' } });
  const visit = await hospital.admit();
  expect(visit.patient.wristbandCode).toMatch(/^PT-/);
  await hospital.put({ ...visit.encounter, status: 'finished' }, { ...visit.encounter, id: 'second' });
  await hospital.sync();
  const { stayId, wristbandCode } = await hospital.ours(visit);
  expect(stayId).not.toBe(visit.patient.stayId);
  expect(wristbandCode).not.toBe(visit.patient.wristbandCode);
});

test('a patient who is away with their bed reserved stays, and one moved to another ward leaves', async ({
  ward,
}) => {
  const hospital = await linkHospital(ward);
  const visit = await hospital.admit();
  const [theatre, away] = movedTo(visit.encounter, {
    resourceType: 'Location',
    id: 'theatre',
    name: 'Theatre',
  });
  const reserved = { location: referenceTo(visit.room), status: 'reserved' };
  await hospital.put(theatre, { ...away, location: [reserved, ...away.location] });
  await hospital.sync();
  expect(await hospital.ours(visit)).toMatchObject({ dischargedAt: null, room: visit.patient.room });
  await hospital.put(away);
  await hospital.sync();
  expect((await hospital.ours(visit)).dischargedAt).not.toBeNull();
});

test.for([
  ['searches leave out their Encounter', /^GET Encounter\?/, () => Response.json({ resourceType: 'Bundle' })],
  ['their room cannot be read', /^GET Location\//, faults.status(403)],
  ['everything is "not found"', /^GET/, faults.status(404)],
])('nobody is discharged because %s', async ([, when, fault], { ward }) => {
  const hospital = await linkHospital(ward);
  const visit = await hospital.admit();
  hospital.fail(when, fault);
  ward.clock.advanceMinutes(6);
  await hospital.sync();
  expect(await hospital.ours(visit)).toMatchObject({ dischargedAt: null });
});

test('a malformed patient and a shared band stop only themselves', async ({ ward }) => {
  ward.server.services.log.level = 'silent';
  const hospital = await linkHospital(ward);
  const first = await hospital.admit();
  const [malformed, twin, sound] = [{}, { wristbandCode: first.patient.wristbandCode }, {}].map((wanted) =>
    aVisit('medical', aPatient(wanted)),
  );
  malformed.person.name = 'not a list';
  await hospital.put(...[malformed, twin, sound].flatMap(Object.values));
  await hospital.sync();
  const { census } = await ward.as('nurse').call(getWorkingSet, {});
  expect(census.map(({ externalId }) => externalId).sort()).toEqual(
    [first.person.id, sound.person.id].sort(),
  );
  expect((await failuresOf(ward)).map(({ cause }) => cause.code).sort()).toEqual([
    'shared-band',
    'unexpected',
  ]);
});

test("a stranger under a known id does not take over the patient's chart", async ({ ward }) => {
  const hospital = await linkHospital(ward);
  const visit = await hospital.admit();
  await hospital.remove(visit.encounter);
  await hospital.put(
    ...Object.values(aVisit('medical', aPatient({ birthDate: '1990-01-01' }), visit.person.id)),
  );
  await hospital.sync();
  expect(await hospital.ours(visit)).toEqual(visit.patient);
  expect(await failuresOf(ward)).toMatchObject([{ cause: { code: 'other-person' } }]);
});

test("another patient's allergy in the answer to a search is not stored, and the read does not count", async ({
  ward,
}) => {
  const hospital = await linkHospital(ward);
  const visit = await hospital.admit();
  const resource = anAllergy(aVisit('medical', aPatient()), 'Codeine');
  hospital.fail(/^GET AllergyIntolerance.*patient/, () =>
    Response.json({ resourceType: 'Bundle', entry: [{ resource }] }),
  );
  await hospital.sync();
  expect(await hospital.ours(visit)).toEqual(visit.patient);
});
