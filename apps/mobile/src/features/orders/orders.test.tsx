import { completeOrder, enterOrder, getOrderReviews } from '@bedside/contract/orders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aChart, openApp, problem, reply, unreachable } from '../../../../../test/screens/app';
import { anOrder } from '../../../../../test/support/orders.ts';
import { aPatient, NOW } from '../../../../../test/support/samples.ts';

const tap = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const choose = (name: string | RegExp) => fireEvent.press(screen.getByText(name));
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openOrders(chart = aChart()) {
  const app = await openApp({ role: 'charge', charts: [chart] });
  for (const button of [new RegExp(chart.patient.name), 'More for this patient', 'Medication orders'])
    await tap(button);
  return app;
}

async function fillIn(drug: string, dose: string) {
  await tap('New order');
  await type('Drug', drug);
  await type('Dose', dose);
  for (const choice of ['By mouth', 'mg', 'Twice daily']) await choose(choice);
}

test('a dose typed with a comma is never guessed at', async () => {
  await openOrders();
  await fillIn('Metformin 500 mg tablet', '1,500');
  await tap('Check order');
  expect(await screen.findByText('No commas: 1500 or 1.5')).toBeOnTheScreen();
  expect(screen.queryByText('Read it back')).toBeNull();
});

test('the read-back warns of an allergy, and a failed save is sent again as the same order', async () => {
  const sent = [];
  reply(enterOrder, (input) => (sent.push(input) === 1 ? unreachable() : {}));
  const allergies = [{ substance: 'PCN', category: 'medication' as const, reaction: null }];
  const app = await openOrders(aChart(aPatient({ allergies })));
  await fillIn('Amoxicillin 500 mg capsule', '500');
  await tap('Scan a pack');
  await app.scan('312345678906');
  await choose(/^STAT/);
  await tap('Check order');
  expect(await screen.findByText('The patient is allergic to this drug')).toBeOnTheScreen();
  await tap('Save order');
  await waitFor(() => expect(sent).toHaveLength(1));
  await fireEvent.press(await screen.findByRole('button', { name: 'Save order', busy: false }));
  await waitFor(() => expect(sent).toEqual([sent[0], sent[0]]));
  expect(sent[0].order).toMatchObject({
    ndcBarcode: '00312345678906',
    phases: [{ schedule: { kind: 'once' } }, { schedule: { times: ['09:00', '21:00'] } }],
  });
});

test.each([
  [null, false],
  [NOW, true],
])(
  'with downtime since %s, a hospital patient takes orders by hand: %s',
  async (downtimeSince, isOffered) => {
    await openOrders(aChart(aPatient({ externalId: 'p-1', downtimeSince })));
    await screen.findByText('No medication orders');
    expect(screen.queryByRole('button', { name: 'New order' }) !== null).toBe(isOffered);
  },
);

test('a review starts from what was read, asks for the rest, and remembers only if told to', async () => {
  const patient = aPatient();
  const dosing = { kind: 'amount', low: '12.5', high: '25', unit: 'mg' } as const;
  const draft = {
    dosing,
    schedule: null,
    startsAt: NOW,
    endsAt: null,
    count: null,
    unknown: { frequency: 'H8' },
  };
  const review = { code: 'unknown-frequency', message: 'The frequency is not known.', draft };
  const sent = [];
  reply(completeOrder, (input) => sent.push(input) && {});
  await openOrders(
    aChart(patient, { orders: [anOrder({ patientId: patient.id, externalId: 'rx-1', review })] }),
  );
  for (const button of [/^Review /, 'Check order']) await tap(button);
  expect(await screen.findByText('Choose how often')).toBeOnTheScreen();
  await choose('Every…');
  await type('Every', '8');
  await tap('Check order');
  await fireEvent.press(await screen.findByText('Always read “H8” as this frequency'));
  await tap('Save order');
  const phases = [{ startsAt: NOW, dosing, schedule: { kind: 'interval', everyMinutes: 480 } }];
  await waitFor(() => expect(sent).toMatchObject([{ version: 1, remember: [], order: { phases } }]));
});

test('a review list that cannot be loaded never looks empty', async () => {
  reply(getOrderReviews, () => problem('server-error', 'The server failed.'));
  await openApp({ role: 'charge' });
  await choose('More');
  await tap('Orders to review');
  expect(await screen.findByRole('button', { name: /Retry|Try again/ })).toBeOnTheScreen();
  expect(screen.queryByText('No orders to review')).toBeNull();
});
