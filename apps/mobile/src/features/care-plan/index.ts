import { occurrencesUntil, openTasks, timelineEnd } from '@bedside/clinical/care-plan';
import type { Id } from '@bedside/clinical/fields';
import type { FactBodies } from '@bedside/clinical/records';
import type { AppFeature } from '../../shell/feature';
import { CarePlanTab } from './care-plan-tab';
import { GoalScreen } from './goal-screen';
import { OutcomeScreen } from './outcome-screen';
import { t } from './strings';
import { TaskScreen } from './task-screen';
import { Timeline } from './timeline';
import { titled, writeRepeat } from './wording';

declare module '../../shell/routes' {
  interface Routes {
    CareGoal: { patientId: Id; corrects?: Id };
    CareTask: { patientId: Id; corrects?: Id };
    /** `outcome` fills the form. */
    TaskOutcome: { patientId: Id; outcome: FactBodies['task-outcome']; corrects?: Id };
  }
}

const TAB = 'care-plan';

export const carePlan: AppFeature = {
  screens: { CareGoal: GoalScreen, CareTask: TaskScreen, TaskOutcome: OutcomeScreen },
  chartTabs: [{ name: TAB, label: t('carePlan'), Content: CarePlanTab }],
  patientViews: [{ name: 'timeline', label: t('timeline'), Content: Timeline }],
  tasks: (chart, now, { facility }) =>
    openTasks(chart, now).flatMap((task) =>
      occurrencesUntil(task, task.next, timelineEnd(now, facility)).map(({ dueAt, overdueAt }) => ({
        key: `task/${task.id}/${dueAt}`,
        kind: 'task',
        title: task.title,
        dueAt,
        overdueAt,
        destination: { name: 'Chart', params: { patientId: chart.patient.id, tab: TAB } },
      })),
    ),
  records: {
    'care-goal': {
      describe: ({ body }) => ({ title: titled(t('goalSaved'), body) }),
      correct: ({ id }, { patient }) => ({
        name: 'CareGoal',
        params: { patientId: patient.id, corrects: id },
      }),
    },
    'goal-outcome': {
      describe: ({ body }) => ({ title: titled(t(`goal.${body.state}`), body) }),
      correct: 'in-error-only',
    },
    'care-task': {
      describe: ({ body }) => ({
        title: titled(t('taskSaved'), body),
        detail: writeRepeat(body.everyMinutes),
      }),
      correct: ({ id }, { patient }) => ({
        name: 'CareTask',
        params: { patientId: patient.id, corrects: id },
      }),
    },
    'task-outcome': {
      describe: ({ body }) => ({
        title: titled(t(`state.${body.state}`), body),
        detail: body.note ?? undefined,
      }),
      correct: ({ id, body }, { patient }) => ({
        name: 'TaskOutcome',
        params: { patientId: patient.id, outcome: body, corrects: id },
      }),
    },
    'task-stop': {
      describe: ({ body }) => ({ title: titled(t('stopped'), body) }),
      correct: 'in-error-only',
    },
  },
};
