import { isLicensed } from '@bedside/clinical/facility';
import type { Patient } from '@bedside/clinical/patients';
import type { Chart, WorkingSet } from '@bedside/contract/patients';
import { signedOut } from '../../access/authenticate.ts';
import { visibleScope } from '../../access/policy.ts';
import type { CallerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { listUnits } from '../facility/queries.ts';
import { recordsInCharts } from '../records/queries.ts';
import { listStaff } from '../staff/queries.ts';
import { listAdmitted } from './queries.ts';

/** The same few queries for one patient as for forty. */
async function readCharts(ctx: CallerContext, patients: Patient[]): Promise<Chart[]> {
  const [records, sections] = await Promise.all([
    recordsInCharts(ctx, patients),
    Promise.all(ctx.services.features.flatMap((feature) => feature.chartSections?.(ctx, patients) ?? [])),
  ]);
  const recordsByPatient = Map.groupBy(records, (record) => record.patientId);
  return patients.map((patient) => {
    const chart = { readAt: ctx.now, patient, records: recordsByPatient.get(patient.id) ?? [] };
    return Object.assign(chart, ...sections.map((sectionsOf) => sectionsOf(patient))) as Chart;
  });
}

/** Takes a connection of its own, so it must not be called in a transaction. */
export async function loadCharts(ctx: CallerContext, patients: Patient[]): Promise<Chart[]> {
  if (patients.length === 0) return [];
  // A dose replaces its claim in one commit. Without a snapshot, a chart could show neither.
  return runTransaction(ctx.services.pool, 'snapshot', (db) => readCharts({ ...ctx, db }, patients));
}

export async function loadChart(ctx: CallerContext, patient: Patient): Promise<Chart> {
  const [chart] = (await loadCharts(ctx, [patient])) as [Chart];
  return chart;
}

/** Without a licence it holds no patients: only what the app needs to say so, and to renew. */
export async function loadWorkingSet(ctx: CallerContext): Promise<WorkingSet & { charts: Chart[] }> {
  const { facility, userId } = ctx.caller;
  const [scope, [me], units] = await Promise.all([
    visibleScope(ctx),
    listStaff(ctx, facility.id, [userId]),
    listUnits(ctx, facility.id),
  ]);
  if (!me) throw signedOut();
  const census = isLicensed(facility, ctx.now) ? await listAdmitted(ctx, scope) : [];
  const assigned = census.filter(({ id }) => scope.patientIds.includes(id));
  const assignedPatientIds = assigned.map(({ id }) => id);
  return {
    readAt: ctx.now,
    facility,
    me,
    units,
    census,
    assignedPatientIds,
    charts: await loadCharts(ctx, assigned),
  };
}
