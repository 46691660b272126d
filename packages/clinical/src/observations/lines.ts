import type { Id } from '../fields/index.ts';
import { type ChartRecord, currentRecords, earlierVersions } from '../records/index.ts';
import { DAY_MS, type Instant } from '../time/index.ts';
import type { Device, Procedure } from './facts.ts';

export const deviceNames: Record<Device, string> = {
  'peripheral-iv': 'Peripheral IV',
  'central-line': 'Central line',
  picc: 'PICC',
  'arterial-line': 'Arterial line',
  'urinary-catheter': 'Urinary catheter',
  'gastric-tube': 'Gastric tube',
  'wound-drain': 'Wound drain',
  'chest-drain': 'Chest drain',
};

/** A line, drain or catheter. */
export interface Line {
  placementId: Id;
  device: Device;
  site: string;
  placedAt: Instant;
  /** Whole periods of 24 hours. */
  daysInPlace: number;
}

/** Oldest first. */
export function linesInPlace(records: readonly ChartRecord[], now: Instant): Line[] {
  const procedures = currentRecords(records, 'procedure');
  const removed = new Set(
    procedures.flatMap(({ body }) => (body.action === 'removed' ? body.placementId : [])),
  );
  return procedures.flatMap((record) => {
    const { id, body, occurredAt } = record;
    if (body.action !== 'placed') return [];
    // A removal names the version that the nurse saw, which may have been corrected since.
    if ([record, ...earlierVersions(record, records)].some((version) => removed.has(version.id))) return [];
    const daysInPlace = Math.max(0, Math.floor((Date.parse(now) - Date.parse(occurredAt)) / DAY_MS));
    return [{ placementId: id, device: body.device, site: body.site, placedAt: occurredAt, daysInPlace }];
  });
}

export function writeProcedure(procedure: Procedure): string {
  return procedure.action === 'performed'
    ? procedure.name
    : `${deviceNames[procedure.device]} ${procedure.action}`;
}
