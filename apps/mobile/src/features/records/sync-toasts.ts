import { isAuditOnly } from '@bedside/clinical/records';
import { useEffect, useRef } from 'react';
import { useIsOnline } from '../../shell/runtime-context';
import { useQueued } from '../../sync/use-queue';
import { useWorkingSet } from '../../sync/use-working-set';
import { Explained } from '../../ui/explain';
import { showFailure } from '../../ui/use-action';
import { toast } from '../../ui/toasts';
import { t } from './strings';

/** Tells the nurse, wherever they are, when a record is refused and when an offline backlog has gone. */
export function SyncToasts(): null {
  const [{ me }, isOnline] = [useWorkingSet(), useIsOnline()];
  const unsent = useQueued(
    ({ fact, author, receivedAt }) => !receivedAt && author.userId === me.id && !isAuditOnly(fact.kind),
  );
  const before = useRef({ unsent, hasBacklog: false });

  useEffect(() => {
    const refusal = unsent.find((entry) => entry.failure && !before.current.unsent.includes(entry))?.failure;
    if (refusal) showFailure(new Explained(t('refusedToast', { cause: refusal.message })));
    if (before.current.hasBacklog && unsent.length === 0) toast.success(t('caughtUp'));
    before.current = { unsent, hasBacklog: unsent.length > 0 && (before.current.hasBacklog || !isOnline) };
  }, [unsent, isOnline]);
  return null;
}
