import { tallBrands } from './table/aliases.ts';
import { writtenNames } from './vocabulary.ts';

const spellings = new Map(
  [...writtenNames.flatMap((name) => name.split(' ')), ...tallBrands]
    .filter((word) => word !== word.toLowerCase())
    .map((word) => [word.toLowerCase(), word]),
);

/** Writes look-alike names with the letters that tell them apart in capitals: hydrOXYzine, hydrALAZINE. */
export function tallMan(name: string): string {
  return name.replace(/[a-z]+/gi, (word) => spellings.get(word.toLowerCase()) ?? word);
}
