import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CameraSightings } from './camera-sightings';
import { FieldScanReader } from './field-scan-reader';
import { KeystrokeReader } from './keystrokes';
import { ScanRouter } from './scan-router';

describe('keystrokes', () => {
  const read = (keys, gapMs, reader = new KeystrokeReader(), startMs = 0) => {
    keys.forEach((key, index) => reader.press(key, startMs + index * gapMs));
    return reader.finish(startMs + keys.length * gapMs);
  };
  const code = fc.string({ minLength: 4, maxLength: 60 });

  test("at a scanner's speed are a scan", async () => {
    await fc.assert(fc.property(code, fc.nat(25), (text, gapMs) => read([...text], gapMs) === text));
  });

  test("at any person's speed are not", async () => {
    await fc.assert(
      fc.property(code, fc.integer({ min: 45, max: 2000 }), (text, gapMs) => read([...text], gapMs) === null),
    );
  });

  test('typed a moment before a scan are no part of it', () => {
    const reader = new KeystrokeReader();
    reader.press('x', 0);
    expect(read([...'BAND-1'], 2, reader, 1000)).toBe('BAND-1');
  });
});

describe('changes of a text field', () => {
  /** Applies each text in turn, `gapMs` apart, and then presses Enter. */
  const readChanges = (texts, { gapMs = 5, enterDelayMs = gapMs, reader = new FieldScanReader() } = {}) => {
    texts.slice(1).forEach((text, index) => reader.recordChange(texts[index], text, index * gapMs));
    return reader.finish((texts.length - 2) * gapMs + enterDelayMs);
  };

  test('are a scan however the code is split into events', async () => {
    const chunks = fc.array(fc.stringMatching(/^[A-Z0-9-]{1,20}$/), { minLength: 4 });
    await fc.assert(
      fc.property(fc.string(), chunks, (originalText, parts) => {
        const texts = parts.map((_, index) => originalText + parts.slice(0, index + 1).join(''));
        expect(readChanges([originalText, ...texts])).toEqual({ code: parts.join(''), originalText });
      }),
    );
  });

  test('are a scan when the whole code arrives in one event', () => {
    expect(readChanges(['', 'BAND-700100'])?.code).toBe('BAND-700100');
  });

  test('keep the selected text that a scan replaced', () => {
    expect(readChanges(['250', 'BAND-700100'])).toEqual({ code: 'BAND-700100', originalText: '250' });
  });

  test('are two scans when the second arrives before the field is cleared', () => {
    const reader = new FieldScanReader();
    readChanges(['', 'PACK-1'], { reader });
    expect(readChanges(['', 'PACK-1STAFF-2'], { reader })?.code).toBe('STAFF-2');
  });

  test.each([
    ['typed', ['', '7', '70', '700', '7001'], { gapMs: 70 }],
    ['pasted', ['', 'BAND-700100-700100'], { enterDelayMs: 400 }],
    ['autocompleted at Enter', ['Cod', 'Codeine'], {}],
    ['dictated with a line break', ['', 'Pain is 5 of 10\n'], {}],
  ])('are not a scan when %s', (_, texts, timing) => {
    expect(readChanges(texts, timing)).toBeNull();
  });
});

describe('the camera', () => {
  test('counts a code once while it stays in view, and again once it has left and come back', () => {
    const sightings = new CameraSightings();
    expect([0, 1000, 2000, 3000, 9000].map((atMs) => sightings.isNew('pack', atMs))).toEqual([
      true,
      false,
      false,
      false,
      true,
    ]);
  });

  test('does not count a code again after the thread was blocked', () => {
    const sightings = new CameraSightings();
    sightings.recordHeartbeat(0);
    expect([100, 5000].map((atMs) => sightings.isNew('pack', atMs))).toEqual([true, false]);
  });

  test('counts a code again after 1.5 s out of sight with the thread running', () => {
    const sightings = new CameraSightings();
    sightings.isNew('pack', 0);
    for (let atMs = 0; atMs <= 1500; atMs += 250) sightings.recordHeartbeat(atMs);
    expect(sightings.isNew('pack', 1501)).toBe(true);
  });

  test('does not read the band a second time when the drug step starts its own preview', () => {
    const sightings = new CameraSightings();
    sightings.isNew('band', 0);
    sightings.pause(100);
    sightings.resume(5000);
    expect([sightings.isNew('band', 5600), sightings.isNew('pack', 5700)]).toEqual([false, true]);
  });
});

test('with two charts and a dialog open, one scan reaches only the dialog', () => {
  const router = new ScanRouter(() => undefined);
  const heard = [];
  router.listen('screen', () => heard.push('chart A'));
  const closeDialog = router.listen('dialog', () => heard.push('dialog'));
  router.listen('screen', () => heard.push('chart B'));
  router.report({ method: 'scanner', code: 'STAFF-1' });
  closeDialog();
  router.report({ method: 'scanner', code: 'PACK-1' });
  expect(heard).toEqual(['dialog', 'chart B']);
});

test('the lock screen gets a scan before a stop screen that opened later', () => {
  const router = new ScanRouter(() => undefined);
  const receivers = [];
  for (const layer of ['lock', 'stop']) router.listen(layer, () => receivers.push(layer));
  router.report({ method: 'scanner', code: 'STAFF-1' });
  expect(receivers).toEqual(['lock']);
});

test.for([
  ['123', null],
  ['1234', '1234'],
])('a scan has at least 4 characters: the simultaneous keys %s read as %s', ([keys, expected]) => {
  const reader = new KeystrokeReader();
  for (const key of keys) reader.press(key, 0);
  expect(reader.finish(0)).toBe(expected);
});
