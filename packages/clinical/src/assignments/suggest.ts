import type { Id } from '../fields/index.ts';
import { policy } from '../policy/index.ts';
import { type Assignments, familyOf } from './plan.ts';

/** What a patient will ask of their nurse in one shift. */
export interface Needs {
  id: Id;
  motherId: Id | null;
  doses: number;
  alerts: number;
}

export interface Load {
  patients: number;
  doses: number;
  alerts: number;
}

export function loadOf(patients: readonly Needs[]): Load {
  return {
    patients: patients.length,
    doses: patients.reduce((sum, { doses }) => sum + doses, 0),
    alerts: patients.reduce((sum, { alerts }) => sum + alerts, 0),
  };
}

export function weightOf({ patients, doses, alerts }: Load): number {
  const weights = policy.team.load;
  return patients * weights.patient + doses * weights.dose + alerts * weights.alert;
}

interface Family {
  patientIds: Id[];
  weight: number;
  /** The nurse on this team who already knows them. */
  knownTo: Id | undefined;
}

interface Share {
  userId: Id;
  families: Family[];
}

function total({ families }: Share): number {
  return families.reduce((sum, { weight }) => sum + weight, 0);
}

function lightestOf(shares: Share[]): Share {
  return shares.reduce((lightest, share) => (total(share) < total(lightest) ? share : lightest));
}

function groupFamilies(patients: readonly Needs[], knownTo: (patientId: Id) => Id | undefined): Family[] {
  return [...new Set(patients.map(familyOf))].map((family) => {
    const members = patients.filter((patient) => familyOf(patient) === family);
    const patientIds = members.map(({ id }) => id);
    return { patientIds, weight: weightOf(loadOf(members)), knownTo: patientIds.map(knownTo).find(Boolean) };
  });
}

/** Moves one family to the nurse with the least to do. False once no move is worth making. */
function evenOut(shares: Share[]): boolean {
  const lightest = lightestOf(shares);
  for (const share of [...shares].sort((a, b) => total(b) - total(a))) {
    const gap = total(share) - total(lightest);
    // A patient leaves the nurse who knows them only if that nurse is still no better off than the other.
    const moved =
      share.families.find(({ knownTo, weight }) => knownTo !== share.userId && weight < gap) ??
      share.families.findLast(({ weight }) => 2 * weight <= gap);
    if (!moved) continue;
    share.families = share.families.filter((family) => family !== moved);
    lightest.families.push(moved);
    return true;
  }
  return false;
}

/**
 * Splits a unit among its nurses: families whole, patients with the nurse who last had them, and loads even.
 * `patients` are in room order, and those whom nobody knows are dealt out in runs, to shorten the walk.
 */
export function suggestAssignments(
  patients: readonly Needs[],
  nurseIds: readonly Id[],
  lastNurses: ReadonlyMap<Id, Id>,
): Assignments {
  if (nurseIds.length === 0) return [];
  const families = groupFamilies(patients, (id) => nurseIds.find((userId) => userId === lastNurses.get(id)));
  const shares = nurseIds.map((userId) => ({
    userId,
    families: families.filter(({ knownTo }) => knownTo === userId),
  }));
  const fairShare = weightOf(loadOf(patients)) / nurseIds.length;
  for (const family of families.filter(({ knownTo }) => !knownTo)) {
    const hasRoom = shares.find((share) => total(share) + family.weight / 2 <= fairShare);
    (hasRoom ?? lightestOf(shares)).families.push(family);
  }
  // Every move lowers the sum of the squares of the loads, so this ends.
  while (evenOut(shares));
  return shares.flatMap(({ userId, families: own }) =>
    own.flatMap(({ patientIds }) => patientIds.map((patientId) => ({ patientId, userId }))),
  );
}
