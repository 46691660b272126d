import type { Id } from '@bedside/clinical/fields';
import type { ReactNode } from 'react';
import { useChart } from '../../../sync/use-chart';
import { useWorkingSet } from '../../../sync/use-working-set';
import { useUnitCharts } from '../../board/use-board';

/** Only a mounted chart is read again when the feed hints at it. */
function ChartSubscription({ patientId }: { patientId: Id }): null {
  useChart(patientId);
  return null;
}

function UnitSubscription({ unitId }: { unitId: Id }): ReactNode {
  const { census } = useWorkingSet();
  // Until the unit's one request has answered, each subscription would make a request of its own.
  if (useUnitCharts(unitId).data === undefined) return null;
  return census
    .filter((patient) => patient.unitId === unitId)
    .map(({ id }) => <ChartSubscription key={id} patientId={id} />);
}

/** Keeps every chart of a charge nurse's units in the cache, so that they can be printed in an outage. */
export function UnitChartCache(): ReactNode {
  const { me, census } = useWorkingSet();
  if (me.role !== 'charge' || census.length === 0) return null;
  return me.unitIds.map((unitId) => <UnitSubscription key={unitId} unitId={unitId} />);
}
