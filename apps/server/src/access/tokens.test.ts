import { expect } from 'vitest';
import { test } from '../../../../test/support/server-test.ts';
import { readToken } from './tokens.ts';

test('a cached token is refused from the second at which it expires', async ({ ward }) => {
  const { access_token: token, expires_in: lifetimeSeconds } = await ward.tokensOf('nurse');
  expect(await ward.run((ctx) => readToken(ctx, 'access', token))).not.toBeNull();

  ward.clock.advanceMinutes(lifetimeSeconds / 60);

  expect(await ward.run((ctx) => readToken(ctx, 'access', token))).toBeNull();
});

test('a cached upload grant is refused as an access token', async ({ ward }) => {
  const { upload_grant: token } = await ward.tokensOf('nurse');
  expect(await ward.run((ctx) => readToken(ctx, 'upload', token))).not.toBeNull();

  expect(await ward.run((ctx) => readToken(ctx, 'access', token))).toBeNull();
});
