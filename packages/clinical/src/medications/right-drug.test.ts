import { expect, test } from 'vitest';
import { ofDrug, tryDose } from '../../../../test/support/doses.ts';
import { aProduct } from '../../../../test/support/drugs.ts';
import { anOrder } from '../../../../test/support/orders.ts';
import { aPatient } from '../../../../test/support/samples.ts';

test('an allergen that only the scanned product names is a hard stop', () => {
  const order = anOrder(ofDrug('study drug 500 mg capsule', '500 mg'));
  const products = [aProduct('amoxicillin 500 mg capsule', { barcodes: [order.ndcBarcode] })];
  const patient = aPatient({
    allergies: [{ substance: 'penicillin', category: 'medication', reaction: null }],
  });
  expect(tryDose(order, { products, patient }).findings).toContainEqual({
    code: 'allergy',
    what: 'penicillin',
  });
});

test.for([
  ['0.05', '2 mg', ['other-concentration']],
  ['0.049', '1.96 mg', ['other-concentration', 'too-concentrated']],
])('drawing %s mL for %s from a stronger vial than ordered finds %j', ([, dose, expected]) => {
  const order = anOrder(ofDrug('gentamicin 10 mg/mL 2 mL vial', dose, { routes: ['intravenous'] }));
  const vial = aProduct('gentamicin 40 mg/mL 2 mL vial');
  const { findings } = tryDose(order, { products: [vial] }, { codes: vial.barcodes });
  expect(findings.map(({ code }) => code)).toEqual(expected);
});
