import { addHours } from '@bedside/clinical/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { aChart, openApp } from '../../../../../test/screens/app';
import { asNeeded } from '../../../../../test/support/doses.ts';
import { anOrder } from '../../../../../test/support/orders.ts';
import { aPatient, aRecord, NOW } from '../../../../../test/support/samples.ts';
import { aLabOrder } from '../../../../../test/support/specimens.ts';

test('the SBAR page is built from the chart, and says what it does not know', async () => {
  const [scheduled, forPain] = [anOrder(), anOrder({ drugName: 'ibuprofen', schedule: asNeeded() })];
  const held = {
    orderId: scheduled.id,
    orderVersion: 1,
    drugName: 'metoprolol',
    dueAt: NOW,
    reason: 'Pulse 52',
  };
  const line = { action: 'placed', device: 'peripheral-iv', site: 'Left forearm' };
  const chart = aChart(aPatient({ allergyStatus: 'not-assessed' }), {
    orders: [scheduled, forPain],
    labOrders: [aLabOrder({ test: 'Troponin', priority: 'stat', dueAt: addHours(NOW, -2) })],
    records: [
      aRecord('dose', { status: 'held', ...held }),
      aRecord('procedure', line, { occurredAt: addHours(NOW, -50) }),
      aRecord('care-task', { title: 'Turn', dueAt: addHours(NOW, 1), everyMinutes: null }),
    ],
  });
  await openApp({ charts: [chart] });
  for (const name of [new RegExp(chart.patient.name), 'More for this patient', 'Handoff'])
    await fireEvent.press(await screen.findByRole('button', { name }));

  for (const [topic, words] of Object.entries({
    'Open alerts': /Could not be checked/,
    Allergies: /Not assessed/,
    'Lines and drains': /Peripheral IV, Left forearm · 2 days/,
    'Fluid balance': /no volume charted/,
    'Held or refused': /10:00 metoprolol, held: Pulse 52/,
    'As needed': /ibuprofen: no recent dose/,
    'Specimens to collect': /08:00Troponin, STAT · overdue/,
    Tasks: /11:00Turn/,
  })) {
    expect(await screen.findByLabelText(topic)).toHaveTextContent(words);
  }
});
