import {
  checkIn,
  getReviews,
  getStaffing,
  reviewFlaggedRecord,
  reviewHeldFact,
} from '@bedside/contract/board';
import { retryDelivery } from '@bedside/contract/records';
import { expect } from 'vitest';
import { NOW } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { startBreak, unscannedDose } from '../../../../../test/support/team.ts';

const NOTHING = { flagged: [], held: [], undelivered: [] };
const reviews = (ward, who = 'charge') => ward.as(who).call(getReviews, {});
const settle = (ward, { fact, digest }, outcome, who = 'charge') =>
  ward.as(who).call(reviewHeldFact, { factId: fact.id, digest, outcome, note: 'Asked her' });
const audited = (ward, action) => expect.objectContaining({ action, userId: ward.facility.userIds.charge });

async function holdFromLostPhone(ward, patient, rest = {}) {
  await ward.tokensOf('nurse');
  await ward.db.updateTable('sessions').set({ endedAs: 'lost-phone' }).execute();
  await expect(
    ward.as('nurse').record(patient, 'vitals', { heartRate: 70 }, { occurredAt: NOW, ...rest }),
  ).rejects.toThrow('lost');
  return (await reviews(ward)).held[0];
}

test('a nurse is unreachable until she signs in, and again after five silent minutes', async ({ ward }) => {
  await ward.admit();
  const unreachable = async () => (await ward.as('charge').call(getStaffing, {})).units[0].unreachable;
  expect(await unreachable()).toMatchObject([{ displayName: 'Amara Okafor', lastHeardAt: null }]);
  await ward.tokensOf('nurse');
  ward.clock.advanceMinutes(4);
  await ward.as('nurse').call(checkIn, {});
  ward.clock.advanceMinutes(4);
  expect(await unreachable()).toEqual([]);
  ward.clock.advanceMinutes(1);
  expect(await unreachable()).toMatchObject([{ lastHeardAt: expect.any(String) }]);
  await startBreak(ward, 'nurse', 'colleague');
  expect((await ward.as('charge').call(getStaffing, {})).units).toMatchObject([
    { assignments: [{ cover: { displayName: 'Ben Castillo' } }], unreachable: [] },
  ]);
});

test("a flagged record waits until the unit's own charge nurse has reviewed it, once", async ({ ward }) => {
  const patient = await ward.admit();
  const { id: recordId } = await ward.as('nurse').record(patient, 'dose', unscannedDose);
  const review = (who) => ward.as(who).call(reviewFlaggedRecord, { recordId, note: 'Prescriber told' });
  expect((await reviews(ward)).flagged).toMatchObject([
    { record: { id: recordId }, patient: { name: patient.name } },
  ]);
  expect(await reviews(ward, 'maternityCharge')).toEqual(NOTHING);
  for (const who of ['nurse', 'maternityCharge']) await expect(review(who)).rejects.toThrow('Not permitted');

  await review('charge');
  await expect(review('charge')).rejects.toMatchObject({ code: 'conflict' });
  expect(await reviews(ward)).toEqual(NOTHING);
  expect(await ward.auditTrail()).toContainEqual(audited(ward, 'review-flagged-record'));
});

test("a record from a lost phone is accepted under its author's name and time", async ({ ward }) => {
  const patient = await ward.admit();
  const held = await holdFromLostPhone(ward, patient);
  expect(await reviews(ward, 'maternityCharge')).toEqual(NOTHING);
  await expect(settle(ward, held, 'accept', 'maternityCharge')).rejects.toThrow('Not permitted');
  await settle(ward, held, 'accept');
  expect((await ward.as('charge').chart(patient)).records).toMatchObject([
    { userName: 'Amara Okafor', occurredAt: NOW },
  ]);
  expect(await reviews(ward)).toEqual(NOTHING);
  expect(await ward.auditTrail()).toContainEqual(audited(ward, 'accept-held-record'));
  await expect(settle(ward, held, 'dismiss')).rejects.toMatchObject({ code: 'conflict' });
});

test('a record made under the wrong band can only be dismissed, whichever phone it came from', async ({
  ward,
}) => {
  const patient = await ward.admit();
  const band = { method: 'scanner', code: 'SOMEONE-ELSE' };
  await holdFromLostPhone(ward, patient, { band });
  await expect(ward.as('colleague').record(patient, 'vitals', { heartRate: 70 }, { band })).rejects.toThrow();
  const { held } = await reviews(ward);
  expect(held).toHaveLength(2);
  for (const one of held) {
    await expect(settle(ward, one, 'accept')).rejects.toMatchObject({ code: 'refused' });
    await settle(ward, one, 'dismiss');
  }
  expect([await reviews(ward), (await ward.as('charge').chart(patient)).records]).toEqual([NOTHING, []]);
  expect(await ward.auditTrail()).toContainEqual(audited(ward, 'dismiss-held-record'));
});

test('a failed delivery is listed with its cause until it is retried', async ({ ward }) => {
  const patient = await ward.admit({ externalId: 'hospital-1' });
  const { id: recordId } = await ward.as('nurse').record(patient, 'vitals', { heartRate: 70 });
  const cause = { code: 'refused', message: 'The hospital refused it.' };
  await ward.db
    .updateTable('deliveries')
    .set({ syncState: 'failed', cause: JSON.stringify(cause) })
    .execute();
  expect((await reviews(ward)).undelivered).toMatchObject([
    { record: { id: recordId, delivery: { cause } } },
  ]);
  await ward.as('charge').call(retryDelivery, { patientId: patient.id, recordId });
  expect(await reviews(ward)).toEqual(NOTHING);
});
