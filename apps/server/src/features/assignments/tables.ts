import type { Id } from '@bedside/clinical/fields';
import type { Instant, ShiftKey } from '@bedside/clinical/time';
import type { Generated } from 'kysely';

declare module '../../db/tables.ts' {
  interface Tables {
    /** A shift has a published row, a draft row or both. Each save of either takes the next `version`. */
    shiftTeams: ShiftKey & {
      unitId: Id;
      published: boolean;
      chargeUserId: Id;
      nurseIds: Id[];
      version: number;
      savedBy: Id;
      savedAt: Instant;
    };
    assignments: ShiftKey & {
      id: Generated<Id>;
      unitId: Id;
      patientId: Id;
      userId: Id;
      published: boolean;
      /** When this nurse accepted the handoff. */
      acceptedAt: Instant | null;
      /** A published row is ended and never deleted, since care given under it may still be on its way. */
      endedAt: Instant | null;
    };
    breakCovers: {
      id: Generated<Id>;
      /** The nurse who takes the break. */
      userId: Id;
      coverUserId: Id;
      state: 'asked' | 'declined' | 'covering' | 'ended';
      askedAt: Instant;
      acceptedAt: Instant | null;
      /** When it was ended or, until then, when it lapses with the shift. */
      endsAt: Instant;
    };
  }
}
