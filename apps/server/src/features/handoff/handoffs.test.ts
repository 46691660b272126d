import { addMinutes } from '@bedside/clinical/time';
import { acceptHandoff, getHandoffs } from '@bedside/contract/handoff';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/server-test.ts';
import { patientIdsOf, publish, whoAnswersFor } from '../../../../../test/support/team.ts';

const SEVEN_PM = '2027-02-10T00:00:00.000Z';
const handoffsOf = async (ward, who) => (await ward.as(who).call(getHandoffs, {})).handoffs;
const accept = (ward, who, { patientId, to }) =>
  ward.as(who).call(acceptHandoff, { patientId, assignmentId: to.assignmentId });

test('both nurses get alerts until the handoff is accepted, and the outgoing one can then finish charting', async ({
  ward,
}) => {
  const patient = await ward.admit({ nurse: 'maternityNurse' });
  await publish(ward, 'next', [patient, 'colleague']);
  ward.clock.set(addMinutes(SEVEN_PM, 10));
  const [handoff] = await handoffsOf(ward, 'colleague');
  expect(handoff).toMatchObject({
    from: { displayName: 'Dana Whitfield' },
    to: { displayName: 'Ben Castillo' },
  });
  expect(await whoAnswersFor(ward, patient)).toEqual(['colleague', 'maternityNurse']);

  await expect(accept(ward, 'maternityNurse', handoff)).rejects.toMatchObject({ code: 'conflict' });
  await Promise.all([accept(ward, 'colleague', handoff), accept(ward, 'colleague', handoff)]);
  expect(await whoAnswersFor(ward, patient)).toEqual(['colleague']);
  expect((await ward.auditTrail()).filter(({ action }) => action === 'accept-handoff')).toHaveLength(1);

  await ward.as('maternityNurse').record(patient, 'handoff-note', { note: 'Daughter visits at eight.' });
  expect((await ward.as('maternityNurse').chart(patient)).records).toMatchObject([{ kind: 'handoff-note' }]);
  ward.clock.set(addMinutes(SEVEN_PM, 61));
  expect(await patientIdsOf(ward, 'maternityNurse')).toEqual([]);
});

test('a handoff can be accepted from an hour before the shift, and not sooner', async ({ ward }) => {
  const patient = await ward.admit();
  await publish(ward, 'next', [patient, 'colleague']);
  const [handoff] = await handoffsOf(ward, 'nurse');
  await expect(accept(ward, 'colleague', handoff)).rejects.toThrow('from 18:00');
  ward.clock.set(addMinutes(SEVEN_PM, -20));
  expect(await whoAnswersFor(ward, patient)).toEqual(['nurse']);
  await accept(ward, 'colleague', handoff);
  expect(await whoAnswersFor(ward, patient)).toEqual(['colleague']);
});

test('a reassignment in mid-shift is a handoff too, which survives publishing the shift again', async ({
  ward,
}) => {
  const patient = await ward.admit();
  await publish(ward, 'this', [patient, 'colleague']);
  await accept(ward, 'colleague', (await handoffsOf(ward, 'colleague'))[0]);
  await ward.admit({ nurse: 'charge' });
  expect(await handoffsOf(ward, 'nurse')).toMatchObject([
    { from: { displayName: 'Amara Okafor' }, acceptedAt: expect.any(String) },
  ]);
});
