import type { Dosage, TimingRepeat } from '@medplum/fhirtypes';
import { describe, expect, test } from 'vitest';
import {
  createDosage,
  daily,
  listDoses,
  mg,
  readContent,
  summarizeOrder,
} from '../../../../../test/support/read-order.ts';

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
    expect(summarizeOrder([createDosage({ timing: { code: { text } } })])).toBe(`20 mg oral: ${frequency}`);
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
    expect(summarizeOrder([createDosage({ timing: { code: { text } } })])).toBe(cause);
  });

  test('a dose that may be repeated is due once, and its repeat is as needed', () => {
    expect(readContent([createDosage({ timing: { code: { text: 'ONCE MR1' } } })]).phases).toMatchObject([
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
  const order = readContent([createDosage({ route: { text } })]);
  expect([order.routes, order.review === null]).toEqual([routes, routes.length > 0]);
});

test.each([
  ['OS', 'Left eye'],
  ['IV DRIP', 'IV DRIP'],
])('what the route %s says beyond its kind stays in the instructions', (text, instructions) => {
  expect(readContent([createDosage({ route: { text } })])).toMatchObject({ instructions });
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
    expect(summarizeOrder([createDosage({ timing: { repeat } })]).replace('20 mg oral: ', '')).toBe(expected);
  });

  test('a last day is given in full, and a duration stops short of the next day’s dose', () => {
    const until = { ...daily, boundsPeriod: { end: '2027-02-11' } };
    expect(listDoses([createDosage({ timing: { repeat: until } })])).toEqual([
      '10 09:00 20 mg',
      '11 09:00 20 mg',
    ]);
    const oneDay: TimingRepeat = { period: 12, periodUnit: 'h', boundsDuration: { value: 1, code: 'd' } };
    expect(listDoses([createDosage({ timing: { repeat: oneDay } })])).toEqual([
      '09 10:00 20 mg',
      '09 22:00 20 mg',
    ]);
  });

  test('listed instants are one dose each', () => {
    const event = ['2027-02-11T06:00:00-05:00', '2027-02-10T18:00:00-05:00'];
    expect(listDoses([createDosage({ timing: { event } })])).toEqual(['10 18:00 20 mg', '11 06:00 20 mg']);
  });

  test('a STAT order is due at once, and does not double a dose that follows closely', () => {
    const dosage = createDosage({ timing: { repeat: { timeOfDay: ['11:00:00'], count: 2 } } });
    expect(listDoses([dosage], { priority: 'stat' })).toEqual(['09 10:00 20 mg', '10 11:00 20 mg']);
    expect(readContent([dosage], { priority: 'stat' }).isStat).toBe(true);
  });

  test('a rescue drug that is only "PRN" is not held to the once a day that Epic fills in', () => {
    expect(
      summarizeOrder([
        createDosage({ asNeededBoolean: true, timing: { repeat: daily, code: { text: 'PRN' } } }),
      ]),
    ).toBe('20 mg oral: As needed');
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
    expect(summarizeOrder([createDosage({ doseAndRate })]).replace(' oral: Daily at 09:00', '')).toBe(
      expected,
    );
  });

  test('a volume over a time is an hourly rate', () => {
    const rateRatio = { numerator: { value: 1000, code: 'mL' }, denominator: { value: 8, code: 'h' } };
    expect(summarizeOrder([{ route: { text: 'IV' }, doseAndRate: [{ rateRatio }] }])).toBe(
      '125 mL/h intravenous: Continuous',
    );
  });

  test('a range of insulin is a sliding scale, whose schedule is kept for the review', () => {
    const doseRange = { low: { value: 2, unit: 'Units' }, high: { value: 10, unit: 'Units' } };
    const { review } = readContent([createDosage({ doseAndRate: [{ doseRange }] })], {
      medicationCodeableConcept: { text: 'insulin lispro' },
    });
    expect(review).toMatchObject({
      code: 'sliding-scale',
      draft: { dosing: null, schedule: { kind: 'clock' } },
    });
  });

  test('a daily maximum is kept, and any other limit waits for review', () => {
    const limited = (value: number) => [
      createDosage({ maxDosePerPeriod: { numerator: mg(60), denominator: { value, unit: 'h' } } }),
    ];
    expect(readContent(limited(24)).maxPerDay).toEqual({ value: '60', unit: 'mg' });
    expect(summarizeOrder(limited(4))).toBe('unread-limit');
  });
});

describe('several steps', () => {
  const step = (sequence: number, dose: number, repeat: TimingRepeat) =>
    createDosage({
      sequence,
      doseAndRate: [{ doseQuantity: mg(dose) }],
      timing: { repeat: { ...daily, ...repeat } },
    });
  const taper = ['10 09:00 40 mg', '11 09:00 40 mg', '12 09:00 20 mg', '13 09:00 20 mg', '14 09:00 10 mg'];

  test('a coded taper and one in words give the same doses', () => {
    const days = (value: number) => ({ boundsDuration: { value, code: 'd' } });
    expect(listDoses([step(2, 20, { count: 2 }), step(1, 40, days(2)), step(3, 10, days(1))])).toEqual(taper);
    expect(
      listDoses([
        { text: '40 mg PO daily x 2 days, then 20 mg daily x 2 doses. Then 10 mg daily for one day' },
      ]),
    ).toEqual(taper);
  });

  test('a morning and an evening dose run side by side', () => {
    expect(listDoses([step(1, 20, { when: ['MORN'] }), step(1, 10, { when: ['HS'] })]).slice(0, 2)).toEqual([
      '09 21:00 10 mg',
      '10 09:00 20 mg',
    ]);
  });

  test('steps that overlap, or follow one that never ends, wait for review', () => {
    expect(summarizeOrder([step(1, 20, {}), step(1, 10, {})])).toBe('unclear-steps');
    expect(summarizeOrder([step(1, 20, {}), step(2, 10, {})])).toBe('unclear-steps');
  });
});
