import { submitFact } from '@bedside/contract/records';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { aChart, me, openApp, problem, reply } from '../../../../test/screens/app';
import {
  describeAndroid,
  pressByName,
  pressHardwareBack,
  resumeAfterMinutes,
} from '../../../../test/screens/device';
import { NOW } from '../../../../test/support/samples.ts';

const [chart, otherChart] = [aChart(), aChart()];
const patientName = new RegExp(chart.patient.name);

async function openChart() {
  const app = await openApp({ charts: [chart, otherChart] });
  await app.scan(chart.patient.wristbandCode);
  return app;
}

async function startAllergyEntry() {
  const app = await openChart();
  for (const button of ['More for this patient', 'Allergies', 'Add an allergy']) await pressByName(button);
  await fireEvent.changeText(screen.getByLabelText('Allergic to'), 'Cod');
  return app;
}

describe('on return from the background', () => {
  test('after 10 minutes the app is locked', async () => {
    await openChart();
    await resumeAfterMinutes(10);
    expect(screen.getByText('Locked')).toBeOnTheScreen();
    expect(screen.queryAllByText(patientName)).toEqual([]);
  });

  test('after 9 minutes the app is not locked', async () => {
    await openChart();
    await resumeAfterMinutes(9);
    expect(screen.queryByText('Locked')).toBeNull();
  });

  test('queued records are sent', async () => {
    await startAllergyEntry();
    reply(submitFact, () => problem('server-error', 'Unavailable'));
    await pressByName('Save');
    await screen.findByText('Pending');
    const kinds = [];
    reply(submitFact, ({ fact }) => {
      kinds.push(fact.kind);
      return { receivedAt: NOW };
    });
    await resumeAfterMinutes(1);
    await waitFor(() => expect(kinds).toContain('allergy'));
  });
});

test('a sheet is padded by the height of the keyboard', async () => {
  await startAllergyEntry();
  const getContainer = () => screen.getByLabelText('Add an allergy').parent;
  const layout = { x: 0, y: 0, width: 360, height: 640 };
  await act(async () => getContainer().props.onLayout({ nativeEvent: { layout }, persist: jest.fn() }));
  const endCoordinates = { screenX: 0, screenY: 380, width: 360, height: 260 };
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  expect(StyleSheet.flatten(getContainer().props.style).paddingBottom).toBe(260);
});

describeAndroid('the back button', () => {
  test('closes a sheet, and not the screen beneath it', async () => {
    await openChart();
    await pressByName('More for this patient');
    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'More for this patient' })).toBeOnTheScreen();
  });

  test('dismisses a stop, and not the screen beneath it', async () => {
    const app = await openApp({ charts: [chart, otherChart] });
    for (const button of [patientName, 'Scan band']) await pressByName(button);
    await app.scan(otherChart.patient.wristbandCode);
    await screen.findByText('Wrong patient');
    await pressHardwareBack();
    expect(screen.queryByText('Wrong patient')).toBeNull();
    expect(screen.getByText(/^Point the camera/)).toBeOnTheScreen();
  });

  test('asks before a form with unsaved entries is closed', async () => {
    await openChart();
    await pressByName('Vitals/I&O', 'tab');
    await pressByName('Add vitals');
    await fireEvent.changeText(screen.getByLabelText('Temperature'), '37');
    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('asks before a sheet with typed text is closed', async () => {
    await startAllergyEntry();
    await pressHardwareBack();
    await pressByName('Keep editing');
    expect(screen.getByLabelText('Allergic to')).toHaveDisplayValue('Cod');
  });

  test('does not close a form beneath the lock', async () => {
    const app = await startAllergyEntry();
    await resumeAfterMinutes(10);
    await pressHardwareBack();
    await app.scan(me.badge);
    expect(screen.queryByText('Keep editing')).toBeNull();
    expect(screen.getByLabelText('Allergic to')).toHaveDisplayValue('Cod');
  });
});
