import { createServer } from 'node:http';
import { getChart, getWorkingSet } from '@bedside/contract/patients';
import { oauth } from '@bedside/contract/sign-in';
import { expect, onTestFinished, vi } from 'vitest';
import { MemoryDisk, noCipher } from '../../../../test/stand-ins/memory-disk.ts';
import { listen } from '../../../../test/support/ports.ts';
import { test } from '../../../../test/support/server-test.ts';
import { ReadCache } from './read-cache';
import { ServerClock } from './server-clock';
import { Session, SignedOut } from './session';
import { Transport, Unreachable } from './transport';
import { Vault } from './vault';

async function signedInPhone(ward, disk = new MemoryDisk()) {
  const clock = new ServerClock(0);
  clock.set(ward.clock.now());
  const deps = { vault: new Vault(disk, noCipher), transport: new Transport(clock), clock };
  const signIn = { tokens: await ward.tokensOf('nurse'), refreshAt: '2399-01-01T00:00:00.000Z' };
  return {
    ...deps,
    session: new Session(deps, { setup: { serverUrl: ward.url, facilityCode: 'ALDER' }, signIn }),
  };
}

test('when the reply to a token refresh is lost, the retry works and nobody is signed out', async ({
  ward,
}) => {
  const { session, transport } = await signedInPhone(ward);
  const send = transport.send.bind(transport);
  transport.send = async (request) => {
    const reply = await send(request);
    if (request.url !== oauth.tokenPath) return reply;
    transport.send = send;
    throw new Unreachable();
  };
  ward.clock.advanceMinutes(20);
  await expect(session.call(getWorkingSet, {})).rejects.toThrow(Unreachable);
  expect((await session.call(getWorkingSet, {})).me.displayName).toBe('Amara Okafor');
});

test('a refresh with storage full leaves no spent token for a restart to replay', async ({ ward }) => {
  const disk = new MemoryDisk();
  const { session, vault } = await signedInPhone(ward, disk);
  await session.refresh();
  disk.isFull = true;
  await session.refresh();
  expect(await vault.get('sign-in')).toBeUndefined();
  expect((await session.call(getWorkingSet, {})).me.displayName).toBe('Amara Okafor');
});

test('a sign-in lasts a shift and no longer', async ({ ward }) => {
  const { session } = await signedInPhone(ward);
  ward.clock.advanceMinutes(13 * 60 + 55);
  await session.call(getWorkingSet, {});
  ward.clock.advanceMinutes(6);
  await expect(session.call(getWorkingSet, {})).rejects.toThrow(SignedOut);
  expect(session.state.getState().signIn).toBeNull();
});

test('a refresh that answers after a sign-out signs nobody back in', async ({ ward }) => {
  const { session, vault } = await signedInPhone(ward);
  const refreshing = session.refresh();
  await session.signOut();
  await expect(refreshing).rejects.toThrow(SignedOut);
  expect(await vault.get('sign-in')).toBeUndefined();
});

/** Signs out while no request can be sent, and returns the tokens of that sign-in. */
async function signOutOffline({ session, transport }) {
  const { tokens } = session.state.getState().signIn;
  const send = vi.spyOn(transport, 'send').mockRejectedValue(new Unreachable());
  await session.signOut();
  await session.sendPendingSignOuts();
  send.mockRestore();
  return tokens;
}

function findSessionEnd(ward, { user }) {
  return ward.db.selectFrom('sessions').select('endedAs').where('userId', '=', user.id).executeTakeFirst();
}

test('an offline sign-out ends the session on the server, after a restart and token expiry', async ({
  ward,
}) => {
  const phone = await signedInPhone(ward);
  const tokens = await signOutOffline(phone);
  ward.clock.advanceMinutes(60);

  const restarted = await Session.restore(phone, phone.session.state.getState().setup);
  await restarted.sendPendingSignOuts();
  expect(await findSessionEnd(ward, tokens)).toEqual({ endedAs: 'signed-out' });
  expect(await phone.vault.get('pending-sign-outs')).toEqual([]);
});

test('a sign-out for a previous server is not retried once another is set up', async ({ ward }) => {
  const phone = await signedInPhone(ward);
  await signOutOffline(phone);
  phone.session.state.setState({ setup: { serverUrl: 'https://moved.test', facilityCode: 'ALDER' } });
  const send = vi.spyOn(phone.transport, 'send');

  await phone.session.sendPendingSignOuts();

  expect(send).not.toHaveBeenCalled();
});

test('an offline sign-out leaves no token on the phone that can read', async ({ ward }) => {
  const phone = await signedInPhone(ward);
  await phone.session.refresh();
  const tokens = await signOutOffline(phone);
  const stored = JSON.stringify([...(await phone.vault.read(''))]);
  expect(stored).not.toContain(tokens.access_token);
  expect(stored).not.toContain(tokens.refresh_token);
});

test('a late sign-out does not clear the mark of a lost phone', async ({ ward }) => {
  const phone = await signedInPhone(ward);
  const tokens = await signOutOffline(phone);
  await ward.db.updateTable('sessions').set({ endedAs: 'lost-phone' }).execute();

  await phone.session.sendPendingSignOuts();
  expect(await findSessionEnd(ward, tokens)).toEqual({ endedAs: 'lost-phone' });
  expect(await phone.vault.get('pending-sign-outs')).toEqual([]);
});

test('a chart leaves the cache once the server says that it may not be seen', async ({ ward }) => {
  const { session, vault } = await signedInPhone(ward);
  const error = await session
    .call(getChart, { patientId: (await ward.admit({ unit: 'maternity' })).id })
    .catch((refusal) => refusal);
  const cache = new ReadCache(vault, 'amara');
  cache.set('chart/kept', { data: 'chart', error: new Unreachable() });
  cache.set('chart/gone', { data: 'chart' });
  cache.set('chart/gone', { data: 'chart', error });
  expect([...(await ReadCache.restore(vault, 'amara')).keys()]).toEqual(['chart/kept']);
});

test('a Wi-Fi sign-in page that answers 200 is not the server', async () => {
  const portal = createServer((_, response) => response.end('{}'));
  onTestFinished(() => portal.close().closeAllConnections());
  const transport = new Transport(new ServerClock(0));
  await expect(transport.send({ serverUrl: await listen(portal), method: 'GET', url: '/' })).rejects.toThrow(
    Unreachable,
  );
  expect(transport.state.getState().isOnline).toBe(false);
});

test('a sign-in ends on the phone at its expiry, without a request', async ({ ward }) => {
  const { session, clock } = await signedInPhone(ward);
  clock.set(session.state.getState().signIn.tokens.session_expires_at);
  await session.endIfExpired();
  expect(session.state.getState().signIn).toBeNull();
});

test("a rejected request is not retried under the next user's sign-in", async ({ ward }) => {
  const { session } = await signedInPhone(ward);
  ward.clock.advanceMinutes(20);
  const nextSignIn = { ...session.state.getState().signIn, tokens: await ward.tokensOf('colleague') };
  const request = session.call(getWorkingSet, {});
  session.state.setState({ signIn: nextSignIn });
  await expect(request).rejects.toMatchObject({ code: 'signed-out' });
});
