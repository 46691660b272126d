import { emptyEntry, type ProductEntry } from '@bedside/clinical/drugs';
import {
  addDrugTerm,
  addProduct,
  changeProduct,
  getFormulary,
  getProduct,
  getUnknownBarcodes,
  getUnreadNames,
  importProducts,
  removeDrugTerm,
  retireProduct,
  reviewBarcode,
} from '@bedside/contract/formulary';
import { describe, expect } from 'vitest';
import type { Who } from '../../../../../test/stand-ins/invented-facility.ts';
import { packCode } from '../../../../../test/support/drugs.ts';
import { test } from '../../../../../test/support/server-test.ts';
import type { Ward } from '../../../../../test/support/ward.ts';
import { saveProducts } from './store.ts';

const NDC = '12345-6789-0';
const CODE = '1234567890';
const ASPIRIN = 'Aspirin 81 mg tablet';

const anEntry = (name: string, ...barcodes: string[]) => ({ ...emptyEntry, name, barcodes });
const formularyOf = (ward: Ward, since = 0) => ward.as('nurse').call(getFormulary, { since });
const fromHospital = (ward: Ward, ...entries: ProductEntry[]) =>
  ward.run((ctx) => saveProducts(ctx, ward.facility.id, entries));
const importFile = (ward: Ward, csv: string, isDryRun = false) =>
  ward.as('charge').call(importProducts, { base64: btoa(csv), isDryRun });
const scanUnknown = (ward: Ward, who: Who, code: string) =>
  ward
    .as(who)
    .record(null, 'mismatch', { check: 'drug', cause: 'unknown-code', scan: { method: 'scanner', code } });

async function barcodesByName(ward: Ward) {
  return Object.fromEntries((await formularyOf(ward)).products.map(({ name, barcodes }) => [name, barcodes]));
}

describe('products', () => {
  test("the hospital's are added once, even by two reads at once, and never replace the pharmacy's", async ({
    ward,
  }) => {
    await Promise.all([1, 2].map(() => fromHospital(ward, anEntry('Aspirin', NDC))));
    await fromHospital(ward, anEntry(ASPIRIN, '12345678900'), anEntry('Morphine'));
    expect(await formularyOf(ward)).toMatchObject({
      version: 2,
      products: [{ name: ASPIRIN, barcodes: [CODE] }],
    });

    await importFile(ward, `Name,NDC\nAspirin chewable,${NDC}`);
    await fromHospital(ward, anEntry(ASPIRIN, NDC));
    expect(await barcodesByName(ward)).toEqual({ 'Aspirin chewable': [CODE] });
  });

  test('a change is checked against the version that was seen, and phones get only what changed', async ({
    ward,
  }) => {
    const { call } = ward.as('admin');
    await call(addProduct, { entry: anEntry(ASPIRIN, NDC) });
    const [{ id: productId }] = (await formularyOf(ward)).products;
    await call(addProduct, { entry: anEntry('Warfarin 5 mg tablet') });
    const { version, entry } = await call(getProduct, { productId });

    await call(changeProduct, { productId, version, entry: { ...entry, highAlert: true } });
    expect((await formularyOf(ward, 2)).products).toMatchObject([{ id: productId, highAlert: true }]);
    await expect(call(retireProduct, { productId, version })).rejects.toMatchObject({ code: 'conflict' });
    await call(retireProduct, { productId, version: 3 });
    expect(await formularyOf(ward, 3)).toMatchObject({ products: [], retiredIds: [productId] });
  });

  test('a barcode belongs to one product, must be sound, and is not for nurses to add', async ({ ward }) => {
    await fromHospital(ward, anEntry(ASPIRIN, NDC));
    const add = (who: Who, code: string) =>
      ward.as(who).call(addProduct, { entry: anEntry('Warfarin', code) });
    await expect(add('charge', packCode(NDC))).rejects.toThrow(`already belongs to ${ASPIRIN}`);
    await expect(add('charge', '312345678907')).rejects.toThrow('not a sound barcode');
    await expect(add('nurse', 'RX-1')).rejects.toMatchObject({ code: 'not-permitted' });
  });
});

describe("a pharmacy's file", () => {
  const file = `Formulary, January

Drug;Strength;Dosage form;NDC;High alert
Metoprolol tartrate;25 mg;tablet;12345-6789-0;
Metoprolol tartrate;25 mg;tablet;904053061;
Zorbitol;5 mg;tablet;99999-0001-1;yes`;

  test('is previewed without a change, then imported with several barcodes to a product', async ({
    ward,
  }) => {
    expect(await importFile(ward, file, true)).toMatchObject({
      isImported: false,
      added: 2,
      warnings: [
        { row: 5, message: expect.stringContaining('lost its leading zeros') },
        { row: 6, message: expect.stringContaining('"zorbitol" is not recognised') },
      ],
    });
    expect(await barcodesByName(ward)).toEqual({});

    await importFile(ward, file);
    expect(await barcodesByName(ward)).toEqual({
      'Metoprolol tartrate 25 mg tablet': [CODE, '0904053061'],
      'Zorbitol 5 mg tablet': ['9999900011'],
    });
    expect(await importFile(ward, file)).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  });

  test('with any error changes nothing', async ({ ward }) => {
    const { isImported, errors } = await importFile(
      ward,
      `${file}\nWarfarin;;;1.23E+10\nDigoxin;;;12345678900\nTotal: 5`,
    );
    expect([isImported, errors.map(({ row }) => row)]).toEqual([false, [7, 8, 9]]);
    expect(await barcodesByName(ward)).toEqual({});
  });

  test('moves a barcode that another product had, and says so', async ({ ward }) => {
    await fromHospital(ward, anEntry(ASPIRIN, NDC, 'RX-1'));
    const { warnings } = await importFile(ward, `Name,UPC\nAspirin 325 mg tablet,312345678906`);
    expect(warnings).toEqual([{ row: 2, message: `The barcode ${CODE} moves here from ${ASPIRIN}.` }]);
    expect(await barcodesByName(ward)).toEqual({ [ASPIRIN]: ['RX-1'], 'Aspirin 325 mg tablet': [CODE] });
  });
});

describe('unknown barcodes', () => {
  test('packs of one product are listed once, until the barcode is approved', async ({ ward }) => {
    await fromHospital(ward, anEntry(ASPIRIN));
    const [{ id: productId }] = (await formularyOf(ward)).products;
    await scanUnknown(ward, 'nurse', packCode(NDC, { serial: '1' }));
    await scanUnknown(ward, 'nurse', '312345678906');
    const { call } = ward.as('charge');
    expect(await call(getUnknownBarcodes, {})).toMatchObject([{ code: CODE, scans: 2, isOwn: false }]);

    await call(reviewBarcode, { code: CODE, productId });
    expect([await call(getUnknownBarcodes, {}), await barcodesByName(ward)]).toEqual([
      [],
      { [ASPIRIN]: [CODE] },
    ]);
    expect(await ward.auditTrail()).toContainEqual(expect.objectContaining({ action: 'approve-barcode' }));
  });

  test('nobody approves a barcode that they scanned, by review, form or file, or after dismissing it', async ({
    ward,
  }) => {
    await fromHospital(ward, anEntry(ASPIRIN));
    const [{ id: productId }] = (await formularyOf(ward)).products;
    await scanUnknown(ward, 'charge', packCode(NDC));
    const { call } = ward.as('charge');
    await call(reviewBarcode, { code: CODE, productId: null });
    expect(await call(getUnknownBarcodes, {})).toEqual([]);

    await expect(call(reviewBarcode, { code: CODE, productId })).rejects.toThrow('someone else must approve');
    await expect(call(addProduct, { entry: anEntry('Warfarin', NDC) })).rejects.toThrow(
      'someone else must approve',
    );
    expect((await importFile(ward, `Name,NDC\nWarfarin,${NDC}`)).isImported).toBe(false);
    await ward.as('admin').call(reviewBarcode, { code: CODE, productId });
    expect(await barcodesByName(ward)).toEqual({ [ASPIRIN]: [CODE] });
  });
});

describe("a facility's own names", () => {
  test("an allergy's spelling is listed for that unit's charge nurse until it is explained", async ({
    ward,
  }) => {
    const patient = await ward.admit();
    await ward
      .as('nurse')
      .record(patient, 'allergy', { substance: 'Penicilin (rash)', category: 'medication', reaction: null });
    const unread = (who: Who) => ward.as(who).call(getUnreadNames, {});
    expect(await unread('charge')).toEqual([
      { kind: 'allergy', spelling: 'penicilin', text: 'Penicilin (rash)' },
    ]);
    expect([await unread('maternityCharge'), await unread('admin')]).toEqual([[], []]);

    const term = { kind: 'spelling' as const, name: 'penicilin', means: ['penicillins'] };
    await ward.as('charge').call(addDrugTerm, { term });
    expect([await unread('charge'), (await formularyOf(ward)).terms]).toEqual([[], [term]]);
  });

  test('stored products are read again when an ingredient is added or removed', async ({ ward }) => {
    await fromHospital(ward, anEntry('Temocillin 1 g vial', NDC));
    const { call } = ward.as('admin');
    await call(addDrugTerm, { term: { kind: 'ingredient', name: 'Temocillin', classes: ['penicillins'] } });
    expect((await formularyOf(ward, 1)).products).toMatchObject([{ ingredients: [{ name: 'temocillin' }] }]);
    await call(removeDrugTerm, { name: 'temocillin' });
    expect((await formularyOf(ward, 2)).products).toMatchObject([{ isFullyResolved: false }]);
  });

  test('a built-in name cannot be given another meaning, nor a name one that does not exist', async ({
    ward,
  }) => {
    const add = (name: string, ...means: string[]) =>
      ward.as('charge').call(addDrugTerm, { term: { kind: 'spelling', name, means } });
    await expect(add('PCN')).rejects.toThrow('has a meaning already');
    await expect(add('Zorbex', 'zorbitol')).rejects.toThrow('not a known ingredient or class');
  });
});
