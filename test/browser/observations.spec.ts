import { addHours } from '@bedside/clinical/time';
import { expect, test } from '../support/browser-test.ts';
import { NOW } from '../support/samples.ts';

async function startShift({ ward, openPhone }, who = {}) {
  const patient = await ward.admit(who);
  const phone = await openPhone('nurse');
  const charted = async (kind) =>
    (await ward.as('charge').chart(patient)).records
      .filter((record) => record.kind === kind)
      .map(({ body }) => body);
  return { patient, phone, charted };
}

async function openChartAt(tab, fixtures, who) {
  const shift = await startShift(fixtures, who);
  await shift.phone.openChart(shift.patient);
  await shift.phone.openTab(tab);
  return shift;
}

/** On the vitals keypad. A space is Next. */
async function press(phone, keys) {
  for (const key of keys) await phone.tap({ ' ': 'Next', '.': 'Decimal point' }[key] ?? key);
}

async function drink240(phone) {
  await phone.tap('Add I&O');
  await phone.choose('240');
  await phone.expectAccessible();
  await phone.tap('Save');
}

test('Acceptance 8: vitals with SpO2 85 are stored, and a high alert appears on the Alerts screen', async ({
  ward,
  openPhone,
}) => {
  const { phone, charted } = await openChartAt('Vitals/I&O', { ward, openPhone });
  await phone.tap('Add vitals');
  await phone.field('SpO2').click();
  await press(phone, '85');
  await phone.tap('Save');
  await expect.poll(() => charted('vitals')).toEqual([{ spo2: 85 }]);

  await phone.tap('Back');
  await phone.openTab('Alerts');
  await expect(phone.byRole('article').filter({ hasText: 'SpO2 85%' })).toContainText('High');
});

test('Acceptance 9: an I/O entry saved offline shows pending, and then sent after reconnecting', async ({
  ward,
  openPhone,
}) => {
  const { phone, charted } = await openChartAt('Vitals/I&O', { ward, openPhone });
  await phone.setOffline(true);
  await drink240(phone);
  await expect(phone.text('Offline – will send')).toBeVisible();
  await expect(phone.byRole('article', 'Intake 240 mL')).toContainText('Pending');
  expect(await charted('intake')).toEqual([]);
  await phone.expectAccessible();

  await phone.setOffline(false);
  await expect(phone.byRole('article', 'Intake 240 mL')).toContainText('Sent');
  expect(await charted('intake')).toEqual([{ route: 'oral', volumeMl: 240 }]);
});

test('the server stores a 240 mL intake and its reply is lost: after the retry the total is 240', async ({
  ward,
  openPhone,
}) => {
  const { phone, charted } = await openChartAt('Vitals/I&O', { ward, openPhone });
  let answered = 0;
  await phone.page.route('**/api/records', async (route) => {
    if (route.request().postDataJSON().fact.kind !== 'intake') return route.continue();
    const response = await route.fetch();
    return ++answered === 1 ? route.abort() : route.fulfill({ response });
  });
  await drink240(phone);
  await expect.poll(() => answered).toBe(2);
  await expect(phone.byRole('row', /This shift/).getByRole('cell')).toHaveText(['240', '0', '+240']);
  expect(await charted('intake')).toHaveLength(1);
});

test('a full set of vitals is one screen, one keypad and one Save', async ({ ward, openPhone }) => {
  const { phone, charted } = await openChartAt('Vitals/I&O', { ward, openPhone });
  const getTapCount = await phone.startTapCounter();
  await phone.tap('Add vitals');
  for (const corner of [phone.field('Pulse'), phone.field('Weight'), phone.button('Save')]) {
    await expect(corner).toBeInViewport({ ratio: 1 });
  }
  await phone.choose('°F');
  await phone.choose('On oxygen');
  await phone.choose('Alert');
  const keys = '96 118 76 18 97 98.6 2 0 110 70.5';
  await press(phone, keys);
  await phone.expectAccessible();
  await phone.tap('Save');
  expect(await getTapCount(), 'Add vitals, three choices and Save besides the keys').toBe(keys.length + 5);

  await expect
    .poll(() => charted('vitals'))
    .toEqual([
      {
        heartRate: 96,
        systolic: 118,
        diastolic: 76,
        respiratoryRate: 18,
        spo2: 97,
        temperature: 37,
        oxygen: 'oxygen',
        oxygenFlow: 2,
        consciousness: 'alert',
        pain: 0,
        glucose: 110,
        weight: 70.5,
      },
    ]);
  await expect(phone.byRole('region', 'NEWS2')).toContainText('NEWS2 3');
  await expect(phone.byRole('img', 'O2: 2')).toBeVisible();
  await expect(phone.byRole('region', 'Flowsheet')).toContainText('118/76');
  await phone.expectAccessible();
  await phone.tap(/^Alert limits/);
  await phone.expectAccessible();
  await phone.tap('Back');
  await phone.choose('Trends');
  await expect(phone.byRole('img', /^Pulse: .* 96$/)).toBeVisible();
  await expect(phone.text('Shaded: 50 to 120')).toBeVisible();
  await phone.expectAccessible();
});

test('a refused pulse that is real raises a critical alert at once, and is then charted', async ({
  ward,
  openPhone,
}) => {
  const { phone, charted } = await openChartAt('Vitals/I&O', { ward, openPhone });
  await ward.tokensOf('colleague');
  await phone.tap('Add vitals');
  await press(phone, '15 ');
  await expect(phone.text('Pulse: Must be from 20 to 250')).toBeVisible();
  await phone.tap('The reading is real: raise a critical alert');
  await expect(phone.text('Pulse: Must be from')).toBeHidden();
  await expect
    .poll(() => ward.db.selectFrom('alerts').select('priority').execute())
    .toEqual([{ priority: 'critical' }]);
  await phone.tap('Save');
  await expect.poll(() => charted('vitals')).toEqual([{ heartRate: 15, confirmedReal: true }]);
});

test('a dangerous reading offline says "Team not notified: call now" until it has been sent', async ({
  ward,
  openPhone,
}) => {
  const { phone } = await openChartAt('Vitals/I&O', { ward, openPhone }, { birthDate: '2027-02-07' });
  await phone.setOffline(true);
  await phone.tap('Add vitals');
  await press(phone, '55');
  await phone.tap('Save');
  await expect(phone.byRole('dialog', 'Team not notified: call now')).toContainText('Pulse 55/min');
  await phone.tap('Understood');
  await expect(phone.text('Team not notified: call now')).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.text('Team not notified: call now')).toBeHidden();
});

test('a routine round is three taps from My Patients, and rounds pause off the unit', async ({
  ward,
  openPhone,
}) => {
  const { patient, phone, charted } = await startShift(
    { ward, openPhone },
    { admittedAt: addHours(NOW, -1.1) },
  );
  const getTapCount = await phone.startTapCounter();
  await phone.openChart(patient);
  await expect(phone.byRole('tab', 'Rounding'), 'No swipe is needed').toBeInViewport({ ratio: 0.5 });
  await phone.openTab('Rounding');
  await expect(phone.text(/Round was due \d+ min ago/)).toBeVisible();
  await phone.tap('Chart routine round');
  await expect(phone.text(/Next round in (59 min|1 h)/)).toBeVisible();
  await expect(phone.button('Round charted')).toBeDisabled();
  await expect.poll(() => charted('rounding')).toHaveLength(1);
  expect(await getTapCount()).toBe(3);
  await phone.expectAccessible();

  await phone.tap('Off the unit');
  await phone.choose('Imaging');
  await phone.expectAccessible();
  await phone.tap('Save');
  await expect(phone.text('Rounds are paused')).toBeVisible();
  await phone.tap('Back on the unit');
  await expect(phone.text(/Next round in/)).toBeVisible();
});

test('a scored form shows its total, and a line shows its days in place until it is removed', async ({
  ward,
  openPhone,
}) => {
  const { phone } = await openChartAt('Assessments', { ward, openPhone });
  await phone.expectAccessible();
  await phone.tap(/Glasgow/);
  for (const choice of ['To sound · 3', 'Confused · 4', 'Obeys commands · 6']) await phone.choose(choice);
  await phone.expectAccessible();
  await phone.tap('Save');
  await expect(phone.byRole('article', 'Glasgow Coma Scale: 13, mild impairment')).toContainText('Sent');

  await phone.openTab('Procedures');
  await phone.tap('Place a line');
  await phone.choose('Urinary catheter');
  await phone.field('Site and size').fill('14 Fr');
  await phone.expectAccessible();
  await phone.choose('Pick a time');
  for (const button of ['Day before', 'Day before', 'Use this time', 'Save']) await phone.tap(button);
  await expect(phone.byRole('group', 'Urinary catheter')).toContainText('2 days in place');
  await phone.expectAccessible();
  await phone.tap('Remove Urinary catheter, 14 Fr');
  await phone.tap('Save');
  await expect(phone.byRole('article', 'Urinary catheter removed')).toContainText('Sent');
  await expect(phone.text('No line, drain or catheter')).toBeVisible();
});
