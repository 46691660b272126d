import Big from 'big.js';
import { z } from 'zod';
import { text } from '../fields/index.ts';

/** An exact decimal, kept as text so that no dose ever passes through a binary fraction. */
export const decimalSchema = z.string().regex(/^\d{1,12}(\.\d{1,20})?$/, 'Not a decimal number');
export type Decimal = string;

/**
 * `unit` is in its one spelling: g, mg, mcg, L, mL, units, mEq, mmol, or a countable thing in the
 * singular (tablet, capsule, patch, puff, drop, vial).
 */
export const amountSchema = z.object({ value: decimalSchema, unit: text(40) });
export type Amount = z.infer<typeof amountSchema>;

export const amountRangeSchema = z.object({ low: decimalSchema, high: decimalSchema, unit: text(40) });
export type AmountRange = z.infer<typeof amountRangeSchema>;

const scales = new Map([
  ['g', { dimension: 'mass', size: '1000000' }],
  ['mg', { dimension: 'mass', size: '1000' }],
  ['mcg', { dimension: 'mass', size: '1' }],
  ['L', { dimension: 'volume', size: '1000' }],
  ['mL', { dimension: 'volume', size: '1' }],
]);

/** Mass converts to mass and volume to volume. Anything else needs a product's strength, so it gives null. */
export function convert(amount: Amount, unit: string): Decimal | null {
  if (amount.unit === unit) return amount.value;
  const from = scales.get(amount.unit);
  const to = scales.get(unit);
  if (!from || from.dimension !== to?.dimension) return null;
  return new Big(amount.value).times(from.size).div(to.size).toFixed();
}

/** 5 and never 5.0, 0.5 and never .5, 5,000 and never 5000: the forms that are least often misread. */
export function writeDecimal(value: Decimal | number): string {
  const [whole = '', fraction] = new Big(value).toFixed().split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

export type TypedDecimal = { value: Decimal } | { problem: 'empty' | 'comma' | 'not-a-number' };

/** A comma is a decimal point on some keypads and a thousands mark on others, so it is never guessed at. */
export function readTypedDecimal(typed: string): TypedDecimal {
  const digits = typed.trim();
  if (digits === '') return { problem: 'empty' };
  if (/^[\d.]*,[\d.,]*$/.test(digits)) return { problem: 'comma' };
  if (!/^(\d{1,12}(\.\d{0,8})?|\.\d{1,8})$/.test(digits)) return { problem: 'not-a-number' };
  return { value: new Big(digits).toFixed() };
}
