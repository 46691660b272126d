import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import type { Generated } from 'kysely';

declare module '../../db/tables.ts' {
  interface Tables {
    identityProviders: { facilityId: Id; issuer: string; clientId: string; sealedClientSecret: string };
    authorizationCodes: {
      digest: string;
      userId: Id;
      redirectUri: string;
      codeChallenge: string;
      expiresAt: Instant;
    };
    /** One sign-in on one phone. */
    sessions: {
      id: Generated<Id>;
      userId: Id;
      startedAt: Instant;
      expiresAt: Instant;
      refreshGeneration: Generated<number>;
      endedAs: 'signed-out' | 'lost-phone' | null;
    };
  }
}
