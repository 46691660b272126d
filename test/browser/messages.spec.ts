import { getInbox, getThread } from '@bedside/contract/messages';
import { people } from '../stand-ins/invented-facility.ts';
import { expect, test } from '../support/browser-test.ts';

const bubble = (phone, words) => phone.byRole('article').filter({ hasText: words });

async function send(phone, words) {
  await phone.field('Message').fill(words);
  await phone.tap('Send');
  await bubble(phone, words).waitFor();
}

async function startFromChart(phone, patient) {
  await phone.openChart(patient);
  await phone.openTab('Messages');
  await phone.tap('New message');
}

test('two nurses talk about a patient, and each sees when the other has read', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const [nurse, charge] = [await openPhone('nurse'), await openPhone('charge')];
  await startFromChart(nurse, patient);
  await nurse.choose('Urgent');
  await nurse.expectAccessible();
  await send(nurse, 'She is more breathless');
  await expect(bubble(nurse, 'breathless')).toContainText('Sent');

  await expect(charge.text('Urgent message from Amara Okafor')).toBeVisible();
  await expect(charge.byRole('tab', /Messages/)).toContainText('1');
  await charge.openTab('Messages');
  await charge.expectAccessible();
  await charge.tap(/breathless/);
  await expect(bubble(nurse, 'breathless')).toContainText('Read by Chloe Nguyen');
  await charge.tap('On my way');
  await expect(bubble(nurse, 'On my way')).toContainText('Chloe Nguyen');
  await expect(bubble(charge, 'On my way')).toContainText('Read by Amara Okafor');
  await nurse.expectAccessible();

  await charge.tap(/Patient chart/);
  await expect(charge.byRole('heading', /^Chart/)).toBeVisible();
  await expect(charge.byRole('banner')).toContainText(patient.name);
});

test('a thread written offline goes once and in order, even when a reply is lost', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const nurse = await openPhone('nurse');
  await nurse.setOffline(true);
  await startFromChart(nurse, patient);
  const words = ['First', 'Second', 'Third'];
  for (const word of words) await send(nurse, word);
  await expect(bubble(nurse, 'Waiting to send')).toHaveCount(3);

  let hasLostOne = false;
  await nurse.page.route('**/api/records', async (route) => {
    if (hasLostOne || !route.request().postData().includes('Second')) return route.continue();
    hasLostOne = true;
    await route.fetch();
    await route.abort();
  });
  await nurse.setOffline(false);
  await expect(bubble(nurse, 'Waiting to send')).toHaveCount(0, { timeout: 60_000 });
  const [{ id: threadId }] = (await ward.as('charge').call(getInbox, {})).threads;
  expect((await ward.as('charge').call(getThread, { threadId })).messages.map(({ text }) => text)).toEqual(
    words,
  );
  await expect(nurse.byRole('article')).toHaveText(words.map((word) => new RegExp(word)));
  expect(hasLostOne).toBe(true);
});

test('a message that arrives under the lock shows only its sender, and is not read', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const nurse = await openPhone('nurse');
  await startFromChart(nurse, patient);
  await send(nurse, 'Any news?');
  await expect(bubble(nurse, 'Any news?')).toContainText('Sent');
  await nurse.leaveIdle(11);
  await expect(nurse.text(patient.name)).toBeHidden();

  const unread = async () => (await ward.as('nurse').call(getInbox, {})).threads[0];
  await ward
    .as('charge')
    .record(patient, 'message', { threadId: (await unread()).id, text: 'Potassium 6.1', isUrgent: true });
  await expect(nurse.text('Urgent message from Chloe Nguyen')).toBeVisible();
  await expect(nurse.text('Potassium')).toBeHidden();
  expect(await unread()).toMatchObject({ unread: 1 });
  await nurse.scan(people.nurse.badge);
  await expect.poll(unread).toMatchObject({ unread: 0 });
});
