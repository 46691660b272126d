import { type Amount, readAmount } from '@bedside/clinical/amounts';
import { normalisedCodes } from '@bedside/clinical/barcodes';
import {
  type Drug,
  drugOfCodes,
  type DrugTerm,
  emptyEntry,
  type Product,
  type ProductEntry,
  readDrug,
  readProductEntry,
  writeIngredient,
  writeStrength,
} from '@bedside/clinical/drugs';
import type {
  CodeableConcept,
  Medication,
  MedicationIngredient,
  Quantity,
  Ratio,
  Resource,
} from '@medplum/fhirtypes';

export interface MedicationSources {
  terms?: readonly DrugTerm[];
  /** The formulary, which names a drug that comes with codes alone. */
  products?: readonly Product[];
  /** Finds the Medication or Substance that an ingredient refers to. */
  resolve?: (reference: string) => Resource | undefined;
  /** The text of the order's reference, for a Medication that has no name of its own. */
  display?: string;
}

export interface ReadMedication {
  /** Empty where nothing names the drug. */
  name: string;
  drug: Drug;
  /** Its NDCs and GTINs, as the hospital wrote them. */
  codes: string[];
  /** For the formulary. */
  entry: ProductEntry;
}

const PACK_SYSTEM = /ndc|gtin|2\.16\.840\.1\.113883\.6\.69$/i;
const RXNORM_SYSTEM = /rxnorm|2\.16\.840\.1\.113883\.6\.88$/i;
/** Some hospitals send the name as a code or an identifier, of a system that says so. */
const NAME_SYSTEM = /name$/i;
const SEMANTIC_TAG =
  /\s*\((?:product|substance|clinical drug|medicinal product[^)]*|qualifier[^)]*|dose form)\)\s*$/i;

function codesIn(
  { code, identifier = [] }: Pick<Medication, 'code' | 'identifier'>,
  system: RegExp,
): string[] {
  const codings = [
    ...(code?.coding ?? []),
    ...identifier.map((one) => ({ system: one.system, code: one.value })),
  ];
  return [
    ...new Set(codings.flatMap((one) => (one.code && system.test(one.system ?? '') ? [one.code] : []))),
  ];
}

function nameOf(named: Pick<Medication, 'code' | 'identifier'>): string {
  const displays = named.code?.coding?.map(({ display }) => display) ?? [];
  const name = [named.code?.text, ...displays, ...codesIn(named, NAME_SYSTEM)].find((one) => one?.trim());
  return (name ?? '').replace(SEMANTIC_TAG, '').trim();
}

function amountOf({ value, code, unit }: Quantity = {}): Amount | null {
  return value ? (readAmount(value, code ?? '') ?? readAmount(value, unit ?? '')) : null;
}

function writeRatio({ numerator = {}, denominator = {} }: Ratio = {}): string {
  // Epic writes "100 unit/mL" as the numerator, and repeats it as the denominator.
  const [top, bottom] = [numerator, denominator].map(({ value, unit, code }) => `${value} ${unit ?? code}`);
  if (numerator.value && (numerator.unit ?? numerator.code) && top === bottom) return top ?? '';
  const [amount, per] = [amountOf(numerator), amountOf(denominator)];
  return amount && per ? writeStrength({ amount, per }) : '';
}

/** Empty where the item could not be found. */
function itemName(
  ingredient: MedicationIngredient,
  { contained }: Medication,
  { resolve }: MedicationSources,
): string {
  const { reference = '', display = '' } = ingredient.itemReference ?? {};
  const item =
    contained?.find(({ id }) => `#${id}` === reference) ?? (reference ? resolve?.(reference) : undefined);
  const isNamed = item?.resourceType === 'Medication' || item?.resourceType === 'Substance';
  return nameOf(isNamed ? item : { code: ingredient.itemCodeableConcept }) || display;
}

/** A stated strength replaces any in the item's name, which may be the dose. */
function withStrength(
  name: string,
  { strength }: MedicationIngredient,
  { terms }: MedicationSources,
): string {
  const written = writeRatio(strength);
  const { ingredients, isFullyResolved } = readDrug(name, terms);
  return written && isFullyResolved ? `${ingredients.map(writeIngredient).join(' + ')} ${written}` : name;
}

/** Reads a Medication, or the concept that stands for one in an order. */
export function readMedication(
  source: Medication | CodeableConcept,
  sources: MedicationSources = {},
): ReadMedication {
  const medication: Medication =
    'resourceType' in source ? source : { resourceType: 'Medication', code: source };
  const items = (medication.ingredient ?? [])
    .filter(({ isActive }) => isActive !== false)
    .map((ingredient) => ({ ingredient, name: itemName(ingredient, medication, sources) }));
  const itemNames = items.map((item) => item.name);
  const ownName = nameOf(medication) || (sources.display ?? '').trim();
  const name = (ownName || itemNames.filter(Boolean).join(' + ')).slice(0, 300).trim();
  const codes = codesIn(medication, PACK_SYSTEM).filter(
    (code) => code.length <= 100 && normalisedCodes(code).length > 0,
  );
  // A mix has no code, and its items' strengths are those of the stock that it was made from.
  const isMix = !medication.code && items.length > 1;
  const entry: ProductEntry = {
    ...emptyEntry,
    name,
    ingredients: items
      .map((item) => (isMix ? item.name : withStrength(item.name, item.ingredient, sources)))
      .join(' + '),
    // The name's own form stands, where it gives more than "solution".
    form:
      (readDrug(name, sources.terms).form ?? 'liquid') === 'liquid'
        ? nameOf({ code: medication.form }).slice(0, 100)
        : '',
    barcodes: codes,
    rxNormCodes: codesIn(medication, RXNORM_SYSTEM)
      .filter((code) => /^\d{1,20}$/.test(code))
      .slice(0, 200),
  };
  const read = readProductEntry(entry, sources.terms);
  const hasLostItem = itemNames.includes('') && (!ownName || read.ingredients.length < items.length);
  const drug = { ...read, isFullyResolved: read.isFullyResolved && !hasLostItem };
  const coded =
    drug.ingredients.length === 0 &&
    drugOfCodes({ drug, ndcBarcode: codes[0] ?? null }, sources.products ?? []);
  return coded ? { name: name || coded.name, drug: coded.drug, codes, entry } : { name, drug, codes, entry };
}
