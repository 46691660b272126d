import type { Page } from '@playwright/test';
import { people } from '../stand-ins/invented-facility.ts';
import { startSentry } from '../stand-ins/sentry.ts';
import { test as base, expect } from '../support/browser-test.ts';
import { markedPatient, MARKER, PATIENT_DATA } from '../support/marked-patient.ts';
import { holdPhone, type Phone } from '../support/phone.ts';
import type { Ward } from '../support/ward.ts';

const test = base.extend<{ sentry: Awaited<ReturnType<typeof startSentry>> }>({
  sentry: async ({ ward }, provide) => {
    const sentry = await startSentry();
    await ward.restart(() => Object.assign(ward.deps, { sentryDsn: sentry.dsn }));
    await provide(sentry);
    sentry.close();
  },
});

/** `openPhone` fails a test on any console error, and these tests cause some on purpose. */
async function openObservedPhone(page: Page, ward: Ward) {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await page.goto(ward.url);
  const phone = await holdPhone(page);
  await phone.signIn(people.nurse.name);
  return { phone, urls };
}

/** Leaves an allergy in the queue, and crashes another screen with a malformed response. */
async function queueRecordAndCrash(phone: Phone) {
  await phone.page.route('**/api/records', (route) => route.abort());
  await phone.page.route('**/api/cover-candidates', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { colleagues: markedPatient } }),
  );
  await phone.openChart(markedPatient);
  for (const button of ['More for this patient', 'Allergies', 'Add an allergy']) await phone.tap(button);
  await phone.field('Allergic to').fill(MARKER);
  for (const button of ['Save', 'Back', 'Back']) await phone.tap(button);
  await phone.openTab('More');
  await phone.tap('Take a break');
  await expect(phone.text('This screen ran into a fault')).toBeVisible();
}

test('crashes and traces reach Sentry, and no envelope, URL or storage contains patient data', async ({
  ward,
  sentry,
  page,
}) => {
  const patient = await ward.admit(markedPatient);
  // Keeps every random number below the sample rate, so that every request is traced.
  await page.addInitScript(() => {
    const random = Math.random;
    Math.random = () => random() / 10;
  });
  const { phone, urls } = await openObservedPhone(page, ward);
  await queueRecordAndCrash(phone);
  await expect.poll(sentry.getReceivedText).toMatch(/"type":"TypeError".*"filename":"app:\/\/\/index-/);

  await page.evaluate((patient) => {
    console.error(patient.name);
    void Promise.reject(patient);
    void Promise.reject(new SyntaxError(patient.mrn));
    setTimeout(() => {
      throw new RangeError(`${patient.name}\n    at ${patient.mrn} (chart:1:1)`, { cause: patient });
    });
  }, patient);
  for (const expected of [
    '"type":"SyntaxError"',
    '"type":"RangeError"',
    '"transaction":"GET /api/cover-candidates"',
  ])
    await expect.poll(sentry.getReceivedText).toContain(expected);

  expect(sentry.getReceivedText()).not.toContain(patient.id);
  for (const text of [sentry.getReceivedText(), urls.join(), await page.title(), await phone.rawStorage()])
    expect(text).not.toMatch(PATIENT_DATA);
});

test('with Sentry unreachable, the app recovers from a crash and sends the queued record', async ({
  ward,
  sentry,
  page,
}) => {
  sentry.close();
  const patient = await ward.admit(markedPatient);
  const { phone, urls } = await openObservedPhone(page, ward);
  await queueRecordAndCrash(phone);
  await expect.poll(() => urls.join()).toContain('/envelope/');
  await page.unroute('**/api/records');
  await phone.tap('Go back');
  await expect
    .poll(async () => (await ward.as('charge').chart(patient)).records, { timeout: 45_000 })
    .toMatchObject([{ kind: 'allergy' }]);
  await expect(phone.text('Offline – will send')).toBeHidden();
});

test('without a DSN, a crash loads no Sentry code and contacts no other origin', async ({ ward, page }) => {
  await ward.admit(markedPatient);
  const { phone, urls } = await openObservedPhone(page, ward);
  await queueRecordAndCrash(phone);
  expect(urls.filter((url) => !url.startsWith(ward.url) || url.includes('sentry'))).toEqual([]);
});
