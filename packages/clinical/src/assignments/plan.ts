import { z } from 'zod';
import { type Id, idSchema } from '../fields/index.ts';
import type { Patient } from '../patients/index.ts';
import type { StaffMember } from '../staff/index.ts';

/** One unit's shift: who is in charge, who is working, and who has which patient. */
export const planSchema = z.object({
  chargeUserId: idSchema,
  nurseIds: z.array(idSchema).max(100),
  assignments: z.array(z.object({ patientId: idSchema, userId: idSchema })).max(500),
});
export type Plan = z.infer<typeof planSchema>;
export type Assignments = Plan['assignments'];

type Relative = Pick<Patient, 'id' | 'motherId'>;

/** The same for a mother and her babies, and for twins whose mother has gone home. */
export function familyOf({ id, motherId }: Relative): Id {
  return motherId ?? id;
}

export function canTakePatients({ active, role }: StaffMember): boolean {
  return active && role !== 'admin';
}

export function canTakeCharge({ active, role, unitIds }: StaffMember, unitId: Id): boolean {
  return active && role === 'charge' && unitIds.includes(unitId);
}

export function nurseByPatient(assignments: Assignments): Map<Id, Id> {
  return new Map(assignments.map(({ patientId, userId }) => [patientId, userId]));
}

export function notAmong(assignments: Assignments, others: Assignments): Assignments {
  const nurses = nurseByPatient(others);
  return assignments.filter(({ patientId, userId }) => nurses.get(patientId) !== userId);
}

export function isSamePlan(a: Plan, b: Plan): boolean {
  const hasAllOf = (one: Plan, other: Plan): boolean =>
    other.nurseIds.every((id) => one.nurseIds.includes(id)) &&
    notAmong(other.assignments, one.assignments).length === 0;
  return a.chargeUserId === b.chargeUserId && hasAllOf(a, b) && hasAllOf(b, a);
}

/** Gives patients to a nurse, or to nobody. Their families among `census` go with them. */
export function assign(
  plan: Plan,
  patientIds: readonly Id[],
  userId: Id | null,
  census: readonly Relative[],
): Plan {
  const families = new Set(census.filter(({ id }) => patientIds.includes(id)).map(familyOf));
  const moved = census.filter((patient) => families.has(familyOf(patient))).map(({ id }) => id);
  const kept = plan.assignments.filter(({ patientId }) => !moved.includes(patientId));
  const made = userId === null ? [] : moved.map((patientId) => ({ patientId, userId }));
  return { ...plan, assignments: [...kept, ...made] };
}

/** The plan for only these nurses and patients. */
export function narrowPlan(
  { chargeUserId, assignments }: Plan,
  nurseIds: Id[],
  census: readonly Relative[],
): Plan {
  const present = new Set(census.map(({ id }) => id));
  return {
    chargeUserId,
    nurseIds,
    assignments: assignments.filter(
      ({ patientId, userId }) => present.has(patientId) && nurseIds.includes(userId),
    ),
  };
}

/** Why a plan cannot stand, in words for the charge nurse, or null if it can. */
export function planProblem(
  { chargeUserId, nurseIds, assignments }: Plan,
  unit: { id: Id; census: readonly Relative[]; staff: readonly StaffMember[] },
): string | null {
  const nurses = new Set(unit.staff.filter(canTakePatients).map(({ id }) => id));
  const present = new Set(unit.census.map(({ id }) => id));
  if (!unit.staff.some((member) => member.id === chargeUserId && canTakeCharge(member, unit.id)))
    return 'The shift needs a charge nurse of this unit on duty.';
  if (nurseIds.some((id) => !nurses.has(id)))
    return 'Someone on the team is not an active nurse of this facility.';
  if (new Set(nurseIds).size < nurseIds.length) return 'A nurse is on the team twice.';
  if (assignments.some(({ userId }) => !nurseIds.includes(userId)))
    return 'A patient is assigned to someone who is not on the team.';
  if (assignments.some(({ patientId }) => !present.has(patientId)))
    return 'A patient is no longer on this unit.';
  return nurseByPatient(assignments).size < assignments.length ? 'A patient is assigned twice.' : null;
}
