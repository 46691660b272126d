import { getAlerts } from '@bedside/contract/alerts';
import { expect } from 'vitest';
import { test } from '../../../../test/support/server-test.ts';
import { createLog } from '../log.ts';
import { createHttpApp } from './app.ts';

test('a route with no access policy stops the server from starting', async ({ ward }) => {
  const app = await createHttpApp(ward.server.services, {});
  expect(() => app.get('/api/forgotten', () => 'secret')).toThrow('GET /api/forgotten has no access policy');
});

test('the OpenAPI document lists every route', async ({ ward }) => {
  const { paths } = await (await fetch(`${ward.url}/api/openapi.json`)).json();
  for (const { endpoint } of ward.server.services.features.flatMap(({ routes = [] }) => routes)) {
    expect(paths[endpoint.path.replace(/:(\w+)/g, '{$1}')]?.[endpoint.method.toLowerCase()]?.summary).toBe(
      endpoint.summary,
    );
  }
});

test('a bad body is refused with its cause', async ({ ward }) => {
  const headers = {
    authorization: `Bearer ${(await ward.tokensOf('nurse')).upload_grant}`,
    'content-type': 'application/json',
  };
  for (const [body, status, cause] of [
    ['{"fact":', 400, 'not valid JSON'],
    ['null', 400, 'fact'],
    ['{"fact":{"kind":"allergy"}}', 400, 'fact.id'],
    [`{"fact":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400, 'at most 16 levels'],
    [`"${'x'.repeat(2 ** 20)}"`, 413, 'at most 1024 KB'],
  ]) {
    const reply = await ward.server.http.inject({ method: 'POST', url: '/api/records', headers, body });
    expect([reply.statusCode, reply.json().message]).toEqual([status, expect.stringContaining(cause)]);
  }
});

test("the log keeps an error's place and never its words", () => {
  const lines = [];
  createLog('error', { write: (line) => lines.push(line) }).error(
    { err: new TypeError('Rosa Alvarez\n    at home') },
    'failed',
  );
  expect(lines.join()).toMatch(/TypeError.*app\.test\.ts/);
  expect(lines.join()).not.toMatch(/Alvarez|at home/);
});

test('an alert is raised and read while routine reads are queued', async ({ ward }) => {
  const patient = await ward.admit();
  const { limitReads } = ward.server.services;
  const { promise: slowRead, resolve: finishSlowReads } = Promise.withResolvers();
  for (let index = 0; index < limitReads.concurrency; index++) void limitReads(() => slowRead);
  const chartRead = ward.as('nurse').chart(patient);
  await expect.poll(() => limitReads.pendingCount).toBe(1);

  await ward.as('nurse').record(patient, 'help-call', {});

  expect((await ward.as('charge').call(getAlerts, {})).alerts).toHaveLength(1);
  finishSlowReads();
  await chartRead;
});
