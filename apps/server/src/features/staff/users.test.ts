import { badgeOwner } from '@bedside/clinical/staff';
import { FEED_ACCESS_ENDED, WORKING_SET } from '@bedside/contract/feed';
import { getOrderReviews } from '@bedside/contract/orders';
import { getWorkingSet } from '@bedside/contract/patients';
import {
  addUser,
  getStaff,
  getUsers,
  getUserSessions,
  reportLostPhone,
  updateUser,
} from '@bedside/contract/staff';
import { describe, expect } from 'vitest';
import { people, setUpFacility } from '../../../../../test/stand-ins/invented-facility.ts';
import { listenToFeed, test } from '../../../../../test/support/server-test.ts';
import { buildUserUpdate, changeUser, findUser } from '../../../../../test/support/users.ts';
import { startSession } from '../sign-in/sessions.ts';

const newUser = { displayName: 'Ines Duarte', authSubject: 'iduarte', role: 'nurse', unitIds: [] };
const provider = { issuer: 'https://idp.example', clientId: 'bedside', clientSecret: 'secret' };

const openFeed = async (ward, who) => listenToFeed(ward.url, (await ward.tokensOf(who)).access_token);

async function findBadgeOwnerName(ward, badge: string) {
  const { staff } = await ward.as('admin').call(getStaff, {});
  return badgeOwner(badge, staff, ward.facility.id)?.displayName;
}

describe('editing users', () => {
  test("a badge is stored without the scanner's symbology prefix", async ({ ward }) => {
    await ward.as('admin').call(addUser, { ...newUser, badgeBarcode: ']C0STAFF-1' });
    expect(await findBadgeOwnerName(ward, 'STAFF-1')).toBe('Ines Duarte');
  });

  test('neither the user list nor the audit trail holds a badge code', async ({ ward }) => {
    await changeUser(ward, 'nurse', { badgeBarcode: 'STAFF-1' });
    const exposed = [await ward.as('admin').call(getUsers, {}), await ward.auditTrail()];
    expect(JSON.stringify(exposed)).not.toContain('STAFF-');
  });

  test('an update without a badge keeps the stored one', async ({ ward }) => {
    await changeUser(ward, 'nurse', { displayName: 'Amara Reyes' });
    expect(await findBadgeOwnerName(ward, people.nurse.badge)).toBe('Amara Reyes');
  });

  test('a null badge removes the stored one', async ({ ward }) => {
    await changeUser(ward, 'nurse', { badgeBarcode: null });
    expect(await findUser(ward, 'nurse')).toMatchObject({ hasBadge: false });
  });

  test.for([
    [{ authSubject: 'nurse' }, 'Amara Okafor already has this sign-on ID.'],
    [{ badgeBarcode: people.nurse.badge }, 'Amara Okafor already has this badge.'],
  ] as const)('a duplicate %o names its owner', async ([fields, expectedMessage], { ward }) => {
    await expect(ward.as('admin').call(addUser, { ...newUser, ...fields })).rejects.toThrow(expectedMessage);
  });

  test('a stale version is a conflict', async ({ ward }) => {
    const staleUpdate = await buildUserUpdate(ward, 'nurse', { role: 'charge' });
    await changeUser(ward, 'nurse', { active: false });
    await expect(ward.as('admin').call(updateUser, staleUpdate)).rejects.toMatchObject({ code: 'conflict' });
  });

  test('a role change is audited with both roles', async ({ ward }) => {
    await changeUser(ward, 'nurse', { role: 'charge' });
    expect((await ward.auditTrail()).find(({ action }) => action === 'update-user')).toMatchObject({
      userId: ward.facility.userIds.admin,
      detail: { name: 'Amara Okafor', previousRole: 'nurse', role: 'charge' },
    });
  });

  test("another facility's users, units and sessions are not permitted", async ({ ward }) => {
    const other = await ward.run((ctx) => setUpFacility(ctx, provider, 'BIRCH'));
    const userId = other.userIds.nurse;
    await ward.run((ctx) => startSession(ctx, userId));
    const session = await ward.db.selectFrom('sessions').select('id').executeTakeFirstOrThrow();
    const { call } = ward.as('admin');
    const results = await Promise.allSettled([
      call(updateUser, { ...newUser, userId, active: false, version: 1 }),
      call(addUser, { ...newUser, unitIds: [other.unitIds.medical] }),
      call(getUserSessions, { userId }),
      call(reportLostPhone, { sessionId: session.id }),
    ]);
    expect(results).toMatchObject(Array(4).fill({ reason: { code: 'not-permitted' } }));
  });
});

describe('the last administrator', () => {
  test.for([{ active: false }, { role: 'charge' }] as const)(
    'cannot be changed to %o',
    async (changes, { ward }) => {
      await expect(changeUser(ward, 'admin', changes)).rejects.toThrow(/last administrator/);
    },
  );

  test('cannot change their own subject', async ({ ward }) => {
    await expect(changeUser(ward, 'admin', { authSubject: 'typo' })).rejects.toThrow(/another administrator/);
  });

  test('remains when two administrators deactivate each other concurrently', async ({ ward }) => {
    await changeUser(ward, 'charge', { role: 'admin' });
    const deactivateFirst = await buildUserUpdate(ward, 'admin', { active: false });
    const deactivateSecond = await buildUserUpdate(ward, 'charge', { active: false });
    // Opens both sessions and pooled connections, so that neither request has a head start.
    await Promise.all([ward.as('admin').call(getUsers, {}), ward.as('charge').call(getUsers, {})]);
    await Promise.allSettled([
      ward.as('admin').call(updateUser, deactivateSecond),
      ward.as('charge').call(updateUser, deactivateFirst),
    ]);
    const administrators = await ward.db
      .selectFrom('users')
      .select('active')
      .where('role', '=', 'admin')
      .execute();
    expect(administrators.filter(({ active }) => active)).toHaveLength(1);
  });
});

describe('immediate effect', () => {
  test("deactivation rejects the user's unexpired token and closes their socket", async ({ ward }) => {
    const feed = await openFeed(ward, 'nurse');
    await changeUser(ward, 'nurse', { active: false });
    await expect(ward.as('nurse').call(getWorkingSet, {})).rejects.toMatchObject({ code: 'signed-out' });
    await expect.poll(() => feed.closeCode).toBe(FEED_ACCESS_ENDED);
  });

  test('reactivation does not restore an old session', async ({ ward }) => {
    await ward.tokensOf('nurse');
    await changeUser(ward, 'nurse', { active: false });
    await changeUser(ward, 'nurse', { active: true });
    await expect(ward.as('nurse').call(getWorkingSet, {})).rejects.toMatchObject({ code: 'signed-out' });
  });

  test('a demoted charge nurse loses charge routes on the same token', async ({ ward }) => {
    await ward.as('charge').call(getOrderReviews, {});
    await changeUser(ward, 'charge', { role: 'nurse' });
    await expect(ward.as('charge').call(getOrderReviews, {})).rejects.toMatchObject({
      code: 'not-permitted',
    });
  });

  test('a nurse who becomes an administrator is signed out', async ({ ward }) => {
    const feed = await openFeed(ward, 'nurse');
    await changeUser(ward, 'nurse', { role: 'admin' });
    await expect.poll(() => feed.closeCode).toBe(FEED_ACCESS_ENDED);
  });

  test("an open socket follows the user's change of unit", async ({ ward }) => {
    const medicalPatient = await ward.admit({ nurse: 'colleague' });
    const maternityPatient = await ward.admit({ unit: 'maternity' });
    const feed = await openFeed(ward, 'nurse');
    await changeUser(ward, 'nurse', { unitIds: [ward.facility.unitIds.maternity] });
    await expect.poll(() => feed.hints).toEqual(expect.arrayContaining([WORKING_SET, 'chart']));
    feed.hints.length = 0;

    await ward.as('colleague').record(medicalPatient, 'vitals', { heartRate: 72 });
    await ward.as('maternityNurse').record(maternityPatient, 'vitals', { heartRate: 72 });
    await expect.poll(() => feed.hints).toContainEqual(expect.stringContaining(maternityPatient.id));
    expect(feed.hints).not.toContainEqual(expect.stringContaining(medicalPatient.id));
  });
});

describe('a lost phone', () => {
  async function reportOldestSessionLost(ward) {
    const { sessions } = await ward
      .as('admin')
      .call(getUserSessions, { userId: ward.facility.userIds.nurse });
    await ward.as('admin').call(reportLostPhone, { sessionId: sessions.at(-1).id });
  }

  test("is signed out, while the user's other phone stays signed in", async ({ ward }) => {
    const userId = ward.facility.userIds.nurse;
    const feed = await openFeed(ward, 'nurse');
    ward.clock.advanceMinutes(1);
    await ward.run((ctx) => startSession(ctx, userId));
    await reportOldestSessionLost(ward);

    await expect.poll(() => feed.closeCode).toBe(FEED_ACCESS_ENDED);
    const { sessions } = await ward.as('admin').call(getUserSessions, { userId });
    expect(sessions.map(({ state }) => state)).toEqual(['signed-in', 'lost-phone']);
  });

  test('has its uploads held for the charge nurse', async ({ ward }) => {
    const patient = await ward.admit();
    await ward.tokensOf('nurse');
    await reportOldestSessionLost(ward);
    await expect(ward.as('nurse').record(patient, 'vitals', { heartRate: 72 })).rejects.toThrow(/as lost/);
    expect(await ward.db.selectFrom('heldFacts').select('userId').execute()).toEqual([
      { userId: ward.facility.userIds.nurse },
    ]);
  });
});
