import type { Id } from '@bedside/clinical/fields';
import type { Allergy } from '@bedside/clinical/patients';
import type { Cause } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import type { LinkSettings, LinkStatus } from '@bedside/contract/hospital-link';
import type { Generated } from 'kysely';
import type { Capabilities } from '../../hospital/client/capabilities.ts';
import type { OutboundResource } from '../../hospital/exports/exporter.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    hospitalLinks: {
      facilityId: Id;
      version: number;
      settings: Json<Omit<LinkSettings, 'interfaceUrl'>>;
      sealedClientSecret: string | null;
      sealedPrivateKey: string | null;
      publicKey: Json<Record<string, unknown> | null>;
      capabilities: Json<Capabilities | null>;
      /** While a node polls, the end of its lease. */
      nextPollAt: Instant;
      /** When the last poll that succeeded began. */
      polledAt: Instant | null;
      censusAt: Instant | null;
      /** The resource versions in the last poll, which the next one overlaps. */
      seenChanges: Json<string[]>;
      /** Until the next poll has made every followed patient due. */
      hasNewSettings: boolean;
      outage: Json<LinkStatus['outage']>;
    };
    /** The hospital's patients whom we follow, and when each is next read. */
    hospitalReads: {
      facilityId: Id;
      externalId: string;
      dueAt: Instant;
      leasedUntil: Instant | null;
      /** When the last read that stored their orders and allergies began. */
      readAt: Instant | null;
      attempts: Generated<number>;
      cause: Json<Cause | null>;
      failingSince: Instant | null;
      /** Their orders or allergies cannot be read, so their chart is going stale. */
      isOutage: Generated<boolean>;
    };
    patientMerges: { mergedId: Id; survivorId: Id };
    /** Allergies that only we knew of when a chart was merged, or was joined to the hospital's. */
    carriedAllergies: { stayId: Id; allergy: Json<Allergy> };
    /** Each resource that a record has, or may have, at the hospital. The row is written before the POST. */
    deliveredParts: {
      originalId: Id;
      name: string;
      /** What was posted, kept only while we may have to search for it. */
      posted: Json<OutboundResource | null>;
      /** When the latest POST began. */
      postedAt: Instant;
      resourceType: OutboundResource['resourceType'];
      externalId: string | null;
      /** Null while nobody knows whether the POST arrived. */
      sentVersion: number | null;
    };
  }
}
