import { expect, test } from 'vitest';
import { readAmount, readUnit } from './units.ts';

test.each([
  ['mcg', ['ug', 'µg', 'MCG', 'micrograms']],
  ['g', ['GM', 'gram']],
  ['mL', ['ml', 'cc', ' ML ']],
  ['units', ['U', '[iU]', 'UNIT(S)', 'Units', 'I.U.']],
  ['mEq', ['meq']],
  ['tablet', ['{tbl}', 'TAB', 'tabs']],
  ['patch', ['PTCH', 'patches']],
  ['drop', ['[drp]', 'gtts']],
  [null, ['mg/kg', 'mL/h', '', 'constructor', 'ms', '3']],
])('the one spelling is %s for %j', (unit, spellings) => {
  expect(spellings.map(readUnit)).toEqual(spellings.map(() => unit));
});

test('millions of units are written out', () => {
  expect(readAmount(2.4, 'million units')).toEqual({ value: '2400000', unit: 'units' });
  expect(readAmount(-1, 'mg')).toBeNull();
});
