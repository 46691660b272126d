import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CameraSightings } from './camera-sightings';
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

  test('that hold a paste are not', () => {
    expect(read(['B', 'AND-700100'], 0)).toBeNull();
  });

  test('typed a moment before a scan are no part of it', () => {
    const reader = new KeystrokeReader();
    reader.press('x', 0);
    expect(read([...'BAND-1'], 2, reader, 1000)).toBe('BAND-1');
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
