import { randomUUID } from 'node:crypto';
import { getAlert } from '@bedside/contract/alerts';
import { getInbox, getThread, markThreadRead } from '@bedside/contract/messages';
import { submitFact } from '@bedside/contract/records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aChart, colleague, me, openApp, problem, reply, unreachable } from '../../../../../test/screens/app';
import { anAlert } from '../../../../../test/support/alerts.ts';
import { anOrder } from '../../../../../test/support/orders.ts';
import { aPatient, NOW } from '../../../../../test/support/samples.ts';
import { aLabOrder } from '../../../../../test/support/specimens.ts';

const tap = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const patient = aPatient();
const order = anOrder({ patientId: patient.id });
const labOrder = aLabOrder({ test: 'Troponin' });
const alert = anAlert({ patientId: patient.id, words: 'SpO2 85%' });

function aMessage(sequence: number) {
  return {
    id: randomUUID(),
    sequence,
    text: `Words ${sequence}`,
    isUrgent: false,
    author: colleague,
    writtenAt: NOW,
  };
}

async function openThread(tag = {}, isReachable = true) {
  const lastMessage = aMessage(2);
  const thread = {
    ...{ id: randomUUID(), patientId: patient.id, patient, chatChannelId: 'channel', roles: [], lastMessage },
    ...{ contextType: 'patient', contextId: patient.id, orderKind: null, subject: 'The tag', ...tag },
    ...{ people: [{ ...me, isNamed: true, readSequence: 0 }], unread: 2, hasUrgentUnread: false },
  };
  reply(getInbox, () => ({ threads: [thread] }));
  reply(
    getThread,
    isReachable ? () => ({ thread, roleHolderIds: [], messages: [lastMessage] }) : unreachable,
  );
  reply(getAlert, () => alert);
  reply(markThreadRead, () => ({}));
  await openApp({ charts: [aChart(patient, { orders: [order], labOrders: [labOrder] })] });
  await screen.findByText('2 unread');
  await fireEvent.press(screen.getByRole('tab', { name: /Messages/ }));
  await tap(/Words 2/);
  await screen.findByText('Words 2');
  return thread;
}

test.each([
  ['an alert', { contextType: 'alert', contextId: alert.id }, /SpO2 85%/],
  ['a lab order', { contextType: 'order', orderKind: 'lab', contextId: labOrder.id }, /Troponin/],
  [
    'a medication order',
    { contextType: 'order', orderKind: 'medication', contextId: order.id },
    /metoprolol/i,
  ],
])('the tag of a thread about %s opens it', async (_, tag, words) => {
  await openThread(tag);
  await tap(/The tag/);
  expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
});

test('earlier messages are loaded above, until there are none', async () => {
  const thread = await openThread();
  await screen.findByRole('button', { name: 'Show earlier messages' });
  reply(getThread, () => ({ thread, roleHolderIds: [], messages: [aMessage(1)] }));
  await tap('Show earlier messages');
  await screen.findByText('Words 1');
  expect(screen.getByLabelText('Messages')).toHaveTextContent(/Words 1.*Words 2/);
  expect(screen.queryByText('Show earlier messages')).toBeNull();
});

test("a thread that cannot be loaded still shows the inbox's last message, and a refused reply can be retried", async () => {
  await openThread({}, false);
  reply(submitFact, () => problem('refused', 'Not permitted'));
  await tap('On my way');
  await screen.findByText('Not sent: Not permitted');
  reply(submitFact, () => ({ receivedAt: NOW }));
  await tap('Retry');
  await waitFor(() => expect(screen.getByLabelText('Messages')).toHaveTextContent(/On my waySent/));
});
