import { orderContentSchema, scheduledDoses, writeDosing } from '@bedside/clinical/orders';
import { addHours, wallClock } from '@bedside/clinical/time';
import type { Dosage, Medication, MedicationRequest, TimingRepeat } from '@medplum/fhirtypes';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { newYork, NOW, sampleFacility } from '../../../../../test/support/samples.ts';
import { readOrder } from './read-order.ts';

const daily: TimingRepeat = { frequency: 1, period: 1, periodUnit: 'd' };
const mg = (value: number) => ({ value, unit: 'mg' });
const coded = (changes: Dosage = {}): Dosage => ({
  route: { text: 'PO' },
  timing: { repeat: daily },
  doseAndRate: [{ doseQuantity: mg(20) }],
  ...changes,
});

function read(
  dosageInstruction: Dosage[],
  changes: Partial<MedicationRequest> = {},
  medication?: Medication,
) {
  const request: MedicationRequest = {
    resourceType: 'MedicationRequest',
    status: 'active',
    intent: 'order',
    subject: {},
    authoredOn: NOW,
    medicationCodeableConcept: { text: 'prednisone 10 mg tablet' },
    dosageInstruction,
    ...changes,
  };
  const formulary = { products: [], terms: [] };
  return readOrder(request, {
    ...sampleFacility,
    spellings: [],
    formulary,
    firstSeenAt: NOW,
    findMedication: () => medication,
  });
}

function orderOf(...given: Parameters<typeof read>) {
  return orderContentSchema.parse(read(...given).content);
}

/** The order in a line, or the cause of its review. */
function said(...given: Parameters<typeof read>) {
  const { review, phases, routes, frequency } = orderOf(...given);
  return (
    review?.code ??
    `${phases.map(({ dosing }) => writeDosing(dosing)).join(', ')} ${routes.join('/')}: ${frequency}`
  );
}

/** The next nine days' doses, as day of the month, time and amount. */
function doses(...given: Parameters<typeof read>) {
  const order = { ...orderOf(...given), firstSeenAt: NOW, pauses: [] };
  return scheduledDoses(order, { from: NOW, to: addHours(NOW, 216) }, newYork).map(({ dueAt, phase }) => {
    const { day, time } = wallClock(dueAt, newYork);
    return `${day.slice(8)} ${time} ${writeDosing(phase.dosing)}`;
  });
}

describe('frequency spellings', () => {
  test.each([
    ['BID', 'Daily at 09:00, 21:00'],
    ['t.i.d.', 'Daily at 09:00, 14:00, 21:00'],
    ['2xDaily', 'Daily at 09:00, 21:00'],
    ['2 times daily with meals', 'Daily at 08:00, 17:00'],
    ['QIDACHS', 'Daily at 08:00, 12:00, 17:00, 21:00'],
    ['Every Morning Before Breakfast', 'Daily at 08:00'],
    ['Nightly', 'Daily at 21:00'],
    ['0600,1400,2200', 'Daily at 06:00, 14:00, 22:00'],
    ['Q8H(06 14 22)', 'Daily at 06:00, 14:00, 22:00'],
    ['DAILY18', 'Daily at 18:00'],
    ['QOD', 'Every 2 days at 09:00'],
    ['Q48H at 0700', 'Every 2 days at 07:00'],
    ['MO-WE-FR', 'Mon, Wed, Fri at 09:00'],
    ['QSUN', 'Sun at 09:00'],
    ['q 12 hour (BID)', 'Every 12 hours'],
    ['RTQ4H WA', 'Every 4 hours'],
    ['Q8H X3', 'Every 8 hours, 3 doses'],
    ['Q4-6HPRN', 'Every 4 hours as needed'],
    ['QHS:PRN', 'Every 24 hours as needed (at bedtime)'],
    ['X1 PRN', 'As needed, 1 dose'],
    ['ON CALL', 'As needed (on call)'],
    ['One Time Stat', 'Once'],
  ])('%s is %s', (text, frequency) => {
    expect(said([coded({ timing: { code: { text } } })])).toBe(`20 mg oral: ${frequency}`);
  });

  test.each([
    ['ASDIR', 'as-directed'],
    ['See Admin Instructions PRN', 'as-directed'],
    ['3X/WEEK', 'no-times'],
    ['Mon-Fri', 'no-times'],
    ['Q4-6H', 'frequency-range'],
    ['Q6H and PRN', 'frequencies-differ'],
    ['TITRATE', 'no-rate'],
    ['BIW', 'unknown-frequency'],
    ['Q1MIN', 'out-of-bounds'],
  ])('%s waits for review', (text, cause) => {
    expect(said([coded({ timing: { code: { text } } })])).toBe(cause);
  });

  test('a dose that may be repeated is due once, and its repeat is as needed', () => {
    expect(orderOf([coded({ timing: { code: { text: 'ONCE MR1' } } })]).phases).toMatchObject([
      { schedule: { kind: 'once' } },
      { schedule: { kind: 'as-needed' }, count: 1 },
    ]);
  });
});

test.each([
  ['PO/NG', ['oral', 'enteral-tube']],
  ['Per G Tube', ['enteral-tube']],
  ['IVPB', ['intravenous']],
  ['SUB-Q', ['subcutaneous']],
  ['Oral inhalation', ['inhaled']],
  ['OS', ['ophthalmic']],
  ['IT', []],
  ['IN', []],
  ['IVPCA', []],
])('the route %s is %j', (text, routes) => {
  const order = orderOf([coded({ route: { text } })]);
  expect([order.routes, order.review === null]).toEqual([routes, routes.length > 0]);
});

test.each([
  ['OS', 'Left eye'],
  ['IV DRIP', 'IV DRIP'],
])('what the route %s says beyond its kind stays in the instructions', (text, instructions) => {
  expect(orderOf([coded({ route: { text } })])).toMatchObject({ instructions });
});

describe('coded timing', () => {
  test.each<[TimingRepeat, string]>([
    [{ frequency: 1, period: 24, periodUnit: 'h' }, 'Every 24 hours'],
    [{ frequency: 3, period: 1, periodUnit: 'd', when: ['AC'], offset: 30 }, 'Daily at 07:30, 11:30, 16:30'],
    [{ when: ['MORN', 'HS'] }, 'Daily at 09:00, 21:00'],
    [{ timeOfDay: ['20:00:00', '08:00:00'] }, 'Daily at 08:00, 20:00'],
    [{ frequency: 2, period: 1, periodUnit: 'wk', dayOfWeek: ['thu', 'mon'] }, 'Mon, Thu at 09:00'],
    [{ period: 1, periodUnit: 'wk' }, 'Every 7 days at 09:00'],
    [{ count: 1 }, 'Once'],
    [{ frequency: 2, period: 1, periodUnit: 'd', timeOfDay: ['08:00:00'] }, 'frequencies-differ'],
    [{ period: 1, periodUnit: 'mo' }, 'no-times'],
    [{ ...daily, duration: 5, durationUnit: 'd' }, 'unclear-dates'],
    [{ ...daily, boundsPeriod: { start: '2027-02-10', end: '2027-02-01' } }, 'unclear-dates'],
  ])('%j is %s', (repeat, expected) => {
    expect(said([coded({ timing: { repeat } })]).replace('20 mg oral: ', '')).toBe(expected);
  });

  test('a last day is given in full, and a duration stops short of the next day’s dose', () => {
    const until = { ...daily, boundsPeriod: { end: '2027-02-11' } };
    expect(doses([coded({ timing: { repeat: until } })])).toEqual(['10 09:00 20 mg', '11 09:00 20 mg']);
    const oneDay: TimingRepeat = { period: 12, periodUnit: 'h', boundsDuration: { value: 1, code: 'd' } };
    expect(doses([coded({ timing: { repeat: oneDay } })])).toEqual(['09 10:00 20 mg', '09 22:00 20 mg']);
  });

  test('listed instants are one dose each', () => {
    const event = ['2027-02-11T06:00:00-05:00', '2027-02-10T18:00:00-05:00'];
    expect(doses([coded({ timing: { event } })])).toEqual(['10 18:00 20 mg', '11 06:00 20 mg']);
  });

  test('a STAT order is due at once, and does not double a dose that follows closely', () => {
    const dosage = coded({ timing: { repeat: { timeOfDay: ['11:00:00'], count: 2 } } });
    expect(doses([dosage], { priority: 'stat' })).toEqual(['09 10:00 20 mg', '10 11:00 20 mg']);
    expect(orderOf([dosage], { priority: 'stat' }).isStat).toBe(true);
  });

  test('a rescue drug that is only "PRN" is not held to the once a day that Epic fills in', () => {
    expect(said([coded({ asNeededBoolean: true, timing: { repeat: daily, code: { text: 'PRN' } } })])).toBe(
      '20 mg oral: As needed',
    );
  });
});

describe('coded doses', () => {
  const calculated = { text: 'calculated' };
  test.each<[Dosage['doseAndRate'], string]>([
    [[{ doseRange: { low: { value: 1, unit: 'TAB' }, high: { value: 2, unit: 'TAB' } } }], '1 to 2 tablets'],
    [[{ type: calculated, doseQuantity: mg(70) }, { doseQuantity: { value: 1, unit: 'mg/kg' } }], '1 mg/kg'],
    [[{ doseQuantity: { value: 2.4, unit: 'million units' } }], '2,400,000 units'],
    [[{ type: calculated, doseQuantity: mg(200) }, { doseQuantity: mg(20) }], 'doses-differ'],
    [[{ doseQuantity: { value: 20, unit: 'mg', code: 'g' } }], 'doses-differ'],
    [[{ doseQuantity: mg(0) }], 'zero-dose'],
    [[{ doseQuantity: mg(-5) }], 'malformed'],
    [[{ doseQuantity: { ...mg(20), comparator: '<' } }], 'no-dose'],
    [[{ doseQuantity: { value: 20 } }], 'unknown-unit'],
    [[{ doseQuantity: { value: 20, unit: 'mg/m2' } }], 'per-area'],
    [[{ doseQuantity: { value: 2, unit: 'mg/kg/day' } }], 'daily-total'],
    [[{ rateQuantity: { value: 50, unit: 'mL/hr' } }], 'rate-without-amount'],
  ])('%j is %s', (doseAndRate, expected) => {
    expect(said([coded({ doseAndRate })]).replace(' oral: Daily at 09:00', '')).toBe(expected);
  });

  test('a volume over a time is an hourly rate', () => {
    const rateRatio = { numerator: { value: 1000, code: 'mL' }, denominator: { value: 8, code: 'h' } };
    expect(said([{ route: { text: 'IV' }, doseAndRate: [{ rateRatio }] }])).toBe(
      '125 mL/h intravenous: Continuous',
    );
  });

  test('a range of insulin is a sliding scale, whose schedule is kept for the review', () => {
    const doseRange = { low: { value: 2, unit: 'Units' }, high: { value: 10, unit: 'Units' } };
    const { review } = orderOf([coded({ doseAndRate: [{ doseRange }] })], {
      medicationCodeableConcept: { text: 'insulin lispro' },
    });
    expect(review).toMatchObject({
      code: 'sliding-scale',
      draft: { dosing: null, schedule: { kind: 'clock' } },
    });
  });

  test('a daily maximum is kept, and any other limit waits for review', () => {
    const limited = (value: number) => [
      coded({ maxDosePerPeriod: { numerator: mg(60), denominator: { value, unit: 'h' } } }),
    ];
    expect(orderOf(limited(24)).maxPerDay).toEqual({ value: '60', unit: 'mg' });
    expect(said(limited(4))).toBe('unread-limit');
  });
});

describe('several steps', () => {
  const step = (sequence: number, dose: number, repeat: TimingRepeat) =>
    coded({
      sequence,
      doseAndRate: [{ doseQuantity: mg(dose) }],
      timing: { repeat: { ...daily, ...repeat } },
    });
  const taper = ['10 09:00 40 mg', '11 09:00 40 mg', '12 09:00 20 mg', '13 09:00 20 mg', '14 09:00 10 mg'];

  test('a coded taper and one in words give the same doses', () => {
    const days = (value: number) => ({ boundsDuration: { value, code: 'd' } });
    expect(doses([step(2, 20, { count: 2 }), step(1, 40, days(2)), step(3, 10, days(1))])).toEqual(taper);
    expect(
      doses([{ text: '40 mg PO daily x 2 days, then 20 mg daily x 2 doses. Then 10 mg daily for one day' }]),
    ).toEqual(taper);
  });

  test('a morning and an evening dose run side by side', () => {
    expect(doses([step(1, 20, { when: ['MORN'] }), step(1, 10, { when: ['HS'] })]).slice(0, 2)).toEqual([
      '09 21:00 10 mg',
      '10 09:00 20 mg',
    ]);
  });

  test('steps that overlap, or follow one that never ends, wait for review', () => {
    expect(said([step(1, 20, {}), step(1, 10, {})])).toBe('unclear-steps');
    expect(said([step(1, 20, {}), step(2, 10, {})])).toBe('unclear-steps');
  });
});

describe('directions in words alone', () => {
  test.each([
    [
      'Take 2 tablets (20 mg total) by mouth 2 (two) times a day for asthma.',
      '2 tablets oral: Daily at 09:00, 21:00',
    ],
    ['1½ tabs p.o. q.h.s.', '1.5 tablets oral: Daily at 21:00'],
    ['half a tablet by mouth every morning', '0.5 tablet oral: Daily at 09:00'],
    ['.5 mg po at 0800 and 2000', '0.5 mg oral: Daily at 08:00, 20:00'],
    ['1,500 mg IV over 90 min q12h', '1,500 mg intravenous: Every 12 hours'],
    [
      'one to two tablets po or NG q4-6h prn pain',
      '1 to 2 tablets oral/enteral-tube: Every 4 hours as needed (pain)',
    ],
    ['Inhale 2 puffs by mouth qid', '2 puffs inhaled: Daily at 09:00, 13:00, 17:00, 21:00'],
    ['Prednisone 1 mg/kg PO STAT', '1 mg/kg oral: Once'],
    [
      '20 mg po daily for 3 days, then 10 mg daily for 3 days, then stop',
      '20 mg, 10 mg oral: Daily at 09:00',
    ],
    ['5-20 mcg/kg/min IV', '5 to 20 mcg/kg/min intravenous: Continuous'],
  ])('%s', (text, expected) => expect(said([{ text }])).toBe(expected));

  test.each([
    '1,5 mg po daily',
    '0,125 mg po daily',
    '1 500 mg po daily',
    '5/325 mg po q6h',
    '5-325 mg po q6h',
    'two 10 mg tablets po daily',
    '20 mg 3 tablets po daily',
    '20 mg daily',
    '20 mg po od',
    '20 mg po once a month',
    '20 mg po daily except Sunday',
    '20 mg po daily and at bedtime',
    '20 mg po daily if SBP > 160',
    '20 mg po daily?',
    '20 mg po daily then stop',
    '20 mg po daily. May increase to 40 mg.',
    '20 mg po daily. Stop after 3 days.',
    '20 mg po prn pain no sooner than 4 hours after the last',
    '1 mg/kg IV q12h. Max 60 mg.',
    '1 patch transdermal daily for 12 hours',
    'Do not give 20 mg po daily',
  ])('"%s" waits for review with its text', (text) => {
    expect(read([{ text }])).toMatchObject({
      outcome: 'review',
      content: { phases: [], originalText: expect.stringContaining(text) },
    });
  });

  test.each([
    '20 mg PO BID. Hold for SBP < 100 or HR < 60',
    '20 mg by mouth twice daily, hold if HR less than 55 beats per minute',
    '0.05-0.5 mcg/kg/min IV, titrate to MAP > 65',
    '5-50 mcg/kg/min IV, titrate to goal RASS -2 to 0',
  ])('"%s" is ready, with its condition in the instructions', (text) => {
    expect(orderOf([{ text }])).toMatchObject({ review: null, instructions: text });
  });

  test('limits are read, and hold parameters reach the nurse', () => {
    const text = '20 mg po q4h prn pain. Do not exceed 0.1 g in 24 hours. Hold if pulse < 60.';
    expect(orderOf([{ text }])).toMatchObject({
      review: null,
      maxPerDay: { value: '0.1', unit: 'g' },
      instructions: text,
    });
  });
});

describe('words beside a coded 20 mg by mouth daily', () => {
  test.each(['2 tablets daily', '0.02 g once a day, crushed in apple sauce', '10mg Tablet'])(
    '"%s" agrees',
    (text) => {
      expect(said([coded({ text })])).toBe('20 mg oral: Daily at 09:00');
    },
  );

  test.each([
    '40 mg',
    '3 tablets daily',
    '20 mg bid',
    '20 mg weekly',
    '20 mg IV daily',
    '20 mg every forty-eight hours',
    '20 mg daily for 1 month',
    '20 mg daily then 10 mg daily',
    '20 mg daily. Give on dialysis days only.',
    'With food. 40 mg twice daily, crushed.',
    'For arthritis. Take 20 mg once a week, crushed.',
    'Per sliding scale',
  ])('"%s" does not', (text) => expect(read([coded({ text })]).outcome).toBe('review'));
});

describe('the request itself', () => {
  const category = (code: string) => [{ coding: [{ code }] }];
  test.each<[Partial<MedicationRequest>, string]>([
    [{ status: 'stopped' }, 'not-active'],
    [{ intent: 'proposal' }, 'not-an-order'],
    [{ doNotPerform: true }, 'do-not-perform'],
    [{ category: category('community') }, 'home-medicine'],
    [{ reportedBoolean: true }, 'home-medicine'],
    [{ category: category('discharge') }, 'discharge-medicine'],
  ])('%j is skipped', (changes, code) => {
    expect(read([coded()], changes)).toMatchObject({ outcome: 'skipped', cause: { code } });
  });

  test.each<[Partial<MedicationRequest>, string]>([
    [{ status: 'unknown' }, 'unknown-status'],
    [{ category: category('outpatient') }, 'outpatient'],
    [{ modifierExtension: [{ url: 'urn:example:negated' }] }, 'unknown-modifier'],
    [{ medicationCodeableConcept: undefined }, 'no-drug'],
    [
      {
        medicationCodeableConcept: { coding: [{ system: 'urn:oid:2.16.840.1.113883.6.88', code: '197361' }] },
      },
      'unknown-drug-code',
    ],
    [{ medicationCodeableConcept: { text: '10 mL Vial' } }, 'no-drug'],
    [{ medicationReference: { reference: 'Medication/1', display: 'prednisone' } }, 'medication-missing'],
  ])('%j waits for review', (changes, cause) => expect(said([coded()], changes)).toBe(cause));

  test('a Medication is found inside the request or beside it, and takes a pack that the dosage names', () => {
    const coding = [{ system: 'http://hl7.org/fhir/sid/ndc', code: '12345-6789-0' }];
    const medication: Medication = {
      resourceType: 'Medication',
      id: 'm',
      code: { text: 'Oxycodone', coding },
    };
    const dosages = [coded({ text: '10mg ER Tablet' })];
    const contained = orderOf(dosages, { medicationReference: { reference: '#m' }, contained: [medication] });
    expect(contained).toMatchObject({
      review: null,
      ndcBarcode: '12345-6789-0',
      highAlert: true,
      drug: { release: 'extended' },
    });
    expect(orderOf(dosages, { medicationReference: { reference: 'Medication/m' } }, medication)).toEqual(
      contained,
    );
  });
});

describe('whatever the hospital sends', () => {
  const expectStorable = (...given: Parameters<typeof read>) => {
    const reading = read(...given);
    if (reading.outcome === 'skipped') return;
    const { phases, review } = orderContentSchema.parse(reading.content);
    expect(phases.length === 0).toBe(review !== null);
    expect(JSON.stringify(reading.content)).not.toMatch(/(?<!\\)\\u(0000|d[89a-f])/);
    doses(...given);
  };

  test('any words give an order that can be stored and scheduled', () => {
    const words =
      '0 1 2 999 1/2 - . , mg tab mL/h po iv q h x daily weekly for days then prn max at 2500 mon stat once \0 \ud800'.split(
        ' ',
      );
    const text = fc.array(fc.constantFrom(...words), { maxLength: 8 }).map((some) => some.join(' '));
    return fc.assert(
      fc.property(text, (words) => {
        expectStorable([{ text: `20 mg po ${words}` }]);
        expectStorable([coded({ timing: { code: { text: words } } })], {
          medicationCodeableConcept: { text: `x ${words}` },
        });
      }),
      { numRuns: 150 },
    );
  });

  test('any coded timing does', () => {
    const number = fc.constantFrom(0, 0.001, 0.5, 1, 2, 7, 24, 9999, 1e11);
    const unit = fc.constantFrom('s', 'min', 'h', 'd', 'wk', 'mo');
    const repeat = fc.record(
      {
        ...{
          frequency: number,
          period: number,
          periodUnit: unit,
          count: number,
          duration: number,
          durationUnit: unit,
        },
        boundsDuration: fc.record({ value: number, code: unit }),
        dayOfWeek: fc.subarray(['mon', 'sun']),
      },
      { requiredKeys: [] },
    );
    return fc.assert(
      fc.property(fc.array(repeat, { maxLength: 2 }), (repeats) =>
        expectStorable(
          repeats.map((one, sequence) => coded({ sequence, timing: { repeat: one as TimingRepeat } })),
        ),
      ),
      { numRuns: 150 },
    );
  });

  test('any JSON in any field does', () => {
    const fields =
      'status category authoredOn identifier note contained medicationReference medicationCodeableConcept dosageInstruction text timing route doseAndRate';
    return fc.assert(
      fc.property(fc.constantFrom(...fields.split(' ')), fc.jsonValue(), (field, value) =>
        expectStorable([coded({ [field]: value })], { [field]: value }),
      ),
      { numRuns: 150 },
    );
  });

  test.each(['1 ', 'max ', 'po/', 'prn for ', '1,000', '1mg', 'then ', 'a. ', 'see '])(
    '"%s" over and over is answered',
    (words) => {
      const text = words.repeat(9000 / words.length);
      expectStorable([coded({ text, route: { text }, timing: { code: { text } } })]);
    },
  );
});
