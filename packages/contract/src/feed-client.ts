import type { Instant } from '@bedside/clinical/time';
import ReconnectingSocket from 'partysocket/ws';
import {
  FEED_ACCESS_ENDED,
  FEED_HEARTBEAT_MS,
  FEED_PATH,
  FEED_TRY_AGAIN_LATER,
  type FeedMessage,
  type Hint,
} from './feed.ts';

interface FeedSession {
  accessToken: () => Promise<string>;
  refresh: () => Promise<unknown>;
}

export interface FeedListener {
  /** The subscription stands, so whatever the server reads after `subscribedAt` cannot miss a change. */
  onReady: (subscribedAt: Instant) => void;
  onHints: (hints: Hint[]) => void;
  onLost: () => void;
}

export interface Feed {
  /** Skips the wait before the next attempt. */
  wake: () => void;
  close: () => void;
}

export function connectToFeed(serverUrl: string, session: FeedSession, listener: FeedListener): Feed {
  const url = serverUrl.replace(/^http/, 'ws') + FEED_PATH;
  const socket = new ReconnectingSocket(url, [], {
    // Jitter spreads out a hospital's phones when a server restarts.
    minReconnectionDelay: 500 + Math.random() * 4000,
    maxReconnectionDelay: 15_000,
    maxEnqueuedMessages: 0,
  });
  let silence: ReturnType<typeof setTimeout> | undefined;
  let isReady = false;

  // A socket that has lost its Wi-Fi can look open for minutes.
  const expectHeartbeat = (): void => {
    clearTimeout(silence);
    silence = setTimeout(() => socket.reconnect(), FEED_HEARTBEAT_MS * 1.5);
  };

  socket.onopen = () => {
    expectHeartbeat();
    // With no token to send, the server closes the socket and the next attempt asks again.
    session.accessToken().then(
      (token) => socket.send(JSON.stringify({ token })),
      () => undefined,
    );
  };
  socket.onmessage = ({ data }: { data: string }) => {
    expectHeartbeat();
    const message = JSON.parse(data) as FeedMessage;
    if (message.type === 'hints') listener.onHints(message.hints);
    if (message.type === 'ready') {
      isReady = true;
      listener.onReady(message.subscribedAt);
    }
  };
  socket.onclose = ({ code }) => {
    clearTimeout(silence);
    if (code === FEED_ACCESS_ENDED) session.refresh().catch(() => undefined);
    // A server that closes every socket at once is not lost, and must not be probed by every phone at once.
    if (isReady && code !== FEED_TRY_AGAIN_LATER) listener.onLost();
    isReady = false;
  };

  return {
    wake: () => {
      if (socket.readyState === socket.CLOSED && socket.retryCount > 0) socket.reconnect();
    },
    close: () => {
      isReady = false;
      clearTimeout(silence);
      socket.close();
    },
  };
}
