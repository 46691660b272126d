import { connectToFeed, type Feed, type FeedListener } from '@bedside/contract/feed-client';
import { polyfillMessageEvent } from './message-event';
import type { Session } from './session';

export function openFeed(session: Session, listener: FeedListener): Feed {
  polyfillMessageEvent();
  return connectToFeed(session.state.getState().setup.serverUrl, session, listener);
}
