import { getFacilitySettings, getUnitSettings } from '@bedside/contract/facility';
import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, reply } from '../../../../../test/screens/app';
import { sampleFacility } from '../../../../../test/support/samples.ts';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test.each([
  ['Night shift starts', '0600', /must start later in the day/],
  ['Twice daily', '0900', /Type 2 times/],
  ['Twice daily', '0900, 2500', /Use 24-hour times/],
  ['Twice daily', '0900, 0900', /List different times/],
])('"%s" rejects %s with an error beside the field', async (label, text, expectedError) => {
  reply(getFacilitySettings, () => ({ ...sampleFacility, timeZone: sampleFacility.zone.name, version: 1 }));
  await openApp({ role: 'admin' });
  await pressButton(/^Name and times/);
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton('Save');
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('a facility without units is prompted to add one', async () => {
  reply(getUnitSettings, () => ({ units: [] }));
  await openApp({ role: 'admin', workingSet: { units: [] } });
  await pressButton('Add the first unit');
  expect(await screen.findByLabelText('Unit name')).toBeOnTheScreen();
});
