import { writeFileSync } from 'node:fs';
import { generate } from 'selfsigned';
import { expect, test } from '../support/browser-test.ts';
import { createDatabase } from '../support/database.ts';
import { freePort } from '../support/ports.ts';
import { startProgram } from '../support/program.ts';

const secrets = { SERVER_SECRET: 's'.repeat(32), METRICS_TOKEN: 'm'.repeat(32) };
test.use({ ignoreHTTPSErrors: true });

test('the server does TLS itself, reports its health and metrics, and stops cleanly', async ({
  request,
}, testInfo) => {
  const [database, port, pem] = [await createDatabase('test'), await freePort(), await generate()];
  const tls = {
    TLS_CERT_FILE: testInfo.outputPath('cert.pem'),
    TLS_KEY_FILE: testInfo.outputPath('key.pem'),
  };
  writeFileSync(tls.TLS_CERT_FILE, pem.cert);
  writeFileSync(tls.TLS_KEY_FILE, pem.private);
  const url = `https://127.0.0.1:${port}`;
  const server = startProgram('main', {
    ...secrets,
    ...tls,
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: `${port}`,
  });
  try {
    await server.listening();
    expect(await (await request.get(url)).text()).toContain('<title>Bedside</title>');
    expect(await (await request.get(`${url}/ready`)).json()).toEqual({ status: 'ready' });
    expect((await request.get(`${url}/metrics`)).status()).toBe(403);
    const metrics = await request.get(`${url}/metrics`, {
      headers: { authorization: `Bearer ${secrets.METRICS_TOKEN}` },
    });
    expect(await metrics.text()).toContain(
      'bedside_request_seconds_count{method="GET",route="/ready",status="200"} 1',
    );

    await database.drop();
    expect([
      (await request.get(`${url}/ready`)).status(),
      (await request.get(`${url}/health`)).status(),
    ]).toEqual([503, 200]);
  } finally {
    expect(await server.stop()).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('stopped') });
  }
});

test('with no database to reach, start-up stops with one line and the remedy', async () => {
  const DATABASE_URL = `postgres://nobody:hunter2@127.0.0.1:${await freePort()}/none`;
  const { exitCode, stderr } = await startProgram('main', {
    ...secrets,
    DATABASE_URL,
    PUBLIC_URL: 'http://localhost',
  }).ended;
  expect([exitCode, stderr]).toEqual([
    1,
    expect.stringMatching(/^Cannot use PostgreSQL.*Start it, or set DATABASE_URL.*\n$/),
  ]);
  expect(stderr).not.toContain('hunter2');
});
