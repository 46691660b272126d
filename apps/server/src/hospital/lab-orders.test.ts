import { expect, test } from 'vitest';
import { readLabOrders } from './lab-orders.ts';

const settings = { tubeSystem: 'urn:tubes', timeZone: 'America/New_York' };
const aRequest = (overrides = {}) => ({
  resourceType: 'ServiceRequest',
  id: 'r1',
  status: 'active',
  intent: 'order',
  category: [{ coding: [{ system: 'http://snomed.info/sct', code: '108252007' }] }],
  code: { text: 'Magnesium' },
  ...overrides,
});
const read = (overrides, specimens = []) => readLabOrders([aRequest(overrides)], specimens, settings);

test.each([
  [{ category: [{ text: 'Lab' }] }, { test: 'Magnesium', container: null, hospitalLabel: null, dueAt: null }],
  [
    { category: undefined, code: { coding: [{ display: 'Ferritin [Mass/volume] in Serum or Plasma' }] } },
    { requestState: 'active' },
  ],
  [{ status: 'revoked' }, { requestState: 'cancelled' }],
  [{ doNotPerform: true }, { requestState: 'cancelled' }],
  [{ status: 'unknown' }, { requestState: 'on-hold' }],
  [{ priority: 'asap' }, { priority: 'urgent' }],
  [{ occurrenceTiming: { code: { text: 'STAT' } } }, { priority: 'stat' }],
  [{ occurrenceTiming: { repeat: { period: 6, periodUnit: 'h' } } }, { instructions: 'Repeats: 1 per 6 h' }],
  [{ occurrenceDateTime: '2027-02-10' }, { dueAt: '2027-02-10T05:00:00.000Z' }],
  [{ code: { text: 'CBC with differential' } }, { container: 'Lavender (EDTA)' }],
  [{ orderDetail: [{ text: 'Patient is on heparin' }, { text: 'Gold top' }] }, { container: 'Gold top' }],
  [{ identifier: [{ value: 'no system' }, { system: 'urn:tubes', value: 'W1' }] }, { hospitalLabel: 'W1' }],
])('a request with %j is read as %j', (request, order) => {
  expect(read(request).orders).toMatchObject([order]);
});

test.each([
  [{ category: [{ text: 'Imaging' }] }, 'not-laboratory'],
  [{ category: [{ text: 'Cath Lab' }] }, 'not-laboratory'],
  [{ category: [{ text: 'Point of Care Testing' }] }, 'not-laboratory'],
  [{ category: undefined, code: { text: 'Chest CT' } }, 'not-laboratory'],
  [{ intent: 'proposal' }, 'not-an-order'],
  [{ status: 'draft' }, 'not-an-order'],
])('a request with %j is skipped as %s', (request, cause) => {
  expect(read(request)).toEqual({ orders: [], skipped: [{ externalId: 'r1', cause }] });
});

test('an order and the draw that it released are one tube', () => {
  const requests = [
    aRequest({ intent: 'original-order' }),
    aRequest({ id: 'r2', basedOn: [{ reference: 'ServiceRequest/r1' }] }),
  ];
  expect(readLabOrders(requests, [], settings).orders).toMatchObject([{ externalId: 'r2' }]);
});

test("each of the hospital's Specimens is a tube, and our own coming back is none", () => {
  const request = [{ reference: 'https://ehr.test/fhir/ServiceRequest/r1/_history/2' }];
  const bottle = (id, text) => ({
    resourceType: 'Specimen',
    id,
    request,
    container: [{ type: { text }, identifier: [{ system: 'urn:tubes', value: id }] }],
  });
  const ours = {
    resourceType: 'Specimen',
    id: 'ours',
    request,
    container: [{ identifier: [{ value: 'B1' }] }],
  };
  const drawn = {
    ...bottle('B2', 'Anaerobic bottle'),
    collection: { collectedDateTime: '2027-02-09T09:00:00-05:00' },
  };
  expect(read({}, [drawn, ours, bottle('B1', 'Aerobic bottle')]).orders).toMatchObject([
    { hospitalLabel: 'B1', container: 'Aerobic bottle', hospitalCollectedAt: null },
    { hospitalLabel: 'B2', container: 'Anaerobic bottle', hospitalCollectedAt: '2027-02-09T14:00:00.000Z' },
  ]);
});
