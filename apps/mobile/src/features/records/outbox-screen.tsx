import { isAuditOnly } from '@bedside/clinical/records';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpen } from '../../shell/routes';
import { type QueueEntry, toChartRecord } from '../../sync/queue-entry';
import { useQueued } from '../../sync/use-queue';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Pill } from '../../ui/pill';
import { Footer, Header, List, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { RecordCard } from './record-card';
import { t } from './strings';

function isUnsent({ fact, receivedAt }: QueueEntry): boolean {
  return receivedAt === null && !isAuditOnly(fact.kind);
}

export function UnsentCountPill(): ReactNode {
  const count = useQueued(isUnsent).length;
  return count > 0 && <Pill tone="caution" label={t('waiting', { count })} />;
}

export function OutboxScreen(): ReactNode {
  const { me, census } = useWorkingSet();
  const unsent = useQueued(isUnsent);
  const own = unsent.filter(({ author }) => author.userId === me.id);
  return (
    <Screen>
      <Header title={t('outbox')} />
      <List
        data={own.map(toChartRecord)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RecordCard record={item} about={census.find(({ id }) => id === item.patientId)?.name} />
        )}
        ListEmptyComponent={<EmptyState icon={CloudCheck} title={t('allSent')} message={t('allSentHelp')} />}
      />
      {unsent.length > own.length && (
        <Footer>
          <Text variant="caption" color="muted">
            {t('others', { count: unsent.length - own.length })}
          </Text>
        </Footer>
      )}
    </Screen>
  );
}

export function FailedRecordsNotice(): ReactNode {
  const [{ me }, open] = [useWorkingSet(), useOpen()];
  const failed = useQueued(
    ({ fact, failure, author }) => failure !== null && author.userId === me.id && !isAuditOnly(fact.kind),
  );
  if (failed.length === 0) return null;
  return (
    <View style={{ paddingBottom: space.s }}>
      <Notice tone="caution" title={t('failed', { count: failed.length })}>
        <Button label={t('review')} tone="caution" onPress={() => open({ name: 'Outbox' })} />
      </Notice>
    </View>
  );
}
