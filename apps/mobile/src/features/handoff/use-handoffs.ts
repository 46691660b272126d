import type { Patient } from '@bedside/clinical/patients';
import { acceptHandoff, getHandoffs, type Handoff, HANDOFFS } from '@bedside/contract/handoff';
import { useRuntime } from '../../shell/runtime-context';
import { FOLLOW, type Query, type QueryOptions, useQuery } from '../../sync/use-query';
import { useWorkingSet } from '../../sync/use-working-set';
import { type Times, useTimes } from '../../ui/format';
import { useIsNurse } from '../assignments/use-duty';
import { t } from './strings';

export interface OwnHandoff extends Handoff {
  patient: Patient;
  isIncoming: boolean;
  /** Its time has come, and it is not accepted yet. */
  isDue: boolean;
  words: string;
  accept: () => Promise<unknown>;
}

function writeState({ from, to, acceptedAt }: Handoff, isIncoming: boolean, times: Times): string {
  const when = acceptedAt && times.when(acceptedAt);
  if (!to) return t('state.toNobody');
  if (when) return t(isIncoming ? 'state.taken' : 'state.given', { name: to.displayName, when });
  if (!isIncoming) return t('state.to', { name: to.displayName });
  return from ? t('state.from', { name: from.displayName }) : t('state.fromNobody');
}

/** In room order. */
export function useHandoffs(options: QueryOptions = FOLLOW): Query<OwnHandoff[]> {
  const [{ session }, { me, census }, times] = [useRuntime(), useWorkingSet(), useTimes()];
  const { data, error, refresh } = useQuery(useIsNurse() ? HANDOFFS : null, getHandoffs, {}, options);
  const own = census.flatMap((patient) => {
    const handoff = data?.handoffs.find(({ patientId }) => patientId === patient.id);
    if (!handoff) return [];
    const { patientId, to, opensAt, acceptedAt } = handoff;
    const isIncoming = to?.id === me.id;
    return {
      ...handoff,
      patient,
      isIncoming,
      isDue: opensAt <= times.now && acceptedAt === null,
      words: writeState(handoff, isIncoming, times),
      accept: () =>
        session.call(acceptHandoff, { patientId, assignmentId: to?.assignmentId ?? '' }).then(refresh),
    };
  });
  return { data: data && own, error, refresh };
}

export function HandoffListener(): null {
  useHandoffs({});
  return null;
}
