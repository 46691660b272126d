import type { Amount, AmountRange } from '../../amounts/index.ts';
import type { ClockTime } from '../../time/index.ts';
import type { Route } from '../order.ts';
import { type Doubt, Uncertain } from './doubts.ts';

export type Moment =
  'morning' | 'breakfast' | 'noon' | 'lunch' | 'afternoon' | 'dinner' | 'evening' | 'bedtime' | 'meals';

export interface StatedDose extends AmountRange {
  isPerKilogram: boolean;
}

/** What one phrase, or one coded field, says about how to give a drug. */
export interface Statement {
  dose?: StatedDose;
  /** "25 mg tablet", which is the dose only where no other is given. */
  packStrength?: StatedDose;
  rate?: AmountRange;
  routes?: Route[];
  /** "Left eye" */
  site?: string;

  perDay?: number;
  perWeek?: number;
  everyMinutes?: number;
  everyDays?: number;
  /** "Every 4 to 6 hours". The number stated is the more frequent end. */
  isFrequencyRange?: true;
  times?: ClockTime[];
  moments?: Moment[];
  minutesAfterMoment?: number;
  weekdays?: number[];
  isContinuous?: true;
  isAsNeeded?: boolean;
  /** It has no due time, but is given when someone calls for it. */
  isOnCall?: true;
  /** "pre-op" */
  occasion?: string;
  indication?: string;

  count?: number;
  mayRepeat?: number;
  forMinutes?: number;
  hasFirstDoseAtStart?: true;
  /** The words give a date to start or stop, which is read only from coded fields. */
  isDated?: true;
  maxPerDay?: Amount;
  maxDosesPerDay?: number;
  maxPerDose?: Amount;

  isAsDirected?: true;
  doubt?: Doubt;
  /** The words that the doubt is about. */
  quoted?: string;
}

/** All that an order's directions say. Sources are joined by joining their lists, and must then agree. */
export type Sig = Statement[];

export function allStated<Key extends keyof Statement>(sig: Sig, key: Key): NonNullable<Statement[Key]>[] {
  return sig.map((statement) => statement[key]).filter((value) => value !== undefined);
}

export function agreed<Value>([first, ...others]: Value[], otherwise: Doubt): Value | undefined {
  if (others.some((other) => JSON.stringify(other) !== JSON.stringify(first))) throw new Uncertain(otherwise);
  return first;
}

/** The one value that the directions give for a part of the timing. */
export function stated<Key extends keyof Statement>(sig: Sig, key: Key): Statement[Key] | undefined {
  return agreed(allStated(sig, key), 'frequencies-differ');
}

const narrowedBy: Partial<Record<Moment, Moment[]>> = {
  morning: ['breakfast'],
  noon: ['lunch'],
  evening: ['dinner', 'bedtime'],
  meals: ['morning', 'breakfast', 'noon', 'lunch', 'afternoon', 'dinner', 'evening'],
};

/** "Every morning before breakfast" is one moment. */
export function distinctMoments(moments: Moment[]): Moment[] {
  return moments.filter((moment) => !narrowedBy[moment]?.some((narrower) => moments.includes(narrower)));
}

const REPEATS = ['perDay', 'perWeek', 'everyMinutes', 'everyDays', 'times', 'moments', 'weekdays'] as const;

export function statesRepeats(sig: Sig): boolean {
  return sig.some((statement) => REPEATS.some((key) => statement[key] !== undefined));
}

export function statesFrequency(sig: Sig): boolean {
  return (
    statesRepeats(sig) ||
    sig.some((said) => said.count === 1 || said.isAsNeeded || said.isOnCall || said.isContinuous)
  );
}

export function statesDose(sig: Sig): boolean {
  return sig.some((said) => said.dose ?? said.packStrength ?? said.rate);
}
