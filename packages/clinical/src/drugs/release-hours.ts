import type { Ingredient } from './product.ts';

const STATED_HOURS = /(?<![\d.]|q ?)(12|24)[ -]?(?:h|hr|hours?)\b|\b(?:tb|cp)(12|24)\b/i;
const ONCE_DAILY_SUFFIX = /\b(?:xl|cd|xt)\b/i;
/** "SR" means 12 hours only for these. Verapamil SR, for one, is given once a day. */
const TWICE_DAILY_AS_SR = ['bupropion', 'diltiazem'];

/** How long an extended-release drug releases for. Undefined where `drugName` does not say. */
export function readReleaseHours(drugName: string, ingredients: Ingredient[]): number | undefined {
  const [, spelledHours, codedHours] = STATED_HOURS.exec(drugName) ?? [];
  const statedHours = spelledHours ?? codedHours;
  if (statedHours) return Number(statedHours);
  if (ONCE_DAILY_SUFFIX.test(drugName)) return 24;
  const isTwiceDaily =
    /\bsr\b/i.test(drugName) && ingredients.some(({ name }) => TWICE_DAILY_AS_SR.includes(name));
  return isTwiceDaily ? 12 : undefined;
}
