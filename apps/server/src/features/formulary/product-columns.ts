import { normalisedCodes, readPackCode } from '@bedside/clinical/barcodes';
import { productEntrySchema } from '@bedside/clinical/drugs';
import { z } from 'zod';
import { choiceCell, codeCell, type Columns, yesNoCell } from '../../imports/columns.ts';

const { shape } = productEntrySchema;

function listCell(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  const split = (cell: string): string[] =>
    cell
      .replace(/\p{Pd}/gu, '-')
      .split(/[\s,;|]+/)
      .filter(Boolean);
  return codeCell.transform(split).pipe(z.array(item).max(200, 'At most 200 codes'));
}

const isPackCode = (code: string): boolean => readPackCode(code).kind === 'pack';

/** The shortest NDC starts 0002, and so keeps seven digits when it is taken for a number. */
export const lacksZeros = (ndc: string): boolean => /^[1-9]\d{6,8}$/.test(ndc);

const ndcItem = z
  .string()
  .refine(
    (code) => /^0+$/.test(code) || lacksZeros(code) || isPackCode(code),
    'Not a package NDC of 10 or 11 digits',
  );
const gtinItem = z
  .string()
  .regex(/^\d{8,14}$/, 'Not a number of 8 to 14 digits')
  .overwrite((code) => code.padStart(14, '0'))
  .refine(isPackCode, 'Its check digit is wrong');
const anyCodeItem = shape.barcodes.element.refine(
  (code) => normalisedCodes(code).length > 0,
  'Not a sound barcode',
);

export const productColumns = {
  name: {
    headings: [
      'Name',
      'Product name',
      'Drug name',
      'Medication name',
      'Item name',
      'Product',
      'Drug',
      'Medication',
      'Item description',
      'Description',
    ],
    isRequired: true,
    cell: shape.name,
  },
  ndcs: {
    headings: ['NDC', 'NDCs', 'NDC code', 'NDC number', 'NDC 11', 'NDC 10', 'Package NDC'],
    cell: listCell(ndcItem),
  },
  gtins: { headings: ['GTIN', 'UPC', 'EAN'], cell: listCell(gtinItem) },
  otherCodes: { headings: ['Barcode', 'Barcodes'], cell: listCell(anyCodeItem) },
  ingredients: {
    headings: [
      'Ingredients',
      'Ingredient',
      'Active ingredients',
      'Active ingredient',
      'Generic name',
      'Generic',
    ],
    cell: shape.ingredients,
  },
  strength: {
    headings: ['Strength', 'Concentration'],
    cell: shape.strength
      .max(70, 'At most 70 characters')
      .refine((cell) => !/\dE[-+]?\d/i.test(cell), 'Write the number out in full'),
  },
  strengthUnit: {
    headings: ['Strength unit', 'Strength units'],
    cell: z.string().max(20, 'At most 20 characters'),
  },
  form: { headings: ['Form', 'Dosage form', 'Dose form'], cell: shape.form },
  release: {
    headings: ['Release'],
    cell: choiceCell([
      ['', ['immediate', 'immediate release', 'IR']],
      ['extended', ['extended', 'extended release', 'sustained', 'ER', 'XR', 'XL', 'SR', 'CR']],
      ['delayed', ['delayed', 'delayed release', 'enteric coated', 'DR', 'EC']],
    ]),
  },
  packSize: { headings: ['Pack size', 'Package size', 'Volume'], cell: shape.packSize },
  rxNormCodes: {
    headings: ['RxNorm', 'RxNorm code', 'RxCUI'],
    cell: listCell(z.string().regex(/^\d{1,20}$/, 'Not an RxNorm code')),
  },
  highAlert: { headings: ['High alert'], cell: yesNoCell },
} satisfies Columns;
