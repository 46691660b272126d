import { chartHint, formatRecordHint } from '@bedside/contract/feed';
import { mutate, SWRConfig } from 'swr';
import { expect, test, vi } from 'vitest';
import { aPatient, aRecord, NOW } from '../../../../test/support/samples.ts';
import { getCachedChart, keepChart } from './chart-cache';
import { registerChartReader } from './mounted-charts';
import { applyRecordHints } from './record-hints';

const { cache } = SWRConfig.defaultValue;
const record = aRecord(
  'vitals',
  { heartRate: 72 },
  { delivery: { hop: 'hospital', syncState: 'pending', cause: null } },
);

async function createPhone(records = [], entries = []) {
  const patient = aPatient();
  await keepChart(mutate, { patient, readAt: NOW, records });
  const call = vi.fn(async () => ({ versions: [record] }));
  const mutateSpy = vi.fn(mutate);
  const queue = { state: { getState: () => ({ entries }) } };
  const toHint = (event) => formatRecordHint({ event, patientId: patient.id, recordId: record.id });
  return {
    call,
    unmountChart: registerChartReader(patient.id),
    receiveHints: (...events) =>
      applyRecordHints({ cache, mutate: mutateSpy, session: { call }, queue }, events.map(toHint)),
    getChart: () => getCachedChart(cache, patient.id),
    wasChartRevalidated: () =>
      mutateSpy.mock.calls.some((args) => args.length === 1 && args[0] === chartHint(patient.id)),
  };
}

test('a stored record is added without reading the chart', async () => {
  const phone = await createPhone();
  await phone.receiveHints('stored');
  expect(phone.getChart().records).toEqual([record]);
  expect(phone.wasChartRevalidated()).toBe(false);
});

test("a stored record does not make the chart's orders look fresher", async () => {
  const phone = await createPhone();
  await phone.receiveHints('stored');
  expect(phone.getChart().readAt).toBe(NOW);
});

test('a record that the chart already has is not added twice', async () => {
  const phone = await createPhone([record]);
  await phone.receiveHints('stored');
  expect(phone.getChart().records).toHaveLength(1);
});

test('the phone that sent a record does not read it back', async () => {
  const phone = await createPhone([], [{ fact: record, author: record, receivedAt: NOW, failure: null }]);
  await phone.receiveHints('stored');
  expect(phone.getChart().records).toMatchObject([{ id: record.id, body: record.body }]);
  expect(phone.call).not.toHaveBeenCalled();
});

test('an unmounted chart gets no record', async () => {
  const phone = await createPhone();
  phone.unmountChart();
  await phone.receiveHints('stored');
  expect(phone.call).not.toHaveBeenCalled();
});

test('the chart is revalidated when the record cannot be read', async () => {
  const phone = await createPhone();
  phone.call.mockRejectedValue(new Error('unreachable'));
  await phone.receiveHints('stored');
  expect(phone.wasChartRevalidated()).toBe(true);
});

test('a record that has been corrected is not added without its correction', async () => {
  const phone = await createPhone();
  phone.call.mockResolvedValue({ versions: [record, aRecord('vitals', { heartRate: 27 })] });
  await phone.receiveHints('stored');
  expect(phone.getChart().records).toEqual([]);
});

test('the delivery of a cached record needs no request', async () => {
  const phone = await createPhone([record]);
  await phone.receiveHints('delivered');
  expect(phone.getChart().records[0].delivery.syncState).toBe('sent');
  expect(phone.call).not.toHaveBeenCalled();
});

test('a delivery in the same message as its record needs no chart read', async () => {
  const phone = await createPhone();
  await phone.receiveHints('stored', 'delivered');
  expect(phone.getChart().records[0].delivery.syncState).toBe('sent');
  expect(phone.wasChartRevalidated()).toBe(false);
});

test("the delivery of an earlier stay's record does not add it to the chart", async () => {
  const phone = await createPhone();
  await phone.receiveHints('delivered');
  expect(phone.getChart().records).toEqual([]);
});
