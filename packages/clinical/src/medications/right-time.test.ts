import { describe, expect, test } from 'vitest';
import {
  aDose,
  aSituation,
  asNeeded,
  doseOf,
  ofDrug,
  packOf,
  tryDose,
} from '../../../../test/support/doses.ts';
import { anOrder, aPhase } from '../../../../test/support/orders.ts';
import { aPatient, aRecord, newYork, NOW } from '../../../../test/support/samples.ts';
import { addHours, addMinutes } from '../time/index.ts';
import {
  aboutOrder,
  dosesForPack,
  effectChecks,
  groupOrders,
  infusionsInPlace,
  lookUpCode,
  patchesInPlace,
  timetable,
} from './index.ts';

const at = (hours) => addHours(NOW, hours);
const found = (...tried: Parameters<typeof tryDose>) => tryDose(...tried).findings.map(({ code }) => code);
const states = (world) => timetable(aSituation(world).chart, world.now, newYork).map(({ state }) => state);
const every = (hours, rest = {}) =>
  anOrder({ startsAt: NOW, schedule: { kind: 'interval', everyMinutes: hours * 60 }, ...rest });
const forPain = { indication: 'pain' };

function givenElsewhere(order, givenAt) {
  const { drugName, contents } = aDose().body;
  return {
    externalId: 'ed-1',
    orderId: order?.id ?? null,
    drugName,
    contents,
    amount: null,
    givenAt,
    givenBy: null,
  };
}

describe('windows', () => {
  test.for([
    [-61, ['early']],
    [-60, []],
    [60, []],
    [61, ['late']],
  ])('%i minutes from the due time finds %j', ([minutes, codes]) => {
    expect(found(anOrder(), { now: addMinutes(NOW, minutes) })).toEqual(codes);
  });

  test('an overdue dose is missed once the next one opens', () => {
    const orders = [every(6, { count: 2 })];
    expect(states({ orders, now: at(4.9) })).toEqual(['overdue', 'upcoming']);
    expect(states({ orders, now: at(5) })).toEqual(['missed', 'due']);
  });

  test('of six doses, three given and then discontinued, three stay given and none is due', () => {
    const order = every(4, { count: 6 });
    const records = [0, 4, 8].map((hours) => aDose(order, { now: at(hours) }));
    const orders = [{ ...order, status: 'discontinued', inactiveSince: at(9) }];
    expect(states({ orders, records, now: at(12) })).toEqual(['given', 'given', 'given']);
  });

  test('at 00:10 the night nurse sees the dose of 07:15', () => {
    const orders = [
      anOrder({ startsAt: NOW, schedule: { kind: 'clock', times: ['07:15'], everyDays: 1, weekdays: [] } }),
    ];
    expect(timetable(aSituation({ orders }).chart, '2027-02-10T05:10:00.000Z', newYork)).toMatchObject([
      { dueAt: '2027-02-10T12:15:00.000Z', state: 'upcoming' },
    ]);
  });
});

describe('double doses', () => {
  const order = anOrder();

  test("a second scan after a dose is that dose again, and not tomorrow's given early", () => {
    expect(found(order, { records: [aDose(order)], now: at(3) })).toEqual(['double-dose']);
  });

  test('a dose entered in error is due again', () => {
    const dose = aDose(order);
    const withdrawn = aRecord('dose', dose.body, {
      correction: { of: dose.id, reason: 'Not given', enteredInError: true },
    });
    expect(found(order, { records: [dose, withdrawn] })).toEqual([]);
  });

  test('a dose given elsewhere on the order settles the dose that was open', () => {
    expect(found(order, { dosesElsewhere: [givenElsewhere(order, at(-0.5))] })).toEqual(['double-dose']);
  });

  test('a single dose stays given when its order is moved', () => {
    const once = anOrder({ startsAt: NOW, schedule: { kind: 'once' } });
    const moved = { ...once, phases: [aPhase({ startsAt: at(5), schedule: { kind: 'once' } })] };
    expect(found(moved, { records: [aDose(once)], now: at(5) })).toEqual(['double-dose']);
  });

  test('a dose that was refused can still be given, with a reason', () => {
    const refusal = aRecord('dose', {
      ...aboutOrder(order),
      dueAt: NOW,
      status: 'refused',
      reason: 'Nausea',
    });
    expect(found(order, { records: [refusal] })).toEqual(['withheld-before']);
  });

  test("another nurse's claim stops a dose, and once lapsed needs a reason", () => {
    const doseClaims = [
      {
        orderId: order.id,
        dueAt: NOW,
        userId: 'ben',
        userName: 'Ben',
        claimedAt: NOW,
        lapsesAt: addMinutes(NOW, 5),
      },
    ];
    expect(found(order, { doseClaims })).toEqual(['claimed']);
    expect(found(order, { doseClaims, now: addMinutes(NOW, 5) })).toEqual(['lapsed-claim']);
    expect(found(order, { doseClaims, userId: 'ben' })).toEqual([]);
  });
});

describe('too soon', () => {
  test.for([
    [3, []],
    [3.1, ['too-soon']],
  ])('on a six-hourly order, after a dose %d hours late, the next finds %j', ([hours, codes]) => {
    const order = every(6);
    const records = [aDose(order, { now: at(hours) }, { overrides: { late: 'Asleep' } })];
    expect(found(order, { records, now: at(6) })).toEqual(codes);
  });

  test('uneven ward times are measured by the gap before each dose', () => {
    const order = anOrder({
      schedule: { kind: 'clock', times: ['10:00', '13:00'], everyDays: 1, weekdays: [] },
    });
    expect(found(order, { records: [aDose(order)], now: at(3) })).toEqual([]);
  });

  test.for([
    [-1.9, ['same-ingredient']],
    [-2, []],
  ])('the same ingredient given elsewhere at %d hours finds %j', ([hours, codes]) => {
    expect(found(anOrder(), { dosesElsewhere: [givenElsewhere(null, at(hours))] })).toEqual(codes);
  });

  test('"once, may repeat" opens its repeat after the first dose, and only once', () => {
    const order = anOrder({
      phases: [
        aPhase({ startsAt: NOW, schedule: { kind: 'once' } }),
        aPhase({ schedule: asNeeded(), count: 1 }),
      ],
    });
    expect(found(order, {}, { ...forPain, dueAt: null })).toEqual(['first-dose-open']);
    const first = aDose(order);
    const repeat = aDose(order, { records: [first], now: at(3) }, forPain);
    expect(found(order, { records: [first, repeat], now: at(6) }, forPain)).toEqual(['used-up']);
  });
});

test('a pack that fits a due dose and an as-needed order leaves the choice to the nurse, once', () => {
  const [scheduled, prn] = [anOrder({ dosing: doseOf('50 mg') }), anOrder({ schedule: asNeeded() })];
  const situation = aSituation({ orders: [scheduled, prn, anOrder({ status: 'discontinued' })] });
  const scanned = lookUpCode(packOf(prn), situation);
  const due = { orderId: scheduled.id, dueAt: NOW };
  expect(dosesForPack(scanned, [], situation)).toEqual([due, { orderId: prn.id, dueAt: null }]);
  expect(dosesForPack(scanned, [tryDose(scheduled)], situation)).toEqual([due]);
});

describe('what a dose leaves to follow up', () => {
  test.for([
    ['intravenous', 30],
    ['oral', 60],
  ])('an as-needed %s dose has its effect checked after %i minutes', ([route, minutes]) => {
    const order = anOrder({ schedule: asNeeded(), routes: [route] });
    const dose = aDose(order, {}, forPain);
    const check = aRecord(
      'effect-check',
      { ...aboutOrder(order), effect: 'effective', note: null },
      { occurredAt: at(1) },
    );
    expect(effectChecks({ orders: [order], records: [dose] })).toMatchObject([
      { dueAt: addMinutes(NOW, minutes) },
    ]);
    expect(effectChecks({ orders: [order], records: [dose, check] })).toEqual([]);
  });

  test('a patch outlives its order, and must come off before the next order puts one on', () => {
    const patch = (mg) =>
      anOrder(ofDrug(`nicotine ${mg} mg/24 hr patch`, '1 patch', { routes: ['transdermal'] }));
    const [old, next] = [patch(21), patch(14)];
    const world = {
      orders: [{ ...old, status: 'discontinued' }, next],
      records: [aDose(old, {}, { site: 'Left arm' })],
      now: at(24),
    };
    expect(patchesInPlace(world)).toHaveLength(1);
    expect(found(next, world)).toEqual(['patch-on', 'no-site']);
    world.records.push(aRecord('patch-removal', aboutOrder(old), { occurredAt: at(24) }));
    expect(found(next, world, { site: 'Right arm' })).toEqual([]);
  });

  test('an infusion is listed, whatever becomes of its order, until it is stopped', () => {
    const running = {
      dosing: doseOf('125 mL/h', 'infusion'),
      schedule: { kind: 'continuous' },
      routes: ['intravenous'],
    };
    const order = anOrder(ofDrug('sodium chloride 0.9% 1000 mL bag', '', running));
    const change = (change, hours) =>
      aRecord('infusion-change', { ...aboutOrder(order), change, reason: 'Done' }, { occurredAt: at(hours) });
    const { chart } = aSituation({
      orders: [{ ...order, status: 'discontinued' }],
      records: [aDose(order, {}, { dose: '125' }), change('pause', 1)],
    });
    expect(infusionsInPlace(chart)).toMatchObject([{ isPaused: true, rate: { value: '125', unit: 'mL/h' } }]);
    expect(groupOrders(chart, [], at(72)).infusions).toHaveLength(1);
    chart.records.push(change('stop', 2));
    expect(infusionsInPlace(chart)).toEqual([]);
  });
});

test("a discharge ends an active order's doses", () => {
  const { chart } = aSituation({ orders: [anOrder()], patient: aPatient({ dischargedAt: NOW }) });
  expect(timetable(chart, NOW, newYork)).toEqual([]);
});

test("yesterday's patch must be removed before the same order's next one", () => {
  const order = anOrder(ofDrug('nicotine 21 mg/24 hr patch', '1 patch', { routes: ['transdermal'] }));
  const records = [aDose(order, {}, { site: 'Left arm' })];
  const { findings } = tryDose(order, { records, now: addHours(NOW, 24) }, { site: 'Right arm' });
  expect(findings).toEqual([{ code: 'patch-on', at: NOW, what: 'Left arm' }]);
});

test('an effect check is overdue 15 minutes after it is due', () => {
  const order = anOrder({ schedule: asNeeded() });
  expect(
    effectChecks({ orders: [order], records: [aDose(order, {}, { indication: 'pain' })] }),
  ).toMatchObject([{ dueAt: '2027-02-09T16:00:00.000Z', overdueAt: '2027-02-09T16:15:00.000Z' }]);
});

test.for([
  [119, ['same-ingredient']],
  [120, []],
])('the same ingredient on another order %i minutes earlier finds %j', ([minutes, expected]) => {
  const records = [{ ...aDose(anOrder()), occurredAt: addMinutes(NOW, -minutes) }];
  expect(tryDose(anOrder(), { records }).findings.map(({ code }) => code)).toEqual(expected);
});
