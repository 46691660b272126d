import { checkDigit } from '@bedside/clinical/barcodes';
import type { Medication } from '@medplum/fhirtypes';

/** What the invented pharmacy stocks. A product's place in this list gives it its invented NDC. */
export const stock = {
  metoprolol: 'metoprolol tartrate 25 mg tablet',
  lisinopril: 'lisinopril 10 mg tablet',
  atorvastatin: 'atorvastatin 40 mg tablet',
  aspirin: 'aspirin 81 mg tablet',
  furosemide: 'furosemide 40 mg tablet',
  acetaminophen: 'acetaminophen 325 mg tablet',
  zosyn: 'Zosyn (piperacillin-tazobactam) 3.375 g injection, vial',
  cefazolin: 'cefazolin 1 g injection, vial',
  pantoprazole: 'pantoprazole 40 mg delayed-release tablet',
  heparin: 'heparin 10,000 units/mL injection, 1 mL vial',
  oxycodone: 'oxycodone 5 mg tablet',
  saline: 'sodium chloride 0.9% injection, 1,000 mL bag',
  lispro: 'insulin lispro 100 units/mL injection, 3 mL vial',
  nicotine: 'nicotine 21 mg patch',
  digoxin: 'digoxin 125 mcg tablet',
  gentamicin: 'gentamicin 40 mg/mL injection, 20 mL vial',
  ibuprofen: 'ibuprofen 600 mg tablet',
  docusate: 'docusate sodium 100 mg capsule',
  phytonadione: 'phytonadione 1 mg/0.5 mL injection, 0.5 mL syringe',
  metformin: 'metformin 500 mg tablet',
  metoprololExtended: 'metoprolol succinate 25 mg extended-release tablet',
};
export type StockKey = keyof typeof stock;

function ndcOf(key: StockKey): string {
  return `99901-${101 + Object.keys(stock).indexOf(key)}-01`;
}

export function gtinOf(key: StockKey): string {
  const digits = `003${ndcOf(key).replaceAll('-', '')}`;
  return `${digits}${checkDigit(digits)}`;
}

export const medications = (Object.keys(stock) as StockKey[]).map((key): Medication => ({
  resourceType: 'Medication',
  id: key,
  code: { text: stock[key], coding: [{ system: 'http://hl7.org/fhir/sid/ndc', code: ndcOf(key) }] },
}));
