import type { Alert, AlertAction } from '@bedside/clinical/alerts';
import type { Id } from '@bedside/clinical/fields';
import { actOnAlert, ALERTS, getAlert, getAlerts, getResolvedAlerts } from '@bedside/contract/alerts';
import { useCallback } from 'react';
import type { ViewStyle } from 'react-native';
import { useSWRConfig } from 'swr';
import { NURSING_ROLES } from '../../shell/feature';
import { useRuntime } from '../../shell/runtime-context';
import { FOLLOW, type Query, type QueryOptions, useQuery } from '../../sync/use-query';
import { useWorkingSet } from '../../sync/use-working-set';
import { useTapPause } from '../../ui/use-tap-pause';

const UNRESOLVED = `${ALERTS}/unresolved`;
const NONE: Alert[] = [];

export function useAlertsQuery(options: QueryOptions = FOLLOW): Query<{ alerts: Alert[] }> {
  const isNurse = NURSING_ROLES.includes(useWorkingSet().me.role);
  return useQuery(isNurse ? UNRESOLVED : null, getAlerts, {}, options);
}

/** The unresolved alerts of the user's units and patients, live, most urgent first. Empty until first read. */
export function useAlerts(): Alert[] {
  return useAlertsQuery().data?.alerts ?? NONE;
}

export function useResolvedAlerts(): Query<{ alerts: Alert[] }> {
  return useQuery(`${ALERTS}/resolved`, getResolvedAlerts, {});
}

export function useAlert(alertId: Id): Query<Alert> {
  const query = useQuery(`${ALERTS}/${alertId}`, getAlert, { alertId });
  // The list's copy opens at once, and offline.
  const listed = useAlerts().find(({ id }) => id === alertId);
  return listed && listed.version >= (query.data?.version ?? 0) ? { ...query, data: listed } : query;
}

export function useRefreshAlerts(): () => Promise<unknown> {
  const { mutate } = useSWRConfig();
  return useCallback(
    () => mutate((key) => typeof key === 'string' && key.startsWith(`${ALERTS}/`)),
    [mutate],
  );
}

export interface Answering {
  act: (alert: Alert, action: AlertAction, note?: string) => Promise<void>;
  pausedStyle: ViewStyle | undefined;
}

/** Nothing changes on the screen until the server has agreed. A refusal shows who got there first. */
export function useAnswering(): Answering {
  const [{ session }, refresh] = [useRuntime(), useRefreshAlerts()];
  const { pause, pausedStyle } = useTapPause();
  const act: Answering['act'] = async ({ id, version }, action, note) => {
    pause();
    await session.call(actOnAlert, { alertId: id, action, version, note }).catch((error: unknown) => {
      void refresh();
      throw error;
    });
    await refresh();
  };
  return { act, pausedStyle };
}
