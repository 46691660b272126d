import type { Id } from '@bedside/clinical/fields';
import { getInbox, getPatientThreads, type Thread, THREADS } from '@bedside/contract/messages';
import { FOLLOW, type Query, type QueryOptions, useQuery } from '../../sync/use-query';
import { useIsNurse } from '../assignments/use-duty';

export type ThreadsQuery = Query<{ threads: Thread[] }>;

export function useInbox(options: QueryOptions = FOLLOW): ThreadsQuery {
  return useQuery(useIsNurse() ? `${THREADS}/inbox` : null, getInbox, {}, options);
}

export function usePatientThreads(patientId: Id): ThreadsQuery {
  const query = useQuery(`${THREADS}/${patientId}`, getPatientThreads, { patientId });
  // Offline, the inbox still has those of a patient's threads that concern the user.
  const threads = useInbox().data?.threads.filter((thread) => thread.patientId === patientId) ?? [];
  return query.data || threads.length === 0 ? query : { ...query, data: { threads } };
}

/** Of all patients, or of one. */
export function useUnreadCount(patientId?: Id): number {
  const threads = useInbox().data?.threads ?? [];
  return threads.reduce(
    (sum, thread) => sum + (!patientId || thread.patientId === patientId ? thread.unread : 0),
    0,
  );
}
