import { policy } from '../policy/index.ts';
import type { Vitals } from './facts.ts';
import type { VitalLimits } from './limits.ts';

// The National Early Warning Score 2 is the work of the Royal College of Physicians (London, 2017).

export const news2Parts = [
  'respiratoryRate',
  'spo2',
  'oxygen',
  'systolic',
  'heartRate',
  'consciousness',
  'temperature',
] as const;
export type News2Part = (typeof news2Parts)[number];

export interface News2 {
  /** Null for a part that was not measured. */
  parts: Record<News2Part, number | null>;
  /** Of an incomplete score this is only the least that it can be. */
  total: number;
  isComplete: boolean;
}

/** Each step is the highest value that earns its points. */
type Steps = [upTo: number, points: number][];

// prettier-ignore
const steps = {
  respiratoryRate: [[8, 3], [11, 1], [20, 0], [24, 2], [Infinity, 3]],
  spo2Scale1: [[91, 3], [93, 2], [95, 1], [Infinity, 0]],
  spo2Scale2OnAir: [[83, 3], [85, 2], [87, 1], [Infinity, 0]],
  spo2Scale2OnOxygen: [[83, 3], [85, 2], [87, 1], [92, 0], [94, 1], [96, 2], [Infinity, 3]],
  systolic: [[90, 3], [100, 2], [110, 1], [219, 0], [Infinity, 3]],
  heartRate: [[40, 3], [50, 1], [90, 0], [110, 1], [130, 2], [Infinity, 3]],
  temperature: [[35, 3], [36, 1], [38, 0], [39, 1], [Infinity, 2]],
} satisfies Record<string, Steps>;

function pointsFor(value: number | undefined, table: Steps): number | null {
  return value === undefined ? null : (table.find(([upTo]) => value <= upTo)?.[1] ?? null);
}

function spo2Points({ spo2, oxygen }: Vitals, scale: 1 | 2): number | null {
  if (scale === 1) return pointsFor(spo2, steps.spo2Scale1);
  const points = {
    air: pointsFor(spo2, steps.spo2Scale2OnAir),
    oxygen: pointsFor(spo2, steps.spo2Scale2OnOxygen),
  };
  if (oxygen) return points[oxygen];
  return points.air === points.oxygen ? points.air : null;
}

export function hasNews2Part(vitals: Vitals): boolean {
  return news2Parts.some((part) => vitals[part] !== undefined);
}

/** Null for children and new mothers, for whom it was not made, and for a set with none of its parts. */
export function news2(vitals: Vitals, limits: Pick<VitalLimits, 'group' | 'prescribed'>): News2 | null {
  if (limits.group !== 'adult' || !hasNews2Part(vitals)) return null;
  const { oxygen, consciousness } = vitals;
  const parts = {
    respiratoryRate: pointsFor(vitals.respiratoryRate, steps.respiratoryRate),
    spo2: spo2Points(vitals, limits.prescribed?.spo2Scale ?? 1),
    oxygen: oxygen ? { air: 0, oxygen: 2 }[oxygen] : null,
    systolic: pointsFor(vitals.systolic, steps.systolic),
    heartRate: pointsFor(vitals.heartRate, steps.heartRate),
    consciousness: consciousness ? 3 * Number(consciousness !== 'alert') : null,
    temperature: pointsFor(vitals.temperature, steps.temperature),
  };
  const known = Object.values(parts).filter((points) => points !== null);
  return {
    parts,
    total: known.reduce((sum, points) => sum + points, 0),
    isComplete: known.length === news2Parts.length,
  };
}

/** The clinical risk. `single` is one sign at three points. An incomplete score is never `low`. */
export function news2Risk({ parts, total, isComplete }: News2): 'low' | 'single' | 'medium' | 'high' | null {
  if (total >= policy.vitals.news2.critical) return 'high';
  if (total >= policy.vitals.news2.high) return 'medium';
  if (Object.values(parts).includes(3)) return 'single';
  return isComplete ? 'low' : null;
}

export function writeNews2({ total, isComplete }: News2): string {
  if (isComplete) return `NEWS2 ${total}`;
  return total > 0 ? `NEWS2 incomplete, at least ${total}` : 'NEWS2 incomplete';
}
