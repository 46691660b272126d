import { handoffBefore } from '../assignments/index.ts';
import {
  type DoseSlot,
  dosesTaken,
  type DoseTaken,
  hasEnded,
  isOutstanding,
  type MedChart,
  timetable,
} from '../medications/index.ts';
import { type Measure, type Reading, readingsOf } from '../observations/index.ts';
import { type MedOrder, phaseAt } from '../orders/index.ts';
import { policy } from '../policy/index.ts';
import { type ChartRecord, currentRecords } from '../records/index.ts';
import { addHours, type Instant, nextShift, type Shift, shiftAt, type ShiftCalendar } from '../time/index.ts';

const TREND_READINGS = 3;
const trendMeasures: Measure[] = [
  'heartRate',
  'systolic',
  'respiratoryRate',
  'spo2',
  'temperature',
  'pain',
  'glucose',
];

/** The shift that a handoff reports on, which stays the same on both sides of the change of shift. */
export function shiftReported(now: Instant, calendar: ShiftCalendar): Shift {
  return shiftAt(handoffBefore(now), calendar);
}

/** The last day's latest readings, oldest first, of each measure that has more than one. */
export function vitalTrends(
  records: readonly ChartRecord[],
  now: Instant,
): { measure: Measure; readings: Reading[] }[] {
  return trendMeasures
    .map((measure) => ({
      measure,
      readings: readingsOf(records, measure)
        .filter(({ at }) => at > addHours(now, -policy.team.handoffTrendHours))
        .slice(-TREND_READINGS),
    }))
    .filter(({ readings }) => readings.length > 1);
}

export interface MedicationReport {
  /** Still to be given by the end of the next shift, or missed in this one. */
  due: DoseSlot[];
  /** Held or refused in this shift. */
  withheld: ChartRecord<'dose'>[];
  asNeeded: { order: MedOrder; last: DoseTaken | undefined }[];
  /** On hold, or waiting for a charge nurse's review. */
  blocked: MedOrder[];
}

export function medicationReport(chart: MedChart, now: Instant, calendar: ShiftCalendar): MedicationReport {
  const shift = shiftReported(now, calendar);
  const until = nextShift(shift, calendar).endsAt;
  const taken = dosesTaken(chart);
  const orders = chart.orders.filter((order) => order.status !== 'discontinued' && !hasEnded(order, now));
  const blocked = orders.filter(({ status, review }) => status === 'on-hold' || review !== null);
  return {
    due: timetable(chart, now, calendar.zone).filter((slot) =>
      slot.state === 'missed' ? slot.closesAt >= shift.startsAt : isOutstanding(slot) && slot.dueAt < until,
    ),
    withheld: currentRecords(chart.records, 'dose').filter(
      ({ body, occurredAt }) => body.status !== 'given' && occurredAt >= shift.startsAt,
    ),
    asNeeded: orders
      .filter((order) => !blocked.includes(order) && phaseAt(order, now)?.schedule.kind === 'as-needed')
      .map((order) => ({ order, last: taken.findLast(({ orderId }) => orderId === order.id) })),
    blocked,
  };
}
