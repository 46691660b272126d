import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventOf, feedingFrom, labelOf, someMilk } from '../../../../test/support/infants.ts';
import { aFact, aRecord, NOW } from '../../../../test/support/samples.ts';
import { combineJudgements, latestVersions } from '../records/index.ts';
import { addHours, addMinutes } from '../time/index.ts';
import {
  containerWithLabel,
  isMilkOf,
  judgeMilkFact,
  milkActionSchema,
  milkKinds,
  milkProblem,
  milkStock,
  storageSchema,
} from './index.ts';

const mothers = [randomUUID(), randomUUID()];

/** Anything that a phone could record, whether or not a screen would have allowed it. */
const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'label',
      'label',
      'event',
      'event',
      'event',
      'split',
      'pool',
      'feed',
      'correct',
      'withdraw',
    ),
    minutesLater: fc.constantFrom(1, 1, 30, 120, 239, 240, 1440, 5760, 259_000),
    hoursBack: fc.constantFrom(0, 0, 1, 5, 100),
    motherId: fc.constantFrom(mothers[0], ...mothers),
    storage: fc.constantFrom(...storageSchema.options),
    action: fc.constantFrom(...milkActionSchema.options),
    picks: fc.tuple(fc.nat(50), fc.nat(50)),
  }),
  { minLength: 5, maxLength: 25, size: 'max' },
);

/** Yields the ward after each step. Each container's `holds` is whose milk is really in it. */
function* play(sequence) {
  const [records, containers] = [[], []];
  let now = NOW;
  for (const { kind, minutesLater, hoursBack, motherId, storage, action, picks } of sequence) {
    now = addMinutes(now, minutesLater);
    const occurredAt = addHours(now, -hoursBack);
    const add = (factKind, body, rest = {}) =>
      records.push(aRecord(factKind, body, { occurredAt, documentedAt: now, ...rest }));
    const stored = { storage, expressedAt: occurredAt, thawedAt: storage === 'thawed' ? now : null };
    const [first, second] = picks.map((pick) => containers[pick % containers.length]);
    const containerId = randomUUID();

    if (kind === 'label' || !first) {
      add('milk-label', someMilk(motherId, { containerId, ...stored }));
      containers.push({ motherId, containerId, holds: [motherId] });
    } else if (kind === 'event') add('milk-event', eventOf(first, action));
    else if (kind === 'feed') add('feeding', feedingFrom(first, '1'));
    else if (kind === 'split' || kind === 'pool') {
      const from = [...new Set(kind === 'pool' ? [first, second] : [first])];
      const sources = from.map((source) => ({
        containerId: source.containerId,
        label: labelOf(source),
        volumeMl: '5',
      }));
      add('milk-transfer', { motherId, containerId, sources });
      containers.push({ motherId, containerId, from, holds: from.flatMap(({ holds }) => holds) });
    } else {
      const latest = latestVersions(records, ...milkKinds).filter(
        ({ correction }) => !correction?.enteredInError,
      );
      const target = latest[picks[0] % latest.length];
      const changes = { 'milk-label': stored, 'milk-event': { action } }[target?.kind];
      const correction = { of: target?.id, reason: 'Slip', enteredInError: kind === 'withdraw' || !changes };
      if (target) add(target.kind, { ...target.body, ...changes }, { correction });
    }
    yield { now, records, containers };
  }
}

/** Whether the phone, or the server, would let a baby of this mother have the container. */
function passes(motherId, { containerId }, { records, now }) {
  const feeding = aFact('feeding', feedingFrom({ motherId, containerId }, '0.1'), { occurredAt: now });
  const onPhone = containerWithLabel(feeding.body.label.code, milkStock(motherId, records));
  const hers = records.filter((record) => isMilkOf(motherId, record));
  const { refusals, flags } = combineJudgements(judgeMilkFact(feeding, hers));
  return (onPhone !== undefined && !milkProblem(onPhone, now)) || refusals.length + flags.length === 0;
}

test('no sequence of events and corrections revives expired milk, in its own container or another', async () => {
  let checked = 0;
  await fc.assert(
    fc.property(steps, (sequence) => {
      const [expired, seen] = [new Set(), new Set()];
      for (const ward of play(sequence)) {
        const stock = mothers.flatMap((motherId) => milkStock(motherId, ward.records));
        for (const container of ward.containers) {
          // `expiresAt` is still the one from before this step, so milk that ran out meanwhile counts.
          const hasRunOut = (milk) => expired.has(milk) || milk.expiresAt <= ward.now;
          if (hasRunOut(container) || (!seen.has(container) && container.from?.some(hasRunOut)))
            expired.add(container);
          seen.add(container);
          container.expiresAt = stock.find(({ id }) => id === container.containerId)?.expiresAt;
          if (expired.has(container)) expect(container.expiresAt > ward.now).toBe(false);
        }
        const newest = [...expired].at(-1);
        if (newest) expect(passes(newest.motherId, newest, ward)).toBe(false);
        checked += expired.size;
      }
    }),
    { numRuns: 200 },
  );
  expect(checked).toBeGreaterThan(1000);
});

test("no sequence of events and corrections passes another mother's milk, even a drop in a pool", async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.property(steps, (sequence) => {
      // Within the hour, so that expiry does not hide a wrong owner.
      const ward = [...play(sequence.map((step) => ({ ...step, minutesLater: 1, hoursBack: 0 })))].at(-1);
      for (const container of ward.containers) {
        for (const motherId of mothers) {
          const isHers = container.holds.every((owner) => owner === motherId);
          const hasPassed = passes(motherId, container, ward);
          expect(hasPassed && !isHers).toBe(false);
          outcomes.add(hasPassed);
        }
      }
    }),
    { numRuns: 200 },
  );
  expect(outcomes).toEqual(new Set([true, false]));
});
