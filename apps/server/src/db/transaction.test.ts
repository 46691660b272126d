import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../../test/support/server-test.ts';
import type { Ward } from '../../../../test/support/ward.ts';
import { type Placeholders, prepareQuery } from './prepared-query.ts';

const ORIGINAL_NAME = 'Alder Creek Hospital';

const renameFacility = prepareQuery((db, { name }: Placeholders<{ name: string }>) =>
  db.updateTable('facilities').set({ name }),
);

async function getFacilityName(ward: Ward) {
  return (await ward.db.selectFrom('facilities').select('name').executeTakeFirstOrThrow()).name;
}

test('runs pipelined prepared queries in the order of their calls', async ({ ward }) => {
  await ward.run((ctx) =>
    Promise.all(['First', 'Second', 'Third'].map((name) => renameFacility(ctx, { name }))),
  );

  expect(await getFacilityName(ward)).toBe('Third');
});

test('rolls back a pipeline in which a later statement fails', async ({ ward }) => {
  const transaction = ward.run((ctx) =>
    Promise.all([renameFacility(ctx, { name: 'Changed' }), sql`select 1 / 0`.execute(ctx.db)]),
  );

  await expect(transaction).rejects.toThrow('division by zero');
  expect(await getFacilityName(ward)).toBe(ORIGINAL_NAME);
});

test('rejects when a caught error has aborted the transaction', async ({ ward }) => {
  const transaction = ward.run((ctx) => sql`select 1 / 0`.execute(ctx.db).catch(() => undefined));

  await expect(transaction).rejects.toThrow('rolled back');
});

test('refuses a statement that is issued after the transaction has ended', async ({ ward }) => {
  const endedContext = await ward.run(async (ctx) => ctx);

  await expect(renameFacility(endedContext, { name: 'Changed' })).rejects.toThrow('already ended');
  expect(await getFacilityName(ward)).toBe(ORIGINAL_NAME);
});

test('replaces a connection that was lost during a transaction', async ({ ward }) => {
  const transaction = ward.run((ctx) => sql`select pg_terminate_backend(pg_backend_pid())`.execute(ctx.db));
  await expect(transaction).rejects.toThrow();

  await ward.run((ctx) => renameFacility(ctx, { name: 'Changed' }));

  expect(await getFacilityName(ward)).toBe('Changed');
});

test('prepares a statement again if its first use was in an aborted transaction', async ({ ward }) => {
  const selectCode = prepareQuery((db) => db.selectFrom('facilities').select('code'));
  const transaction = ward.run(async (ctx) => {
    await sql`select 1 / 0`.execute(ctx.db).catch(() => undefined);
    await selectCode(ctx, {});
  });
  await expect(transaction).rejects.toThrow('aborted');

  expect(await ward.run((ctx) => selectCode(ctx, {}))).toEqual([{ code: 'ALDER' }]);
});

test('commits a deferred statement', async ({ ward }) => {
  await ward.run((ctx) => ctx.db.defer(renameFacility(ctx, { name: 'Changed' })));

  expect(await getFacilityName(ward)).toBe('Changed');
});

test("rolls back and reports a deferred statement's error", async ({ ward }) => {
  const transaction = ward.run(async (ctx) => {
    await renameFacility(ctx, { name: 'Changed' });
    await ctx.db.defer(renameFacility(ctx, { name: null }));
  });

  await expect(transaction).rejects.toThrow('not-null');
  expect(await getFacilityName(ward)).toBe(ORIGINAL_NAME);
});

test("reports a deferred statement's error rather than that of the statement after it", async ({ ward }) => {
  const transaction = ward.run(async (ctx) => {
    await ctx.db.defer(renameFacility(ctx, { name: null }));
    await renameFacility(ctx, { name: 'Changed' });
  });

  await expect(transaction).rejects.toThrow('not-null');
});

test('rolls back when the driver rejects a deferred statement', async ({ ward }) => {
  const transaction = ward.run(async (ctx) => {
    await renameFacility(ctx, { name: 'Changed' });
    await ctx.db.defer(renameFacility(ctx, { name: { unserializable: 1n } }));
  });

  await expect(transaction).rejects.toThrow('BigInt');
  expect(await getFacilityName(ward)).toBe(ORIGINAL_NAME);
});
