import type { Id } from '@bedside/clinical/fields';
import {
  checkDrugAllergies,
  checkOrderInForce,
  type DoseSlot,
  dosesTaken,
  infusionsInPlace,
  isOutstanding,
  isStale,
  isStop,
  medicationKinds,
  patchesInPlace,
  type Situation,
  timetable,
  TIMETABLE_HOURS,
} from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import { type ChartRecord, currentRecords } from '@bedside/clinical/records';
import { addHours, compareInstants, type Instant, wallClock, type Zone } from '@bedside/clinical/time';
import { formatDay } from '../../../ui/format';
import { writeDosing } from '../../orders/wording';
import { headlineOf } from '../finding-words';
import { t as medicationText } from '../strings';
import { describePhase, joinDetails, nameOf, writeAmount } from '../wording';
import { t } from './strings';

const CHECKBOX = '☐';

export interface PrintContext extends Situation {
  describeRecord: (record: ChartRecord) => { title: string; detail?: string };
}

/** One row of a patient's printed record. Each list holds the lines of one cell, as plain text. */
export interface OrderRow {
  title: string;
  details: string[];
  history: string[];
  dueDoses: string[];
}

interface HistoryEntry {
  orderId: Id | null;
  at: Instant;
  text: string;
}

/** Always with the date, because paper is read on other days than it was printed. */
export function formatDateTime(instant: Instant, zone: Zone): string {
  const { day, time } = wallClock(instant, zone);
  return `${formatDay(day)} ${time}`;
}

/** A stale chart cannot say whether a dose was given while its window was open after `readAt`. */
function describeUnchartedDose({ state, closesAt }: DoseSlot, { chart, now }: PrintContext): string {
  if (state === 'upcoming') return '';
  if (state === 'missed' && closesAt < chart.readAt) return t('missed');
  if (isStale(chart.readAt, now)) return t('outcomeUnknown');
  return state === 'missed' || state === 'overdue' ? t(state) : '';
}

function listHistory(slots: DoseSlot[], context: PrintContext): HistoryEntry[] {
  const { chart, now, describeRecord } = context;
  const charted = currentRecords(chart.records, ...medicationKinds).map((record) => {
    const { title, detail } = describeRecord(record);
    const text = joinDetails(title, detail, record.userName);
    return { orderId: record.body.orderId, at: record.occurredAt, text };
  });
  const givenElsewhere = chart.dosesElsewhere.map((dose) => {
    const title = medicationText('givenElsewhere', { drug: nameOf(dose) });
    const text = joinDetails(title, dose.amount && writeAmount(dose.amount), dose.givenBy);
    return { orderId: dose.orderId, at: dose.givenAt, text };
  });
  const claimed = chart.doseClaims.map(({ orderId, claimedAt, userName }) => ({
    orderId,
    at: claimedAt,
    text: t('claimed', { name: userName }),
  }));
  const missed = slots
    .filter(({ state }) => state === 'missed')
    .map((slot) => ({ orderId: slot.order.id, at: slot.dueAt, text: describeUnchartedDose(slot, context) }));
  return [...charted, ...givenElsewhere, ...claimed, ...missed]
    .filter(({ at }) => at >= addHours(now, -TIMETABLE_HOURS))
    .sort((a, b) => compareInstants(a.at, b.at));
}

/** What still bears on the next dose, however long ago it was charted. */
function describeCurrentState({ id }: MedOrder, { chart, now, zone }: PrintContext): string[] {
  const lastDose = dosesTaken(chart).findLast(({ orderId }) => orderId === id);
  const infusion = infusionsInPlace(chart).find(({ order }) => order.id === id);
  const patch = patchesInPlace(chart).find(({ order }) => order.id === id)?.dose;
  const lines: string[] = [];
  if (lastDose && lastDose.givenAt < addHours(now, -TIMETABLE_HOURS))
    lines.push(t('lastGiven', { at: formatDateTime(lastDose.givenAt, zone) }));
  if (infusion?.isPaused)
    lines.push(medicationText('paused', { when: formatDateTime(infusion.since, zone) }));
  else if (infusion) lines.push(medicationText('running', { rate: writeAmount(infusion.rate) }));
  if (patch) {
    const when = formatDateTime(patch.occurredAt, zone);
    lines.push(joinDetails(medicationText('patchOn', { when }), patch.body.site));
  }
  return lines;
}

function describeOrder(order: MedOrder, zone: Zone): string[] {
  const phaseLines = order.phases.flatMap((phase) => {
    const { directions, scale, period } = describePhase(order, phase, (at) => formatDateTime(at, zone));
    return [directions, ...scale, period];
  });
  return [
    joinDetails(order.isStat && medicationText('stat'), order.highAlert && medicationText('highAlert')),
    ...phaseLines,
    order.maxPerDay ? t('dailyMaximum', { amount: writeAmount(order.maxPerDay) }) : '',
    order.instructions ?? '',
    order.review ? medicationText('asWritten', { text: order.originalText }) : '',
  ].filter(Boolean);
}

/** No scan checks a dose on paper, so the stops and allergy cautions that a scan would raise are printed. */
function describeDueDoses(order: MedOrder, slots: DoseSlot[], context: PrintContext): string[] {
  const outstanding = slots.filter((slot) => slot.order.id === order.id && isOutstanding(slot));
  const findings = [
    ...checkOrderInForce(order, context.chart.patient, context.now, outstanding[0]),
    ...checkDrugAllergies(order, [], context),
  ];
  const stop = findings.find((finding) => isStop(finding) && finding.code !== 'not-started');
  if (stop) return [t('doNotGive', { why: joinDetails(headlineOf(stop), stop.what) })];
  return [
    ...findings.map((finding) => joinDetails(headlineOf(finding), finding.what)),
    ...outstanding.map((slot) =>
      joinDetails(
        `${CHECKBOX} ${formatDateTime(slot.dueAt, context.zone)}`,
        writeDosing(slot.phase.dosing),
        describeUnchartedDose(slot, context),
      ),
    ),
  ];
}

export function buildOrderRows(context: PrintContext): OrderRow[] {
  const { chart, now, zone } = context;
  const slots = timetable(chart, now, zone);
  const history = listHistory(slots, context);
  const formatEntry = ({ at, text }: HistoryEntry): string => `${formatDateTime(at, zone)} ${text}`;

  const rows = chart.orders.map((order) => ({
    title: nameOf(order),
    details: describeOrder(order, zone),
    history: [
      ...history.filter(({ orderId }) => orderId === order.id).map(formatEntry),
      ...describeCurrentState(order, context),
    ],
    dueDoses: describeDueDoses(order, slots, context),
  }));
  const withoutOrder = history.filter(({ orderId }) => !chart.orders.some(({ id }) => id === orderId));
  if (withoutOrder.length > 0)
    rows.push({ title: t('noOrder'), details: [], history: withoutOrder.map(formatEntry), dueDoses: [] });
  return rows;
}
