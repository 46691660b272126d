import { z } from 'zod';
import { type Id, idSchema, noteSchema } from '../fields/index.ts';
import { type ChartRecord, currentRecords, earlierVersions } from '../records/index.ts';

export const correctionFacts = {
  /** A charge nurse's note on a record. It changes nothing that the record says. */
  addendum: z.object({ recordId: idSchema, note: noteSchema }),
};

declare module '../records/fact.ts' {
  interface FactBodies extends BodiesOf<typeof correctionFacts> {}
}

/** Every version of a record, newest first, given the id of any one of them. */
export function allVersions(recordId: Id, records: readonly ChartRecord[]): ChartRecord[] {
  const next = records.find(({ correction }) => correction?.of === recordId);
  if (next) return allVersions(next.id, records);
  const newest = records.find(({ id }) => id === recordId);
  return newest ? [newest, ...earlierVersions(newest, records)] : [];
}

/** The addenda to any version of a record, oldest first. */
export function addendaTo(recordId: Id, records: readonly ChartRecord[]): ChartRecord<'addendum'>[] {
  const versions = allVersions(recordId, records);
  return currentRecords(records, 'addendum').filter(({ body }) =>
    versions.some(({ id }) => id === body.recordId),
  );
}
