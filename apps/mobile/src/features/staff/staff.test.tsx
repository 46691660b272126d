import { addUser, getUser, getUsers, getUserSessions, updateUser } from '@bedside/contract/staff';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { colleague, me, openApp, problem, reply } from '../../../../../test/screens/app';
import { sampleUnit } from '../../../../../test/support/samples.ts';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const typeInto = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

const toUser = (member) => ({ ...member, authSubject: member.id, hasBadge: true, version: 3 });
const users = [me, colleague].map(toUser);

const scrollToEnd = () => fireEvent(screen.getByText(me.displayName), 'endReached');

/** One user on each of two pages. */
function getUserPage({ after }) {
  return after === me.id ? { users: [users[1]], next: null } : { users: [users[0]], next: me.id };
}

async function openStaffScreen(onGetUsers = () => ({ users, next: null })) {
  reply(getUsers, onGetUsers);
  reply(getUser, ({ userId }) => users.find(({ id }) => id === userId));
  reply(getUserSessions, () => ({ sessions: [] }));
  const app = await openApp({ role: 'admin' });
  await press(/^Staff/);
  await screen.findByRole('button', { name: /^Amara Okafor/ });
  return app;
}

test("the list shows the server's matches for the typed search", async () => {
  await openStaffScreen(({ search }) => ({ users: [users[search === 'castillo' ? 1 : 0]], next: null }));
  await typeInto(/^Search/, 'castillo ');
  expect(await screen.findByText(colleague.displayName)).toBeOnTheScreen();
  expect(screen.queryByText(me.displayName)).toBeNull();
});

test('the end of the list appends the next page', async () => {
  await openStaffScreen(getUserPage);
  await scrollToEnd();
  expect(await screen.findByText(colleague.displayName)).toBeOnTheScreen();
  expect(screen.getByText(me.displayName)).toBeOnTheScreen();
});

test('a page that failed can be requested again', async () => {
  const onGetUsers = jest.fn(getUserPage);
  await openStaffScreen(onGetUsers);
  onGetUsers.mockReturnValueOnce(problem('conflict', 'Try again.'));
  await scrollToEnd();
  await screen.findByText('Try again.');
  await press('Show more');
  expect(await screen.findByText(colleague.displayName)).toBeOnTheScreen();
});

test('a save reloads every loaded page', async () => {
  reply(updateUser, () => ({}));
  await openStaffScreen(getUserPage);
  await scrollToEnd();
  await press(/^Ben Castillo/);
  await typeInto('Name', 'Ben Reyes');
  reply(getUsers, (input) =>
    input.after ? { users: [{ ...users[1], displayName: 'Ben Reyes' }], next: null } : getUserPage(input),
  );
  await press('Save');
  expect(await screen.findByRole('button', { name: /^Ben Reyes/ })).toBeOnTheScreen();
});

test('a user who is opened again shows their current version', async () => {
  await openStaffScreen();
  await press(/^Ben Castillo/);
  await screen.findByDisplayValue(colleague.displayName);
  await press('Back');
  reply(getUser, () => ({ ...users[1], displayName: 'Ben Reyes', version: 4 }));
  await press(/^Ben Castillo/);
  expect(await screen.findByDisplayValue('Ben Reyes')).toBeOnTheScreen();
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
