import { addUser, getUsers, getUserSessions, updateUser } from '@bedside/contract/staff';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { colleague, me, openApp, problem, reply } from '../../../../../test/screens/app';
import { sampleUnit } from '../../../../../test/support/samples.ts';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const typeInto = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function openStaffScreen() {
  const users = [me, colleague].map((member) => ({
    ...member,
    authSubject: member.id,
    hasBadge: true,
    version: 3,
  }));
  reply(getUsers, () => ({ users }));
  reply(getUserSessions, () => ({ sessions: [] }));
  const app = await openApp({ role: 'admin' });
  await press(/^Staff/);
  await screen.findByText(colleague.displayName);
  return app;
}

test('the search field filters the list', async () => {
  await openStaffScreen();
  await typeInto(/^Search/, 'okafor');
  expect(screen.getByText(me.displayName)).toBeOnTheScreen();
  expect(screen.queryByText(colleague.displayName)).toBeNull();
});

test('a scanned badge opens its owner', async () => {
  const app = await openStaffScreen();
  await app.scan(colleague.badge);
  expect(await screen.findByDisplayValue(colleague.displayName)).toBeOnTheScreen();
});

test('a new user is saved with a scanned badge', async () => {
  const onAddUser = jest.fn(() => ({ userId: me.id }));
  reply(addUser, onAddUser);
  const app = await openStaffScreen();
  await press('Add user');
  await typeInto('Name', 'Jo Park');
  await typeInto('Sign-on ID', 'jpark');
  await press(sampleUnit.name, 'checkbox');
  await app.scan(']C0STAFF-7');
  await press('Save');
  const expectedFields = {
    displayName: 'Jo Park',
    role: 'nurse',
    unitIds: [sampleUnit.id],
    badgeBarcode: 'STAFF-7',
  };
  await waitFor(() => expect(onAddUser).toHaveBeenCalledWith(expect.objectContaining(expectedFields)));
});

test('an empty badge field keeps the stored badge', async () => {
  const onUpdateUser = jest.fn(() => ({}));
  reply(updateUser, onUpdateUser);
  await openStaffScreen();
  await press(/^Ben Castillo/);
  await press('Charge nurse', 'radio');
  await press('Save');
  await waitFor(() => expect(onUpdateUser).toHaveBeenCalled());
  expect(onUpdateUser.mock.calls[0][0]).not.toHaveProperty('badgeBarcode');
});

test('a rejected save shows its cause and keeps the input', async () => {
  reply(updateUser, () => problem('conflict', 'Amara Okafor already has this badge.'));
  await openStaffScreen();
  await press(/^Ben Castillo/);
  await typeInto('Badge code', me.badge);
  await press('Save');
  expect(await screen.findByText('Amara Okafor already has this badge.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(me.badge)).toBeOnTheScreen();
});
