import type { Id } from '@bedside/clinical/fields';
import {
  actOnCover,
  askForCover,
  type BreakCover,
  getCoverCandidates,
  getMyDuty,
  TEAM,
} from '@bedside/contract/assignments';
import type { InputOf, OutputOf } from '@bedside/contract/endpoint';
import { NURSING_ROLES } from '../../shell/feature';
import { useRuntime } from '../../shell/runtime-context';
import { FOLLOW, type Query, type QueryOptions, useQuery } from '../../sync/use-query';
import { useWorkingSet } from '../../sync/use-working-set';

/** Nothing hints at a colleague's signing in. */
const CANDIDATES_POLL_MS = 15_000;

export function useIsNurse(): boolean {
  return NURSING_ROLES.includes(useWorkingSet().me.role);
}

export function useDuty(options: QueryOptions = FOLLOW): Query<OutputOf<typeof getMyDuty>> {
  return useQuery(useIsNurse() ? `${TEAM}/my-duty` : null, getMyDuty, {}, options);
}

/** The user's patients, less those that someone else has during a break or after a handoff. */
export function useResponsiblePatientIds(): Id[] {
  const relieved = useDuty().data?.relievedPatientIds;
  return useWorkingSet().assignedPatientIds.filter((id) => !relieved?.includes(id));
}

export function useCoverCandidates(): Query<OutputOf<typeof getCoverCandidates>> {
  return useQuery(
    `${TEAM}/cover-candidates`,
    getCoverCandidates,
    {},
    { refreshInterval: CANDIDATES_POLL_MS },
  );
}

interface Covers {
  /** The user's own break. */
  mine: BreakCover | undefined;
  /** Colleagues' breaks that the user is asked to cover, or is covering. */
  theirs: BreakCover[];
  ask: (coverUserId: Id) => Promise<unknown>;
  act: (cover: BreakCover, action: InputOf<typeof actOnCover>['action']) => Promise<unknown>;
}

export function useCovers(): Covers {
  const [{ session }, { me }, duty] = [useRuntime(), useWorkingSet(), useDuty()];
  const covers = duty.data?.covers ?? [];
  return {
    mine: covers.find(({ nurse }) => nurse.id === me.id),
    theirs: covers.filter(({ cover, state }) => cover.id === me.id && state !== 'declined'),
    ask: (coverUserId) => session.call(askForCover, { coverUserId }).then(duty.refresh),
    act: ({ id }, action) => session.call(actOnCover, { coverId: id, action }).then(duty.refresh),
  };
}
