import type { Feeding } from '@bedside/clinical/infants';
import type { Observation } from '@medplum/fhirtypes';
import type { Exporters } from './exporter.ts';
import { observation, ucum } from './observations-common.ts';

/** Named in words only: a feeding does not say whether it went by mouth or by tube, and LOINC's codes do. */
function describe(feeding: Feeding): Pick<Observation, 'code' | 'valueQuantity' | 'note'> {
  if (feeding.source === 'breast') {
    const note = [{ text: `Side: ${feeding.side}` }];
    return { code: { text: 'Time at the breast' }, valueQuantity: ucum(feeding.minutes, 'min'), note };
  }
  const valueQuantity = ucum(Number(feeding.volumeMl), 'mL');
  return feeding.source === 'formula'
    ? { code: { text: 'Intake: Formula' }, valueQuantity, note: [{ text: feeding.product }] }
    : { code: { text: 'Intake: Expressed breast milk' }, valueQuantity };
}

export const infantExporters: Exporters = {
  feeding: (record, references) => ({
    feeding: observation(record, references, 'exam', describe(record.body)),
  }),
};
