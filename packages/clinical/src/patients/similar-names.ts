import { distance } from 'fastest-levenshtein';
import type { Id } from '../fields/index.ts';
import type { Patient } from './patient.ts';

type Named = Pick<Patient, 'id' | 'name' | 'unitId' | 'motherId'>;

interface Compared extends Named {
  family: string;
  given: string;
}

function compared(patient: Named): Compared {
  const [family = '', given = ''] = patient.name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s'’.-]/g, '')
    .toLowerCase()
    .split(',');
  return { ...patient, family, given };
}

function areConfusable(a: Compared, b: Compared): boolean {
  if (a.id === b.id || a.unitId !== b.unitId) return false;
  if (a.family === b.family || (a.motherId !== null && a.motherId === b.motherId)) return true;
  return a.given[0] === b.given[0] && distance(a.family, b.family) <= 1;
}

/** Patients who could be taken for another on their unit: siblings, and family names alike or nearly so. */
export function patientsWithSimilarNames(patients: readonly Named[]): Set<Id> {
  const all = patients.map(compared);
  return new Set(all.filter((a) => all.some((b) => areConfusable(a, b))).map(({ id }) => id));
}
