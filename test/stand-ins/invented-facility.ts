import type { Id } from '@bedside/clinical/fields';
import type { Role } from '@bedside/clinical/staff';
import { addDays } from '@bedside/clinical/time';
import type { Context } from '@bedside/server/context';
import { createFacility, createUnit } from '@bedside/server/features/facility/set-up';
import { activateLicence } from '@bedside/server/features/licence/activate';
import { verifyLicence } from '@bedside/server/features/licence/keys';
import type { IdentityProviderSettings } from '@bedside/server/features/sign-in/identity-provider';
import { createUser } from '@bedside/server/features/staff/users';
import type { Account } from './identity-provider.ts';
import { publisher } from './publisher.ts';

export const FACILITY_CODE = 'ALDER';
export const TIME_ZONE = 'America/New_York';

export const units = {
  medical: { name: '4 West Medical', externalId: 'ward-4-west' },
  maternity: { name: '2 East Mother-Baby', externalId: 'ward-2-east' },
};
export type UnitKey = keyof typeof units;

interface Person {
  name: string;
  role: Role;
  unit: UnitKey | null;
  badge: string;
}

/** Invented people, by the subject that the identity provider gives each. */
export const people = {
  nurse: { name: 'Amara Okafor', role: 'nurse', unit: 'medical', badge: 'STAFF-48213' },
  colleague: { name: 'Ben Castillo', role: 'nurse', unit: 'medical', badge: 'STAFF-51907' },
  charge: { name: 'Chloe Nguyen', role: 'charge', unit: 'medical', badge: 'STAFF-30664' },
  maternityNurse: { name: 'Dana Whitfield', role: 'nurse', unit: 'maternity', badge: 'STAFF-72450' },
  maternityCharge: { name: 'Esra Demir', role: 'charge', unit: 'maternity', badge: 'STAFF-66138' },
  admin: { name: 'Felix Brandt', role: 'admin', unit: null, badge: 'STAFF-10592' },
} satisfies Record<string, Person>;
export type Who = keyof typeof people;

const roleNames = { nurse: 'Nurse', charge: 'Charge nurse', admin: 'Administrator' };

export const accounts: Account[] = [
  ...Object.entries(people).map(([subject, { name, role, unit }]) => ({
    subject,
    name,
    note: unit ? `${roleNames[role]}, ${units[unit].name}` : roleNames[role],
  })),
  { subject: 'stranger', name: 'Gil Harper', note: 'Works at the hospital, but has no Bedside account' },
];

export interface InventedFacility {
  id: Id;
  unitIds: Record<UnitKey, Id>;
  userIds: Record<Who, Id>;
}

/** A licensed facility with two units, its staff and no patients, made through the server's own use cases. */
export async function setUpFacility(
  ctx: Context,
  identityProvider: IdentityProviderSettings,
  code = FACILITY_CODE,
  printerAddress: string | null = null,
): Promise<InventedFacility> {
  const id = await createFacility(ctx, {
    code,
    name: 'Alder Creek Hospital',
    timeZone: TIME_ZONE,
    identityProvider,
  });
  const licenceKey = await publisher.issueLicence({
    facilityCode: code.toUpperCase(),
    serverOrigin: ctx.services.publicUrl,
    expires: addDays(ctx.now.slice(0, 10), 365),
  });
  await activateLicence(ctx, id, await verifyLicence(licenceKey, publisher.publicKey));
  const unitIds = {
    medical: await createUnit(ctx, id, { ...units.medical, printerAddress }),
    maternity: await createUnit(ctx, id, { ...units.maternity, printerAddress }),
  };
  const userIds: Record<string, Id> = {};
  for (const [authSubject, { name, role, unit, badge }] of Object.entries(people)) {
    const user = {
      authSubject,
      role,
      displayName: name,
      badgeBarcode: badge,
      unitIds: unit ? [unitIds[unit]] : [],
    };
    userIds[authSubject] = await createUser(ctx, id, user);
  }
  return { id, unitIds, userIds: userIds as Record<Who, Id> };
}
