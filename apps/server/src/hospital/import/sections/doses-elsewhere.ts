import { readAmount } from '@bedside/clinical/amounts';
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
import { ofType } from '../../client/fhir-client.ts';
import { referencedId } from '../../points-at.ts';
import { readInstant } from '../../read-instant.ts';
import { ourRecordIdOf } from '../../relay/identifier.ts';
import { readAtOnce } from '../followed.ts';
import { findKnown } from '../known-patients.ts';
import { searchOfPatient } from '../searches.ts';
import { namedMedication } from './named-medication.ts';
import type { Section } from './section.ts';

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

export const dosesElsewhere: Section = {
  isNeededForDoses: true,
  read: async (hospital, { facility, person }) => {
    if (!can(hospital.capabilities, 'MedicationAdministration', 'search-type')) return undefined;
    const beforeRead = outsideTransaction(hospital.services);
    const searchStart = await loadLookBackStart(
      beforeRead,
      await findKnown(beforeRead, facility.id, person.id),
    );
    const found = await searchOfPatient(hospital, 'MedicationAdministration', person.id, {
      'effective-time': `ge${searchStart}`,
      _include: 'MedicationAdministration:medication',
    });
    const administrations = await Promise.all(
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

    return async (ctx, patient) => {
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
      // An order that arrived with this read can depend on doses from before `searchStart`.
      if ((await loadLookBackStart(ctx, patient)) < searchStart)
        await readAtOnce(ctx, facility.id, [person.id]);
    };
  },
};
