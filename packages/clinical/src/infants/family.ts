import { z } from 'zod';
import type { Id } from '../fields/index.ts';
import { ageOn, type Patient, patientSchema } from '../patients/index.ts';
import { policy } from '../policy/index.ts';
import { recordEnvelopeSchema } from '../records/index.ts';
import { infantFacts } from './facts.ts';

/** As much of a mother or baby as pairing and labels need. The nurse may have no access to their chart. */
const relativeSchema = patientSchema
  .pick({ id: true, name: true, mrn: true, wristbandCode: true, retiredBands: true, dischargedAt: true })
  .extend({ relation: z.enum(['mother', 'baby']) });
export type Relative = z.infer<typeof relativeSchema>;

export const milkKinds = ['milk-label', 'milk-event', 'milk-transfer', 'feeding'] as const;
export type MilkKind = (typeof milkKinds)[number];

export const infantSections = {
  relatives: z.array(relativeSchema),
  /** The history of the mother's milk, from her own chart and from each of her babies'. */
  milkRecords: z.array(
    z.discriminatedUnion('kind', [
      recordEnvelopeSchema.extend({ kind: z.literal('milk-label'), body: infantFacts['milk-label'] }),
      recordEnvelopeSchema.extend({ kind: z.literal('milk-event'), body: infantFacts['milk-event'] }),
      recordEnvelopeSchema.extend({ kind: z.literal('milk-transfer'), body: infantFacts['milk-transfer'] }),
      recordEnvelopeSchema.extend({ kind: z.literal('feeding'), body: infantFacts.feeding }),
    ]),
  ),
};

/** Whose milk a chart holds: a mother's own, or a baby's mother's. */
export function milkMotherId({ id, motherId, gaveBirthOn }: Patient): Id | null {
  return gaveBirthOn === null ? motherId : id;
}

/** A baby who has had a first birthday here can still be fed the mother's milk. */
export function isBaby({ isInfant, motherId, gaveBirthOn }: Patient): boolean {
  return isInfant || (motherId !== null && gaveBirthOn === null);
}

/** Catches two babies' bands, or two adults', scanned as a pair. */
export function couldBeMother(mother: Patient, infant: Patient): boolean {
  if (!infant.isInfant || infant.birthDate === null) return false;
  return (
    mother.birthDate === null ||
    ageOn(infant.birthDate, mother.birthDate).years >= policy.infants.youngestMotherYears
  );
}
