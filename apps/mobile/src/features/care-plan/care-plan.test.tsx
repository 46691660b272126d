import { addHours } from '@bedside/clinical/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aChart, openApp } from '../../../../../test/screens/app';
import { aPatient, aRecord, NOW } from '../../../../../test/support/samples.ts';

const tap = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const patient = aPatient({ name: 'Alvarez, Rosa' });
const about = { patientId: patient.id };
const goal = aRecord('care-goal', { title: 'Skin stays intact' }, about);
const task = aRecord(
  'care-task',
  { title: 'Turn', dueAt: addHours(NOW, -5), everyMinutes: 120, goalId: null },
  about,
);

async function openPlan() {
  const app = await openApp({ charts: [aChart(patient, { records: [goal, task] })] });
  await tap(/Alvarez/);
  await tap('Care Plan', 'tab');
  return app;
}

test('"not done" needs its reason, and is charted against the latest time that was due', async () => {
  const app = await openPlan();
  expect(screen.getByText('2 earlier times missed')).toBeOnTheScreen();
  await tap('Not done');
  await tap('Save');
  await screen.findByText('Say why it was not done');
  await tap('Patient asleep', 'radio');
  await tap('Save');
  const body = { taskId: task.id, dueAt: addHours(NOW, -1), state: 'not_done', note: 'Patient asleep' };
  await waitFor(() => expect(app.sent('task-outcome')).toMatchObject([{ body }]));
});

test("a nurse can stop a colleague's task and close their goal", async () => {
  const app = await openPlan();
  for (const button of ['More for Turn', 'Stop this task', 'Skin stays intact', 'Goal met'])
    await tap(button);
  expect(await screen.findByText('No goals or tasks')).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.sent('goal-outcome')).toMatchObject([{ body: { goalId: goal.id, state: 'met' } }]),
  );
  expect(app.sent('task-stop')).toMatchObject([{ body: { taskId: task.id } }]);
});
