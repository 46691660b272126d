import type { Id } from '../fields/index.ts';
import { policy } from '../policy/index.ts';
import { addHours, type Instant } from '../time/index.ts';
import type { ChartRecord } from './fact.ts';
import { type Judgement, refused } from './judgement.ts';
import { earlierVersions } from './versions.ts';

/** Whether a user may replace `record`. `records` holds at least all of its versions. */
export function judgeCorrection(
  record: ChartRecord,
  records: readonly ChartRecord[],
  by: { userId: Id; at: Instant },
): Judgement {
  if (record.userId !== by.userId) {
    return refused('not-author', 'Only the person who charted a record can correct it.');
  }
  if (records.some(({ correction }) => correction?.of === record.id)) {
    return refused('already-corrected', 'This record has been corrected since. Correct its newest version.');
  }
  if (record.correction?.enteredInError) {
    return refused('entered-in-error', 'A record entered in error cannot be changed. Chart a new one.');
  }
  // Counted from the first version, or a chain of corrections would keep a record open for ever.
  const original = earlierVersions(record, records).at(-1) ?? record;
  const hours = policy.records.correctionHours;
  return by.at > addHours(original.documentedAt, hours)
    ? refused('too-late', `After ${hours} hours only a charge nurse's addendum is possible.`)
    : {};
}
