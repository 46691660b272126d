import { submitFact } from '@bedside/contract/records';
import { describe, expect } from 'vitest';
import { PATIENT_DATA } from '../support/marked-patient.ts';
import { type Api, type Credentials, routeCases, test } from './api-fixture.ts';
import { invalidCredentials } from './invalid-credentials.ts';
import { type RouteCase, STAFF } from './route-case.ts';

const PUBLIC_ROUTES = [
  'GET /*',
  'GET /health',
  'GET /ready',
  'GET /api/openapi.json',
  'GET /api/facilities/:code',
  'GET /api/facilities/:facilityId/hospital-link/keys',
  'GET /oauth/authorize',
  'GET /oauth/callback',
  'POST /oauth/token',
];
/** These take no user's bearer token, and have their own tests. */
const SELF_AUTHENTICATING_ROUTES = ['GET /api/feed', 'GET /metrics'];
/** A refusal is itself recorded in these tables. */
const REFUSAL_TABLES = /^(audit_events|held_facts) /;

async function listChanges(api: Api) {
  return (await api.snapshot.listChangedRows()).filter((row) => !REFUSAL_TABLES.test(row)).sort();
}

async function expectRefusal(
  api: Api,
  credentials: Credentials | null,
  routeCase: RouteCase,
  statuses: number[],
) {
  const { status, body } = await api.sendCase(credentials, routeCase);
  // The server holds a refused fact for review, and replies with 422.
  const expected = routeCase.endpoint === submitFact ? [...statuses, 422] : statuses;
  expect(expected, `${routeCase.route}: ${body}`).toContain(status);
  expect(body, routeCase.route).not.toMatch(PATIENT_DATA);
}

test('every registered route has a case in one of the *-routes.ts files', ({ api }) => {
  const covered = [...routeCases.map(({ route }) => route), ...PUBLIC_ROUTES, ...SELF_AUTHENTICATING_ROUTES];
  expect([...api.registeredRoutes.symmetricDifference(new Set(covered))]).toEqual([]);
});

test.for(PUBLIC_ROUTES)('%s returns no patient data', async (route, { api }) => {
  const [method, path] = route
    .replace(':code', 'ALDER')
    .replace(':facilityId', api.objects.facilityId)
    .split(' ');
  const response = await fetch(api.ward.url + path, { method, redirect: 'manual' });
  expect(response.status).toBeLessThan(500);
  expect(await response.text()).not.toMatch(PATIENT_DATA);
});

test.for(STAFF)('GET /metrics refuses the token of the role %s', async (role, { api }) => {
  const headers = { authorization: `Bearer ${api.staff[role].access_token}` };
  expect((await fetch(`${api.ward.url}/metrics`, { headers })).status).toBe(403);
});

test.for(invalidCredentials)('every route refuses %s', async ([, invalidate], { api }) => {
  for (const role of STAFF) {
    const credentials = await invalidate(api.ward, api.staff[role]);
    const changesBefore = await listChanges(api);
    for (const routeCase of routeCases) await expectRefusal(api, credentials, routeCase, [401]);
    expect(await listChanges(api)).toEqual(changesBefore);
  }
});

describe.for(routeCases.map((routeCase) => [routeCase.route, routeCase] as const))('%s', ([, routeCase]) => {
  const { roles, scope, endpoint } = routeCase;
  const listOutsiders = (api: Api, origin: keyof Api['outsiders']) =>
    api.outsiders[origin].users.filter(({ user }) => roles.includes(user.role));

  test('passes validation and access checks for a permitted user', async ({ api }) => {
    const { status, body } = await api.sendCase(api.getPermittedUser(routeCase), routeCase);
    // 409 and 422 come from rules about the object's state, which run after the access checks.
    expect([200, 409, 422], body).toContain(status);
  });

  test.for(STAFF.filter((role) => !roles.includes(role)))('refuses the role %s', async (role, { api }) => {
    await expectRefusal(api, api.staff[role], routeCase, [403]);
    expect(await listChanges(api)).toEqual([]);
  });

  test('returns no patient data to an administrator', async ({ api }) => {
    const { body } = await api.sendCase(api.staff.admin, routeCase);
    // The audit trail identifies patients to an administrator by MRN, and by nothing else.
    const isAuditTrail = endpoint.path.startsWith('/api/audit/');
    expect(isAuditTrail ? body.replaceAll(api.objects.patient.mrn, '') : body).not.toMatch(PATIENT_DATA);
  });

  const refusedOrigins = {
    unit: ['another unit', 'another facility'],
    facility: ['another facility'],
    caller: [],
  } as const;
  test.for<keyof Api['outsiders']>(refusedOrigins[scope])('refuses %s', async (origin, { api }) => {
    for (const user of listOutsiders(api, origin))
      await expectRefusal(api, user, routeCase, [403, 404, 409, 422]);
    expect(await listChanges(api)).toEqual([]);
  });

  test.for(['another unit', 'another facility'] as const)(
    'neither returns nor changes patient data when %s substitutes its own patient and unit',
    async (origin, { api }) => {
      const [target, own] = [api.objects.patient, api.outsiders[origin].patient];
      let inputJson = JSON.stringify(routeCase.createInput(api.objects));
      for (const key of ['id', 'unitId', 'wristbandCode'] as const)
        inputJson = inputJson.replaceAll(target[key], own[key]);
      const protectedIds = new RegExp(
        origin === 'another unit'
          ? target.id
          : [target.id, target.unitId, api.objects.facilityId, ...Object.values(api.objects.userIds)].join(
              '|',
            ),
      );

      for (const user of listOutsiders(api, origin)) {
        const { status, body } = await api.send(user, endpoint, JSON.parse(inputJson));
        expect(status, api.logLines.join()).toBeLessThan(500);
        expect(body).not.toMatch(PATIENT_DATA);
        expect(body).not.toMatch(protectedIds);
      }
      expect((await listChanges(api)).filter((row) => protectedIds.test(row))).toEqual([]);
    },
  );
});
