import { doseBody, ordersReadAt, type Situation } from '@bedside/clinical/medications';
import { signal } from '../../../platform/signal';
import { useRuntime } from '../../../shell/runtime-context';
import { type Draft, useRecordFacts } from '../../../sync/use-queue';
import { toast } from '../../../ui/toasts';
import { t } from '../strings';
import { checkBedside, checkLines, isScanned, type Pass } from './pass';

/** Charts every scanned dose or none, after checking them all once more at the instant that is charted. */
export function useConfirm(pass: Pass, situationNow: () => Situation): () => Promise<void> {
  const { clock, presence } = useRuntime();
  const record = useRecordFacts();

  const chartDoses = async (): Promise<boolean> => {
    await pass.claimsSettled();
    const situation = situationNow();
    const { chart, now } = situation;
    const { identified } = presence.state.getState();
    const band = identified?.patientId === chart.patient.id ? identified.band : null;
    const lines = pass.lines.filter(isScanned);
    const drafts = checkLines(lines, situation)
      .reverse()
      .flatMap((check): Draft[] => {
        const body = doseBody(check, ordersReadAt(chart));
        return body
          ? [{ kind: 'dose', id: check.attempt.id, patientId: chart.patient.id, band, occurredAt: now, body }]
          : [];
      });
    if (drafts.length < lines.length || checkBedside(situation, band, clock.isVerified).length > 0) {
      signal('stop');
      return false;
    }
    await record(...drafts);
    const wasOffline = lines.some(({ claim }) => claim === 'unanswered');
    toast.success(t('given', { count: drafts.length }), {
      description: wasOffline ? t('unclaimed') : undefined,
    });
    return true;
  };

  return async () => {
    if (pass.state.getState().stage !== 'scanning') return;
    pass.state.setState({ stage: 'confirming' });
    let isCharted = false;
    try {
      isCharted = await chartDoses();
    } finally {
      pass.state.setState(isCharted ? { stage: 'charted', lines: [] } : { stage: 'scanning' });
    }
  };
}
