import { addMinutes } from '@bedside/clinical/time';
import { mutate } from 'swr';
import { expect, test } from 'vitest';
import { aPatient, aRecord, NOW } from '../../../../test/support/samples.ts';
import { keepChart, markDelivered } from './chart-cache';

const PENDING = { hop: 'hospital', syncState: 'pending', cause: null };
const A_SECOND_LATER = addMinutes(NOW, 1 / 60);

const createVitals = (overrides = {}) =>
  aRecord('vitals', { heartRate: 72 }, { delivery: PENDING, ...overrides });

async function cacheChart(records = [], readAt = NOW) {
  return keepChart(mutate, { patient: aPatient(), readAt, records });
}

const readAgain = (chart, changes) => keepChart(mutate, { ...chart, readAt: A_SECOND_LATER, ...changes });

test('a delayed reply does not replace a chart that was read after it', async () => {
  const chart = await cacheChart();
  expect(await readAgain(chart, { readAt: addMinutes(NOW, -0.1) })).toMatchObject({ readAt: NOW });
});

test("a new reply replaces a chart stamped before the server's clock was set back", async () => {
  const chart = await cacheChart([], addMinutes(NOW, 60));
  expect(await readAgain(chart, { readAt: NOW })).toMatchObject({ readAt: NOW });
});

test('a chart that was read before a record was committed does not remove that record', async () => {
  const record = createVitals();
  const chart = await cacheChart([record]);
  expect((await readAgain(chart, { records: [] })).records).toEqual([record]);
});

test('a chart that was read before a delivery does not undo it', async () => {
  const record = createVitals({ receivedAt: addMinutes(NOW, -60) });
  const chart = await cacheChart(markDelivered({ records: [record] }, record.id).records);
  expect((await readAgain(chart, { records: [record] })).records[0].delivery.syncState).toBe('sent');
});

test('a record that has aged out of the chart is removed', async () => {
  const chart = await cacheChart([createVitals({ receivedAt: addMinutes(NOW, -48 * 60) })]);
  expect((await readAgain(chart, { records: [] })).records).toEqual([]);
});

test("a readmission keeps none of the earlier stay's records", async () => {
  const chart = await cacheChart([createVitals()]);
  const patient = { ...chart.patient, stayId: 'next-stay' };
  expect((await readAgain(chart, { patient, records: [] })).records).toEqual([]);
});
