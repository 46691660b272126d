import type { Patient } from '@bedside/clinical/patients';
import { groupIntoTubes, type LabOrderState } from '@bedside/clinical/specimens';
import type { ReactNode } from 'react';
import type { ScanListener } from '../../scanning/scan-router';
import { LabelSheet } from '../labels/label-sheet';
import { patientLabel } from '../labels/patient-label';
import { t } from './strings';

const LONGEST_LINE = 60;

/** Unlike a name, a test's long title can be cut: the code says which order it is. */
function shorten(words: string): string {
  return words.length > LONGEST_LINE ? `${words.slice(0, LONGEST_LINE)}...` : words;
}

interface TubeLabelsProps {
  patient: Patient;
  orders: LabOrderState[];
  onScan: ScanListener;
  onClose: () => void;
}

export function TubeLabels({ patient, orders, ...sheet }: TubeLabelsProps): ReactNode {
  const labels = groupIntoTubes(orders).map((tube) => {
    const [{ labelBarcode: code, container, draw }] = tube;
    const test = tube.map((order) => order.test).join(', ');
    const lines = [
      ...(tube.some(({ priority }) => priority === 'stat') ? [t('priority.stat')] : []),
      draw > 1 ? t('redrawLine', { test }) : test,
      ...(container ? [container] : []),
    ];
    return patientLabel(patient, { kind: 'specimen', code, lines: lines.map(shorten) });
  });
  return <LabelSheet {...sheet} title={t('labels')} patientId={patient.id} labels={labels} />;
}
