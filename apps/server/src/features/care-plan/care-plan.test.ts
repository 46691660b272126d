import { openTasks } from '@bedside/clinical/care-plan';
import { addMinutes } from '@bedside/clinical/time';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { NOW } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';

const task = (title, everyMinutes = null) => ({ title, dueAt: NOW, everyMinutes, goalId: null });
const outcome = ({ id, body }, state = 'done', note = null) => ({
  taskId: id,
  title: body.title,
  dueAt: NOW,
  repeats: body.everyMinutes !== null,
  state,
  note,
});

test('care_tasks shows what was charted and what is waited for', async ({ ward }) => {
  const patient = await ward.admit();
  const chart = (kind, body, rest?) => ward.as('nurse').record(patient, kind, body, rest);
  const [walk, turn, wash, weigh] = await Promise.all(
    [task('Walk'), task('Turn', 120), task('Wash'), task('Weigh')].map((body) => chart('care-task', body)),
  );
  await chart('task-outcome', outcome(walk, 'not_done', 'Patient declined'));
  await chart('task-outcome', outcome(turn));
  await chart('task-stop', { taskId: wash.id, title: 'Wash' });
  const mistake = await chart('task-outcome', outcome(weigh));
  await chart('task-outcome', mistake.body, {
    correction: { of: mistake.id, reason: 'Wrong patient', enteredInError: true },
  });

  const { rows } = await sql`select * from care_tasks order by title, due_at`.execute(ward.db);
  expect(rows).toMatchObject([
    { title: 'Turn', dueAt: NOW, state: 'done' },
    { title: 'Turn', dueAt: addMinutes(NOW, 120), state: 'pending' },
    { title: 'Walk', state: 'not_done', note: 'Patient declined' },
    { id: weigh.id, patientId: patient.id, title: 'Weigh', dueAt: NOW, state: 'pending', note: null },
  ]);
});

test("an outcome for another patient's task is refused", async ({ ward }) => {
  const [rosa, walter] = [await ward.admit(), await ward.admit()];
  const walk = await ward.as('nurse').record(rosa, 'care-task', task('Walk'));
  await expect(ward.as('nurse').record(walter, 'task-outcome', outcome(walk))).rejects.toMatchObject({
    message: "This task is not in the patient's care plan.",
  });
});

test('days later a repeating task is still in the chart, and a finished one has not come back', async ({
  ward,
}) => {
  const [patient, nurse] = [await ward.admit(), ward.as('nurse')];
  await nurse.record(patient, 'care-task', task('Turn', 120));
  await nurse.record(
    patient,
    'task-outcome',
    outcome(await nurse.record(patient, 'care-task', task('Walk'))),
  );
  ward.clock.advanceMinutes(5 * 24 * 60);
  expect(openTasks(await nurse.chart(patient), ward.clock.now())).toMatchObject([{ title: 'Turn' }]);
});
