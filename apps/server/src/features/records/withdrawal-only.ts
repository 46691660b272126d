import { isDeepStrictEqual } from 'node:util';
import { type ChartRecord, type Fact, type Judgement, refused } from '@bedside/clinical/records';

/** The `judgeCorrection` of a kind that can be marked as entered in error, and never changed. */
export function withdrawalOnly(
  _ctx: unknown,
  fact: Fact,
  _patient: unknown,
  previous: ChartRecord,
): Judgement {
  return fact.correction?.enteredInError && isDeepStrictEqual(fact.body, previous.body)
    ? {}
    : refused('not-correctable', 'This kind of record can only be marked as entered in error.');
}
