import { getLinkStatus, retryLinkFailure } from '@bedside/contract/hospital-link';
import { retryDelivery } from '@bedside/contract/records';
import { describe, expect } from 'vitest';
import { faults } from '../../../../../test/stand-ins/hospital/index.ts';
import { aMedicationRequest } from '../../../../../test/stand-ins/hospital/resources.ts';
import { giveDose } from '../../../../../test/support/give-dose.ts';
import { linkHospital } from '../../../../../test/support/hospital.ts';
import { listenToFeed, test } from '../../../../../test/support/server-test.ts';
import { createServer } from '../../server.ts';
import { relayRecords } from './relay.ts';

const POST = /^POST Observation$/;

async function linked(ward, options) {
  const hospital = await linkHospital(ward, options);
  const { patient, encounter } = await hospital.admit();
  const nurse = ward.as('nurse');
  return {
    hospital,
    patient,
    encounter,
    chart: (body) => nurse.record(patient, 'vitals', body),
    correct: ({ id, occurredAt }, body, enteredInError = false) =>
      nurse.record(patient, 'vitals', body, {
        occurredAt,
        correction: { of: id, reason: 'Typo', enteredInError },
      }),
    deliveryOf: async ({ id }) =>
      (await nurse.chart(patient)).records.find((record) => record.id === id).delivery,
    later: (minutes) => (ward.clock.advanceMinutes(minutes), hospital.sweep()),
    readings: () =>
      hospital
        .all('Observation')
        .map(({ status, valueQuantity }) => `${valueQuantity.value} ${status}`)
        .sort(),
  };
}

describe.for(['full', 'epic-like', 'oracle-like'])('a %s hospital', (behaviour) => {
  test('gets each value of a record once, with its patient, stay and author', async ({ ward }) => {
    const { hospital, patient, encounter, chart, deliveryOf, later, readings } = await linked(ward, {
      behaviour,
    });
    const record = await chart({ heartRate: 72, respiratoryRate: 16 });
    expect(await deliveryOf(record)).toMatchObject({ hop: 'hospital', syncState: 'pending' });
    await later(0);
    await later(20);
    expect(await deliveryOf(record)).toEqual({ hop: 'hospital', syncState: 'sent', cause: null });
    expect(readings()).toEqual(['16 final', '72 final']);
    expect(hospital.all('Observation')[0]).toMatchObject({
      subject: { reference: `Patient/${patient.externalId}` },
      encounter: { reference: `Encounter/${encounter.id}` },
      performer: [{ display: 'Amara Okafor' }],
      effectiveDateTime: record.occurredAt,
    });
  });

  test('that stores our POST while its reply is lost has one record', async ({ ward }) => {
    const { hospital, chart, deliveryOf, later, readings } = await linked(ward, { behaviour });
    hospital.fail(POST, faults.loseReply, 1);
    const record = await chart({ heartRate: 72, respiratoryRate: 16 });
    await later(0);
    expect(await deliveryOf(record)).toMatchObject({ syncState: 'failed', cause: { code: 'unreachable' } });
    await later(2);
    expect(await deliveryOf(record)).toMatchObject({ syncState: 'sent' });
    expect(readings()).toEqual(['16 final', '72 final']);
  });

  test('that never got our POST gets it again', async ({ ward }) => {
    const { hospital, chart, later, readings } = await linked(ward, { behaviour });
    await chart({ heartRate: 70 });
    await later(0);
    hospital.fail(POST, faults.dropRequest, 1);
    await chart({ heartRate: 72 });
    await later(0);
    await later(2);
    expect(readings()).toEqual(['70 final', '72 final']);
  });

  test('has one record after a node dies in the middle of a POST', async ({ ward }) => {
    const { hospital, chart, deliveryOf, later, readings } = await linked(ward, { behaviour });
    const [stored, death] = [Promise.withResolvers(), Promise.withResolvers()];
    hospital.fail(
      POST,
      (proceed) =>
        proceed()
          .then(stored.resolve)
          .then(() => death.promise),
      1,
    );
    const record = await chart({ heartRate: 72 });
    const dyingNode = relayRecords(ward.server.services);
    await stored.promise;
    await later(2);
    death.resolve(null);
    await dyingNode;
    expect(await deliveryOf(record)).toMatchObject({ syncState: 'sent' });
    expect(readings()).toEqual(['72 final']);
  });
});

describe.for(['full', 'oracle-like'])('corrections at a %s hospital', (behaviour) => {
  test('amend a value, withdraw one and add one', async ({ ward }) => {
    const { chart, correct, later, readings } = await linked(ward, { behaviour });
    const first = await chart({ heartRate: 72, respiratoryRate: 16 });
    await later(0);
    const second = await correct(first, { heartRate: 92, spo2: 97 });
    await later(0);
    expect(readings()).toEqual(['16 entered-in-error', '92 amended', '97 amended']);
    await correct(second, second.body, true);
    await later(0);
    expect(readings()).toEqual(['16 entered-in-error', '92 entered-in-error', '97 entered-in-error']);
  });

  test('wait for the version that they correct', async ({ ward }) => {
    const { hospital, chart, correct, later, readings } = await linked(ward, { behaviour });
    hospital.fail(POST, faults.loseReply, 1);
    await correct(await chart({ heartRate: 72 }), { heartRate: 92 });
    await later(0);
    expect(readings()).toEqual(['72 final']);
    await later(2);
    expect(readings()).toEqual(['92 amended']);
  });
});

test("Retry after a lost reply doubles nothing while the hospital's searches lag", async ({ ward }) => {
  const { hospital, patient, chart, deliveryOf, later, readings } = await linked(ward, {
    quirks: { hasConditionalCreate: false, searchLagMs: 45_000 },
  });
  hospital.fail(POST, faults.loseReply, 1);
  const record = await chart({ heartRate: 72 });
  await later(0);
  await ward.as('nurse').call(retryDelivery, { patientId: patient.id, recordId: record.id });
  await later(0);
  await later(2);
  expect(readings()).toEqual(['72 final']);
  expect(await deliveryOf(record)).toMatchObject({ syncState: 'sent' });
});

test('equal readings in one minute are both sent to a hospital that keeps no identifiers', async ({
  ward,
}) => {
  const { hospital, patient, later, readings } = await linked(ward, { behaviour: 'epic-like' });
  const envelope = { occurredAt: ward.clock.now() };
  await ward.as('nurse').record(patient, 'vitals', { heartRate: 72 }, envelope);
  await later(0);
  hospital.fail(POST, faults.dropRequest, 1);
  await ward.as('colleague').record(patient, 'vitals', { heartRate: 72 }, envelope);
  await later(0);
  await later(2);
  expect(readings()).toEqual(['72 final', '72 final']);
});

test.for([
  [409, 'conflict'],
  [429, 'busy'],
  [503, 'hospital-error'],
])(
  'a POST answered with a bare %i shows as failed, and is retried ever more slowly',
  async ([status, code], { ward }) => {
    const { hospital, patient, chart, deliveryOf, later, readings } = await linked(ward);
    hospital.fail(POST, faults.status(status), 3);
    const record = await chart({ heartRate: 72 });
    const feed = await listenToFeed(ward.url, (await ward.tokensOf('nurse')).access_token);
    const waits = [];
    for (const minutes of [0, 1, 1]) {
      await later(minutes);
      const { nextAttemptAt } = await ward.db.selectFrom('deliveries').selectAll().executeTakeFirstOrThrow();
      waits.push(Date.parse(nextAttemptAt) - Date.parse(ward.clock.now()));
    }
    expect(waits[2]).toBeGreaterThan(2 * waits[0]);
    expect(await deliveryOf(record)).toMatchObject({ syncState: 'failed', cause: { code } });
    await expect.poll(() => feed.hints).toContain(`chart/${patient.id}`);
    await later(1);
    expect(readings()).toEqual(['72 final']);
  },
);

test("nothing is sent before a busy hospital's Retry-After has passed", async ({ ward }) => {
  const { hospital, chart, later, readings } = await linked(ward);
  hospital.fail(POST, faults.status(429, { 'retry-after': '180' }), 1);
  await chart({ heartRate: 72 });
  await later(0);
  const asked = hospital.requests.length;
  await later(2);
  expect(hospital.requests).toHaveLength(asked);
  await later(2);
  expect(readings()).toEqual(['72 final']);
});

test('a kind that the hospital does not accept says so, in Admin too, and is not retried', async ({
  ward,
}) => {
  const { hospital, chart, deliveryOf, later } = await linked(ward, { quirks: { creates: [] } });
  const record = await chart({ heartRate: 72 });
  await later(0);
  const cause = { code: 'not-accepted', message: expect.stringContaining('does not accept observations') };
  expect(await deliveryOf(record)).toMatchObject({ syncState: 'failed', cause });
  expect((await ward.as('admin').call(getLinkStatus, {})).link).toMatchObject({
    backlog: { count: 0 },
    failures: [{ kind: 'vitals', cause, count: 1, isRetrying: false }],
  });
  expect(hospital.requests.filter((line) => POST.test(line))).toEqual([]);
});

test('a hospital that takes no corrections says so on the correction', async ({ ward }) => {
  const { chart, correct, deliveryOf, later, readings } = await linked(ward, { behaviour: 'epic-like' });
  const correction = await correct(await chart({ heartRate: 72 }), { heartRate: 92 });
  await later(0);
  expect((await deliveryOf(correction)).cause.message).toContain('does not accept corrections');
  expect(readings()).toEqual(['72 final']);
});

test.for(['nurse', 'admin'])(
  'a refused value stops only itself, and the %s can retry it',
  async (who, { ward }) => {
    const { hospital, patient, chart, deliveryOf, later, readings } = await linked(ward);
    const issue = { diagnostics: `No row for ${patient.name}`, expression: ['Observation.code'] };
    hospital.fail(
      POST,
      () => Response.json({ resourceType: 'OperationOutcome', issue: [issue] }, { status: 422 }),
      1,
    );
    const record = await chart({ heartRate: 72, respiratoryRate: 16 });
    await later(0);
    await later(8);
    expect((await deliveryOf(record)).cause.message).toBe(
      'Sent 1 of 2 values. The hospital refused this record (error 422, at Observation.code).',
    );
    if (who === 'nurse')
      await ward.as(who).call(retryDelivery, { patientId: patient.id, recordId: record.id });
    else await ward.as(who).call(retryLinkFailure, { kind: 'vitals', code: 'refused' });
    await later(0);
    expect(readings()).toEqual(['16 final', '72 final']);
  },
);

test('a correction mends a record that the hospital refused', async ({ ward }) => {
  const { hospital, chart, correct, deliveryOf, later, readings } = await linked(ward);
  hospital.fail(POST, faults.status(422), 1);
  const first = await chart({ heartRate: 72 });
  await correct(first, { heartRate: 92 });
  await later(0);
  expect(readings()).toEqual(['92 amended']);
  expect(await deliveryOf(first)).toMatchObject({ syncState: 'sent' });
});

test('two nodes share the outbox and double nothing, with no conditional create', async ({ ward }) => {
  const { hospital, chart, later } = await linked(ward, { behaviour: 'oracle-like' });
  const second = await createServer(ward.deps);
  await chart({ heartRate: 59 });
  await later(0);
  for (let heartRate = 60; heartRate < 99; heartRate++) await chart({ heartRate });
  await Promise.all([ward.server, second].map(({ services }) => relayRecords(services)));
  await second.close();
  expect(hospital.all('Observation')).toHaveLength(40);
  expect(hospital.all('Practitioner')).toHaveLength(1);
});

test.for([
  ['full', { syncState: 'sent' }, 1],
  ['epic-like', { syncState: 'failed', cause: { code: 'not-accepted' } }, 0],
  ['oracle-like', { syncState: 'failed', cause: { code: 'not-accepted' } }, 0],
])(
  "a dose on a %s hospital's order goes back if it may, and never returns as another's",
  async ([behaviour, delivery, stored], { ward }) => {
    const hospital = await linkHospital(ward, { behaviour });
    const visit = await hospital.admit();
    const chart = () => hospital.sync().then(() => ward.as('nurse').chart(visit.patient));
    await hospital.put(aMedicationRequest(visit, { authoredOn: '2027-02-09T12:00:00Z' }));
    await giveDose(ward, 'nurse', visit.patient, (await chart()).orders[0]);
    await hospital.sync();
    expect(await chart()).toMatchObject({ records: [{ kind: 'dose', delivery }], dosesElsewhere: [] });
    expect(hospital.all('MedicationAdministration')).toHaveLength(stored);
  },
);
