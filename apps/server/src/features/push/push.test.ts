import { getPushGateway, getPushStatus, registerDevice, setPushGateway } from '@bedside/contract/push';
import { signOut } from '@bedside/contract/sign-in';
import { expect, onTestFinished } from 'vitest';
import { GATEWAY_CREDENTIAL, startPushGateway } from '../../../../../test/stand-ins/push-gateway.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { staffWard } from '../../../../../test/support/staffed-ward.ts';

async function withGateway(ward, credential = GATEWAY_CREDENTIAL) {
  const [staffed, gateway] = [await staffWard(ward), await startPushGateway()];
  onTestFinished(gateway.close);
  await ward.as('admin').call(setPushGateway, { address: gateway.address, credential, version: 0 });
  for (const who of ['nurse', 'charge']) await ward.as(who).call(registerDevice, { token: `${who}-phone` });
  return {
    ...staffed,
    gateway,
    chart: (vitals) => ward.as('colleague').record(staffed.patient, 'vitals', vitals),
    status: () => ward.as('admin').call(getPushGateway, {}),
  };
}

test('pushes are off, with no address, until an administrator sets one', async ({ ward }) => {
  const { patient } = await staffWard(ward);
  await ward.as('nurse').call(registerDevice, { token: 'phone' });
  await ward.as('colleague').record(patient, 'help-call', {});
  expect(await ward.as('nurse').call(getPushStatus, {})).toEqual({ isOn: false });
  expect(await ward.as('admin').call(getPushGateway, {})).toMatchObject({ address: null });
  expect(await ward.db.selectFrom('pushes').selectAll().execute()).toEqual([]);
});

test('a set with several critical values is one push, which holds nothing about the patient', async ({
  ward,
}) => {
  const { gateway, chart, wait } = await withGateway(ward);
  await chart({ spo2: 70, heartRate: 160, respiratoryRate: 40 });
  await Promise.all([wait(0), wait(0)]);
  await wait(1);
  expect(gateway.received).toEqual([
    {
      to: 'nurse-phone',
      title: 'Critical alert',
      body: 'Open Bedside to see it.',
      data: { kind: 'critical-alert' },
      sound: 'alert_critical.wav',
      channelId: 'critical-alert',
      priority: 'high',
      interruptionLevel: 'time-sensitive',
      ttl: 300,
    },
  ]);
  await wait(4);
  expect(gateway.received.map(({ to }) => to)).toContain('charge-phone');
});

test('a late round sends no push', async ({ ward }) => {
  const { gateway, alerts, wait } = await withGateway(ward);
  await wait(75);
  expect(await alerts()).toHaveLength(1);
  expect(gateway.requestCount).toBe(0);
});

test('escalation goes ahead while the gateway hangs', async ({ ward }) => {
  const { gateway, chart, alert, status } = await withGateway(ward);
  gateway.fault = 'hang';
  await chart({ spo2: 70 });
  ward.server.startSweeping(100);
  await expect.poll(() => gateway.requestCount, { timeout: 8000 }).toBe(1);
  ward.clock.advanceMinutes(5);
  await expect.poll(() => alert(), { timeout: 8000 }).toMatchObject({ state: 'escalated' });
  expect(await status()).toMatchObject({ lastSentAt: null });
});

test('a failed push shows its cause and is tried again, until it is too old', async ({ ward }) => {
  const { gateway, chart, status, wait } = await withGateway(ward);
  gateway.fault = 'unavailable';
  await chart({ spo2: 85 });
  await wait(0);
  expect(await status()).toMatchObject({ lastFailure: 'The gateway answered with error 503.' });
  gateway.fault = null;
  await wait(1);
  expect(await status()).toMatchObject({ lastFailure: null });

  gateway.fault = 'not-a-gateway';
  await chart({ heartRate: 125 });
  await wait(0);
  expect(await status()).toMatchObject({ lastFailure: 'The address does not answer like a push gateway.' });
  gateway.fault = null;
  await wait(5);
  expect(gateway.received).toHaveLength(1);
  expect(await ward.db.selectFrom('pushes').selectAll().execute()).toEqual([]);
});

test('a wrong access token is named as the cause', async ({ ward }) => {
  const { chart, status, wait } = await withGateway(ward, 'wrong');
  await chart({ spo2: 85 });
  await wait(0);
  expect(await status()).toMatchObject({ lastFailure: 'The gateway refused the access token.' });
});

test('a phone gets no push after a sign-out, or once another nurse has taken it', async ({ ward }) => {
  const { patient, gateway, wait } = await withGateway(ward);
  await ward.as('colleague').record(patient, 'help-call', {});
  await ward.as('nurse').call(signOut, {});
  await ward.as('maternityNurse').call(registerDevice, { token: 'charge-phone' });
  await wait(0);
  expect(gateway.requestCount).toBe(0);
});

test('a phone that the gateway no longer knows is forgotten', async ({ ward }) => {
  const { patient, gateway, status, wait } = await withGateway(ward);
  gateway.errors.set('nurse-phone', 'DeviceNotRegistered');
  await ward.as('colleague').record(patient, 'help-call', {});
  await wait(0);
  expect(gateway.received).toMatchObject([{ to: 'charge-phone' }]);
  expect(await status()).toMatchObject({ deviceCount: 1, lastFailure: null });
});

test('the setting is for administrators, version-checked, and never gives its credential back', async ({
  ward,
}) => {
  const { status } = await withGateway(ward);
  const off = { address: null, credential: null, version: 1 };
  const stored = [
    await status(),
    await ward.auditTrail(),
    await ward.db.selectFrom('pushGateways').selectAll().execute(),
  ];
  expect(JSON.stringify(stored)).not.toContain(GATEWAY_CREDENTIAL);
  await expect(ward.as('charge').call(setPushGateway, off)).rejects.toMatchObject({ status: 403 });
  await expect(ward.as('admin').call(setPushGateway, { ...off, version: 0 })).rejects.toMatchObject({
    status: 409,
  });
  for (const address of ['push.test', 'http://push.test/send', 'https://user:secret@push.test/send']) {
    await expect(ward.as('admin').call(setPushGateway, { ...off, address })).rejects.toThrow(/https:\/\//);
  }
  expect(await ward.as('admin').call(setPushGateway, off)).toMatchObject({
    address: null,
    hasCredential: false,
  });
});
