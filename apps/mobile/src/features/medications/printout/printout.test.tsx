import { addMinutes } from '@bedside/clinical/time';
import { getUnitCharts } from '@bedside/contract/board';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { aChart, openApp, reply } from '../../../../../../test/screens/app';
import { anOrder } from '../../../../../../test/support/orders.ts';
import { aPatient, NOW } from '../../../../../../test/support/samples.ts';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

async function printUnitRecord(chart) {
  jest.mocked(printAsync).mockClear();
  reply(getUnitCharts, () => ({ charts: [chart] }));
  await openApp({ role: 'charge', workingSet: { census: [chart.patient] } });
  await fireEvent.press(screen.getByRole('tab', { name: /More/ }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Print medication record' }));
  await screen.findByText(/^Read /);
  await fireEvent.press(screen.getByRole('button', { name: 'Print' }));
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  return jest.mocked(printAsync).mock.lastCall[0].html;
}

test("the age of the hospital's orders is printed apart from the age of the phone's copy", async () => {
  const patient = aPatient({ externalId: 'p1', hospitalReadAt: addMinutes(NOW, -120) });
  expect(await printUnitRecord(aChart(patient))).toMatch(
    /doses read 9 Feb 2027 10:00.*orders were last read 9 Feb 2027 08:00 \(2 h/s,
  );
});

test('a dose that fell due after a stale chart was read is printed as possibly given', async () => {
  const chart = aChart(aPatient(), { orders: [anOrder()], readAt: addMinutes(NOW, -90) });
  expect(await printUnitRecord(chart)).toContain('9 Feb 2027 10:00 · 25 mg · May have been given');
});
