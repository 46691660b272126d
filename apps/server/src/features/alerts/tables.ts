import type { AlertContent, AlertEvent, AlertState } from '@bedside/clinical/alerts';
import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import type { ColumnType, Generated } from 'kysely';

declare module '../../db/tables.ts' {
  interface Tables {
    alerts: AlertContent & {
      id: Generated<Id>;
      facilityId: Id;
      unitId: Id;
      patientId: Id | null;
      /** What has one unresolved alert per type: the patient, or else the caller, or else the unit. */
      subjectId: Id;
      state: Generated<AlertState>;
      ackBy: Id | null;
      deadline: Instant | null;
      notifiedAt: Instant | null;
      notifiedUserIds: Generated<Id[]>;
      createdAt: Instant;
      /** The first time of each, for reports. `history` has them all. */
      acknowledgedAt: Instant | null;
      escalatedAt: Instant | null;
      resolvedAt: Instant | null;
      history: ColumnType<AlertEvent[], never, string>;
      version: Generated<number>;
    };
    /** One row for each patient who is on their unit. */
    roundDeadlines: { patientId: Id; dueAt: Instant; alertAt: Instant };
  }
}
