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

function withBody(envelope: z.ZodObject, kind: FactKind): z.ZodObject {
  return envelope.extend({ kind: z.literal(kind), body: bodies[kind] });
}

/** The envelope around each kind's body. The compiler cannot follow that pairing through a loop. */
function withBodies<Result>(envelope: z.ZodObject): z.ZodType<Result, Result> {
  const options = factKinds.map((kind) => withBody(envelope, kind));
  const union = z.discriminatedUnion('kind', options as unknown as [z.ZodObject]);
  return union as unknown as z.ZodType<Result, Result>;
}

export const factSchema = withBodies<Fact>(factEnvelopeSchema);

const compiledRecordSchemas: Partial<Record<FactKind, z.ZodType>> = {};

/** Records are most of a chart. Each kind is compiled on its own, because compiling the union takes 60 MB. */
function parseRecordCompiled(input: unknown): ChartRecord | typeof z.INVALID {
  const kind = (input as Partial<ChartRecord> | null | undefined)?.kind;
  if (typeof kind !== 'string' || !Object.hasOwn(bodies, kind)) return z.INVALID;
  const schema = (compiledRecordSchemas[kind] ??= z.compile(withBody(recordEnvelopeSchema, kind)));
  const result = schema.safeParse(input);
  return result.success ? (result.data as ChartRecord) : z.INVALID;
}

export const chartRecordSchema = z.withParser(
  withBodies<ChartRecord>(recordEnvelopeSchema),
  parseRecordCompiled,
);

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
