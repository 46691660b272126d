import { evaluateVitals, type Finding, limitsFor } from '@bedside/clinical/observations';
import type { Fact } from '@bedside/clinical/records';
import type { Zone } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { type ReactNode, useState } from 'react';
import type { QueueEntry } from '../../../sync/queue-entry';
import { useChart } from '../../../sync/use-chart';
import { useIsStuck } from '../../../sync/use-is-stuck';
import { useQueued } from '../../../sync/use-queue';
import { useWorkingSet } from '../../../sync/use-working-set';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { t } from '../strings';

function isUnsentSet({ fact, receivedAt }: QueueEntry): boolean {
  return fact.kind === 'vitals' && !receivedAt && !fact.correction?.enteredInError;
}

function urgentFindings(fact: Fact, chart: Chart, zone: Zone): Finding[] {
  const isReplaced = chart.records.some(({ correction }) => correction?.of === fact.id);
  if (fact.kind !== 'vitals' || isReplaced) return [];
  const findings = evaluateVitals(fact.body, limitsFor(chart, fact.occurredAt, zone));
  return findings.filter(({ cause }) => cause !== 'age-unknown');
}

/** What the team has not heard of, in words. Empty while the set may still be on its way. */
function useUnheard(entry: QueueEntry, chart: Chart | undefined): string {
  const [{ facility }, isStuck] = [useWorkingSet(), useIsStuck(entry)];
  if (!chart || !isStuck) return '';
  return urgentFindings(entry.fact, chart, facility.zone)
    .map(({ words }) => words)
    .join(' · ');
}

function Interruption({ entry }: { entry: QueueEntry }): ReactNode {
  const chart = useChart(entry.fact.patientId).data;
  const unheard = useUnheard(entry, chart);
  const [isDismissed, setDismissed] = useState(false);
  if (!chart || !unheard || isDismissed) return null;
  const dismiss = (): void => setDismissed(true);
  const { name, room } = chart.patient;
  return (
    <Sheet
      title={t('notNotified')}
      onClose={dismiss}
      footer={<Button tone="urgent" label={t('understood')} onPress={dismiss} />}
    >
      <Notice tone="urgent" title={unheard} message={t('who', { name, room })} />
      <Text>{t('notNotifiedHelp')}</Text>
    </Sheet>
  );
}

/** Interrupts the nurse, wherever they are, when a reading of theirs needs an alert and cannot be sent. */
export function NotNotifiedWatch(): ReactNode {
  const { me } = useWorkingSet();
  return useQueued((entry) => isUnsentSet(entry) && entry.author.userId === me.id).map((entry) => (
    <Interruption key={entry.fact.id} entry={entry} />
  ));
}

function Reminder({ entry, chart }: { entry: QueueEntry; chart: Chart }): ReactNode {
  const unheard = useUnheard(entry, chart);
  return unheard ? <Notice tone="urgent" title={t('notNotified')} message={unheard} /> : null;
}

/** Stays in the chart until the server has the reading. */
export function NotNotifiedNotices({ chart }: { chart: Chart }): ReactNode {
  return useQueued((entry) => isUnsentSet(entry) && entry.fact.patientId === chart.patient.id).map(
    (entry) => <Reminder key={entry.fact.id} entry={entry} chart={chart} />,
  );
}
