import type { Instant } from '@bedside/clinical/time';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs the app around it');
  return runtime;
}

export const TickContext = createContext(0);

/** The server's time at this render. The component is drawn again every few seconds. */
export function useNow(): Instant {
  use(TickContext);
  return useRuntime().clock.now();
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().transport.state, ({ isOnline }) => isOnline);
}
