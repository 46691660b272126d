import type { Id } from '@bedside/clinical/fields';
import { type ReactNode, useEffect, useState } from 'react';
import { signal } from '../../platform/signal';
import type { QueueEntry } from '../../sync/queue-entry';
import { useIsStuck } from '../../sync/use-is-stuck';
import { useQueued } from '../../sync/use-queue';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { toast } from '../../ui/toasts';
import { t } from './strings';
import { useAlerts, useRefreshAlerts } from './use-alerts';

function NotNotified({
  why,
  onClose,
}: {
  why: 'unsent' | 'refused' | 'alone';
  onClose: () => void;
}): ReactNode {
  useEffect(() => signal('caution'), []);
  return (
    <Sheet
      title={t('notNotified')}
      onClose={onClose}
      footer={<Button tone="urgent" label={t('understood')} onPress={onClose} />}
    >
      <Notice tone="urgent" title={t(`why.${why}`)} />
    </Sheet>
  );
}

function Outcome({ call, onSettled }: { call: QueueEntry; onSettled: (callId: Id) => void }): ReactNode {
  const { fact, receivedAt, failure } = call;
  const [isStuck, refresh] = [useIsStuck(call), useRefreshAlerts()];
  const [isDismissed, setDismissed] = useState(false);
  const count = useAlerts().find(({ recordId }) => recordId === fact.id)?.notifiedUserIds.length;

  useEffect(() => {
    if (receivedAt) void refresh();
  }, [receivedAt, refresh]);
  useEffect(() => {
    if (!count) return;
    toast.success(t('helpCalled', { count }));
    onSettled(fact.id);
  }, [count, fact.id, onSettled]);

  if (count === 0) return <NotNotified why="alone" onClose={() => onSettled(fact.id)} />;
  return (
    isStuck &&
    !isDismissed && <NotNotified why={failure ? 'refused' : 'unsent'} onClose={() => setDismissed(true)} />
  );
}

/** Tells a nurse, on whatever screen, whether their latest call for help reached anyone. */
export function HelpCallOutcome(): ReactNode {
  const { me } = useWorkingSet();
  const call = useQueued(({ fact, author }) => fact.kind === 'help-call' && author.userId === me.id).at(-1);
  // A call that had its answer before the app started needs no second one.
  const [settledId, setSettledId] = useState(call?.receivedAt || call?.failure ? call.fact.id : null);
  return (
    call && call.fact.id !== settledId && <Outcome key={call.fact.id} call={call} onSettled={setSettledId} />
  );
}
