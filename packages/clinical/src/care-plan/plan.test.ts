import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aPatient, aRecord, NOW, sampleFacility } from '../../../../test/support/samples.ts';
import { addMinutes, minutesBetween } from '../time/index.ts';
import {
  carePlanFacts,
  isOpenToChart,
  nextOccurrence,
  occurrencesUntil,
  openGoals,
  openTasks,
  timelineEnd,
} from './index.ts';

const at = (minutes) => addMinutes(NOW, minutes);
const turns = { dueAt: NOW, everyMinutes: 120 };
const patient = aPatient();
const aTask = (schedule, rest = {}) =>
  aRecord('care-task', { title: 'Turn', goalId: null, ...schedule }, rest);
const done = (task) => ({
  taskId: task.id,
  title: 'Turn',
  dueAt: NOW,
  repeats: false,
  state: 'done',
  note: null,
});
const replacing = ({ id }, enteredInError) => ({ correction: { of: id, reason: 'Mistake', enteredInError } });

test('a one-off task stays until it is charted, however late, and comes back if that was an error', () => {
  const task = aTask({ dueAt: NOW, everyMinutes: null });
  const outcome = aRecord('task-outcome', done(task));
  const withdrawn = aRecord('task-outcome', done(task), replacing(outcome, true));
  expect(openTasks({ patient, records: [task] }, at(9000))).toMatchObject([
    { next: { dueAt: NOW, overdueAt: at(30) } },
  ]);
  expect(openTasks({ patient, records: [task, outcome] }, NOW)).toEqual([]);
  expect(openTasks({ patient, records: [task, outcome, withdrawn] }, NOW)).toHaveLength(1);
});

test('a corrected task keeps what was charted on it', () => {
  const task = aTask(turns);
  const records = [
    task,
    aRecord('task-outcome', done(task)),
    aTask({ ...turns, everyMinutes: 240 }, replacing(task, false)),
  ];
  expect(openTasks({ patient, records }, at(5))).toMatchObject([{ id: task.id, next: { dueAt: at(240) } }]);
});

test('a task ends when it is stopped or the patient is discharged, and a goal when it is closed', () => {
  const [task, goal] = [aTask(turns), aRecord('care-goal', { title: 'Walks' })];
  const stop = aRecord('task-stop', { taskId: task.id, title: 'Turn' });
  const met = aRecord('goal-outcome', { goalId: goal.id, title: 'Walks', state: 'met' });
  expect(openTasks({ patient, records: [task, stop] }, NOW)).toEqual([]);
  expect(openTasks({ patient: { ...patient, dischargedAt: NOW }, records: [task] }, NOW)).toEqual([]);
  expect(openGoals([goal])).toEqual([{ id: goal.id, title: 'Walks' }]);
  expect(openGoals([goal, met])).toEqual([]);
});

test('missed times fold into the latest one, which stays overdue', () => {
  expect(nextOccurrence(turns, [NOW], at(239))).toEqual({ dueAt: at(120), overdueAt: at(150), missed: 0 });
  expect(nextOccurrence(turns, [NOW], at(360))).toEqual({ dueAt: at(360), overdueAt: at(150), missed: 2 });
  expect(nextOccurrence(turns, [], at(10 * 24 * 60))?.missed).toBe(11);
});

test('a repeating task can be charted from half an interval ahead', () => {
  const next = nextOccurrence(turns, [NOW], NOW);
  expect([59, 60].map((minute) => isOpenToChart(turns, next, at(minute)))).toEqual([false, true]);
});

test('the timeline holds each time before the end of the shift, and looks on to the next at handoff', () => {
  const end = timelineEnd(NOW, sampleFacility);
  const times = occurrencesUntil({ ...turns, everyMinutes: 180 }, nextOccurrence(turns, [], NOW), end);
  expect(end).toBe(at(540));
  expect(times.map(({ dueAt }) => dueAt)).toEqual([NOW, at(180), at(360)]);
  expect(timelineEnd(at(510), sampleFacility)).toBe(at(540 + 720));
});

test('"not done" needs a note', () => {
  const outcome = { ...done(aTask(turns)), state: 'not_done' };
  expect(carePlanFacts['task-outcome'].safeParse(outcome).error?.issues).toMatchObject([{ path: ['note'] }]);
  expect(carePlanFacts['task-outcome'].safeParse({ ...outcome, note: 'Asleep' }).success).toBe(true);
});

test('charting a repeating task always leaves its next time in the future and on its schedule', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 15, max: 1440 }), fc.nat(20_000), (everyMinutes, minute) => {
      const task = { dueAt: NOW, everyMinutes };
      const current = nextOccurrence(task, [], at(minute));
      const next = nextOccurrence(task, [current.dueAt], at(minute));
      expect(current.dueAt <= at(minute) && at(minute) < next.dueAt).toBe(true);
      expect(minutesBetween(NOW, next.dueAt) % everyMinutes).toBe(0);
      expect(next).toMatchObject({ dueAt: addMinutes(current.dueAt, everyMinutes), missed: 0 });
    }),
  );
});
