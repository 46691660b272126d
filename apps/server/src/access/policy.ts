import { isLicensed } from '@bedside/clinical/facility';
import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import { policy } from '@bedside/clinical/policy';
import type { Role } from '@bedside/clinical/staff';
import { addHours, type Instant } from '@bedside/clinical/time';
import type { CallerContext } from '../context.ts';
import { anyOf } from '../db/any-of.ts';
import { assignedPatientIds, wasAssigned } from '../features/assignments/access.ts';
import { selectPatientUnit } from '../features/patients/queries.ts';
import type { Audience } from '../feed/audiences.ts';
import { NotPermitted, Problem } from '../problem.ts';
import { signedOut } from './authenticate.ts';

export interface SignedInPolicy {
  roles: readonly Role[];
  evenUnlicensed?: true;
}

/** `uploader` is the holder of an upload grant, signed in or not. Each fact is then judged on its own. */
export type Policy = SignedInPolicy | 'uploader';

/** Who may call a route. */
export const allow = {
  nurses: { roles: ['nurse', 'charge'] },
  chargeNurses: { roles: ['charge'] },
  administrators: { roles: ['admin'] },
  chargeNursesAndAdministrators: { roles: ['charge', 'admin'] },
  staff: { roles: ['nurse', 'charge', 'admin'] },
} satisfies Record<string, SignedInPolicy>;

export function evenUnlicensed(who: SignedInPolicy): SignedInPolicy {
  return { ...who, evenUnlicensed: true };
}

export function requirePolicy({ caller, now }: CallerContext, who: Policy): void {
  if (who === 'uploader') return;
  if (caller.standing !== 'signed-in') throw signedOut();
  if (!who.evenUnlicensed && !isLicensed(caller.facility, now)) {
    throw new Problem('licence-inactive', 'Facility licence inactive');
  }
  if (!who.roles.includes(caller.role)) throw new NotPermitted();
}

/** Nurses see the patients on their units and those assigned to them. Administrators see none. */
export async function maySeePatient(
  ctx: CallerContext,
  patient: Pick<Patient, 'id' | 'unitId'>,
): Promise<boolean> {
  if (ctx.caller.role === 'admin') return false;
  return ctx.caller.unitIds.includes(patient.unitId) || (await assignedPatientIds(ctx)).includes(patient.id);
}

/** The same rule as `maySeePatient`, for a query that lists things. */
export async function visibleScope(ctx: CallerContext): Promise<{ unitIds: Id[]; patientIds: Id[] }> {
  if (ctx.caller.role === 'admin') return { unitIds: [], patientIds: [] };
  return { unitIds: ctx.caller.unitIds, patientIds: await assignedPatientIds(ctx) };
}

/** Care can reach the server after the shift has ended or the patient has moved on. */
export async function mayChartOn(ctx: CallerContext, patient: Patient, careAt: Instant): Promise<boolean> {
  if (ctx.caller.role === 'admin') return false;
  if ((await maySeePatient(ctx, patient)) || (await wasAssigned(ctx, patient.id, careAt))) return true;
  const departure = await ctx.db
    .selectFrom('departures')
    .select('at')
    .where('patientId', '=', patient.id)
    .where('unitId', '=', anyOf(ctx.caller.unitIds))
    .where('at', '>', addHours(careAt, -policy.records.afterTransferHours))
    .executeTakeFirst();
  return departure !== undefined;
}

/** A patient who does not exist gets the same answer as one who may not be seen. */
export async function requirePatient(ctx: CallerContext, patientId: Id): Promise<void> {
  const [patient] = await selectPatientUnit(ctx, { facilityId: ctx.caller.facility.id, patientId });
  if (!patient || !(await maySeePatient(ctx, patient))) throw new NotPermitted(patient?.id);
}

/** Nurses reach their own units, and administrators all of their facility's. */
export async function requireUnit({ db, caller }: CallerContext, unitId: Id): Promise<void> {
  const unit = db.selectFrom('units').select('id').where('id', '=', unitId);
  const isPermitted =
    caller.role === 'admin'
      ? await unit.where('facilityId', '=', caller.facility.id).executeTakeFirst()
      : caller.unitIds.includes(unitId);
  if (!isPermitted) throw new NotPermitted();
}

/** Whose hints a socket may hear. */
export async function audiencesOf(ctx: CallerContext): Promise<Audience[]> {
  requirePolicy(ctx, allow.staff);
  const { unitIds, patientIds } = await visibleScope(ctx);
  return [
    `facility:${ctx.caller.facility.id}`,
    `user:${ctx.caller.userId}`,
    ...unitIds.map((id) => `unit:${id}` as const),
    ...patientIds.map((id) => `patient:${id}` as const),
  ];
}
