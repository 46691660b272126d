import type { Drug, DrugTerm, Product, ProductEntry } from '@bedside/clinical/drugs';
import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import type { ColumnType, Generated } from 'kysely';

declare module '../../db/tables.ts' {
  interface Tables {
    formularies: {
      facilityId: Id;
      /** Rises with each change, so that a phone can ask for what it lacks. */
      version: Generated<number>;
      /** New with each change. Unlike `version`, it is never used again after a rollback. */
      stamp: Generated<string>;
      terms: ColumnType<DrugTerm[], never, string>;
    };
    products: {
      id: Id;
      facilityId: Id;
      /** The formulary's version when this product last changed. */
      version: number;
      source: 'hospital' | 'file' | 'form';
      isRetired: boolean;
      /** With its barcodes normalised. */
      entry: Json<ProductEntry>;
      /** What `entry` reads as. */
      drug: Json<Drug>;
    };
    /** What each version replaced. */
    formularyChanges: {
      facilityId: Id;
      version: number;
      changedAt: Instant;
      /** The products that it added, changed or retired. */
      productIds: Json<Id[]>;
      previousProducts: Json<Product[]>;
      /** Null if the terms did not change. */
      previousTerms: ColumnType<DrugTerm[] | null, string | null, never>;
    };
    /** Scans of codes that are still not in the formulary. */
    unknownScans: {
      recordId: Id;
      facilityId: Id;
      code: string;
      userId: Id;
      orderedName: string | null;
      scannedAt: Instant;
      isDismissed: Generated<boolean>;
    };
  }
}
