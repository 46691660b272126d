import type { Id } from '@bedside/clinical/fields';
import type { Role } from '@bedside/clinical/staff';
import type { Generated } from 'kysely';

declare module '../../db/tables.ts' {
  interface Tables {
    users: {
      id: Generated<Id>;
      facilityId: Id;
      /** The `sub` that the hospital's identity provider gives this person. */
      authSubject: string;
      role: Role;
      displayName: string;
      badgeBarcode: string | null;
      active: Generated<boolean>;
      version: Generated<number>;
    };
    unitMembers: { userId: Id; unitId: Id };
  }
}
