import { inspect } from 'node:util';
import { allStated, describesPack, readDirections, type Sig, writeRange } from '@bedside/clinical/orders';
import type { MedicationRequest } from '@medplum/fhirtypes';
import { DateTime } from 'luxon';
import { remarksOn, timedValidity } from './dosages.ts';
import {
  type Dosage,
  type DoseAndRate,
  type Quantity,
  type Repeat,
  type Request,
  spellingOf,
} from './request.ts';

type Part = string | number | false | undefined;

function join(parts: Part[], separator = ' '): string {
  return parts.filter((part) => part || part === 0).join(separator);
}

function labelled(label: string, value: Part): Part {
  return value ? `${label} ${value}` : undefined;
}

function writeQuantity({ comparator, value, unit, code }: Quantity = {}): string {
  return join([comparator, value, unit ?? code]);
}

function writeBetween({ low, high }: { low?: Quantity; high?: Quantity } = {}): string {
  return join([writeQuantity(low), labelled('to', writeQuantity(high))]);
}

function writeRatio({ numerator, denominator }: DoseAndRate['rateRatio'] = {}): string {
  return join([writeQuantity(numerator), labelled('per', writeQuantity(denominator))]);
}

function writeAmounts(entry: DoseAndRate): string {
  const dose = join([writeQuantity(entry.doseQuantity), writeBetween(entry.doseRange)]);
  const rate = join([
    writeQuantity(entry.rateQuantity),
    writeBetween(entry.rateRange),
    writeRatio(entry.rateRatio),
  ]);
  const type = spellingOf(entry.type)?.toLowerCase() ?? 'ordered';
  return join([dose, labelled('at', rate), type !== 'ordered' && `(${type})`]);
}

function writeRepeat(repeat: Repeat = {}): Part[] {
  const { frequency = 1, frequencyMax, period, periodMax, periodUnit, count, countMax, duration } = repeat;
  const [times, every] = [join([frequency, frequencyMax], ' to '), join([period, periodMax], ' to ')];
  return [
    every && `${times} every ${join([every, periodUnit])}`,
    labelled('on', repeat.dayOfWeek?.join(' ')),
    labelled('at', repeat.timeOfDay?.map((time) => time.slice(0, 5)).join(' ')),
    join([repeat.when?.join(' '), repeat.offset ? `(${repeat.offset} min)` : undefined]),
    labelled('doses:', join([count, countMax], ' to ')),
    labelled('lasting', duration && join([duration, repeat.durationUnit])),
    labelled('for', join([writeQuantity(repeat.boundsDuration), writeBetween(repeat.boundsRange)])),
  ];
}

function writeCoded(dosage: Dosage, request: Request, zone: string): string {
  const { timing: { repeat, code, event = [] } = {}, asNeededBoolean, asNeededCodeableConcept } = dosage;
  const { start, end } = { ...timedValidity(request), ...repeat?.boundsPeriod };
  const when = (dateTime = ''): string => {
    const parsed = DateTime.fromISO(dateTime, { zone, locale: 'en' });
    return parsed.isValid ? parsed.toFormat(dateTime.includes('T') ? 'd LLL y HH:mm' : 'd LLL y') : dateTime;
  };
  const parts = [
    ...(dosage.doseAndRate ?? []).map(writeAmounts),
    ...[dosage.route, dosage.method, dosage.site, code].map((concept) => spellingOf(concept)),
    ...writeRepeat(repeat),
    asNeededBoolean ? 'as needed' : labelled('as needed for', spellingOf(asNeededCodeableConcept)),
    labelled('on', event.map(when).join(' and ')),
    labelled('from', start && when(start)),
    labelled('until', end && when(end)),
    labelled('at most', writeRatio(dosage.maxDosePerPeriod)),
    labelled('each dose at most', writeQuantity(dosage.maxDosePerAdministration)),
    labelled('in a lifetime at most', writeQuantity(dosage.maxDosePerLifetime)),
  ];
  return join(parts, ', ');
}

function lines(parts: Part[]): string {
  return join([...new Set(parts)], '\n');
}

/** All that the hospital said, in its own words and codes, with nothing interpreted. */
export function writeOriginal(request: Request, drugName: string, zone: string): string {
  const { dosageInstruction = [], note = [] } = request;
  const dosages = dosageInstruction.flatMap((dosage) => [dosage.text, writeCoded(dosage, request, zone)]);
  return lines([drugName, ...dosages, ...note.map(({ text }) => text)]);
}

/** For a request that is not valid FHIR: whatever words and numbers its dosage holds. */
export function writeUnreadable({ dosageInstruction }: MedicationRequest, drugName: string): string {
  const raw = inspect(dosageInstruction ?? '', { depth: 8, breakLength: Infinity, compact: true });
  return lines([
    drugName,
    raw
      .replace(/[[\]{}']/g, '')
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, 4000)
      .toWellFormed(),
  ]);
}

/** Codes that say more than a route and a time can hold: "IV push", "before meals", "while awake". */
const SAYS_HOW =
  /push|bolus|drip|infusion|flush|piggy|pb\b|ivp|neb|swish|swab|[gj].?tube|meal|breakfast|lunch|dinner|[ap]c(b|hs)?\b|w[acm]\b|awake/i;

/** What the nurse must still read at the bedside. */
export function writeInstructions(request: Request, sig: Sig, drugName: string): string | null {
  const { dosageInstruction = [], note = [] } = request;
  const [rate] = sig.some(({ dose }) => dose) ? allStated(sig, 'rate') : [];
  const fromDosages = dosageInstruction.flatMap((dosage) => {
    const { text = '', route, method, site, timing } = dosage;
    const { steps, remarks } = readDirections(describesPack(text) ? '' : text, drugName);
    const saysMore =
      remarks.length > 0 ||
      steps.some(({ unread }) => unread.length > 0) ||
      /\b(with|over|empty|in \d|chew|slowly|kg|titrat)/i.test(text);
    const codes = [spellingOf(route), spellingOf(timing?.code), steps.length > 0 && text];
    return [
      ...codes.filter((code) => code && SAYS_HOW.test(code)),
      ...[spellingOf(method), spellingOf(site), steps.length > 0 && saysMore && text, ...remarksOn(dosage)],
    ];
  });
  const notes = note.map(({ text }) => text);
  return (
    lines([...allStated(sig, 'site'), rate && `At ${writeRange(rate)}`, ...fromDosages, ...notes]) || null
  );
}
