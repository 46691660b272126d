import { expect, test } from 'vitest';
import { news2, news2Parts, news2Risk, writeNews2 } from './news2.ts';

const adult = { group: 'adult', prescribed: null };
const onScale2 = { group: 'adult', prescribed: { spo2Scale: 2, limits: {} } };
const well = {
  respiratoryRate: 16,
  spo2: 98,
  oxygen: 'air',
  systolic: 120,
  heartRate: 70,
  consciousness: 'alert',
  temperature: 37,
};

test.for([
  ['respiratoryRate', '8:3 9:1 11:1 12:0 20:0 21:2 24:2 25:3'],
  ['spo2', '91:3 92:2 93:2 94:1 95:1 96:0'],
  ['spo2', '83:3 84:2 85:2 86:1 87:1 88:0 93:0 100:0', onScale2, 'air'],
  ['spo2', '83:3 84:2 85:2 86:1 87:1 88:0 92:0 93:1 94:1 95:2 96:2 97:3', onScale2, 'oxygen'],
  ['systolic', '90:3 91:2 100:2 101:1 110:1 111:0 219:0 220:3'],
  ['heartRate', '40:3 41:1 50:1 51:0 90:0 91:1 110:1 111:2 130:2 131:3'],
  ['temperature', '35:3 35.1:1 36:1 36.1:0 38:0 38.1:1 39:1 39.1:2'],
  ['oxygen', 'air:0 oxygen:2'],
  ['consciousness', 'alert:0 confused:3 voice:3 pain:3 unresponsive:3'],
])('points for %s: %s', ([part, expected, limits = adult, oxygen]) => {
  const points = (value) => news2({ oxygen, [part]: Number(value) || value }, limits).parts[part];
  expect(expected.replace(/(\S+):\d/g, (_, value) => `${value}:${points(value)}`)).toBe(expected);
});

test.for([
  [{}, 'NEWS2 0', 'low'],
  [{ oxygen: 'oxygen', heartRate: 115 }, 'NEWS2 4', 'low'],
  [{ systolic: 90 }, 'NEWS2 3', 'single'],
  [{ systolic: 90, heartRate: 115 }, 'NEWS2 5', 'medium'],
  [{ systolic: 90, heartRate: 131 }, 'NEWS2 6', 'medium'],
  [{ systolic: 90, heartRate: 131, spo2: 95 }, 'NEWS2 7', 'high'],
])('a full set with %o is %s: %s', ([changes, words, risk]) => {
  const score = news2({ ...well, ...changes }, adult);
  expect([writeNews2(score), news2Risk(score)]).toEqual([words, risk]);
});

test.for(news2Parts)('without %s the score is incomplete, and never low', (part) => {
  const score = news2({ ...well, [part]: undefined }, adult);
  expect([writeNews2(score), news2Risk(score)]).toEqual(['NEWS2 incomplete', null]);
});

test('an incomplete score says the least that it can be', () => {
  expect(writeNews2(news2({ heartRate: 135, systolic: 95 }, adult))).toBe('NEWS2 incomplete, at least 5');
});

test('on scale 2 a saturation above the target cannot be scored without knowing about oxygen', () => {
  expect([92, 93].map((spo2) => news2({ spo2 }, onScale2).parts.spo2)).toEqual([0, null]);
});

test('children, new mothers and a lone weight get no score', () => {
  for (const group of ['newborn', 'child', 'mother']) expect(news2(well, { ...adult, group })).toBeNull();
  expect(news2({ weight: 70 }, adult)).toBeNull();
});
