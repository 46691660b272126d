import { checkFreshness } from '@bedside/clinical/medications';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { useRuntime } from '../../shell/runtime-context';
import { useRefreshChart } from '../../sync/use-refresh-chart';
import { Button } from '../../ui/button';
import { useTimes } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { adviceOn, headlineOf } from './finding-words';
import { t } from './strings';

/** Says when the orders are too old to give from or, in downtime, how old they are. */
export function FreshnessNotice({ chart }: { chart: Chart }): ReactNode {
  const { id, externalId, downtimeSince, hospitalReadAt: readAt, dischargedAt } = chart.patient;
  const [{ clock }, times, refresh] = [useRuntime(), useTimes(), useRefreshChart(id)];
  const [stale] = checkFreshness(chart, { now: times.now, isVerified: clock.isVerified });
  if (dischargedAt !== null) return null;
  if (stale) {
    return (
      <Notice tone="stop" title={headlineOf(stale)} message={adviceOn(stale, times)}>
        <Button kind="secondary" label={t('refresh')} onPress={refresh} />
      </Notice>
    );
  }
  if (downtimeSince === null || externalId === null) return null;
  const title = readAt
    ? t('downtime', { when: times.when(readAt), ago: times.relative(readAt) })
    : t('downtimeUnread');
  return <Notice tone="caution" title={title} message={t('downtimeHelp')} />;
}
