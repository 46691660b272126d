import {
  type Moment,
  normalise,
  readFrequency,
  restate,
  type Sig,
  type Spelling,
  type Statement,
  statesRepeats,
  Uncertain,
  WEEKDAY_NAMES,
} from '@bedside/clinical/orders';
import { DAY_MINUTES, type Instant, instantSchema, LEAP_YEAR_MINUTES } from '@bedside/clinical/time';
import { DateTime } from 'luxon';
import { codesOf, type Concept, type Dosage, type Quantity, type Repeat, spellingOf } from './request.ts';

const ABBREVIATIONS = 'http://terminology.hl7.org/CodeSystem/v3-GTSAbbreviation';

const minutesIn: [RegExp, number][] = [
  [/^min(ute)?s?$/i, 1],
  [/^(h|hrs?|hours?)$/i, 60],
  [/^(d|days?)$/i, DAY_MINUTES],
  [/^(wk|weeks?)$/i, 7 * DAY_MINUTES],
];

/** Undefined for months and years, which have no fixed length. */
export function toMinutes({ value, code, unit }: Quantity = {}): number | undefined {
  const size = minutesIn.find(([spelling]) => spelling.test(code ?? unit ?? ''))?.[1];
  return value && size ? value * size : undefined;
}

/** A date with no time covers its whole day in the facility's zone. */
export function toInstant(dateTime: string | undefined, edge: 'start' | 'end', zone: string): Instant | null {
  if (dateTime === undefined) return null;
  const parsed = DateTime.fromISO(dateTime, { zone });
  const instant = (edge === 'end' && dateTime.length === 10 ? parsed.endOf('day') : parsed).toUTC().toISO();
  const { data } = instantSchema.safeParse(instant);
  if (!data || !/^\d{4}-\d{2}-\d{2}/.test(dateTime)) throw new Uncertain('unclear-dates');
  return data;
}

const events: [RegExp, Moment][] = [
  [/^(MORN|WAKE)/, 'morning'],
  [/^NOON$/, 'noon'],
  [/^AFT/, 'afternoon'],
  [/^EVE/, 'evening'],
  [/^(HS|NIGHT)$/, 'bedtime'],
  [/^[AP]?CM$/, 'breakfast'],
  [/^[AP]?CD$/, 'lunch'],
  [/^[AP]?CV$/, 'dinner'],
  [/^[AP]?C$/, 'meals'],
];

function readWhen({ when = [], offset = 0 }: Repeat): Sig {
  const moments = when.flatMap((code) => events.find(([pattern]) => pattern.test(code))?.[1] ?? []);
  if (moments.length < when.length) return [{ doubt: 'no-times' }];
  const offsets = when.map((code) => ({ minutesAfterMoment: /^(AC|HS)/.test(code) ? 0 - offset : offset }));
  return when.length > 0 ? [{ moments: [...new Set(moments)] }, ...offsets] : [];
}

function readPeriod({ frequency, frequencyMax, period, periodMax, periodUnit }: Repeat): Statement {
  if (period === undefined) return (frequencyMax ?? frequency ?? 1) > 1 ? { doubt: 'no-frequency' } : {};
  const [minutes, times] = [toMinutes({ value: period, code: periodUnit }), frequencyMax ?? frequency ?? 1];
  const isRange = times > (frequency ?? 1) || (periodMax ?? period) > period;
  const range = isRange ? ({ isFrequencyRange: true } as const) : {};
  if (!minutes || !Number.isInteger(minutes) || minutes > LEAP_YEAR_MINUTES) return { doubt: 'no-times' };
  const isInDays = (periodUnit === 'd' || periodUnit === 'wk') && minutes % DAY_MINUTES === 0;
  if (minutes === DAY_MINUTES && (isInDays || times > 1)) return { perDay: times, everyDays: 1, ...range };
  if (minutes === 7 * DAY_MINUTES && times > 1) return { perWeek: times, ...range };
  if (times > 1) return { doubt: 'no-times' };
  return isInDays
    ? { perDay: 1, everyDays: minutes / DAY_MINUTES, ...range }
    : { everyMinutes: minutes, ...range };
}

function readRepeat(repeat: Repeat): Sig {
  const { boundsDuration, boundsRange, count, countMax = count, dayOfWeek = [], timeOfDay = [] } = repeat;
  const forMinutes = toMinutes(boundsDuration);
  const isOpenEnded = boundsRange ?? (boundsDuration && !(forMinutes && forMinutes <= 3660 * DAY_MINUTES));
  if (isOpenEnded || countMax !== count) return [{ doubt: 'unclear-dates' }];
  const times = [...new Set(timeOfDay.map((time) => time.slice(0, 5)))].sort();
  const weekdays = WEEKDAY_NAMES.flatMap((name, index) =>
    dayOfWeek.some((day) => day === name.toLowerCase()) ? index + 1 : [],
  );
  return [
    { count, forMinutes, ...(times.length > 0 && { times }), ...(weekdays.length > 0 && { weekdays }) },
    readPeriod(repeat),
    ...readWhen(repeat),
  ];
}

function readCode(code: Concept | undefined, spellings: Spelling[]): Sig {
  const spelled = spellingOf(code);
  if (spelled === undefined) return [];
  const { sig, unread } = readFrequency(spelled);
  const standard = codesOf(code, ABBREVIATIONS).flatMap((abbreviation) => readFrequency(abbreviation).sig);
  if (unread.length === 0 || sig.some(({ doubt }) => doubt)) return [...sig, ...standard];
  const taught = spellings.find(
    ({ kind, spelling }) => kind === 'frequency' && spelling === normalise(spelled),
  );
  if (taught?.kind !== 'frequency') return [{ doubt: 'unknown-frequency', quoted: spelled }];
  return [
    ...restate(taught.meaning),
    ...standard,
    ...sig.map(({ count, forMinutes }) => ({ count, forMinutes })),
  ];
}

export function readTiming(dosage: Dosage, spellings: Spelling[]): Sig {
  const { timing: { repeat = {}, code } = {}, asNeededBoolean, asNeededCodeableConcept: reason } = dosage;
  const coded = readCode(code, spellings);
  // Epic fills in "once a day" on every order whose frequency is only "PRN", rescue drugs included.
  const isOnlyAsNeeded = coded.some(({ isAsNeeded }) => isAsNeeded) && !statesRepeats(coded);
  const repeated = readRepeat(repeat).filter(
    ({ perDay, everyDays }) => !(isOnlyAsNeeded && perDay === 1 && everyDays === 1),
  );
  return [
    { isAsNeeded: reason ? true : asNeededBoolean, indication: spellingOf(reason) },
    ...repeated,
    ...coded,
  ];
}
