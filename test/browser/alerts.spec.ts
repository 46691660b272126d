import { addMinutes } from '@bedside/clinical/time';
import { getAlerts } from '@bedside/contract/alerts';
import { registerDevice } from '@bedside/contract/push';
import { GATEWAY_CREDENTIAL, startPushGateway } from '../stand-ins/push-gateway.ts';
import { expect, test } from '../support/browser-test.ts';

/** Notes each sound that the page plays from now on, and returns how to list them. */
async function listenTo({ page }) {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.played = [];
    HTMLMediaElement.prototype.play = function () {
      window.played.push(this.src);
      return play.call(this);
    };
  });
  return () => page.evaluate(() => window.played.join(' '));
}

test('Acceptance 11: a critical alert that nobody acknowledges escalates to the charge nurse', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const [nurse, charge] = [await openPhone('nurse'), await openPhone('charge')];
  const [nurseHeard, chargeHeard] = [await listenTo(nurse), await listenTo(charge)];
  await charge.openTab('Alerts');
  await expect(charge.text('No active alerts')).toBeVisible();

  await ward.as('colleague').record(patient, 'vitals', { spo2: 75 });
  await expect(nurse.text(/Critical: SpO. 75%/)).toBeVisible();
  await expect.poll(nurseHeard).toContain('alert_critical');
  await expect(charge.byRole('article')).toContainText('Not acknowledged');
  expect(await chargeHeard()).toBe('');

  ward.clock.advanceMinutes(5);
  await expect(charge.byRole('article')).toContainText(/Escalated 10:0\d · charge nurse notified/);
  await expect.poll(chargeHeard).toContain('alert_critical');
  expect((await ward.as('charge').call(getAlerts, {})).alerts).toMatchObject([{ state: 'escalated' }]);
  await charge.expectAccessible();

  await charge.tap('Acknowledge');
  await nurse.openTab('Alerts');
  await nurse.tap(/Acknowledged by Chloe Nguyen/);
  await nurse.field(/Note/).fill('Back to 95% on oxygen');
  await nurse.tap('Resolve');
  await expect(nurse.byRole('list', 'History').getByRole('listitem')).toHaveText([
    /Resolved.*Back to 95% on oxygen.*Amara Okafor/,
    /Acknowledged.*Chloe Nguyen/,
    /Escalated.*Automatic/,
    /Raised.*Ben Castillo/,
  ]);
  await nurse.expectAccessible();
  await expect(charge.text('No active alerts')).toBeVisible();
  await charge.openTab('Resolved');
  await expect(charge.byRole('article')).toContainText('Resolved by Amara Okafor');
});

test('one tap calls for help, and offline the phone says that nobody has heard it', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const [nurse, colleague] = [await openPhone('nurse'), await openPhone('colleague')];
  await colleague.openTab('Alerts');
  await nurse.openChart(patient);
  await nurse.tap('I need help here');
  const call = colleague.byRole('article', 'Amara Okafor needs help');
  await expect(call).toContainText(patient.name);
  await colleague.tap('Acknowledge');
  await expect(call).toContainText('Acknowledged by Ben Castillo');

  await nurse.setOffline(true);
  await nurse.tap('I need help here');
  await expect(nurse.byRole('dialog', 'Team not notified: call now')).toBeVisible();
  await nurse.expectAccessible();
  await nurse.setOffline(false);
  await expect(call).toContainText('Not acknowledged');
  await expect(nurse.byRole('dialog')).toBeHidden();

  await colleague.tap('Get help');
  await colleague.field('Place').fill('East corridor');
  await colleague.expectAccessible();
  await colleague.tap('Tell the team');
  await expect(colleague.byRole('article', 'Ben Castillo needs help: East corridor')).toContainText(
    '4 West Medical',
  );
});

test('a locked phone still sounds an alert, and shows nothing of the patient', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const nurse = await openPhone('nurse');
  const heard = await listenTo(nurse);
  await nurse.leaveIdle(10);
  ward.clock.advanceMinutes(10);
  await expect(nurse.text('Scan your badge to unlock')).toBeVisible();
  await ward.as('colleague').record(patient, 'vitals', { spo2: 85 });
  await expect.poll(heard).toContain('alert_high');
  expect(await nurse.page.locator('body').innerText()).not.toMatch(new RegExp(`${patient.name}|85%`));
});

test('charting the round from its alert resolves it', async ({ ward, openPhone }) => {
  const admittedAt = addMinutes(ward.clock.now(), -80);
  for (let bed = 0; bed < 2; bed++) await ward.admit({ admittedAt });
  const nurse = await openPhone('nurse');
  await nurse.openTab('Alerts');
  for (const left of [2, 1]) {
    await expect(nurse.byRole('article', 'Round overdue')).toHaveCount(left);
    await nurse.button('Chart the round').first().click();
    await nurse.tap(/^Save/);
  }
  await expect(nurse.text('No active alerts')).toBeVisible();
});

test('an administrator sets the push gateway, and pushes start to go through it', async ({
  ward,
  openPhone,
}) => {
  const gateway = await startPushGateway();
  const admin = await openPhone('admin');
  await admin.openTab('More');
  await admin.tap('Push notifications');
  await expect(admin.text('Pushes are off')).toBeVisible();
  await admin.field('Gateway address').fill('not an address');
  await admin.tap('Save');
  await expect(admin.text('Type a whole address, starting with https://')).toBeVisible();
  await admin.field('Gateway address').fill(gateway.address);
  await admin.field('Access token').fill(GATEWAY_CREDENTIAL);
  await admin.tap('Save');
  await expect(admin.text('Pushes are on')).toBeVisible();
  await admin.expectAccessible();

  await ward.as('charge').call(registerDevice, { token: 'charge-phone' });
  await ward.as('nurse').record(await ward.admit(), 'help-call', {});
  await expect.poll(() => gateway.received).toMatchObject([{ to: 'charge-phone', title: 'Critical alert' }]);
  gateway.close();
});
