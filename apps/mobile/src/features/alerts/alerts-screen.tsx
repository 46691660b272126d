import { type Alert, isUnanswered } from '@bedside/clinical/alerts';
import Bell from 'lucide-react-native/icons/bell';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../shell/runtime-context';
import type { Query } from '../../sync/use-query';
import { Notice } from '../../ui/notice';
import { Header, List, Screen } from '../../ui/screen';
import { EmptyState, Unloaded } from '../../ui/states';
import { Tabs } from '../../ui/tabs';
import { space } from '../../ui/theme';
import { AlertCard } from './alert-card';
import { UnitHelpButton } from './help-buttons';
import { PushNotice, usePushTrouble } from './push-registration';
import { t } from './strings';
import { useAlerts, useAlertsQuery, useAnswering, useResolvedAlerts } from './use-alerts';

const views = (['active', 'resolved'] as const).map((value) => ({ value, label: t(value) }));

export function useUnansweredCount(): number {
  return useAlerts().filter(isUnanswered).length;
}

/** A quiet list must never pass for a quiet ward. */
function Warning({ isStale }: { isStale: boolean }): ReactNode {
  const trouble = usePushTrouble();
  const notice = isStale ? (
    <Notice tone="caution" icon={WifiOff} title={t('stale')} message={t('staleHint')} />
  ) : (
    trouble && <PushNotice trouble={trouble} />
  );
  return notice && <View style={styles.warning}>{notice}</View>;
}

function AlertList({
  query,
  whenEmpty,
}: {
  query: Query<{ alerts: Alert[] }>;
  whenEmpty: ReactElement;
}): ReactNode {
  const isStale = !useIsOnline() || Boolean(query.error);
  const answering = useAnswering();
  if (!query.data) return <Unloaded query={query} />;
  return (
    <List
      data={query.data.alerts}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AlertCard alert={item} {...answering} />}
      onRefresh={query.refresh}
      ListHeaderComponent={<Warning isStale={isStale} />}
      ListEmptyComponent={isStale ? undefined : whenEmpty}
    />
  );
}

function Active(): ReactNode {
  const whenEmpty = <EmptyState icon={Bell} title={t('noneActive')} message={t('noneActiveHint')} />;
  return <AlertList query={useAlertsQuery()} whenEmpty={whenEmpty} />;
}

function Resolved(): ReactNode {
  return (
    <AlertList query={useResolvedAlerts()} whenEmpty={<EmptyState icon={Bell} title={t('noneResolved')} />} />
  );
}

export function AlertsScreen(): ReactNode {
  const [view, setView] = useState<'active' | 'resolved'>('active');
  const count = useUnansweredCount();
  return (
    <Screen>
      <Header isRoot title={t('alerts')} subtitle={count > 0 ? t('unanswered', { count }) : undefined}>
        <UnitHelpButton />
      </Header>
      <Tabs options={views} value={view} onChange={setView} />
      {view === 'active' ? <Active /> : <Resolved />}
    </Screen>
  );
}

const styles = StyleSheet.create({ warning: { paddingBottom: space.s } });
