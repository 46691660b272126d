import {
  consciousnessLevels,
  type Measure,
  news2,
  news2Risk,
  priorityOf,
  type VitalLimits,
  type Vitals,
  writeDigits,
} from '@bedside/clinical/observations';
import { t } from '../strings';

export const flowsheetRows = [
  'heartRate',
  'systolic',
  'respiratoryRate',
  'spo2',
  'oxygen',
  'temperature',
  'consciousness',
  'news2',
  'pain',
  'glucose',
  'weight',
] as const;
export type FlowsheetRow = (typeof flowsheetRows)[number];

export interface Cell {
  text: string;
  isAlerting: boolean;
}

/** One set as a column of the flowsheet. */
export function cellsOf(vitals: Vitals, limits: VitalLimits): Record<FlowsheetRow, Cell | undefined> {
  const { oxygen, oxygenFlow, consciousness } = vitals;
  const cell = (...shown: Measure[]): Cell | undefined => {
    const text = writeDigits(vitals, ...shown);
    const isAlerting = shown.some((measure) => priorityOf(measure, vitals, limits));
    return text ? { text, isAlerting } : undefined;
  };
  const score = news2(vitals, limits);

  return {
    heartRate: cell('heartRate'),
    systolic: cell('systolic', 'diastolic'),
    respiratoryRate: cell('respiratoryRate'),
    spo2: cell('spo2'),
    oxygen: oxygen && {
      text: oxygenFlow ? t('cell.flow', { flow: oxygenFlow }) : t(`cell.${oxygen}`),
      isAlerting: false,
    },
    temperature: cell('temperature'),
    consciousness: consciousness && {
      text: t(`acvpu.${consciousness}`).charAt(0),
      isAlerting: consciousnessLevels[consciousness].priority !== undefined,
    },
    news2: score
      ? {
          text: score.isComplete ? String(score.total) : t('incomplete'),
          isAlerting: ['medium', 'high'].includes(news2Risk(score) ?? ''),
        }
      : undefined,
    pain: cell('pain'),
    glucose: cell('glucose'),
    weight: cell('weight'),
  };
}
