import { memoizeByReference } from '@bedside/clinical/memoize';
import { ageOn, allergyList, type Patient, patientsWithSimilarNames } from '@bedside/clinical/patients';
import type { Day } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { useWorkingSet } from '../../sync/use-working-set';
import { formatDay } from '../../ui/format';
import { t } from './strings';

function formatAge(birthDate: Day, today: Day): string {
  const { days, months, years } = ageOn(today, birthDate);
  if (years >= 2) return t('ageYears', { count: years });
  return months >= 2 ? t('ageMonths', { count: months }) : t('ageDays', { count: days });
}

/** The two identifiers that go with a name: "7 Mar 1948 (78 y) · MRN 100231". */
export function formatIdentifiers({ birthDate, mrn }: Patient, today: Day): string {
  const born = birthDate
    ? t('born', { date: formatDay(birthDate), age: formatAge(birthDate, today) })
    : t('birthUnknown');
  return `${born} · ${t('mrn', { mrn })}`;
}

export function formatAllergies({ patient, records }: Chart): string {
  const { status, allergies } = allergyList(patient, records);
  return t(`allergies.${status}`, { substances: allergies.map(({ substance }) => substance).join(', ') });
}

const getSimilarNameIds = memoizeByReference(patientsWithSimilarNames);

export function useHasSimilarName({ id }: Patient): boolean {
  return getSimilarNameIds(useWorkingSet().census).has(id);
}
