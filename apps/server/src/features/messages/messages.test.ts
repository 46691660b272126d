import { randomUUID } from 'node:crypto';
import { getAlerts } from '@bedside/contract/alerts';
import { getShiftPlans } from '@bedside/contract/assignments';
import { getUnitCharts } from '@bedside/contract/board';
import {
  channelOf,
  getInbox,
  getPatientThreads,
  getThread,
  markThreadRead,
} from '@bedside/contract/messages';
import { registerDevice, setPushGateway } from '@bedside/contract/push';
import { submitFact } from '@bedside/contract/records';
import { expect, onTestFinished } from 'vitest';
import { GATEWAY_CREDENTIAL, startPushGateway } from '../../../../../test/stand-ins/push-gateway.ts';
import { placeOrder } from '../../../../../test/support/place-order.ts';
import { listenToFeed, test } from '../../../../../test/support/server-test.ts';
import { publish, startBreak, unitShift } from '../../../../../test/support/team.ts';
import { movePatient } from '../patients/stays.ts';

function start(ward, who, patient, { to = [], roles = [], tag = {}, isUrgent = false } = {}) {
  return ward.as(who).record(patient, 'thread', {
    tag: { contextType: 'patient', contextId: patient?.id, orderKind: null, subject: null, ...tag },
    to: { userIds: to.map((one) => ward.facility.userIds[one] ?? one), roles },
    text: 'Please look in',
    isUrgent,
  });
}
const say = (ward, who, patient, { id }, text) =>
  ward.as(who).record(patient, 'message', { threadId: id, text, isUrgent: false });
const inbox = async (ward, who) => (await ward.as(who).call(getInbox, {})).threads;

test('a thread is unread for those it is addressed to, until they have read it', async ({ ward }) => {
  const patient = await ward.admit();
  const feed = await listenToFeed(ward.url, (await ward.tokensOf('nurse')).access_token);
  const { id: threadId } = await start(ward, 'nurse', patient, { to: ['colleague'], isUrgent: true });
  expect(await inbox(ward, 'colleague')).toMatchObject([
    {
      patientId: patient.id,
      contextType: 'patient',
      chatChannelId: channelOf(threadId),
      unread: 1,
      hasUrgentUnread: true,
    },
  ]);
  expect([await inbox(ward, 'nurse'), await inbox(ward, 'charge')]).toMatchObject([[{ unread: 0 }], []]);
  await expect.poll(() => feed.hints).toContain(channelOf(threadId));

  feed.hints.length = 0;
  for (const sequence of [99, 0]) await ward.as('colleague').call(markThreadRead, { threadId, sequence });
  expect(await inbox(ward, 'colleague')).toMatchObject([{ unread: 0, hasUrgentUnread: false }]);
  await expect.poll(() => feed.hints).toContain(channelOf(threadId));
});

test('a reply that crosses a message leaves that message unread', async ({ ward }) => {
  const patient = await ward.admit();
  const thread = await start(ward, 'nurse', patient, { to: ['colleague'] });
  await say(ward, 'colleague', patient, thread, 'Do not give it yet');
  await say(ward, 'nurse', patient, thread, 'Giving it now');
  expect(await inbox(ward, 'nurse')).toMatchObject([{ unread: 1 }]);
});

test("a thread to the patient's nurse follows the assignment and break cover", async ({ ward }) => {
  const patient = await ward.admit();
  await start(ward, 'charge', patient, { roles: ['patient-nurse'] });
  const unread = () =>
    Promise.all(
      ['nurse', 'colleague', 'maternityNurse'].map(async (who) => (await inbox(ward, who))[0]?.unread),
    );
  expect(await unread()).toEqual([1, undefined, undefined]);
  await publish(ward, 'this', [patient, 'maternityNurse']);
  expect(await unread()).toEqual([undefined, undefined, 1]);
  await startBreak(ward, 'maternityNurse', 'colleague');
  expect(await unread()).toEqual([undefined, 1, undefined]);
});

test('a thread to the charge nurse goes to the whole unit while nobody is in charge', async ({ ward }) => {
  const patient = await ward.admit({ nurse: null });
  await start(ward, 'nurse', patient, { roles: ['charge-nurse'] });
  expect(await inbox(ward, 'colleague')).toHaveLength(1);
  await publish(ward, 'this');
  expect([await inbox(ward, 'colleague'), await inbox(ward, 'charge')]).toMatchObject([[], [{ unread: 1 }]]);
});

test('messages that are each sent twice are stored once and in order, and history pages without loss', async ({
  ward,
}) => {
  const patient = await ward.admit();
  const thread = await start(ward, 'nurse', patient, { to: ['colleague'] });
  const texts = Array.from({ length: 34 }, (_, index) => `Message ${index}`);
  for (const text of texts)
    await ward.as('nurse').call(submitFact, { fact: await say(ward, 'nurse', patient, thread, text) });
  const newest = (await ward.as('colleague').call(getThread, { threadId: thread.id })).messages;
  const older = (
    await ward.as('colleague').call(getThread, { threadId: thread.id, before: newest[0].sequence })
  ).messages;
  expect(newest).toHaveLength(30);
  expect([...older, ...newest].map(({ text }) => text)).toEqual(['Please look in', ...texts]);
  expect((await ward.as('nurse').chart(patient)).records).toEqual([]);
});

test.for(['maternityNurse', 'maternityCharge'])(
  '%s, of another unit, gets nothing by REST or by the feed, even when addressed',
  async (who, { ward }) => {
    const [outsider, userId] = [ward.as(who), ward.facility.userIds[who]];
    const feed = await listenToFeed(ward.url, (await ward.tokensOf(who)).access_token);
    const heardUntilNow = async () => {
      ward.server.services.hints.publish(`user:${userId}`, 'marker');
      await expect.poll(() => feed.hints).toContain('marker');
      return feed.hints.splice(0);
    };
    await heardUntilNow();

    const patient = await ward.admit();
    const thread = await start(ward, 'nurse', patient, { to: [who], isUrgent: true });
    await ward.as('colleague').call(markThreadRead, { threadId: thread.id, sequence: 1 });
    await startBreak(ward, 'nurse', 'colleague');
    expect(await inbox(ward, who)).toEqual([]);
    for (const attempt of [
      () => outsider.call(getThread, { threadId: thread.id }),
      () => outsider.call(getThread, { threadId: randomUUID() }),
      () => outsider.call(getPatientThreads, { patientId: patient.id }),
      () => outsider.call(markThreadRead, { threadId: thread.id, sequence: 1 }),
      () => outsider.call(getShiftPlans, unitShift(ward)),
      () => outsider.call(getUnitCharts, { unitId: patient.unitId }),
      () => say(ward, who, patient, thread, 'Hello'),
    ]) {
      await expect(attempt()).rejects.toThrow('Not permitted');
    }
    expect(await heardUntilNow()).toEqual(['marker']);
    await expect(say(ward, who, null, thread, 'Hello')).rejects.toMatchObject({ code: 'refused' });
  },
);

test('a thread moves with its patient', async ({ ward }) => {
  const patient = await ward.admit();
  const { id: threadId } = await start(ward, 'nurse', patient, { roles: ['charge-nurse'] });
  await ward.run((ctx) => movePatient(ctx, patient, { unitId: ward.facility.unitIds.maternity, room: '1' }));
  expect([await inbox(ward, 'nurse'), await inbox(ward, 'maternityCharge')]).toMatchObject([
    [],
    [{ id: threadId }],
  ]);
  await expect(ward.as('nurse').call(getThread, { threadId })).rejects.toThrow('Not permitted');
});

test("a tag must be the patient's own, and an addressee the facility's", async ({ ward }) => {
  const [patient, other] = [await ward.admit(), await ward.admit()];
  const tag = {
    contextType: 'order',
    orderKind: 'medication',
    contextId: (await placeOrder(ward, other)).id,
  };
  await expect(start(ward, 'nurse', patient, { to: ['charge'], tag })).rejects.toThrow(
    "not in this patient's chart",
  );
  await expect(start(ward, 'nurse', patient, { to: [randomUUID()] })).rejects.toThrow(
    'does not work at this facility',
  );
  await start(ward, 'nurse', other, { to: ['charge'], tag });
  expect(await inbox(ward, 'charge')).toMatchObject([tag]);
});

test('an alert with no patient has a thread that stays on its unit', async ({ ward }) => {
  await ward.as('nurse').record(null, 'help-call', { unitId: ward.facility.unitIds.medical });
  const tag = { contextType: 'alert', contextId: (await ward.as('nurse').call(getAlerts, {})).alerts[0].id };
  await expect(start(ward, 'maternityNurse', null, { to: ['charge'], tag })).rejects.toMatchObject({
    code: 'refused',
  });
  await say(
    ward,
    'colleague',
    null,
    await start(ward, 'nurse', null, { roles: ['charge-nurse'], tag }),
    'Coming',
  );
  expect(await inbox(ward, 'charge')).toMatchObject([{ patient: null, unread: 2 }]);
});

test('only an urgent message is pushed, and only to those in it who may see the patient', async ({
  ward,
}) => {
  const [patient, gateway] = [await ward.admit(), await startPushGateway()];
  onTestFinished(gateway.close);
  await ward
    .as('admin')
    .call(setPushGateway, { address: gateway.address, credential: GATEWAY_CREDENTIAL, version: 0 });
  for (const who of ['nurse', 'colleague', 'charge', 'maternityNurse'])
    await ward.as(who).call(registerDevice, { token: who });
  await start(ward, 'nurse', patient, { to: ['colleague'] });
  await start(ward, 'nurse', patient, { to: ['maternityNurse'], roles: ['charge-nurse'], isUrgent: true });
  const queued = ward.db
    .selectFrom('pushes')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select(['userId', 'kind']);
  expect(await queued.execute()).toEqual([{ userId: ward.facility.userIds.charge, kind: 'urgent-message' }]);
});
