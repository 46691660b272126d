import { readQuantity, type Sig, type Statement } from '@bedside/clinical/orders';
import { DAY_MINUTES } from '@bedside/clinical/time';
import { type Dosage, type DoseAndRate, type Quantity, spellingOf } from './request.ts';
import { toMinutes } from './timing.ts';

function readOne({ value, comparator, unit, code }: Quantity = {}, per = ''): Statement {
  if (value === undefined || comparator) return { doubt: 'no-dose' };
  const exact = String(value);
  const [read, other] = [unit, code]
    .flatMap((spelled) => (spelled ? readQuantity({ low: exact, high: exact, unit: spelled + per }) : []))
    .filter(({ doubt }) => doubt !== 'unknown-unit');
  if (other && JSON.stringify(other) !== JSON.stringify(read)) return { doubt: 'doses-differ' };
  return read ?? { doubt: 'unknown-unit', quoted: unit ?? code };
}

function readRange({ low, high }: { low?: Quantity; high?: Quantity }): Statement {
  const [from, to] = [
    readOne((low?.unit ?? low?.code) ? low : { ...high, value: low?.value }),
    readOne(high),
  ];
  if (from.dose && from.dose.unit === to.dose?.unit && from.dose.isPerKilogram === to.dose.isPerKilogram) {
    return { dose: { ...to.dose, low: from.dose.low } };
  }
  if (from.rate && from.rate.unit === to.rate?.unit) return { rate: { ...to.rate, low: from.rate.low } };
  return [from, to].find(({ doubt }) => doubt) ?? { doubt: 'odd-range' };
}

function readRatio({ numerator, denominator }: NonNullable<DoseAndRate['rateRatio']>): Statement {
  const minutes = toMinutes({ value: 1, ...denominator });
  if (!minutes || numerator?.value === undefined) return { doubt: 'unknown-unit' };
  if (minutes === 1) return readOne(numerator, '/min');
  if (minutes >= DAY_MINUTES) return { doubt: 'daily-total' };
  const hourly = Number(((numerator.value * 60) / minutes).toPrecision(12));
  // A pump cannot be set to a third of a millilitre, and how to round is the prescriber's call.
  return hourly === Number(hourly.toFixed(4))
    ? readOne({ ...numerator, value: hourly }, '/h')
    : { doubt: 'no-rate' };
}

function readEntry({ doseQuantity, doseRange, rateQuantity, rateRange, rateRatio }: DoseAndRate): Sig {
  const doses = [doseQuantity && readOne(doseQuantity), doseRange && readRange(doseRange)];
  const rates = [
    rateQuantity && readOne(rateQuantity),
    rateRange && readRange(rateRange),
    rateRatio && readRatio(rateRatio),
  ];
  if (rates.some((rate) => rate?.dose)) return [{ doubt: 'unknown-unit' }];
  return [...doses, ...rates].filter((read) => read !== undefined);
}

/** Epic repeats a dose as calculated and as an amount of the product. What was ordered comes first. */
function readDoses(entries: DoseAndRate[]): Sig {
  const isOrdered = ({ type }: DoseAndRate): boolean => /^ordered$/i.test(spellingOf(type) ?? 'ordered');
  const ordered = entries.filter(isOrdered).flatMap(readEntry);
  const calculated = entries
    .filter(({ type }) => /^calculated$/i.test(spellingOf(type) ?? ''))
    .flatMap(readEntry);
  if (ordered.length === 0) return calculated.length > 0 ? calculated : entries.flatMap(readEntry);
  return [...ordered, ...calculated.filter(({ doubt }) => !doubt)];
}

function readDailyLimit({ numerator, denominator }: NonNullable<Dosage['maxDosePerPeriod']>): Statement {
  const { dose } = readOne(numerator);
  if (toMinutes(denominator) !== DAY_MINUTES) return { doubt: 'unread-limit' };
  if (/^\{?doses?\}?$/i.test(numerator?.unit ?? numerator?.code ?? ''))
    return { maxDosesPerDay: numerator?.value };
  return dose && !dose.isPerKilogram
    ? { maxPerDay: { value: dose.high, unit: dose.unit } }
    : { doubt: 'unread-limit' };
}

function readDoseLimit(limit: Quantity): Statement {
  const { dose } = readOne(limit);
  return dose && !dose.isPerKilogram
    ? { maxPerDose: { value: dose.high, unit: dose.unit } }
    : { doubt: 'unread-limit' };
}

export function readAmounts(dosage: Dosage): Sig {
  const { doseAndRate = [], maxDosePerPeriod, maxDosePerAdministration, maxDosePerLifetime } = dosage;
  return [
    ...readDoses(doseAndRate),
    maxDosePerPeriod ? readDailyLimit(maxDosePerPeriod) : {},
    maxDosePerAdministration ? readDoseLimit(maxDosePerAdministration) : {},
    maxDosePerLifetime ? { doubt: 'unread-limit' } : {},
  ];
}
