import { randomUUID } from 'node:crypto';
import { pathFields } from '@bedside/contract/endpoint';
import { getChart } from '@bedside/contract/patients';
import { getAlerts } from '@bedside/contract/alerts';
import { getReviews } from '@bedside/contract/board';
import { factSchema, submitFact } from '@bedside/contract/records';
import { oauth } from '@bedside/contract/sign-in';
import * as fc from 'fast-check';
import { afterAll, describe, expect, vi } from 'vitest';
import { bandOf, NOW } from '../support/samples.ts';
import { type Api, routeCases, test } from './api-fixture.ts';
import { arbitraryJunk, createSchemaArbitrary, listEdgeCases } from './arbitraries.ts';
import type { RouteCase } from './route-case.ts';

/** Inputs per route and strategy. Set `FUZZ_RUNS` and `SEED` for a longer run. */
const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 10);

// Each test gets a new rate-limit window, while the ward's clock stays within the tokens' lifetime.
test.beforeEach(({ api }) => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 61_000, shouldAdvanceTime: true });
  api.ward.clock.set(NOW);
});
afterAll(() => void vi.useRealTimers());

function listKnownIds({ objects }: Api) {
  const { patientId, orderId, labOrderId, recordId, threadId, unitId, userIds } = objects;
  return [patientId, orderId, labOrderId, recordId, threadId, unitId, userIds.colleague];
}

function expectNoServerError(api: Api, status: number, input: unknown) {
  expect([401, 429], 'The input did not reach its handler').not.toContain(status);
  expect(status, `${JSON.stringify(input)?.slice(0, 2000)}\n${api.logLines.join('')}`).toBeLessThan(500);
}

async function sendInputs(api: Api, routeCase: RouteCase, inputs: unknown[]) {
  const { endpoint } = routeCase;
  // A URL cannot encode a lone surrogate.
  const isInUrl = (key: string) => endpoint.method === 'GET' || pathFields(endpoint).includes(key);
  for (const input of inputs) {
    const fields = Object.entries(input as object).map(([key, value]) => [
      key,
      isInUrl(key) && typeof value === 'string' ? value.toWellFormed() : value,
    ]);
    const { status } = await api.send(api.getPermittedUser(routeCase), endpoint, Object.fromEntries(fields));
    expectNoServerError(api, status, input);
    if (status === 200 && endpoint.method === 'POST') await api.snapshot.restore();
  }
}

const casesWithInput = routeCases.filter(({ endpoint }) => Object.keys(endpoint.input.shape).length > 0);

describe.for(casesWithInput.map((routeCase) => [routeCase.route, routeCase] as const))(
  '%s',
  ([, routeCase]) => {
    test('handles an edge case in any one field', async ({ api }) => {
      const edgeCases = listEdgeCases(routeCase.createInput(api.objects));
      const count = Math.min(RUN_COUNT * 2, edgeCases.length);
      const [inputs = []] = await fc.sample(
        fc.shuffledSubarray(edgeCases, { minLength: count, maxLength: count }),
        1,
      );
      await sendInputs(api, routeCase, inputs);
    });

    test('handles generated input in the shape of its schema', async ({ api }) => {
      const sample = routeCase.createInput(api.objects);
      const arbitrary = createSchemaArbitrary(routeCase.endpoint.input, sample, listKnownIds(api));
      await sendInputs(api, routeCase, await fc.sample(arbitrary, RUN_COUNT));
    });
  },
);

test('generated facts of every kind leave the chart, alerts and reviews readable', async ({ api }) => {
  const { patient, patientId } = api.objects;
  const envelope = { patientId, band: bandOf(patient), occurredAt: NOW, documentedAt: NOW, correction: null };
  for (const generated of await fc.sample(
    createSchemaArbitrary(factSchema, {}, listKnownIds(api)),
    RUN_COUNT * 20,
  )) {
    const fact = { ...generated, ...envelope, id: randomUUID() };
    expectNoServerError(api, (await api.send(api.staff.charge, submitFact, { fact })).status, fact);
  }
  for (const endpoint of [getChart, getAlerts, getReviews])
    expect((await api.send(api.staff.charge, endpoint, { patientId })).status, api.logLines.join('')).toBe(
      200,
    );
});

test('every POST route handles a body that is not an object', async ({ api }) => {
  for (const routeCase of casesWithInput.filter(({ endpoint }) => endpoint.method === 'POST')) {
    const { access_token, upload_grant } = api.getPermittedUser(routeCase);
    const token = routeCase.endpoint === submitFact ? upload_grant : access_token;
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const url = routeCase.endpoint.path.replace(/:\w+/g, api.objects.patientId);
    for (const body of ['', 'null', '1e999', '"text"', '[[]]', '{"a":', '{"__proto__":{}}', '\0']) {
      const { statusCode } = await api.ward.server.http.inject({ method: 'POST', url, headers, body });
      expectNoServerError(api, statusCode, { url, body });
    }
  }
});

test('the public routes handle junk in any parameter', async ({ api }) => {
  const valid = {
    facility: 'ALDER',
    client_id: oauth.clientId,
    response_type: 'code',
    redirect_uri: 'bedside://signed-in',
    state: 'state',
    code: 'code',
    code_challenge: 'A'.repeat(43),
    code_challenge_method: 'S256',
    code_verifier: 'A'.repeat(43),
    refresh_token: 'token',
  };
  const grantType = fc.constantFrom('authorization_code', 'refresh_token');
  const mutation = fc.tuple(
    grantType,
    fc.constantFrom(...Object.keys(valid), 'grant_type', 'scope'),
    arbitraryJunk,
  );
  for (const [grant_type, key, junk] of await fc.sample(mutation, RUN_COUNT * 5)) {
    const parameters = { ...valid, grant_type, [key]: junk };
    const junkText = typeof junk === 'string' ? junk.toWellFormed() : JSON.stringify(junk);
    const query = new URLSearchParams({ ...valid, grant_type, [key]: junkText }).toString();
    const formHeaders = { 'content-type': 'application/x-www-form-urlencoded' };
    for (const request of [
      { url: `/api/facilities/${encodeURIComponent(junkText)}` },
      { url: `/${encodeURIComponent(junkText)}` },
      { url: `${oauth.authorizePath}?${query}` },
      { url: `${oauth.callbackPath}?${query}` },
      { method: 'POST', url: oauth.tokenPath, headers: formHeaders, body: query },
      { method: 'POST', url: oauth.tokenPath, body: parameters },
    ] as const) {
      expectNoServerError(api, (await api.ward.server.http.inject(request)).statusCode, request);
    }
  }
});
