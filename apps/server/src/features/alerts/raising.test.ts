import { addHours } from '@bedside/clinical/time';
import { ALERTS, getResolvedAlerts } from '@bedside/contract/alerts';
import { describe, expect } from 'vitest';
import { linkHospital } from '../../../../../test/support/hospital.ts';
import { aRecord, NOW } from '../../../../../test/support/samples.ts';
import { listenToFeed, test } from '../../../../../test/support/server-test.ts';
import { staffWard } from '../../../../../test/support/staffed-ward.ts';
import { loadFacility } from '../facility/queries.ts';
import { dischargePatient, movePatient } from '../patients/stays.ts';
import { followRecord } from './from-records.ts';

const replacing = ({ id, occurredAt }, enteredInError = false) => ({
  occurredAt,
  correction: { of: id, reason: 'Typing error', enteredInError },
});

describe('vitals', () => {
  test("SpO2 85 is a high alert for the patient's nurse, and the unit's phones hear of it", async ({
    ward,
  }) => {
    const { patient, alert, alerts, notified } = await staffWard(ward);
    const feed = await listenToFeed(ward.url, (await ward.tokensOf('charge')).access_token);
    await ward.as('colleague').record(patient, 'vitals', { spo2: 96 });
    expect(await alerts()).toEqual([]);
    await ward.as('colleague').record(patient, 'vitals', { spo2: 85 });
    expect(await alert()).toMatchObject({
      patientId: patient.id,
      type: 'spo2',
      priority: 'high',
      state: 'open',
    });
    expect(notified(await alert())).toEqual(['nurse']);
    expect(await alerts('maternityNurse')).toEqual([]);
    await expect.poll(() => feed.hints).toContain(ALERTS);
  });

  test('pulse 140 alerts in a 40-year-old and not in a two-day-old', async ({ ward }) => {
    const { alert } = await staffWard(ward);
    const [adult, baby] = [
      await ward.admit({ birthDate: '1987-01-01' }),
      await ward.admit({ birthDate: '2027-02-07' }),
    ];
    for (const patient of [adult, baby]) await ward.as('nurse').record(patient, 'vitals', { heartRate: 140 });
    expect(await alert()).toMatchObject({ patientId: adult.id, type: 'pulse' });
  });

  test('NEWS2 alerts where no single value does', async ({ ward }) => {
    const { patient, alert } = await staffWard(ward);
    await ward
      .as('nurse')
      .record(patient, 'vitals', { heartRate: 115, respiratoryRate: 22, spo2: 93, temperature: 38.5 });
    expect(await alert()).toMatchObject({ type: 'news2', priority: 'critical' });
  });

  test('a reading within prescribed limits raises nothing', async ({ ward }) => {
    const { patient, alerts } = await staffWard(ward);
    await ward
      .as('charge')
      .record(patient, 'prescribed-limits', { prescriber: 'Dr Rao', spo2Scale: 2, limits: {} });
    await ward.as('nurse').record(patient, 'vitals', { spo2: 89 });
    expect(await alerts()).toEqual([]);
  });

  test('a reading alerts once the limits that allowed it are entered in error', async ({ ward }) => {
    const { patient, alert } = await staffWard(ward);
    const body = { prescriber: 'Dr Rao', spo2Scale: 2, limits: {} } as const;
    const limits = await ward.as('charge').record(patient, 'prescribed-limits', body);
    await ward.as('nurse').record(patient, 'vitals', { spo2: 89 });
    await ward.as('charge').record(patient, 'prescribed-limits', body, replacing(limits, true));
    expect(await alert()).toMatchObject({ words: 'SpO2 89%', priority: 'high' });
  });

  test('a low glucose reopens the alert of an acknowledged high one', async ({ ward }) => {
    const { patient, alert, act } = await staffWard(ward);
    await ward.as('nurse').record(patient, 'vitals', { glucose: 450 });
    await act('nurse', await alert(), 'acknowledge');
    await ward.as('colleague').record(patient, 'vitals', { glucose: 60 });
    expect(await alert()).toMatchObject({ words: 'Glucose 60 mg/dL', state: 'open' });
  });

  test('a fast pulse corrected to a slow one reopens its acknowledged alert', async ({ ward }) => {
    const { patient, alert, act } = await staffWard(ward);
    const original = await ward.as('colleague').record(patient, 'vitals', { heartRate: 145 });
    await act('nurse', await alert(), 'acknowledge');
    await ward.as('colleague').record(patient, 'vitals', { heartRate: 45 }, replacing(original));
    expect(await alert()).toMatchObject({ words: 'Pulse 45/min', state: 'open' });
  });

  test('readings share one alert, which only a worse one reopens', async ({ ward }) => {
    const { patient, alert, act } = await staffWard(ward);
    await Promise.all(
      ['nurse', 'colleague'].map((who) => ward.as(who).record(patient, 'vitals', { spo2: 85 })),
    );
    const { id, notifiedAt } = await act('nurse', await alert(), 'acknowledge');
    await ward.as('nurse').record(patient, 'vitals', { spo2: 88 });
    expect(await alert()).toMatchObject({ id, state: 'acknowledged', notifiedAt });
    await ward.as('nurse').record(patient, 'vitals', { spo2: 78 });
    expect(await alert()).toMatchObject({
      id,
      state: 'open',
      priority: 'critical',
      ackBy: null,
      deadline: expect.any(String),
    });
    expect((await alert()).notifiedAt > notifiedAt).toBe(true);
  });

  test('a relapse reopens an alert that was acknowledged at a worse reading', async ({ ward }) => {
    const { patient, alert, act } = await staffWard(ward);
    await ward.as('nurse').record(patient, 'vitals', { spo2: 70 });
    for (const [better, worse] of [
      [97, 78],
      [88, 83],
    ]) {
      await act('nurse', await alert(), 'acknowledge');
      for (const spo2 of [better, worse]) await ward.as('nurse').record(patient, 'vitals', { spo2 });
      expect(await alert()).toMatchObject({ state: 'open', words: expect.stringContaining(`${worse}%`) });
    }
  });

  test('a corrected reading takes its alert down with it', async ({ ward }) => {
    const { patient, alert, reread } = await staffWard(ward);
    const typed = await ward.as('nurse').record(patient, 'vitals', { spo2: 58 });
    const fixed = await ward.as('nurse').record(patient, 'vitals', { spo2: 85 }, replacing(typed));
    const lowered = await alert();
    expect(lowered).toMatchObject({
      priority: 'high',
      deadline: null,
      history: [{}, { action: 'corrected' }],
    });
    await ward.as('nurse').record(patient, 'vitals', fixed.body, replacing(fixed, true));
    expect((await reread(lowered)).history.at(-1)).toMatchObject({
      action: 'resolved',
      note: 'The reading was corrected',
    });
  });

  test('a reading that waited offline alerts with its own time, unless it has been overtaken', async ({
    ward,
  }) => {
    const { patient, alert } = await staffWard(ward);
    const occurredAt = ward.clock.now();
    ward.clock.advanceMinutes(40);
    await ward.as('colleague').record(patient, 'vitals', { spo2: 97 });
    await ward.as('nurse').record(patient, 'vitals', { spo2: 85, glucose: 60 }, { occurredAt });
    expect(await alert()).toMatchObject({ type: 'glucose', observedAt: occurredAt });
  });
});

test('a flagged record is a high alert for the nurse and the charge nurse', async ({ ward }) => {
  const { patient, alert, notified } = await staffWard(ward);
  const fact = await ward.as('colleague').record(patient, 'intake', { route: 'oral', volumeMl: 100 });
  const record = {
    ...aRecord('intake', fact.body, fact),
    flags: [{ code: 'double-dose', message: 'Given twice.' }],
  };
  const caller = { userId: ward.facility.userIds.colleague, displayName: 'Ben Castillo' };
  await ward.run(async (ctx) => {
    const facility = await loadFacility(ctx, ward.facility.id);
    await followRecord({ ...ctx, caller: { ...caller, facility } }, record, patient);
  });
  expect(await alert()).toMatchObject({ priority: 'high', words: 'Given twice.', recordId: fact.id });
  expect(notified(await alert())).toEqual(['nurse', 'charge']);
});

describe('a call for help', () => {
  test('is critical, and tells the rest of the unit every time', async ({ ward }) => {
    const { patient, alert, act, notified } = await staffWard(ward);
    await ward.as('nurse').record(patient, 'help-call', {});
    const first = await act('colleague', await alert(), 'acknowledge');
    expect(first).toMatchObject({ priority: 'critical', words: 'Amara Okafor needs help' });
    expect(notified(first)).toEqual(['colleague', 'charge']);
    await ward.as('colleague').record(patient, 'help-call', { note: 'Fallen' });
    expect(await alert()).toMatchObject({
      id: first.id,
      state: 'open',
      words: 'Ben Castillo needs help: Fallen',
    });
    expect(notified(await alert())).toEqual(['nurse', 'charge']);
  });

  test("without a patient is the caller's own alert, on their own unit only", async ({ ward }) => {
    const { alerts } = await staffWard(ward);
    const { medical: unitId, maternity } = ward.facility.unitIds;
    for (const who of ['nurse', 'nurse', 'colleague'])
      await ward.as(who).record(null, 'help-call', { unitId });
    expect(await alerts()).toMatchObject([
      { patientId: null, unitId },
      { patientId: null, unitId },
    ]);
    for (const body of [{}, { unitId: maternity }]) {
      await expect(ward.as('nurse').record(null, 'help-call', body)).rejects.toMatchObject({
        code: 'refused',
      });
    }
  });
});

describe('rounding', () => {
  const round = { pain: 'asleep', position: 'comfortable', potty: 'not-needed', possessions: 'in-reach' };

  test('15 minutes overdue is a silent medium alert, which charting the round resolves', async ({ ward }) => {
    const { patient, alert, alerts, wait } = await staffWard(ward);
    await wait(74);
    expect(await alerts()).toEqual([]);
    await wait(1);
    expect(await alert()).toMatchObject({ type: 'rounding', priority: 'medium', notifiedAt: null });
    await ward.as('nurse').record(patient, 'rounding', round, { occurredAt: patient.admittedAt });
    expect(await alerts()).toHaveLength(1);
    await ward.as('nurse').record(patient, 'rounding', round);
    await wait(74);
    expect(await alerts()).toEqual([]);
    await wait(1);
    expect(await alerts()).toHaveLength(1);
  });

  test('counts from the import of a patient whom the hospital admitted days ago', async ({ ward }) => {
    const { patient, alerts, wait } = await staffWard(ward);
    await ward.run((ctx) => dischargePatient(ctx, patient));
    const hospital = await linkHospital(ward);
    await hospital.admit({ admittedAt: addHours(NOW, -72) });
    await wait(74);
    expect(await alerts()).toEqual([]);
    await wait(1);
    expect(await alerts()).toMatchObject([{ type: 'rounding' }]);
  });

  test('pauses while the patient is off the unit', async ({ ward }) => {
    const { patient, alerts, wait } = await staffWard(ward);
    await wait(80);
    await ward.as('nurse').record(patient, 'whereabouts', { state: 'off-unit', place: 'Radiology' });
    await wait(180);
    expect(await alerts()).toEqual([]);
    await ward.as('nurse').record(patient, 'whereabouts', { state: 'back' });
    await wait(75);
    expect(await alerts()).toHaveLength(1);
  });

  test('alerts again an hour after it was resolved with no round', async ({ ward }) => {
    const { alert, alerts, act, wait } = await staffWard(ward);
    await wait(75);
    await wait(60);
    expect((await alert()).history).toHaveLength(1);
    await act('nurse', await act('nurse', await alert(), 'acknowledge'), 'resolve');
    await wait(1);
    expect(await alerts()).toEqual([]);
    await wait(59);
    expect(await alert()).toMatchObject({ type: 'rounding', state: 'open' });
  });
});

test('a transfer hands an acknowledged alert to the new unit, to be answered afresh', async ({ ward }) => {
  const { patient, alert, alerts, act, notified } = await staffWard(ward, ['nurse', 'maternityCharge']);
  await ward.as('nurse').record(patient, 'vitals', { spo2: 85 });
  await act('nurse', await alert(), 'acknowledge');
  await ward.run((ctx) =>
    movePatient(ctx, patient, { unitId: ward.facility.unitIds.maternity, room: '210' }),
  );
  expect(await alerts('nurse')).toEqual([]);
  const moved = await alert('maternityCharge');
  expect(moved).toMatchObject({ state: 'open', ackBy: null, patient: { room: '210' } });
  expect(notified(moved)).toEqual(['maternityCharge']);
});

test('a discharge ends rounding and every alert but an unanswered emergency', async ({ ward }) => {
  const { patient, alert, wait } = await staffWard(ward);
  await wait(75);
  await ward.as('nurse').record(patient, 'vitals', { spo2: 85 });
  await ward.as('nurse').record(patient, 'help-call', {});
  await ward.run((ctx) => dischargePatient(ctx, patient));
  await wait(120);
  expect(await alert()).toMatchObject({ type: 'help-call', patient: { name: patient.name } });
  const { alerts: resolved } = await ward.as('nurse').call(getResolvedAlerts, {});
  expect(resolved.map(({ type }) => type).sort()).toEqual(['rounding', 'spo2']);
});
