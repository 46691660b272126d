import { expect, test } from 'vitest';
import { startProgram } from '../../../../../test/support/program.ts';

const barcode = (...args: string[]) => startProgram('facility', {}, ['barcode', ...args]).ended;

test('the barcode command prints what a code holds, with no database', async () => {
  const [json, plain] = await Promise.all([
    barcode('<GS>01003123456789061720120010A17<GS>2100003', '--json'),
    barcode('12345-6789-0'),
  ]);
  expect(JSON.parse(json.stdout)).toEqual({
    gtin: '00312345678906',
    ndc: '1234567890',
    lot: 'A17',
    serial: '00003',
    expires: '2020-12-31',
  });
  expect(plain.stdout).toMatch(/^GTIN +00312345678906\nNDC +1234567890\nLot +none/);
});

test('the barcode command fails with the cause', async () => {
  expect(await barcode('312345678907', '--json')).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'The code cannot be read: its check digit is wrong.\n',
  });
});
