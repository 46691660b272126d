import type { Label } from '@bedside/clinical/labels';
import type { Patient } from '@bedside/clinical/patients';
import { formatDay } from '../../ui/format';
import { t } from './strings';

/** A label with the patient's name, MRN and birth date, and then its own lines. */
export function patientLabel({ name, mrn, birthDate }: Patient, own: Omit<Label, 'name' | 'mrn'>): Label {
  const born = birthDate ? t('born', { date: formatDay(birthDate) }) : t('birthUnknown');
  return { ...own, name, mrn, lines: [born, ...own.lines] };
}
