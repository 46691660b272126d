import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import { CHARTS, coversKey, WORKING_SET } from '@bedside/contract/feed';
import type { Chart } from '@bedside/contract/patients';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { type Cache, type ScopedMutator, SWRConfig, type SWRConfiguration, useSWRConfig } from 'swr';
import { onForeground, onNetworkChange } from '../platform/wake-events';
import { useRuntime } from '../shell/runtime-context';
import { openFeed } from './feed';
import { ReadCache } from './read-cache';
import { applyRecordHints } from './record-hints';
import { isRefusal } from './transport';

const RETRY_MS = 5000;

/** Reads everything again. Charts go last, because the working set and the unit board bring most of them. */
async function revalidateAll(cache: Cache, mutate: ScopedMutator, subscribedAt: Instant): Promise<void> {
  const wasReadSince = (key: unknown): boolean =>
    ((cache.get(String(key))?.data as Partial<Chart> | undefined)?.readAt ?? '') > subscribedAt;
  await mutate((key) => !coversKey(CHARTS, key));
  await mutate((key) => coversKey(CHARTS, key) && !wasReadSince(key));
}

/** Turns the feed's hints, and the network coming and going, into fresh reads. */
function FeedReader(): null {
  const { session, queue } = useRuntime();
  const { cache, mutate } = useSWRConfig();
  useEffect(() => {
    // Only a request can tell whether the server is really gone, or really back.
    const probe = (): void => void mutate(WORKING_SET);
    const feed = openFeed(session, {
      onReady: (subscribedAt) => void revalidateAll(cache, mutate, subscribedAt),
      onHints: (hints) => {
        void applyRecordHints({ cache, mutate, session, queue }, hints);
        void mutate((key) => hints.some((hint) => coversKey(hint, key)));
      },
      onLost: probe,
    });
    const stopWatching = onNetworkChange((isConnected) => {
      if (!isConnected) return;
      feed.wake();
      probe();
    });
    return () => {
      stopWatching();
      feed.close();
    };
  }, [session, queue, cache, mutate]);
  return null;
}

/** Gives one signed-in user their own cache and feed. */
export function SyncProvider({ userId, children }: PropsWithChildren<{ userId: Id }>): ReactNode {
  const { vault, transport } = useRuntime();
  const [cache, setCache] = useState<ReadCache>();

  useEffect(() => {
    const restoring = ReadCache.restore(vault, userId);
    void restoring.then(setCache);
    return () => void restoring.then((restored) => restored.close());
  }, [vault, userId]);

  const [retryTimers] = useState(() => new Map<string, ReturnType<typeof setTimeout>>());
  useEffect(() => () => retryTimers.forEach((timer) => clearTimeout(timer)), [retryTimers]);

  const config = useMemo(
    () =>
      cache && {
        provider: () => cache,
        initFocus: onForeground,
        initReconnect: (revalidate: () => void) =>
          transport.state.subscribe((state, before) => {
            if (state.isOnline && !before.isOnline) revalidate();
          }),
        // Reads go on while offline or hidden: they are how the phone learns that the server is back.
        isOnline: () => true,
        isVisible: () => true,
        onErrorRetry: ((error, key, _config, revalidate, options) => {
          if (isRefusal(error)) return;
          clearTimeout(retryTimers.get(key));
          retryTimers.set(
            key,
            setTimeout(() => void revalidate(options), RETRY_MS * (1 + Math.random())),
          );
        }) satisfies SWRConfiguration['onErrorRetry'],
      },
    [cache, transport, retryTimers],
  );

  return (
    config && (
      <SWRConfig value={config}>
        <FeedReader />
        {children}
      </SWRConfig>
    )
  );
}
