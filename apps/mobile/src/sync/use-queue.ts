import type { Id } from '@bedside/clinical/fields';
import type { Fact, FactKind } from '@bedside/clinical/records';
import { factSchema } from '@bedside/contract/records';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../shell/runtime-context';
import type { QueueEntry } from './queue-entry';
import { SignedOut } from './session';

/** A fact with only what its screen knows. Both of its times default to now. */
export type Draft = {
  [Kind in FactKind]: Pick<Fact<Kind>, 'kind' | 'body' | 'patientId'> &
    Partial<Fact<Kind>> & { dependsOn?: Id[] };
}[FactKind];

/** The phone could not store a record, so nothing was charted. */
export class NotStored extends Error {}

/** Charts facts, online or not. It resolves once all are durably on the phone, and otherwise stores none. */
export function useRecordFacts(): (...drafts: Draft[]) => Promise<void> {
  const { session, queue, clock, newId } = useRuntime();
  return useCallback(
    async (...drafts) => {
      const { signIn, setup } = session.state.getState();
      if (!signIn) throw new SignedOut();
      const { user, upload_grant: uploadGrant } = signIn.tokens;
      const now = clock.now();
      const defaults = { occurredAt: now, documentedAt: now, band: null, correction: null };
      // Parsed here, because a fact that the server cannot parse could never be sent.
      const outgoing = drafts.map(({ dependsOn, ...draft }) => ({
        dependsOn,
        fact: factSchema.parse({ id: newId(), ...defaults, ...draft }),
      }));
      const author = { userId: user.id, userName: user.displayName, serverUrl: setup.serverUrl, uploadGrant };
      await queue.add(outgoing, author).catch((cause: unknown) => {
        throw new NotStored('The record could not be stored', { cause });
      });
    },
    [session, queue, clock, newId],
  );
}

/** Queue entries, oldest first: unsent, refused and lately sent, by anyone who has used this phone. */
export function useQueued(isWanted: (entry: QueueEntry) => boolean): QueueEntry[] {
  return useStore(
    useRuntime().queue.state,
    useShallow(({ entries }) => entries.filter(isWanted)),
  );
}
