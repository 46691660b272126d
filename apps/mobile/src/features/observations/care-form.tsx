import type { ChartRecord, Fact, FactKind } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useRuntime } from '../../shell/runtime-context';
import type { Draft } from '../../sync/use-queue';
import { Button } from '../../ui/button';
import { LeaveGuard } from '../../ui/form';
import { Body, Footer } from '../../ui/screen';
import { TimeField } from '../../ui/time-field';
import { toast } from '../../ui/toasts';
import { type SaveOrCorrect, useSaveOrCorrect } from '../corrections/use-save-or-correct';
import { t } from './strings';

export interface CareFormProps<Kind extends FactKind> {
  chart: Chart;
  /** The record that the form corrects. */
  original?: ChartRecord<Kind>;
}

type Entry = { [Kind in FactKind]: Pick<Fact<Kind>, 'kind' | 'body'> }[FactKind] & Pick<Draft, 'dependsOn'>;

export interface CareEntry extends Omit<SaveOrCorrect, 'save'> {
  /** The time of care. Null is now. */
  at: Instant | null;
  setAt: (at: Instant | null) => void;
  isTimeChanged: boolean;
  save: (entry: Entry, savedMessage: string) => Promise<void>;
}

/** What every Document Care form has besides its fields. */
export function useCareEntry({ chart, original }: { chart: Chart; original?: ChartRecord }): CareEntry {
  const { clock } = useRuntime();
  const { save, ...saving } = useSaveOrCorrect(original);
  const firstAt = original?.occurredAt ?? null;
  const [at, setAt] = useState(firstAt);
  return {
    ...saving,
    at,
    setAt,
    isTimeChanged: at !== firstAt,
    save: (entry, savedMessage) =>
      save({ ...entry, patientId: chart.patient.id, occurredAt: at ?? clock.now() }, savedMessage),
  };
}

/** For a Save that found problems, since the field with one may be out of view. */
export function warnOfInvalid(): void {
  toast.warning(t('checkFields'));
}

interface PromptsProps {
  entry: CareEntry;
  isDirty: boolean;
}

/** The questions that come before a correction is saved, or an unsaved form is left. */
export function CarePrompts({ entry, isDirty }: PromptsProps): ReactNode {
  return (
    <>
      {entry.reasonSheet}
      <LeaveGuard isDirty={isDirty || entry.isTimeChanged} isDone={entry.isSaved} />
    </>
  );
}

interface FrameProps extends PromptsProps {
  onSave: () => Promise<unknown>;
  aboveSave?: ReactNode;
  timeError?: string;
}

export function CareForm({
  entry,
  isDirty,
  onSave,
  aboveSave,
  timeError,
  children,
}: PropsWithChildren<FrameProps>): ReactNode {
  return (
    <>
      <Body>
        {children}
        <TimeField label={t('time')} value={entry.at} onChange={entry.setAt} error={timeError} />
      </Body>
      <Footer>
        {aboveSave}
        <Button label={t('save')} onPress={timeError ? warnOfInvalid : onSave} />
      </Footer>
      <CarePrompts entry={entry} isDirty={isDirty} />
    </>
  );
}
