import { FEED_PATH } from '@bedside/contract/feed';
import { test as base, onTestFinished } from 'vitest';
import { startWard, type Ward } from './ward.ts';

/** A test that gets a ward of its own. */
export const test = base.extend<{ ward: Ward }>({
  ward: async ({}, provide) => {
    const ward = await startWard();
    await provide(ward);
    await ward.close();
  },
});

/** Opens the feed with a token. It resolves once the server has accepted the socket or closed it. */
export async function listenToFeed(serverUrl: string, token: string) {
  const socket = new WebSocket(serverUrl + FEED_PATH);
  const feed = { hints: [] as string[], closeCode: null as number | null };
  onTestFinished(() => socket.close());
  await new Promise<void>((settled) => {
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      feed.hints.push(...(JSON.parse(data).hints ?? []));
      settled();
    };
    socket.onclose = ({ code }) => {
      feed.closeCode = code;
      settled();
    };
  });
  return feed;
}
