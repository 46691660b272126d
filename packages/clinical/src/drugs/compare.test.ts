import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aProduct } from '../../../../test/support/drugs.ts';
import { compareDrugs, knownNames, productsFor, readDrug, searchProducts } from './index.ts';

function verdict(ordered: string, held: string, routes?: string[]) {
  const comparison = compareDrugs(readDrug(ordered), readDrug(held), routes);
  return comparison.result === 'different' ? comparison.why : comparison.result;
}

test.each([
  ['Tylenol 650 mg', 'Acetaminophen 325 mg tablet', 'same'],
  ['Protonix 40 mg tablet', 'Pantoprazole sodium 40 mg DR tablet', 'same'],
  ['Ondansetron 4 mg/2 mL vial', 'Ondansetron HCl 2 mg/mL injection', 'same'],
  ['Zosyn 4.5 g', 'Piperacillin-tazobactam 4.5 g vial', 'same'],
  ['Heparin flush 10 units/mL', 'Heparin 10 units/mL 5 mL syringe', 'same'],
  ['LR', "Lactated Ringer's 1000 mL", 'same'],
  ['Morphine 2 mg/mL injection', 'Morphine 10 mg/mL vial', 'other-concentration'],
  ['Heparin 5,000 units/mL', 'Heparin 10,000 units/mL vial', 'other-concentration'],
  ['Heparin flush 10 units/mL', 'Heparin 10,000 units/mL vial', 'concentration'],
  ['Heparin flush 10 units/mL', 'Heparin 10,000 units vial', 'concentration'],
  ['Heparin flush', 'Heparin 5,000 units/mL vial', 'concentration'],
  ['Heparin', 'Heparin lock flush 100 units/mL syringe', 'concentration'],
  ['Insulin regular', 'Humulin R U-500 vial', 'concentration'],
  ['Sodium chloride', 'Sodium chloride 4 mEq/mL vial', 'concentration'],
  ['D5W', 'Dextrose 50% syringe', 'concentration'],
  ['KCl 20 mEq/100 mL bag', 'Potassium chloride 2 mEq/mL vial', 'concentration'],
  ['Timolol 0.25% ophthalmic solution', 'Timolol 0.5% eye drops', 'concentration'],
  ['Metoprolol tartrate 25 mg tablet', 'Metoprolol succinate ER 25 mg tablet', 'salt'],
  ['Bupropion SR 150 mg tablet', 'Bupropion XL 150 mg tablet', 'release'],
  ['Diltiazem 12 hr ER 120 mg capsule', 'Cardizem CD 120 mg capsule', 'release'],
  ['Wellbutrin XL 150 mg tablet', '24 HR bupropion 150 mg extended release tablet', 'same'],
  ['Toprol XL 25 mg tablet', 'Metoprolol succinate SR 25 mg tablet', 'same'],
  ['Amphotericin B', 'AmBisome 50 mg vial', 'salt'],
  ['Liposomal doxorubicin', 'Doxorubicin 2 mg/mL vial', 'salt'],
  ['Haloperidol injection', 'Haloperidol decanoate 50 mg/mL vial', 'salt'],
  ['Penicillin G', 'Bicillin L-A 600,000 units/mL syringe', 'salt'],
  ['Metoprolol 25 mg', 'Metoprolol succinate 25 mg tablet', 'release'],
  ['Oxycodone 10 mg', 'OxyContin 10 mg tablet', 'release'],
  ['Diltiazem 120 mg', 'Diltiazem 120 mg 24 hr capsule', 'release'],
  ['Humalog', 'Humulin R 100 units/mL vial', 'ingredients'],
  ['Novolog', 'Novolog Mix 70/30 100 units/mL vial', 'ingredients'],
  ['Humalog Mix 75/25', 'Humalog Mix 50/50 100 units/mL vial', 'ingredients'],
  ['Insulin', 'Lantus 100 units/mL vial', 'ingredients'],
  ['Oxycodone 5 mg', 'Percocet 5-325 mg tablet', 'ingredients'],
  ['KCl 20 mEq in NS 1000 mL', 'KCl 20 mEq in D5W 1000 mL', 'ingredients'],
  ['Percocet 5/325', 'Oxycodone-acetaminophen 10-325 mg tablet', 'proportions'],
  ['Ofloxacin eye drops', 'Ofloxacin 0.3% otic solution', 'form'],
  ['Erythromycin ophthalmic ointment', 'Erythromycin 0.5% ointment', 'form'],
  ['Morphine injection', 'Morphine 2 mg/mL solution', 'form'],
  ['Lisinopril 10 mg', 'Lisinopril tablet', 'strength-unknown'],
  ['Acetaminophen', 'Tylenol Sinus 325 mg tablet', 'unresolved'],
  ['Zorbitol', 'Zorbitol 5 mg tablet', 'unresolved'],
])('%s ordered, %s scanned: %s', (ordered, held, expected) => {
  expect(verdict(ordered, held)).toBe(expected);
});

test('the route decides the form where the name gives none', () => {
  const packs = [
    'Furosemide 40 mg tablet',
    'Furosemide 10 mg/mL oral solution',
    'Furosemide 10 mg/mL vial',
    'Furosemide 40 mg',
  ];
  expect(packs.map((pack) => verdict('Lasix', pack, ['intravenous']))).toEqual([
    'form',
    'form',
    'same',
    'form',
  ]);
  expect(packs.map((pack) => verdict('Lasix', pack, ['oral']))).toEqual(['same', 'same', 'form', 'form']);
});

test.each([
  ['Nystatin', 'Nystatin 100,000 units/mL oral suspension', 'oromucosal'],
  ['Alteplase', 'Alteplase 2 mg vial', 'intracatheter'],
  ['Lidocaine', 'Lidocaine 1% injection', 'infiltration'],
])('an order for %s is filled by %s where its route is %s', (ordered, held, route) => {
  expect(verdict(ordered, held, [route])).toBe('same');
});

test('a tablet passes for its own ingredient and for no other', () => {
  const ingredient = fc.constantFrom(...knownNames().ingredients);
  return fc.assert(
    fc.property(ingredient, ingredient, (a, b) => {
      expect(verdict(a, `${a} 5 mg tablet`)).toBe('same');
      expect(verdict(a, `${b} 5 mg tablet`)).toBe(a === b ? 'same' : 'ingredients');
    }),
  );
});

test('an order finds its products by NDC, by RxNorm code or by name, and a search by brand or barcode', () => {
  const products = [
    aProduct('Zorbitol', { barcodes: ['12345-6789-0'] }),
    aProduct('Metformin 500 mg tablet', { rxNormCodes: ['861007'] }),
    aProduct('Furosemide 40 mg tablet'),
    aProduct('Aspirin 81 mg tablet'),
  ];
  const orders = [
    { drug: readDrug(''), ndcBarcode: '12345678900' },
    { drug: { ...readDrug(''), rxNormCodes: ['861007'] }, ndcBarcode: null },
    { drug: readDrug('Lasix'), ndcBarcode: null },
  ];
  expect(productsFor(orders, products)).toEqual(products.slice(0, 3));
  const found = ['312345678906', 'metf 500', 'lasix'].flatMap((query) =>
    searchProducts(query, { products, terms: [] }),
  );
  expect(found).toEqual(products.slice(0, 3));
});
