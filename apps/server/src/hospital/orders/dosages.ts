import { isDeepStrictEqual } from 'node:util';
import {
  attempt,
  describesPack,
  hasUnrelatedDoses,
  mayConcernTiming,
  type PlanSetting,
  readDirections,
  type Reading,
  readRemarks,
  type Remarks,
  shortestGapMinutes,
  type Sig,
  type Spelling,
  statesDose,
  statesFrequency,
  statesRepeats,
  type Step,
  toPlan,
  toSchedule,
  Uncertain,
} from '@bedside/clinical/orders';
import { DAY_MINUTES } from '@bedside/clinical/time';
import { readAmounts } from './amounts.ts';
import { type Dosage, type Request, spellingOf } from './request.ts';
import { readCodedRoute } from './route.ts';
import { readTiming, toInstant, toMinutes } from './timing.ts';

export interface DosageSetting extends PlanSetting {
  spellings: Spelling[];
}

/** Words that were read only in part may confirm the coded fields, but never complete or change them. */
function confirmOnly(step: Step, { sig, unread }: Reading, setting: PlanSetting): Sig {
  const harmless = sig.map(({ indication, maxPerDay, maxDosesPerDay, isDated, hasFirstDoseAtStart }) => ({
    indication,
    maxPerDay,
    maxDosesPerDay,
    hasFirstDoseAtStart: isDated && hasFirstDoseAtStart,
  }));
  const [without, withWords] = [harmless, sig].map((added) =>
    attempt(() => toPlan([{ ...step, sig: [...step.sig, ...added] }], setting)),
  );
  // Where the coded fields are in doubt for a reason of their own, that is the more useful one to give.
  if (withWords instanceof Uncertain && !/^no-(dose|route|frequency)$/.test(withWords.doubt)) {
    return [...sig, { doubt: withWords.doubt }];
  }
  const quoted = unread.join(' ');
  const isConfirmed = !(without instanceof Uncertain) && isDeepStrictEqual(without, withWords);
  return isConfirmed && !mayConcernTiming(quoted) ? sig : [...sig, { doubt: 'unread-words', quoted }];
}

function withWords(step: Step, words: Reading, remarks: Remarks, setting: PlanSetting): Step {
  const sig = [...step.sig, ...(words.unread.length > 0 ? confirmOnly(step, words, setting) : words.sig)];
  // A note such as "With meals" can refine an order, but cannot stand in for its dose or frequency.
  if (statesDose(sig) && statesFrequency(sig)) {
    const hints = remarks.hints.map(({ dose, rate, perDay, perWeek, everyDays, everyMinutes }) =>
      statesRepeats(sig) ? { dose, rate, perDay, perWeek, everyDays, everyMinutes } : { dose, rate },
    );
    sig.push(...remarks.details, ...hints);
  }
  if (!statesDose(step.sig)) {
    if (remarks.mayChangeOrder) sig.push({ doubt: 'conditional' });
    if (hasUnrelatedDoses(sig, setting.drug)) sig.push({ doubt: 'doses-differ' });
  }
  const runsAtRate = words.sig.some(({ rate }) => rate) && !statesFrequency(words.sig);
  if (runsAtRate && statesRepeats(step.sig) && step.sig.some(({ dose }) => dose)) {
    sig.push({ doubt: 'frequencies-differ' });
  }
  return { ...step, sig: [...remarks.limits, ...sig] };
}

/** `duration` is how long one dose runs, but some hospitals put the length of the whole course there. */
function readDuration({ timing }: Dosage, step: Step, { wardTimes }: PlanSetting): Sig {
  const { duration: value, durationUnit: code } = timing?.repeat ?? {};
  const schedule = attempt(() => toSchedule(step.sig, wardTimes));
  if (!value || code === 's' || step.endsAt || schedule instanceof Uncertain || schedule.kind === 'once')
    return [];
  const minutes = toMinutes({ value: Math.min(value, 10_000), code });
  if (minutes && schedule.kind === 'continuous') return [{ forMinutes: minutes }];
  const gap =
    schedule.kind === 'as-needed'
      ? (schedule.minIntervalMinutes ?? DAY_MINUTES)
      : shortestGapMinutes(schedule);
  return minutes && minutes < gap ? [] : [{ doubt: 'unclear-dates' }];
}

export function remarksOn({ additionalInstruction = [], patientInstruction, text }: Dosage): string[] {
  const forPatient =
    patientInstruction && text?.includes(patientInstruction) ? undefined : patientInstruction;
  return [...additionalInstruction.map((one) => spellingOf(one)), forPatient].flatMap(
    (remark) => remark || [],
  );
}

/** A dispensing period that is given to the minute is an inpatient system's start and stop. */
export function timedValidity({ dispenseRequest }: Request): { start?: string; end?: string } {
  const { start, end } = dispenseRequest?.validityPeriod ?? {};
  return { start: start?.includes('T') ? start : undefined, end: end?.includes('T') ? end : undefined };
}

function readDosage(dosage: Dosage, index: number, request: Request, setting: DosageSetting): Step[] {
  const { dosageInstruction: all = [], note = [], priority } = request;
  const { text = '', timing: { event = [], repeat } = {} } = dosage;
  const zone = setting.zone.name;
  const directions = readDirections(describesPack(text) ? '' : text, setting.drugName);
  const notes = [...directions.remarks, ...remarksOn(dosage), ...note.flatMap((one) => one.text ?? [])];
  const remarks = readRemarks(notes, setting.drugName);
  const [amounts, timing] = [readAmounts(dosage), readTiming(dosage, setting.spellings)];
  const coded: Step = {
    sig: [...timing, ...amounts, ...readCodedRoute(dosage.route, setting.spellings)],
    startsAt: toInstant(event[0] ?? repeat?.boundsPeriod?.start, 'start', zone),
    endsAt: toInstant(repeat?.boundsPeriod?.end ?? timedValidity(request).end, 'end', zone),
    isAfterPrevious: (dosage.sequence ?? -Infinity) > (all[index - 1]?.sequence ?? Infinity),
  };

  // Each dosage of a taper may carry the words of the whole taper.
  const isShared = all.length > 1 && directions.steps.length === all.length;
  const [first = { sig: [], unread: [] }, ...later] = isShared
    ? directions.steps.slice(index, index + 1)
    : directions.steps;
  const step = withWords(coded, first, remarks, setting);
  // "1 Tablet" is how some hospitals name a product that has no one strength.
  if (!statesDose(amounts) && /^1 (tablet|capsule|lozenge|suppository|enema|kit)$/i.test(text))
    step.sig.push({ doubt: 'no-dose' });
  if (priority === 'stat' && index === 0 && statesFrequency(step.sig))
    step.sig.push({ hasFirstDoseAtStart: true });
  step.sig.push(...readDuration(dosage, step, setting));

  const isListOfEvents =
    event.length > 0 && !statesRepeats(step.sig) && event.every((at) => at.includes('T'));
  const isUnclear =
    later.length > 0 ? statesDose(amounts) || statesRepeats(timing) : event.length > 1 && !isListOfEvents;
  if (isUnclear) return [{ ...step, sig: [...step.sig, { doubt: 'unclear-steps' }] }];
  if (later.length > 0) {
    const next = { ...coded, startsAt: null, isAfterPrevious: true };
    return [step, ...later.map((words) => withWords(next, words, remarks, setting))];
  }
  if (!isListOfEvents || (event.length === 1 && statesFrequency(step.sig))) return [step];
  return event
    .flatMap((at) => toInstant(at, 'start', zone) ?? [])
    .sort()
    .map((startsAt) => ({ ...step, sig: [...step.sig, { count: 1 }], startsAt }));
}

/** Joins what an order's coded fields say with what its words say. */
export function readDosages(request: Request, setting: DosageSetting): Step[] {
  const inOrder = request.dosageInstruction?.toSorted((a, b) => (a.sequence ?? 0) - (b.sequence ?? 0)) ?? [];
  const sorted = { ...request, dosageInstruction: inOrder };
  return inOrder.flatMap((dosage, index) => readDosage(dosage, index, sorted, setting));
}
