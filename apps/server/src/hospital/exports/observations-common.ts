import type { ChartRecord } from '@bedside/clinical/records';
import type { CodeableConcept, Observation, Quantity } from '@medplum/fhirtypes';
import type { HospitalReferences } from './exporter.ts';

type Category = 'vital-signs' | 'laboratory' | 'exam' | 'survey' | 'procedure' | 'therapy';

/** With no LOINC code it is words alone, which R4 allows. A near miss would be filed as something else. */
export function loinc(text: string, ...codes: (string | undefined)[]): CodeableConcept {
  const coding = codes.flatMap((code) => (code ? { system: 'http://loinc.org', code } : []));
  return coding.length > 0 ? { coding, text } : { text };
}

export function ucum(value: number, code: string, unit = code): Quantity {
  return { value, unit, system: 'http://unitsofmeasure.org', code };
}

export function absent(code: 'not-performed' | 'not-applicable'): Pick<Observation, 'dataAbsentReason'> {
  return {
    dataAbsentReason: {
      coding: [{ system: 'http://terminology.hl7.org/CodeSystem/data-absent-reason', code }],
    },
  };
}

export function observation(
  { correction, occurredAt, documentedAt, body }: ChartRecord,
  { subject, encounter, performer }: HospitalReferences,
  category: Category,
  content: Partial<Observation> & Pick<Observation, 'code'>,
): Observation {
  return {
    resourceType: 'Observation',
    status: correction ? 'amended' : 'final',
    category: [
      { coding: [{ system: 'http://terminology.hl7.org/CodeSystem/observation-category', code: category }] },
    ],
    subject,
    encounter,
    performer: [performer],
    effectiveDateTime: occurredAt,
    issued: documentedAt,
    note: 'note' in body && body.note ? [{ text: body.note }] : undefined,
    ...content,
  };
}
