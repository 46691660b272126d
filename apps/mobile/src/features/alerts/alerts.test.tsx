import { actOnAlert, getAlerts } from '@bedside/contract/alerts';
import { getPushStatus, registerDevice } from '@bedside/contract/push';
import { submitFact } from '@bedside/contract/records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Vibration } from 'react-native';
import {
  aChart,
  colleague,
  me,
  neverRespond,
  openApp,
  problem,
  reply,
  unreachable,
} from '../../../../../test/screens/app';
import {
  advanceTimers,
  freezeTimers,
  resumeAfterMinutes,
  waitWithFrozenTimers,
} from '../../../../../test/screens/device';
import { anAlert } from '../../../../../test/support/alerts.ts';
import { NOW } from '../../../../../test/support/samples.ts';

const tap = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const charts = [aChart()];
const patientId = charts[0].patient.id;
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);
beforeEach(() => jest.clearAllMocks());

test("the phone rings for the most urgent of the nurse's own alerts, and not for another's", async () => {
  const alerts = [
    anAlert({ priority: 'critical' }),
    anAlert({ patientId }),
    anAlert({ patientId, type: 'rounding', priority: 'medium' }),
  ];
  reply(getAlerts, () => ({ alerts }));
  await openApp({ charts });
  expect(await screen.findByText('High-priority alert')).toBeOnTheScreen();
  expect(vibrate.mock.calls).toEqual([[[0, 400, 200, 400]]]);
  expect(screen.getByText('High: SpO2 85%')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /Alerts/ })).toHaveTextContent('Alerts3');
});

test('an acknowledgement that did not reach the server does not show as one', async () => {
  reply(getAlerts, () => ({ alerts: [anAlert()] }));
  await openApp({ charts });
  await tap(/Alerts/, 'tab');
  await screen.findByText('Not acknowledged');
  for (const endpoint of [actOnAlert, getAlerts]) reply(endpoint, unreachable);
  await tap('Acknowledge');
  expect(await screen.findByText('New alerts cannot reach this phone')).toBeOnTheScreen();
  expect(screen.getByText('Not acknowledged')).toBeOnTheScreen();
});

test('the slower of two nurses sees who has the alert', async () => {
  const alert = anAlert();
  reply(getAlerts, () => ({ alerts: [alert] }));
  reply(actOnAlert, () => {
    alert.state = 'acknowledged';
    alert.history.push({
      action: 'acknowledged',
      at: NOW,
      by: { userId: colleague.id, ...colleague },
      note: null,
    });
    return problem('conflict', 'Ben Castillo has already acknowledged this alert.');
  });
  await openApp({ charts });
  await tap(/Alerts/, 'tab');
  await tap('Acknowledge');
  expect(await screen.findByText('Acknowledged by Ben Castillo, 10:00')).toBeOnTheScreen();
});

test.each([
  ['Help called: 1 colleague notified', [colleague.id]],
  ['Team not notified: call now', []],
])('a call for help that the server has says "%s"', async (words, notifiedUserIds) => {
  const alerts = [];
  reply(getAlerts, () => ({ alerts }));
  await openApp({ charts });
  reply(submitFact, ({ fact: { id, kind } }) => {
    if (kind === 'help-call')
      alerts.push(anAlert({ type: kind, recordId: id, calledBy: me.id, notifiedUserIds }));
    return { receivedAt: NOW };
  });
  await tap(/Alvarez/);
  await tap('I need help here');
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('a call for help that is unanswered for 3 seconds says that the team was not notified', async () => {
  await openApp({ charts });
  await tap(/Alvarez/);
  reply(submitFact, neverRespond);
  freezeTimers();
  await fireEvent.press(screen.getByRole('button', { name: 'I need help here' }));
  await advanceTimers(2999);
  expect(screen.queryByText('Team not notified: call now')).toBeNull();
  await advanceTimers(1);
  expect(screen.getByText('Team not notified: call now')).toBeOnTheScreen();
});

test.each([
  ['critical', 15_000],
  ['high', 60_000],
])('an unanswered %s alert rings again after %d ms, under the lock too', async (priority, intervalMs) => {
  const response = Promise.withResolvers();
  reply(getAlerts, () => response.promise);
  await openApp({ charts });
  await resumeAfterMinutes(10);
  freezeTimers();
  response.resolve({ alerts: [anAlert({ patientId, priority })] });
  await waitWithFrozenTimers(() => vibrate.mock.calls.length > 0);
  await advanceTimers(intervalMs - 1);
  expect(vibrate).toHaveBeenCalledTimes(1);
  await advanceTimers(1);
  expect(vibrate).toHaveBeenCalledTimes(2);
});

describe('pushes', () => {
  test('the phone asks for nothing while the facility has no gateway', async () => {
    const status = jest.fn(() => ({ isOn: false }));
    reply(getPushStatus, status);
    reply(getAlerts, () => ({ alerts: [] }));
    await openApp();
    await waitFor(() => expect(status).toHaveBeenCalled());
    await tap(/Alerts/, 'tab');
    await screen.findByText('No active alerts');
    expect(getPermissionsAsync).not.toHaveBeenCalled();
    expect(getExpoPushTokenAsync).not.toHaveBeenCalled();
  });

  test('with a gateway it registers its token', async () => {
    const register = jest.fn(() => ({}));
    reply(getPushStatus, () => ({ isOn: true }));
    reply(registerDevice, register);
    await openApp();
    await waitFor(() => expect(register).toHaveBeenCalledWith({ token: 'ExponentPushToken[test]' }));
  });

  test('it requests a permission that Android reports as denied before the first request', async () => {
    jest
      .mocked(getPermissionsAsync)
      .mockResolvedValueOnce({ granted: false, status: 'denied', canAskAgain: true });
    reply(getPushStatus, () => ({ isOn: true }));
    reply(registerDevice, () => ({}));
    await openApp();
    await waitFor(() => expect(requestPermissionsAsync).toHaveBeenCalled());
  });

  test('a push that launched the app opens the Alerts screen', async () => {
    const content = { data: { kind: 'critical-alert' } };
    jest.mocked(getLastNotificationResponse).mockReturnValueOnce({ notification: { request: { content } } });
    reply(getAlerts, () => ({ alerts: [] }));
    await openApp();
    expect(await screen.findByText('No active alerts')).toBeOnTheScreen();
  });

  test('it says so when notifications are forbidden', async () => {
    jest
      .mocked(getPermissionsAsync)
      .mockResolvedValueOnce({ granted: false, status: 'denied', canAskAgain: false });
    reply(getPushStatus, () => ({ isOn: true }));
    reply(getAlerts, () => ({ alerts: [] }));
    await openApp();
    await tap(/Alerts/, 'tab');
    expect(await screen.findByText('Notifications are off on this phone')).toBeOnTheScreen();
  });
});
