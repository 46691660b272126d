import type { Id } from '@bedside/clinical/fields';
import { judgeEntryMethod, plainCode, type Scan } from '@bedside/clinical/identification';
import { maySeePatient } from '../../access/policy.ts';
import { type CallerContext, transact } from '../../context.ts';
import { connect } from '../../hospital/client/connect.ts';
import { claimTurns, readAtOnce } from '../../hospital/import/followed.ts';
import { findKnown } from '../../hospital/import/known-patients.ts';
import { lookUpBand } from '../../hospital/import/look-up-band.ts';
import { readPatient } from '../../hospital/import/read-patient.ts';
import { AuditedProblem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';

/** Every look-up is audited, found or not, since it asks the hospital about someone who is not yet ours. */
export async function addByBand(
  ctx: CallerContext,
  { unitId, scan }: { unitId: Id; scan: Scan },
): Promise<{ patientId: Id }> {
  const { services } = ctx;
  const facilityId = ctx.caller.facility.id;
  const entry = { action: 'add-patient-by-band', unitId, detail: { ...judgeEntryMethod(scan, 'band') } };
  const refuse = async (problem: AuditedProblem, patientId?: Id): Promise<never> => {
    await audit(ctx, { ...entry, patientId, outcome: 'refused' });
    throw problem;
  };

  const wearer = await lookUpBand(await connect(services, facilityId), plainCode(scan.code));
  if (!wearer)
    return refuse(
      new AuditedProblem('not-found', 'The hospital has no current patient with this wristband.'),
    );

  const { externalId, encounterId } = wearer;
  const [turn] = await transact(services, async (inner) => {
    await readAtOnce(inner, facilityId, [externalId]);
    return claimTurns(inner, 1, { facilityId, externalId });
  });
  if (!turn)
    return refuse(new AuditedProblem('conflict', 'This patient is being read just now. Scan again.'));
  const failure = await readPatient(services, turn, { unitId, encounterId });

  const patient = await findKnown(ctx, facilityId, externalId);
  if (patient?.dischargedAt !== null || !(await maySeePatient(ctx, patient))) {
    const elsewhere = 'The hospital does not have this patient on your unit. Ask admissions to move them.';
    return refuse(
      failure ? new AuditedProblem('upstream', failure.message) : new AuditedProblem('refused', elsewhere),
      patient?.id,
    );
  }
  await audit(ctx, { ...entry, patientId: patient.id, outcome: scan.method === 'typed' ? 'override' : 'ok' });
  return { patientId: patient.id };
}
