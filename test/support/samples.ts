import { randomUUID } from 'node:crypto';
import type { Facility } from '@bedside/clinical/facility';
import type { Patient } from '@bedside/clinical/patients';
import { policy } from '@bedside/clinical/policy';
import type { ChartRecord, Fact, FactBodies, FactKind } from '@bedside/clinical/records';
import type { Zone } from '@bedside/clinical/time';

/** Where every test's clock starts: a Tuesday, 10:00 in New York. */
export const NOW = '2027-02-09T15:00:00.000Z';

export const newYork: Zone = {
  name: 'America/New_York',
  offsetMinutes: -300,
  changes: [
    { at: '2027-03-14T07:00:00.000Z', offsetMinutes: -240 },
    { at: '2027-11-07T06:00:00.000Z', offsetMinutes: -300 },
  ],
};

export const sampleUnit = { id: randomUUID(), name: '4 West Medical' };

export const sampleFacility: Facility = {
  id: randomUUID(),
  code: 'ALDER',
  name: 'Alder Creek Hospital',
  licenseStatus: 'active',
  licenseExpires: '2028-12-31',
  hasHospitalLink: false,
  zone: newYork,
  shiftTimes: policy.shiftTimes,
  wardTimes: policy.wardTimes,
};

const names = [
  'Alvarez, Rosa',
  'Brooks, Walter',
  'Chen, Mei',
  'Dubois, Henri',
  'Eze, Ngozi',
  'Fischer, Otto',
];
let patientCount = 0;

/** An adult admitted by hand, with no known allergies. Each has a number of their own. */
export function aPatient(overrides: Partial<Patient> = {}): Patient {
  const number = patientCount++;
  return {
    id: randomUUID(),
    mrn: `${700_100 + number}`,
    name: names[number % names.length] ?? '',
    birthDate: '1956-03-07',
    sex: 'unknown',
    wristbandCode: `BAND-${700_100 + number}`,
    retiredBands: [],
    allergyStatus: overrides.allergies?.length ? 'listed' : 'none-known',
    allergies: [],
    isInfant: false,
    motherId: null,
    gaveBirthOn: null,
    stayId: randomUUID(),
    unitId: sampleUnit.id,
    room: `${401 + number}`,
    admittedAt: NOW,
    registeredAt: overrides.admittedAt ?? NOW,
    dischargedAt: null,
    externalId: null,
    hospitalReadAt: null,
    downtimeSince: null,
    ...overrides,
  };
}

export function bandOf(patient: Patient) {
  return { method: 'scanner', code: patient.wristbandCode } as const;
}

export function aFact<Kind extends FactKind>(
  kind: Kind,
  body: FactBodies[Kind],
  overrides: Partial<Fact> = {},
) {
  const at = overrides.occurredAt ?? NOW;
  const envelope = {
    id: randomUUID(),
    patientId: null,
    occurredAt: at,
    documentedAt: at,
    band: null,
    correction: null,
  };
  return { ...envelope, ...overrides, kind, body } as Fact<Kind>;
}

const sampleAuthor = { userId: randomUUID(), userName: 'Ben Castillo' };

export function aRecord<Kind extends FactKind>(
  kind: Kind,
  body: FactBodies[Kind],
  overrides: Partial<ChartRecord> = {},
) {
  const fact = aFact(kind, body, overrides);
  const delivery = { hop: 'server', syncState: 'sent', cause: null };
  return {
    ...sampleAuthor,
    receivedAt: fact.documentedAt,
    flags: [],
    delivery,
    ...fact,
  } as unknown as ChartRecord<Kind>;
}
