import { people } from '../stand-ins/invented-facility.ts';
import { expect, test } from '../support/browser-test.ts';

// The second sign-in must meet the identity provider's cookie from the first.
test.use({ usesSingleSignOn: true });

async function startAnAllergy(phone, patient) {
  await phone.scan(patient.wristbandCode);
  for (const button of ['More for this patient', 'Allergies', 'Add an allergy']) await phone.tap(button);
  await phone.field('Allergic to').fill('Cod');
}

test('ten idle minutes hide the patient, and offline the badge brings back a half-filled form', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const phone = await openPhone('nurse');
  await startAnAllergy(phone, patient);
  await phone.setOffline(true);

  await phone.leaveIdle(10);
  ward.clock.advanceMinutes(10);
  await expect(phone.text('Scan your badge to unlock')).toBeVisible();
  expect(await phone.page.locator('body').innerText()).not.toContain(patient.name);
  await phone.expectAccessible();

  await phone.scan(people.colleague.badge);
  await expect(phone.text("That is not Amara Okafor's badge")).toBeVisible();
  await phone.scan(people.nurse.badge);
  await expect(phone.field('Allergic to')).toHaveValue('Cod');
  await phone.tap('Close');
  await phone.tap('Back');
  await expect(phone.button('Scan band')).toBeVisible();
});

test('five wrong badges force a sign-in, and restarting the app changes nothing', async ({
  ward,
  openPhone,
}) => {
  const phone = await openPhone('nurse');
  await phone.leaveIdle(10);
  ward.clock.advanceMinutes(10);
  for (let count = 0; count < 5; count++) await phone.scan(people.colleague.badge);
  const wrongBadges = async () =>
    (await ward.auditTrail()).filter(({ action, outcome }) => action === 'unlock' && outcome === 'mismatch');
  await expect.poll(wrongBadges).toHaveLength(5);

  await phone.page.reload();
  await expect(phone.text('Too many wrong badges')).toBeVisible();
  await phone.scan(people.nurse.badge);
  await phone.signOn('Sign in', people.nurse.name);
  await expect(phone.text('My Patients')).toBeVisible();
});

test('someone else who signs in at a locked phone inherits no screen and no cache', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const phone = await openPhone('nurse');
  await startAnAllergy(phone, patient);
  await phone.leaveIdle(10);
  ward.clock.advanceMinutes(10);
  await phone.signOn('Sign in', people.maternityNurse.name);

  await expect(phone.text('No patients assigned')).toBeVisible();
  expect(await phone.page.content()).not.toContain(patient.name);
  await expect.poll(phone.rawStorage).not.toContain(`cache/${ward.facility.userIds.nurse}`);
  await expect
    .poll(ward.auditTrail)
    .toContainEqual(expect.objectContaining({ action: 'sign-out', userId: ward.facility.userIds.nurse }));
});
