import { addDays } from '@bedside/clinical/time';
import { submitLicence } from '@bedside/contract/licence';
import { fireEvent, screen } from '@testing-library/react-native';
import { aChart, openApp, problem, reply } from '../../../../../test/screens/app';
import { NOW, sampleFacility } from '../../../../../test/support/samples.ts';

function openAppWithLicence(role, daysLeft: number, charts = []) {
  const facility = { ...sampleFacility, licenseExpires: addDays(NOW.slice(0, 10), daysLeft) };
  return openApp({ role, charts, workingSet: { facility } });
}

test('an expired licence replaces the patient list with the block screen', async () => {
  const chart = aChart();
  await openAppWithLicence('nurse', -1, [chart]);
  expect(screen.getByText('Facility licence inactive')).toBeOnTheScreen();
  expect(screen.queryByText(chart.patient.name)).toBeNull();
});

test('a wristband scanned on the block screen opens no chart', async () => {
  const chart = aChart();
  const app = await openAppWithLicence('nurse', -1, [chart]);
  await app.scan(chart.patient.wristbandCode);
  expect(screen.queryByText('Band scanned', { includeHiddenElements: true })).toBeNull();
});

test('an administrator sees why a key was rejected, and keeps the typed key', async () => {
  reply(submitLicence, () => problem('invalid', 'This licence has already ended.'));
  await openAppWithLicence('admin', -1);
  await fireEvent.changeText(screen.getByLabelText('Licence key'), 'old-key');
  await fireEvent.press(screen.getByRole('button', { name: 'Renew licence' }));
  expect(await screen.findByText('This licence has already ended.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('old-key')).toBeOnTheScreen();
});

test.each(['admin', 'charge'])('the %s role is warned 30 days before the expiry', async (role) => {
  await openAppWithLicence(role, 30);
  expect(await screen.findByText('The licence ends in 30 days')).toBeOnTheScreen();
});
