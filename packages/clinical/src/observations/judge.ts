import { combineJudgements, type Judgement, overridden, refused } from '../records/index.ts';
import { type LimitedMeasure, limitedMeasureSchema, type Vitals } from './facts.ts';
import { UNLIMITED, type VitalLimits } from './limits.ts';
import { isWithin, type Measure, measureNames, measures, type Range, writeMeasure } from './measures.ts';

export type EntryProblem =
  | { measure: Measure; problem: 'out-of-range'; range: Range; canBeReal: boolean }
  | { measure: Measure; problem: 'not-below-systolic' | 'needs-systolic' | 'needs-oxygen' };

function rangeProblem(measure: Measure, value: number | undefined, limits: VitalLimits): EntryProblem[] {
  const { possible } = measures[measure];
  const range = limits.entry[measure] ?? possible;
  if (value === undefined || isWithin(value, range)) return [];
  return [{ measure, problem: 'out-of-range', range, canBeReal: isWithin(value, possible) }];
}

/** What is wrong with a set as it was entered, whether or not the nurse has confirmed it as real. */
export function entryProblems(vitals: Vitals, limits: VitalLimits): EntryProblem[] {
  const { systolic, diastolic, oxygen, oxygenFlow } = vitals;
  const problems = measureNames.flatMap((measure) => rangeProblem(measure, vitals[measure], limits));
  if (diastolic !== undefined) {
    if (systolic === undefined) problems.push({ measure: 'systolic', problem: 'needs-systolic' });
    else if (systolic <= diastolic) problems.push({ measure: 'diastolic', problem: 'not-below-systolic' });
  }
  if (oxygenFlow !== undefined && oxygen !== 'oxygen') {
    problems.push({ measure: 'oxygenFlow', problem: 'needs-oxygen' });
  }
  return problems;
}

export function isEmptySet(vitals: Vitals): boolean {
  return (
    !vitals.oxygen && !vitals.consciousness && measureNames.every((measure) => vitals[measure] === undefined)
  );
}

const messages = {
  'not-below-systolic': 'Systolic pressure must be greater than diastolic.',
  'needs-systolic': 'A diastolic pressure needs its systolic.',
  'needs-oxygen': 'An oxygen flow needs the patient to be on oxygen.',
};

function judgeProblem(found: EntryProblem, { confirmedReal }: Vitals): Judgement {
  if (found.problem !== 'out-of-range') return refused(found.problem, messages[found.problem]);
  const { measure, range } = found;
  const outside = `${measures[measure].name} is outside ${range[0]} to ${writeMeasure(measure, range[1])}`;
  return confirmedReal && found.canBeReal
    ? overridden('reading-is-real', `${outside}, and was confirmed as real.`)
    : refused(found.problem, `${outside}.`);
}

export function judgeVitals(vitals: Vitals, limits: VitalLimits): Judgement {
  if (isEmptySet(vitals)) return refused('empty', 'A set of vitals needs at least one value.');
  return combineJudgements(...entryProblems(vitals, limits).map((found) => judgeProblem(found, vitals)));
}

/** Measures whose prescribed ends are impossible, or leave no value that would not alert. */
export function unworkableLimits({ prescribed, normal }: VitalLimits): LimitedMeasure[] {
  return limitedMeasureSchema.options.filter((measure) => {
    const [lowest, highest] = normal[measure] ?? UNLIMITED;
    const { low, high } = prescribed?.limits[measure] ?? {};
    const isImpossible = (end?: number): boolean =>
      end !== undefined && !isWithin(end, measures[measure].possible);
    return lowest >= highest || [low, high].some(isImpossible);
  });
}
