import { addMinutes } from '@bedside/clinical/time';
import {
  addPatientByBand,
  declareDowntime,
  getLinkStatus,
  getUnitLinks,
  saveLink,
} from '@bedside/contract/hospital-link';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aChart, openApp, problem, reply } from '../../../../../test/screens/app';
import { NOW, sampleFacility, sampleUnit } from '../../../../../test/support/samples.ts';

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

function openLinkedApp(role, state, charts = []) {
  const unit = {
    unitId: sampleUnit.id,
    name: sampleUnit.name,
    downSince: null,
    downtimeSince: null,
    addsByBand: true,
  };
  reply(getUnitLinks, () => ({ units: [{ ...unit, ...state }] }));
  const workingSet = {
    facility: { ...sampleFacility, hasHospitalLink: true },
    census: [],
    charts: [],
    assignedPatientIds: [],
  };
  return openApp({ role, charts, workingSet });
}

test('a nurse hears that the link is down, but cannot declare downtime', async () => {
  await openLinkedApp('nurse', { downSince: addMinutes(NOW, -20) });
  expect(await screen.findByText('Hospital link down since 09:40')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Declare downtime' })).toBeNull();
});

test('an outage of a few seconds troubles nobody', async () => {
  await openLinkedApp('nurse', { downSince: NOW });
  await screen.findByText('Add a patient');
  expect(screen.queryByText(/Hospital link down/)).toBeNull();
});

test('downtime needs a reason', async () => {
  const declared = jest.fn(() => ({}));
  reply(declareDowntime, declared);
  await openLinkedApp('charge', { downSince: addMinutes(NOW, -20) });
  await press('Declare downtime');
  await press('Declare downtime');
  expect(await screen.findByText('Required')).toBeOnTheScreen();
  await press('Unplanned outage', 'radio');
  await press('Declare downtime');
  await waitFor(() =>
    expect(declared.mock.calls).toEqual([[{ unitId: sampleUnit.id, reason: 'Unplanned outage' }]]),
  );
});

test('a band that the hospital does not know says so, and the next one opens its chart', async () => {
  const chart = aChart();
  reply(addPatientByBand, ({ scan }) =>
    scan.code === 'KNOWN' ? { patientId: chart.patient.id } : problem('not-found', 'No such wristband.'),
  );
  const app = await openLinkedApp('nurse', {}, [chart]);
  await press('Add a patient');
  await app.scan('UNKNOWN');
  expect(await screen.findByText('No such wristband.')).toBeOnTheScreen();
  await app.scan('KNOWN');
  expect(await screen.findByText(chart.patient.name)).toBeOnTheScreen();
});

test('settings that are wrong are pointed out, and stay in the form when the server refuses them', async () => {
  reply(getLinkStatus, () => ({ link: null }));
  const saved = jest.fn(() => problem('conflict', 'Someone else has just changed the link.'));
  reply(saveLink, saved);
  await openApp({ role: 'admin' });
  await press(/More/, 'tab');
  for (const button of ['Hospital link', 'Set up the link']) await press(button);
  await fireEvent.changeText(await screen.findByLabelText('FHIR address'), 'ehr.example');
  await press('No sign-in', 'radio');
  await press('Save');
  expect(await screen.findByText(/Enter a full address/)).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('FHIR address'), 'https://ehr.example');
  await press('Save');
  await waitFor(() => expect(saved).toHaveBeenCalledTimes(1));
  expect(screen.getByLabelText('FHIR address')).toHaveDisplayValue('https://ehr.example');
});
