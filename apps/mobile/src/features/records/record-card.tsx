import type { ChartRecord, FactKind } from '@bedside/clinical/records';
import { retryDelivery } from '@bedside/contract/records';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type RecordView, useFeatures } from '../../shell/feature';
import { useOpen } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { t } from './strings';

const unknownKind: RecordView<FactKind> = { describe: () => ({ title: t('unknownKind') }) };

export function useRecordViews(): (kind: FactKind) => RecordView<FactKind> {
  const features = useFeatures();
  return (kind) =>
    (features.find(({ records }) => records?.[kind])?.records?.[kind] ?? unknownKind) as RecordView<FactKind>;
}

/** How far a record has come and, where it failed, why, with Retry. */
export function DeliveryState({ record: { id, patientId, delivery } }: { record: ChartRecord }): ReactNode {
  const { queue, session } = useRuntime();
  const { hop, syncState, cause } = delivery;
  const retry = (): Promise<unknown> =>
    hop === 'hospital' && patientId
      ? session.call(retryDelivery, { patientId, recordId: id })
      : queue.retry(id);
  const icons = { server: { pending: Clock, sent: Check }, hospital: { pending: Check, sent: CheckCheck } };
  const color = syncState === 'failed' ? 'caution' : 'muted';
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Icon of={syncState === 'failed' ? TriangleAlert : icons[hop][syncState]} color={color} size={15} />
        <Text variant="label" color={color}>
          {t(`${hop}.${syncState}`)}
        </Text>
      </Row>
      {syncState === 'failed' && (
        <Row>
          <Text variant="caption" grow>
            {cause?.message}
          </Text>
          <Button kind="secondary" label={t('retry')} onPress={retry} />
        </Row>
      )}
    </Stack>
  );
}

interface RecordCardProps {
  record: ChartRecord;
  /** Whose record it is, in a list that spans patients. */
  about?: string;
  addenda?: ChartRecord<'addendum'>[];
  /** Buttons that act on the record. */
  children?: ReactNode;
}

/** Any kind of record: what, when, by whom and how far delivered. Pressing one in the chart opens it. */
export function RecordCard({ record, about, addenda, children }: RecordCardProps): ReactNode {
  const [open, times] = [useOpen(), useTimes()];
  const { id, patientId, correction, delivery } = record;
  const { title, detail } = useRecordViews()(record.kind).describe(record);
  const struck = correction?.enteredInError && styles.struck;
  const isRefused = delivery.hop === 'server' && delivery.syncState === 'failed';
  const summary = (
    <Stack gap="none">
      {about ? (
        <Text variant="label" color="action">
          {about}
        </Text>
      ) : null}
      <Text variant="strong" style={struck}>
        {title}
      </Text>
      {detail ? <Text style={struck}>{detail}</Text> : null}
      <Text variant="caption" color="muted">
        {times.when(record.occurredAt)} · {record.userName}
      </Text>
    </Stack>
  );
  return (
    <Card role="article" aria-label={title}>
      {patientId && !isRefused ? (
        <Tappable onPress={() => open({ name: 'Record', params: { patientId, recordId: id } })}>
          {summary}
        </Tappable>
      ) : (
        summary
      )}
      {(correction !== null || record.flags.length > 0) && (
        <Row wrap gap="xs">
          {correction && <Pill label={t(correction.enteredInError ? 'enteredInError' : 'corrected')} />}
          {record.flags.map(({ message }) => (
            <Pill key={message} tone="caution" icon={Flag} label={message} />
          ))}
        </Row>
      )}
      {addenda?.map((addendum) => (
        <Text key={addendum.id} variant="label" color="caution">
          {t('addendum', { name: addendum.userName, note: addendum.body.note })}
        </Text>
      ))}
      <DeliveryState record={record} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
