import type { ChartRecord } from '@bedside/clinical/records';
import { type ReactNode, useState } from 'react';
import { type Draft, useRecordFacts } from '../../sync/use-queue';
import { toast } from '../../ui/toasts';
import { ReasonSheet } from './reason-sheet';

export interface SaveOrCorrect {
  /** A correction keeps the time of care unless the draft gives another. */
  save: (draft: Draft, savedMessage?: string) => Promise<void>;
  /** For `LeaveGuard`'s `isDone`. */
  isSaved: boolean;
  /** The form draws this anywhere. */
  reasonSheet: ReactNode;
}

/** Saves a form's record. Given an `original`, it asks for a reason and saves that record's next version. */
export function useSaveOrCorrect(original: ChartRecord | undefined): SaveOrCorrect {
  const record = useRecordFacts();
  const [corrected, setCorrected] = useState<Draft | null>(null);
  const [isSaved, setSaved] = useState(false);

  const save: SaveOrCorrect['save'] = async (draft, savedMessage) => {
    // The form can still be tapped while it slides away.
    if (isSaved) return;
    if (original) return setCorrected({ ...draft, occurredAt: draft.occurredAt ?? original.occurredAt });
    await record(draft);
    if (savedMessage) toast.success(savedMessage);
    setSaved(true);
  };

  const reasonSheet = original && corrected && (
    <ReasonSheet
      purpose="correct"
      of={original.id}
      draft={corrected}
      onSaved={() => setSaved(true)}
      onClose={() => setCorrected(null)}
    />
  );
  return { save, isSaved, reasonSheet };
}
