import { policy } from '@bedside/clinical/policy';
import type { StaffMember } from '@bedside/clinical/staff';
import { addMinutes } from '@bedside/clinical/time';
import type { OutputOf } from '@bedside/contract/endpoint';
import { WORKING_SET } from '@bedside/contract/feed';
import { getWorkingSet, type WorkingSet } from '@bedside/contract/patients';
import { getStaff, STAFF } from '@bedside/contract/staff';
import { createContext, use } from 'react';
import { useSWRConfig } from 'swr';
import { useRuntime } from '../shell/runtime-context';
import { keepChart } from './chart-cache';
import { FOLLOW, type Query, type QueryOptions, useCached } from './use-query';

/** Longer than any chart stays fresh enough to give a dose from. */
const KEEP_SENT_MINUTES = 2 * policy.medications.freshOrdersMinutes;
const STAFF_POLL_MS = 15 * 60_000;

type StaffList = OutputOf<typeof getStaff>;

function useStaffQuery(options: QueryOptions): Query<StaffList> {
  const { session } = useRuntime();
  const { cache } = useSWRConfig();
  const loadStaff = async (): Promise<StaffList> => {
    const cachedList = cache.get(STAFF)?.data as StaffList | undefined;
    const reply = await session.call(getStaff, { stamp: cachedList?.stamp });
    return cachedList && cachedList.stamp === reply.stamp ? cachedList : reply;
  };
  return useCached(STAFF, loadStaff, options);
}

/** Loads the working set and keeps it fresh. Mounted once, above every signed-in screen. */
export function useWorkingSetQuery(): Query<WorkingSet> {
  const { session, queue } = useRuntime();
  const { mutate } = useSWRConfig();
  useStaffQuery({ refreshInterval: STAFF_POLL_MS });
  return useCached(WORKING_SET, async () => {
    const { charts, ...workingSet } = await session.call(getWorkingSet, {});
    await Promise.all(charts.map((chart) => keepChart(mutate, chart)));
    queue.forgetReceivedBefore(addMinutes(workingSet.readAt, -KEEP_SENT_MINUTES)).catch(() => undefined);
    return workingSet;
  });
}

export const WorkingSetContext = createContext<WorkingSet | null>(null);

/** The facility, the user and their patients. Every signed-in screen can count on it. */
export function useWorkingSet(): WorkingSet {
  const workingSet = use(WorkingSetContext);
  if (!workingSet) throw new Error('useWorkingSet needs a signed-in user');
  return workingSet;
}

const NOBODY: StaffMember[] = [];

/** Empty until the list has been read once. */
export function useStaff(): StaffMember[] {
  return useStaffQuery(FOLLOW).data?.staff ?? NOBODY;
}
