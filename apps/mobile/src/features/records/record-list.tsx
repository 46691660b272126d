import { addendaTo } from '@bedside/clinical/corrections';
import { policy } from '@bedside/clinical/policy';
import { type FactKind, latestVersions } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { toChartRecord } from '../../sync/queue-entry';
import { useHistory } from '../../sync/use-history';
import { useQueued } from '../../sync/use-queue';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RecordCard } from './record-card';
import { t } from './strings';

const PAGE = 10;

interface RecordListProps {
  chart: Chart;
  kinds: FactKind[];
  /** For kinds that never leave the chart, so that the server has nothing older. */
  isWholeInChart?: boolean;
}

/** A patient's records of some kinds, newest first. The user's own that were refused stand on top. */
export function RecordList({ chart, kinds, isWholeInChart }: RecordListProps): ReactNode {
  const { me } = useWorkingSet();
  const { records, loadOlder } = useHistory(chart, kinds);
  const [shownCount, setShownCount] = useState(PAGE);
  // The list is usually below the fold, so opening a tab does not wait for it.
  const renderedCount = useDeferredValue(shownCount, 0);
  const refused = useQueued(
    ({ fact, author, failure }) =>
      failure !== null &&
      author.userId === me.id &&
      fact.patientId === chart.patient.id &&
      kinds.includes(fact.kind),
  );
  const charted = latestVersions(records, ...kinds).reverse();
  const hasHidden = charted.length > shownCount;
  const showOlder = async (): Promise<void> => {
    if (!hasHidden) await loadOlder?.();
    setShownCount(shownCount + PAGE);
  };
  return (
    <Stack gap="s">
      {[...refused.map(toChartRecord), ...charted.slice(0, renderedCount)].map((record) => (
        <RecordCard key={record.id} record={record} addenda={addendaTo(record.id, records)} />
      ))}
      {refused.length + charted.length === 0 && !isWholeInChart && (
        <Card>
          <Text color="muted">
            {t(loadOlder ? 'noneRecent' : 'none', { hours: policy.records.recentHours })}
          </Text>
        </Card>
      )}
      {(hasHidden || (loadOlder && !isWholeInChart)) && (
        <Button kind="quiet" label={t('showOlder')} onPress={showOlder} />
      )}
    </Stack>
  );
}
