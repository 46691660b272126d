import { addHours, addMinutes } from '@bedside/clinical/time';
import { submitFact } from '@bedside/contract/records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aChart, openApp, problem, reply } from '../../../../../test/screens/app';
import { aPatient, aRecord, NOW } from '../../../../../test/support/samples.ts';

const press = (role) => async (name) => fireEvent.press(await screen.findByRole(role, { name }));
const [tap, choose, tick, openTab] = ['button', 'radio', 'checkbox', 'tab'].map(press);
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const expectShown = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

async function openChartAt(tab, { records = [], role = 'nurse', ...who } = {}) {
  const app = await openApp({
    role,
    charts: [aChart(aPatient({ name: 'Alvarez, Rosa', ...who }), { records })],
  });
  await tap(/Alvarez/);
  await openTab(tab);
  const expectSent = (kind, body) =>
    waitFor(() => expect(app.sent(kind).map((fact) => fact.body)).toEqual([body]));
  return { ...app, expectSent };
}

async function enterVitals(values) {
  const app = await openChartAt('Vitals/I&O');
  await tap('Add vitals');
  for (const [label, text] of Object.entries(values)) await type(label, text);
  return app;
}

test('98.6 °C is refused with a hint about °F, and 98.6 °F is stored as 37.0 °C', async () => {
  const app = await enterVitals({ Temperature: '98.6', Pain: '0' });
  await tap('Save');
  await expectShown('Temperature: 98.6 looks like °F. Switch to °F.');
  expect(screen.queryByText(/The reading is real/)).toBeNull();
  await choose('°F');
  await tap('Save');
  await app.expectSent('vitals', { temperature: 37, pain: 0 });
});

test('every bad value gets its own message, and nothing typed is lost', async () => {
  const typed = {
    Pulse: '72.5',
    Systolic: '80',
    Diastolic: '120',
    SpO2: '101',
    Weight: '70,5',
    Glucose: '110',
  };
  const app = await enterVitals(typed);
  await tap('Save');
  await expectShown('Pulse: Type a whole number');
  await expectShown('Diastolic: Must be lower than the systolic');
  await expectShown('SpO2: Must be from 50 to 100');
  await expectShown('Weight: Use a point for decimals, and no comma');
  for (const [label, text] of Object.entries(typed))
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(app.sent('vitals')).toEqual([]);
});

test('a set that the phone cannot store stays on the screen, and saves once it can', async () => {
  const app = await enterVitals({ Pulse: '72', 'Oxygen flow': '2' });
  app.disk.isFull = true;
  await tap('Save');
  await expectShown(/storage is full/);
  app.disk.isFull = false;
  await tap('Save');
  await app.expectSent('vitals', { heartRate: 72, oxygen: 'oxygen', oxygenFlow: 2 });
});

test('a set can be charted for an earlier time, and not for a later one', async () => {
  const app = await enterVitals({ Pulse: '72' });
  await tap('Time: Now');
  await choose('Pick a time');
  await type('Time (24-hour)', '1100');
  await tap('Use this time');
  await expectShown('That time has not come yet');
  await type('Time (24-hour)', '0930');
  await tap('Use this time');
  await tap('Save');
  await waitFor(() => expect(app.sent('vitals')).toMatchObject([{ occurredAt: addMinutes(NOW, -30) }]));
});

test('a dangerous reading that the server refuses says that the team was not notified', async () => {
  await enterVitals({ SpO2: '85' });
  reply(submitFact, () => problem('refused', 'Not permitted'));
  await tap('Save');
  await expectShown('Team not notified: call now');
});

test('a newer partial set is incomplete, and does not leave an older low score standing', async () => {
  const well = {
    heartRate: 70,
    systolic: 120,
    respiratoryRate: 16,
    spo2: 98,
    temperature: 37,
    oxygen: 'air',
    consciousness: 'alert',
  };
  const records = [
    aRecord('vitals', well, { occurredAt: addHours(NOW, -1) }),
    aRecord('vitals', { consciousness: 'voice' }),
  ];
  await openChartAt('Vitals/I&O', { records, birthDate: null });
  await expectShown(/NEWS2 incomplete, at least 3/);
  await expectShown('Birth date unknown');
  expect(screen.queryByText('Low')).toBeNull();
});

test('"1,500" mL is never misread', async () => {
  const app = await openChartAt('Vitals/I&O');
  await tap('Add I&O');
  await choose('Output');
  await type('Volume', '1,500');
  await tap('Save');
  await expectShown('Use a point for decimals, and no comma');
  await type('Volume', '1500');
  await tap('Save');
  await app.expectSent('output', { route: 'urine', volumeMl: 1500 });
});

test('a head-to-toe is charted by exception, and "Other" needs its note', async () => {
  await openChartAt('Assessments');
  await tap(/Head-to-toe/);
  await tap('All within limits');
  await tick('Crackles');
  await tick('Wheeze');
  await fireEvent.press(screen.getAllByRole('checkbox', { name: 'Other' })[0]);
  await tap('Save');
  await expectShown('Say what "Other" was');
  await type('Note (optional)', 'Tremor');
  await tap('Save');
  await expectShown('Neurological: Other · Respiratory: Crackles, Wheeze · Tremor');
});

test('a line cannot be removed before it was placed', async () => {
  const line = { device: 'picc', site: 'Right arm' };
  const placement = aRecord('procedure', { action: 'placed', ...line }, { occurredAt: addMinutes(NOW, -5) });
  const app = await openChartAt('Procedures', { records: [placement] });
  await tap('Remove PICC, Right arm');
  await choose('15 min ago');
  await tap('Save');
  await expectShown('That is before it was placed');
  await choose('Now');
  await tap('Save');
  await app.expectSent('procedure', { action: 'removed', placementId: placement.id, ...line });
});

test('prescribed limits hold only what was filled in, and must leave room for a reading', async () => {
  const app = await openChartAt('Vitals/I&O', { role: 'charge' });
  await tap(/Alert limits/);
  await tap('Record prescribed limits');
  await type('Prescribed by', 'Dr Hale');
  await type('Pulse from', '140');
  await tap('Save');
  await expectShown('No reading could meet these limits');
  await type('Pulse from', '40');
  await tap('Save');
  await app.expectSent('prescribed-limits', {
    prescriber: 'Dr Hale',
    spo2Scale: 1,
    limits: { heartRate: { low: 40 } },
  });
  await expectShown('40 to 120');
});
