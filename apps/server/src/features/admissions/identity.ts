import type { EnteredDetails } from '@bedside/clinical/admissions';
import type { Patient } from '@bedside/clinical/patients';
import { wallClock } from '@bedside/clinical/time';
import { sql } from 'kysely';
import type { CallerContext } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { lockPatient, selectPatients } from '../patients/queries.ts';

export function requirePastBirthDate({ now, caller }: CallerContext, { birthDate }: EnteredDetails): void {
  if (birthDate !== null && birthDate > wallClock(now, caller.facility.zone).day) {
    throw new Problem('invalid', 'The birth date is in the future.');
  }
}

/** Locks `mrn` for the transaction and returns its holder, preferring an admitted one. Case is ignored. */
export async function lockMrn(ctx: CallerContext, mrn: string): Promise<Patient | undefined> {
  const facilityId = ctx.caller.facility.id;
  await lockPatient(ctx, `${facilityId}/mrn/${mrn.toUpperCase()}`);
  return selectPatients(ctx)
    .where('patients.facilityId', '=', facilityId)
    .where(sql`upper(mrn)`, '=', sql`upper(${mrn})`)
    .orderBy('dischargedAt', (order) => order.desc().nullsFirst())
    .executeTakeFirst();
}
