import Big from 'big.js';
import { type Amount, convert } from '../amounts/index.ts';
import { COUNTED_FORMS } from './forms.ts';
import type { Measure } from './measures.ts';
import type { Strength } from './product.ts';

export interface Packaging {
  form: string | null;
  descriptors: readonly string[];
  /** The name says that the drug is in its volume, as "1 g in 250 mL" does. */
  isMixed: boolean;
}

const CONTAINERS = ['vial', 'ampule', 'syringe', 'bag', 'cup', 'nebule', 'packet', 'enema'];
const BY_WEIGHT = /cream|ointment|gel|topical powder/;

/** How many times stronger `a` is than `b`. Null where their units do not convert. */
export function strengthRatio(a: Strength, b: Strength): number | null {
  const amount = convert(a.amount, b.amount.unit);
  const per = convert(a.per, b.per.unit);
  if (amount === null || per === null) return null;
  return (Number(amount) * Number(b.per.value)) / (Number(per) * Number(b.amount.value));
}

/** Sources round: 2.5 mg in 3 mL is also written 0.83 mg/mL. */
export function isAboutOne(ratio: number): boolean {
  return Math.abs(ratio - 1) < 0.01;
}

function isSize({ amounts: [amount], per }: Measure, { form, descriptors }: Packaging): boolean {
  const isWeighed = BY_WEIGHT.test(form ?? '') || form === 'inhaler' || descriptors.includes('tube');
  return !per && (amount?.unit === 'mL' || (amount?.unit === 'g' && isWeighed));
}

function statedSizes(measures: readonly Measure[], packaging: Packaging): Amount[] {
  const sizes = measures.filter((measure) => isSize(measure, packaging)).flatMap(({ amounts }) => amounts);
  return [...new Map(sizes.map((size) => [size.value + size.unit, size])).values()];
}

function onePack({ form, descriptors }: Packaging): Amount | null {
  const unit = COUNTED_FORMS.get(form ?? '') ?? CONTAINERS.find((name) => descriptors.includes(name));
  return unit ? { value: '1', unit } : null;
}

/** What an amount is per when the name does not say. "5,000 units, 10 mL vial" may be per mL or per vial. */
function impliedPer(measures: readonly Measure[], packaging: Packaging): Amount | null {
  const [size, otherSize] = statedSizes(measures, packaging);
  if (size) return packaging.isMixed && !otherSize ? size : null;
  const { form } = packaging;
  if (form === 'inhaler') return { value: '1', unit: 'puff' };
  if (form === 'nasal spray') return { value: '1', unit: 'spray' };
  return onePack(packaging) ?? (form === null || form === 'injection' ? { value: '1', unit: 'each' } : null);
}

function strengthOf(amount: Amount, per: Amount | null, { form }: Packaging): Strength | null {
  if (amount.unit === '%') {
    const unit = BY_WEIGHT.test(form ?? '') || form === 'patch' ? 'g' : 'mL';
    return {
      amount: { value: new Big(amount.value).times(10).toFixed(), unit: 'mg' },
      per: { value: '1', unit },
    };
  }
  if (!per || !/^(hour|day|kg|minute)$/.test(per.unit)) return per && { amount, per };
  if (form !== 'patch') return null;
  const unit = per.unit === 'hour' && per.value === '1' ? `${amount.unit}/h` : amount.unit;
  return { amount: { value: amount.value, unit }, per: { value: '1', unit: 'patch' } };
}

/** A name may state one strength twice, or in two units. Two that contradict each other state none. */
function soleStrength(strengths: readonly Strength[]): Strength | null {
  const [first] = strengths;
  const contradicts = (other: Strength): boolean => !!first && !isAboutOne(strengthRatio(other, first) ?? 1);
  if (!first || strengths.some(contradicts)) return null;
  return strengths.find(({ per }) => per.value !== '1') ?? first;
}

/** One strength for each of `count` ingredients, in the name's order, or else one for them all. */
export function readStrengths(measures: readonly Measure[], count: number, packaging: Packaging): Strength[] {
  const stated = measures.filter((measure) => !isSize(measure, packaging));
  const explicit = stated.filter(({ amounts, per }) => per ?? amounts[0]?.unit === '%');
  // Beside a concentration, a bare amount is the dose or the pack's total.
  const used = count === 1 && explicit.length > 0 ? explicit : stated;
  const strengths = used.flatMap(({ amounts }, at) => {
    const per = used.slice(at).find((measure) => measure.per)?.per ?? impliedPer(measures, packaging);
    return amounts.map((amount) => strengthOf(amount, per, packaging));
  });
  if (!strengths.every((strength) => strength !== null)) return [];
  if (count > 1 && strengths.length === count) return strengths;
  const sole = soleStrength(strengths);
  return sole ? [sole] : [];
}

export function readPackSize(measures: readonly Measure[], packaging: Packaging): Amount | null {
  const pack = onePack(packaging);
  if (COUNTED_FORMS.has(packaging.form ?? '')) return pack;
  const [size, otherSize] = statedSizes(measures, packaging);
  if (size) return otherSize ? null : size;
  const concentrations = measures.filter(
    ({ amounts, per }) => per?.unit === 'mL' || amounts[0]?.unit === '%',
  );
  if (concentrations.length === 0) return pack;
  // "4 mg/2 mL vial" names its contents. "2 mg/mL vial" and "10 mg/5 mL syrup" do not.
  const volumes = concentrations.flatMap(({ amounts, per, start, end }) =>
    per && end - start > amounts.length * 2 + 2 ? [per] : [],
  );
  const isSingleUse = pack !== null || /^(injection|inhalation liquid)$/.test(packaging.form ?? '');
  return (isSingleUse && volumes.sort((a, b) => Number(b.value) - Number(a.value))[0]) || null;
}
