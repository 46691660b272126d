import type { Id } from '@bedside/clinical/fields';
import { type ChartRecord, type FactKind, isKind } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '../../ui/button';
import { LeaveGuard } from '../../ui/form';
import { Body, Footer } from '../../ui/screen';
import type { SaveOrCorrect } from '../corrections/use-save-or-correct';
import { t } from './strings';

export function findRecord<Kind extends FactKind>(
  { records }: Chart,
  kind: Kind,
  recordId: Id | undefined,
): Extract<ChartRecord, { kind: Kind }> | undefined {
  return records.filter((record) => isKind(record, kind)).find(({ id }) => id === recordId);
}

interface PlanFormProps {
  saving: SaveOrCorrect;
  isDirty: boolean;
  onSave: () => Promise<unknown>;
}

export function PlanForm({ saving, isDirty, onSave, children }: PropsWithChildren<PlanFormProps>): ReactNode {
  return (
    <>
      <Body>{children}</Body>
      <Footer>
        <Button label={t('save')} onPress={onSave} />
      </Footer>
      {saving.reasonSheet}
      <LeaveGuard isDirty={isDirty} isDone={saving.isSaved} />
    </>
  );
}
