import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import { TEAM } from '@bedside/contract/assignments';
import {
  getReviews,
  getStaffing,
  getUnitCharts,
  MOST_REVIEWS,
  type Reviews,
  type Staffing,
} from '@bedside/contract/board';
import type { Endpoint, InputOf } from '@bedside/contract/endpoint';
import { RECORDS_FOR_REVIEW } from '@bedside/contract/records';
import { useSWRConfig } from 'swr';
import { useRuntime } from '../../shell/runtime-context';
import { keepChart } from '../../sync/chart-cache';
import { type Query, useCached, useQuery } from '../../sync/use-query';
import { useWorkingSet } from '../../sync/use-working-set';

/** A phone that falls silent sends no hint. */
const STAFFING_POLL_MS = 20_000;
const CHARTS_POLL_MS = 5 * 60_000;

/** Loads all of a unit's charts in one request. From then on each follows its own hints. */
export function useUnitCharts(unitId: Id): Query<number> {
  const [{ session }, { mutate }] = [useRuntime(), useSWRConfig()];
  const load = async (): Promise<number> => {
    const { charts } = await session.call(getUnitCharts, { unitId });
    await Promise.all(charts.map((chart) => keepChart(mutate, chart)));
    return charts.length;
  };
  // Every mount reads again, because a chart misses its hints for as long as it is not mounted.
  return useCached(`unit-charts/${unitId}`, load, { refreshInterval: CHARTS_POLL_MS, dedupingInterval: 0 });
}

export function useStaffing(): Query<{ units: Staffing[] }> {
  const key = useWorkingSet().me.role === 'charge' ? `${TEAM}/staffing` : null;
  return useQuery(key, getStaffing, {}, { refreshInterval: STAFFING_POLL_MS });
}

export function countUnassigned({ unitId, assignments }: Staffing, census: Patient[]): number {
  const assigned = new Set(assignments.map(({ patientId }) => patientId));
  return census.filter((patient) => patient.unitId === unitId && !assigned.has(patient.id)).length;
}

export const reviewLists = ['flagged', 'held', 'undelivered'] as const;

export function useReviews(): Query<Reviews> {
  return useQuery(RECORDS_FOR_REVIEW, getReviews, {});
}

/** Calls a review's endpoint, and reads the lists again whether or not someone else got there first. */
export function useSettle(): <E extends Endpoint>(endpoint: E, input: InputOf<E>) => Promise<unknown> {
  const [{ session }, { mutate }] = [useRuntime(), useSWRConfig()];
  return (endpoint, input) => session.call(endpoint, input).finally(() => void mutate(RECORDS_FOR_REVIEW));
}

/** A full list may have been cut short. */
export function sizeOf(list: unknown[]): { count: number; more: string } {
  return { count: list.length, more: list.length >= MOST_REVIEWS ? '+' : '' };
}
