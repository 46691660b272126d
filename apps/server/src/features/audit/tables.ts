import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import type { AuditOutcome } from '@bedside/contract/audit';
import type { Generated } from 'kysely';
import type { AuditDetail } from './audit.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    auditEvents: {
      id: Generated<Id>;
      facilityId: Id;
      /** Null for what the server did on its own, and for a stranger who tried to sign in. */
      userId: Id | null;
      patientId: Id | null;
      unitId: Id | null;
      recordId: Id | null;
      action: string;
      outcome: AuditOutcome;
      detail: Json<AuditDetail>;
      /** When it happened, which for care given offline is before the server heard of it. */
      at: Instant;
      receivedAt: Instant;
    };
  }
}
