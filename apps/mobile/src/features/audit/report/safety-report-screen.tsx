import type { Id } from '@bedside/clinical/fields';
import { getSafetyReport } from '@bedside/contract/audit';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useState } from 'react';
import { useQuery } from '../../../sync/use-query';
import { useWorkingSet } from '../../../sync/use-working-set';
import { Body, Header, Screen } from '../../../ui/screen';
import { EmptyState, Loaded } from '../../../ui/states';
import { Tabs } from '../../../ui/tabs';
import { t } from '../strings';
import { AcknowledgeCard, CountCard, RateCard } from './figure-cards';

/** The Leapfrog Group's standard for barcode medication administration. */
const SCAN_STANDARD_PERCENT = 95;

function UnitReport({ unitId }: { unitId: Id }): ReactNode {
  const query = useQuery(`safety-report/${unitId}`, getSafetyReport, { unitId }, { refreshInterval: 0 });
  return (
    <Loaded query={query}>
      {({ weeks, nearMisses, overrides }) => (
        <Body onRefresh={query.refresh}>
          <RateCard weeks={weeks} figure="bandScans" standard={SCAN_STANDARD_PERCENT} />
          <RateCard weeks={weeks} figure="drugScans" standard={SCAN_STANDARD_PERCENT} />
          <RateCard weeks={weeks} figure="onTimeDoses" />
          <CountCard
            title={t('nearMisses')}
            values={weeks.map(({ firstDay, nearMissCount }) => ({ firstDay, value: nearMissCount }))}
            breakdown={nearMisses}
          />
          <CountCard
            title={t('overrides')}
            values={weeks.map(({ firstDay, overrideCount }) => ({ firstDay, value: overrideCount }))}
            breakdown={overrides}
          />
          <AcknowledgeCard weeks={weeks} />
          <RateCard weeks={weeks} figure="roundsKept" />
        </Body>
      )}
    </Loaded>
  );
}

export function SafetyReportScreen(): ReactNode {
  const { me, units } = useWorkingSet();
  const options = units
    .filter(({ id }) => me.role === 'admin' || me.unitIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const [unitId, setUnitId] = useState(options[0]?.value);
  return (
    <Screen requiresNetwork>
      <Header title={t('report')} subtitle={t('byWeek')} />
      {unitId ? (
        <>
          <Tabs options={options} value={unitId} onChange={setUnitId} />
          <UnitReport unitId={unitId} />
        </>
      ) : (
        <EmptyState icon={ChartColumn} title={t('noUnits')} message={t('noUnitsHelp')} />
      )}
    </Screen>
  );
}
