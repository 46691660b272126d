import { chartHint } from '@bedside/contract/feed';
import { claimDose, releaseDose } from '@bedside/contract/medications';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { giveDose } from '../../../../../test/support/give-dose.ts';
import { placeOrder } from '../../../../../test/support/place-order.ts';
import { NOW } from '../../../../../test/support/samples.ts';
import { listenToFeed, test } from '../../../../../test/support/server-test.ts';

async function aDueDose(ward, dueAt = NOW) {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient);
  const dose = { patientId: patient.id, orderId: order.id, dueAt };
  const claim = async (who) =>
    (await ward.as(who).call(claimDose, dose)).doseClaims.map(({ userName }) => userName);
  return { patient, order, dose, claim };
}

test.for([
  ['a scheduled', NOW],
  ['an as-needed', null],
])(
  'of three nurses who claim %s dose together, one gets it and all are told who',
  async ([, dueAt], { ward }) => {
    const { claim } = await aDueDose(ward, dueAt);
    const answers = await Promise.all(['nurse', 'colleague', 'charge'].map(claim));
    expect(answers[0]).toHaveLength(1);
    expect(answers).toEqual([answers[0], answers[0], answers[0]]);
  },
);

test('only its holder releases a claim', async ({ ward }) => {
  const { dose, claim } = await aDueDose(ward);
  await claim('nurse');
  await ward.as('colleague').call(releaseDose, dose);
  expect(await claim('colleague')).toEqual(['Amara Okafor']);
  await ward.as('nurse').call(releaseDose, dose);
  expect(await claim('colleague')).toEqual(['Ben Castillo']);
});

test('a lapsed claim is taken over with an audited reason, and the record clears both', async ({ ward }) => {
  const { patient, order, claim } = await aDueDose(ward);
  await claim('nurse');
  ward.clock.advanceMinutes(5);
  expect(await claim('colleague')).toEqual(['Amara Okafor', 'Ben Castillo']);
  await expect(giveDose(ward, 'nurse', patient, order)).rejects.toThrow('claimed');
  await expect(giveDose(ward, 'colleague', patient, order)).rejects.toThrow('lapsed-claim');

  const dose = await giveDose(ward, 'colleague', patient, order, {
    overrides: { 'lapsed-claim': 'Handed over' },
  });
  expect((await ward.as('nurse').chart(patient)).doseClaims).toEqual([]);
  expect((await ward.auditTrail()).find(({ recordId }) => recordId === dose.id)).toMatchObject({
    outcome: 'override',
    detail: { overrides: [{ code: 'lapsed-claim', message: 'Handed over' }] },
  });
});

test('a dose that clears a claim makes other phones read the chart', async ({ ward }) => {
  const { patient, order, claim } = await aDueDose(ward);
  const feed = await listenToFeed(ward.url, (await ward.tokensOf('colleague')).access_token);
  await claim('nurse');
  await ward.run(async (ctx) => ctx.hint(`unit:${patient.unitId}`, 'sentinel'));
  await expect.poll(() => feed.hints).toContain('sentinel');
  feed.hints.length = 0;

  await giveDose(ward, 'nurse', patient, order);

  await expect.poll(() => feed.hints).toContain(chartHint(patient.id));
});

test('a chart whose records were read before a claim was cleared still shows the claim', async ({ ward }) => {
  const { patient, claim } = await aDueDose(ward);
  await claim('nurse');
  const blockedReads = sql`select from pg_locks where relation = 'dose_claims'::regclass and not granted`;

  let chartRead;
  await ward.run(async ({ db }) => {
    await sql`lock table dose_claims`.execute(db);
    chartRead = ward.as('colleague').chart(patient);
    await expect.poll(async () => (await blockedReads.execute(db)).rows).not.toHaveLength(0);
    await db.deleteFrom('doseClaims').execute();
  });

  expect((await chartRead).doseClaims).toHaveLength(1);
});

test("a dose cannot be claimed from another unit, or through another patient's chart", async ({ ward }) => {
  const { dose, claim } = await aDueDose(ward);
  await expect(claim('maternityNurse')).rejects.toThrow('Not permitted');
  const { id: patientId } = await ward.admit({ unit: 'maternity' });
  await expect(ward.as('maternityNurse').call(claimDose, { ...dose, patientId })).rejects.toThrow(
    'no such order',
  );
});
