import type { Patient } from '@bedside/clinical/patients';
import { addMinutes, compareInstants } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ShiftTask, useFeatures } from '../../shell/feature';
import { useOpen } from '../../shell/routes';
import { useWorkingSet } from '../../sync/use-working-set';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { formatIdentifiers } from './identity';
import { SimilarNamePill } from './patient-banner';
import { t } from './strings';

/** How long ahead of its time each kind of task counts as due. */
const leadMinutes: Record<ShiftTask['kind'], number> = { dose: 60, specimen: 60, task: 30, round: 10 };

function DueTasks({ chart }: { chart: Chart }): ReactNode {
  const workingSet = useWorkingSet();
  const { now, when } = useTimes();
  const tasks = useFeatures().flatMap((feature) => feature.tasks?.(chart, now, workingSet) ?? []);
  const overdue = tasks.filter(({ overdueAt }) => overdueAt < now);
  const due = tasks.filter(
    ({ kind, dueAt, overdueAt }) => overdueAt >= now && dueAt <= addMinutes(now, leadMinutes[kind]),
  );
  if (overdue.length + due.length === 0) {
    const [next] = tasks.sort((a, b) => compareInstants(a.dueAt, b.dueAt));
    return next && <Pill label={t('next', { title: next.title, when: when(next.dueAt) })} />;
  }
  return (
    <>
      {overdue.length > 0 && (
        <Pill tone="caution" icon={Clock} label={t('overdue', { count: overdue.length })} />
      )}
      {[...new Set(due.map(({ kind }) => kind))].map((kind) => (
        <Pill
          key={kind}
          tone="info"
          label={t(`due.${kind}`, { count: due.filter((task) => task.kind === kind).length })}
        />
      ))}
    </>
  );
}

export function RoomPlate({ room }: { room: string }): ReactNode {
  return (
    <View style={[styles.plate, { backgroundColor: useTheme().colors.ground }]}>
      <Text variant="strong" color="action" center>
        {room}
      </Text>
    </View>
  );
}

/** `chart` is there for the user's own patients, whose due tasks then show. */
export const PatientCard = memo(function PatientCard({
  patient,
  chart,
}: {
  patient: Patient;
  chart: Chart | undefined;
}): ReactNode {
  const [open, features, { today }] = [useOpen(), useFeatures(), useTimes()];
  return (
    <Card onPress={() => open({ name: 'Chart', params: { patientId: patient.id } })}>
      <Row gap="m">
        <RoomPlate room={patient.room} />
        <Stack gap="none" grow>
          <Text variant="heading">{patient.name}</Text>
          <Text variant="caption" color="muted">
            {formatIdentifiers(patient, today)}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="xs">
        {features.map(
          ({ PatientPills }, index) => PatientPills && <PatientPills key={index} patient={patient} />,
        )}
        {chart && <DueTasks chart={chart} />}
        <SimilarNamePill patient={patient} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  plate: {
    minWidth: 52,
    maxWidth: 96,
    minHeight: 44,
    justifyContent: 'center',
    padding: space.xs + 2,
    borderRadius: radius.field,
  },
});
