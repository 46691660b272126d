import { randomUUID } from 'node:crypto';
import { currentRecords } from '@bedside/clinical/records';
import { addHours, addMinutes } from '@bedside/clinical/time';
import { getHistory, submitFact } from '@bedside/contract/records';
import { signOut } from '@bedside/contract/sign-in';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { aFact, bandOf, NOW } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { movePatient, updatePatient } from '../patients/stays.ts';

const codeine = { substance: 'Codeine', category: 'medication', reaction: null } as const;
const entry = (fields) => expect.objectContaining(fields);

test('a fact sent five times at once is stored and audited once, with one receipt', async ({ ward }) => {
  const patient = await ward.admit();
  const fact = aFact('allergy', codeine, { patientId: patient.id });
  const receipts = await Promise.all([1, 2, 3, 4, 5].map(() => ward.as('nurse').call(submitFact, { fact })));
  expect(new Set(receipts.map(({ receivedAt }) => receivedAt)).size).toBe(1);
  expect((await ward.as('nurse').chart(patient)).records).toHaveLength(1);
  expect((await ward.auditTrail()).filter(({ recordId }) => recordId === fact.id)).toHaveLength(1);
});

test('the same id with another body, or from another author, is a conflict', async ({ ward }) => {
  const fact = await ward.as('nurse').record(await ward.admit(), 'allergy', codeine);
  const changed = { ...fact, body: { ...codeine, substance: 'Latex' } };
  await expect(ward.as('nurse').call(submitFact, { fact: changed })).rejects.toMatchObject({
    code: 'conflict',
  });
  await expect(ward.as('colleague').call(submitFact, { fact })).rejects.toMatchObject({ code: 'conflict' });
});

test('a fact sent after its author signed out keeps her name and its time, and the audit keeps both times', async ({
  ward,
}) => {
  const patient = await ward.admit();
  await ward.as('nurse').call(signOut, {});
  ward.clock.advanceMinutes(5);
  const fact = await ward.as('nurse').record(patient, 'allergy', codeine, { occurredAt: NOW });
  expect((await ward.as('charge').chart(patient)).records).toMatchObject([
    { userName: 'Amara Okafor', occurredAt: NOW },
  ]);
  const audited = (await ward.auditTrail()).find(({ recordId }) => recordId === fact.id);
  expect([audited.at, audited.receivedAt >= addMinutes(NOW, 5)]).toEqual([NOW, true]);
});

test('text that PostgreSQL cannot hold costs a character, not the record', async ({ ward }) => {
  const patient = await ward.admit();
  await ward.as('nurse').record(patient, 'allergy', { ...codeine, reaction: 'ra\0sh\ud800' });
  expect((await ward.as('nurse').chart(patient)).records).toMatchObject([
    { body: { reaction: 'ra\ufffdsh\ufffd' } },
  ]);
});

describe('a fact that no honest phone sends is refused, audited once and held', () => {
  test.for([
    ['wrong-band', 'nurse', { band: { method: 'scanner', code: 'SOMEONE-ELSE' } }],
    ['not-permitted', 'maternityNurse', {}],
    ['not-permitted', 'admin', {}],
    ['not-permitted', 'nurse', { patientId: randomUUID() }],
    ['future', 'nurse', { occurredAt: addHours(NOW, 1) }],
  ])('%s, from %s', async ([code, who, overrides], { ward }) => {
    const patient = await ward.admit();
    const fact = aFact('allergy', codeine, { patientId: patient.id, ...overrides });
    for (let attempt = 0; attempt < 2; attempt++) {
      await expect(ward.as(who).call(submitFact, { fact })).rejects.toMatchObject({ code: 'refused' });
    }
    expect((await ward.as('nurse').chart(patient)).records).toEqual([]);
    expect(await ward.db.selectFrom('heldFacts').selectAll().execute()).toMatchObject([
      { fact, refusals: [{ code }] },
    ]);
    expect((await ward.auditTrail()).filter(({ outcome }) => outcome === 'refused')).toHaveLength(1);
  });
});

describe('when the world changed under the nurse', () => {
  test('care given before a transfer is charted, though the chart can no longer be read', async ({
    ward,
  }) => {
    const patient = await ward.admit();
    await ward.run((ctx) =>
      movePatient(ctx, patient, { unitId: ward.facility.unitIds.maternity, room: '201' }),
    );
    await ward.as('colleague').record(patient, 'allergy', codeine, { occurredAt: NOW });
    expect((await ward.as('maternityNurse').chart(patient)).records).toHaveLength(1);
    await expect(ward.as('nurse').chart(patient)).rejects.toMatchObject({ message: 'Not permitted' });
  });

  test('care under a band that was replaced meanwhile is charted and flagged', async ({ ward }) => {
    const patient = await ward.admit();
    await ward.run((ctx) => updatePatient(ctx, patient, { wristbandCode: 'NEW-BAND' }));
    await ward.as('nurse').record(patient, 'allergy', codeine, { band: bandOf(patient) });
    expect((await ward.as('nurse').chart(patient)).records).toMatchObject([
      { flags: [{ code: 'retired-band' }] },
    ]);
  });
});

describe('corrections', () => {
  const correct = (ward, who, patient, of, enteredInError = false) =>
    ward
      .as(who)
      .record(
        patient,
        'allergy',
        { ...codeine, reaction: 'Rash' },
        { band: null, correction: { of: of.id, reason: 'Typo', enteredInError } },
      );

  test('a correction is an audited new version beside the old one', async ({ ward }) => {
    const patient = await ward.admit();
    const second = await correct(
      ward,
      'nurse',
      patient,
      await ward.as('nurse').record(patient, 'allergy', codeine),
    );
    const { records } = await ward.as('nurse').chart(patient);
    expect(records).toHaveLength(2);
    expect(currentRecords(records, 'allergy')).toMatchObject([{ id: second.id }]);
    expect(await ward.auditTrail()).toContainEqual(entry({ action: 'correction', recordId: second.id }));

    await correct(ward, 'nurse', patient, second, true);
    expect(currentRecords((await ward.as('nurse').chart(patient)).records, 'allergy')).toEqual([]);
  });

  test('only the author corrects, only the newest version, and only within 24 hours of the first', async ({
    ward,
  }) => {
    const patient = await ward.admit();
    const first = await ward.as('nurse').record(patient, 'allergy', codeine);
    await expect(correct(ward, 'charge', patient, first)).rejects.toThrow('Only the person who charted');
    ward.clock.advanceMinutes(23 * 60 + 58);
    const second = await correct(ward, 'nurse', patient, first);
    await expect(correct(ward, 'nurse', patient, first)).rejects.toThrow('corrected since');
    ward.clock.advanceMinutes(3);
    await expect(correct(ward, 'nurse', patient, second)).rejects.toThrow('After 24 hours');
  });
});

test('history pages through records of one instant without loss, and leaves out who looked', async ({
  ward,
}) => {
  const patient = await ward.admit();
  for (let count = 0; count < 53; count++)
    await ward.as('nurse').record(patient, 'allergy', codeine, { occurredAt: NOW });
  await ward.as('nurse').record(patient, 'chart-view', {});
  const request = { patientId: patient.id, kinds: ['allergy', 'chart-view'] };
  const first = await ward.as('nurse').call(getHistory, request);
  const second = await ward.as('nurse').call(getHistory, { ...request, after: first.next });
  expect(new Set([...first.records, ...second.records].map(({ id }) => id)).size).toBe(53);
  expect(second.next).toBeNull();
});

test('PostgreSQL itself refuses to change, delete or truncate records and the audit trail', async ({
  ward,
}) => {
  for (const table of ['records', 'held_facts', 'audit_events']) {
    for (const statement of [
      `update ${table} set id = id`,
      `delete from ${table}`,
      `truncate ${table} cascade`,
    ]) {
      await expect(sql.raw(statement).execute(ward.db)).rejects.toThrow('append-only');
    }
  }
});

test('the order versions that doses refer to are append-only', async ({ ward }) => {
  for (const statement of [
    'update order_versions set version = version',
    'delete from order_versions',
    'truncate order_versions cascade',
  ]) {
    await expect(sql.raw(statement).execute(ward.db)).rejects.toThrow('order_versions is append-only');
  }
});
