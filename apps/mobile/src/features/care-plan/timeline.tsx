import { timelineEnd } from '@bedside/clinical/care-plan';
import type { Patient } from '@bedside/clinical/patients';
import { compareInstants } from '@bedside/clinical/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Footprints from 'lucide-react-native/icons/footprints';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PillShape from 'lucide-react-native/icons/pill';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ShiftTask, useFeatures } from '../../shell/feature';
import { useOpen } from '../../shell/routes';
import { useAssignedCharts } from '../../sync/assigned-charts';
import { useWorkingSet } from '../../sync/use-working-set';
import { Card } from '../../ui/card';
import { type Times, useTimes } from '../../ui/format';
import { Icon, type IconShape } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { List } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { SimilarNamePill } from '../patients/patient-banner';
import { t } from './strings';

const icons: Record<ShiftTask['kind'], IconShape> = {
  dose: PillShape,
  specimen: TestTube,
  round: Footprints,
  task: ListChecks,
};

interface Entry {
  task: ShiftTask;
  patient: Patient;
  isOverdue: boolean;
}

function headingOf({ task, isOverdue }: Entry, times: Times): string {
  if (isOverdue) return t('overdue');
  return task.dueAt <= times.now ? t('now') : t('fromHour', { hour: times.clock(task.dueAt).slice(0, 2) });
}

function EntryCard({ task, patient, isOverdue }: Entry): ReactNode {
  const [open, times] = [useOpen(), useTimes()];
  const color = isOverdue ? 'caution' : 'action';
  return (
    <Card tone={isOverdue ? 'caution' : undefined} onPress={() => open(task.destination)}>
      <Row gap="m">
        <Stack gap="none" style={styles.time}>
          <Text variant="strong" color={color}>
            {times.clock(task.dueAt)}
          </Text>
          <Icon of={icons[task.kind]} color={color} size={18} />
        </Stack>
        <Stack gap="none" grow style={styles.words}>
          <Text variant="strong">{task.title}</Text>
          <Text variant="caption">{t('place', { room: patient.room, name: patient.name })}</Text>
          {isOverdue && (
            <Text variant="label" color="caution">
              {t('dueAt', { when: times.relative(task.dueAt) })}
            </Text>
          )}
          <SimilarNamePill patient={patient} />
        </Stack>
      </Row>
    </Card>
  );
}

/** What is left of the shift, across all of a nurse's patients, overdue first. */
export function Timeline(): ReactNode {
  const [charts, features, workingSet, times] = [
    useAssignedCharts(),
    useFeatures(),
    useWorkingSet(),
    useTimes(),
  ];
  const end = timelineEnd(times.now, workingSet.facility);
  const missing = workingSet.assignedPatientIds.length - charts.length;
  const rows = charts
    .flatMap((chart) =>
      features
        .flatMap((feature) => feature.tasks?.(chart, times.now, workingSet) ?? [])
        .map((task): Entry => ({ task, patient: chart.patient, isOverdue: task.overdueAt < times.now })),
    )
    .filter(({ task }) => task.dueAt < end)
    .sort((a, b) => Number(b.isOverdue) - Number(a.isOverdue) || compareInstants(a.task.dueAt, b.task.dueAt))
    .map((entry) => ({ entry, heading: headingOf(entry, times) }));
  return (
    <List
      data={rows}
      keyExtractor={({ entry }) => `${entry.patient.id}/${entry.task.key}`}
      renderItem={({ item: { entry, heading }, index }) => (
        <Stack gap="s">
          {heading !== rows[index - 1]?.heading && (
            <Text
              variant="strong"
              color={entry.isOverdue ? 'caution' : 'muted'}
              role="heading"
              style={styles.heading}
            >
              {heading}
            </Text>
          )}
          <EntryCard {...entry} />
        </Stack>
      )}
      ListHeaderComponent={
        missing > 0 ? <Notice tone="caution" title={t('chartsMissing', { count: missing })} /> : undefined
      }
      ListEmptyComponent={
        missing > 0 ? undefined : (
          <EmptyState icon={CalendarCheck} title={t('nothingLeft')} message={t('nothingLeftHint')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 44, alignItems: 'center' },
  words: { alignItems: 'flex-start' },
  heading: { paddingHorizontal: space.xs },
});
