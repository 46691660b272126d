import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aChart, openApp } from '../../../../../test/screens/app';
import { aPatient } from '../../../../../test/support/samples.ts';
import { aLabOrder } from '../../../../../test/support/specimens.ts';

async function scanTube(order) {
  const chart = aChart(aPatient(), { labOrders: [order] });
  const app = await openApp({ charts: [chart] });
  await app.scan(chart.patient.wristbandCode);
  await screen.findByText('Band scanned');
  await app.scan(order.hospitalLabel);
  return app;
}

test('an order that names no container cannot be collected until the nurse has chosen one', async () => {
  const app = await scanTube(aLabOrder({ test: 'Magnesium', container: null }));
  for (const words of [
    'Choose the container',
    'Green (heparin)',
    'Use this container',
    'Collect 1 specimen',
  ]) {
    await fireEvent.press(await screen.findByText(words));
  }
  await waitFor(() =>
    expect(app.sent('collection')).toMatchObject([
      { body: { container: 'Green (heparin)', containerReason: null } },
    ]),
  );
});

test('a tube scanned twice, or a milk label, is a slip, but an unknown number is a stop', async () => {
  const order = aLabOrder();
  const app = await scanTube(order);
  await app.scan(order.hospitalLabel);
  await app.scan('BM-0123456789AB');
  expect(await screen.findByText("That is a milk label. Scan the tube's label.")).toBeOnTheScreen();
  expect(screen.getByText('Collect 1 specimen')).toBeOnTheScreen();

  await app.scan('312345678906');
  expect(screen.getByText("Not this patient's label")).toBeOnTheScreen();
  await waitFor(() => expect(app.sent('mismatch')).toMatchObject([{ body: { check: 'specimen' } }]));
});
