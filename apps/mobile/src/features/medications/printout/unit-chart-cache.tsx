import type { Id } from '@bedside/clinical/fields';
import type { ReactNode } from 'react';
import { useWorkingSet } from '../../../sync/use-working-set';
import { useUnitCharts } from '../../board/use-board';

function UnitPoller({ unitId }: { unitId: Id }): null {
  useUnitCharts(unitId);
  return null;
}

/**
 * Keeps every chart of a charge nurse's units in the cache, so that they can be printed in an outage.
 * It polls, because following each chart's hints would add a chart read to every write on the unit.
 */
export function UnitChartCache(): ReactNode {
  const { me, census } = useWorkingSet();
  if (me.role !== 'charge' || census.length === 0) return null;
  return me.unitIds.map((unitId) => <UnitPoller key={unitId} unitId={unitId} />);
}
