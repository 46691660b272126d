import type { Decimal } from '@bedside/clinical/amounts';
import type { Id } from '@bedside/clinical/fields';
import type { Storage } from '@bedside/clinical/infants';
import type { Instant } from '@bedside/clinical/time';

declare module '../../db/tables.ts' {
  interface Tables {
    /** Every mother to whom a baby is or was linked. `linkedBy` is null for the hospital's own link. */
    motherLinks: { infantId: Id; motherId: Id; linkedBy: Id | null; linkedAt: Instant };
    /** Each container as its records leave it. The rules read the records, and never this. */
    milkContainers: {
      id: Id;
      motherId: Id;
      barcode: string;
      expressedAt: Instant;
      storage: Storage;
      expiresAt: Instant;
      volumeMl: Decimal;
    };
  }
}
