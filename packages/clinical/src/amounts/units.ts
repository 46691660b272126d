import Big from 'big.js';
import type { Amount, Decimal } from './amount.ts';

/** The one spelling first, then UCUM's codes and what wards and pharmacies write. */
const spellings = [
  'g, gm, gram, gramme',
  'mg, milligram, mgm, mg pe, mgpe',
  'mcg, ug, µg, μg, microgram, microg, mcgm',
  'L, liter, litre',
  'mL, milliliter, millilitre, cc, cm3',
  "units, unit, u, unt, iu, international unit, int unit, intl unit, usp'u, usp unit",
  'mEq, milliequivalent',
  'mmol, millimole, mmole',
  'tablet, tab, tbl, caplet, oral tablet',
  'capsule, cap, softgel, oral capsule',
  'patch, ptch, tpatch',
  'puff, inh, inhalation, actuation, actuat, act',
  'spray, spry',
  'drop, drp, gtt, opdrop',
  'suppository, suppositories, supp, sup, recsupp, vagsupp',
  'lozenge, loz, troche, troc',
  'film, strip',
  'enema, enem',
  'application, appl, applic, app, apply',
  'inch, in, in_i',
  'vial, vl, sdv, mdv',
  'ampule, amp, ampul, ampoule',
  'syringe, syr, syrg, syrin',
  'nebule, neb',
  'bag',
  'bottle, btl',
  'cup, udcup, ud cup',
  'packet, pkt, pack, sachet',
  'tube',
  'can',
  'kit',
  'dose',
  'each, ea',
];

const units = new Map(
  spellings.flatMap((line) => {
    const names = line.split(', ');
    return names.map((name) => [name.toLowerCase(), names[0] ?? name] as const);
  }),
);

/** The one spelling of a dose's unit. Null for anything else, rates and per-kilogram units included. */
export function readUnit(text: string): string | null {
  const name = text
    .toLowerCase()
    .replace(/\(e?s\)|[[\]{}.]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const singulars = name.length > 2 ? [name.replace(/s$/, ''), name.replace(/(ch)es$/, '$1')] : [];
  return [name, ...singulars].map((tried) => units.get(tried)).find(Boolean) ?? null;
}

const MILLIONS = /^(?:million|10\*6\.?)\s*(.+)$/i;

/** As `readUnit`, and also for units that scale the value: "2.4 million units". */
export function readAmount(value: Decimal | number, unitText: string): Amount | null {
  const millions = MILLIONS.exec(unitText.trim())?.[1];
  const unit = readUnit(millions ?? unitText);
  if (!unit || !/^\d{1,12}(\.\d{1,20})?$/.test(String(value))) return null;
  const scaled = new Big(value).times(millions ? 1_000_000 : 1);
  return scaled.lt(1e12) ? { value: scaled.toFixed(), unit } : null;
}
