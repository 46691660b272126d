import { submitFact } from '@bedside/contract/records';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import { aChart, openApp, problem, reply } from '../../../../../test/screens/app';
import { aPatient, NOW } from '../../../../../test/support/samples.ts';

const tap = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const [rosa, walter] = [aPatient({ name: 'Alvarez, Rosa' }), aPatient({ name: 'Brooks, Walter' })];
const charts = [aChart(rosa), aChart(walter)];

async function fillInAllergy() {
  for (const button of [/Alvarez/, 'More for this patient', 'Allergies', 'Add an allergy']) await tap(button);
  await fireEvent.changeText(screen.getByLabelText('Allergic to'), 'Codeine');
}

test('My Patients flags names that could be mixed up', async () => {
  await openApp({ charts: [...charts, aChart(aPatient({ name: 'Álvarez, Ramón' }))] });
  expect(await screen.findAllByText('Similar name')).toHaveLength(2);
});

test('the wrong band is a stop that is seen, felt and audited', async () => {
  const app = await openApp({ charts });
  await tap(/Alvarez/);
  await tap('Scan band');
  await app.scan(walter.wristbandCode);
  expect(screen.getByText('Wrong patient')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenLastCalledWith('error');
  await waitFor(() =>
    expect(app.sent('mismatch')).toMatchObject([{ patientId: rosa.id, body: { cause: 'other-patient' } }]),
  );
});

test("the camera's raw reading is used, and counts once", async () => {
  const app = await openApp({ charts });
  await tap('Scan wristband');
  const [{ onBarcodeScanned }] = jest.mocked(CameraView).mock.lastCall;
  for (let frame = 0; frame < 3; frame++)
    await act(async () => onBarcodeScanned({ raw: rosa.wristbandCode, data: 'garbled' }));
  await waitFor(() => expect(app.sent('chart-view')).toHaveLength(1));
  expect(app.sent('identification')).toMatchObject([
    { band: { method: 'camera', code: rosa.wristbandCode } },
  ]);
});

test('with the camera denied, Scan Patient says why and links to Settings', async () => {
  await jest.mocked(useCameraPermissions).withImplementation(
    () => [{ granted: false }, jest.fn(), jest.fn()],
    async () => {
      await openApp({ charts });
      await tap('Scan wristband');
      await tap('Open Settings');
      expect(Linking.openSettings).toHaveBeenCalled();
    },
  );
});

test('a refused record shows its cause, and Retry sends it', async () => {
  await openApp({ charts });
  reply(submitFact, () => problem('refused', 'Not permitted'));
  await fillInAllergy();
  await tap('Save');
  expect(await screen.findByText('Failed: not in the chart')).toBeOnTheScreen();
  expect(screen.getByText('Not permitted')).toBeOnTheScreen();

  reply(submitFact, () => ({ receivedAt: NOW }));
  await tap('Retry');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('with storage full, Save says so and keeps what was typed', async () => {
  const app = await openApp({ charts });
  await fillInAllergy();
  app.disk.isFull = true;
  await tap('Save');
  expect(await screen.findByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Codeine')).toBeOnTheScreen();
  expect(app.sent('allergy')).toEqual([]);
});
