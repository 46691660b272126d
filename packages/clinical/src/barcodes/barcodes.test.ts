import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { codesMatch, findProduct, isPackExpired, normalisedCodes, readPackCode } from './index.ts';
import { gtinOfNdc } from './ndc.ts';

const GS = '\u001d';
const GTIN = '00312345678906';
const newYork = { name: 'America/New_York', offsetMinutes: -300, changes: [] };
const anyNdc = fc.stringMatching(/^[1-9]\d{9}$/);

function packOf(text: string) {
  const reading = readPackCode(text);
  if (reading.kind !== 'pack') throw new Error(`Read as ${JSON.stringify(reading)}`);
  return reading.pack;
}

describe('matching', () => {
  test.each([
    '312345678906',
    '0312345678906',
    GTIN,
    `01${GTIN}`,
    `]E00312345678906`,
    `]e001${GTIN}`,
    '1234567890',
  ])('%s matches an order for its NDC, of 10 or 11 digits', (scanned) => {
    const orders = ['12345-6789-0', '12345678900', '12345-6789-00'];
    expect(orders.filter((ndc) => codesMatch(scanned, ndc))).toEqual(orders);
  });

  test.each([
    ['0904-0530-61', '00904053061'],
    ['63323-508-31', '63323050831'],
    ['12345-6789-1', '12345678901'],
    ['12345-678-09', '12345067809'],
    ['12345-0678-9', '12345067809'],
  ])('the pack of %s matches its padded form %s', (ndc, padded) => {
    expect(codesMatch(gtinOfNdc(ndc.replaceAll('-', '')), padded)).toBe(true);
  });

  test('a GTIN with any one digit wrong is damaged, and never a match', () =>
    fc.assert(
      fc.property(anyNdc, fc.nat(13), fc.integer({ min: 1, max: 9 }), (ndc, place, shift) => {
        const gtin = gtinOfNdc(ndc);
        const wrong = gtin.slice(0, place) + ((Number(gtin[place]) + shift) % 10) + gtin.slice(place + 1);
        expect(readPackCode(`01${wrong}`)).toEqual({ kind: 'damaged', cause: 'check-digit' });
        expect([codesMatch(wrong, ndc), codesMatch(wrong, wrong)]).toEqual([false, false]);
      }),
    ));

  test('a pack matches no NDC but its own', () =>
    fc.assert(
      fc.property(
        anyNdc,
        anyNdc,
        (a, b) => codesMatch(gtinOfNdc(a), a) && codesMatch(gtinOfNdc(a), b) === (a === b),
      ),
    ));

  test("a pharmacy's own code matches only exactly, and zeros match nothing", () => {
    expect(readPackCode('RX-0042')).toEqual({ kind: 'other' });
    expect([']C0RX-0042', 'rx-0042', 'RX-42'].map((code) => codesMatch(code, 'RX-0042'))).toEqual([
      true,
      false,
      false,
    ]);
    expect(codesMatch('00000000000', '00000000000')).toBe(false);
  });

  test('a code that two products claim names neither', () => {
    const [one, other] = [{ barcodes: ['1234567890'] }, { barcodes: ['1234567890'] }];
    expect(findProduct(GTIN, [one])).toBe(one);
    expect(findProduct(GTIN, [one, other])).toBeUndefined();
  });

  test('normalising any text twice changes nothing more', () =>
    fc.assert(
      fc.property(
        fc.oneof(fc.stringMatching(/^[\d()-]{0,30}$/), fc.stringMatching(/^\d{10,16}$/)),
        (text) => {
          expect(normalisedCodes(text).flatMap(normalisedCodes)).toEqual(normalisedCodes(text));
        },
      ),
    ));
});

describe('GS1 codes', () => {
  test.each([
    `${GS}01${GTIN}1720120010A17${GS}2100003`,
    `]d201${GTIN}2100003${GS}1720123110A17`,
    `]C101${GTIN}${GS}17201200${GS}10A17${GS}2100003${GS}\r\n`,
    `(01) ${GTIN} (17) 201200 (10) A17 (21) 00003`,
    `https://id.example.com/01/312345678906/10/A17/21/00003?17=201200&linkType=all`,
  ])('%j gives the lot, the serial number and the last day of the month', (text) => {
    expect(packOf(text)).toEqual({
      gtin: GTIN,
      ndc: '1234567890',
      lot: 'A17',
      serial: '00003',
      expires: '2020-12-31',
    });
  });

  test.each([
    [`01${GTIN}17201300`, 'expiry-date'],
    [`01${GTIN}17270229`, 'expiry-date'],
    [`01${GTIN}172012`, 'malformed'],
    [`01${GTIN}1720120017391231`, 'malformed'],
    [`01${GTIN}10${'A'.repeat(21)}`, 'malformed'],
    [']d210A17', 'no-product'],
  ])('%s is damaged: %s', (text, cause) => {
    expect(readPackCode(text)).toEqual({ kind: 'damaged', cause });
  });

  test("a pack is good until the end of its last day, by the facility's calendar", () => {
    const pack = packOf(`01${GTIN}17280200`);
    expect(isPackExpired(pack, '2028-03-01T04:59:59.000Z', newYork)).toBe(false);
    expect(isPackExpired(pack, '2028-03-01T05:00:00.000Z', newYork)).toBe(true);
  });
});
