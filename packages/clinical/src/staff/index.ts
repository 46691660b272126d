import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { type Id, idSchema } from '../fields/index.ts';
import { plainCode } from '../identification/index.ts';

export const roleSchema = z.enum(['nurse', 'charge', 'admin']);
export type Role = z.infer<typeof roleSchema>;

/** A user as phones know them: with a digest of the badge, salted with the facility's id, and never its code. */
export const staffMemberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: roleSchema,
  active: z.boolean(),
  unitIds: z.array(idSchema),
  badgeDigest: z.string().nullable(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export function digestBadge(code: string, salt: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${salt}\n${plainCode(code)}`)));
}

export function badgeOwner(
  code: string,
  staff: readonly StaffMember[],
  facilityId: Id,
): StaffMember | undefined {
  const digest = digestBadge(code, facilityId);
  return staff.find((member) => member.badgeDigest === digest);
}

export const staffFacts = {
  /** A badge shown to a locked phone. Its code is never kept. */
  unlock: z.object({ isOwnBadge: z.boolean() }),
};

declare module '../records/fact.ts' {
  interface FactBodies extends BodiesOf<typeof staffFacts> {}
}
