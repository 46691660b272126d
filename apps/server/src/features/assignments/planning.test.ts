import { randomUUID } from 'node:crypto';
import { addMinutes } from '@bedside/clinical/time';
import { getDosesDue, getShiftPlans, publishShiftPlan, saveShiftDraft } from '@bedside/contract/assignments';
import { WORKING_SET } from '@bedside/contract/feed';
import { expect } from 'vitest';
import { placeOrder } from '../../../../../test/support/place-order.ts';
import { NOW } from '../../../../../test/support/samples.ts';
import { listenToFeed, test } from '../../../../../test/support/server-test.ts';
import { aPlan, patientIdsOf, publish, unitShift, whoAnswersFor } from '../../../../../test/support/team.ts';
import { movePatient } from '../patients/stays.ts';
import { chargeNursesOnDuty } from './responsible.ts';

test('a draft is invisible to nurses until it is published, and then reaches their phones', async ({
  ward,
}) => {
  const patient = await ward.admit({ nurse: null });
  const feed = await listenToFeed(ward.url, (await ward.tokensOf('maternityNurse')).access_token);
  const change = { ...unitShift(ward), plan: aPlan(ward, [patient, 'maternityNurse']) };

  const { version } = await ward.as('charge').call(saveShiftDraft, { ...change, version: 0 });
  expect(await patientIdsOf(ward, 'maternityNurse')).toEqual([]);
  await expect(ward.as('nurse').call(getShiftPlans, unitShift(ward))).rejects.toMatchObject({ status: 403 });
  expect(await ward.run((ctx) => chargeNursesOnDuty(ctx, patient.unitId))).toEqual([]);

  await ward.as('charge').call(publishShiftPlan, { ...change, version });
  expect(await patientIdsOf(ward, 'maternityNurse')).toEqual([patient.id]);
  expect(await ward.run((ctx) => chargeNursesOnDuty(ctx, patient.unitId))).toEqual([
    ward.facility.userIds.charge,
  ]);
  await expect.poll(() => feed.hints).toContain(WORKING_SET);
  await ward.as('nurse').record(patient, 'vitals', { heartRate: 70 });
  await expect.poll(() => feed.hints).toContainEqual(expect.stringContaining(`stored/${patient.id}`));
  expect(await ward.auditTrail()).toContainEqual(
    expect.objectContaining({ action: 'publish-shift', outcome: 'ok' }),
  );
});

test.for(['nurse', 'maternityCharge', 'admin'])(
  'publishing as %s is "Not permitted", and audited',
  async (who, { ward }) => {
    const plan = aPlan(ward, [await ward.admit({ nurse: null }), 'nurse']);
    await expect(
      ward.as(who).call(publishShiftPlan, { ...unitShift(ward), version: 0, plan }),
    ).rejects.toMatchObject({
      message: 'Not permitted',
    });
    expect(await patientIdsOf(ward, 'nurse')).toEqual([]);
    expect(await ward.auditTrail()).toContainEqual(
      expect.objectContaining({ userId: ward.facility.userIds[who], outcome: 'refused' }),
    );
  },
);

test('of two changes to one version, one is kept and the other is told who got there first', async ({
  ward,
}) => {
  const patient = await ward.admit({ nurse: null });
  const plans = [aPlan(ward, [patient, 'nurse']), aPlan(ward, [patient, 'colleague'])];
  const results = await Promise.allSettled(
    plans.map((plan) => ward.as('charge').call(saveShiftDraft, { ...unitShift(ward), version: 0, plan })),
  );
  const kept = results.findIndex(({ status }) => status === 'fulfilled');
  expect(results[1 - kept].reason).toMatchObject({
    code: 'conflict',
    message: expect.stringContaining('Chloe Nguyen'),
  });
  expect((await ward.as('charge').call(getShiftPlans, unitShift(ward))).draft).toMatchObject(plans[kept]);
});

test('a plan that cannot stand is refused with its cause', async ({ ward }) => {
  const [patient, elsewhere] = [await ward.admit({ nurse: null }), await ward.admit({ unit: 'maternity' })];
  const good = aPlan(ward, [patient, 'nurse']);
  for (const [cause, change] of [
    ['no longer on this unit', { plan: aPlan(ward, [elsewhere, 'nurse']) }],
    ['assigned twice', { plan: aPlan(ward, [patient, 'nurse'], [patient, 'colleague']) }],
    ['not an active nurse', { plan: aPlan(ward, [patient, 'admin']) }],
    ['not an active nurse', { plan: { ...good, nurseIds: [randomUUID()] } }],
    ['not on the team', { plan: { ...good, nurseIds: [] } }],
    ['needs a charge nurse', { plan: { ...good, chargeUserId: ward.facility.userIds.maternityCharge } }],
    ['this shift and the next', { plan: good, shiftDate: '2027-02-08' }],
  ]) {
    await expect(
      ward.as('charge').call(publishShiftPlan, { ...unitShift(ward), version: 0, ...change }),
    ).rejects.toThrow(cause);
  }
});

test.for([
  ['midnight', '2027-02-10T00:00:00.000Z', 12],
  ['the clocks going forward', '2027-03-14T00:00:00.000Z', 11],
  ['the clocks going back', '2027-11-06T23:00:00.000Z', 13],
])('a night shift holds across %s, and ends at 07:00 on the wall', async ([, startsAt, hours], { ward }) => {
  ward.clock.set(addMinutes(startsAt, -180));
  const patient = await ward.admit({ nurse: null });
  await publish(ward, 'next', [patient, 'maternityNurse']);
  const after = async (minutes) => {
    ward.clock.set(addMinutes(startsAt, minutes));
    return [(await patientIdsOf(ward, 'maternityNurse')).length, ...(await whoAnswersFor(ward, patient))];
  };
  expect((await after(-61))[0]).toBe(0);
  for (let minutes = 10; minutes < hours * 60; minutes += 60)
    expect(await after(minutes)).toEqual([1, 'maternityNurse']);
  expect(await after(hours * 60 - 1)).toEqual([1, 'maternityNurse']);
  expect(await after(hours * 60)).toEqual([1, 'charge', 'maternityNurse']);
  expect(await after(hours * 60 + 60)).toEqual([0, 'nurse', 'colleague', 'charge']);
});

test('a lent nurse loses a reassigned patient at once, but care that she gave before is still charted', async ({
  ward,
}) => {
  const patient = await ward.admit({ nurse: 'maternityNurse' });
  await publish(ward, 'this', [patient, 'nurse']);
  await expect(ward.as('maternityNurse').chart(patient)).rejects.toMatchObject({ status: 403 });
  ward.clock.advanceMinutes(180);
  await ward.as('maternityNurse').record(patient, 'vitals', { heartRate: 70 }, { occurredAt: NOW });
  await expect(ward.as('maternityNurse').record(patient, 'vitals', { heartRate: 71 })).rejects.toThrow(
    'Not permitted',
  );
});

test('a patient who leaves and comes back has no nurse until one is assigned', async ({ ward }) => {
  const patient = await ward.admit();
  const away = await ward.run((ctx) =>
    movePatient(ctx, patient, { unitId: ward.facility.unitIds.maternity, room: '1' }),
  );
  await ward.run((ctx) => movePatient(ctx, away, patient));
  expect([await patientIdsOf(ward, 'nurse'), await whoAnswersFor(ward, patient)]).toEqual([[], ['charge']]);
});

test("the next shift is planned from the last one, yesterday's, and its own doses", async ({ ward }) => {
  const patient = await ward.admit();
  await placeOrder(ward, patient, {
    schedule: { kind: 'clock', times: ['09:00', '14:00', '23:00'], everyDays: 1, weekdays: [] },
  });
  await publish(ward, 'next', [patient, 'colleague']);
  ward.clock.advanceMinutes(12 * 60);
  expect(await ward.as('charge').call(getShiftPlans, unitShift(ward, 'next'))).toEqual({
    lastShift: aPlan(ward, [patient, 'colleague']),
    yesterday: aPlan(ward, [patient, 'nurse']),
  });
  expect(await ward.as('charge').call(getDosesDue, unitShift(ward, 'next'))).toEqual({
    patients: [{ id: patient.id, doses: 2 }],
  });
});
