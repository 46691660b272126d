import { addUser, getUser, getUsers } from '@bedside/contract/staff';
import { describe, expect } from 'vitest';
import { people, setUpFacility } from '../../../../../test/stand-ins/invented-facility.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { changeUser, findUser } from '../../../../../test/support/users.ts';
import { buildUser, upsertUsers } from './users.ts';

const newUser = { displayName: 'Inês Đặng', authSubject: 'idang-77', role: 'nurse', unitIds: [] };
const provider = { issuer: 'https://idp.example', clientId: 'bedside', clientSecret: 'secret' };

async function searchNames(ward, search: string) {
  const { users } = await ward.as('admin').call(getUsers, { search });
  return users.map(({ displayName }) => displayName);
}

async function insertNamesakes(ward, userCount: number) {
  const users = Array.from({ length: userCount }, (_, index) =>
    buildUser({ ...newUser, displayName: 'Cora Lee', authSubject: `clee-${index}`, badgeBarcode: null }),
  );
  await ward.run((ctx) => upsertUsers(ctx, ward.facility.id, users));
}

async function readPages(ward, search?: string) {
  const pages = [];
  let after;
  do {
    const { users, next } = await ward.as('admin').call(getUsers, { search, after });
    pages.push(users);
    after = next;
  } while (after);
  return pages;
}

describe('searching', () => {
  test.for([
    ['part of a name', 'KAFO', [people.nurse.name]],
    ['terms in any order', 'okafor  amara', [people.nurse.name]],
    ['a name without its diacritics', 'ines', [newUser.displayName]],
    ['diacritics that the name lacks', 'Nguyễn', [people.charge.name]],
    ['a subject', 'dang-77', [newUser.displayName]],
    ['a role', 'administrator', [people.admin.name]],
    ['a unit', 'mother-baby', [people.maternityNurse.name, people.maternityCharge.name]],
    ['a role and a unit', 'charge nurse 4 west', [people.charge.name]],
    ['nurses without a unit', 'no unit', [newUser.displayName]],
    ['only users who match every term', 'amara castillo', []],
    ['a LIKE wildcard literally', '%', []],
    ['no badge code', people.nurse.badge, []],
  ] as const)('matches %s', async ([, search, expectedNames], { ward }) => {
    await ward.as('admin').call(addUser, newUser);
    expect(await searchNames(ward, search)).toEqual(expectedNames);
  });

  test('a renamed user matches the new name', async ({ ward }) => {
    await changeUser(ward, 'nurse', { displayName: 'Amara Reyes' });
    expect(await searchNames(ward, 'reyes')).toEqual(['Amara Reyes']);
  });

  test("another facility's users do not match", async ({ ward }) => {
    await ward.run((ctx) => setUpFacility(ctx, provider, 'BIRCH'));
    expect(await searchNames(ward, 'administrator')).toEqual([people.admin.name]);
  });
});

describe('paging', () => {
  test('pages return each user once, even if they share a name', async ({ ward }) => {
    await insertNamesakes(ward, 110);
    const pages = await readPages(ward);
    expect(pages.map((users) => users.length)).toEqual([50, 50, 16]);
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(116);
  });

  test('users are sorted by name across pages', async ({ ward }) => {
    await insertNamesakes(ward, 60);
    const names = (await readPages(ward)).flat().map(({ displayName }) => displayName);
    expect(names).toEqual(names.toSorted());
  });

  test('a search that fills its last page has no empty page after it', async ({ ward }) => {
    await insertNamesakes(ward, 100);
    expect((await readPages(ward, 'cora')).map((users) => users.length)).toEqual([50, 50]);
  });
});

test('a single user has the same fields as in the list', async ({ ward }) => {
  const user = await ward.as('admin').call(getUser, { userId: ward.facility.userIds.nurse });
  expect(user).toEqual(await findUser(ward, 'nurse'));
});
