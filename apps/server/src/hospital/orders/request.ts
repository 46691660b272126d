import { z } from 'zod';

// The parts of a MedicationRequest that bear on giving a dose. Hospitals leave out what FHIR requires, so
// everything is optional, but a part of the wrong type makes the whole order unreadable.

/** PostgreSQL cannot store a NUL or half of a surrogate pair. */
const words = z
  .string()
  .max(10_000)
  .transform((text) => text.replaceAll('\0', '').toWellFormed().trim());

const wholeNumber = z.int().min(1).max(10_000);
const decimal = z.number().min(0).max(1e11);
const timeUnit = z.enum(['s', 'min', 'h', 'd', 'wk', 'mo', 'a']);
const modifierExtension = z.array(z.unknown());
const coding = z.object({ system: words, code: words, display: words }).partial();
const concept = z.object({ text: words, coding: z.array(coding) }).partial();
const period = z.object({ start: words, end: words }).partial();
const quantity = z.object({ value: decimal, comparator: words, unit: words, code: words }).partial();
const range = z.object({ low: quantity, high: quantity }).partial();
const ratio = z.object({ numerator: quantity, denominator: quantity }).partial();

const repeat = z
  .object({
    boundsPeriod: period,
    boundsDuration: quantity,
    boundsRange: range,
    count: wholeNumber,
    countMax: wholeNumber,
    duration: decimal,
    durationUnit: timeUnit,
    frequency: wholeNumber,
    frequencyMax: wholeNumber,
    period: decimal,
    periodMax: decimal,
    periodUnit: timeUnit,
    dayOfWeek: z.array(z.enum(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'])),
    timeOfDay: z.array(z.iso.time()),
    when: z.array(words),
    offset: z.int().min(0).max(720),
  })
  .partial();

const timing = z
  .object({ modifierExtension, event: z.array(words).max(30), repeat, code: concept })
  .partial();

const doseAndRate = z
  .object({
    type: concept,
    doseQuantity: quantity,
    doseRange: range,
    rateQuantity: quantity,
    rateRange: range,
    rateRatio: ratio,
  })
  .partial();

const dosage = z
  .object({
    modifierExtension,
    sequence: z.int(),
    text: words,
    additionalInstruction: z.array(concept),
    patientInstruction: words,
    timing,
    asNeededBoolean: z.boolean(),
    asNeededCodeableConcept: concept,
    site: concept,
    route: concept,
    method: concept,
    doseAndRate: z.array(doseAndRate).max(30),
    maxDosePerPeriod: ratio,
    maxDosePerAdministration: quantity,
    maxDosePerLifetime: quantity,
  })
  .partial();

/** Enough to tell that a request is not for the ward, even where the rest of it is unreadable. */
export const standingSchema = z.object({
  status: words.catch(''),
  intent: words.catch(''),
  category: z.array(concept).catch([]),
  doNotPerform: z.boolean().catch(false),
  reportedBoolean: z.boolean().catch(false),
  reportedReference: z.unknown().optional(),
});

export const requestSchema = z
  .object({
    status: words,
    intent: words,
    category: z.array(concept),
    doNotPerform: z.boolean(),
    modifierExtension,
    identifier: z.array(z.object({ value: words }).partial()),
    priority: words,
    authoredOn: words,
    note: z.array(z.object({ text: words }).partial()),
    dosageInstruction: z.array(dosage).max(30),
    dispenseRequest: z.object({ validityPeriod: period }).partial(),
  })
  .partial();

export type Standing = z.infer<typeof standingSchema>;
export type Request = z.infer<typeof requestSchema>;
export type Dosage = z.infer<typeof dosage>;
export type DoseAndRate = z.infer<typeof doseAndRate>;
export type Repeat = z.infer<typeof repeat>;
export type Concept = z.infer<typeof concept>;
export type Quantity = z.infer<typeof quantity>;

/** A concept as a person would read it. A bare number is a local code, and says nothing. */
export function spellingOf({ text, coding = [] }: Concept = {}): string | undefined {
  const codes = coding.map(({ code }) => code).filter((code) => !/^\d+$/.test(code ?? ''));
  return [text, ...coding.map(({ display }) => display), ...codes]
    .find(Boolean)
    ?.replace(/( - dosing instruction \w+)?( \((qualifier value|finding|disorder|body structure)\))?$/, '');
}

export function codesOf(coded: Concept | undefined, system: string): string[] {
  return coded?.coding?.flatMap((one) => (one.system === system && one.code) || []) ?? [];
}
