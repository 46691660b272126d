import { DAY_MINUTES } from '../../time/index.ts';
import { type Phrase, phrase } from './phrases.ts';
import type { Moment, Statement } from './sig.ts';

export const AS_NEEDED = 'prn|(?:as|if|when) (?:needed|required|necessary)';
const EVERY = '(?:once )?(?:q|every|each) ?';
const NUMBERS = '(\\d{1,3})(?: ?(?:-|to|or) ?(\\d{1,3}))? ?';
const MINUTES = 'min(?:ute)?s?';
const HOURS = 'h(?:ou)?rs?|h';
const PERIOD = `(${MINUTES}|${HOURS}|days?|d|w(?:ee)?ks?)`;
const TIMES = `(?:${NUMBERS}(?:x|times?)|(once|twice|thrice)) ?`;
const PER = '(?:an? |per |each |every |/ ?)';
const AROUND = '(?:(?:with|before|after|at) |w/ ?)';
const EACH = '(?:(?:in the|at|every|each) |q ?)';

/** "MAP > 65" or "goal RASS -2 to 0" */
const TITRATION_TARGET =
  '(?:(?:keep|maintain|goal|target|an?) )*(?:map|sbp|rass|heart rate)(?: (?:goal|of|above|below|over|under))* ?[<>≤≥]?=? ?[-+]?\\d{1,3}(?: ?(?:-|to) ?[-+]?\\d{1,3})?(?: ?mmhg| bpm)?';

const minutesIn = new Map([
  ['m', 1],
  ['h', 60],
  ['d', DAY_MINUTES],
  ['w', 7 * DAY_MINUTES],
]);

function toMinutes(number: string | undefined, unit = ''): number {
  return Number(number ?? 1) * (minutesIn.get(unit.charAt(0)) ?? NaN);
}

function every(low?: string, high?: string, unit = 'h'): Statement | null {
  const everyMinutes = toMinutes(low, unit);
  if (everyMinutes === 0 || Number(high) <= Number(low)) return null;
  const period = /^[dw]/.test(unit) ? { everyDays: everyMinutes / DAY_MINUTES } : { everyMinutes };
  return high ? { ...period, isFrequencyRange: true } : period;
}

function timesPer(key: 'perDay' | 'perWeek'): Phrase['meaning'] {
  return (low, high, word = '') => {
    const times = low ? Number(high ?? low) : ['once', 'twice', 'thrice'].indexOf(word) + 1;
    return times === 0 ? null : { [key]: times, ...(high && { isFrequencyRange: true }) };
  };
}

function atTime(hours = '', minutes = '00', half?: string): Statement | null {
  if (half && (Number(hours) < 1 || Number(hours) > 12)) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  if (hour > 23 || Number(minutes) > 59) return null;
  return { times: [`${String(hour).padStart(2, '0')}:${minutes}`] };
}

function at(pattern: string, ...moments: Moment[]): Phrase {
  return phrase(pattern, { moments });
}

const WEEKDAYS = ['mon', 'tues?', 'wed(?:nes)?', 'thu(?:rs?)?', 'fri', 'sat(?:ur)?', 'sun'];
const ANY_WEEKDAY = `(?:(?:${WEEKDAYS.join('|')})(?:day)?|mo|tu|we|th|fr|sa|su)`;
const DATE = `(?:(?:${WEEKDAYS.join('|')}) )?\\d{1,2}/\\d{1,2}(?:/\\d{2,4})?|today|tomorrow|tonight`;
const ON_DATE = `(?: \\([a-z ]+\\))?(?: on)? (?:${DATE})(?: at \\d{2}:\\d{2})?`;

/** Read before anything else, since dates look like fractions and weekdays. */
export const datePhrases: Phrase[] = [
  phrase(`first dose${ON_DATE}`, { isDated: true, hasFirstDoseAtStart: true }),
  phrase(`(?:last dose|starting|ending|until|on)${ON_DATE}`, { isDated: true }),
  phrase(/until (?:discontinued|finished|gone)/),
];

export const frequencyPhrases: Phrase[] = [
  phrase(/(?:as|ut) ?dir(?:ected)?|as instructed|ut dict/, { isAsDirected: true }),
  phrase(/see [a-z ]*(?:notes?|instruct[a-z]*|comments?|orders?)|(?:per )?(?:[a-z]+ )?protocol/, {
    doubt: 'as-directed',
  }),
  // Two schedules in one order, and "Mon-Fri", which may be two days or five.
  phrase(`(?:and|&|\\+|plus|or) (?:${AS_NEEDED})|(?:daily|[btq]id|day) (?:and|&|plus)`, {
    doubt: 'frequencies-differ',
  }),
  phrase(`(?<!-)${ANY_WEEKDAY} ?- ?${ANY_WEEKDAY}(?!-)`, { doubt: 'no-times' }),
  phrase(/(?:may repeat|mr) ?(?:x? ?([1-9])(?: times?| doses?)?|once)/, (times = '1') => ({
    count: 1,
    mayRepeat: Number(times),
  })),

  phrase(`${TIMES}(?:daily|${PER}(?:day|d|24 ?(?:${HOURS})))`, timesPer('perDay')),
  phrase(`${TIMES}(?:weekly|${PER}w(?:ee)?k)`, timesPer('perWeek')),
  phrase(/(?:every|q) (?:other|second) day|qod|(?:on )?alternate days/, { everyDays: 2 }),
  phrase(/every (?:other|second) week|fortnightly/, { everyDays: 14 }),
  phrase(`${EVERY}(?:${NUMBERS})?${PERIOD}`, every),
  phrase(`${NUMBERS}-?hourly`, (low, high) => every(low, high)),
  phrase(/hourly/, { everyMinutes: 60 }),
  phrase(/daily/, { everyDays: 1 }),
  phrase(/weekly/, { everyDays: 7 }),
  phrase(/bid|bd/, { perDay: 2 }),
  phrase(/tid|tds/, { perDay: 3 }),
  phrase(/qid|qds/, { perDay: 4 }),

  phrase(`(?:for|x) ?(\\d{1,3}) ?${PERIOD}`, (number, unit) => ({ forMinutes: toMinutes(number, unit) })),
  phrase(/(?:for |x ?)?([1-9]\d?) doses?|x ?([1-9]\d?)/, (doses, times) => ({
    count: Number(doses ?? times),
  })),
  phrase(/once|1[ -]?time|onetime|1 ?x ?(?:only)?|(?:as a )?single dose/, { count: 1 }),
  phrase(/stat|now|immediately/, { hasFirstDoseAtStart: true }),
  phrase(`titrated? (?:to|for) ${TITRATION_TARGET}`, { isContinuous: true }),
  phrase(/cont(?:inuous(?:ly)?)?(?: inf(?:usion)?)?|titrated?(?: to(?: [a-z]+)?)?/, { isContinuous: true }),
  phrase(/on[ -]?call(?: to [a-z]+)?/, { isOnCall: true, indication: 'on call' }),
  phrase(/(pre|intra|post)[ -]?(op|proc)(?:edure)?/, (when, what) => ({
    occasion: `${when}-${what === 'op' ? what : 'procedure'}`,
  })),

  phrase(/(\d{1,2})(?::(\d{2}))? ?(am|pm)/, atTime),
  phrase(/(\d{1,2}):(\d{2})/, atTime),
  at('q?ac[ &-]*(?:and )?q?hs', 'meals', 'bedtime'),
  at(`${AROUND}?breakfast|acb`, 'breakfast'),
  at(`${AROUND}?lunch`, 'lunch'),
  at(`${AROUND}?(?:dinner|supper|(?:the )?evening meal)`, 'dinner'),
  at(`${AROUND}?(?:each |every )?meals?|q?[ap]c|w[cm]`, 'meals'),
  at(`${EACH}?morning|${EACH}am|mane`, 'morning'),
  at(`${EACH}?(?:noon|midday)`, 'noon'),
  at(`${EACH}?afternoon`, 'afternoon'),
  at(`${EACH}?evening|${EACH}pm`, 'evening'),
  at(`${EACH}?(?:bedtime|night|hs)|before (?:bed(?:time)?|sleep)|nightly|nocte`, 'bedtime'),
  phrase(/mwf/, { weekdays: [1, 3, 5] }),
  ...WEEKDAYS.map((day, index) =>
    phrase(`(?:${EVERY})?${day}(?:days?)?|${day.slice(0, 2)}(?=-)|(?<=-)${day.slice(0, 2)}`, {
      weekdays: [index + 1],
    }),
  ),
];
