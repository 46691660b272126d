import { FEED_ACCESS_ENDED } from '@bedside/contract/feed';
import { signOut, type TokenResponse, uploadSignOut } from '@bedside/contract/sign-in';
import { expect } from 'vitest';
import { PATIENT_DATA } from '../support/marked-patient.ts';
import { listenToFeed } from '../support/server-test.ts';
import { type Api, routeCases, test } from './api-fixture.ts';
import { invalidCredentials } from './invalid-credentials.ts';

const SENTINEL = 'sentinel';
/** Hints about facility-wide settings, which every user may receive. None contains an id. */
const FACILITY_HINTS =
  /^(working-set|chart|staff|formulary|order-spellings|push|hospital-link|facility-settings|unit-settings)(\/[a-z-]+)?$/;

/** Calls every route as a permitted user, and returns the distinct hints that `listeners` receive. */
async function collectHints(api: Api, listeners: TokenResponse[]) {
  const feeds = await Promise.all(
    listeners.map(({ access_token }) => listenToFeed(api.ward.url, access_token)),
  );
  // Signing out would close a listener's socket.
  const cases = routeCases.filter(({ endpoint }) => endpoint !== signOut && endpoint !== uploadSignOut);
  for (const [index, routeCase] of cases.entries()) {
    await api.sendCase(api.getPermittedUser(routeCase), routeCase);
    // Hints are delivered in order, so the sentinel arrives after the hints of this request.
    const sentinel = `${SENTINEL}/${index}`;
    for (const { user } of listeners) api.ward.server.services.hints.publish(`user:${user.id}`, sentinel);
    await expect.poll(() => feeds.every(({ hints }) => hints.includes(sentinel)), { interval: 2 }).toBe(true);
    await api.snapshot.restore();
  }
  return [...new Set(feeds.flatMap(({ hints }) => hints))].filter((hint) => !hint.startsWith(SENTINEL));
}

test("the patient's nurses receive hints that contain ids and no patient data", async ({ api }) => {
  const hints = await collectHints(api, [api.staff.nurse, api.staff.charge]);
  const { patientId, threadId } = api.objects;
  expect(hints).toEqual(expect.arrayContaining([`chart/${patientId}`, `team/channel/${threadId}`, 'alerts']));
  expect(hints.join()).not.toMatch(PATIENT_DATA);
});

test('another unit and the administrator receive only facility-wide hints', async ({ api }) => {
  const hints = await collectHints(api, [...api.outsiders['another unit'].users, api.staff.admin]);
  expect(hints.filter((hint) => !FACILITY_HINTS.test(hint))).toEqual([]);
});

test('another facility receives no hint', async ({ api }) => {
  expect(await collectHints(api, api.outsiders['another facility'].users)).toEqual([]);
});

test.for(invalidCredentials)('the feed refuses %s', async ([, invalidate], { api }) => {
  const credentials = await invalidate(api.ward, api.staff.nurse);
  const feed = await listenToFeed(api.ward.url, credentials?.access_token ?? '');
  expect(feed).toEqual({ hints: [], closeCode: FEED_ACCESS_ENDED });
});
