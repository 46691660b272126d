import type { Facility, WardTimes } from '@bedside/clinical/facility';
import type { Id } from '@bedside/clinical/fields';
import type { Day, Instant, ShiftTimes } from '@bedside/clinical/time';
import type { Generated } from 'kysely';

declare module '../../db/tables.ts' {
  interface Tables {
    facilities: {
      id: Generated<Id>;
      code: string;
      name: string;
      licenseStatus: Generated<Facility['licenseStatus']>;
      licenseExpires: Day | null;
      interfaceUrl: string | null;
      timeZone: string;
      shiftTimes: Json<ShiftTimes>;
      wardTimes: Json<WardTimes>;
      /** Replaced whenever a user is added or changed. */
      staffStamp: Generated<Id>;
      version: Generated<number>;
    };
    units: {
      id: Generated<Id>;
      facilityId: Id;
      name: string;
      /** The id of the hospital's Location for this ward. */
      externalId: string | null;
      /** `host:port` of the unit's label printer. */
      printerAddress: string | null;
      downtimeSince: Instant | null;
      version: Generated<number>;
    };
  }
}
