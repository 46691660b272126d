import type { Id } from '@bedside/clinical/fields';
import type { Context } from '../../context.ts';
import { backUpOfUnit, responsibleForEach } from '../assignments/responsible.ts';
import type { ThreadAddress } from './queries.ts';

/** Finds who holds these threads' roles now. No role is ever left to nobody. */
export async function findRoleHolders(
  ctx: Context,
  threads: readonly ThreadAddress[],
): Promise<(thread: ThreadAddress) => Id[]> {
  const toNurse = ({ roles }: ThreadAddress): boolean => roles.includes('patient-nurse');
  const toCharge = ({ roles, patientId }: ThreadAddress): boolean =>
    patientId === null ? roles.length > 0 : roles.includes('charge-nurse');

  const beds = threads.filter(toNurse).flatMap(({ patientId: id, unitId }) => (id ? { id, unitId } : []));
  const nurses: Map<Id | null, Id[]> = await responsibleForEach(ctx, beds);
  const inCharge = new Map<Id, Id[]>();
  for (const unitId of new Set(threads.filter(toCharge).map((thread) => thread.unitId)))
    inCharge.set(unitId, await backUpOfUnit(ctx, unitId));

  return (thread) => [
    ...new Set([
      ...(toNurse(thread) ? (nurses.get(thread.patientId) ?? []) : []),
      ...(toCharge(thread) ? (inCharge.get(thread.unitId) ?? []) : []),
    ]),
  ];
}
