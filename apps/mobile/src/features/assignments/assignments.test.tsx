import { getDosesDue, getShiftPlans, publishShiftPlan, saveShiftDraft } from '@bedside/contract/assignments';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aChart, colleague, openApp, reply, unreachable } from '../../../../../test/screens/app';
import { aPatient } from '../../../../../test/support/samples.ts';
import { ServerProblem } from '../../sync/transport';
import { changeToShow, Draft } from './draft';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('a baby goes with her mother, and a change made in a dead spot is kept for Publish', async () => {
  const mother = aPatient({ name: 'Eze, Ngozi' });
  const baby = aPatient({ name: 'Eze, Baby girl', isInfant: true, motherId: mother.id });
  const published = jest.fn(() => ({ version: 1 }));
  reply(getShiftPlans, () => ({}));
  reply(getDosesDue, () => ({ patients: [{ id: mother.id, doses: 3 }] }));
  reply(saveShiftDraft, unreachable);
  reply(publishShiftPlan, published);
  await openApp({ role: 'charge', charts: [aChart(mother), aChart(baby)] });
  await press('tab', /^Unit/);
  await press('button', 'Assignments');
  await press('radio', /Ben Castillo/);
  await press('checkbox', /Ngozi/);
  await screen.findByText('Your change was not saved');
  expect(screen.getByRole('radio', { name: /Ben Castillo/ })).toHaveTextContent(/2 patients.*3 doses/);

  await press('button', 'Publish');
  await waitFor(() => expect(published).toHaveBeenCalled());
  expect(published.mock.lastCall).toMatchObject([
    {
      version: 0,
      plan: { assignments: [mother, baby].map(({ id }) => ({ patientId: id, userId: colleague.id })) },
    },
  ]);
});

test('quick changes are saved in turn, each on the version before it', async () => {
  const draft = new Draft();
  const save = jest.fn(async ({ version }) => ({ version: version + 1 }));
  await Promise.all(['a', 'b', 'c'].map((plan) => draft.change(plan, 4, save)));
  expect(save.mock.calls.map(([{ plan, version }]) => plan + version)).toEqual(['a4', 'b5', 'c6']);
  expect([6, 7].map((read) => changeToShow(draft.state.getState(), read))).toEqual(['c', null]);
});

test('a refused change takes with it the publish that was tapped on top of it', async () => {
  const [draft, publish] = [new Draft(), jest.fn()];
  const refuse = () => Promise.reject(new ServerProblem(409, { code: 'conflict', message: 'Changed' }));
  expect(await Promise.all([draft.change('a', 0, refuse), draft.change('a', 0, publish)])).toEqual([
    false,
    false,
  ]);
  expect(publish).not.toHaveBeenCalled();
  expect(changeToShow(draft.state.getState(), 0)).toBeNull();
});
