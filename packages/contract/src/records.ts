import { alertFacts } from '@bedside/clinical/alerts';
import { assignmentFacts } from '@bedside/clinical/assignments';
import { carePlanFacts } from '@bedside/clinical/care-plan';
import { correctionFacts } from '@bedside/clinical/corrections';
import { idSchema } from '@bedside/clinical/fields';
import { infantFacts } from '@bedside/clinical/infants';
import { medicationFacts } from '@bedside/clinical/medications';
import { messageFacts } from '@bedside/clinical/messages';
import { observationFacts } from '@bedside/clinical/observations';
import { patientFacts } from '@bedside/clinical/patients';
import {
  type ChartRecord,
  type Fact,
  type FactBodies,
  factEnvelopeSchema,
  type FactKind,
  recordEnvelopeSchema,
} from '@bedside/clinical/records';
import { specimenFacts } from '@bedside/clinical/specimens';
import { staffFacts } from '@bedside/clinical/staff';
import { instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';

const bodies: { [Kind in FactKind]: z.ZodType<FactBodies[Kind]> } = {
  ...staffFacts,
  ...patientFacts,
  ...medicationFacts,
  ...specimenFacts,
  ...infantFacts,
  ...observationFacts,
  ...correctionFacts,
  ...carePlanFacts,
  ...alertFacts,
  ...messageFacts,
  ...assignmentFacts,
};

const factKinds = Object.keys(bodies) as [FactKind, ...FactKind[]];

const factOptions = factKinds.map((kind) =>
  factEnvelopeSchema.extend({ kind: z.literal(kind), body: bodies[kind] }),
);

/** The cast pairs each kind with its body, which the compiler cannot follow through a loop. */
export const factSchema = z.discriminatedUnion(
  'kind',
  factOptions as unknown as [z.ZodObject],
) as unknown as z.ZodType<Fact, Fact>;

/** For replies only. A body was parsed when it was submitted and never changes, so it is not parsed again. */
export const chartRecordSchema = recordEnvelopeSchema.extend({
  kind: z.enum(factKinds),
  body: z.unknown().describe('As it was submitted to POST /api/records.'),
}) as unknown as z.ZodType<ChartRecord, ChartRecord>;

/** A unit's held facts changed, or its flagged records did. */
export const RECORDS_FOR_REVIEW: Hint = 'records-for-review';

export const submitFact = endpoint({
  method: 'POST',
  path: '/api/records',
  summary: 'Store a fact. Sending the same fact again returns the first receipt.',
  input: z.object({ fact: factSchema }),
  // An upload-only grant gets this too, so it tells nothing of the chart.
  output: z.object({ receivedAt: instantSchema }),
});

export const retryDelivery = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/records/:recordId/retry',
  summary: 'Send a record to the hospital again after its delivery failed.',
  input: z.object({ patientId: idSchema, recordId: idSchema }),
  output: nothing,
});

export const getHistory = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/history',
  summary: "One page of a patient's records, newest care first, each with all of its versions.",
  input: z.object({
    patientId: idSchema,
    kinds: z.array(z.enum(factKinds)).min(1).max(factKinds.length),
    /** `next` of the page before. */
    after: idSchema.optional(),
  }),
  output: z.object({ records: z.array(chartRecordSchema), next: idSchema.nullable() }),
});
