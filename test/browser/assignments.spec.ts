import { getShiftPlans, saveShiftDraft } from '@bedside/contract/assignments';
import { expect, test } from '../support/browser-test.ts';
import { aPlan, patientIdsOf, unitShift } from '../support/team.ts';

const tileOf = (phone, patient) => phone.byRole('checkbox', new RegExp(patient.name));

async function openAssignments(phone) {
  await phone.byRole('tab', /^Unit/).click();
  await phone.tap('Assignments');
}

async function centreOf(locator) {
  await locator.waitFor();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragByTouch({ page }, from, to) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  for (let step = 1; step <= 10; step++)
    await touch('touchMove', {
      x: from.x + ((to.x - from.x) * step) / 10,
      y: from.y + ((to.y - from.y) * step) / 10,
    });
  await touch('touchEnd');
}

const ways = {
  tap: async (_, patient, nurse) => {
    await patient.click();
    await nurse.click();
  },
  'drag with a finger': async (phone, patient, nurse) =>
    dragByTouch(phone, await centreOf(patient), await centreOf(nurse)),
  'drag with a mouse': (_, patient, nurse) => patient.dragTo(nurse, { steps: 10 }),
};

for (const [way, assign] of Object.entries(ways)) {
  test(`Acceptance 10: a patient assigned by ${way} and published appears on the nurse's My Patients`, async ({
    ward,
    openPhone,
  }) => {
    const patient = await ward.admit({ nurse: null });
    const [nurse, charge] = [await openPhone('nurse'), await openPhone('charge', { hasTouch: true })];
    await openAssignments(charge);
    await assign(charge, tileOf(charge, patient), charge.byRole('radio', /Amara Okafor/));
    await expect(charge.byRole('radio', /Amara Okafor/)).toContainText('1 patient');
    await expect(charge.text(/Draft by Chloe Nguyen/)).toBeVisible();
    await expect(tileOf(charge, patient)).not.toBeChecked();
    expect(await patientIdsOf(ward, 'nurse')).toEqual([]);
    await expect(nurse.text('No patients assigned. Ask your charge nurse.')).toBeVisible();

    await charge.tap('Publish');
    await expect(nurse.text(patient.name)).toBeVisible();
    await expect(charge.text(/Published by Chloe Nguyen/)).toBeVisible();
  });
}

test('a 30-bed unit is assigned and published in three taps, and copied to the next shift', async ({
  ward,
  openPhone,
}) => {
  for (let bed = 0; bed < 30; bed++) await ward.admit({ nurse: null });
  const charge = await openPhone('charge', { hasTouch: true });
  for (const button of [/30 patients have no nurse/, 'Suggest', 'Publish']) await charge.tap(button);
  await expect(charge.text(/Published by/)).toBeVisible();
  for (const who of ['nurse', 'colleague'] as const) expect(await patientIdsOf(ward, who)).toHaveLength(15);

  await charge.openTab('Next shift');
  await charge.tap('Copy last shift');
  await expect(charge.byRole('radio', /Ben Castillo/)).toContainText('15 patients');
  await charge.tap('Team');
  await charge.field('Add from another unit').fill('dana');
  await charge.tap('Add Dana Whitfield');
  await charge.expectAccessible();
  await charge.tap('Done');
  await charge.tap('Suggest');
  await expect(charge.byRole('radio', /Dana Whitfield/)).toContainText('10 patients');
  await charge.tap('Undo');
  await expect(charge.byRole('radio', /Ben Castillo/)).toContainText('15 patients');
  await expect(charge.text(/Nurses can see/)).toBeHidden();
  await charge.expectAccessible();

  const first = charge.byRole('checkbox').first();
  const start = await centreOf(charge.byRole('checkbox').nth(4));
  await dragByTouch(charge, start, { x: start.x + 4, y: start.y - 200 });
  await expect(first, 'An upright stroke scrolls the patients').not.toBeInViewport();
});

test('the grid lists unassigned patients first', async ({ ward, openPhone }) => {
  await ward.admit({ room: '401' });
  await ward.admit({ room: '402', nurse: null });
  const charge = await openPhone('charge');
  await openAssignments(charge);
  await expect(charge.byRole('checkbox')).toHaveText([/^402.*Unassigned/, /^401.*Amara Okafor/]);
});

test("a change that crosses someone else's is refused aloud, and theirs is shown", async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit({ nurse: null });
  const charge = await openPhone('charge');
  await openAssignments(charge);
  const theirs = aPlan(ward, [patient, 'colleague']);
  await charge.page.route('**/draft', async (route) => {
    await ward.as('charge').call(saveShiftDraft, { ...unitShift(ward), version: 0, plan: theirs });
    await route.continue();
  });
  await ways.tap(charge, tileOf(charge, patient), charge.byRole('radio', /Amara Okafor/));
  await expect(charge.text(/changed these assignments first/)).toBeVisible();
  await expect(tileOf(charge, patient)).toContainText('Ben Castillo');
  expect((await ward.as('charge').call(getShiftPlans, unitShift(ward))).draft).toMatchObject(theirs);
});

test("a colleague who accepts break cover has the nurse's patients and alerts until she is back", async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const [nurse, colleague] = [await openPhone('nurse'), await openPhone('colleague')];
  const card = colleague.button(new RegExp(patient.name));
  await nurse.openTab('More');
  await nurse.tap('Take a break');
  await nurse.button('Ask Ben Castillo').waitFor();
  await nurse.expectAccessible();
  await nurse.tap('Ask Ben Castillo');
  await expect(nurse.text('Waiting for Ben Castillo to accept')).toBeVisible();
  await expect(card).toBeHidden();

  await colleague.tap('Accept');
  await expect(card).toContainText('For Amara Okafor');
  await ward.as('charge').record(patient, 'vitals', { spo2: 85 });
  await expect(card).toContainText('SpO2 85%');

  await nurse.tap('I am back');
  await expect(card).toBeHidden();
});
