import { getAlerts } from '@bedside/contract/alerts';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/server-test.ts';
import { alertOverdueRounds } from './rounds.ts';

test("one patient's failing rounding alert does not block the others", async ({ ward }) => {
  const [failingPatient, otherPatient] = [await ward.admit(), await ward.admit()];
  await sql`alter table alerts add check (patient_id <> ${sql.lit(failingPatient.id)})`.execute(ward.db);
  ward.clock.advanceMinutes(80);
  await alertOverdueRounds(ward.server.services);

  expect((await ward.as('nurse').call(getAlerts, {})).alerts).toMatchObject([{ patientId: otherPatient.id }]);
});
