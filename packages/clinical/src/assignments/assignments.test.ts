import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NOW, sampleFacility } from '../../../../test/support/samples.ts';
import { addMinutes } from '../time/index.ts';
import { assign, familyOf, nurseByPatient } from './plan.ts';
import { responsibleNurses, shiftsInReach } from './responsibility.ts';
import { loadOf, suggestAssignments, weightOf } from './suggest.ts';

const aBed = (id, rest = {}) => ({ id, motherId: null, doses: 0, alerts: 0, ...rest });
const beds = (count) => Array.from({ length: count }, (_, index) => aBed(`bed-${index}`));
const nursesOf = (patients, assignments) => patients.map(({ id }) => nurseByPatient(assignments).get(id));

describe('the suggested split', () => {
  const needs = fc.record({
    doses: fc.nat(20),
    alerts: fc.nat(3),
    isBaby: fc.boolean(),
    lastNurse: fc.nat(12),
  });

  test('gives every patient one nurse, keeps families whole, and leaves loads within two families of each other', () =>
    fc.assert(
      fc.property(
        fc.array(needs, { minLength: 1, maxLength: 40, size: 'max' }),
        fc.integer({ min: 1, max: 8 }),
        (drawn, count) => {
          const patients = drawn.map((one, index) =>
            aBed(`bed-${index}`, {
              ...one,
              motherId: one.isBaby && index % 3 > 0 ? `bed-${index - (index % 3)}` : null,
            }),
          );
          const nurseIds = Array.from({ length: count }, (_, index) => `nurse-${index}`);
          const lastNurses = new Map(
            drawn.map(({ lastNurse }, index) => [`bed-${index}`, `nurse-${lastNurse}`]),
          );
          const assignments = suggestAssignments(patients, nurseIds, lastNurses);
          const nurses = nurseByPatient(assignments);

          expect(assignments).toHaveLength(patients.length);
          for (const patient of patients) {
            expect(nurseIds).toContain(nurses.get(patient.id));
            expect(nurses.get(patient.id)).toBe(nurses.get(familyOf(patient)));
          }
          const weigh = (isOwn) => weightOf(loadOf(patients.filter(isOwn)));
          const loads = nurseIds.map((nurse) => weigh(({ id }) => nurses.get(id) === nurse));
          const heaviest = Math.max(
            ...patients.map((one) => weigh((other) => familyOf(other) === familyOf(one))),
          );
          expect(Math.max(...loads) - Math.min(...loads)).toBeLessThan(2 * heaviest);
        },
      ),
    ));

  test('deals like patients out in runs of neighbouring rooms', () => {
    expect(nursesOf(beds(6), suggestAssignments(beds(6), ['a', 'b', 'c'], new Map())).join('')).toBe(
      'aabbcc',
    );
  });

  test("keeps yesterday's nurse where the loads allow, and not where they do not", () => {
    const lastNurses = (letters) => new Map(beds(4).map(({ id }, index) => [id, letters[index]]));
    const split = (letters) =>
      nursesOf(beds(4), suggestAssignments(beds(4), ['a', 'b'], lastNurses(letters))).join('');
    expect([split('baab'), split('aaaa')]).toEqual(['baab', 'aabb']);
  });

  test('gives the nurse of a very busy patient fewer others', () => {
    const patients = [aBed('busy', { doses: 12, alerts: 2 }), ...beds(3)];
    expect(nursesOf(patients, suggestAssignments(patients, ['a', 'b'], new Map())).join('')).toBe('abbb');
  });
});

test('assigning one twin moves the other and their mother, and nobody else', () => {
  const census = [
    aBed('mother'),
    aBed('a', { motherId: 'mother' }),
    aBed('b', { motherId: 'mother' }),
    aBed('other'),
  ];
  const plan = assign({ chargeUserId: 'c', nurseIds: ['n'], assignments: [] }, ['a'], 'n', census);
  expect(nursesOf(census, plan.assignments)).toEqual(['n', 'n', 'n', undefined]);
  expect(assign(plan, ['mother'], null, census).assignments).toEqual([]);
});

test('at any minute, with any staffing, a patient has a nurse who is signed in or else the back-up', () => {
  const duty = fc.option(
    fc.record({ isAccepted: fc.boolean(), isOnBreak: fc.boolean(), isSignedIn: fc.boolean() }),
  );
  return fc.assert(
    fc.property(fc.nat(24 * 60), fc.tuple(duty, duty, duty), (minutes, drawn) => {
      const shifts = shiftsInReach(addMinutes(NOW, minutes), sampleFacility);
      const duties = Object.entries(shifts).flatMap(([userId, shift], index) =>
        shift && drawn[index]
          ? { ...shift, ...drawn[index], userId, acceptedAt: drawn[index].isAccepted ? NOW : null }
          : [],
      );
      const covers = new Map(
        duties.filter(({ isOnBreak }) => isOnBreak).map(({ userId }) => [userId, 'cover']),
      );
      const signedIn = new Set(duties.filter(({ isSignedIn }) => isSignedIn).map(({ userId }) => userId));
      const responsible = responsibleNurses({ duties, covers, signedIn, backUp: ['charge'] }, shifts);
      expect(responsible.some((id) => id === 'charge' || signedIn.has(id))).toBe(true);
      expect(responsible.filter((id) => covers.has(id))).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});
