import { addMinutes } from '@bedside/clinical/time';
import { chartHint } from '@bedside/contract/feed';
import { mutate, SWRConfig } from 'swr';
import { expect, test, vi } from 'vitest';
import { aPatient, aRecord, NOW } from '../../../../test/support/samples.ts';
import { applyRecordChange } from './apply-record-change';
import { getCachedChart, keepChart, keepRecord, markDelivered } from './chart-cache';

const { cache } = SWRConfig.defaultValue;
const record = aRecord(
  'vitals',
  { heartRate: 72 },
  { delivery: { hop: 'hospital', syncState: 'pending', cause: null } },
);

async function createPhone({ records = [], readAt = NOW } = {}) {
  const patient = aPatient();
  await keepChart(mutate, { patient, readAt, records });
  const call = vi.fn(async () => ({ versions: [record] }));
  const mutateSpy = vi.fn(mutate);
  const deps = { cache, mutate: mutateSpy, session: { call }, clock: { now: () => addMinutes(NOW, 1) } };
  return {
    call,
    patientId: patient.id,
    applyChange: (event) => applyRecordChange(deps, { event, patientId: patient.id, recordId: record.id }),
    getChart: () => getCachedChart(cache, patient.id),
    wasChartRevalidated: () =>
      mutateSpy.mock.calls.some((args) => args.length === 1 && args[0] === chartHint(patient.id)),
  };
}

test('a stored record is added without reading the chart', async () => {
  const phone = await createPhone();
  await phone.applyChange('stored');
  expect(phone.getChart().records).toEqual([record]);
  expect(phone.wasChartRevalidated()).toBe(false);
});

test("a stored record does not make the chart's orders look fresher", async () => {
  const phone = await createPhone();
  await phone.applyChange('stored');
  expect(phone.getChart().readAt).toBe(NOW);
});

test('the delivery of a cached record needs no request', async () => {
  const phone = await createPhone({ records: [record] });
  await phone.applyChange('delivered');
  expect(phone.getChart().records).toEqual([markDelivered(record)]);
  expect(phone.call).not.toHaveBeenCalled();
});

test('a delayed reply does not undo a delivery', async () => {
  const phone = await createPhone();
  phone.call.mockImplementation(async () => {
    await keepRecord(mutate, phone.patientId, markDelivered(record));
    return { versions: [record] };
  });
  await phone.applyChange('stored');
  expect(phone.getChart().records).toEqual([markDelivered(record)]);
});

test('the chart is revalidated when the record cannot be read', async () => {
  const phone = await createPhone();
  phone.call.mockRejectedValue(new Error('unreachable'));
  await phone.applyChange('stored');
  expect(phone.wasChartRevalidated()).toBe(true);
});

test('a stale chart is revalidated rather than patched', async () => {
  const phone = await createPhone({ readAt: addMinutes(NOW, -60) });
  await phone.applyChange('stored');
  expect(phone.call).not.toHaveBeenCalled();
  expect(phone.wasChartRevalidated()).toBe(true);
});
