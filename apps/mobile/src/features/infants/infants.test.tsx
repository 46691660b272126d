import { addMinutes } from '@bedside/clinical/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aChart, me, openApp } from '../../../../../test/screens/app';
import { resumeAfterMinutes } from '../../../../../test/screens/device';
import { eventOf, feedingFrom, labelOf, someMilk } from '../../../../../test/support/infants.ts';
import { aPatient, aRecord, NOW } from '../../../../../test/support/samples.ts';
import { ServerClock } from '../../sync/server-clock';

const mother = aPatient({ name: 'Osei, Maya' });
const baby = aPatient({
  name: 'Osei, Baby Boy',
  birthDate: '2027-02-07',
  isInfant: true,
  motherId: mother.id,
});

async function press(...labels) {
  for (const words of labels) await fireEvent.press((await screen.findAllByText(words)).at(-1));
}

/** The mother is on no list of this nurse's. */
async function atTheCot(milk, records = []) {
  const milkRecords = [aRecord('milk-label', milk, { patientId: mother.id }), ...records];
  const relatives = [{ ...mother, relation: 'mother' }];
  const app = await openApp({ charts: [aChart(baby, { relatives, milkRecords, records })] });
  await app.scan(baby.wristbandCode);
  await press('Infant Care');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('a mother on another unit pairs, and the match is withdrawn when a stranger is scanned', async () => {
  const app = await atTheCot(someMilk(mother.id));
  await press('Check pairing');
  await app.scan(mother.wristbandCode);
  expect(screen.getByText('Mother and baby match')).toBeOnTheScreen();
  await app.scan('BAND-OF-A-STRANGER');
  expect(screen.getByText('Wrong mother')).toBeOnTheScreen();
  await press('Go back');
  expect(screen.getByText("Scan the mother's band")).toBeOnTheScreen();
});

describe('the pairing check', () => {
  async function openPairing() {
    const app = await atTheCot(someMilk(mother.id));
    await press('Check pairing');
    return app;
  }

  test('warns of a staff badge', async () => {
    await (await openPairing()).scan(me.badge);
    expect(screen.getByText(/^That is a staff badge/)).toBeOnTheScreen();
  });

  test('stops an unknown code that has the shape of a drug code', async () => {
    await (await openPairing()).scan('312345678906');
    expect(screen.getByText('Wrong mother')).toBeOnTheScreen();
  });

  test("asks for the mother's band again 5 minutes after its scan", async () => {
    const app = await openPairing();
    await app.scan(mother.wristbandCode);
    await resumeAfterMinutes(5);
    await app.scan(baby.wristbandCode);
    expect(screen.getByText("Scan the mother's band")).toBeOnTheScreen();
  });
});

test('a staff badge scanned in place of milk is a warning and not a stop', async () => {
  const milk = someMilk(mother.id);
  const app = await atTheCot(milk);
  await app.scan(labelOf(milk).code);
  await screen.findByLabelText('Volume fed');
  await app.scan(me.badge);
  expect(screen.getByText(/^That is a staff badge/)).toBeOnTheScreen();
});

test('frozen milk is fed only once its thaw is recorded', async () => {
  const milk = someMilk(mother.id, { storage: 'frozen' });
  await (await atTheCot(milk)).scan(labelOf(milk).code);
  expect(await screen.findByText('Still frozen')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record feeding' })).toBeDisabled();
  await press(/60 mL left/, 'Thaw', 'Confirm');
  await screen.findByText('Milk label');
  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await press('Feed this milk');
  expect(await screen.findByText('Right milk for this baby')).toBeOnTheScreen();
});

async function scanMilkAndLetItExpire() {
  const minutesLeft = 4;
  const milk = someMilk(mother.id, { expressedAt: addMinutes(NOW, minutesLeft - 4 * 60) });
  const app = await atTheCot(milk);
  await app.scan(labelOf(milk).code);
  await fireEvent.changeText(await screen.findByLabelText('Volume fed'), '20');

  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + minutesLeft * 60_000);
  return { app, milk };
}

test('milk that expires after its scan can still be recorded as fed', async () => {
  const { app, milk } = await scanMilkAndLetItExpire();
  await app.scan(labelOf(milk).code);
  await press('Go back', 'Record feeding');
  await waitFor(() =>
    expect(app.sent('feeding')).toMatchObject([
      { body: { volumeMl: '20', checkedAt: expect.stringContaining('T15:0') } },
    ]),
  );
});

test('a wrong scan keeps the passed scan of milk that has since expired', async () => {
  const { app, milk } = await scanMilkAndLetItExpire();
  await app.scan(labelOf(someMilk(aPatient().id)).code);
  await press('Go back');
  expect(screen.getByText('The last scan was not accepted')).toBeOnTheScreen();
  await press('Record feeding');
  await waitFor(() =>
    expect(app.sent('feeding')).toMatchObject([{ body: { containerId: milk.containerId, volumeMl: '20' } }]),
  );
});

test("after another mother's milk is scanned, the screen no longer says that the milk is right", async () => {
  const milk = someMilk(mother.id);
  const app = await atTheCot(milk);
  await app.scan(labelOf(milk).code);
  await screen.findByText('Right milk for this baby');
  await app.scan(labelOf(someMilk(aPatient().id)).code);
  await press('Go back');
  expect(screen.queryByText('Right milk for this baby')).toBeNull();
});

test('a phone that cannot be sure of the time passes no milk', async () => {
  jest.spyOn(ServerClock.prototype, 'isVerified', 'get').mockReturnValue(false);
  const milk = someMilk(mother.id);
  await (await atTheCot(milk)).scan(labelOf(milk).code);
  expect(await screen.findByText('Expiry cannot be checked')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record feeding' })).toBeDisabled();
});

test('a warming cannot be withdrawn while the clock is unverified', async () => {
  jest.spyOn(ServerClock.prototype, 'isVerified', 'get').mockReturnValue(false);
  const milk = someMilk(mother.id);
  await atTheCot(milk, [aRecord('milk-event', eventOf(milk, 'warm'), { patientId: baby.id, userId: me.id })]);
  await press(/60 mL left/, 'Milk warmed');
  expect(await screen.findByText(/Connect to the network once to change this record/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Entered in error' })).toBeNull();
});

test('thawed milk needs its time thawed', async () => {
  await atTheCot(someMilk(mother.id));
  await press('Label milk', '15 min ago', 'Thawed');
  await fireEvent.changeText(screen.getByLabelText('Volume'), '30');
  await press('Make label');
  expect(await screen.findByText('Pick the time at which this milk was thawed')).toBeOnTheScreen();
});

test('a feeding that emptied its container can still have its volume corrected', async () => {
  const milk = someMilk(mother.id);
  const feeding = aRecord('feeding', feedingFrom(milk, '60'), { patientId: baby.id, userId: me.id });
  const app = await atTheCot(milk, [feeding]);
  await press('Expressed milk 60 mL', 'Correct');
  await fireEvent.changeText(await screen.findByLabelText('Volume fed'), '6');
  await press('Save correction', 'Typing mistake', 'Save correction');
  await waitFor(() =>
    expect(app.sent('feeding')).toMatchObject([
      { body: feedingFrom(milk, '6'), correction: { of: feeding.id } },
    ]),
  );
});

test('stored milk needs its time expressed, and its label can be corrected afterwards', async () => {
  const app = await atTheCot(someMilk(mother.id));
  await press('Label milk', 'Refrigerated');
  await fireEvent.changeText(screen.getByLabelText('Volume'), '300');
  await press('Make label');
  expect(await screen.findByText(/^Pick the time/)).toBeOnTheScreen();
  await press('15 min ago', 'Make label');
  await fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

  await press('Milk labelled: 300 mL', 'Correct');
  await fireEvent.changeText(await screen.findByLabelText('Volume'), '30');
  await press('Save correction', 'Typing mistake', 'Save correction');
  expect(await screen.findByText('Milk label')).toBeOnTheScreen();
  await waitFor(() => expect(app.sent('milk-label')).toHaveLength(2));
  const [first, second] = app.sent('milk-label');
  expect(second.body).toEqual({ ...first.body, volumeMl: '30' });
});
