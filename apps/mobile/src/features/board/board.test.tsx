import { getReviews, getStaffing, getUnitCharts, reviewHeldFact } from '@bedside/contract/board';
import { retryDelivery } from '@bedside/contract/records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { colleague, openApp, reply } from '../../../../../test/screens/app';
import { aFact, aPatient, aRecord, NOW, sampleUnit } from '../../../../../test/support/samples.ts';

const choose = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const about = { unitId: sampleUnit.id, patient: aPatient() };

async function openBoard(reviews) {
  const staffing = {
    ...about,
    chargeUserIds: [],
    isNextShiftPublished: false,
    assignments: [],
    unreachable: [],
  };
  reply(getStaffing, () => ({ units: [staffing] }));
  reply(getUnitCharts, () => ({ charts: [] }));
  if (reviews) reply(getReviews, () => ({ flagged: [], held: [], undelivered: [], ...reviews }));
  await openApp({ role: 'charge' });
  await choose('tab', /^Unit/);
}

test('lists that could not be read are not shown as empty', async () => {
  await openBoard(null);
  expect(await screen.findByText('Some of this could not be checked just now.')).toBeOnTheScreen();
  expect(screen.getByText(/Nobody is in charge/)).toBeOnTheScreen();
});

test('only a record that was held for its sender can be accepted, and that takes a note', async () => {
  const held = ['lost-phone', 'wrong-band'].map((code, index) => ({
    ...about,
    fact: aFact('vitals', { heartRate: 70 }),
    digest: String(index).repeat(64),
    author: colleague,
    refusals: [{ code, message: code }],
    receivedAt: NOW,
  }));
  const settled = jest.fn(() => ({}));
  reply(reviewHeldFact, settled);
  await openBoard({ held });
  await choose('button', '2 records held out of the chart');
  expect(await screen.findAllByRole('button', { name: 'Dismiss' })).toHaveLength(2);
  for (let taps = 0; taps < 2; taps++) await choose('button', 'Accept into chart');
  await screen.findByText('Required');
  await choose('radio', 'Confirmed with the author');
  await choose('button', 'Accept into chart');
  await waitFor(() =>
    expect(settled.mock.calls).toMatchObject([[{ factId: held[0].fact.id, outcome: 'accept' }]]),
  );
});

test('a failed delivery shows its cause, with Retry', async () => {
  const delivery = {
    hop: 'hospital',
    syncState: 'failed',
    cause: { code: 'refused', message: 'Unknown encounter' },
  };
  const record = aRecord('vitals', { heartRate: 70 }, { patientId: about.patient.id, delivery });
  const retried = jest.fn(() => ({}));
  reply(retryDelivery, retried);
  await openBoard({ undelivered: [{ ...about, record }] });
  await choose('button', '1 failed delivery');
  await screen.findByText('Unknown encounter');
  await choose('button', 'Retry');
  await waitFor(() => expect(retried.mock.calls).toMatchObject([[{ recordId: record.id }]]));
});
