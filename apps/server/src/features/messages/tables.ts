import type { Id } from '@bedside/clinical/fields';
import type { Tag, ThreadRole } from '@bedside/clinical/messages';
import type { Instant } from '@bedside/clinical/time';
import type { Generated } from 'kysely';

declare module '../../db/tables.ts' {
  interface Tables {
    threads: Tag & {
      id: Id;
      patientId: Id | null;
      /** Follows the patient, so that a unit's threads are found by index. */
      unitId: Id;
      chatChannelId: string;
      roles: ThreadRole[];
      lastSequence: Generated<number>;
      lastMessageAt: Instant;
    };
    /** The order of a thread. A message's words are in its record. */
    messages: { threadId: Id; sequence: number; recordId: Id; userId: Id; isUrgent: boolean };
    threadPeople: { threadId: Id; userId: Id; isNamed: boolean; readSequence: number };
  }
}
