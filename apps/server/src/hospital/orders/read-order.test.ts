import { orderContentSchema } from '@bedside/clinical/orders';
import type { Medication, MedicationRequest, TimingRepeat } from '@medplum/fhirtypes';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createDosage,
  listDoses,
  readContent,
  readRequest,
  summarizeOrder,
} from '../../../../../test/support/read-order.ts';

describe('directions in words alone', () => {
  test.each([
    [
      'Take 2 tablets (20 mg total) by mouth 2 (two) times a day for asthma.',
      '2 tablets oral: Daily at 09:00, 21:00',
    ],
    ['1½ tabs p.o. q.h.s.', '1.5 tablets oral: Daily at 21:00'],
    ['half a tablet by mouth every morning', '0.5 tablet oral: Daily at 09:00'],
    ['.5 mg po at 0800 and 2000', '0.5 mg oral: Daily at 08:00, 20:00'],
    ['1,500 mg IV over 90 min q12h', '1,500 mg intravenous: Every 12 hours'],
    [
      'one to two tablets po or NG q4-6h prn pain',
      '1 to 2 tablets oral/enteral-tube: Every 4 hours as needed (pain)',
    ],
    ['Inhale 2 puffs by mouth qid', '2 puffs inhaled: Daily at 09:00, 13:00, 17:00, 21:00'],
    ['Prednisone 1 mg/kg PO STAT', '1 mg/kg oral: Once'],
    [
      '20 mg po daily for 3 days, then 10 mg daily for 3 days, then stop',
      '20 mg, 10 mg oral: Daily at 09:00',
    ],
    ['5-20 mcg/kg/min IV', '5 to 20 mcg/kg/min intravenous: Continuous'],
  ])('%s', (text, expected) => expect(summarizeOrder([{ text }])).toBe(expected));

  test.each([
    '1,5 mg po daily',
    '0,125 mg po daily',
    '1 500 mg po daily',
    '5/325 mg po q6h',
    '5-325 mg po q6h',
    'two 10 mg tablets po daily',
    '20 mg 3 tablets po daily',
    '20 mg daily',
    '20 mg po od',
    '20 mg po once a month',
    '20 mg po daily except Sunday',
    '20 mg po daily and at bedtime',
    '20 mg po daily if SBP > 160',
    '20 mg po daily?',
    '20 mg po daily then stop',
    '20 mg po daily. May increase to 40 mg.',
    '20 mg po daily. Stop after 3 days.',
    '20 mg po prn pain no sooner than 4 hours after the last',
    '1 mg/kg IV q12h. Max 60 mg.',
    '1 patch transdermal daily for 12 hours',
    'Do not give 20 mg po daily',
  ])('"%s" waits for review with its text', (text) => {
    expect(readRequest([{ text }])).toMatchObject({
      outcome: 'review',
      content: { phases: [], originalText: expect.stringContaining(text) },
    });
  });

  test.each([
    '20 mg PO BID. Hold for SBP < 100 or HR < 60',
    '20 mg by mouth twice daily, hold if HR less than 55 beats per minute',
    '0.05-0.5 mcg/kg/min IV, titrate to MAP > 65',
    '5-50 mcg/kg/min IV, titrate to goal RASS -2 to 0',
  ])('"%s" is ready, with its condition in the instructions', (text) => {
    expect(readContent([{ text }])).toMatchObject({ review: null, instructions: text });
  });

  test('limits are read, and hold parameters reach the nurse', () => {
    const text = '20 mg po q4h prn pain. Do not exceed 0.1 g in 24 hours. Hold if pulse < 60.';
    expect(readContent([{ text }])).toMatchObject({
      review: null,
      maxPerDay: { value: '0.1', unit: 'g' },
      instructions: text,
    });
  });
});

describe('words beside a coded 20 mg by mouth daily', () => {
  test.each(['2 tablets daily', '0.02 g once a day, crushed in apple sauce', '10mg Tablet'])(
    '"%s" agrees',
    (text) => {
      expect(summarizeOrder([createDosage({ text })])).toBe('20 mg oral: Daily at 09:00');
    },
  );

  test.each([
    '40 mg',
    '3 tablets daily',
    '20 mg bid',
    '20 mg weekly',
    '20 mg IV daily',
    '20 mg every forty-eight hours',
    '20 mg daily for 1 month',
    '20 mg daily then 10 mg daily',
    '20 mg daily. Give on dialysis days only.',
    'With food. 40 mg twice daily, crushed.',
    'For arthritis. Take 20 mg once a week, crushed.',
    'Per sliding scale',
  ])('"%s" does not', (text) => expect(readRequest([createDosage({ text })]).outcome).toBe('review'));
});

describe('the request itself', () => {
  const category = (code: string) => [{ coding: [{ code }] }];
  test.each<[Partial<MedicationRequest>, string]>([
    [{ status: 'stopped' }, 'not-active'],
    [{ intent: 'proposal' }, 'not-an-order'],
    [{ doNotPerform: true }, 'do-not-perform'],
    [{ category: category('community') }, 'home-medicine'],
    [{ reportedBoolean: true }, 'home-medicine'],
    [{ category: category('discharge') }, 'discharge-medicine'],
  ])('%j is skipped', (changes, code) => {
    expect(readRequest([createDosage()], changes)).toMatchObject({ outcome: 'skipped', cause: { code } });
  });

  test.each<[Partial<MedicationRequest>, string]>([
    [{ status: 'unknown' }, 'unknown-status'],
    [{ category: category('outpatient') }, 'outpatient'],
    [{ modifierExtension: [{ url: 'urn:example:negated' }] }, 'unknown-modifier'],
    [{ medicationCodeableConcept: undefined }, 'no-drug'],
    [
      {
        medicationCodeableConcept: { coding: [{ system: 'urn:oid:2.16.840.1.113883.6.88', code: '197361' }] },
      },
      'unknown-drug-code',
    ],
    [{ medicationCodeableConcept: { text: '10 mL Vial' } }, 'no-drug'],
    [{ medicationReference: { reference: 'Medication/1', display: 'prednisone' } }, 'medication-missing'],
  ])('%j waits for review', (changes, cause) =>
    expect(summarizeOrder([createDosage()], changes)).toBe(cause),
  );

  test('a Medication is found inside the request or beside it, and takes a pack that the dosage names', () => {
    const coding = [{ system: 'http://hl7.org/fhir/sid/ndc', code: '12345-6789-0' }];
    const medication: Medication = {
      resourceType: 'Medication',
      id: 'm',
      code: { text: 'Oxycodone', coding },
    };
    const dosages = [createDosage({ text: '10mg ER Tablet' })];
    const contained = readContent(dosages, {
      medicationReference: { reference: '#m' },
      contained: [medication],
    });
    expect(contained).toMatchObject({
      review: null,
      ndcBarcode: '12345-6789-0',
      highAlert: true,
      drug: { release: 'extended' },
    });
    expect(readContent(dosages, { medicationReference: { reference: 'Medication/m' } }, medication)).toEqual(
      contained,
    );
  });
});

describe('whatever the hospital sends', () => {
  const expectStorable = (...given: Parameters<typeof readRequest>) => {
    const reading = readRequest(...given);
    if (reading.outcome === 'skipped') return;
    const { phases, review } = orderContentSchema.parse(reading.content);
    expect(phases.length === 0).toBe(review !== null);
    expect(JSON.stringify(reading.content)).not.toMatch(/(?<!\\)\\u(0000|d[89a-f])/);
    listDoses(...given);
  };

  test('any words give an order that can be stored and scheduled', () => {
    const words =
      '0 1 2 999 1/2 - . , mg tab mL/h po iv q h x daily weekly for days then prn max at 2500 mon stat once \0 \ud800'.split(
        ' ',
      );
    const text = fc.array(fc.constantFrom(...words), { maxLength: 8 }).map((some) => some.join(' '));
    return fc.assert(
      fc.property(text, (words) => {
        expectStorable([{ text: `20 mg po ${words}` }]);
        expectStorable([createDosage({ timing: { code: { text: words } } })], {
          medicationCodeableConcept: { text: `x ${words}` },
        });
      }),
      { numRuns: 150 },
    );
  });

  test('any coded timing does', () => {
    const number = fc.constantFrom(0, 0.001, 0.5, 1, 2, 7, 24, 9999, 1e11);
    const unit = fc.constantFrom('s', 'min', 'h', 'd', 'wk', 'mo');
    const repeat = fc.record(
      {
        ...{
          frequency: number,
          period: number,
          periodUnit: unit,
          count: number,
          duration: number,
          durationUnit: unit,
        },
        boundsDuration: fc.record({ value: number, code: unit }),
        dayOfWeek: fc.subarray(['mon', 'sun']),
      },
      { requiredKeys: [] },
    );
    return fc.assert(
      fc.property(fc.array(repeat, { maxLength: 2 }), (repeats) =>
        expectStorable(
          repeats.map((one, sequence) => createDosage({ sequence, timing: { repeat: one as TimingRepeat } })),
        ),
      ),
      { numRuns: 150 },
    );
  });

  test('any JSON in any field does', () => {
    const fields =
      'status category authoredOn identifier note contained medicationReference medicationCodeableConcept dosageInstruction text timing route doseAndRate';
    return fc.assert(
      fc.property(fc.constantFrom(...fields.split(' ')), fc.jsonValue(), (field, value) =>
        expectStorable([createDosage({ [field]: value })], { [field]: value }),
      ),
      { numRuns: 150 },
    );
  });

  test.each(['1 ', 'max ', 'po/', 'prn for ', '1,000', '1mg', 'then ', 'a. ', 'see '])(
    '"%s" over and over is answered',
    (words) => {
      const text = words.repeat(9000 / words.length);
      expectStorable([createDosage({ text, route: { text }, timing: { code: { text } } })]);
    },
  );
});
