import {
  addDays,
  addHours,
  type Instant,
  MINUTE_MS,
  toInstant,
  wallClock,
  type Zone,
} from '@bedside/clinical/time';
import type { Dosage, Resource } from '@medplum/fhirtypes';
import {
  aMedicationRequest,
  anAllergy,
  aServiceRequest,
  aVisit,
  referenceTo,
  type Visit,
} from '../../test/stand-ins/hospital/resources.ts';
import { type InventedOrder, inventedPatients } from './patients.ts';
import { medications } from './pharmacy.ts';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

function dosageOf(order: InventedOrder, start: Instant, zone: Zone): Dosage {
  const { dose, inHours = 0, timesDaily = 1, asNeededFor, note } = order;
  const route = { text: order.route ?? 'Oral' };
  if (!dose) return { route, text: note };

  const [value, unit = ''] = dose.split(' ');
  const quantity = { value: Number(value), unit };
  const anHourAgo = { start: addHours(start, -1) };
  if (unit.endsWith('/h'))
    return {
      route,
      doseAndRate: [{ rateQuantity: quantity }],
      timing: { code: { text: 'Continuous' }, repeat: { boundsPeriod: anHourAgo } },
    };

  const dosage = {
    route,
    doseAndRate: [{ doseQuantity: quantity }],
    additionalInstruction: note ? [{ text: note }] : undefined,
  };
  if (asNeededFor) {
    const repeat = { boundsPeriod: anHourAgo, frequency: 1, period: 4, periodUnit: 'h' } as const;
    return { ...dosage, asNeededCodeableConcept: { text: asNeededFor }, timing: { repeat } };
  }

  const boundsPeriod = { start: addHours(start, inHours) };
  if (timesDaily === 'once') return { ...dosage, timing: { repeat: { boundsPeriod, count: 1 } } };
  const timeOfDay = Array.from(
    { length: timesDaily },
    (_, index) => `${wallClock(addHours(boundsPeriod.start, (index * 24) / timesDaily), zone).time}:00`,
  );
  return { ...dosage, timing: { repeat: { boundsPeriod, timeOfDay: timeOfDay.sort() } } };
}

/** The invented hospital's records, with doses that fall due around `now`. */
export function inventedResources(now: Instant, zone: Zone): Resource[] {
  const start = toInstant(Math.floor(Date.parse(now) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
  const visits = new Map<string | undefined, Visit>();

  const records = inventedPatients.flatMap((patient): Resource[] => {
    const { mrn, allergies, orders, labs = {} } = patient;
    const birthDate = addDays(wallClock(now, zone).day, -patient.ageDays);
    const visit = aVisit(patient.unit, {
      ...patient,
      birthDate,
      wristbandCode: `V${mrn}`,
      admittedAt: addHours(start, -20),
    });
    const mother = visits.get(patient.motherName);
    if (mother) visit.encounter.partOf = referenceTo(mother.encounter);
    visits.set(patient.name, visit);
    return [
      visit.room,
      visit.person,
      visit.encounter,
      ...(allergies?.length === 0
        ? [anAllergy(visit)]
        : (allergies ?? []).map((substance) => anAllergy(visit, substance))),
      ...orders.map((order) =>
        aMedicationRequest(visit, {
          medicationReference: { reference: `Medication/${order.drug}` },
          dosageInstruction: [dosageOf(order, start, zone)],
        }),
      ),
      ...Object.entries(labs).map(([test, container], index) =>
        aServiceRequest(visit, `L${mrn}${index + 1}`, {
          code: { text: test },
          orderDetail: [{ text: container }],
          authoredOn: start,
        }),
      ),
    ];
  });
  return [...medications, ...records];
}
