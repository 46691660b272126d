import { expect, test } from 'vitest';
import { anAlert } from '../../../../test/support/alerts.ts';
import { aPatient } from '../../../../test/support/samples.ts';
import { listUrgentPatients } from './index.ts';

const first = aPatient();
const second = aPatient();

test('a critical alert sorts its patient before one with a high alert', () => {
  const alerts = [
    anAlert({ patientId: first.id, priority: 'high' }),
    anAlert({ patientId: second.id, priority: 'critical' }),
  ];
  expect(listUrgentPatients([first, second], alerts)).toEqual([second, first]);
});

test('a medium alert does not make a patient urgent', () => {
  expect(listUrgentPatients([first], [anAlert({ patientId: first.id, priority: 'medium' })])).toEqual([]);
});

test('a patient with two alerts is listed once', () => {
  const alerts = [anAlert({ patientId: first.id }), anAlert({ patientId: first.id })];
  expect(listUrgentPatients([first], alerts)).toEqual([first]);
});
