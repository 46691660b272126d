import {
  consciousnessLevels,
  type Measure,
  measureNames,
  measures,
  oxygenNames,
  type Vitals,
} from '@bedside/clinical/observations';
import type { ChartRecord } from '@bedside/clinical/records';
import type { Observation, ObservationComponent } from '@medplum/fhirtypes';
import type { HospitalReferences } from './exporter.ts';
import { absent, loinc, observation, ucum } from './observations-common.ts';

interface MeasureCoding {
  codes: string[];
  unit: string;
  /** Which of R4's vital-signs profiles it meets. */
  profile?: string;
  category?: 'laboratory' | 'survey' | 'therapy';
}

const codings: Record<Measure, MeasureCoding> = {
  heartRate: { codes: ['8867-4'], unit: '/min', profile: 'heartrate' },
  systolic: { codes: ['8480-6'], unit: 'mm[Hg]' },
  diastolic: { codes: ['8462-4'], unit: 'mm[Hg]' },
  respiratoryRate: { codes: ['9279-1'], unit: '/min', profile: 'resprate' },
  // The profile requires the first code, and the second says that it came from a pulse oximeter.
  spo2: { codes: ['2708-6', '59408-5'], unit: '%', profile: 'oxygensat' },
  temperature: { codes: ['8310-5'], unit: 'Cel', profile: 'bodytemp' },
  weight: { codes: ['29463-7'], unit: 'kg', profile: 'bodyweight' },
  oxygenFlow: { codes: ['3151-8'], unit: 'L/min', category: 'therapy' },
  pain: { codes: ['72514-3'], unit: '{score}', category: 'survey' },
  glucose: { codes: ['41653-7'], unit: 'mg/dL', category: 'laboratory' },
};

const pressures: Measure[] = ['systolic', 'diastolic'];

function claims(profile: string | undefined): Pick<Observation, 'meta'> {
  return profile ? { meta: { profile: [`http://hl7.org/fhir/StructureDefinition/${profile}`] } } : {};
}

function measured(
  measure: Measure,
  vitals: Vitals,
): Pick<ObservationComponent, 'code' | 'valueQuantity' | 'dataAbsentReason'> {
  const { codes, unit } = codings[measure];
  const { name, unit: unitInWords } = measures[measure];
  const value = vitals[measure];
  const result =
    value === undefined ? absent('not-performed') : { valueQuantity: ucum(value, unit, unitInWords) };
  return { code: loinc(name, ...codes), ...result };
}

/** One Observation for each sign, as hospitals' flowsheets take them. Blood pressure is one panel. */
export function exportVitals(
  record: ChartRecord<'vitals'>,
  references: HospitalReferences,
): Record<string, Observation> {
  const vitals = record.body;
  const resources: Record<string, Observation> = {};
  for (const measure of measureNames) {
    if (vitals[measure] === undefined || pressures.includes(measure)) continue;
    const { category = 'vital-signs', profile } = codings[measure];
    resources[measure] = observation(record, references, category, {
      ...claims(profile),
      ...measured(measure, vitals),
    });
  }
  if (vitals.systolic !== undefined) {
    resources.bloodPressure = observation(record, references, 'vital-signs', {
      ...claims('bp'),
      code: loinc('Blood pressure', '85354-9'),
      component: pressures.map((pressure) => measured(pressure, vitals)),
    });
  }
  if (vitals.oxygen) {
    resources.oxygen = observation(record, references, 'therapy', {
      code: { text: 'Supplemental oxygen' },
      valueCodeableConcept: { text: oxygenNames[vitals.oxygen] },
    });
  }
  if (vitals.consciousness) {
    resources.consciousness = observation(record, references, 'exam', {
      code: loinc('Level of consciousness', '80288-4'),
      valueCodeableConcept: { text: consciousnessLevels[vitals.consciousness].words },
    });
  }
  return resources;
}
