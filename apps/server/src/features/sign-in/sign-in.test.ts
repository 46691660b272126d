import { hash } from 'node:crypto';
import { oauth } from '@bedside/contract/sign-in';
import { decodeJwt } from 'jose';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../../../../test/support/server-test.ts';

const verifier = 'v'.repeat(64);
const redirect_uri = 'bedside://signed-in';

function authorizeUrl(ward, overrides = {}) {
  const pkce = { code_challenge: hash('sha256', verifier, 'base64url'), code_challenge_method: 'S256' };
  const query = {
    facility: 'ALDER',
    response_type: 'code',
    client_id: 'bedside',
    redirect_uri,
    state: 'xyz',
    ...pkce,
    ...overrides,
  };
  return new URL(`${ward.url}${oauth.authorizePath}?${new URLSearchParams(query)}`);
}

/** Follows redirects as a phone's browser would, and gives what comes back to the app. */
async function browse(start, subject, { cookies = new Map(), onEachUrl = () => undefined } = {}) {
  let url = start;
  while (url.protocol === 'http:') {
    onEachUrl(url);
    const answer = url.pathname.startsWith('/interaction') && {
      method: 'POST',
      body: new URLSearchParams({ subject }),
    };
    const reply = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...answer,
    });
    for (const [cookie] of reply.headers.getSetCookie().map((line) => line.split(';')))
      cookies.set(cookie.split('=')[0], cookie);
    if (!reply.headers.has('location')) throw new Error(await reply.text());
    url = new URL(reply.headers.get('location'), url);
  }
  return Object.fromEntries(url.searchParams);
}

async function requestTokens(ward, grant) {
  const body = new URLSearchParams({ client_id: 'bedside', ...grant });
  return (await fetch(ward.url + oauth.tokenPath, { method: 'POST', body })).json();
}
const exchange = (ward, code, code_verifier = verifier) =>
  requestTokens(ward, { grant_type: 'authorization_code', code, code_verifier, redirect_uri });
const refresh = (ward, { refresh_token }) =>
  requestTokens(ward, { grant_type: 'refresh_token', refresh_token });

test('a code buys tokens with role and facility claims, once', async ({ ward }) => {
  const { code, state } = await browse(authorizeUrl(ward), 'charge');
  expect(state).toBe('xyz');
  const claims = decodeJwt((await exchange(ward, code)).access_token);
  expect(claims).toMatchObject({
    sub: ward.facility.userIds.charge,
    role: 'charge',
    facility: ward.facility.id,
  });
  expect(await exchange(ward, code)).toMatchObject({ error: 'invalid_grant' });
});

test('a code is worthless without its verifier', async ({ ward }) => {
  const { code } = await browse(authorizeUrl(ward), 'nurse');
  expect(await exchange(ward, code, 'w'.repeat(64))).toMatchObject({ error: 'invalid_grant' });
});

test("a request without PKCE, or for an address that is not the app's, goes nowhere", async ({ ward }) => {
  for (const overrides of [{ code_challenge_method: 'plain' }, { redirect_uri: 'other://signed-in' }]) {
    await expect(browse(authorizeUrl(ward, overrides), 'nurse')).rejects.toThrow(Object.keys(overrides)[0]);
  }
});

test("a provider that answers from the last person's cookie signs nobody in", async ({ ward }) => {
  const cookies = new Map();
  expect(await browse(authorizeUrl(ward), 'nurse', { cookies })).toHaveProperty('code');
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 60_000 });
  onTestFinished(() => void vi.useRealTimers());
  const ignorePrompt = ({ searchParams }) =>
    ['prompt', 'max_age'].forEach((name) => searchParams.delete(name));
  expect(await browse(authorizeUrl(ward), 'nurse', { cookies, onEachUrl: ignorePrompt })).toEqual({
    error: 'access_denied',
    state: 'xyz',
  });
});

test('a refresh token that is two rotations old ends the sign-in', async ({ ward }) => {
  const first = await ward.tokensOf('nurse');
  const third = await refresh(ward, await refresh(ward, first));
  expect(third).toHaveProperty('access_token');
  expect(await refresh(ward, first)).toMatchObject({ error: 'invalid_grant' });
  expect(await refresh(ward, third)).toMatchObject({ error: 'invalid_grant' });
});
