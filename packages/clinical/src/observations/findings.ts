import { policy } from '../policy/index.ts';
import { type Consciousness, type LimitedMeasure, limitedMeasureSchema, type Vitals } from './facts.ts';
import { UNLIMITED, type VitalLimits } from './limits.ts';
import { isWithin, type Measure, measures, writeMeasure } from './measures.ts';
import { news2, writeNews2 } from './news2.ts';

const priorities = ['critical', 'high', 'medium'] as const;
export type FindingPriority = (typeof priorities)[number];

export const causeByMeasure = {
  heartRate: 'pulse',
  systolic: 'blood-pressure',
  diastolic: 'blood-pressure',
  respiratoryRate: 'respirations',
  spo2: 'spo2',
  temperature: 'temperature',
  glucose: 'glucose',
} as const;

/** Something in a reading that the team must hear of. `words` name no patient. */
export interface Finding {
  cause: (typeof causeByMeasure)[LimitedMeasure] | 'consciousness' | 'news2' | 'age-unknown';
  priority: FindingPriority;
  words: string;
}

export const consciousnessLevels: Record<Consciousness, { words: string; priority?: FindingPriority }> = {
  alert: { words: 'Alert' },
  confused: { words: 'New confusion', priority: 'high' },
  voice: { words: 'Responds only to voice', priority: 'high' },
  pain: { words: 'Responds only to pain', priority: 'critical' },
  unresponsive: { words: 'Unresponsive', priority: 'critical' },
};

/** On scale 2 too much oxygen earns three NEWS2 points, unless a prescription sets its own ceiling. */
function isOverOxygenated(spo2: number, vitals: Vitals, limits: VitalLimits): boolean {
  const { prescribed } = limits;
  if (prescribed?.spo2Scale !== 2 || prescribed.limits.spo2?.high !== undefined) return false;
  return spo2 > policy.vitals.scale2Spo2 && news2(vitals, limits)?.parts.spo2 === 3;
}

function isBorderline(spo2: number, { group, prescribed }: VitalLimits): boolean {
  const isUsualFloor = group === 'adult' && prescribed?.limits.spo2?.low === undefined;
  return isUsualFloor && isWithin(spo2, policy.vitals.adult.borderlineSpo2);
}

/** How urgent one value of a reading is. Null where it is missing or within the patient's limits. */
export function priorityOf(measure: Measure, vitals: Vitals, limits: VitalLimits): FindingPriority | null {
  const value = vitals[measure];
  if (value === undefined) return null;
  if (!isWithin(value, limits.entry[measure] ?? UNLIMITED)) return 'critical';
  if (isWithin(value, limits.normal[measure] ?? UNLIMITED)) {
    return measure === 'spo2' && isOverOxygenated(value, vitals, limits) ? 'high' : null;
  }
  if (measure === 'spo2' && isBorderline(value, limits)) return 'medium';
  return isWithin(value, limits.safe[measure] ?? UNLIMITED) ? 'high' : 'critical';
}

function measureFinding(measure: LimitedMeasure, vitals: Vitals, limits: VitalLimits): Finding | null {
  const value = vitals[measure];
  const priority = priorityOf(measure, vitals, limits);
  if (value === undefined || !priority) return null;
  const onOxygen = measure === 'spo2' && vitals.oxygen === 'oxygen' ? ' on oxygen' : '';
  const words = `${measures[measure].name} ${writeMeasure(measure, value)}${onOxygen}`;
  return { cause: causeByMeasure[measure], priority, words };
}

function consciousnessFinding({ consciousness }: Vitals): Finding | null {
  const { words, priority } = consciousnessLevels[consciousness ?? 'alert'];
  return priority ? { cause: 'consciousness', priority, words } : null;
}

function news2Finding(vitals: Vitals, limits: VitalLimits): Finding | null {
  const score = news2(vitals, limits);
  const { high, critical } = policy.vitals.news2;
  if (!score || score.total < high) return null;
  return { cause: 'news2', priority: score.total < critical ? 'high' : 'critical', words: writeNews2(score) };
}

function ageFinding(vitals: Vitals, { isAgeUnknown, group }: VitalLimits): Finding | null {
  const dependsOnAge = limitedMeasureSchema.options.some((measure) => vitals[measure] !== undefined);
  if (!isAgeUnknown || !dependsOnAge) return null;
  const words = `Birth date unknown: vitals were checked against ${group} limits`;
  return { cause: 'age-unknown', priority: 'medium', words };
}

/** One finding for each cause, most urgent first. The phone and the server both call this. */
export function evaluateVitals(vitals: Vitals, limits: VitalLimits): Finding[] {
  const findings = [
    ...limitedMeasureSchema.options.map((measure) => measureFinding(measure, vitals, limits)),
    consciousnessFinding(vitals),
    news2Finding(vitals, limits),
    ageFinding(vitals, limits),
  ]
    .filter((finding) => finding !== null)
    .sort((a, b) => priorities.indexOf(a.priority) - priorities.indexOf(b.priority));
  return findings.filter((finding) => findings.find(({ cause }) => cause === finding.cause) === finding);
}
