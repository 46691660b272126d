import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { eventOf, feedingFrom, labelOf, someMilk } from '../../../../test/support/infants.ts';
import { aRecord, NOW } from '../../../../test/support/samples.ts';
import { addHours } from '../time/index.ts';
import { allowedActions, milkProblem, milkStock, recordsStillNeeded } from './index.ts';

const mother = randomUUID();
const hour = (hours) => addHours(NOW, hours);
const label = (overrides = {}, at = 0) =>
  aRecord('milk-label', someMilk(mother, overrides), { occurredAt: hour(at) });
const event = ({ body }, action, at, rest = {}) =>
  aRecord('milk-event', eventOf(body, action), { occurredAt: hour(at), ...rest });
const feed = ({ body }, volumeMl, at) =>
  aRecord('feeding', feedingFrom(body, volumeMl), { occurredAt: hour(at) });
const transfer = (parts, at) => {
  const sources = parts.map(([{ body }, volumeMl]) => ({
    containerId: body.containerId,
    label: labelOf(body),
    volumeMl,
  }));
  return aRecord(
    'milk-transfer',
    { motherId: mother, containerId: randomUUID(), sources },
    { occurredAt: hour(at) },
  );
};
/** Without changes, it marks the record as entered in error. */
const correct = ({ id, kind, body, occurredAt }, at, changes?) => {
  const correction = { of: id, reason: 'Slip', enteredInError: !changes };
  return aRecord(kind, { ...body, ...changes }, { occurredAt, documentedAt: hour(at), correction });
};
const stateOf = (origin, ...others) =>
  milkStock(mother, [origin, ...others]).find(({ id }) => id === origin.body.containerId);

describe('expiry', () => {
  test.each([
    [{ storage: 'fresh' }, 4],
    [{ storage: 'refrigerated' }, 96],
    [{ storage: 'frozen' }, 180 * 24],
    [{ storage: 'thawed', thawedAt: hour(200) }, 224],
    [{ storage: 'refrigerated', chilledAt: hour(6) }, 4],
  ])('milk labelled as %o expires at hour %d, and not a moment later', (storage, hours) => {
    const container = stateOf(label(storage));
    expect(milkProblem(container, hour(hours - 0.01))).not.toBe('expired');
    expect(milkProblem(container, hour(hours))).toBe('expired');
  });

  test.each([
    ['milk that stood 6 h at room temperature stays expired when it is refrigerated', { refrigerate: 6 }, 4],
    ['frozen milk with 5 h left expires in 5 h when it is thawed, not 24', { freeze: 1, thaw: 4315 }, 4320],
    ['chilling and freezing count from the time expressed', { refrigerate: 3, freeze: 90 }, 4320],
    ['thawed milk gains nothing from being frozen again', { freeze: 1, thaw: 300, refrigerate: 301 }, 324],
    ['frozen milk put in the refrigerator is thawing', { freeze: 1, refrigerate: 300 }, 324],
    ['warmed milk has 2 h, wherever it goes next', { refrigerate: 1, warm: 10, freeze: 11 }, 12],
    ['fortified milk has 24 h', { refrigerate: 1, fortify: 10 }, 34],
    ['fresh milk that was fortified gains nothing from chilling', { fortify: 1, refrigerate: 2 }, 4],
  ])('%s', (_, events, expiry) => {
    const milk = label();
    const history = Object.entries(events).map(([action, at]) => event(milk, action, at));
    expect(stateOf(milk, ...history).expiresAt).toBe(hour(expiry));
  });

  test('backdating the chilling of expired milk revives nothing', () => {
    const milk = label();
    expect(stateOf(milk, event(milk, 'refrigerate', 1, { documentedAt: hour(6) })).expiresAt).toBe(hour(4));
  });

  test('thawed milk cannot be frozen, and expired milk can only be discarded', () => {
    const thawed = stateOf(label({ storage: 'thawed', thawedAt: NOW }));
    expect(allowedActions(thawed, hour(1))).toEqual(['warm', 'fortify', 'discard']);
    expect(allowedActions(thawed, hour(24))).toEqual(['discard']);
  });
});

describe('volume', () => {
  test('it falls in exact decimals, and comes back when a feeding is corrected', () => {
    const milk = label({ volumeMl: '0.3' });
    const feeds = [feed(milk, '0.1', 1), feed(milk, '0.2', 2)];
    expect(milkProblem(stateOf(milk, ...feeds), hour(3))).toBe('empty');
    expect(stateOf(milk, ...feeds, correct(feeds[1], 3, { volumeMl: '0.1' })).volumeMl).toBe('0.1');
  });

  test("a pool has its earliest parent's expiry and all of their milk", () => {
    const [old, young] = [
      label({ storage: 'refrigerated', expressedAt: hour(-90) }),
      label({ storage: 'refrigerated' }),
    ];
    const pool = transfer(
      [
        [old, '60'],
        [young, '60'],
      ],
      1,
    );
    expect(stateOf(pool, old, young)).toMatchObject({ volumeMl: '120', expiresAt: hour(6) });
    expect(stateOf(young, old, pool).volumeMl).toBe('0');
  });

  test('a pool with thawed milk in it gains nothing from freezing', () => {
    const [fresh, thawed] = [label(), label({ storage: 'thawed', thawedAt: NOW })];
    const pool = transfer(
      [
        [fresh, '60'],
        [thawed, '60'],
      ],
      1,
    );
    expect(stateOf(pool, fresh, thawed, event(pool, 'freeze', 2)).expiresAt).toBe(hour(4));
  });

  test('milk split and poured back sixty times is all still there', () => {
    const records = [label()];
    for (let round = 0; round < 60; round++) {
      const part = transfer([[records.at(-1), '10']], 1);
      records.push(
        part,
        transfer(
          [
            [records.at(-1), '50'],
            [part, '10'],
          ],
          1,
        ),
      );
    }
    expect(stateOf(...records.reverse())).toMatchObject({ volumeMl: '60', expiresAt: hour(4) });
  });

  test('after a split, warming one part leaves the other as it was', () => {
    const milk = label({ storage: 'refrigerated' });
    const part = transfer([[milk, '15']], 1);
    const warming = event(milk, 'warm', 2);
    expect(stateOf(part, milk, warming)).toMatchObject({ volumeMl: '15', expiresAt: hour(96) });
    expect(stateOf(milk, part, warming)).toMatchObject({ volumeMl: '45', expiresAt: hour(4) });
  });
});

describe('corrections', () => {
  const milk = label({ storage: 'refrigerated' });
  const warming = event(milk, 'warm', 10);

  test('a warming charted on the wrong container can be taken back only while the milk is good', () => {
    expect(stateOf(milk, warming, correct(warming, 11)).expiresAt).toBe(hour(96));
    expect(stateOf(milk, warming, correct(warming, 12)).expiresAt).toBe(hour(12));
  });

  test('correcting the label of expired milk revives neither it nor what was split from it', () => {
    const part = transfer([[milk, '15']], 1);
    const stock = milkStock(mother, [milk, part, correct(milk, 97, { expressedAt: hour(50) })]);
    expect(stock.map(({ expiresAt }) => expiresAt)).toEqual([hour(96), hour(96)]);
  });

  test('a label entered in error takes with it every pool that its milk went into', () => {
    const other = label();
    const pool = transfer(
      [
        [milk, '60'],
        [other, '10'],
      ],
      1,
    );
    expect(milkStock(mother, [milk, other, pool, correct(milk, 2)])).toMatchObject([
      { id: other.body.containerId },
    ]);
  });
});

test('phones get the whole history of milk in stock, and none of milk finished days ago', () => {
  const [finished, source] = [label(), label()];
  const part = transfer([[source, '50']], 1);
  const kept = [source, feed(source, '10', 0.5), part, event(part, 'freeze', 2)];
  expect(recordsStillNeeded([finished, feed(finished, '60', 1), ...kept], hour(100))).toEqual(kept);
});

test('discarded milk is reported as discarded, not as empty', () => {
  const milk = label();
  const [container] = milkStock(mother, [milk, event(milk, 'discard', 1)]);
  expect(milkProblem(container, hour(2))).toBe('discarded');
});

test('a pool expires with its oldest milk when that is added last', () => {
  const [newer, older] = [label(), label({ expressedAt: hour(-2) })];
  const pool = transfer(
    [
      [newer, '10'],
      [older, '10'],
    ],
    1,
  );
  const stock = milkStock(mother, [newer, older, pool]);
  expect(stock.find(({ id }) => id === pool.body.containerId).expiresAt).toBe(hour(2));
});
