import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { TickContext, useRuntime } from './runtime-context';

/** A tick re-renders every caller of `useNow`. It is deferred, so that a scan or a tap can interrupt that work. */
export function TickProvider({ children }: PropsWithChildren): ReactNode {
  const tickCount = useDeferredValue(useStore(useRuntime().ticks));
  return <TickContext value={tickCount}>{children}</TickContext>;
}
