import { openFeed } from './feed';

jest.mock('partysocket/ws', () => jest.requireActual('partysocket/ws'));

test('the feed handles a message without the global MessageEvent, which React Native lacks', async () => {
  delete globalThis.MessageEvent;
  const { promise: messageListener, resolve } = Promise.withResolvers();
  globalThis.WebSocket = jest.fn(() => ({
    addEventListener: (type, listener) => type === 'message' && resolve(listener),
    removeEventListener: jest.fn(),
    close: jest.fn(),
  }));
  const session = { state: { getState: () => ({ setup: { serverUrl: 'https://facility.test' } }) } };
  const onHints = jest.fn();
  const feed = openFeed(session, { onHints, onReady: jest.fn(), onLost: jest.fn() });
  try {
    (await messageListener)({ type: 'message', data: JSON.stringify({ type: 'hints', hints: ['alerts'] }) });
  } finally {
    feed.close();
  }
  expect(onHints).toHaveBeenCalledWith(['alerts']);
});
