import { people } from '../stand-ins/invented-facility.ts';
import { expect, test } from '../support/browser-test.ts';

// These tests read what a real sign-in leaves on the phone.
test.use({ usesSingleSignOn: true });

async function openAllergies(phone, patient) {
  await phone.openChart(patient);
  await phone.tap('More for this patient');
  await phone.tap('Allergies');
}

async function addAllergy(phone, substance) {
  await phone.tap('Add an allergy');
  await phone.field('Allergic to').fill(substance);
  await phone.tap('Save');
}

test('a restart while the API is unreachable keeps the sign-in, the lists and the queue', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const phone = await openPhone('nurse');
  await openAllergies(phone, patient);
  await phone.page.route('**/api/**', (route) => route.abort());
  await addAllergy(phone, 'Codeine');
  await expect(phone.byRole('article', 'Allergy: Codeine')).toContainText('Pending');

  await phone.page.reload();
  await expect(phone.text('Offline – will send')).toBeVisible();
  await openAllergies(phone, patient);
  await expect(phone.byRole('banner')).toContainText('Allergies: Codeine');
  await expect(phone.byRole('article', 'Allergy: Codeine')).toContainText('Pending');

  await phone.page.unrouteAll();
  await expect(phone.byRole('article', 'Allergy: Codeine')).toContainText('Sent');
  await expect(phone.text('Offline – will send')).toBeHidden();
});

test('what one nurse charts offline is sent under her name after another signs in', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const phone = await openPhone('nurse');
  await openAllergies(phone, patient);
  await phone.page.route('**/api/records', (route) => route.abort());
  await addAllergy(phone, 'Codeine');
  await phone.expectAccessible();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.openTab('More');
  await phone.expectAccessible();
  await phone.tap('Unsent records 1 waiting');
  await expect(phone.byRole('article', 'Allergy: Codeine')).toContainText('Pending');
  await phone.expectAccessible();
  await phone.tap('Back');
  await phone.signOut();
  await phone.signIn(people.colleague.name);
  await phone.page.unrouteAll();

  await expect
    .poll(async () => (await ward.as('charge').chart(patient)).records, { timeout: 45_000 })
    .toMatchObject([{ kind: 'allergy', userName: people.nurse.name }]);
});

test("the browser's storage holds nothing readable", async ({ ward, openPhone }) => {
  const patient = await ward.admit({ name: 'Quillfeather, Zebedee' });
  const phone = await openPhone('nurse');
  await openAllergies(phone, patient);
  await phone.setOffline(true);
  await addAllergy(phone, 'Quillfeather');
  await expect(phone.text('Pending')).toBeVisible();

  const stored = await phone.rawStorage();
  expect(stored).toMatch(/cache\/.*queue\//s);
  expect(stored).not.toMatch(/Quillfeather|access_token/);
});
