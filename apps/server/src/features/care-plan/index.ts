import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import { type Judgement, refused } from '@bedside/clinical/records';
import type { Context } from '../../context.ts';
import type { ServerFeature } from '../../feature.ts';

/** Whatever task or goal a fact names must be in this patient's plan. */
async function judgeReference(
  { db }: Context,
  { body: { taskId, goalId } }: { body: { title: string; taskId?: Id; goalId?: Id | null } },
  patient: Patient,
): Promise<Judgement> {
  const id = taskId ?? goalId;
  if (!id) return {};
  const kind = taskId ? 'care-task' : 'care-goal';
  const item = await db
    .selectFrom('records')
    .select('id')
    .where((record) => record.and({ id, kind, patientId: patient.id, version: 1 }))
    .executeTakeFirst();
  return item
    ? {}
    : refused('not-in-plan', `This ${taskId ? 'task' : 'goal'} is not in the patient's care plan.`);
}

const partOfPlan = {
  needs: 'patient',
  judge: judgeReference,
  judgeCorrection: judgeReference,
  inChart: (): 'for-the-stay' => 'for-the-stay',
} as const;

export const carePlan: ServerFeature = {
  facts: {
    'care-goal': partOfPlan,
    'goal-outcome': partOfPlan,
    'care-task': partOfPlan,
    'task-stop': partOfPlan,
    // A one-off task would come due again if its outcome left the chart.
    'task-outcome': {
      ...partOfPlan,
      inChart: ({ body }) => (body.repeats ? 'while-recent' : 'for-the-stay'),
    },
  },
};
