import { writeDecimal } from '@bedside/clinical/amounts';
import { openGoals, openTasks } from '@bedside/clinical/care-plan';
import { tallMan } from '@bedside/clinical/drugs';
import {
  type MedicationReport,
  medicationReport,
  shiftReported,
  vitalTrends,
} from '@bedside/clinical/handoff';
import { effectChecks, infusionsInPlace, patchesInPlace } from '@bedside/clinical/medications';
import {
  deviceNames,
  fluidTotals,
  latestVitals,
  linesInPlace,
  measures,
  nextRound,
  writeVitals,
} from '@bedside/clinical/observations';
import { allergyList } from '@bedside/clinical/patients';
import { labOrderStates, specimenOverdueAt } from '@bedside/clinical/specimens';
import { addHours, type Instant, type ShiftCalendar } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import type { Times } from '../../ui/format';
import { writeAmount } from '../medications/wording';
import { writeDosing } from '../orders/wording';
import { t } from './strings';

const NO_BREAK_SPACE = '\u00a0';

interface Line {
  words: string;
  /** Stands in a column before the words. */
  at?: string;
  /** The next nurse must not miss it. */
  isCaution?: boolean;
}

export interface Topic {
  title: string;
  lines: (Line | string)[];
}

function drugOf({ drugName }: { drugName: string }): string {
  return tallMan(drugName);
}

function caution(words: string): Line {
  return { words, isCaution: true };
}

function toDo(
  times: Times,
  { dueAt, overdueAt }: { dueAt: Instant; overdueAt: Instant },
  what: string,
  late = t('overdue'),
): Line {
  const isCaution = overdueAt < times.now;
  return { at: times.when(dueAt), words: isCaution ? `${what} · ${late}` : what, isCaution };
}

function situation(chart: Chart, times: Times): Topic[] {
  const round = nextRound(chart);
  const away =
    round.state === 'off-unit'
      ? [caution(t('offUnit', { when: times.when(round.since), place: round.place }))]
      : [];
  return [
    { title: t('admitted'), lines: [times.when(chart.patient.admittedAt), ...away] },
    { title: t('goals'), lines: openGoals(chart.records).map(({ title }) => title) },
  ];
}

function background(chart: Chart, { now, when }: Times): Topic[] {
  const { status, allergies } = allergyList(chart.patient, chart.records);
  const allergyLines = {
    listed: allergies.map(({ substance, reaction }) =>
      caution([substance, reaction].filter(Boolean).join(': ')),
    ),
    'none-known': [t('allergies.none-known')],
    'not-assessed': [caution(t('allergies.not-assessed'))],
  };
  const lines = linesInPlace(chart.records, now).map(({ device, site, daysInPlace }) =>
    t('line', { device: deviceNames[device], site, count: daysInPlace }),
  );
  const infusions = infusionsInPlace(chart).map(({ order, isPaused, rate, since }) =>
    t(isPaused ? 'infusionPaused' : 'infusion', {
      drug: drugOf(order),
      rate: writeAmount(rate),
      when: when(since),
    }),
  );
  const patches = patchesInPlace(chart).map(({ order, dose }) =>
    [t('patch', { drug: drugOf(order), when: when(dose.occurredAt) }), dose.body.site]
      .filter(Boolean)
      .join(' · '),
  );
  return [
    { title: t('allergies'), lines: allergyLines[status] },
    { title: t('lines'), lines },
    { title: t('running'), lines: [...infusions, ...patches] },
  ];
}

function assessment(
  { records }: Chart,
  report: MedicationReport,
  { now, when }: Times,
  shiftStart: Instant,
): Topic[] {
  const latest = latestVitals(records);
  const trends = vitalTrends(records, now).map(
    ({ measure, readings }) =>
      `${measures[measure].name} ${readings.map(({ value }) => value).join(' → ')} ${measures[measure].unit}`,
  );
  const periods = [
    { period: t('since', { when: when(shiftStart) }), startsAt: shiftStart },
    { period: t('lastDay'), startsAt: addHours(now, -24) },
  ];
  const fluids = periods.map(({ period, startsAt }) => {
    const { intakeMl, outputMl, balanceMl } = fluidTotals(records, { startsAt });
    if (intakeMl + outputMl === 0) return t('noFluids', { period });
    const balance = (balanceMl < 0 ? '−' : '+') + writeDecimal(Math.abs(balanceMl));
    return t('fluidTotals', {
      period,
      intake: writeDecimal(intakeMl),
      output: writeDecimal(outputMl),
      balance,
    });
  });
  const withheld = report.withheld.flatMap(({ body, occurredAt }) =>
    body.status === 'given'
      ? []
      : t(`withheld.${body.status}`, { when: when(occurredAt), drug: drugOf(body), reason: body.reason }),
  );
  const blocked = report.blocked.map((order) =>
    t(order.review ? 'awaitsReview' : 'onHold', { drug: drugOf(order) }),
  );
  const asNeeded = report.asNeeded.map(({ order, last }) =>
    last
      ? t('lastGiven', { drug: drugOf(order), when: when(last.givenAt) })
      : t('notGiven', { drug: drugOf(order) }),
  );
  return [
    latest
      ? {
          title: t('vitalsAt', { when: when(latest.occurredAt) }),
          lines: [writeVitals(latest.body).join(' · ')],
        }
      : { title: t('vitals'), lines: [] },
    ...(trends.length > 0 ? [{ title: t('trend'), lines: trends }] : []),
    { title: t('fluids'), lines: fluids },
    { title: t('withheld'), lines: [...withheld, ...blocked].map(caution) },
    { title: t('asNeeded'), lines: asNeeded },
  ];
}

function recommendation(chart: Chart, report: MedicationReport, times: Times): Topic[] {
  const doses = report.due.map(({ order, phase, dueAt, closesAt, state }) =>
    toDo(
      times,
      { dueAt, overdueAt: closesAt },
      `${drugOf(order)}: ${writeDosing(phase.dosing).replaceAll(' ', NO_BREAK_SPACE)}`,
      t(state === 'missed' ? 'missed' : 'overdue'),
    ),
  );
  const specimens = labOrderStates(chart)
    .filter(({ status }) => status === 'ordered')
    .map((order) => {
      const what =
        order.priority === 'routine' ? order.test : `${order.test}, ${t(`priority.${order.priority}`)}`;
      return toDo(times, { dueAt: order.dueAt, overdueAt: specimenOverdueAt(order) }, what);
    });
  const checks = effectChecks(chart).map((check) =>
    toDo(times, check, t('effectCheck', { drug: drugOf(check.order) })),
  );
  const tasks = openTasks(chart, times.now).map(({ next, title }) => toDo(times, next, title));
  return [
    { title: t('doses'), lines: doses },
    { title: t('specimens'), lines: specimens },
    { title: t('tasks'), lines: [...checks, ...tasks] },
  ];
}

export const sbarParts = ['situation', 'background', 'assessment', 'recommendation'] as const;

/** A chart in words, as one nurse reports it to the next. */
export function writeSbar(
  chart: Chart,
  times: Times,
  calendar: ShiftCalendar,
): Record<(typeof sbarParts)[number], Topic[]> {
  const report = medicationReport(chart, times.now, calendar);
  return {
    situation: situation(chart, times),
    background: background(chart, times),
    assessment: assessment(chart, report, times, shiftReported(times.now, calendar).startsAt),
    recommendation: recommendation(chart, report, times),
  };
}
