import { findNewConcerns } from '@bedside/clinical/alerts';
import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import type { Context } from '../../context.ts';
import { loadFacility } from '../facility/queries.ts';
import { loadPatient } from '../patients/queries.ts';
import { recordsInCharts } from '../records/queries.ts';
import { raisePatientAlerts } from './raise.ts';

/** Checks the latest readings again after a change to `previousPatient` that can move them to other limits. */
export async function recheckVitals(ctx: Context, facilityId: Id, previousPatient: Patient): Promise<void> {
  const patient = await loadPatient(ctx, previousPatient.id);
  if (patient.dischargedAt) return;
  const { zone } = await loadFacility(ctx, facilityId);
  const records = await recordsInCharts(ctx, [patient], 'vitals', 'prescribed-limits');
  const concerns = findNewConcerns({ patient: previousPatient, records }, { patient, records }, zone);
  await raisePatientAlerts(ctx, patient, concerns);
}
