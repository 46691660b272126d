import { codesMatch, findProduct, isPackExpired, readPackCode } from '../barcodes/index.ts';
import {
  checkAllergies,
  compareDrugs,
  type Drug,
  hasKnownStrength,
  isHighAlert,
  type Product,
} from '../drugs/index.ts';
import { plainCode } from '../identification/index.ts';
import type { MedOrder } from '../orders/index.ts';
import { allergyList } from '../patients/index.ts';
import type { Finding } from './findings.ts';
import type { Pack } from './pack-arithmetic.ts';
import type { Situation } from './situation.ts';

/** A scanned code with all that it says by itself, before it is held against any order. */
export interface Scanned {
  code: string;
  reading: ReturnType<typeof readPackCode>;
  product: Product | undefined;
}

export interface MatchedPack extends Pack, Scanned {
  isOtherConcentration: boolean;
}

export function lookUpCode(code: string, { chart, formulary }: Situation): Scanned {
  const product = findProduct(code, chart.products) ?? findProduct(code, formulary.products);
  return { code, reading: readPackCode(code), product };
}

export function isLabelOf({ labelCodes }: MedOrder, code: string): boolean {
  return labelCodes.includes(plainCode(code));
}

export function isOwnCodeOf({ ndcBarcode }: MedOrder, code: string): boolean {
  return ndcBarcode !== null && codesMatch(code, ndcBarcode);
}

/** True where an order names one drug and carries the code of a product with none of its ingredients. */
function areUnrelated(ordered: Drug, product: Drug): boolean {
  const listNames = ({ ingredients, diluents = [] }: Drug): string[] =>
    // The first word, so that "insulin" relates to "insulin lispro".
    [...ingredients, ...diluents].map(({ name }) => name.replace(/ .*/, ''));
  const [orderedNames, productNames] = [listNames(ordered), listNames(product)];
  const areResolved = [ordered, product].every((drug) => drug.isFullyResolved && drug.ingredients.length > 0);
  return areResolved && !orderedNames.some((name) => productNames.includes(name));
}

/** An order that names its product only by a code takes its strength from the formulary. */
export function orderedDrug({ drug, ndcBarcode }: MedOrder, products: Product[]): Drug {
  const own = hasKnownStrength(drug) || ndcBarcode === null ? undefined : findProduct(ndcBarcode, products);
  return own && hasKnownStrength(own) && !areUnrelated(drug, own) ? own : drug;
}

/** Null unless the code is the order's own, its pharmacy label, or an equivalent product's. */
export function matchPack(scanned: Scanned, order: MedOrder, { chart }: Situation): MatchedPack | null {
  const { code, product } = scanned;
  const pack = { ...scanned, drug: order.drug, isOtherConcentration: false };
  if (isLabelOf(order, code)) return { ...pack, isMadeUp: true };
  if (product && areUnrelated(order.drug, product)) return null;
  const comparison = product && compareDrugs(orderedDrug(order, chart.products), product, order.routes);
  const difference = comparison?.result === 'different' ? comparison.why : null;
  const isOtherConcentration = comparison?.result === 'other-concentration' || difference === 'concentration';
  if (isOwnCodeOf(order, code)) {
    const drug =
      product && (hasKnownStrength(product) || !hasKnownStrength(order.drug)) ? product : order.drug;
    return { ...pack, drug, isOrderedProduct: true, isOtherConcentration };
  }
  return product && !difference ? { ...pack, drug: product, isOtherConcentration } : null;
}

/** Why a code that fills no order is stopped. */
export function strayPack({
  reading,
  product,
}: Scanned): Finding<'unreadable' | 'unknown-code' | 'other-drug'> {
  if (product) return { code: 'other-drug', what: product.name };
  return { code: reading.kind === 'damaged' ? 'unreadable' : 'unknown-code' };
}

export function checkPacks(packs: MatchedPack[], { now, zone }: Situation): Finding[] {
  const coded = packs.flatMap(({ reading }) => (reading.kind === 'pack' ? [reading.pack] : []));
  const expired = coded.find((pack) => isPackExpired(pack, now, zone));
  const serials = coded.flatMap(({ gtin, serial }) => (serial === null ? [] : [`${gtin}/${serial}`]));
  const other = packs.find(({ isOtherConcentration }) => isOtherConcentration);
  const findings: Finding[] = [];
  if (expired) findings.push({ code: 'expired', day: expired.expires ?? undefined });
  if (new Set(serials).size < serials.length) findings.push({ code: 'same-pack' });
  if (other) findings.push({ code: 'other-concentration', what: other.product?.name });
  return findings;
}

const allergyCodes = [
  ['stop', 'allergy'],
  ['caution', 'related-allergy'],
  ['unchecked', 'allergy-unchecked'],
] as const;

/** Both the ordered drug and whatever was scanned for it. */
export function checkDrugAllergies(
  order: Pick<MedOrder, 'drugName' | 'drug'>,
  packs: Scanned[],
  { chart, formulary }: Situation,
): Finding[] {
  const scanned = packs.flatMap(({ product }) => (product ? [{ name: product.name, drug: product }] : []));
  const drugs = [{ name: order.drugName, drug: order.drug }, ...scanned];
  const { findings } = checkAllergies(allergyList(chart.patient, chart.records), drugs, formulary.terms);
  return allergyCodes.flatMap(([result, code]) => {
    const found = findings.filter((finding) => finding.result === result);
    const allergies = new Set(found.flatMap(({ allergy }) => allergy ?? []));
    return found.length > 0 ? [{ code, what: [...allergies].join(', ') }] : [];
  });
}

/** The formulary can lift the flag that a drug's class gives it, but not one set for this very order. */
export function needsWitness(
  order: MedOrder,
  packs: Scanned[],
  { formulary: { terms } }: Situation,
): boolean {
  const isListed = (drug: Drug): boolean => isHighAlert({ ...drug, routes: order.routes }, terms);
  const isByClass = isListed(order.drug);
  if (packs.length === 0 || (order.highAlert && !isByClass)) return order.highAlert || isByClass;
  return packs.some(({ product }) => product?.highAlert ?? (isByClass || isListed(product ?? order.drug)));
}
