import { printLabels } from '@bedside/contract/labels';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { renderZpl } from '../../../../../test/stand-ins/printer.ts';
import { decodeBarcodes, fitPrinter } from '../../../../../test/support/labels.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { toZpl } from './zpl.ts';

const bandFor = ({ name, mrn, wristbandCode }) => ({
  kind: 'wristband',
  code: wristbandCode,
  name,
  mrn,
  lines: [],
});
const print = (ward, patient, label = bandFor(patient)) =>
  ward.as('nurse').call(printLabels, { patientId: patient.id, labels: [label] });
const printedWords = (zpl) =>
  [...zpl.matchAll(/\^FD(.*?)\^FS/g)].map(([, field]) => decodeURIComponent(field.replaceAll('_', '%')));

test('the ZPL that the printer receives renders to a barcode that reads back, under the very name', async ({
  ward,
}) => {
  const printer = await fitPrinter(ward);
  const patient = await ward.admit({ name: 'Núñez^XZ~JA, <Zoë>', wristbandCode: 'AC_12^34~5' });
  await print(ward, patient);
  await expect.poll(() => printer.labels).toHaveLength(1);
  expect(await decodeBarcodes(await renderZpl(printer.labels[0]))).toEqual([patient.wristbandCode]);
  expect(printedWords(printer.labels[0]).slice(0, 2)).toEqual([patient.name, `MRN ${patient.mrn}`]);
  expect(await ward.auditTrail()).toContainEqual(
    expect.objectContaining({ action: 'print-labels', patientId: patient.id }),
  );
});

test('no text becomes a printer command', async () => {
  const hostile = fc.string({
    unit: fc.constantFrom('^XZ', '~JA', '^FS', '_5E', '\\&', '\n', 'é', 'a'),
    minLength: 1,
  });
  await fc.assert(
    fc.property(hostile, (words) => {
      const zpl = toZpl({ kind: 'specimen', code: words, name: words, mrn: words, lines: [words] });
      expect(zpl.replace(/\^FT\d+,\d+\^A0N,\d+,\d+\^FH\^FD[^^~\n]*\^FS\n/g, '')).toMatch(
        /^\^XA\^CI28\^PW456\^LL256\^LH0,0\n\^FO[\d,]+\^BQN,2,\d\^FH\^FD[^^~\n]*\^FS\n\^XZ\n$/,
      );
      expect(printedWords(zpl).at(-1)).toBe(`MA,${words}`);
    }),
  );
});

test('a unit with no printer, and a printer that is off, each say so', async ({ ward }) => {
  const patient = await ward.admit();
  await expect(print(ward, patient)).rejects.toThrow('This unit has no label printer');
  await (await fitPrinter(ward)).switchOff();
  await expect(print(ward, patient)).rejects.toThrow('The label printer does not answer');
});

test("a wristband with one patient's name and another's code is not printed", async ({ ward }) => {
  await fitPrinter(ward);
  const [patient, other] = [await ward.admit(), await ward.admit()];
  await expect(
    print(ward, patient, { ...bandFor(patient), code: other.wristbandCode }),
  ).rejects.toMatchObject({ code: 'conflict' });
});
