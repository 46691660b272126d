import { addHours } from '@bedside/clinical/time';
import { expect } from 'vitest';
import { NOW } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { changeUser } from '../../../../../test/support/users.ts';

const vitals = { heartRate: 72 };
const buildCorrection = ({ id }) => ({ of: id, reason: 'Typo', enteredInError: false });

async function expectHeld(ward, upload, code) {
  await expect(upload).rejects.toMatchObject({ code: 'refused' });
  expect(await ward.db.selectFrom('heldFacts').select('refusals').execute()).toMatchObject([
    { refusals: [{ code }] },
  ]);
}

test("a deactivated user's upload is held", async ({ ward }) => {
  const patient = await ward.admit();
  await ward.tokensOf('nurse');
  await changeUser(ward, 'nurse', { active: false });
  await expectHeld(ward, ward.as('nurse').record(patient, 'vitals', vitals), 'deactivated');
});

test('a fact documented after its session expired is held', async ({ ward }) => {
  const patient = await ward.admit();
  await ward.tokensOf('nurse');
  await ward.db.updateTable('sessions').set({ expiresAt: NOW }).execute();
  ward.clock.advanceMinutes(3);
  await expectHeld(ward, ward.as('nurse').record(patient, 'vitals', vitals), 'sign-in-ended');
});

test('care documented now with a future time is held', async ({ ward }) => {
  const patient = await ward.admit();
  const times = { occurredAt: addHours(NOW, 1), documentedAt: NOW };
  await expectHeld(ward, ward.as('nurse').record(patient, 'vitals', vitals, times), 'future');
});

test('backdating a correction does not bypass the 24-hour limit', async ({ ward }) => {
  const patient = await ward.admit();
  const correction = buildCorrection(await ward.as('nurse').record(patient, 'vitals', vitals));
  ward.clock.advanceMinutes(25 * 60);
  const upload = ward.as('nurse').record(patient, 'vitals', vitals, { correction, occurredAt: NOW });
  await expectHeld(ward, upload, 'too-late');
});

test('a correction cannot move a record to another patient', async ({ ward }) => {
  const [patient, otherPatient] = [await ward.admit(), await ward.admit()];
  const correction = buildCorrection(await ward.as('nurse').record(patient, 'vitals', vitals));
  await expectHeld(
    ward,
    ward.as('nurse').record(otherPatient, 'vitals', vitals, { correction }),
    'unknown-record',
  );
});
