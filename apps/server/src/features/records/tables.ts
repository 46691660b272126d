import type { Id } from '@bedside/clinical/fields';
import type { Cause, Delivery, Fact } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import type { Generated } from 'kysely';

declare module '../../db/tables.ts' {
  interface Tables {
    /** Every accepted fact. Append-only: a correction is a new row with the next `version`. */
    records: {
      id: Id;
      facilityId: Id;
      userId: Id;
      patientId: Id | null;
      stayId: Id | null;
      kind: Fact['kind'];
      body: Json<Fact['body']>;
      band: Json<Fact['band']>;
      occurredAt: Instant;
      documentedAt: Instant;
      receivedAt: Instant;
      /** The id of version 1. */
      originalId: Id;
      version: number;
      correction: Json<Fact['correction']>;
      flags: Json<Cause[]>;
      /** Of the fact and its author. It tells a resend from another fact under the same id. */
      digest: string;
      inChartUntil: Instant | null;
      endsWithStay: boolean;
    };
    /** Every refused fact, for the charge nurse. Append-only. One accepted later is in `records` too. */
    heldFacts: {
      id: Id;
      digest: string;
      facilityId: Id;
      unitId: Id | null;
      userId: Id;
      fact: Json<Fact>;
      refusals: Json<Cause[]>;
      receivedAt: Instant;
    };
    /** The outbox to the hospital. */
    deliveries: {
      recordId: Id;
      syncState: Generated<Delivery['syncState']>;
      cause: Json<Cause | null>;
      attempts: Generated<number>;
      /** Null once sent, and where trying again unasked would not help. */
      nextAttemptAt: Instant | null;
    };
  }
}
