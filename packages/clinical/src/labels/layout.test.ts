import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOwnCode, LABEL_DOTS, labelLines, layOutLabel, ownCode } from './index.ts';

const letters = (texts) => texts.join('').normalize('NFC').replace(/\s/g, '');
const lines = [
  'Milk for Lindqvist, Baby Girl A',
  'Thawed, fortified',
  'Expressed 19 Feb 2027 10:00',
  'USE BY 23 Feb 2027 10:00',
];

test('any name of up to 60 characters is laid out whole, inside the label and clear of the code', async () => {
  const names = fc.string({
    unit: fc.constantFrom(...'aiWMÉøß ^~<-,王'),
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  await fc.assert(
    fc.property(names, (name) => {
      const label = { kind: 'milk', code: 'BM-0123456789AB', name, mrn: '700100', lines } as const;
      const { rows, code } = layOutLabel(label);
      expect(letters(rows.map(({ text }) => text))).toBe(letters([name, ...labelLines(label)]));
      for (const { x, baseline } of rows) {
        expect(baseline).toBeLessThan(LABEL_DOTS.height);
        expect(baseline < code.y || x > code.x + code.size).toBe(true);
      }
    }),
  );
});

test('text that cannot fit is refused, never cut', () => {
  expect(layOutLabel({ kind: 'milk', code: 'BM-1', name: 'W'.repeat(200), mrn: '1', lines })).toBeNull();
});

test('our own code is known for what it is, and for nothing else', async () => {
  await fc.assert(
    fc.property(fc.uuid(), (id) => {
      expect(isOwnCode('milk', `]Q1${ownCode('milk', id)}`)).toBe(true);
      expect(isOwnCode('milk', ownCode('specimen', id))).toBe(false);
    }),
  );
});
