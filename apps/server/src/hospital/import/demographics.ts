import { patientSchema } from '@bedside/clinical/patients';
import { daySchema } from '@bedside/clinical/time';
import type { HumanName, Patient } from '@medplum/fhirtypes';
import type { PatientDetails } from '../../features/patients/stays.ts';
import { currentIdentifiers, identifierIn } from '../identifiers.ts';

export type Demographics = Pick<PatientDetails, 'mrn' | 'name' | 'birthDate' | 'sex'>;

const NAME_PREFERENCE: HumanName['use'][] = ['official', 'usual', undefined, 'temp', 'anonymous'];

function nameOf({ name: names = [] }: Patient): string {
  const [best = names[0]] = NAME_PREFERENCE.flatMap((use) => names.filter((name) => name.use === use));
  const given = [...(best?.given ?? []), ...(best?.suffix ?? [])].join(' ');
  return [best?.family, given].filter(Boolean).join(', ') || best?.text || 'Unidentified patient';
}

/** Never just any identifier, since the first is often a social security number. */
function mrnOf(person: Patient, mrnSystem: string): string {
  const typed = currentIdentifiers(person).find(
    ({ type }) => type?.text === 'MRN' || type?.coding?.some(({ code }) => code === 'MR'),
  );
  return identifierIn(person, mrnSystem) ?? typed?.value?.trim() ?? person.id ?? '';
}

export function readDemographics(person: Patient, mrnSystem: string): Demographics {
  return {
    mrn: mrnOf(person, mrnSystem),
    name: nameOf(person),
    // A year alone would put a baby in the wrong age band.
    birthDate: daySchema.safeParse(person.birthDate).data ?? null,
    sex: patientSchema.shape.sex.safeParse(person.gender).data ?? 'unknown',
  };
}
