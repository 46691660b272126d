import type { Amount } from '../amounts/index.ts';
import type { Id } from '../fields/index.ts';
import { digestBadge, type StaffMember } from '../staff/index.ts';
import type { Witness } from './facts.ts';

/** A witness with what they saw. They stop counting once that changes. */
export interface Witnessed {
  witness: Witness;
  subject: string;
}

/** What a witness attests. It salts their proof, which is therefore good for no other record or dose. */
export function witnessSubject(recordId: Id, orderId: Id | null, { value, unit }: Amount): string {
  return `${recordId}/${orderId}/${value} ${unit}`;
}

export function attest(userId: Id, badgeCode: string, subject: string): Witnessed {
  return { witness: { userId, proof: digestBadge(badgeCode, subject) }, subject };
}

export type WitnessProblem = 'unknown-badge' | 'own-badge' | 'inactive' | 'not-a-nurse';

/** A witness is a different, active nurse of this facility. */
export function witnessProblem(
  member: Pick<StaffMember, 'id' | 'role' | 'active'> | undefined,
  giverId: Id,
): WitnessProblem | null {
  if (!member) return 'unknown-badge';
  if (member.id === giverId) return 'own-badge';
  if (!member.active) return 'inactive';
  return member.role === 'admin' ? 'not-a-nurse' : null;
}
