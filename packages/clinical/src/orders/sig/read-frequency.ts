import { AS_NEEDED, frequencyPhrases } from './frequency-phrases.ts';
import { normalise, phrase, type Reading, readPhrases } from './phrases.ts';

/** Too short to be trusted in a sentence, but plain enough in a field that holds nothing else. */
const fieldPhrases = [
  phrase(/q ?(2|3|4|6|8|12|24|48|72)/, (hours) => ({ everyMinutes: Number(hours) * 60 })),
  phrase(/drip|gtt|infusion/, { isContinuous: true }),
  phrase(/am/, { moments: ['morning'] }),
  phrase(/pm/, { moments: ['evening'] }),
  phrase(/bed/, { moments: ['bedtime'] }),
  phrase(/wk/, { everyDays: 7 }),
  phrase(`${AS_NEEDED}|on ?dem(?:and)?`, { isAsNeeded: true }),
  // Who gives it (respiratory therapy), and words that only say that it is scheduled.
  phrase(/rt|re?sp|sch(?:eduled)?|int(?:erval)?|routine|atc|wa|while awake|only|and|at|on/),
];

/** Pharmacy systems run words together to fit a short code: "Q4HPRN", "BIDAC", "RTQ6H". */
function separate(code: string): string {
  return code
    .replace(/\.(?!\d)/g, ' ')
    .replace(/\b(\d{2}):?(\d{2})\b,?/g, '$1:$2 ')
    .replace(/\(\d{2}(?:[ ,-]\d{2})+\)/g, (hours) => hours.replace(/(\d{2})\W/g, '$1:00 '))
    .replace(/(?<=[a-z\d])prn\b|(?<=\bq\d{1,2}h|\b[btq]id)p\b/g, ' prn')
    .replace(/\b(rt?|re?sp)(?=q\d|[btq]id)/g, 'rt ')
    .replace(/\b([btq]id|daily|qam)(?=ac|pc|w[cm]|meal|hs)/g, '$1 ')
    .replace(/\bdaily([01]\d|2[0-3])(?:00)?\b/g, 'daily $1:00');
}

/** Reads a field that holds only a frequency: "Q6H:PRN", "2 times daily with meals", "0900,2100". */
export function readFrequency(text: string): Reading {
  const code = separate(normalise(text.replace(/^\s*one\s*$/i, 'once')));
  return readPhrases(code, [...frequencyPhrases, ...fieldPhrases]);
}
