import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import type { PushKind } from '@bedside/contract/push';
import type { Generated } from 'kysely';

declare module '../../db/tables.ts' {
  interface Tables {
    pushGateways: {
      facilityId: Id;
      /** Null while pushes are off. */
      address: string | null;
      sealedCredential: string | null;
      lastSentAt: Instant | null;
      lastFailure: string | null;
      version: number;
    };
    /** A phone's push token belongs to the sign-in that last registered it. */
    pushDevices: { token: string; sessionId: Id };
    /** The outbox to the gateway. A row goes once it is sent or too old to matter. */
    pushes: { id: Generated<Id>; sessionId: Id; kind: PushKind; queuedAt: Instant; nextAttemptAt: Instant };
  }
}
