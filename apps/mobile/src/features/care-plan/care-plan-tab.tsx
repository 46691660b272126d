import { carePlanFacts, openGoals, openTasks } from '@bedside/clinical/care-plan';
import type { FactKind } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useOpen } from '../../shell/routes';
import { type Draft, useRecordFacts } from '../../sync/use-queue';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Body, Footer } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { toast } from '../../ui/toasts';
import { useTapPause } from '../../ui/use-tap-pause';
import { RecordList } from '../records/record-list';
import { GoalCard } from './goal-card';
import { t } from './strings';
import { TaskCard } from './task-card';

const kinds = Object.keys(carePlanFacts) as FactKind[];

export function CarePlanTab({ chart }: { chart: Chart }): ReactNode {
  const [open, record, { now }] = [useOpen(), useRecordFacts(), useTimes()];
  const { pause, pausedStyle } = useTapPause();
  const [tasks, goals] = [openTasks(chart, now), openGoals(chart.records)];
  const params = { patientId: chart.patient.id };
  const onChart = async (draft: Draft, savedMessage: string): Promise<void> => {
    await record(draft);
    pause();
    toast.success(savedMessage);
  };
  return (
    <>
      <Body>
        {tasks.length + goals.length === 0 && (
          <EmptyState icon={ListChecks} title={t('empty')} message={t('emptyHint')} />
        )}
        {tasks.length > 0 && (
          <Stack gap="s" style={pausedStyle}>
            {tasks.map((task) => (
              <TaskCard
                key={task.id}
                {...params}
                task={task}
                goal={goals.find(({ id }) => id === task.goalId)}
                onChart={onChart}
              />
            ))}
          </Stack>
        )}
        {goals.length > 0 && (
          <Section title={t('goals')}>
            {goals.map((goal) => (
              <GoalCard key={goal.id} {...params} goal={goal} onChart={onChart} />
            ))}
          </Section>
        )}
        {chart.records.some(({ kind }) => kinds.includes(kind)) && (
          <Section title={t('charted')}>
            <RecordList chart={chart} kinds={kinds} />
          </Section>
        )}
      </Body>
      {chart.patient.dischargedAt === null && (
        <Footer>
          <Row wrap>
            <Button
              grow
              kind="secondary"
              label={t('addGoal')}
              onPress={() => open({ name: 'CareGoal', params })}
            />
            <Button
              grow
              icon={Plus}
              label={t('addTask')}
              onPress={() => open({ name: 'CareTask', params })}
            />
          </Row>
        </Footer>
      )}
    </>
  );
}
