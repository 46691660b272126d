import { people } from '../stand-ins/invented-facility.ts';
import { expect, test } from '../support/browser-test.ts';

test.use({ usesSingleSignOn: true });

test('a nurse with no assignment signs in and is told whom to ask', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await expect(phone.button('Single sign-on')).toBeVisible();
  await phone.expectAccessible();
  await phone.signIn(people.nurse.name, 'alder');
  await expect(phone.text('No patients assigned. Ask your charge nurse.')).toBeVisible();
  await phone.expectAccessible();
});

test('a wrong facility code is named beside its field', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.field('Facility code').fill('ELDER');
  await phone.tap('Single sign-on');
  await expect(phone.text('No facility has this code')).toBeVisible();
});

test('someone whom the hospital knows and the facility does not sees "Access denied"', async ({
  ward,
  openPhone,
}) => {
  const phone = await openPhone(null);
  await phone.signIn('Gil Harper');
  await expect(phone.text('Access denied')).toBeVisible();
  expect(await ward.auditTrail()).toContainEqual(
    expect.objectContaining({ action: 'sign-in', outcome: 'refused' }),
  );
});

test('a server that stays silent gets the retry screen, and Retry signs in', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.page.route('**/api/facilities/*', () => undefined, { times: 1 });
  await phone.field('Facility code').fill('ALDER');
  await phone.tap('Single sign-on');
  await expect(phone.text('The server did not answer')).toBeVisible();
  await phone.signOn('Retry', people.nurse.name);
  await expect(phone.text('My Patients')).toBeVisible();
});

test('the next person is asked who they are, and inherits no patients', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const phone = await openPhone('nurse');
  await expect(phone.text(patient.name)).toBeVisible();
  await phone.signOut();

  await phone.signIn(people.maternityNurse.name);
  await expect(phone.text('Dana Whitfield')).toBeVisible();
  await phone.openTab('Whole unit');
  await expect(phone.text('Nobody is admitted to your units')).toBeVisible();
});

test('a sign-out made offline ends the session once the network is back', async ({ ward, openPhone }) => {
  const phone = await openPhone('nurse');
  await phone.setOffline(true);
  await phone.signOut();
  await expect(phone.button('Single sign-on')).toBeVisible();

  await phone.setOffline(false);
  await expect
    .poll(ward.auditTrail)
    .toContainEqual(expect.objectContaining({ action: 'sign-out', userId: ward.facility.userIds.nurse }));
});
