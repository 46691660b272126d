import { isOpenToChart, type OpenGoal, type OpenTask } from '@bedside/clinical/care-plan';
import type { Id } from '@bedside/clinical/fields';
import type { FactBodies } from '@bedside/clinical/records';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, useState } from 'react';
import { useOpen } from '../../shell/routes';
import type { Draft } from '../../sync/use-queue';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { t } from './strings';
import { writeRepeat } from './wording';

type Outcome = FactBodies['task-outcome'];

function outcomeOf({ id, title, next, everyMinutes }: OpenTask, state: Outcome['state']): Outcome {
  return { taskId: id, title, dueAt: next.dueAt, repeats: everyMinutes !== null, state, note: null };
}

function TaskPills({ task: { next, everyMinutes } }: { task: OpenTask }): ReactNode {
  const times = useTimes();
  const when = times.when(next.dueAt);
  return (
    <Row wrap gap="xs">
      {next.overdueAt < times.now ? (
        <Pill tone="caution" icon={Clock} label={t('overdueSince', { when })} />
      ) : (
        <Pill tone="info" label={t('dueAt', { when })} />
      )}
      {next.missed > 0 && <Pill tone="caution" label={t('missed', { count: next.missed })} />}
      {everyMinutes !== null && <Pill label={writeRepeat(everyMinutes)} />}
    </Row>
  );
}

interface TaskCardProps {
  patientId: Id;
  task: OpenTask;
  goal: OpenGoal | undefined;
  onChart: (draft: Draft, savedMessage: string) => Promise<void>;
}

export function TaskCard({ patientId, task, goal, onChart }: TaskCardProps): ReactNode {
  const [open, { now }] = [useOpen(), useTimes()];
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { id: taskId, title } = task;
  const isOpen = isOpenToChart(task, task.next, now);
  const about = { patientId, dependsOn: [taskId] };

  const markDone = (): Promise<void> =>
    onChart({ ...about, kind: 'task-outcome', body: outcomeOf(task, 'done') }, t('saved.done'));
  const stop = (): Promise<void> =>
    onChart({ ...about, kind: 'task-stop', body: { taskId, title } }, t('stopped'));
  const openForm = (state: Outcome['state']): void => {
    setMenuOpen(false);
    open({ name: 'TaskOutcome', params: { patientId, outcome: outcomeOf(task, state) } });
  };
  return (
    <Card role="group" aria-label={title}>
      <Row top gap="none">
        <Stack gap="xs" grow>
          <Text variant="heading">{title}</Text>
          {goal && (
            <Text variant="caption" color="muted">
              {t('towards', { title: goal.title })}
            </Text>
          )}
          <TaskPills task={task} />
        </Stack>
        <IconButton
          kind="quiet"
          icon={EllipsisVertical}
          label={t('moreFor', { title })}
          onPress={() => setMenuOpen(true)}
        />
      </Row>
      {isOpen && (
        <Row wrap>
          <Button grow kind="secondary" tone="pass" icon={Check} label={t('state.done')} onPress={markDone} />
          <Button grow kind="secondary" label={t('state.not_done')} onPress={() => openForm('not_done')} />
        </Row>
      )}
      {isMenuOpen && (
        <Sheet title={title} onClose={() => setMenuOpen(false)}>
          {isOpen && <Button kind="secondary" label={t('doneWithNote')} onPress={() => openForm('done')} />}
          <Button kind="secondary" tone="caution" label={t('stop')} onPress={stop} />
        </Sheet>
      )}
    </Card>
  );
}
