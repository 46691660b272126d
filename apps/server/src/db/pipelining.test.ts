import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../../test/support/server-test.ts';
import { prepareQuery } from './prepared-query.ts';

const selectBackendPid = prepareQuery((db) => db.selectNoFrom(sql`pg_backend_pid()`.as('pid')));
const divideByZero = prepareQuery((db) => db.selectNoFrom(sql`1 / 0`.as('quotient')));
const terminateBackend = prepareQuery((db) =>
  db.selectNoFrom(sql`pg_terminate_backend(pg_backend_pid())`.as('done')),
);

test('prepared queries of one turn of the event loop share a connection', async ({ ward }) => {
  const [first, second] = await Promise.all([selectBackendPid(ward, {}), selectBackendPid(ward, {})]);

  expect(first).toEqual(second);
});

test('a failing query does not fail the others of its batch', async ({ ward }) => {
  const outcomes = await Promise.allSettled([divideByZero(ward, {}), selectBackendPid(ward, {})]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('a connection that is lost during a batch is replaced', async ({ ward }) => {
  const outcomes = await Promise.allSettled([terminateBackend(ward, {}), selectBackendPid(ward, {})]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await selectBackendPid(ward, {})).toHaveLength(1);
});
