import type { WardTimes } from '@bedside/clinical/facility';
import type { Id } from '@bedside/clinical/fields';
import type { MedOrder, OrderContent, Spelling } from '@bedside/clinical/orders';
import type { Instant } from '@bedside/clinical/time';

declare module '../../db/tables.ts' {
  interface Tables {
    orders: {
      id: Id;
      patientId: Id;
      stayId: Id;
      externalId: string | null;
      firstSeenAt: Instant;
      /** The current one of `orderVersions`. */
      version: number;
      awaitsReview: boolean;
      /** Stands for what the hospital last said, apart from the status. */
      sourceDigest: string | null;
      /** What `sourceDigest` was when a charge nurse completed the order. */
      reviewedDigest: string | null;
      /** The facility's ward times when a hospital order was first imported. */
      wardTimes: Json<WardTimes | null>;
    };
    orderVersions: {
      orderId: Id;
      version: number;
      changedAt: Instant;
      content: Json<OrderContent>;
      inactiveSince: Instant | null;
      pauses: Json<MedOrder['pauses']>;
    };
    /** What a charge nurse decided that one of the hospital's spellings means. */
    orderSpellings: {
      facilityId: Id;
      kind: Spelling['kind'];
      spelling: string;
      meaning: Json<Spelling['meaning']>;
      decidedBy: Id;
      decidedAt: Instant;
    };
  }
}
