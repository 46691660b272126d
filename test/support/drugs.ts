import { normalisedCodes, readPackCode } from '@bedside/clinical/barcodes';
import { type Product, readDrug } from '@bedside/clinical/drugs';

let made = 0;

/** An invented NDC, different at each call. */
export function anNdc() {
  return `99999-${String(1000 + ++made)}-1`;
}

/** A product as its name reads: `aProduct('Metoprolol tartrate 25 mg tablet')`. */
export function aProduct(name: string, { barcodes = [anNdc()], ...changes }: Partial<Product> = {}): Product {
  const id = `00000000-0000-4000-8000-d${String(++made).padStart(11, '0')}`;
  return {
    ...readDrug(name),
    id,
    name,
    barcodes: barcodes.flatMap(normalisedCodes),
    highAlert: null,
    ...changes,
  };
}

/** What a scanner reads from the GS1 barcode of a pack with this NDC. `expires` is YYMMDD. */
export function packCode(ndc: string, { expires = '391231', lot = 'A17', serial = '' } = {}) {
  const reading = readPackCode(ndc);
  if (reading.kind !== 'pack') throw new Error(`${ndc} is not an NDC`);
  return `01${reading.pack.gtin}17${expires}10${lot}${serial && `\u001d21${serial}`}`;
}
