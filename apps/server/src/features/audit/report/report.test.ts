import { ROUTINE_ROUND } from '@bedside/clinical/observations';
import { addHours, addMinutes } from '@bedside/clinical/time';
import { getSafetyReport } from '@bedside/contract/audit';
import { describe, expect } from 'vitest';
import { ofDrug, packOf } from '../../../../../../test/support/doses.ts';
import { giveDose, giveOffline } from '../../../../../../test/support/give-dose.ts';
import { placeOrder } from '../../../../../../test/support/place-order.ts';
import { bandOf, NOW } from '../../../../../../test/support/samples.ts';
import { test } from '../../../../../../test/support/server-test.ts';
import { staffWard } from '../../../../../../test/support/staffed-ward.ts';
import { unscannedDose } from '../../../../../../test/support/team.ts';
import type { Ward } from '../../../../../../test/support/ward.ts';
import { dischargePatient, movePatient } from '../../patients/stays.ts';

const getReport = (ward: Ward, who = 'charge', unit = 'medical') =>
  ward.as(who).call(getSafetyReport, { unitId: ward.facility.unitIds[unit] });
const getCurrentWeek = async (ward: Ward, unit = 'medical') =>
  (await getReport(ward, 'admin', unit)).weeks.at(-1);
const typeCode = (code: string) => ({ method: 'typed', code, reason: 'Will not scan' }) as const;
const markInError = ({ id, occurredAt }, ward: Ward) => ({
  occurredAt,
  documentedAt: ward.clock.now(),
  correction: { of: id, reason: 'Wrong chart', enteredInError: true },
});

describe('doses', () => {
  test('a known mix gives the expected rates and override reasons', async ({ ward }) => {
    const patient = await ward.admit({ admittedAt: addHours(NOW, -3) });
    const placeDailyOrder = (drug: string, time: string) =>
      placeOrder(
        ward,
        patient,
        ofDrug(`${drug} 10 mg tablet`, '10 mg', {
          schedule: { kind: 'clock', times: [time], everyDays: 1, weekdays: [] },
        }),
      );
    const { record } = ward.as('nurse');

    await giveDose(ward, 'nurse', patient, await placeDailyOrder('lisinopril', '10:00'));
    await giveDose(ward, 'nurse', patient, await placeDailyOrder('amlodipine', '08:00'), {
      overrides: { late: 'Off the unit' },
    });
    for (const drug of ['atorvastatin', 'loratadine']) {
      const order = await placeDailyOrder(drug, '10:00');
      await giveDose(ward, 'nurse', patient, order, { packs: [typeCode(packOf(order))] });
    }
    const { id, body } = await giveOffline(
      ward,
      'nurse',
      patient,
      await placeDailyOrder('prednisone', '10:00'),
    );
    await record(patient, 'dose', body, { id, band: typeCode(patient.wristbandCode) });
    await record(patient, 'dose', unscannedDose);

    const { weeks, overrides } = await getReport(ward);
    expect(weeks.at(-1)).toMatchObject({
      bandScans: { count: 4, total: 6 },
      drugScans: { count: 3, total: 6 },
      onTimeDoses: { count: 4, total: 5 },
      overrideCount: 5,
    });
    expect(overrides).toEqual([
      { label: 'Drug code typed: Will not scan', count: 2 },
      { label: 'Dose charted without a scan: Emergency', count: 1 },
      { label: 'Late dose: Off the unit', count: 1 },
      { label: 'Wristband code typed: Will not scan', count: 1 },
    ]);
  });

  test('a dose entered in error is not counted', async ({ ward }) => {
    const patient = await ward.admit();
    const dose = await ward.as('nurse').record(patient, 'dose', unscannedDose);
    await ward.as('nurse').record(patient, 'dose', unscannedDose, markInError(dose, ward));
    expect((await getCurrentWeek(ward)).drugScans.total).toBe(0);
  });

  test('a corrected dose counts once, with the band scan of its first version', async ({ ward }) => {
    const patient = await ward.admit();
    const order = await placeOrder(ward, patient, ofDrug('lisinopril 10 mg tablet', '10 mg'));
    const { id, body, occurredAt } = await giveDose(ward, 'nurse', patient, order);
    const correction = { of: id, reason: 'Wrong time', enteredInError: false };
    await ward.as('nurse').record(patient, 'dose', body, { occurredAt, correction, band: null });
    expect((await getCurrentWeek(ward)).bandScans).toEqual({ count: 1, total: 1 });
  });

  test("a patient's doses are divided between the units that they were on", async ({ ward }) => {
    const patient = await ward.admit();
    await ward.as('nurse').record(patient, 'dose', unscannedDose);
    await ward.run((ctx) =>
      movePatient(ctx, patient, { unitId: ward.facility.unitIds.maternity, room: '201' }),
    );
    await ward.as('maternityCharge').record(patient, 'dose', unscannedDose);
    expect((await getCurrentWeek(ward, 'medical')).drugScans.total).toBe(1);
    expect((await getCurrentWeek(ward, 'maternity')).drugScans.total).toBe(1);
  });

  test('a dose stays with the unit on which it was given', async ({ ward }) => {
    const patient = await ward.admit();
    await ward.as('nurse').record(patient, 'dose', unscannedDose);
    await ward.run((ctx) =>
      movePatient(ctx, patient, { unitId: ward.facility.unitIds.maternity, room: '201' }),
    );
    expect((await getCurrentWeek(ward, 'medical')).drugScans.total).toBe(1);
    expect((await getCurrentWeek(ward, 'maternity')).drugScans.total).toBe(0);
  });

  test('an administrator reads only reasons that three patients share', async ({ ward }) => {
    for (const reason of ['Emergency', 'Emergency', 'Emergency', 'Rosa had a seizure']) {
      await ward.as('nurse').record(await ward.admit(), 'dose', { ...unscannedDose, reason });
    }
    expect((await getReport(ward, 'admin')).overrides).toEqual([
      { label: 'Dose charted without a scan: Emergency', count: 3 },
      { label: 'Dose charted without a scan: uncommon reasons', count: 1 },
    ]);
  });
});

test('near misses are counted by kind, in weeks that start at facility midnight on Monday', async ({
  ward,
}) => {
  const patient = await ward.admit({ admittedAt: addHours(NOW, -72) });
  const { record } = ward.as('nurse');
  const wrongDrug = { check: 'drug', cause: 'other-drug', scan: bandOf(patient) } as const;
  await record(patient, 'mismatch', wrongDrug, { occurredAt: '2027-02-08T04:59:00.000Z' });
  await record(patient, 'mismatch', wrongDrug, { occurredAt: '2027-02-08T05:00:00.000Z' });
  await record(null, 'mismatch', { ...wrongDrug, check: 'patient', cause: 'unknown-band' });

  const { weeks, nearMisses } = await getReport(ward);
  expect(weeks.slice(-2)).toMatchObject([
    { firstDay: '2027-02-01', nearMissCount: 1 },
    { firstDay: '2027-02-08', nearMissCount: 2 },
  ]);
  expect(nearMisses).toEqual([
    { label: 'Wrong drug stopped', count: 2 },
    { label: 'Wrong patient stopped', count: 1 },
  ]);
});

test('time to acknowledge is the median, and an unacknowledged alert is counted apart', async ({ ward }) => {
  const { patient, alert, act } = await staffWard(ward);
  for (const delayMinutes of [1, 2, 9]) {
    await ward.as('nurse').record(patient, 'help-call', {});
    ward.clock.advanceMinutes(delayMinutes);
    await act('charge', await act('charge', await alert(), 'acknowledge'), 'resolve');
  }
  await ward.as('nurse').record(patient, 'help-call', {});

  const { acknowledgedAlerts, medianAcknowledgeSeconds } = await getCurrentWeek(ward);
  expect(acknowledgedAlerts).toEqual({ count: 3, total: 4 });
  expect(Math.round(medianAcknowledgeSeconds / 60)).toBe(2);
});

describe('rounding', () => {
  /** Five hours and a half before `NOW`. Offsets below are minutes since this admission. */
  const admittedAt = addMinutes(NOW, -330);
  const recordAt = (ward: Ward, patient, offset: number, kind = 'rounding', body = ROUTINE_ROUND) =>
    ward.as('nurse').record(patient, kind, body, { occurredAt: addMinutes(admittedAt, offset) });

  test.for([
    [[60, 135, 195, 255, 315], { count: 5, total: 5 }],
    [[60, 136, 195, 255, 315], { count: 4, total: 5 }],
    [[60, 300], { count: 1, total: 4 }],
    [[], { count: 0, total: 5 }],
  ])('rounds at %j give %j', async ([offsets, expected], { ward }) => {
    const patient = await ward.admit({ admittedAt });
    for (const offset of offsets) await recordAt(ward, patient, offset);
    expect((await getCurrentWeek(ward)).roundsKept).toEqual(expected);
  });

  test('no round is due while the patient is off the unit', async ({ ward }) => {
    const patient = await ward.admit({ admittedAt });
    await recordAt(ward, patient, 30, 'whereabouts', { state: 'off-unit', place: 'Radiology' });
    await recordAt(ward, patient, 260, 'whereabouts', { state: 'back' });
    await recordAt(ward, patient, 320);
    expect((await getCurrentWeek(ward)).roundsKept).toEqual({ count: 1, total: 1 });
  });

  test('rounds are due on each unit only from arrival to departure', async ({ ward }) => {
    const patient = await ward.admit({ admittedAt });
    const moved = await ward.run((ctx) =>
      movePatient(ctx, patient, { unitId: ward.facility.unitIds.maternity, room: '201' }),
    );
    ward.clock.advanceMinutes(150);
    await ward.run((ctx) => dischargePatient(ctx, moved));
    ward.clock.advanceMinutes(300);
    expect((await getCurrentWeek(ward, 'medical')).roundsKept.total).toBe(5);
    expect((await getCurrentWeek(ward, 'maternity')).roundsKept.total).toBe(2);
  });
});
