import type { Id } from '@bedside/clinical/fields';
import { policy } from '@bedside/clinical/policy';
import { claimDose, releaseDose } from '@bedside/contract/medications';
import { useEffect, useLayoutEffect } from 'react';
import { useSWRConfig } from 'swr';
import { useIsOnline, useRuntime } from '../../../shell/runtime-context';
import { keepChart } from '../../../sync/chart-cache';
import { type CheckedLine, isScanned, type Pass } from './pass';

const lastRequests = new Map<Id, Promise<unknown>>();

/** One order's claims and releases go one after another, or a release could overtake the claim that it ends. */
function inTurn<Result>(orderId: Id, request: () => Promise<Result>): Promise<Result | null> {
  const turn = (lastRequests.get(orderId) ?? Promise.resolve()).then(request).catch(() => null);
  lastRequests.set(orderId, turn);
  return turn.finally(() => lastRequests.get(orderId) === turn && lastRequests.delete(orderId));
}

/** Holds a scanned dose on the server for as long as it is on the pass. */
export function useClaim(pass: Pass, { attempt, order: { patientId }, findings }: CheckedLine): void {
  const { session, queue } = useRuntime();
  const { mutate } = useSWRConfig();
  const { id, orderId, dueAt } = attempt;
  const isWanted = isScanned(attempt);
  const isOnline = useIsOnline();
  const isAnothers = findings.some(({ code }) => code === 'claimed');

  // It asks again when the network comes back, and when the other nurse lets go.
  useLayoutEffect(() => {
    if (!isWanted) return;
    let isCurrent = true;
    const giveUp = (): void => pass.change(id, { claim: 'unanswered' });
    const timer = setTimeout(giveUp, policy.medications.claimWaitSeconds * 1000);
    pass.change(id, { claim: isOnline ? undefined : 'unanswered' });
    void inTurn(orderId, async () =>
      keepChart(mutate, await session.call(claimDose, { patientId, orderId, dueAt })),
    ).then((chart) => {
      clearTimeout(timer);
      if (isCurrent) pass.change(id, { claim: chart ? 'answered' : 'unanswered' });
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [pass, session, mutate, id, patientId, orderId, dueAt, isWanted, isOnline, isAnothers]);

  useEffect(() => {
    if (!isWanted) return;
    return () => {
      // A charted dose keeps its claim until its record arrives. A release that fails leaves it to lapse.
      const isCharted = queue.state.getState().entries.some(({ fact }) => fact.id === id);
      if (!isCharted) void inTurn(orderId, () => session.call(releaseDose, { patientId, orderId, dueAt }));
    };
  }, [session, queue, id, patientId, orderId, dueAt, isWanted]);
}
