import { getAlert } from '@bedside/contract/alerts';
import { describe, expect } from 'vitest';
import { people } from '../../../../../test/stand-ins/invented-facility.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { staffWard } from '../../../../../test/support/staffed-ward.ts';
import { createServer } from '../../server.ts';

async function withCriticalAlert(ward, signedIn?) {
  const staffed = await staffWard(ward, signedIn);
  await ward.as('colleague').record(staffed.patient, 'vitals', { spo2: 75 });
  return staffed;
}

const alertAudit = async (ward) =>
  (await ward.auditTrail()).filter(({ action }) => action.startsWith('alert-'));

test('each step keeps who took it and when, in the history, the audit trail and the columns for reports', async ({
  ward,
}) => {
  const { alert, alerts, act } = await withCriticalAlert(ward);
  const acknowledged = await act('nurse', await alert(), 'acknowledge');
  expect(acknowledged).toMatchObject({ state: 'acknowledged', ackBy: ward.facility.userIds.nurse });
  const escalated = await act('nurse', acknowledged, 'escalate', 'Not improving');
  const { history } = await act('charge', await act('charge', escalated, 'acknowledge'), 'resolve');

  const steps = [
    ['raised', 'colleague'],
    ['acknowledged', 'nurse'],
    ['escalated', 'nurse'],
    ['acknowledged', 'charge'],
    ['resolved', 'charge'],
  ];
  expect(history).toMatchObject(
    steps.map(([action, who]) => ({ action, by: { displayName: people[who].name } })),
  );
  expect(history[2].note).toBe('Not improving');
  expect(await alertAudit(ward)).toMatchObject(
    steps.map(([action, who]) => ({ action: `alert-${action}`, userId: ward.facility.userIds[who] })),
  );
  expect(await ward.db.selectFrom('alerts').selectAll().execute()).toMatchObject([
    {
      createdAt: history[0].at,
      acknowledgedAt: history[1].at,
      escalatedAt: history[2].at,
      resolvedAt: history[4].at,
    },
  ]);
  expect(await alerts()).toEqual([]);
});

test('every forbidden step is refused with its cause, and changes nothing', async ({ ward }) => {
  const { alert, act, reread } = await withCriticalAlert(ward);
  const expectRefused = async (seen, action, message) => {
    await expect(act('nurse', seen, action)).rejects.toMatchObject({ code: 'refused', message });
    expect(await reread(seen)).toEqual(seen);
  };
  const open = await alert();
  await expectRefused(open, 'resolve', 'Acknowledge this alert first.');
  const acknowledged = await act('nurse', open, 'acknowledge');
  await expectRefused(acknowledged, 'acknowledge', 'This alert is already acknowledged.');
  const escalated = await act('nurse', acknowledged, 'escalate');
  await expectRefused(escalated, 'escalate', 'This alert is already escalated.');
  const resolved = await act('nurse', escalated, 'resolve');
  for (const action of ['acknowledge', 'escalate', 'resolve']) {
    await expectRefused(resolved, action, 'This alert is already resolved.');
  }
});

test('of two nurses who acknowledge at once, one succeeds and the other is told who', async ({ ward }) => {
  const { alert, act } = await withCriticalAlert(ward);
  const seen = await alert();
  const results = await Promise.allSettled(
    ['nurse', 'colleague'].map((who) => act(who, seen, 'acknowledge')),
  );
  const { history } = await alert();
  expect(history.map(({ action }) => action)).toEqual(['raised', 'acknowledged']);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    {
      reason: {
        code: 'conflict',
        message: `${history[1].by.displayName} has already acknowledged this alert.`,
      },
    },
  ]);
});

test('a nurse cannot acknowledge a worse reading that she has not seen', async ({ ward }) => {
  const { patient, alert, act } = await withCriticalAlert(ward);
  const seen = await alert();
  await ward.as('colleague').record(patient, 'vitals', { spo2: 60 });
  await expect(act('nurse', seen, 'acknowledge')).rejects.toMatchObject({ code: 'conflict' });
});

test('another unit and an administrator can neither read nor answer an alert', async ({ ward }) => {
  const { alert, act } = await withCriticalAlert(ward);
  const seen = await alert();
  for (const who of ['maternityCharge', 'admin']) {
    await expect(ward.as(who).call(getAlert, { alertId: seen.id })).rejects.toMatchObject({ status: 403 });
    await expect(act(who, seen, 'acknowledge')).rejects.toMatchObject({ status: 403 });
  }
});

test('an alert goes to the charge nurse at once if the nurse is not signed in', async ({ ward }) => {
  const { alert, notified } = await withCriticalAlert(ward, ['colleague', 'charge']);
  expect(notified(await alert('charge'))).toEqual(['charge']);
});

describe('escalation', () => {
  test('goes to the charge nurse after five minutes, and to the whole unit after five more', async ({
    ward,
  }) => {
    const { alert, notified, wait } = await withCriticalAlert(ward);
    const standing = async () => [(await alert()).state, ...notified(await alert())];
    await wait(4.5);
    expect(await standing()).toEqual(['open', 'nurse']);
    await wait(0.5);
    expect(await standing()).toEqual(['escalated', 'nurse', 'charge']);
    await wait(4.5);
    expect(await standing()).toEqual(['escalated', 'nurse', 'charge']);
    await wait(0.5);
    expect(await standing()).toEqual(['escalated', 'nurse', 'colleague', 'charge']);
  });

  test('passes over an acknowledged critical alert and an open high one', async ({ ward }) => {
    const { patient, alert, alerts, act, wait } = await withCriticalAlert(ward);
    await act('nurse', await alert(), 'acknowledge');
    await ward.as('nurse').record(patient, 'vitals', { heartRate: 125 });
    await wait(20);
    expect(await alerts()).toMatchObject([{ state: 'acknowledged' }, { state: 'open' }]);
  });

  test('goes straight to the whole unit when no charge nurse is there', async ({ ward }) => {
    const { alert, notified, wait } = await withCriticalAlert(ward, ['nurse', 'colleague']);
    await wait(5);
    expect(notified(await alert())).toEqual(['nurse', 'colleague']);
  });

  test('by the charge nurse herself goes to the rest of the unit', async ({ ward }) => {
    const { alert, act, notified } = await withCriticalAlert(ward);
    expect(notified(await act('charge', await alert(), 'escalate'))).toEqual(['nurse', 'colleague']);
  });

  test('happens once when two nodes sweep together', async ({ ward }) => {
    const { alert } = await withCriticalAlert(ward);
    const second = await createServer(ward.deps);
    ward.clock.advanceMinutes(5);
    await Promise.all([ward.server, second, ward.server, second].map((node) => node.sweep())).finally(
      second.close,
    );
    expect((await alert()).history.map(({ action }) => action)).toEqual(['raised', 'escalated']);
    expect(await alertAudit(ward)).toMatchObject([{}, { action: 'alert-escalated', userId: null }]);
  });

  test('survives a restart across its deadline', async ({ ward }) => {
    const { alert, notified } = await withCriticalAlert(ward);
    await ward.restart(() => ward.clock.advanceMinutes(7));
    await ward.server.sweep();
    expect(await alert()).toMatchObject({ state: 'escalated' });
    expect(notified(await alert())).toContain('charge');
  });
});
