import { faultCounts } from './fault-counts.ts';
import type { InvariantResult } from './invariants.ts';
import type { ExpectedRecord } from './workload.ts';

const MAX_VIOLATIONS_SHOWN = 3;

export function logProgress(message: string): void {
  console.log(`${process.uptime().toFixed(0).padStart(6)} s  ${message}`);
}

function printCount(count: number, label: string): void {
  console.log(`${String(count).padStart(8)}  ${label}`);
}

/** Returns whether every invariant held and every kind of fault occurred. */
export function printReport(confirmed: ExpectedRecord[], results: InvariantResult[]): boolean {
  console.log('\nRecords confirmed');
  const byKind = Map.groupBy(confirmed, ({ fact }) => (fact.correction ? 'correction' : fact.kind));
  for (const [kind, records] of byKind) printCount(records.length, kind);

  console.log('\nFaults that occurred');
  for (const [name, count] of Object.entries(faultCounts)) {
    printCount(count, count > 0 ? name : `${name}: FAILED, it never occurred`);
  }

  console.log('\nInvariants');
  for (const { name, checkedCount, violations } of results) {
    const verdict = violations.length === 0 ? 'ok' : `FAILED, ${violations.length} violations`;
    printCount(checkedCount, `${name}: ${verdict}`);
    for (const violation of violations.slice(0, MAX_VIOLATIONS_SHOWN)) console.log(`\t  ${violation}`);
  }
  return (
    Object.values(faultCounts).every((count) => count > 0) &&
    results.every(({ violations }) => violations.length === 0)
  );
}
