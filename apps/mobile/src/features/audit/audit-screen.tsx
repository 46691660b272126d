import type { StaffMember } from '@bedside/clinical/staff';
import { type AuditFilter, exportAudit } from '@bedside/contract/audit';
import Download from 'lucide-react-native/icons/download';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { shareCsv } from '../../platform/share-csv';
import { useRuntime } from '../../shell/runtime-context';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { formatDay, useTimes } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Footer, Header, List, Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { AuditCard } from './audit-card';
import { FilterSheet } from './filter-sheet';
import { t } from './strings';
import { useAuditSearch } from './use-audit-search';

function formatFilter(
  { staffId, mrn, outcome, firstDay, lastDay }: AuditFilter,
  staff: StaffMember[],
): string {
  return [
    staff.find(({ id }) => id === staffId)?.displayName,
    mrn && t('mrn', { mrn }),
    outcome && t(`outcome.${outcome}`),
    firstDay && t('fromDay', { day: formatDay(firstDay) }),
    lastDay && t('toDay', { day: formatDay(lastDay) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

function SearchResults({ filter }: { filter: AuditFilter }): ReactNode {
  const search = useAuditSearch(filter);
  return (
    <Loaded query={search}>
      {({ rows, nextCursor }) => (
        <List
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <AuditCard row={item} />}
          onRefresh={search.refresh}
          ListEmptyComponent={
            <EmptyState icon={ScrollText} title={t('noEntries')} message={t('noEntriesHelp')} />
          }
          ListFooterComponent={
            nextCursor ? <Button kind="quiet" label={t('older')} onPress={search.loadNextPage} /> : undefined
          }
        />
      )}
    </Loaded>
  );
}

export function AuditScreen(): ReactNode {
  const [{ session }, { me }, staff, { today }] = [useRuntime(), useWorkingSet(), useStaff(), useTimes()];
  const [filter, setFilter] = useState<AuditFilter>({});
  const [isFilterOpen, setFilterOpen] = useState(false);
  const exportCsv = async (): Promise<void> => {
    const { csv } = await session.call(exportAudit, filter);
    await shareCsv(`audit-${today}.csv`, csv);
  };
  return (
    <Screen requiresNetwork>
      <Header
        title={t('trail')}
        subtitle={formatFilter(filter, staff) || t(me.role === 'admin' ? 'scope.facility' : 'scope.units')}
      />
      <SearchResults key={JSON.stringify(filter)} filter={filter} />
      <Footer>
        <Row>
          <Button grow kind="secondary" icon={Download} label={t('export')} onPress={exportCsv} />
          <Button grow icon={ListFilter} label={t('filter')} onPress={() => setFilterOpen(true)} />
        </Row>
      </Footer>
      {isFilterOpen && (
        <FilterSheet filter={filter} onChange={setFilter} onClose={() => setFilterOpen(false)} />
      )}
    </Screen>
  );
}
