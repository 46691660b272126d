import { addHours } from '@bedside/clinical/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aChart, me, openApp } from '../../../../../test/screens/app';
import { aPatient, aRecord, NOW } from '../../../../../test/support/samples.ts';

const patient = aPatient({ name: 'Alvarez, Rosa' });
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const mine = (kind, body, hoursAgo = 1) => ({
  ...aRecord(kind, body, { patientId: patient.id, occurredAt: addHours(NOW, -hoursAgo) }),
  userId: me.id,
  userName: me.displayName,
});

async function openRecord(tab, record, others = [], role = 'nurse') {
  const app = await openApp({ role, charts: [aChart(patient, { records: [record, ...others] })] });
  await press(/Alvarez/);
  await press(tab, 'tab');
  await press(new RegExp(record.userName));
  return app;
}

const line = { device: 'picc', site: 'Right arm' };
const placement = aRecord('procedure', { action: 'placed', ...line }, { occurredAt: addHours(NOW, -50) });

test.each([
  ['Vitals/I&O', 'vitals', { heartRate: 15, confirmedReal: true, pain: 0, oxygen: 'oxygen', oxygenFlow: 2 }],
  [
    'Rounding',
    'rounding',
    { pain: 'asleep', position: 'left', potty: 'changed', possessions: 'in-reach', note: 'Calm' },
  ],
  ['Assessments', 'assessment', { form: 'note', note: 'Settled' }],
  [
    'Assessments',
    'assessment',
    { form: 'glasgow', answers: { eyes: ['sound'], verbal: ['words'], motor: ['obeys'] } },
  ],
  ['Procedures', 'procedure', { action: 'performed', name: 'Eye care' }],
  ['Procedures', 'procedure', { action: 'placed', ...line, note: '4 Fr' }],
  ['Procedures', 'procedure', { action: 'removed', placementId: placement.id, ...line }],
])(
  'a correction from %s starts with all that the record said, and keeps its time: %s %j',
  async (tab, kind, body) => {
    const record = mine(kind, body);
    const app = await openRecord(tab, record, [placement]);
    await press('Correct');
    await press('Save');
    await press('Typing mistake', 'radio');
    await press('Save correction');
    const correction = { of: record.id, reason: 'Typing mistake', enteredInError: false };
    await waitFor(() =>
      expect(app.sent(kind)).toEqual([
        expect.objectContaining({ body, correction, occurredAt: record.occurredAt }),
      ]),
    );
  },
);

test('nothing is withdrawn without a reason', async () => {
  const app = await openRecord('Vitals/I&O', mine('vitals', { heartRate: 70 }));
  await press('Entered in error');
  await press('Mark as entered in error');
  expect(await screen.findByText('Required')).toBeOnTheScreen();
  expect(app.sent('vitals')).toEqual([]);
});

test.each([
  [/Only the person who charted/, aRecord('vitals', { heartRate: 70 }, { patientId: patient.id })],
  [/After 24 hours only a charge nurse/, mine('vitals', { heartRate: 70 }, 25)],
])('a closed record says why: %s', async (why, record) => {
  await openRecord('Vitals/I&O', record);
  expect(await screen.findByText(why)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Correct|Entered in error|addendum/ })).toBeNull();
});

describe("a charge nurse's addendum", () => {
  const record = aRecord('vitals', { heartRate: 70 }, { patientId: patient.id });

  async function startAddendum() {
    const app = await openRecord('Vitals/I&O', record, [], 'charge');
    await press('Add an addendum');
    return app;
  }

  test('is a fact of its own that names the record', async () => {
    const app = await startAddendum();
    await fireEvent.changeText(screen.getByLabelText('Addendum'), 'Taken after a walk');
    await press('Save addendum');
    await waitFor(() =>
      expect(app.sent('addendum')).toMatchObject([
        {
          patientId: patient.id,
          correction: null,
          body: { recordId: record.id, note: 'Taken after a walk' },
        },
      ]),
    );
  });

  test('needs a note', async () => {
    await startAddendum();
    await press('Save addendum');
    expect(await screen.findByText('Required')).toBeOnTheScreen();
  });

  test('keeps its text when the sheet is closed', async () => {
    await startAddendum();
    await fireEvent.changeText(screen.getByLabelText('Addendum'), 'Taken after');
    for (const name of ['Close', 'Add an addendum']) await press(name);
    expect(screen.getByLabelText('Addendum')).toHaveDisplayValue('Taken after');
  });
});
