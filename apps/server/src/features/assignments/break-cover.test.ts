import { getAlerts } from '@bedside/contract/alerts';
import { actOnCover, askForCover, getCoverCandidates, getMyDuty } from '@bedside/contract/assignments';
import { signOut } from '@bedside/contract/sign-in';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/server-test.ts';
import { patientIdsOf, startBreak, whoAnswersFor } from '../../../../../test/support/team.ts';

const ask = async (ward, who, cover) => {
  await ward.tokensOf(cover);
  return (await ward.as(who).call(askForCover, { coverUserId: ward.facility.userIds[cover] })).id;
};
const act = (ward, who, coverId, action) => ward.as(who).call(actOnCover, { coverId, action });

test('patients and alerts pass to a colleague once he accepts, and come back with the nurse', async ({
  ward,
}) => {
  const patient = await ward.admit();
  const coverId = await ask(ward, 'nurse', 'colleague');
  expect([await patientIdsOf(ward, 'colleague'), await whoAnswersFor(ward, patient)]).toEqual([
    [],
    ['nurse'],
  ]);

  await act(ward, 'colleague', coverId, 'accept');
  await ward.as('charge').record(patient, 'vitals', { spo2: 85 });
  expect(await patientIdsOf(ward, 'colleague')).toEqual([patient.id]);
  expect((await ward.as('nurse').call(getAlerts, {})).alerts[0].notifiedUserIds).toEqual([
    ward.facility.userIds.colleague,
  ]);
  expect((await ward.as('nurse').call(getMyDuty, {})).relievedPatientIds).toEqual([patient.id]);

  await act(ward, 'nurse', coverId, 'end');
  expect([await patientIdsOf(ward, 'colleague'), await whoAnswersFor(ward, patient)]).toEqual([
    [],
    ['nurse'],
  ]);
  expect(
    (await ward.auditTrail()).map(({ action }) => action).filter((action) => action.endsWith('cover')),
  ).toEqual(['ask-break-cover', 'accept-break-cover', 'end-break-cover']);
});

test('only the colleague who was asked can accept, and not once he has declined', async ({ ward }) => {
  const patient = await ward.admit();
  const coverId = await ask(ward, 'nurse', 'colleague');
  for (const who of ['nurse', 'charge'])
    await expect(act(ward, who, coverId, 'accept')).rejects.toThrow('Not permitted');
  await act(ward, 'colleague', coverId, 'decline');
  await expect(act(ward, 'colleague', coverId, 'accept')).rejects.toMatchObject({ code: 'conflict' });
  expect(await whoAnswersFor(ward, patient)).toEqual(['nurse']);
});

test('cover cannot open a chart to another unit, or go to someone who is away', async ({ ward }) => {
  await Promise.all([ward.admit(), ward.admit({ nurse: 'colleague' }), ward.tokensOf('colleague')]);
  await expect(ask(ward, 'nurse', 'maternityNurse')).rejects.toMatchObject({ code: 'refused' });
  expect((await ward.as('nurse').call(getCoverCandidates, {})).colleagues).toMatchObject([
    { displayName: 'Ben Castillo', patients: 1 },
  ]);
  await startBreak(ward, 'colleague', 'charge');
  await expect(ask(ward, 'nurse', 'colleague')).rejects.toMatchObject({ code: 'refused' });
});

test('two nurses who ask each other cannot both leave', async ({ ward }) => {
  const patients = [await ward.admit(), await ward.admit({ nurse: 'colleague' })];
  const [hers, his] = [await ask(ward, 'nurse', 'colleague'), await ask(ward, 'colleague', 'nurse')];
  await Promise.allSettled([act(ward, 'colleague', hers, 'accept'), act(ward, 'nurse', his, 'accept')]);
  const [[stays], other] = await Promise.all(patients.map((patient) => whoAnswersFor(ward, patient)));
  expect(other).toEqual([stays]);
  await expect(ask(ward, stays, 'charge')).rejects.toThrow('Hand back first');
});

test('the charge nurse steps in if the cover signs out, and a forgotten cover lapses with the shift', async ({
  ward,
}) => {
  const patient = await ward.admit();
  await startBreak(ward, 'nurse', 'colleague');
  await ward.as('colleague').call(signOut, {});
  expect(await whoAnswersFor(ward, patient)).toContain('charge');
  ward.clock.advanceMinutes(24 * 60);
  await ward.assign(patient, 'nurse');
  expect((await ward.as('nurse').call(getMyDuty, {})).covers).toEqual([]);
  expect(await whoAnswersFor(ward, patient)).toEqual(['nurse']);
});
