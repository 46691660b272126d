import { getPatientVersion } from '@bedside/clinical/admissions';
import { admitPatient, editPatient } from '@bedside/contract/admissions';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { aChart, json, openApp, problem, reply } from '../../../../../test/screens/app';
import { sampleFacility } from '../../../../../test/support/samples.ts';

const pressText = async (text: string) => fireEvent.press(await screen.findByText(text));
const fillField = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function openAdmission(workingSet = {}) {
  const app = await openApp({ role: 'charge', workingSet });
  await pressText('More');
  await pressText('Admit a patient');
  return app;
}

test("a newborn is admitted with today's date and the scanned band", async () => {
  const handleRequest = jest.fn(() => problem('conflict', 'Already admitted.'));
  reply(admitPatient, handleRequest);
  const app = await openAdmission();
  await fillField('Name', 'Rivera, Baby Girl');
  await fillField('MRN', 'B200');
  await fillField('Room', '201');
  await app.scan(']C0BAND-77');
  for (const text of ['Born today', 'Female', 'Not assessed', 'Admit']) await pressText(text);
  await waitFor(() =>
    expect(handleRequest.mock.calls).toMatchObject([
      [{ bandCode: 'BAND-77', details: { birthDate: '2027-02-09' } }],
    ]),
  );
});

test('a duplicate MRN is an error beside its field, until the MRN is changed', async () => {
  const message = 'Another patient has this MRN.';
  reply(admitPatient, () => json({ code: 'conflict', message, field: 'details.mrn' }, 409));
  await openAdmission();
  await fillField('Name', 'Rivera, Baby Girl');
  await fillField('MRN', 'B200');
  await fillField('Room', '201');
  for (const text of ['Born today', 'Female', 'Not assessed', 'Admit']) await pressText(text);
  const error = await screen.findByText(message);
  expect(within(error.parent).getByLabelText('MRN')).toBeOnTheScreen();

  await fillField('MRN', 'B201');
  await waitFor(() => expect(screen.queryByText(message)).toBeNull());
});

test('an ambiguous birth date is an error beside its field', async () => {
  await openAdmission();
  await fillField('Birth date', '03/07/1948');
  await pressText('Admit');
  expect(await screen.findByText('Type year, month and day, such as 19480307')).toBeOnTheScreen();
});

test('with a hospital link and no downtime there is no form', async () => {
  await openAdmission({ facility: { ...sampleFacility, hasHospitalLink: true } });
  expect(await screen.findByText('Patients come from the hospital')).toBeOnTheScreen();
});

test('an edit is sent with the version that the form was opened on', async () => {
  const chart = aChart();
  const handleRequest = jest.fn(() => ({}));
  reply(editPatient, handleRequest);
  await openApp({ role: 'charge', charts: [chart] });
  await pressText(chart.patient.name);
  await fireEvent.press(await screen.findByLabelText('More for this patient'));
  await pressText('Edit details');
  await fillField('Name', 'Rivera, Anna');
  await pressText('Save details');
  await waitFor(() =>
    expect(handleRequest.mock.calls).toMatchObject([
      [
        {
          version: getPatientVersion(chart.patient),
          details: { name: 'Rivera, Anna', mrn: chart.patient.mrn },
        },
      ],
    ]),
  );
});
