import { type MedOrder, type Phase, type ScheduledDose, scheduledDoses } from '../orders/index.ts';
import { policy } from '../policy/index.ts';
import { type ChartRecord, currentRecords } from '../records/index.ts';
import {
  addHours,
  addMinutes,
  compareInstants,
  type Instant,
  minutesBetween,
  type Zone,
} from '../time/index.ts';
import { type DoseElsewhere, isSameDose, type MedChart } from './chart.ts';

/** How far the timetable reaches, back and ahead. Charts keep a dose's record for twice this. */
export const TIMETABLE_HOURS = 24;

export interface DoseOutcome {
  status: 'given' | 'held' | 'refused';
  at: Instant;
  by: string | null;
  reason: string | null;
}

/** A scheduled dose with what has become of it. */
export interface DoseSlot {
  order: MedOrder;
  phase: Phase;
  dueAt: Instant;
  opensAt: Instant;
  closesAt: Instant;
  /** An overdue dose is missed once the next one's window opens, or its order is over. */
  state: DoseOutcome['status'] | 'upcoming' | 'due' | 'overdue' | 'missed';
  outcome: DoseOutcome | null;
}

type Timetabled = Pick<MedChart, 'patient' | 'records' | 'orders' | 'dosesElsewhere'>;

export function nearestDose<Dose extends { dueAt: Instant }>(
  doses: readonly Dose[],
  to: Instant,
): Dose | undefined {
  const distance = ({ dueAt }: Dose): number => Math.abs(minutesBetween(dueAt, to));
  return [...doses].sort((a, b) => distance(a) - distance(b))[0];
}

/** An order for one instant says when the dose is due, and not that it may no longer be given. */
export function hasEnded({ phases }: MedOrder, now: Instant): boolean {
  return (
    phases.length > 0 &&
    phases.every(({ startsAt, endsAt }) => endsAt !== null && startsAt < endsAt && endsAt < now)
  );
}

/** The hospital's record names the order and not the dose, so it is taken for the one that was open. */
function dueAtOf({ givenAt }: DoseElsewhere, order: MedOrder, doses: ScheduledDose[]): Instant | undefined {
  const opened = doses.filter(({ dueAt }) => dueAt <= addMinutes(givenAt, order.windowMinutes));
  return nearestDose(opened, givenAt)?.dueAt;
}

function outcomeOf(records: ChartRecord<'dose'>[], elsewhere: DoseElsewhere | undefined): DoseOutcome | null {
  const given = records.find(({ body }) => body.status === 'given');
  if (elsewhere && !given)
    return { status: 'given', at: elsewhere.givenAt, by: elsewhere.givenBy, reason: null };
  const record = given ?? records.at(-1);
  return record
    ? { status: record.body.status, at: record.occurredAt, by: record.userName, reason: record.body.reason }
    : null;
}

function slotsOf(
  order: MedOrder,
  chart: Timetabled,
  records: ChartRecord<'dose'>[],
  now: Instant,
  zone: Zone,
): DoseSlot[] {
  const span = { from: addHours(now, -TIMETABLE_HOURS), to: addHours(now, TIMETABLE_HOURS) };
  const doses = scheduledDoses(order, span, zone);
  const stoppedAt = order.inactiveSince ?? chart.patient.dischargedAt;
  // An order for a single dose is used up by it, even if the order is moved to another time afterwards.
  const isSingle = order.phases.length === 1 && order.phases[0]?.schedule.kind === 'once';
  const own = records.filter(({ body }) => body.orderId === order.id);
  const elsewhere = new Map(
    chart.dosesElsewhere
      .filter(({ orderId }) => orderId === order.id)
      .map((dose) => [isSingle ? doses[0]?.dueAt : dueAtOf(dose, order, doses), dose]),
  );

  return doses.flatMap(({ dueAt, phase }, index): DoseSlot[] => {
    const [opensAt, closesAt] = [
      addMinutes(dueAt, -order.windowMinutes),
      addMinutes(dueAt, order.windowMinutes),
    ];
    const charted = isSingle ? own : own.filter(({ body }) => isSameDose(body, { orderId: order.id, dueAt }));
    const outcome = outcomeOf(charted, elsewhere.get(dueAt));
    const slot = { order, phase, dueAt, opensAt, closesAt, outcome };
    if (outcome) return [{ ...slot, state: outcome.status }];
    if (stoppedAt !== null) return closesAt < stoppedAt ? [{ ...slot, state: 'missed' }] : [];
    if (now <= closesAt) return [{ ...slot, state: now < opensAt ? 'upcoming' : 'due' }];
    const next = doses[index + 1];
    const isOvertaken = next ? addMinutes(next.dueAt, -order.windowMinutes) <= now : hasEnded(order, now);
    return [{ ...slot, state: isOvertaken ? 'missed' : 'overdue' }];
  });
}

/** Every scheduled dose from a day ago to a day ahead, in order of time. */
export function timetable(chart: Timetabled, now: Instant, zone: Zone): DoseSlot[] {
  const records = currentRecords(chart.records, 'dose');
  return chart.orders
    .flatMap((order) => slotsOf(order, chart, records, now, zone))
    .sort((a, b) => compareInstants(a.dueAt, b.dueAt));
}

export function isDueNow({ state }: DoseSlot): boolean {
  return state === 'due' || state === 'overdue';
}

/** Whether a dose is still to be given. */
export function isOutstanding(slot: DoseSlot): boolean {
  return slot.state === 'upcoming' || isDueNow(slot);
}

/** Null for an order that has stood as it is for a shift or more. */
export function orderNews({ version, changedAt }: MedOrder, now: Instant): 'new' | 'changed' | null {
  if (addHours(changedAt, policy.medications.newOrderHours) < now) return null;
  return version === 1 ? 'new' : 'changed';
}
