import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';

declare module '../../db/tables.ts' {
  interface Tables {
    /** When each sign-in's phone was last heard from. */
    checkIns: { sessionId: Id; at: Instant };
    /** A row for each flagged record, filled in when a charge nurse has reviewed it. */
    flagReviews: { recordId: Id; reviewedBy: Id | null; reviewedAt: Instant | null; note: string | null };
    heldFactReviews: {
      factId: Id;
      digest: string;
      outcome: 'accept' | 'dismiss';
      reviewedBy: Id;
      reviewedAt: Instant;
      note: string;
    };
  }
}
