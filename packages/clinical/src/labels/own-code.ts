import type { Id } from '../fields/index.ts';
import { plainCode } from '../identification/index.ts';

const prefixes = { band: 'PT', milk: 'BM', specimen: 'SP' };
type CodedThing = keyof typeof prefixes;

/** A code that a phone can make without a network: the last 48 random bits of the thing's id. */
export function ownCode(thing: CodedThing, id: Id): string {
  return `${prefixes[thing]}-${id.slice(-12).toUpperCase()}`;
}

export function isOwnCode(thing: CodedThing, scanned: string): boolean {
  return /^([A-Z]{2})-[0-9A-F]{12}(-\d+)?$/.exec(plainCode(scanned))?.[1] === prefixes[thing];
}
