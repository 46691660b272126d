import { screen } from '@testing-library/react-native';
import { colleague, me, openApp } from '../../../../../test/screens/app';
import { resumeAfterMinutes } from '../../../../../test/screens/device';

async function scanWrongBadges(count: number) {
  const app = await openApp();
  await resumeAfterMinutes(10);
  for (let index = 0; index < count; index++) await app.scan(colleague.badge);
  return app;
}

test("after four wrong badges the user's badge unlocks", async () => {
  const app = await scanWrongBadges(4);
  await app.scan(me.badge);
  expect(screen.queryByText('Locked')).toBeNull();
});

test("after five wrong badges the user's badge does not unlock", async () => {
  const app = await scanWrongBadges(5);
  await app.scan(me.badge);
  expect(screen.getByText('Too many wrong badges')).toBeOnTheScreen();
});

test('the lock screen offers no typed entry', async () => {
  await scanWrongBadges(0);
  expect(screen.getByText('Scan your badge to unlock')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Type/ })).toBeNull();
});
