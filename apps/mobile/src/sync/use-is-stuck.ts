import { policy } from '@bedside/clinical/policy';
import { useEffect, useState } from 'react';
import { useIsOnline } from '../shell/runtime-context';
import type { QueueEntry } from './queue-entry';

/** Dying Wi-Fi can look connected for far longer than a sick patient can wait. */
const SEND_TIMEOUT_MS = policy.alerts.notNotifiedSeconds * 1000;

/** Whether an urgent fact has failed to reach the server, and is no longer merely on its way. */
export function useIsStuck({ receivedAt, failure }: QueueEntry): boolean {
  const isOnline = useIsOnline();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SEND_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return !receivedAt && (failure !== null || !isOnline || isSlow);
}
