import { describe, expect, test } from 'vitest';
import { aDose, aSituation, doseOf, ofDrug, packOf, tryDose } from '../../../../test/support/doses.ts';
import { aProduct, packCode } from '../../../../test/support/drugs.ts';
import { anOrder, aPhase } from '../../../../test/support/orders.ts';
import { aPatient, aRecord, NOW } from '../../../../test/support/samples.ts';
import { addHours, addMinutes } from '../time/index.ts';
import { attest, checkFreshness, doseBody, sevenRights, stateOfRight, witnessSubject } from './index.ts';

const found = (...tried: Parameters<typeof tryDose>) => tryDose(...tried).findings.map(({ code }) => code);
const scanning = (order, product) => found(order, { products: [product] }, { codes: product.barcodes });
const allergicTo = (substance) => ({
  patient: aPatient({ allergies: [{ substance, category: 'medication', reaction: null }] }),
});
const vitals = (body, minutesAgo = 5) => ({
  records: [aRecord('vitals', body, { occurredAt: addMinutes(NOW, -minutesAgo) })],
});
const iv = { routes: ['intravenous'] };

describe('right drug', () => {
  test.for(['12345-6789-0', '12345678900'])(
    'an order for NDC %s matches its UPC-A, EAN-13 and GS1 codes',
    (ndcBarcode) => {
      for (const code of ['312345678906', '0312345678906', '0100312345678906']) {
        expect(found(anOrder({ ndcBarcode }), {}, { codes: [code] })).toEqual([]);
      }
    },
  );

  test.for([
    [
      'a pack that expired at the end of December 2020 is blocked',
      '\u001d01003123456789061720120010A17\u001d2100003',
      { code: 'expired', day: '2020-12-31' },
    ],
    ['a wrong check digit is unreadable, and never a match', '0100312345678907', { code: 'unreadable' }],
    ['an unknown code is blocked', packCode('55555-4444-3'), { code: 'unknown-code' }],
  ])('%s', ([, code, finding]) => {
    expect(tryDose(anOrder(), {}, { codes: [code] }).findings).toEqual([finding]);
  });

  test("the order's own code fails where the formulary knows it as an unrelated drug", () => {
    const ndcBarcode = '12345-6789-0';
    const order = anOrder(ofDrug('amlodipine 5 mg tablet', '5 mg', { ndcBarcode }));
    const glipizide = aProduct('glipizide 5 mg tablet', { barcodes: [ndcBarcode] });
    expect(found(order, { products: [glipizide] })).toEqual(['other-drug']);
  });

  test("another maker's pack of the same drug passes", () => {
    expect(scanning(anOrder(), aProduct('Metoprolol Tartrate 25 MG Oral Tablet'))).toEqual([]);
  });

  test('extended-release succinate fails for metoprolol tartrate', () => {
    expect(scanning(anOrder(), aProduct('metoprolol succinate ER 25 mg tablet'))).toEqual(['other-drug']);
  });

  test("a 10,000 units/mL vial is never green for a heparin flush, even under the order's own code", () => {
    const flush = anOrder(ofDrug('heparin flush 10 units/mL', '50 units', iv));
    const vial = 'heparin 10,000 units/mL 1 mL vial';
    expect(scanning(flush, aProduct(vial))).toContain('other-drug');
    expect(scanning(flush, aProduct(vial, { barcodes: [flush.ndcBarcode] }))).toContain('too-concentrated');
  });

  test('a liquid of another concentration needs a reason, and says how much of it to draw up', () => {
    const product = aProduct('furosemide 40 mg/5 mL oral solution 5 mL cup');
    const order = anOrder(ofDrug('furosemide 10 mg/mL oral solution', '2 mL'));
    expect(tryDose(order, { products: [product] }, { codes: product.barcodes })).toMatchObject({
      findings: [{ code: 'other-concentration' }],
      measure: { value: '2.5', unit: 'mL' },
      contents: [{ ingredient: 'furosemide', amount: { value: '20', unit: 'mg' } }],
    });
  });

  test("a pharmacy's label passes only for its own order, and the nurse enters its dose", () => {
    const order = anOrder({ labelCodes: ['RX-1001'] });
    expect(found(order, {}, { codes: ['RX-1001'] })).toEqual(['no-dose']);
    expect(found(order, {}, { codes: ['RX-1001'], dose: '25' })).toEqual([]);
    expect(found(order, {}, { codes: ['RX-1002'], dose: '25' })).toEqual(['unknown-code']);
  });

  test('one serial number cannot count as two packs', () => {
    const order = anOrder({ dosing: doseOf('50 mg') });
    const withSerials = (...serials) =>
      found(order, {}, { codes: serials.map((serial) => packCode(order.ndcBarcode, { serial })) });
    expect([withSerials('1', '1'), withSerials('1', '2')]).toEqual([['same-pack'], []]);
  });
});

describe('allergies', () => {
  test.for([
    ['PCN', 'Zosyn 4.5 g vial', '4.5 g', ['allergy']],
    ['sulfa', 'morphine sulfate 2 mg/mL 1 mL vial', '2 mg', ['no-witness']],
    ['penicillin', 'cefazolin 1 g vial', '1 g', ['related-allergy']],
    ['the little blue ones', 'cefazolin 1 g vial', '1 g', ['allergy-unchecked']],
  ])('allergy "%s" with %s %s scanned finds %j', ([allergy, drug, dose, codes]) => {
    expect(found(anOrder(ofDrug(drug, dose, iv)), allergicTo(allergy))).toEqual(codes);
  });

  test('no reason lifts an allergy stop, and a reason lifts a caution without turning it green', () => {
    const cefazolin = anOrder(ofDrug('cefazolin 1 g vial', '1 g', iv));
    const overrides = { allergy: 'Prescriber is aware', 'related-allergy': 'Prescriber is aware' };
    expect(doseBody(tryDose(cefazolin, allergicTo('Ancef'), { overrides }), NOW)).toBeNull();
    const related = tryDose(cefazolin, allergicTo('penicillin'), { overrides });
    expect(doseBody(related, NOW).overrides).toEqual({ 'related-allergy': 'Prescriber is aware' });
    expect(stateOfRight('drug', related.findings, overrides)).toBe('overridden');
  });

  test('allergies that were never assessed must be acknowledged', () => {
    expect(found(anOrder(), { patient: aPatient({ allergyStatus: 'not-assessed' }) })).toEqual([
      'allergy-unchecked',
    ]);
  });
});

describe('right dose and route', () => {
  test('the dose is filled from the packs, and typing the ordered one does not stand in for a pack', () => {
    const order = anOrder({ dosing: doseOf('50 mg') });
    expect(tryDose(order).dose).toEqual({ value: '25', unit: 'mg' });
    expect(found(order, {}, { dose: '50' })).toEqual(['more-packs']);
  });

  test.for([
    ['1.99', true],
    ['2', false],
    ['3.5', false],
    ['4', false],
    ['4.01', true],
    ['40', true],
  ])('for 2 to 4 mg, %s mg is wrong: %s', ([dose, isWrong]) => {
    expect(found(anOrder(ofDrug('ondansetron 4 mg/2 mL 2 mL vial', '2-4 mg', iv)), {}, { dose })).toEqual(
      isWrong ? ['wrong-dose'] : [],
    );
  });

  test('a dose by weight uses the latest weight, and with none there is no dose', () => {
    const order = anOrder(
      ofDrug('gentamicin 10 mg/mL 2 mL vial', '', { ...iv, dosing: doseOf('4 mg', 'per-kilogram') }),
    );
    expect(found(order, {}, { dose: '13.2' })).toEqual(['no-weight']);
    expect(tryDose(order, vitals({ weight: 3.3 }))).toMatchObject({
      findings: [],
      dose: { value: '13.2' },
      measure: { value: '1.32' },
    });
  });

  test.for([
    [149, 5, 'nothing-to-give'],
    [150, 5, '2'],
    [200, 29, '4'],
    [350, 5, '4'],
    [351, 5, 'off-the-scale'],
    [200, 30, 'no-glucose'],
  ])(
    'on a sliding scale, a glucose of %i taken %i minutes ago gives %s',
    ([glucose, minutesAgo, expected]) => {
      const steps = [
        { fromGlucose: 150, dose: '2' },
        { fromGlucose: 200, dose: '4' },
      ];
      const dosing = { kind: 'sliding-scale', unit: 'units', steps, toGlucose: 350 };
      const { dose, findings } = tryDose(
        anOrder(ofDrug('insulin lispro 100 units/mL 3 mL vial', '', { dosing })),
        vitals({ glucose }, minutesAgo),
      );
      expect(dose?.value ?? findings[0].code).toBe(expected);
    },
  );

  test("a taper's late dose keeps its own amount after the next step has begun", () => {
    const stepDown = addHours(NOW, 1);
    const order = anOrder({
      phases: [aPhase({ endsAt: stepDown }), aPhase({ startsAt: stepDown, dosing: doseOf('12.5 mg') })],
    });
    expect([3, 24].map((hours) => tryDose(order, { now: addHours(NOW, hours) }).dose.value)).toEqual([
      '25',
      '12.5',
    ]);
  });

  test('an equivalent pack is not checked where the order gives a volume and no strength', () => {
    const order = anOrder(ofDrug('ceftriaxone', '50 mL', iv));
    const bag = aProduct('ceftriaxone 2 g/50 mL bag');
    expect(found(order, { products: [bag] }, { codes: bag.barcodes, dose: '50' })).toEqual([
      'strength-unchecked',
    ]);
  });

  test('splitting an extended-release tablet needs a reason', () => {
    expect(found(anOrder(ofDrug('metoprolol succinate ER 25 mg tablet', '12.5 mg')))).toEqual([
      'split-release',
    ]);
  });

  test('on an order for by mouth or IV, an oral liquid cannot be given IV', () => {
    const routes = ['oral', 'intravenous'];
    const order = anOrder(ofDrug('ondansetron 4 mg/5 mL oral solution 5 mL cup', '4 mg', { routes }));
    expect(routes.map((route) => found(order, {}, { route }))).toEqual([[], ['unsuitable-route']]);
  });

  test('an extended-release tablet by tube needs a reason', () => {
    const order = anOrder(ofDrug('nifedipine ER 30 mg tablet', '30 mg', { routes: ['enteral-tube'] }));
    expect(found(order)).toEqual(['crushed-release']);
  });

  test('of several routes one must be chosen, and no other passes', () => {
    const order = anOrder({ routes: ['oral', 'enteral-tube'] });
    expect([undefined, 'enteral-tube', 'intravenous'].map((route) => found(order, {}, { route }))).toEqual([
      ['no-route'],
      [],
      ['wrong-route'],
    ]);
  });
});

describe('right documentation', () => {
  const heparin = anOrder(
    ofDrug('heparin 5,000 units/mL 1 mL vial', '2500-5000 units', {
      routes: ['subcutaneous'],
      highAlert: true,
    }),
  );

  test('an injection needs a site, and a high-alert drug a witness whom a change of dose voids', () => {
    const id = crypto.randomUUID();
    const witnessed = attest(
      crypto.randomUUID(),
      'STAFF-1',
      witnessSubject(id, heparin.id, { value: '5000', unit: 'units' }),
    );
    expect(found(heparin)).toEqual(['no-site', 'no-witness']);
    expect(found(heparin, {}, { id, witnessed, site: 'Left arm' })).toEqual([]);
    expect(found(heparin, {}, { id, witnessed, site: 'Left arm', dose: '2500' })).toEqual(['no-witness']);
  });

  test('the formulary can add the high-alert flag, or lift it', () => {
    const needsWitness = (order, highAlert) =>
      tryDose(order, { products: [aProduct(order.drugName, { barcodes: [order.ndcBarcode], highAlert })] })
        .needs.witness;
    expect([
      needsWitness(heparin, false),
      needsWitness(heparin, null),
      needsWitness(anOrder(), true),
    ]).toEqual([false, true, true]);
  });

  test('a record says whether its packs were scanned or typed', () => {
    const packs = [{ method: 'typed', code: packOf(anOrder()), reason: 'Barcode damaged' }];
    expect([aDose().body.identifiedBy, aDose(anOrder(), {}, { packs }).body.identifiedBy]).toEqual([
      'scan',
      'typed',
    ]);
  });
});

describe('right reason', () => {
  test.for([
    ['on-hold', { status: 'on-hold' }, {}],
    ['discontinued', { status: 'discontinued' }, {}],
    ['needs-review', { review: { code: 'timing', message: 'The frequency could not be read.' } }, {}],
    ['not-started', { startsAt: addHours(NOW, 5), schedule: { kind: 'once' } }, {}],
    ['ended', { endsAt: addHours(NOW, 1) }, { now: addHours(NOW, 2) }],
    ['discharged', {}, { patient: aPatient({ dischargedAt: NOW }) }],
  ])('%s stops a dose', ([code, order, world]) => {
    expect(found(anOrder(order), world)[0]).toBe(code);
  });

  const freshness = (phoneMinutes, patient = {}, isVerified = true) =>
    checkFreshness(aSituation({ readAt: addMinutes(NOW, -phoneMinutes), patient: aPatient(patient) }).chart, {
      now: NOW,
      isVerified,
    });
  const lostTwoHoursAgo = { externalId: 'p1', hospitalReadAt: addHours(NOW, -2) };

  test('orders are good for 15 minutes', () => {
    expect([freshness(15), freshness(15.1)]).toMatchObject([[], [{ code: 'stale-phone' }]]);
  });

  test('a phone that refreshed a minute ago is stale if the server lost the hospital, except in downtime', () => {
    expect(freshness(1, lostTwoHoursAgo)).toMatchObject([{ code: 'stale-hospital' }]);
    expect(freshness(1, { externalId: 'p1', hospitalReadAt: null })).toMatchObject([
      { code: 'stale-hospital' },
    ]);
    expect(freshness(1, { ...lostTwoHoursAgo, downtimeSince: NOW })).toEqual([]);
    expect(freshness(16, { ...lostTwoHoursAgo, downtimeSince: NOW })).toMatchObject([
      { code: 'stale-phone' },
    ]);
  });

  test('with the time unverified, no right that rests on it shows as passed', () => {
    const passed = sevenRights.filter(
      (right) => stateOfRight(right, freshness(1, {}, false), {}) === 'passed',
    );
    expect(passed).toEqual(['patient', 'route', 'documentation']);
  });
});
