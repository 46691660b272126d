import { addMinutes } from '@bedside/clinical/time';
import { getUnitCharts } from '@bedside/contract/board';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { aChart, openApp, reply } from '../../../../../../test/screens/app';
import { anOrder } from '../../../../../../test/support/orders.ts';
import { aPatient, NOW } from '../../../../../../test/support/samples.ts';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

test("the printout gives the age of the hospital's orders apart from the age of the phone's copy", async () => {
  const patient = aPatient({ externalId: 'p1', hospitalReadAt: addMinutes(NOW, -120) });
  reply(getUnitCharts, () => ({ charts: [aChart(patient, { orders: [anOrder()] })] }));
  await openApp({ role: 'charge', workingSet: { census: [patient] } });
  await fireEvent.press(screen.getByRole('tab', { name: /More/ }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Print medication record' }));
  await screen.findByText(/^Read /);
  await fireEvent.press(screen.getByRole('button', { name: 'Print' }));

  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({
      html: expect.stringMatching(
        /doses read 9 Feb 2027 10:00.*orders were last read 9 Feb 2027 08:00 \(2 h/s,
      ),
    }),
  );
});
