import { addHours, addMinutes } from '@bedside/clinical/time';
import { getLinkStatus } from '@bedside/contract/hospital-link';
import * as fc from 'fast-check';
import { describe, expect, onTestFinished } from 'vitest';
import { faults, startHospital } from '../../../../../test/stand-ins/hospital/index.ts';
import {
  aMedicationRequest,
  anAllergy,
  aServiceRequest,
  referenceTo,
} from '../../../../../test/stand-ins/hospital/resources.ts';
import { tryDose } from '../../../../../test/support/doses.ts';
import { linkHospital } from '../../../../../test/support/hospital.ts';
import { listenToFeed, test } from '../../../../../test/support/server-test.ts';
import { createServer } from '../../server.ts';
import { readDuePatients } from './read-patient.ts';

const ORDER_SEARCH = /^GET MedicationRequest\?.*status=/;
const lisinopril = {
  resourceType: 'Medication',
  id: 'lisinopril',
  code: {
    text: 'lisinopril 5 mg tablet',
    coding: [{ system: 'http://hl7.org/fhir/sid/ndc', code: '12345-1111-1' }],
  },
};

function createWeeklyOrder(start) {
  const repeat = { frequency: 1, period: 168, periodUnit: 'h', boundsPeriod: { start } };
  const doseAndRate = [{ doseQuantity: { value: 25, unit: 'mg' } }];
  return { dosageInstruction: [{ timing: { repeat }, route: { text: 'oral' }, doseAndRate }] };
}

async function linked(ward, options) {
  const hospital = await linkHospital(ward, options);
  const visit = await hospital.admit();
  const chart = () => ward.as('nurse').chart(visit.patient);
  return {
    hospital,
    visit,
    chart,
    order: async (overrides) => (await hospital.put(aMedicationRequest(visit, overrides)))[0],
    standings: async () =>
      Object.fromEntries(
        (await chart()).orders.map((each) => [each.externalId, each.review ? 'review' : each.status]),
      ),
    /** Lets time pass with the sweeps running, as they do every two seconds. */
    wait: async (seconds) => {
      for (let passed = 0; passed < seconds; passed += 2) {
        ward.clock.advanceMinutes(2 / 60);
        await hospital.sweep();
      }
    },
  };
}

test('an order whose status is unknown waits for review', async ({ ward }) => {
  const { order, standings, wait } = await linked(ward);
  await order({ id: 'a', status: 'unknown' });
  await wait(30);
  expect(await standings()).toEqual({ a: 'review' });
});

describe.for(['full', 'epic-like', 'oracle-like'])('with a %s hospital', (behaviour) => {
  test('orders, lab orders and doses given elsewhere arrive, over several pages', async ({ ward }) => {
    const { hospital, visit, chart, order, standings } = await linked(ward, { behaviour, pageSize: 2 });
    const [first] = await Promise.all(['a', 'b', 'c', 'd'].map((id) => order({ id })));
    await order({ id: 'e', status: 'on-hold' });
    const givenAt = addHours(ward.clock.now(), -1);
    const dose = {
      resourceType: 'MedicationAdministration',
      status: 'completed',
      subject: referenceTo(visit.person),
      request: referenceTo(first),
      effectiveDateTime: givenAt,
      dosage: { dose: { value: 25, unit: 'mg' } },
    };
    await hospital.put(aServiceRequest(visit, 'TUBE-1'), dose, { ...dose, status: 'not-done' });
    await hospital.sync();
    expect(await standings()).toEqual({ a: 'active', b: 'active', c: 'active', d: 'active', e: 'on-hold' });
    expect(await chart()).toMatchObject({
      labOrders: [{ test: 'Complete blood count' }],
      dosesElsewhere: [{ givenAt, amount: { value: '25', unit: 'mg' }, orderId: expect.any(String) }],
    });
  });

  test('a dose given elsewhere three days ago makes the next dose of a weekly order too soon', async ({
    ward,
  }) => {
    const { hospital, visit, chart, order, wait } = await linked(ward, { behaviour });
    const [daily, weekly] = [await order(), await order(createWeeklyOrder(ward.clock.now()))];
    const givenAt = addHours(ward.clock.now(), -72);
    await hospital.put(
      ...[daily, weekly].map((request) => ({
        resourceType: 'MedicationAdministration',
        status: 'completed',
        subject: referenceTo(visit.person),
        request: referenceTo(request),
        effectiveDateTime: givenAt,
      })),
    );
    await hospital.sync();
    await wait(2);

    const imported = await chart();
    const weeklyOrder = imported.orders.find(({ externalId }) => externalId === weekly.id);
    expect(imported.dosesElsewhere).toMatchObject([{ givenAt, orderId: weeklyOrder.id }]);
    expect(tryDose(weeklyOrder, imported).findings).toContainEqual(
      expect.objectContaining({ code: 'too-soon', at: givenAt }),
    );
  });

  test.for([
    ['first', 0],
    ['second', 1],
  ])(
    'a new weekly order blocks doses if its %s search for doses given elsewhere fails',
    async ([, successCount], { ward }) => {
      const { hospital, chart, order } = await linked(ward, { behaviour });
      await hospital.sync();
      await order(createWeeklyOrder(ward.clock.now()));
      const doseSearch = /^GET MedicationAdministration\?.*patient=/;
      hospital.fail(doseSearch, faults.status(500));
      if (successCount > 0) hospital.fail(doseSearch, (proceed) => proceed(), successCount);

      await hospital.sync();

      const { orders, patient } = await chart();
      expect(orders).toHaveLength(1);
      expect(patient.hospitalReadAt).toBeNull();
    },
  );

  test('when page two of three fails, no order is dropped or ended and freshness is not renewed', async ({
    ward,
  }) => {
    const { hospital, visit, order, standings } = await linked(ward, { behaviour, pageSize: 2 });
    for (let count = 0; count < 6; count++) await order();
    await hospital.sync();
    const [before, { hospitalReadAt }] = [await standings(), await hospital.ours(visit)];
    hospital.fail(/^GET MedicationRequest\?.*status=.*_offset=2/, faults.status(500));
    await hospital.put(anAllergy(visit, 'Codeine'));
    await hospital.sync();
    expect(await standings()).toEqual(before);
    expect(await hospital.ours(visit)).toMatchObject({
      hospitalReadAt,
      allergies: [{ substance: 'Codeine' }],
    });
  });

  test('an order that is deleted there is discontinued here by the next complete read', async ({ ward }) => {
    const { hospital, order, standings } = await linked(ward, { behaviour });
    const [deleted] = [await order({ id: 'deleted' }), await order({ id: 'kept' })];
    await hospital.sync();
    await hospital.remove(deleted);
    ward.clock.advanceMinutes(5);
    await hospital.sweep();
    expect(await standings()).toEqual({ deleted: 'discontinued', kept: 'active' });
  });

  test('where _include is ignored we read the Medication, and if that fails the order waits for review', async ({
    ward,
  }) => {
    const { hospital, visit, order, standings } = await linked(ward, { behaviour });
    hospital.behaviour.hasInclude = false;
    for (const id of ['read', 'failed']) {
      const [medication] = await hospital.put({ ...lisinopril, id });
      await order({ id, medicationReference: referenceTo(medication) });
    }
    const mend = hospital.fail(/Medication\/failed/, faults.status(500));
    await hospital.sync();
    expect(await standings()).toEqual({ read: 'active', failed: 'review' });
    expect((await hospital.ours(visit)).hospitalReadAt).not.toBe(visit.patient.hospitalReadAt);

    mend();
    hospital.fail(/Medication\/read/, faults.status(503));
    ward.clock.advanceMinutes(6);
    await hospital.sweep();
    expect(await standings()).toEqual({ read: 'active', failed: 'active' });
  });
});

describe.for(['full', 'oracle-like'])('with the _lastUpdated of a %s hospital', (behaviour) => {
  test('a stopped order reaches the phone within 20 seconds, for one read of its patient', async ({
    ward,
  }) => {
    const { hospital, visit, order, standings, wait } = await linked(ward, { behaviour });
    const request = await order({ id: 'a' });
    await hospital.sync();
    const feed = await listenToFeed(ward.url, (await ward.tokensOf('nurse')).access_token);
    hospital.requests.length = 0;
    await hospital.put({ ...request, status: 'stopped' });
    await wait(20);
    expect(await standings()).toEqual({ a: 'discontinued' });
    await expect.poll(() => feed.hints).toContain(`chart/${visit.patient.id}`);
    await wait(40);
    expect(hospital.requests.filter((line) => ORDER_SEARCH.test(line))).toHaveLength(1);
  });

  test('a slow transaction that commits with an older time than our last poll still arrives', async ({
    ward,
  }) => {
    const { hospital, visit, standings, wait } = await linked(ward, { behaviour });
    await wait(20);
    await hospital.putBackdated(
      aMedicationRequest(visit, { id: 'slow' }),
      addMinutes(ward.clock.now(), -1.5),
    );
    await wait(20);
    expect(await standings()).toEqual({ slow: 'active' });
  });
});

test('a read is as fresh as its beginning, and a change during it brings another', async ({ ward }) => {
  const { hospital, visit, order, standings } = await linked(ward);
  const request = await order({ id: 'a' });
  const during = (happen) => hospital.fail(ORDER_SEARCH, (proceed) => proceed().finally(happen), 1);
  during(() => ward.clock.advanceMinutes(0.5));
  await hospital.sync();
  expect((await hospital.ours(visit)).hospitalReadAt <= addMinutes(ward.clock.now(), -0.5)).toBe(true);

  during(async () => {
    await hospital.put({ ...request, status: 'stopped' });
    ward.clock.advanceMinutes(0.2);
    await hospital.sweep();
  });
  await hospital.sync();
  expect(await standings()).toEqual({ a: 'discontinued' });
});

test('a node that stalls past its lease cannot bring a stopped order back', async ({ ward }) => {
  const { hospital, order, standings } = await linked(ward);
  const request = await order({ id: 'a' });
  await hospital.sync();
  const overtake = async () => {
    await hospital.put({ ...request, status: 'stopped' });
    ward.clock.advanceMinutes(2);
    await hospital.sweep();
  };
  hospital.fail(ORDER_SEARCH, (proceed) => proceed().finally(overtake), 1);
  await hospital.sync();
  expect(await standings()).toEqual({ a: 'discontinued' });
});

test('two nodes read each patient once between them', async ({ ward }) => {
  const hospital = await linkHospital(ward);
  for (let count = 0; count < 12; count++) await hospital.admit();
  const second = await createServer(ward.deps);
  ward.clock.advanceMinutes(5);
  hospital.requests.length = 0;
  await Promise.all([ward.server, second].map(({ services }) => readDuePatients(services)));
  await second.close();
  expect(hospital.requests.filter((line) => ORDER_SEARCH.test(line))).toHaveLength(12);
});

test.for([
  [
    'other-origin',
    (page, other) => ({ ...page, link: [{ relation: 'next', url: `${other.url}/MedicationRequest` }] }),
  ],
  ['shifted', (page) => ({ ...page, total: page.total + 1 })],
  [
    'partial',
    () => ({
      resourceType: 'Bundle',
      entry: [{ resource: { resourceType: 'OperationOutcome', issue: [{ severity: 'error' }] } }],
    }),
  ],
  ['not-fhir', () => ({ message: 'Down for maintenance' })],
])('a search that is %s ends no order, and our token goes nowhere else', async ([code, spoil], { ward }) => {
  const { hospital, order, standings } = await linked(ward, { pageSize: 1 });
  const other = await startHospital();
  onTestFinished(other.close);
  for (const id of ['a', 'b']) await order({ id });
  await hospital.sync();
  hospital.fail(
    ORDER_SEARCH,
    async (proceed) => Response.json(spoil(await (await proceed()).json(), other)),
    1,
  );
  await hospital.sync();
  expect(await standings()).toEqual({ a: 'active', b: 'active' });
  expect((await ward.as('admin').call(getLinkStatus, {})).link.failures).toMatchObject([
    { kind: null, cause: { code } },
  ]);
  expect(other.requests).toEqual([]);
});

test('lab orders that cannot be read do not hold up doses', async ({ ward }) => {
  const { hospital, visit } = await linked(ward);
  hospital.fail(/^GET ServiceRequest/, faults.status(403));
  await hospital.sync();
  expect((await hospital.ours(visit)).hospitalReadAt).not.toBe(visit.patient.hospitalReadAt);
});

test('an order that is still active from an earlier stay waits for review', async ({ ward }) => {
  const { hospital, visit, order, standings } = await linked(ward);
  await order({ id: 'old' });
  await hospital.put({ ...visit.encounter, status: 'finished' });
  await hospital.put(aMedicationRequest(await hospital.admit(visit.patient), { id: 'new' }));
  await hospital.sync();
  expect(await standings()).toEqual({ old: 'review', new: 'active' });
});

test('one malformed resource stops only itself', async ({ ward }) => {
  ward.server.services.log.level = 'silent';
  const { hospital, visit, chart, order, standings } = await linked(ward);
  const dose = {
    resourceType: 'MedicationAdministration',
    subject: referenceTo(visit.person),
    effectiveDateTime: ward.clock.now(),
  };
  const sound = [
    aMedicationRequest(visit),
    aServiceRequest(visit, 'TUBE-1'),
    anAllergy(visit, 'Latex'),
    dose,
  ];
  const fields =
    'code category note identifier contained dosage dosageInstruction encounter specimen basedOn performer request intent medicationReference medicationCodeableConcept';
  const junk = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom([null], [{ text: 'a\0b\ud800' }], { reference: [{}] }),
  );
  let round = 0;
  await fc.assert(
    fc.property(
      fc.dictionary(fc.constantFrom(...fields.split(' ')), junk, { minKeys: 1, maxKeys: 3 }),
      async (spoiled) => {
        const text = `Test ${++round}`;
        await order({ id: 'good', status: round % 2 ? 'active' : 'on-hold' });
        await hospital.put(aServiceRequest(visit, 'TUBE-2', { id: 'good', code: { text } }));
        await hospital.put(...sound.map((resource) => ({ ...resource, ...spoiled, id: 'bad' })));
        const before = ward.clock.now();
        await hospital.sync();
        const { patient, labOrders } = await chart();
        expect((await standings()).good).toBe(round % 2 ? 'active' : 'on-hold');
        expect(labOrders.map(({ test }) => test)).toContain(text);
        expect(patient.hospitalReadAt >= before).toBe(true);
      },
    ),
    { numRuns: 60 },
  );
});
