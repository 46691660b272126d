import type { Id } from '@bedside/clinical/fields';
import type { ShiftKey } from '@bedside/clinical/time';
import type { Generated } from 'kysely';

declare module '../../db/tables.ts' {
  interface Tables {
    assignments: ShiftKey & { id: Generated<Id>; unitId: Id; patientId: Id; userId: Id; published: boolean };
  }
}
