import { fluidTotals, latestReading, linesInPlace, nextRound } from '@bedside/clinical/observations';
import { addHours } from '@bedside/clinical/time';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { NOW } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { updatePatient } from '../patients/stays.ts';

const iv = { device: 'peripheral-iv', site: 'Left forearm' };
const scale2 = { prescriber: 'Dr Hale', spo2Scale: 2, limits: {} };
const replacing = (record, enteredInError = false) => ({
  band: null,
  correction: { of: record.id, reason: 'Typo', enteredInError },
});

test("the server holds observations to the phone's rules", async ({ ward }) => {
  const [patient, nurse] = [await ward.admit(), ward.as('nurse')];
  for (const [kind, body, message] of [
    ['vitals', { heartRate: 251 }, 'Pulse is outside 20 to 250/min.'],
    ['vitals', { systolic: 80, diastolic: 120 }, 'Systolic pressure must be greater than diastolic.'],
    ['vitals', {}, 'at least one value'],
    ['vitals', { temperature: 98.6, confirmedReal: true }, 'temperature'],
    ['intake', { route: 'oral', volumeMl: -5 }, 'volumeMl'],
    ['assessment', { form: 'glasgow', answers: { eyes: ['none'] } }, "Each of the form's questions"],
  ]) {
    await expect(nurse.record(patient, kind, body)).rejects.toThrow(message);
  }
  expect((await nurse.chart(patient)).records).toEqual([]);
});

test('a reading confirmed as real is charted, and audited as an override', async ({ ward }) => {
  const { id } = await ward
    .as('nurse')
    .record(await ward.admit(), 'vitals', { heartRate: 15, confirmedReal: true });
  expect(await ward.auditTrail()).toContainEqual(
    expect.objectContaining({ recordId: id, outcome: 'override' }),
  );
});

test('only a charge nurse records prescribed limits, they must be workable, and they are audited', async ({
  ward,
}) => {
  const [patient, charge] = [await ward.admit(), ward.as('charge')];
  await expect(ward.as('nurse').record(patient, 'prescribed-limits', scale2)).rejects.toThrow(
    'Only a charge nurse',
  );
  const backwards = { ...scale2, limits: { heartRate: { low: 100, high: 60 } } };
  await expect(charge.record(patient, 'prescribed-limits', backwards)).rejects.toThrow(
    'no reading could meet',
  );
  const { id } = await charge.record(patient, 'prescribed-limits', scale2);
  expect(await ward.auditTrail()).toContainEqual(
    expect.objectContaining({ recordId: id, action: 'prescribed-limits', outcome: 'ok' }),
  );
});

test('a removal must name a line of the same patient, and is flagged if it precedes the placement', async ({
  ward,
}) => {
  const [patient, other, nurse] = [await ward.admit(), await ward.admit(), ward.as('nurse')];
  const { id: placementId } = await nurse.record(patient, 'procedure', { action: 'placed', ...iv });
  const removal = { action: 'removed', placementId, ...iv };
  await expect(nurse.record(other, 'procedure', removal)).rejects.toThrow("not in the patient's chart");
  const { id } = await nurse.record(patient, 'procedure', removal, { occurredAt: addHours(NOW, -1) });
  const { records } = await nurse.chart(patient);
  expect(records.find((record) => record.id === id).flags).toMatchObject([{ code: 'before-placement' }]);
});

test('weight, lines, limits and an absence stay with the chart after other records have aged out', async ({
  ward,
}) => {
  const [patient, charge] = [await ward.admit(), ward.as('charge')];
  await charge.record(patient, 'vitals', { weight: 71.5 });
  await charge.record(patient, 'vitals', { heartRate: 70 });
  await charge.record(patient, 'procedure', { action: 'placed', ...iv });
  await charge.record(patient, 'prescribed-limits', scale2);
  await charge.record(patient, 'whereabouts', { state: 'off-unit', place: 'Surgery' });
  ward.clock.advanceMinutes(5 * 24 * 60);

  const chart = await charge.chart(patient);
  expect(chart.records).toHaveLength(4);
  expect(latestReading(chart.records, 'heartRate')).toBeUndefined();
  expect(latestReading(chart.records, 'weight').value).toBe(71.5);
  expect(linesInPlace(chart.records, chart.readAt)).toMatchObject([{ daysInPlace: 5 }]);
  expect(nextRound(chart).state).toBe('off-unit');
});

test('a correction meets the entry rules, but a record can be withdrawn whatever they now say', async ({
  ward,
}) => {
  const [patient, nurse] = [await ward.admit({ birthDate: '2027-02-01' }), ward.as('nurse')];
  const first = await nurse.record(patient, 'vitals', { heartRate: 280 });
  await ward.run((ctx) => updatePatient(ctx, patient, { birthDate: '1927-02-01' }));
  await expect(nurse.record(patient, 'vitals', { heartRate: 270 }, replacing(first))).rejects.toThrow(
    'outside',
  );
  await nurse.record(patient, 'vitals', first.body, replacing(first, true));
  expect(latestReading((await nurse.chart(patient)).records, 'heartRate')).toBeUndefined();
});

test('the observations view agrees with the chart', async ({ ward }) => {
  const [patient, nurse] = [await ward.admit(), ward.as('nurse')];
  const drink = (volumeMl, rest) => nurse.record(patient, 'intake', { route: 'oral', volumeMl }, rest);
  const corrected = await drink(240, replacing(await drink(2400)));
  await drink(100, replacing(await drink(100), true));
  await nurse.record(patient, 'whereabouts', { state: 'back' });

  expect(fluidTotals((await nurse.chart(patient)).records, { startsAt: NOW }).intakeMl).toBe(240);
  expect((await sql`select * from observations`.execute(ward.db)).rows).toEqual([
    {
      id: corrected.id,
      patientId: patient.id,
      userId: ward.facility.userIds.nurse,
      kind: 'intake',
      values: { route: 'oral', volumeMl: 240 },
      recordedAt: corrected.occurredAt,
      syncState: 'sent',
    },
  ]);
});
