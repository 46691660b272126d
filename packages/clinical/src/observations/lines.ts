import { allVersions } from '../corrections/index.ts';
import type { Id } from '../fields/index.ts';
import { type ChartRecord, currentRecords } from '../records/index.ts';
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

/** The line that a record placed, given the id of any version of that record. */
export function lineOf(placementId: Id, records: readonly ChartRecord[], now: Instant): Line | undefined {
  const [newest] = allVersions(placementId, records);
  if (newest?.kind !== 'procedure' || newest.body.action !== 'placed') return undefined;
  const { id, body, occurredAt } = newest;
  const daysInPlace = Math.max(0, Math.floor((Date.parse(now) - Date.parse(occurredAt)) / DAY_MS));
  return { placementId: id, device: body.device, site: body.site, placedAt: occurredAt, daysInPlace };
}

/** Oldest first. */
export function linesInPlace(records: readonly ChartRecord[], now: Instant): Line[] {
  const procedures = currentRecords(records, 'procedure');
  // A removal names the version that the nurse saw, which may have been corrected since.
  const removed = procedures.flatMap(({ body }) =>
    body.action === 'removed' ? (lineOf(body.placementId, records, now)?.placementId ?? []) : [],
  );
  return procedures.flatMap(({ id }) => (removed.includes(id) ? [] : (lineOf(id, records, now) ?? [])));
}

export function writeProcedure(procedure: Procedure): string {
  return procedure.action === 'performed'
    ? procedure.name
    : `${deviceNames[procedure.device]} ${procedure.action}`;
}
