import { AS_NEEDED, datePhrases, frequencyPhrases } from './frequency-phrases.ts';
import { normalise, phrase, type Reading, readPhrases } from './phrases.ts';
import { dosePhrases, LIMIT, limitPhrases } from './read-dose.ts';
import { routePhrases } from './read-route.ts';
import { type Sig, statesDose, statesFrequency } from './sig.ts';

const VERBS = 'takes?|give|administer|inject|infuse|apply|insert|instill?|place|use|chew|dissolve|swallow';
const CONDITIONS =
  'if|unless|except|when|not|alternat[a-z]+|(?:in|de)creas[a-z]+|reduce|taper[a-z]*|wean|double|skip|divided|cycle';

const TIMING =
  /\b((min(ute)?|h(ou)?r|day|night|w(ee)?k|weekend|month|year|time|dose|shift)s?|[a-z]*(week|month|year)ly|every|other|until|stop|start(ing)?|only|today|tomorrow|repeat|od)\b/;

/** Whether words that were not read may bear on when a dose is given. */
export function mayConcernTiming(words: string): boolean {
  return TIMING.test(words);
}

const slidingScale = phrase(/(?:sliding|correction(?:al)?) scale|ssi/, { doubt: 'sliding-scale' });

const sentencePhrases = [
  slidingScale,
  ...datePhrases,
  ...limitPhrases,
  phrase(LIMIT, { doubt: 'unread-limit' }),
  ...dosePhrases,
  // Ahead of routes and times of day, which "nasal congestion" and "morning sickness" would pass for.
  phrase(`(?:${AS_NEEDED}) for ([a-z -]*(?:pain|congestion|sickness|stiffness|dryness|care))`, asNeededFor),
  ...frequencyPhrases,
  ...routePhrases,
  phrase(`(?:${AS_NEEDED})(?:[ ,:]+(?:for )?([a-z][^,]*))?`, asNeededFor),
  phrase(CONDITIONS, { doubt: 'conditional' }),
  phrase(/for ([a-z ]+)$/, (reason = '') =>
    mayConcernTiming(reason) ? null : { indication: reason.slice(0, 400) },
  ),
  phrase(
    /total(?=\))|(?:with|after) food|with (?:a (?:full )?glass of )?water|on an empty stomach|while awake/,
  ),
  phrase(`${VERBS}|to (?:the )?affected areas?|scheduled|slowly|an?|the|of|and|at|on|in|into|by|via|per`),
];

function asNeededFor(indication?: string): Sig[number] {
  if (indication && mayConcernTiming(indication)) return { doubt: 'unread-words', quoted: indication.trim() };
  return { isAsNeeded: true, indication: indication?.trim().slice(0, 400) };
}

function readSentence(sentence: string, drugName: string): Reading {
  // An inhaler is used through the mouth, but its route is not oral.
  const plain = sentence.includes('inhal') ? sentence.replace(/by mouth|oral(ly)?/g, '') : sentence;
  const timed = plain.replace(/\bat \d{4}\b(?:(?:, ?| and )\d{4}\b)*(?! ?(?:m|u|g))/g, (times) =>
    times.replace(/(\d{2})(\d{2}),?/g, '$1:$2 '),
  );
  const { sig, unread } = readPhrases(timed, sentencePhrases);
  const nameWords = new Set(normalise(drugName).match(/[a-z]{3,}/g));
  return { sig, unread: unread.filter((word) => !nameWords.has(word)) };
}

function toSentences(text: string): string[] {
  return normalise(text)
    .split(/[\n;]|\.(?!\d)|\b(?=hold |notify |do not |indications?:)/)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

export interface Remarks {
  /** What holds whatever else is said: daily limits, and reasons for doubt. */
  limits: Sig;
  /** From sentences that were read in full: "At bedtime." */
  details: Sig;
  /** From plain commands that were read in part. They may contradict the order, but add nothing to it. */
  hints: Sig;
  /** A sentence that was read only in part speaks of doses or of time. */
  mayChangeOrder: boolean;
}

const COMMAND = new RegExp(`^(?:${VERBS})\\b`);
const DAILY_LIMIT = new RegExp(`\\b(?:${LIMIT})\\b.{0,80}(?:\\bday\\b|daily|24 ?h)`);
const CHANGE =
  /^(?:then|followed by|thereafter|taper|wean|(?:in|de)crease|reduce|(?:stop|discontinue|start|begin) (?:after|on|in|tomorrow))\b|\b(?:except|days? only|only on)\b/;

/** Reads what stands beside the directions: their later sentences, and notes. */
export function readRemarks(texts: string[], drugName: string): Remarks {
  const remarks: Remarks = { limits: [], details: [], hints: [], mayChangeOrder: false };
  for (const sentence of texts.flatMap(toSentences)) {
    const limits = readPhrases(sentence, [slidingScale, ...limitPhrases]).sig;
    const { sig, unread } = readSentence(sentence, drugName);
    const isPlain = sig.every(({ doubt }) => !doubt);
    remarks.limits.push(...limits);
    if (limits.length === 0 && DAILY_LIMIT.test(sentence)) remarks.limits.push({ doubt: 'unread-limit' });
    if (CHANGE.test(sentence) && sig.every(({ rate }) => !rate))
      remarks.limits.push({ doubt: 'conditional' });
    if (isPlain && unread.length === 0) remarks.details.push(...sig);
    else {
      const isDirection = isPlain && statesDose(sig) && (COMMAND.test(sentence) || /^\d/.test(sentence));
      if (isDirection) remarks.hints.push(...sig);
      remarks.mayChangeOrder ||=
        statesDose(sig) || statesFrequency(sig) || mayConcernTiming(unread.join(' '));
    }
  }
  return remarks;
}

export interface Directions {
  /** One for each step of a taper. None where the text gives no directions. */
  steps: Reading[];
  /** The sentences after the first. */
  remarks: string[];
}

const PACK =
  /(?<![a-z])(vial|bag|syringe|syr|bottle|amp(ule)?|premix|cup|udcup|tube|kit|jar|cassette|diskus|inhaler|urojet)\b|\d ?(mg|mcg|g|gm|meq|units?|ml|%)\W*(\d[\d.]* ?)?[a-z. ]*(tab|cap|supp|patch|packet|neb|ointment|spray|ml\b)/;

const DIRECTS = /\b(tab(let)?s|cap(sule)?s|po|by mouth|orally)\b|\b(iv|im)$/;

/** Some hospitals put the product where the directions belong: "325 mg Tablet". */
export function describesPack(text: string): boolean {
  const words = normalise(text);
  if (words.length > 100 || COMMAND.test(words) || DIRECTS.test(words) || !PACK.test(words)) return false;
  return !statesFrequency(readSentence(words, '').sig);
}

/** "Then stop" adds nothing after a step that states its own duration or count. */
function dropFinalStop(steps: Reading[]): Reading[] {
  const last = steps.at(-1);
  const isStop = last?.sig.length === 0 && /^(stop|discontinue)$/.test(last.unread.join(' '));
  const isPreviousBounded = steps.at(-2)?.sig.some(({ forMinutes, count }) => forMinutes ?? count);
  return isStop && isPreviousBounded ? steps.slice(0, -1) : steps;
}

/** Reads directions in words: "Take 1-2 tablets by mouth every 4 hours as needed for pain". */
export function readDirections(text: string, drugName: string): Directions {
  const [first, ...remarks] = toSentences(text.replace(/[.;\n] ?(?=then\b)/gi, ' '));
  const steps = first?.split(/\b(?:then|followed by)\b/) ?? [];
  return { steps: dropFinalStop(steps.map((step) => readSentence(step, drugName))), remarks };
}
