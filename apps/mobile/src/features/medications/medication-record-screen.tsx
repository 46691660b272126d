import { type DoseKey, type DoseSlot, medicationKinds, TIMETABLE_HOURS } from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import { currentRecords } from '@bedside/clinical/records';
import { addHours, compareInstants, type Instant, wallClock } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { List } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Tabs } from '../../ui/tabs';
import { Text } from '../../ui/text';
import { radius, space, type Tone, useTheme } from '../../ui/theme';
import { PatientScreen } from '../patients/patient-screen';
import { useRecordViews } from '../records/record-card';
import { DoseSheet } from './dose-sheet';
import { OrderMarks, SlotPill, slotTones } from './order-card';
import { t } from './strings';
import { useTimetable } from './use-timetable';
import { joinDetails, nameOf, writeAmount, writeOrdered } from './wording';

interface Entry {
  key: string;
  at: Instant;
  tone: Tone;
  title: string;
  detail: string | undefined;
  by?: string | null;
  order: MedOrder | undefined;
  pills?: ReactNode;
  onPress?: () => void;
}

function EntryRow({ at, tone, title, detail, by, order, pills, onPress }: Omit<Entry, 'key'>): ReactNode {
  const [times, { tones }] = [useTimes(), useTheme()];
  const { day, time } = wallClock(at, times.zone);
  return (
    <Row top>
      <View style={styles.rail}>
        <Text variant="strong">{time}</Text>
        {day !== times.today && (
          <Text variant="caption" color="muted" center>
            {times.day(day)}
          </Text>
        )}
        <View style={[styles.line, { backgroundColor: tones[tone].ink }]} />
      </View>
      <Card onPress={onPress} style={styles.card}>
        <Stack gap="none">
          <Text variant="strong">{title}</Text>
          {detail ? <Text>{detail}</Text> : null}
          {by ? (
            <Text variant="caption" color="muted">
              {by}
            </Text>
          ) : null}
        </Stack>
        <Row wrap gap="xs">
          {pills}
          {order && <OrderMarks order={order} />}
        </Row>
      </Card>
    </Row>
  );
}

function useEntries(chart: Chart, onPick: (dose: DoseKey) => void): Record<'past' | 'next', Entry[]> {
  const [open, viewOf, { now, when }, slots] = [useOpen(), useRecordViews(), useTimes(), useTimetable(chart)];
  const orders = new Map<string | null, MedOrder>(chart.orders.map((order) => [order.id, order]));

  const planned = (slot: DoseSlot): Entry => {
    const { order, dueAt, phase, state } = slot;
    return {
      key: order.id + dueAt,
      at: dueAt,
      tone: slotTones[state],
      title: nameOf(order),
      detail: writeOrdered(order, phase),
      order,
      pills: <SlotPill slot={slot} />,
      onPress: () => onPick({ orderId: order.id, dueAt }),
    };
  };
  const charted = currentRecords(chart.records, ...medicationKinds).map((record): Entry => {
    const { id, body, flags } = record;
    const { title, detail } = viewOf(record.kind).describe(record);
    return {
      key: id,
      at: record.occurredAt,
      tone: 'status' in body ? slotTones[body.status] : 'neutral',
      title,
      detail,
      by: joinDetails(
        record.userName,
        'dueAt' in body && body.dueAt && t('wasDue', { when: when(body.dueAt) }),
      ),
      order: orders.get(body.orderId),
      pills: flags.map(({ message }) => <Pill key={message} tone="caution" icon={Flag} label={message} />),
      onPress: () => open({ name: 'Record', params: { patientId: chart.patient.id, recordId: id } }),
    };
  });
  const elsewhere = chart.dosesElsewhere.map((dose): Entry => ({
    key: dose.externalId,
    at: dose.givenAt,
    tone: 'pass',
    title: t('givenElsewhere', { drug: nameOf(dose) }),
    detail: dose.amount ? writeAmount(dose.amount) : undefined,
    by: dose.givenBy,
    order: orders.get(dose.orderId),
  }));

  const uncharted = slots.filter(({ outcome, state }) => !outcome && state !== 'upcoming').map(planned);
  return {
    past: [...uncharted, ...charted, ...elsewhere]
      .filter(({ at }) => at >= addHours(now, -TIMETABLE_HOURS))
      .sort((a, b) => compareInstants(b.at, a.at)),
    next: slots.filter(({ state }) => state === 'upcoming' || state === 'due').map(planned),
  };
}

function MedicationRecord({ chart }: { chart: Chart }): ReactNode {
  const [span, setSpan] = useState<'past' | 'next'>('past');
  const [picked, setPicked] = useState<DoseKey | null>(null);
  const entries = useEntries(chart, setPicked);
  return (
    <>
      <Tabs
        options={(['past', 'next'] as const).map((value) => ({ value, label: t(`span.${value}`) }))}
        value={span}
        onChange={setSpan}
      />
      <List
        key={span}
        data={entries[span]}
        keyExtractor={({ key }) => key}
        renderItem={({ item: { key, ...entry } }) => <EntryRow key={key} {...entry} />}
        ListEmptyComponent={<EmptyState icon={CalendarClock} title={t(`nothing.${span}`)} />}
      />
      {picked && <DoseSheet chart={chart} dose={picked} onClose={() => setPicked(null)} />}
    </>
  );
}

export function MedicationRecordScreen({ route }: ScreenProps<'MedicationRecord'>): ReactNode {
  return (
    <PatientScreen patientId={route.params.patientId} title={t('dayRecord')}>
      {(chart) => <MedicationRecord chart={chart} />}
    </PatientScreen>
  );
}

const styles = StyleSheet.create({
  rail: { minWidth: 66, alignSelf: 'stretch', alignItems: 'center', paddingTop: space.m },
  line: { flex: 1, width: 3, marginTop: space.xs, borderRadius: radius.pill },
  card: { flex: 1 },
});
