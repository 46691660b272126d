import { randomUUID } from 'node:crypto';
import type { MilkAction } from '@bedside/clinical/infants';
import { ownCode } from '@bedside/clinical/labels';
import type { Patient } from '@bedside/clinical/patients';
import type { FactBodies } from '@bedside/clinical/records';
import { NOW } from './samples.ts';

type Milk = { motherId: string; containerId: string };

/** The body of a `milk-label` fact: 60 mL, fresh. */
export function someMilk(
  motherId: string,
  overrides: Partial<FactBodies['milk-label']> = {},
): FactBodies['milk-label'] {
  const fresh = {
    volumeMl: '60',
    expressedAt: NOW,
    storage: 'fresh',
    chilledAt: null,
    thawedAt: null,
  } as const;
  return { motherId, containerId: randomUUID(), ...fresh, ...overrides };
}

export function labelOf({ containerId }: Milk) {
  return { method: 'scanner', code: ownCode('milk', containerId) } as const;
}

export function feedingFrom({ motherId, containerId }: Milk, volumeMl: string) {
  return {
    source: 'expressed',
    motherId,
    containerId,
    label: labelOf({ motherId, containerId }),
    volumeMl,
  } as const;
}

export function eventOf({ motherId, containerId }: Milk, action: MilkAction) {
  return { motherId, containerId, action, label: labelOf({ motherId, containerId }), note: null };
}

/** A mother and her two-day-old babies, linked, on the maternity unit. */
export async function admitFamily(
  ward: { admit: (wanted: Partial<Patient> & { unit: 'maternity' }) => Promise<Patient> },
  family: string,
  givenNames = ['Baby Girl'],
) {
  const unit = 'maternity';
  const mother = await ward.admit({ unit, name: `${family}, Maya`, birthDate: '1996-05-14', sex: 'female' });
  const babies: Patient[] = [];
  for (const given of givenNames) {
    babies.push(
      await ward.admit({ unit, name: `${family}, ${given}`, birthDate: '2027-02-07', motherId: mother.id }),
    );
  }
  return { mother, baby: babies[0] as Patient, babies };
}
