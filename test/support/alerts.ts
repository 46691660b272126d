import { randomUUID } from 'node:crypto';
import type { Alert, Concern } from '@bedside/clinical/alerts';
import { NOW, sampleUnit } from './samples.ts';

export function aConcern(overrides: Partial<Concern> = {}): Concern {
  return {
    type: 'spo2',
    priority: 'high',
    severity: 5,
    words: 'SpO2 85%',
    recordId: randomUUID(),
    observedAt: NOW,
    reach: 'nurse',
    calledBy: null,
    isNews: false,
    ...overrides,
  };
}

export function anAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    ...aConcern(),
    id: randomUUID(),
    patientId: randomUUID(),
    patient: { name: 'Alvarez, Rosa', room: '401' },
    unitId: sampleUnit.id,
    state: 'open',
    createdAt: NOW,
    ackBy: null,
    deadline: null,
    notifiedAt: NOW,
    notifiedUserIds: [],
    history: [{ action: 'raised', at: NOW, by: null, note: null }],
    version: 1,
    ...overrides,
  };
}
