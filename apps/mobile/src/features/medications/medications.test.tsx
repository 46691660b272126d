import { addHours, addMinutes } from '@bedside/clinical/time';
import { claimDose } from '@bedside/contract/medications';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { aChart, colleague, neverRespond, openApp, reply } from '../../../../../test/screens/app';
import { advanceTimers, freezeTimers } from '../../../../../test/screens/device';
import { aDose, asNeeded, doseOf, ofDrug, packOf } from '../../../../../test/support/doses.ts';
import { aProduct } from '../../../../../test/support/drugs.ts';
import { anOrder, aPhase } from '../../../../../test/support/orders.ts';
import { aPatient, aRecord, NOW } from '../../../../../test/support/samples.ts';

const patient = aPatient();
const otherPatient = aPatient({ name: 'Brooks, Walter' });
const ordered = (overrides = {}) => anOrder({ patientId: patient.id, ...overrides });
const metoprolol = ordered();

const button = (name) => screen.getByRole('button', { name });
const tap = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const choose = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const expectSent = (app, kind, facts) => waitFor(() => expect(app.sent(kind)).toMatchObject(facts));

/** Scans the band and then each code. `news` is what the answer to a claim has changed in the chart. */
async function atBedside(given, codes, { news = {}, others = [] } = {}) {
  const chart = aChart(patient, { orders: [metoprolol], ...given });
  const app = await openApp({ charts: [chart, ...others] });
  reply(claimDose, () => ({ ...chart, readAt: addMinutes(NOW, 0.01), ...news }));
  for (const code of [patient.wristbandCode, ...codes]) await app.scan(code);
  return app;
}

test('a routine dose is a band, a pack and one tap', async () => {
  const app = await atBedside({}, [packOf(metoprolol)]);
  expect(screen.getAllByLabelText(/^Right \w+: passed$/)).toHaveLength(7);
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
  await tap('Confirm');
  await expectSent(app, 'dose', [
    { band: { code: patient.wristbandCode }, body: { doseGiven: '25', route: 'oral' } },
  ]);
  expect(await screen.findByText('No scheduled dose is due now.')).toBeOnTheScreen();
});

test('half a tablet sounds different, and instructions stand beside the latest vitals', async () => {
  const order = ordered({ dosing: doseOf('12.5 mg'), instructions: 'Hold if pulse under 60' });
  await atBedside({ orders: [order], records: [aRecord('vitals', { heartRate: 56 })] }, [packOf(order)]);
  expect(screen.getByLabelText(order.drugName)).toHaveTextContent(
    /Give ½ tablet.*Hold if pulse under 60.*Pulse 56/,
  );
  expect(notificationAsync).toHaveBeenLastCalledWith('warning');
});

test('a dose by weight shows its arithmetic and the volume to draw up', async () => {
  const dosing = doseOf('5 mg', 'per-kilogram');
  const order = ordered(
    ofDrug('gentamicin 40 mg/mL 20 mL vial', '5 mg', { dosing, routes: ['intravenous'] }),
  );
  await atBedside({ orders: [order], records: [aRecord('vitals', { weight: 72.4 })] }, [packOf(order)]);
  expect(screen.getByLabelText(order.drugName)).toHaveTextContent(/× 72.4 kg = 362 mg.*Draw up 9.05 mL/);
});

test('a range order takes the chosen dose and shows its volume', async () => {
  const order = ordered(ofDrug('morphine 4 mg/mL 1 mL vial', '1-3 mg', { routes: ['intravenous'] }));
  await atBedside({ orders: [order] }, [packOf(order)]);
  await fireEvent.changeText(screen.getByLabelText('Dose'), '2');
  expect(screen.getByText('Draw up 0.5 mL')).toBeOnTheScreen();
});

test("a wrong drug, another patient's label and a misread code are each stopped and audited", async () => {
  const succinate = aProduct('metoprolol succinate ER 25 mg tablet');
  const others = [aChart(aPatient(), { orders: [anOrder({ labelCodes: ['RX-2002'] })] })];
  const app = await atBedside({ products: [succinate] }, [], { others });
  for (const [code, title] of [
    [succinate.barcodes[0], 'Wrong drug'],
    ['0100312345678907', 'Could not read, scan again'],
    ['RX-2002', "Another patient's medication"],
  ]) {
    await app.scan(code);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    await tap('Go back');
  }
  expect(button('Confirm')).toBeDisabled();
  await expectSent(
    app,
    'mismatch',
    ['other-drug', 'unreadable', 'other-patient'].map((cause) => ({ body: { cause } })),
  );
});

test("a code that may be a stranger's band asks for the patient's own again", async () => {
  const app = await atBedside({}, [packOf(metoprolol), 'BAND-OF-ANOTHER-UNIT']);
  await tap('Go back');
  expect(button('Confirm')).toBeDisabled();
  await app.scan(patient.wristbandCode);
  expect(button('Confirm')).toBeEnabled();
});

test('dose and route stay editable, a comma is never guessed at, and neither passes unless ordered', async () => {
  await atBedside({}, [packOf(metoprolol)]);
  await tap(/^metoprolol/);
  for (const [typed, error] of [
    ['2,5', /no commas/],
    ['250', 'Wrong dose · Ordered: 25 mg'],
  ]) {
    await fireEvent.changeText(screen.getByLabelText('Dose'), typed);
    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(button('Confirm')).toBeDisabled();
  }
  await fireEvent.changeText(screen.getByLabelText('Dose'), '25.0');
  expect(button('Confirm')).toBeEnabled();
  await choose('Another route');
  await choose('IV');
  expect(screen.getByLabelText('Right route: failed')).toBeOnTheScreen();
  expect(button('Confirm')).toBeDisabled();
});

test('a discharge while the pass is open turns Confirm off and says why', async () => {
  await atBedside({}, [packOf(metoprolol)], { news: { patient: { ...patient, dischargedAt: NOW } } });
  expect(await screen.findByText(/No more doses can be given/)).toBeOnTheScreen();
  expect(button('Confirm')).toBeDisabled();
  await waitFor(() => expect(notificationAsync).toHaveBeenLastCalledWith('error'));
});

test('a dose whose order is halved after the scan must be scanned again', async () => {
  const halved = { ...metoprolol, version: 2, phases: [aPhase({ dosing: doseOf('12.5 mg') })] };
  const app = await atBedside({}, [packOf(metoprolol)], { news: { orders: [halved] } });
  expect(await screen.findByText(/It changed after you scanned/)).toBeOnTheScreen();
  expect(button('Confirm')).toBeDisabled();
  await app.scan(packOf(metoprolol));
  await tap('Confirm');
  await expectSent(app, 'dose', [{ body: { orderVersion: 2, doseGiven: '12.5', packs: [{}] } }]);
});

test('a lapsed claim says that its outcome is unknown, and taking it over needs a reason', async () => {
  const times = { claimedAt: addMinutes(NOW, -58), lapsesAt: addMinutes(NOW, -53) };
  const claim = {
    orderId: metoprolol.id,
    dueAt: NOW,
    userId: colleague.id,
    userName: 'Ben Castillo',
    ...times,
  };
  await atBedside({ doseClaims: [claim] }, [packOf(metoprolol)]);
  expect(screen.getByText('Started by Ben Castillo at 09:02, outcome unknown.')).toBeOnTheScreen();
  expect(button('Confirm')).toBeDisabled();
  await choose('They say it was not given');
  expect(button('Confirm')).toBeEnabled();
});

describe('with the hospital lost two hours ago', () => {
  const cutOff = { ...patient, externalId: 'p1', hospitalReadAt: addHours(NOW, -2) };

  test('a dose is blocked as stale, naming the hospital link', async () => {
    await atBedside({ patient: cutOff }, [packOf(metoprolol)]);
    expect(screen.getByText(/^The hospital link has not read/)).toBeOnTheScreen();
    expect(button('Confirm')).toBeDisabled();
  });

  test("downtime lets it be given, with the orders' age on the screen", async () => {
    await atBedside({ patient: { ...cutOff, downtimeSince: NOW } }, [packOf(metoprolol)]);
    expect(screen.getByText('Downtime: orders are from 08:00 (2 h ago)')).toBeOnTheScreen();
    expect(button('Confirm')).toBeEnabled();
  });
});

test('a second order for the same ingredient on one pass needs a reason', async () => {
  const succinate = ordered(ofDrug('metoprolol succinate ER 50 mg tablet', '50 mg'));
  await atBedside({ orders: [metoprolol, succinate] }, [packOf(metoprolol), packOf(succinate)]);
  expect(screen.getByLabelText(succinate.drugName)).toHaveTextContent(
    /metoprolol tartrate.*is also on this pass/,
  );
  expect(button(/^Confirm/)).toBeDisabled();
});

test('a pack that fits two orders asks which', async () => {
  const prn = ordered({ schedule: asNeeded({ indication: 'palpitations' }) });
  const app = await atBedside({ orders: [metoprolol, prn] }, [packOf(prn)]);
  await tap(/palpitations/);
  await choose('palpitations');
  await tap('Confirm');
  await expectSent(app, 'dose', [{ body: { orderId: prn.id, dueAt: null, indication: 'palpitations' } }]);
});

describe('a pack scanned before the band', () => {
  const WARNING = /^That is .*\. Scan the wristband first\.$/;

  test('on the chart opens no pass', async () => {
    const app = await openApp({ charts: [aChart(patient, { orders: [metoprolol] })] });
    await tap(new RegExp(patient.name));
    await app.scan(packOf(metoprolol));
    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  test('on the pass adds no dose', async () => {
    const app = await openApp({ charts: [aChart(patient, { orders: [metoprolol] })] });
    for (const name of [new RegExp(patient.name), 'Start med pass']) await tap(name);
    await app.scan(packOf(metoprolol));
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^Right drug/)).toEqual([]);
  });
});

test("opening another patient's chart ends the band scan", async () => {
  const app = await atBedside({}, [], { others: [aChart(otherPatient)] });
  for (const name of ['Back', new RegExp(otherPatient.name), 'Back']) await tap(name);
  await app.scan(packOf(metoprolol));
  expect(screen.getByText(/Scan the wristband first/)).toBeOnTheScreen();
});

test.each([
  ['a staff badge', colleague.badge],
  ['a milk label', 'BM-0123456789AB'],
])('%s on the pass is a warning and not a stop', async (description, code) => {
  await atBedside({}, [packOf(metoprolol), code]);
  expect(await screen.findByText(`That is ${description}. Scan a medication.`)).toBeOnTheScreen();
  expect(button('Confirm')).toBeEnabled();
});

test('a pack scanned behind a stop is not added to the pass', async () => {
  const app = await atBedside({}, ['0100312345678907']);
  await screen.findByRole('button', { name: 'Go back' });
  await app.scan(packOf(metoprolol));
  await tap('Go back');
  expect(button('Confirm')).toBeDisabled();
});

describe('while the claim of a dose is unanswered', () => {
  async function confirmUnclaimedDose() {
    const order = ordered();
    const app = await atBedside({ orders: [order] }, [], { others: [aChart(otherPatient)] });
    reply(claimDose, neverRespond);
    freezeTimers();
    await app.scan(packOf(order));
    await fireEvent.press(button('Confirm'));
    return { app, order };
  }

  test('Confirm waits for 2 seconds, and then charts the dose as unchecked', async () => {
    await confirmUnclaimedDose();
    await advanceTimers(1999);
    expect(screen.queryByText('Offline: not checked with other nurses')).toBeNull();
    expect(button('Confirm')).toBeOnTheScreen();
    await advanceTimers(1);
    expect(screen.getByText('Offline: not checked with other nurses')).toBeOnTheScreen();
  });

  test('a pack scanned after Confirm is ignored', async () => {
    const { app, order } = await confirmUnclaimedDose();
    await app.scan(packOf(order));
    expect(screen.getByText('Scan ignored. The doses are being charted.')).toBeOnTheScreen();
  });

  test("another patient's band scanned after Confirm cancels the charting", async () => {
    const { app } = await confirmUnclaimedDose();
    await app.scan(otherPatient.wristbandCode);
    await advanceTimers(2000);
    await tap('Go back');
    expect(button('Confirm')).toBeDisabled();
  });
});

test('Confirm charts no dose of a pass if the answer to a claim puts one order on hold', async () => {
  const amlodipine = ordered(ofDrug('amlodipine 5 mg tablet', '5 mg'));
  const app = await atBedside({ orders: [metoprolol, amlodipine] }, [packOf(metoprolol)]);
  const claim = Promise.withResolvers();
  reply(claimDose, () => claim.promise);
  freezeTimers();
  await app.scan(packOf(amlodipine));
  await fireEvent.press(button('Confirm 2 doses'));
  jest.useRealTimers();
  const orders = [metoprolol, { ...amlodipine, status: 'on-hold' }];
  claim.resolve(aChart(patient, { orders, readAt: addMinutes(NOW, 0.02) }));
  await screen.findAllByText(/Order on hold/);
  expect(button('Confirm 2 doses')).toBeDisabled();
});

describe('a witness', () => {
  const warfarin = ordered(ofDrug('warfarin 5 mg tablet', '5 mg', { highAlert: true }));

  async function askForWitness() {
    const app = await atBedside({ orders: [warfarin] }, [packOf(warfarin)]);
    await tap('Get a witness');
    return app;
  }

  test('cannot type a badge', async () => {
    const app = await askForWitness();
    await app.typeCode(colleague.badge);
    expect(screen.getByText('That is not a staff badge')).toBeOnTheScreen();
  });

  test('with an unknown badge is audited without its code', async () => {
    const app = await askForWitness();
    await app.scan('STAFF-00000');
    await expectSent(app, 'mismatch', [{ body: { check: 'witness', scan: { code: 'withheld' } } }]);
  });
});

test('a sliding scale shows its arithmetic, and takes a site and a witness', async () => {
  const dosing = {
    kind: 'sliding-scale',
    unit: 'units',
    steps: [{ fromGlucose: 200, dose: '4' }],
    toGlucose: null,
  };
  const order = ordered(
    ofDrug('insulin lispro 100 units/mL 3 mL vial', '', { dosing, routes: ['subcutaneous'] }),
  );
  const app = await atBedside({ orders: [order], records: [aRecord('vitals', { glucose: 212 })] }, [
    packOf(order),
  ]);
  expect(screen.getByLabelText(order.drugName)).toHaveTextContent(
    /Glucose 212 mg\/dL at 10:00: 4 unitsGive 4 units/,
  );
  await choose('Left abdomen');
  await tap('Get a witness');
  await app.scan(colleague.badge);
  await tap('Confirm');
  await expectSent(app, 'dose', [
    { body: { doseGiven: '4', site: 'Left abdomen', witness: { userId: colleague.id } } },
  ]);
});

test("the last patch's removal is recorded from the pass, before the next", async () => {
  const yesterday = addHours(NOW, -24);
  const order = ordered(
    ofDrug('nicotine 21 mg/24 hr patch', '1 patch', {
      routes: ['transdermal'],
      startsAt: yesterday,
      firstSeenAt: yesterday,
    }),
  );
  const records = [aDose(order, { now: yesterday }, { site: 'Left arm' })];
  const app = await atBedside({ orders: [order], records }, [packOf(order)]);
  await choose('Right arm');
  expect(button('Confirm')).toBeDisabled();
  for (const name of ['Record its removal', 'Save', 'Confirm']) await tap(name);
  await expectSent(app, 'dose', [{ body: { course: 'patch', site: 'Right arm' } }]);
  expect(app.sent('patch-removal')).toHaveLength(1);
});

test('with storage full, Confirm says so and the dose stays on the pass', async () => {
  const app = await atBedside({}, [packOf(metoprolol)]);
  await expectSent(app, 'identification', [{}]);
  app.disk.isFull = true;
  await tap('Confirm');
  expect(await screen.findByText(/Not saved/)).toBeOnTheScreen();
  expect(app.sent('dose')).toEqual([]);
  app.disk.isFull = false;
  await tap('Confirm');
  await expectSent(app, 'dose', [{}]);
});

test('"Dose missing" starts a message about the order', async () => {
  await atBedside({}, []);
  await tap(/^metoprolol/);
  await tap('Dose missing');
  expect(
    await screen.findByDisplayValue('Dose missing: metoprolol tartrate 25 mg tablet, due 10:00.'),
  ).toBeOnTheScreen();
});

describe('with more doses due than fit in the window', () => {
  const scheduled = Array.from({ length: 20 }, (_, index) => ordered({ drugName: `Drug ${index}` }));
  const scrollDown = () =>
    fireEvent.scroll(screen.getByText('Drug 0'), { nativeEvent: { contentOffset: { y: 10 } } });

  test('the Meds tab mounts the last doses and the other orders at the first scroll', async () => {
    await atBedside({ orders: [...scheduled, ordered({ drugName: 'Last', schedule: asNeeded() })] }, []);
    expect(screen.queryByText('Drug 19')).not.toBeOnTheScreen();
    await scrollDown();
    expect(screen.getByText('Drug 19')).toBeOnTheScreen();
    expect(screen.getByText('Last')).toBeOnTheScreen();
  });

  test('the pass mounts the last doses at the first scroll', async () => {
    await atBedside({ orders: scheduled }, []);
    await tap('Start med pass');
    expect(screen.queryByText('Drug 19')).not.toBeOnTheScreen();
    await scrollDown();
    expect(screen.getByText('Drug 19')).toBeOnTheScreen();
  });
});
