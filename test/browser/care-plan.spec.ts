import { addMinutes } from '@bedside/clinical/time';
import { expect, test } from '../support/browser-test.ts';
import { NOW } from '../support/samples.ts';

test('a plan is made and charted offline, and its outcome corrected afterwards', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const phone = await openPhone('nurse');
  await phone.openChart(patient);
  await phone.openTab('Care Plan');
  await phone.setOffline(true);
  await phone.tap('Add goal');
  await phone.field('Goal').fill('Skin stays intact');
  await phone.expectAccessible();
  await phone.tap('Save');
  await phone.tap('Add task');
  await phone.field('Task').fill('Turn');
  await phone.choose('2 h');
  await phone.choose('Skin stays intact');
  await phone.expectAccessible();
  await phone.tap('Save');

  await phone.tap('Done');
  await expect(phone.byRole('group', 'Turn')).toContainText(/Goal: Skin stays intact.*Due 12:0\d/);
  await expect(phone.byRole('article', 'Done: Turn')).toContainText('Pending');
  await phone.setOffline(false);
  await expect(phone.byRole('article', 'Done: Turn')).toContainText('Sent');
  await phone.expectAccessible();

  await phone.tap(/^Done: Turn/);
  await phone.tap('Correct');
  await phone.choose('Not done');
  await phone.tap('Save');
  await expect(phone.text('Say why it was not done')).toBeVisible();
  await phone.expectAccessible();
  await phone.choose('Patient declined');
  await phone.tap('Save');
  await phone.byRole('dialog').getByRole('radio').first().click();
  await phone.expectAccessible();
  await phone.tap('Save correction');
  await expect
    .poll(async () => (await ward.as('nurse').chart(patient)).records.find(({ correction }) => correction))
    .toMatchObject({ kind: 'task-outcome', body: { state: 'not_done', note: 'Patient declined' } });
});

test("the timeline lists the shift across a nurse's patients, overdue first", async ({ ward, openPhone }) => {
  const [rosa, walter] = [
    await ward.admit({ admittedAt: NOW }),
    await ward.admit({ admittedAt: addMinutes(NOW, -30) }),
  ];
  const plan = (patient, title, minutes, everyMinutes = null) =>
    ward
      .as('charge')
      .record(patient, 'care-task', { title, dueAt: addMinutes(NOW, minutes), everyMinutes, goalId: null });
  await plan(rosa, 'Walk', 120, 240);
  await plan(rosa, 'Weigh', 22 * 60);
  await plan(walter, 'Change dressing', -45);
  const phone = await openPhone('nurse', { viewport: { width: 360, height: 1000 } });
  await phone.openTab('Timeline');
  const rows = phone.button(/^\d\d:\d\d/);
  await expect(rows).toHaveText([
    new RegExp(`09:15Change dressing.*${walter.name}`),
    new RegExp(`10:30.*${walter.name}`),
    new RegExp(`11:00.*${rosa.name}`),
    /12:00Walk/,
    /16:00Walk/,
  ]);
  await expect(phone.byRole('heading', 'Overdue')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap(/Change dressing/);
  await phone.tap('Done');
  await phone.tap('Back');
  await expect(rows).toHaveCount(4);
  await expect(phone.byRole('heading', 'Overdue')).toBeHidden();
});
