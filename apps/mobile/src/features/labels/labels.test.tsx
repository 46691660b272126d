import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { aChart, openApp } from '../../../../../test/screens/app';
import { aPatient } from '../../../../../test/support/samples.ts';
import { printHtml } from '../../platform/print';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

test("the phone's print dialog gets a page of label size, with the name as text", async () => {
  await openApp({ charts: [aChart(aPatient({ name: 'Núñez, <Zoë>' }))] });
  for (const name of [/Núñez/, 'More for this patient', 'Print wristband', 'Use another printer']) {
    await fireEvent.press(await screen.findByRole('button', { name }));
  }
  const html = expect.stringContaining('>Núñez, &lt;Zoë&gt;<');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ html, width: 162, height: 91 }));
});

test('closing the dialog on iOS is no failure, but any other error is', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }))
    .mockRejectedValueOnce(new Error('No print service'));
  await expect(printHtml('')).resolves.toBeUndefined();
  await expect(printHtml('')).rejects.toThrow('No print service');
});
