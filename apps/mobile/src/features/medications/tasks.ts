import { dosesTaken, effectChecks, isOutstanding, unscheduledPhase } from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import { addMinutes, type Instant, latest } from '@bedside/clinical/time';
import type { Chart, WorkingSet } from '@bedside/contract/patients';
import type { ShiftTask } from '../../shell/feature';
import { t } from './strings';
import { getCachedTimetable } from './use-timetable';
import { nameOf } from './wording';

function doseTask(order: MedOrder, dueAt: Instant, isScheduled: boolean): ShiftTask {
  const dose = { orderId: order.id, dueAt: isScheduled ? dueAt : null };
  return {
    key: `dose/${order.id}/${dueAt}`,
    kind: 'dose',
    title: nameOf(order),
    dueAt,
    overdueAt: addMinutes(dueAt, order.windowMinutes),
    destination: { name: 'MedPass', params: { patientId: order.patientId, dose } },
  };
}

function infusionsToStart(chart: Chart, now: Instant): ShiftTask[] {
  const started = new Set(dosesTaken(chart).map(({ orderId }) => orderId));
  return chart.orders.flatMap((order) => {
    const phase = order.status === 'active' && !started.has(order.id) ? unscheduledPhase(order, now) : null;
    return phase?.schedule.kind === 'continuous'
      ? [doseTask(order, latest(phase.startsAt, order.firstSeenAt), false)]
      : [];
  });
}

export function medicationTasks(chart: Chart, now: Instant, { facility }: WorkingSet): ShiftTask[] {
  if (chart.patient.dischargedAt !== null) return [];
  const doses = getCachedTimetable(chart, now, facility.zone).filter(isOutstanding);
  const checks = effectChecks(chart).map(({ order, dueAt, overdueAt }): ShiftTask => ({
    key: `effect/${order.id}`,
    kind: 'task',
    title: t('effectChecked', { drug: nameOf(order) }),
    dueAt,
    overdueAt,
    destination: { name: 'EffectCheck', params: { patientId: order.patientId, orderId: order.id } },
  }));
  return [
    ...doses.map(({ order, dueAt }) => doseTask(order, dueAt, true)),
    ...infusionsToStart(chart, now),
    ...checks,
  ];
}
