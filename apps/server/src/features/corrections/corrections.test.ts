import { randomUUID } from 'node:crypto';
import { addendaTo } from '@bedside/clinical/corrections';
import { getRecordVersions } from '@bedside/contract/corrections';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/server-test.ts';

const MONTH_MINUTES = 30 * 24 * 60;
const note = 'The pulse was taken on another patient.';

test('a record too old for the chart is read with all of its versions, and its addendum is still there', async ({
  ward,
}) => {
  const [patient, nurse] = [await ward.admit(), ward.as('nurse')];
  const first = await nurse.record(patient, 'vitals', { heartRate: 70 });
  const correction = { of: first.id, reason: 'Typo', enteredInError: false };
  const second = await nurse.record(patient, 'vitals', { heartRate: 80 }, { correction });
  ward.clock.advanceMinutes(25 * 60);
  const addendum = await ward.as('charge').record(patient, 'addendum', { recordId: first.id, note });
  ward.clock.advanceMinutes(MONTH_MINUTES);

  const { versions } = await nurse.call(getRecordVersions, { patientId: patient.id, recordId: second.id });
  expect(versions).toMatchObject([{ id: first.id }, { id: second.id }]);
  expect(addendaTo(second.id, [...versions, ...(await nurse.chart(patient)).records])).toMatchObject([
    { body: { note } },
  ]);
  expect((await ward.auditTrail()).find(({ recordId }) => recordId === addendum.id)).toMatchObject({
    action: 'addendum',
    detail: { about: first.id },
  });
});

test('only a charge nurse adds an addendum', async ({ ward }) => {
  const [patient, nurse] = [await ward.admit(), ward.as('nurse')];
  const { id: recordId } = await nurse.record(patient, 'vitals', { heartRate: 70 });
  await expect(nurse.record(patient, 'addendum', { recordId, note })).rejects.toThrow('Only a charge nurse');
});

test("a record outside the patient's chart can be neither read nor added to", async ({ ward }) => {
  const [patient, elsewhere, charge] = [
    await ward.admit(),
    await ward.admit({ unit: 'maternity' }),
    ward.as('charge'),
  ];
  const others = await ward.as('maternityNurse').record(elsewhere, 'vitals', { heartRate: 70 });
  const look = await ward.as('nurse').record(patient, 'chart-view', {});
  for (const recordId of [others.id, look.id, randomUUID()]) {
    await expect(charge.call(getRecordVersions, { patientId: patient.id, recordId })).rejects.toMatchObject({
      code: 'not-found',
    });
    await expect(charge.record(patient, 'addendum', { recordId, note })).rejects.toThrow(
      "not in this patient's chart",
    );
  }
  await expect(
    ward.as('nurse').call(getRecordVersions, { patientId: elsewhere.id, recordId: others.id }),
  ).rejects.toThrow('Not permitted');
});
