import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aPatient, aRecord, newYork, NOW } from '../../../../test/support/samples.ts';
import { addDays, addHours } from '../time/index.ts';
import { evaluateVitals, limitsFor } from './index.ts';

const TODAY = '2027-02-09';
const days = (count) => ({ birthDate: addDays(TODAY, -count) });
const years = (count) => ({ birthDate: `${2027 - count}-02-09` });
const nearly = (count) => ({ birthDate: `${2027 - count}-02-10` });
const mother = (daysAgo) => ({ ...years(30), gaveBirthOn: addDays(TODAY, -daysAgo) });

const findings = (who, vitals, records = [], at = NOW) =>
  evaluateVitals(vitals, limitsFor({ patient: aPatient(who), records }, at, newYork));
const priority = (...given) => findings(...given)[0]?.priority ?? 'none';

/** "39C 40H 50-" reads: 39 is critical, 40 is high and 50 is quiet. */
function expectEdges(who, edges, records = []) {
  const letters = { critical: 'C', high: 'H', medium: 'M', none: '-' };
  const found = Object.entries(edges).map(([measure, expected]) => [
    measure,
    expected.replace(
      /([\d.]+)\S/g,
      (_, value) => value + letters[priority(who, { [measure]: Number(value) }, records)],
    ),
  ]);
  expect(Object.fromEntries(found)).toEqual(edges);
}

const everyone = {
  spo2: '79C 80H 89H 90- 100-',
  temperature: '35H 35.1- 39- 39.1H',
  glucose: '0C 53C 54H 69H 70- 400- 401H',
};
const adult = {
  ...everyone,
  heartRate: '39C 40H 49H 50- 120- 121H 150H 151C',
  respiratoryRate: '0C 8C 9- 24- 25H 35H 36C',
  systolic: '79C 80H 90H 91- 219- 220H',
  diastolic: '110-',
  spo2: '79C 80H 89H 90M 91M 92-',
};
const newMother = {
  ...adult,
  respiratoryRate: '8C 9H 10- 30- 31H 35H 36C',
  systolic: '79C 80H 89H 90- 159- 160C',
  diastolic: '100- 101H 109H 110C',
  temperature: '35H 35.1- 37.9- 38H',
  spo2: '79C 80H 91H 94H 95-',
};
const newborn = {
  ...everyone,
  heartRate: '79C 80H 89H 90- 180- 181H 219H 220C',
  respiratoryRate: '19C 20H 29H 30- 60- 61H',
  systolic: '59C 60-',
  temperature: '36.4H 36.5- 37.9- 38H',
  glucose: '24C 25H 44H 45- 400- 401H',
};
const child = (heartRate, respiratoryRate) => (systolic) => ({
  ...everyone,
  heartRate,
  respiratoryRate,
  systolic,
});
const baby = child('79C 80H 89H 90- 190- 191H 219H 220C', '19C 20H 29H 30- 53- 54H');
const toddler = child('59C 60H 79H 80- 140- 141H 179H 180C', '14C 15H 21H 22- 37- 38H');
const preschooler = child('59C 60H 64H 65- 120- 121H 179H 180C', '13C 14H 19H 20- 28- 29H');
const pupil = child('49C 50H 57H 58- 118- 119H 179H 180C', '11C 12H 17H 18- 25- 26H');
const teenager = child('39C 40H 49H 50- 100- 101H 149H 150C', '7C 8H 11H 12- 20- 21H');

describe('both sides of every threshold', () => {
  test.for([
    ['on the day of birth', days(0), newborn],
    ['at 27 days', days(27), newborn],
    ['at 28 days', days(28), baby('69C 70-')],
    ['a day short of 1', nearly(1), baby('69C 70-')],
    ['at 1', years(1), toddler('71C 72-')],
    ['a day short of 3', nearly(3), toddler('73C 74-')],
    ['at 3', years(3), preschooler('75C 76-')],
    ['a day short of 6', nearly(6), preschooler('79C 80-')],
    ['at 6', years(6), pupil('81C 82-')],
    ['a day short of 10', nearly(10), pupil('87C 88-')],
    ['at 10', years(10), pupil('89C 90-')],
    ['a day short of 12', nearly(12), pupil('89C 90-')],
    ['at 12', years(12), teenager('89C 90-')],
    ['a day short of 16', nearly(16), teenager('89C 90-')],
    ['at 16', years(16), adult],
    ['for a mother on the day of the birth', mother(0), newMother],
    ['for a mother after 42 days', mother(42), newMother],
    ['for a mother after 43 days', mother(43), adult],
    ['for a mother of 15', { ...mother(1), ...years(15) }, newMother],
  ])('%s', ([, who, edges]) => expectEdges(who, edges));

  test.for([days(2), years(8), mother(1), years(40)])('consciousness, born $birthDate', (who) => {
    const levels = ['alert', 'confused', 'voice', 'pain', 'unresponsive'];
    expect(levels.map((consciousness) => priority(who, { consciousness }))).toEqual([
      'none',
      'high',
      'high',
      'critical',
      'critical',
    ]);
  });

  test.for([
    [4, 'none', {}],
    [5, 'high', { spo2: 95 }],
    [6, 'high', { spo2: 93 }],
    [7, 'critical', { spo2: 93, temperature: 38.5 }],
  ])('a NEWS2 of %i with no sign outside its limits: %s', ([, expected, more]) => {
    expect(priority(years(40), { heartRate: 115, respiratoryRate: 22, ...more })).toBe(expected);
  });
});

test('a pulse of 140 alerts in a 40-year-old, and not in a two-day-old', () => {
  expect(findings(years(40), { heartRate: 140 })).toEqual([
    { cause: 'pulse', priority: 'high', words: 'Pulse 140/min' },
  ]);
  expect(findings(days(2), { heartRate: 140 })).toEqual([]);
});

test('a pulse of 55 in a two-day-old is critical', () => {
  expect(priority(days(2), { heartRate: 55 })).toBe('critical');
});

test('each cause is found once, at its worst, and the most urgent comes first', () => {
  expect(findings(mother(1), { heartRate: 125, systolic: 165, diastolic: 105 })).toEqual([
    { cause: 'blood-pressure', priority: 'critical', words: 'Systolic 165 mmHg' },
    { cause: 'pulse', priority: 'high', words: 'Pulse 125/min' },
  ]);
});

test('a value beyond its entry range is critical, even where its sign has no critical limit', () => {
  expectEdges(years(40), { temperature: '29.9C 30H 43H 43.1C', systolic: '260H 261C' });
});

test("age turns at the facility's midnight, not at UTC's", () => {
  expect(priority(days(27), { heartRate: 185 }, [], '2027-02-10T04:59:00.000Z')).toBe('high');
  expect(priority(days(27), { heartRate: 185 }, [], '2027-02-10T05:00:00.000Z')).toBe('none');
});

test('an unknown birth date never passes silently, and hides no other finding', () => {
  const unknown = { birthDate: null };
  expect(findings(unknown, { heartRate: 70 })).toMatchObject([
    { cause: 'age-unknown', words: expect.stringContaining('adult limits') },
  ]);
  expect(findings({ ...unknown, isInfant: true }, { heartRate: 70 })).toMatchObject([
    { cause: 'pulse', priority: 'critical' },
    { cause: 'age-unknown' },
  ]);
  expect(findings(unknown, { weight: 70 })).toEqual([]);
});

describe('prescribed limits', () => {
  const prescription = (limits, spo2Scale = 1, overrides = {}) =>
    aRecord('prescribed-limits', { prescriber: 'Dr Hale', spo2Scale, limits }, overrides);

  test('move only the ends that they name', () => {
    const preterm = prescription({ systolic: { low: 45 }, spo2: { low: 88, high: 95 } });
    expectEdges(days(2), { ...newborn, systolic: '44C 45-', spo2: '79C 80H 87H 88- 95- 96H' }, [preterm]);
  });

  test('can be stricter than usual', () => {
    expectEdges(years(40), { spo2: '91H 93H 94-' }, [prescription({ spo2: { low: 94 } })]);
  });

  test.for([
    ['an adult', years(40), { respiratoryRate: { low: 12 } }, { respiratoryRate: '8C 9H' }],
    ['a newborn', days(2), { systolic: { low: 65 } }, { systolic: '59C 60H' }],
    ["a mother's systolic", mother(1), { systolic: { high: 140 } }, { systolic: '159H 160C' }],
  ])('leave the critical threshold unchanged when stricter, for %s', ([, who, limits, edges]) => {
    expectEdges(who, edges, [prescription(limits)]);
  });

  test('make an SpO2 of 92 high, not medium, when it is above their maximum', () => {
    expectEdges(years(70), { spo2: '91- 92H' }, [prescription({ spo2: { high: 91 } }, 2)]);
  });

  test('SpO2 scale 2 aims at 88 to 92, and alerts on too much oxygen', () => {
    const scale2 = [prescription({}, 2)];
    expectEdges(years(70), { spo2: '79C 80H 87H 88- 91- 97-' }, scale2);
    expect(priority(years(70), { spo2: 96, oxygen: 'oxygen' }, scale2)).toBe('none');
    expect(findings(years(70), { spo2: 97, oxygen: 'oxygen' }, scale2)[0]).toEqual({
      cause: 'spo2',
      priority: 'high',
      words: 'SpO2 97% on oxygen',
    });
  });

  test('hold from their own time until they are ended or withdrawn', () => {
    const athlete = prescription({ heartRate: { low: 42 } });
    const ended = prescription({}, 1, { occurredAt: addHours(NOW, 2) });
    const at = (hours, records) => priority(years(25), { heartRate: 45 }, records, addHours(NOW, hours));
    expect([-1, 1, 3].map((hours) => at(hours, [athlete, ended]))).toEqual(['high', 'none', 'high']);
    const correction = { of: athlete.id, reason: 'Wrong patient', enteredInError: true };
    expect(at(1, [athlete, prescription(athlete.body.limits, 1, { correction })])).toBe('high');
  });
});

test('measuring one more sign never makes a set less urgent', async () => {
  const whole = (min, max) => fc.integer({ min, max });
  const signs = {
    heartRate: whole(20, 250),
    systolic: whole(50, 260),
    respiratoryRate: whole(0, 70),
    spo2: whole(75, 100),
    temperature: whole(340, 410).map((tenths) => tenths / 10),
    oxygen: fc.constantFrom('air', 'oxygen'),
  };
  const someSigns = fc.record(signs, { requiredKeys: [] });
  const urgency = (...given) => ['none', 'medium', 'high', 'critical'].indexOf(priority(...given));
  await fc.assert(
    fc.property(whole(0, 30), someSigns, someSigns, (age, first, more) => {
      expect(urgency(years(age), { ...more, ...first })).toBeGreaterThanOrEqual(urgency(years(age), first));
    }),
  );
});
