import type { Id } from '@bedside/clinical/fields';
import type { DoseClaim, DoseElsewhere } from '@bedside/clinical/medications';

declare module '../../db/tables.ts' {
  interface Tables {
    /** A lapsed claim stays beside the one that takes its dose over, until the dose is charted. */
    doseClaims: Omit<DoseClaim, 'userName'> & { patientId: Id };
    /** The hospital's list as it was last read. */
    dosesElsewhere: { patientId: Id; doses: Json<DoseElsewhere[]> };
  }
}
