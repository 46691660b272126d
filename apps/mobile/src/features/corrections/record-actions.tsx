import { judgeCorrection } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { type ReactNode, useState } from 'react';
import { useOpen } from '../../shell/routes';
import { useNow, useRuntime } from '../../shell/runtime-context';
import type { Draft } from '../../sync/use-queue';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRecordViews } from '../records/record-card';
import { AddendumSheet } from './addendum-sheet';
import { ReasonSheet } from './reason-sheet';
import { t } from './strings';
import type { Versions } from './use-versions';

/** What the user may do to a record or, where it is closed to them, why. */
export function RecordActions({ chart, newest, earlier }: Versions & { chart: Chart }): ReactNode {
  const [{ me }, now, open] = [useWorkingSet(), useNow(), useOpen()];
  const [sheet, setSheet] = useState<'withdraw' | 'addendum' | null>(null);
  const close = (): void => setSheet(null);
  const { id, kind, body, patientId, occurredAt } = newest;
  const { clock } = useRuntime();
  const { correct, needsVerifiedClock } = useRecordViews()(kind);
  const [refusal] = judgeCorrection(newest, earlier, { userId: me.id, at: now }).refusals ?? [];
  const clockMessage = needsVerifiedClock && !clock.isVerified ? t('clockUnverified') : undefined;
  const refusalMessage = refusal?.message ?? clockMessage;
  const mayAddend = me.role === 'charge' && kind !== 'addendum';
  if (!correct && !mayAddend) return null;
  return (
    <Footer>
      {correct && refusalMessage !== undefined && (
        <Text variant="caption" color="muted" center>
          {refusalMessage}
        </Text>
      )}
      {mayAddend && (
        <Button
          kind="secondary"
          icon={MessageSquarePlus}
          label={t('addAddendum')}
          onPress={() => setSheet('addendum')}
        />
      )}
      {correct && refusalMessage === undefined && (
        <Row>
          <Button grow kind="secondary" label={t('inError')} onPress={() => setSheet('withdraw')} />
          {correct !== 'in-error-only' && (
            <Button grow label={t('correct')} onPress={() => open(correct(newest, chart))} />
          )}
        </Row>
      )}
      {sheet === 'withdraw' && (
        <ReasonSheet
          purpose="withdraw"
          of={id}
          draft={{ kind, body, patientId, occurredAt } as Draft}
          onClose={close}
        />
      )}
      <AddendumSheet about={newest} isOpen={sheet === 'addendum'} onClose={close} />
    </Footer>
  );
}
