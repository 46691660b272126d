import { aboutOrder, patchesInPlace } from '@bedside/clinical/medications';
import type { Instant } from '@bedside/clinical/time';
import { type ReactNode, useState } from 'react';
import { LeaveGuard } from '../../../ui/form';
import { Body } from '../../../ui/screen';
import { TimeField } from '../../../ui/time-field';
import { useSaveOrCorrect } from '../../corrections/use-save-or-correct';
import { useBand } from '../../patients/identification';
import { PatchPill } from '../in-place-pills';
import { OrderCard } from '../order-card';
import { t } from '../strings';
import { BandedFooter, type OrderFormProps, orderScreen } from './order-form';

function PatchForm({ chart, order }: OrderFormProps): ReactNode {
  const { patientId } = order;
  const band = useBand(patientId);
  const { save, isSaved } = useSaveOrCorrect(undefined);
  const [occurredAt, setOccurredAt] = useState<Instant | null>(null);
  const patch = patchesInPlace(chart).find((each) => each.order.id === order.id);
  const isTooEarly = patch !== undefined && occurredAt !== null && occurredAt <= patch.dose.occurredAt;
  const submit = (): Promise<void> =>
    save(
      { kind: 'patch-removal', patientId, band, body: aboutOrder(order), ...(occurredAt && { occurredAt }) },
      t('saved'),
    );
  return (
    <>
      <Body>
        <OrderCard order={order}>{patch && <PatchPill patch={patch} />}</OrderCard>
        <TimeField
          label={t('removedAt')}
          value={occurredAt}
          onChange={setOccurredAt}
          error={isTooEarly ? t('beforeDose') : undefined}
        />
      </Body>
      <BandedFooter chart={chart} disabled={!patch || isTooEarly} onSave={submit} />
      <LeaveGuard isDirty={occurredAt !== null} isDone={isSaved} />
    </>
  );
}

export const PatchRemovalScreen = orderScreen(t('patch'), PatchForm);
