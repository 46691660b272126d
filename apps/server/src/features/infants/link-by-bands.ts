import { judgeBand, plainCode, type Scan } from '@bedside/clinical/identification';
import { couldBeMother } from '@bedside/clinical/infants';
import type { Patient } from '@bedside/clinical/patients';
import { combineJudgements } from '@bedside/clinical/records';
import type { InputOf } from '@bedside/contract/endpoint';
import type { linkMother } from '@bedside/contract/infants';
import { maySeePatient } from '../../access/policy.ts';
import type { CallerContext } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { loadPatient, lockPatient, selectPatients } from '../patients/queries.ts';
import { link } from './link-mother.ts';

/** A mother on another unit is found only by a real scan, so that typing codes looks nobody up. */
async function wearerOf(ctx: CallerContext, band: Scan): Promise<Patient> {
  const wearer = await selectPatients(ctx)
    .where('patients.facilityId', '=', ctx.caller.facility.id)
    .where('wristbandCode', '=', plainCode(band.code))
    .executeTakeFirst();
  if (wearer && (band.method !== 'typed' || (await maySeePatient(ctx, wearer)))) return wearer;
  throw new Problem(
    'refused',
    "No patient wears the mother's band. If she is on another unit, it must be scanned.",
  );
}

async function isHospitalLink({ db }: CallerContext, { id, motherId }: Patient): Promise<boolean> {
  const links = await db.selectFrom('motherLinks').selectAll().where('infantId', '=', id).execute();
  return links.some((made) => made.motherId === motherId && made.linkedBy === null);
}

export async function linkByBands(ctx: CallerContext, input: InputOf<typeof linkMother>): Promise<void> {
  const { patientId, infantBand, motherBand, replaces } = input;
  await lockPatient(ctx, patientId);
  const infant = await loadPatient(ctx, patientId);
  const mother = await wearerOf(ctx, motherBand);
  const { refusals, flags, overrides } = combineJudgements(
    judgeBand(infantBand, infant, ctx.now),
    judgeBand(motherBand, mother, ctx.now),
  );
  const [wrongBand] = [...refusals, ...flags];
  if (wrongBand) throw new Problem('refused', wrongBand.message);
  if (!couldBeMother(mother, infant))
    throw new Problem('refused', 'By their ages, these are not a mother and her baby.');
  if (infant.motherId === mother.id) return;
  if (infant.motherId !== (replaces?.motherId ?? null)) {
    throw new Problem('conflict', "This baby's mother has been changed since you opened the chart.");
  }
  if (await isHospitalLink(ctx, infant)) {
    throw new Problem('refused', "The hospital's record names another mother. Have it corrected there.");
  }
  await link(
    ctx,
    { facilityId: ctx.caller.facility.id, userId: ctx.caller.userId },
    { infant, mother },
    { outcome: overrides.length > 0 ? 'override' : 'ok', detail: { overrides, reason: replaces?.reason } },
  );
}
