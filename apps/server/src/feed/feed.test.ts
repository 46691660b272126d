import { chartHint, FEED_ACCESS_ENDED, formatRecordHint } from '@bedside/contract/feed';
import { RECORDS_FOR_REVIEW } from '@bedside/contract/records';
import { signOut } from '@bedside/contract/sign-in';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { giveDose, giveOffline } from '../../../../test/support/give-dose.ts';
import { placeOrder } from '../../../../test/support/place-order.ts';
import { listenToFeed, test } from '../../../../test/support/server-test.ts';
import { createServer } from '../server.ts';

const feedOf = async (ward, who, url = ward.url) =>
  listenToFeed(url, (await ward.tokensOf(who)).access_token);

test("a hint crosses nodes, and reaches only the patient's unit", async ({ ward }) => {
  const otherNode = await createServer(ward.deps);
  const url = await otherNode.http.listen({ host: '127.0.0.1', port: 0 });
  const feeds = await Promise.all(
    ['colleague', 'maternityNurse', 'admin'].map((who) => feedOf(ward, who, url)),
  );
  const patient = await ward.admit();
  await ward.run(async (ctx) => ctx.hint(`facility:${ward.facility.id}`, 'last'));

  await expect.poll(() => feeds.every(({ hints }) => hints.includes('last'))).toBe(true);
  expect(feeds.map(({ hints }) => hints.includes(chartHint(patient.id)))).toEqual([true, false, false]);
  await otherNode.close();
});

test('a new record is hinted by its id, not as the whole chart', async ({ ward }) => {
  const patient = await ward.admit();
  const feed = await feedOf(ward, 'colleague');
  const { id: recordId } = await ward.as('nurse').record(patient, 'vitals', { heartRate: 72 });

  await expect
    .poll(() => feed.hints.at(-1))
    .toBe(formatRecordHint({ event: 'stored', patientId: patient.id, recordId }));
});

test("a flagged record is hinted as the whole chart, because its author's phone lacks the flags", async ({
  ward,
}) => {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient);
  const { send: sendSecondDose } = await giveOffline(ward, 'nurse', patient, order);
  await giveDose(ward, 'colleague', patient, order);
  const feed = await feedOf(ward, 'nurse');

  const { id: recordId } = await sendSecondDose();

  await expect.poll(() => feed.hints).toContain(RECORDS_FOR_REVIEW);
  expect(feed.hints).toContain(chartHint(patient.id));
  expect(feed.hints).not.toContainEqual(expect.stringContaining(recordId));
});

test('work that rolls back hints at nothing', async ({ ward }) => {
  const feed = await feedOf(ward, 'nurse');
  const everyone = `facility:${ward.facility.id}` as const;
  const failing = ward.run(async (ctx) => {
    ctx.hint(everyone, 'rolled-back');
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  await ward.run(async (ctx) => ctx.hint(everyone, 'committed'));
  await expect.poll(() => feed.hints).toContain('committed');
  expect(feed.hints).not.toContain('rolled-back');
});

test('signing out closes the socket', async ({ ward }) => {
  const feed = await feedOf(ward, 'nurse');
  await ward.as('nurse').call(signOut, {});
  await expect.poll(() => feed.closeCode).toBe(FEED_ACCESS_ENDED);
});

test('a node that lost its listening connection makes phones read again, and then carries on', async ({
  ward,
}) => {
  const before = await feedOf(ward, 'nurse');
  await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen hints'`.execute(
    ward.db,
  );
  await expect.poll(() => before.closeCode).toBe(1013);

  const after = await feedOf(ward, 'nurse');
  const patient = await ward.admit();
  await expect.poll(() => after.hints).toContain(chartHint(patient.id));
});
