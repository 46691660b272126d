import { addMinutes } from '@bedside/clinical/time';
import { mutate } from 'swr';
import { expect, test } from 'vitest';
import { aPatient, NOW } from '../../../../test/support/samples.ts';
import { keepChart } from './chart-cache';

test('a delayed reply does not replace a chart that was read after it', async () => {
  const patient = aPatient();
  await keepChart(mutate, { patient, readAt: NOW });
  expect(await keepChart(mutate, { patient, readAt: addMinutes(NOW, -0.1) })).toMatchObject({ readAt: NOW });
});

test("a new reply replaces a chart stamped before the server's clock was set back", async () => {
  const patient = aPatient();
  await keepChart(mutate, { patient, readAt: addMinutes(NOW, 60) });
  expect(await keepChart(mutate, { patient, readAt: NOW })).toMatchObject({ readAt: NOW });
});
