import { getStaff } from '@bedside/contract/staff';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/server-test.ts';
import { changeUser } from '../../../../../test/support/users.ts';

test('sends no staff to a phone whose stamp is current', async ({ ward }) => {
  const { stamp } = await ward.as('nurse').call(getStaff, {});

  expect(await ward.as('nurse').call(getStaff, { stamp })).toEqual({ stamp, staff: [] });
});

test('sends the staff again once a user has changed', async ({ ward }) => {
  const { stamp } = await ward.as('nurse').call(getStaff, {});
  await changeUser(ward, 'colleague', { active: false });

  const { staff } = await ward.as('nurse').call(getStaff, { stamp });

  expect(staff).toContainEqual(
    expect.objectContaining({ id: ward.facility.userIds.colleague, active: false }),
  );
});
