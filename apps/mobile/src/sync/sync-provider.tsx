import type { Id } from '@bedside/clinical/fields';
import type { WorkingSet } from '@bedside/contract/patients';
import { chartHint, CHARTS, coversKey, parseDeliveredHint, WORKING_SET } from '@bedside/contract/feed';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { type ScopedMutator, SWRConfig, type SWRConfiguration, useSWRConfig } from 'swr';
import { onForeground, onNetworkChange } from '../platform/wake-events';
import { useRuntime } from '../shell/runtime-context';
import { openFeed } from './feed';
import { ReadCache } from './read-cache';
import { isRefusal } from './transport';
import { markDelivered } from './use-chart';

const RETRY_MS = 5000;

/** The working set contains the assigned patients' charts, so those are not read a second time. */
async function revalidateAll(mutate: ScopedMutator): Promise<void> {
  void mutate((key) => key !== WORKING_SET && !coversKey(CHARTS, key));
  const workingSet = await mutate<WorkingSet>(WORKING_SET);
  const assignedChartKeys = new Set<unknown>(workingSet?.assignedPatientIds.map(chartHint));
  await mutate((key) => coversKey(CHARTS, key) && !assignedChartKeys.has(key));
}

/** Turns the feed's hints, and the network coming and going, into fresh reads. */
function FeedReader(): null {
  const { session } = useRuntime();
  const { cache, mutate } = useSWRConfig();
  useEffect(() => {
    // Only a request can tell whether the server is really gone, or really back.
    const probe = (): void => void mutate(WORKING_SET);
    const feed = openFeed(session, {
      onReady: () => void revalidateAll(mutate),
      onHints: (hints) => {
        for (const delivered of hints.flatMap((hint) => parseDeliveredHint(hint) ?? []))
          void markDelivered({ cache, mutate }, delivered);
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
  }, [session, cache, mutate]);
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
