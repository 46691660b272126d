import { compareInstants } from '../time/index.ts';
import type { ChartRecord, FactKind } from './fact.ts';

export function isKind<Kind extends FactKind>(
  record: ChartRecord,
  ...kinds: Kind[]
): record is Extract<ChartRecord, { kind: Kind }> {
  return (kinds as FactKind[]).includes(record.kind);
}

/** The newest version of each record, oldest care first. Records entered in error are among them. */
export function latestVersions<Kind extends FactKind>(
  records: readonly ChartRecord[],
  ...kinds: Kind[]
): Extract<ChartRecord, { kind: Kind }>[] {
  const ofKind = records.filter((record) => isKind(record, ...kinds));
  const replaced = new Set(ofKind.map((record) => record.correction?.of));
  return ofKind
    .filter((record) => !replaced.has(record.id))
    .sort(
      (a, b) =>
        compareInstants(a.occurredAt, b.occurredAt) || compareInstants(a.documentedAt, b.documentedAt),
    );
}

/** What counts toward totals, scores and doses: the newest versions, less those entered in error. */
export function currentRecords<Kind extends FactKind>(
  records: readonly ChartRecord[],
  ...kinds: Kind[]
): Extract<ChartRecord, { kind: Kind }>[] {
  return latestVersions(records, ...kinds).filter((record) => !record.correction?.enteredInError);
}

/** The versions that a record replaced, newest first. */
export function earlierVersions(record: ChartRecord, records: readonly ChartRecord[]): ChartRecord[] {
  const previous = records.find(({ id }) => id === record.correction?.of);
  return previous ? [previous, ...earlierVersions(previous, records)] : [];
}
