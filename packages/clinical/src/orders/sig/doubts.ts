import type { Cause } from '../../records/index.ts';

const doubts = {
  malformed: 'The hospital sent this order in a form that cannot be read.',
  'out-of-bounds': 'A number in the order is too large or too small to be right.',
  'unknown-status': 'The hospital does not say whether this is an active order.',
  'unknown-modifier': 'The order carries an extension that may change its meaning.',
  outpatient: 'The order was written for an outpatient visit.',
  'earlier-stay': 'The order was written during an earlier stay.',
  'no-drug': 'The order names no drug.',
  'unknown-drug-code': 'The order gives only a code for its drug, and no formulary product has that code.',
  'medication-missing': 'The drug’s details could not be read from the hospital.',
  'unread-words': 'Part of the directions could not be read.',
  'as-directed': 'The order refers to directions that it does not give.',
  conditional: 'The directions depend on a condition, or change from dose to dose.',
  'sliding-scale': 'This looks like a sliding scale. Its table has to be entered.',
  'patient-controlled': 'This is a patient-controlled pump, and its settings are not in the order.',
  'no-dose': 'The order gives no dose.',
  'zero-dose': 'The dose is zero, or its range starts at zero.',
  'unknown-unit': 'The dose has no unit that can be checked.',
  'odd-range': 'The dose could be a range or the strengths of a combination.',
  'per-area': 'The dose is by body surface area, and has to be worked out.',
  'daily-total': 'The dose is a total for the day, not the amount to give each time.',
  'doses-differ': 'The order gives doses or rates that do not agree.',
  'no-rate': 'The infusion has no rate.',
  'rate-without-amount': 'The order gives a rate and a schedule, but no amount to give each time.',
  'unread-limit': 'The order sets a limit that cannot be checked as it is written.',
  'no-route': 'The order gives no route.',
  'unknown-route': 'The route is not known.',
  'routes-differ': 'The order gives routes that do not agree.',
  'no-frequency': 'The order does not say how often.',
  'unknown-frequency': 'The frequency is not known.',
  'frequencies-differ': 'The order gives timings that do not agree.',
  'frequency-range': 'The order gives a range of frequencies, but is not as needed.',
  'no-times': 'The order does not say on which days or at what times.',
  'unclear-dates': 'It is not clear when the order starts or ends.',
  'unclear-steps': 'The order has several steps, and it is not clear when each applies.',
};
export type Doubt = keyof typeof doubts;

/** Thrown wherever going on would mean guessing. The order then waits for a charge nurse. */
export class Uncertain extends Error {
  readonly doubt: Doubt;
  readonly review: Cause;

  constructor(code: Doubt, quoted?: string) {
    super(code);
    const message = quoted
      ? doubts[code].replace(/\.$/, () => `: “${quoted.slice(0, 100).replace(/\p{Surrogate}/u, '')}”.`)
      : doubts[code];
    this.doubt = code;
    this.review = { code, message };
  }
}

export function attempt<Result>(read: () => Result): Result | Uncertain {
  try {
    return read();
  } catch (error) {
    if (error instanceof Uncertain) return error;
    throw error;
  }
}
