import { readAmount } from '@bedside/clinical/amounts';
import type { Id } from '@bedside/clinical/fields';
import { getLookBackStart } from '@bedside/clinical/medications';
import type { Patient } from '@bedside/clinical/patients';
import type { Instant, Zone } from '@bedside/clinical/time';
import type { Medication, MedicationAdministration } from '@medplum/fhirtypes';
import { z } from 'zod';
import { type Context, outsideTransaction } from '../../../context.ts';
import { anyOf } from '../../../db/any-of.ts';
import { saveDosesGivenElsewhere, type StatedDose } from '../../../features/medications/doses-elsewhere.ts';
import { ordersOf } from '../../../features/orders/queries.ts';
import { can } from '../../client/capabilities.ts';
import type { Hospital } from '../../client/connect.ts';
import { asFailure } from '../../client/failure.ts';
import { ofType } from '../../client/fhir-client.ts';
import { referencedId } from '../../points-at.ts';
import { readInstant } from '../../read-instant.ts';
import { ourRecordIdOf } from '../../relay/identifier.ts';
import { readAtOnce } from '../followed.ts';
import { findKnown, setHospitalReadAt } from '../known-patients.ts';
import { searchOfPatient } from '../searches.ts';
import { namedMedication } from './named-medication.ts';
import type { Inpatient, Section } from './section.ts';

/** Any other status may mean that some of the drug went in. */
const NOT_GIVEN = ['not-done', 'entered-in-error'];

/** A field that is malformed is left out, so that the rest of the dose still counts. */
function lenient<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

const words = lenient(z.string().transform((text) => text.slice(0, 200).toWellFormed()));
const named = lenient(z.object({ display: words }));
const conceptName = lenient(
  z
    .object({ text: words, coding: lenient(z.array(named)) })
    .transform(({ text, coding }) => text ?? coding?.find((each) => each?.display)?.display),
);
const detailsSchema = z.object({
  medicationCodeableConcept: conceptName,
  medicationReference: named,
  contained: lenient(z.array(z.object({ code: conceptName }))),
  performer: lenient(z.array(z.object({ actor: named }))),
  dosage: lenient(z.object({ dose: z.object({ value: z.number(), unit: words, code: words }) })),
});

function readDose(
  given: MedicationAdministration,
  medication: Medication | undefined,
  zone: Zone,
): StatedDose[] {
  const givenAt = readInstant(given.effectiveDateTime ?? given.effectivePeriod?.start, zone.name);
  if (!givenAt) return [];
  const { medicationCodeableConcept, medicationReference, contained, performer, dosage } =
    detailsSchema.parse(given);
  const name =
    medicationCodeableConcept ?? conceptName.parse(medication?.code) ?? medicationReference?.display;
  const amounts = [dosage?.dose.unit, dosage?.dose.code].map(
    (unit) => dosage && unit && readAmount(dosage.dose.value, unit),
  );
  return [
    {
      externalId: String(given.id),
      orderExternalId: referencedId('MedicationRequest', given.request) ?? null,
      drugName: name ?? contained?.[0]?.code ?? '',
      amount: amounts.find(Boolean) || null,
      givenAt,
      givenBy: performer?.[0]?.actor?.display ?? null,
    },
  ];
}

async function loadLookBackStart(ctx: Context, patient: Patient | undefined): Promise<Instant> {
  return getLookBackStart(patient ? await ordersOf(ctx, [patient]) : [], ctx.now);
}

interface Administration {
  /** Set where this server or another Bedside server sent it. */
  recordId: Id | undefined;
  doses: StatedDose[];
}

async function searchAdministrations(
  hospital: Hospital,
  { facility, person }: Inpatient,
  searchStart: Instant,
): Promise<Administration[]> {
  const found = await searchOfPatient(hospital, 'MedicationAdministration', person.id, {
    'effective-time': `ge${searchStart}`,
    _include: 'MedicationAdministration:medication',
  });
  return Promise.all(
    ofType('MedicationAdministration', found)
      .filter(({ status }) => !NOT_GIVEN.includes(status))
      .map(async (given) => ({
        recordId: ourRecordIdOf(given),
        doses: readDose(
          given,
          await namedMedication(hospital, given.medicationReference, found),
          facility.zone,
        ),
      })),
  );
}

async function saveAdministrations(
  ctx: Context,
  patient: Patient,
  administrations: Administration[],
): Promise<void> {
  // One that we sent from another chart, before a merge or from another facility, was given elsewhere.
  const charted = await ctx.db
    .selectFrom('records')
    .select('id')
    .where('id', '=', anyOf(administrations.flatMap(({ recordId }) => recordId ?? [])))
    .where('patientId', '=', patient.id)
    .execute();
  const others = administrations.filter(({ recordId }) => !charted.some(({ id }) => id === recordId));
  await saveDosesGivenElsewhere(
    ctx,
    patient,
    others.flatMap(({ doses }) => doses),
  );
}

export const dosesElsewhere: Section = {
  isNeededForDoses: true,
  read: async (hospital, inpatient) => {
    if (!can(hospital.capabilities, 'MedicationAdministration', 'search-type')) return undefined;
    const { facility, person } = inpatient;
    const beforeRead = outsideTransaction(hospital.services);
    const searchStart = await loadLookBackStart(
      beforeRead,
      await findKnown(beforeRead, facility.id, person.id),
    );
    const result = await searchAdministrations(hospital, inpatient, searchStart).catch((error: unknown) =>
      asFailure(error, hospital.services.log),
    );

    return async (ctx, patient) => {
      // An order that arrived with this read can depend on doses that no read has covered yet.
      const needsOlderDoses = (await loadLookBackStart(ctx, patient)) < searchStart;
      if (needsOlderDoses) await setHospitalReadAt(ctx, patient, null);
      if (!Array.isArray(result)) return result;
      await saveAdministrations(ctx, patient, result);
      if (!needsOlderDoses) return undefined;
      await readAtOnce(ctx, facility.id, [person.id]);
      return 'incomplete';
    };
  },
};
