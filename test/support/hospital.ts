import type { Patient } from '@bedside/clinical/patients';
import { toHttpRequest } from '@bedside/contract/endpoint';
import { addPatientByBand, getLinkKeys, type LinkForm, saveLink } from '@bedside/contract/hospital-link';
import { hospitalLink } from '@bedside/server/features/hospital-link/index';
import { findKnown } from '@bedside/server/hospital/import/known-patients';
import { type HospitalOptions, startHospital } from '../stand-ins/hospital/index.ts';
import { anAllergy, aVisit, type Visit } from '../stand-ins/hospital/resources.ts';
import type { UnitKey, Who } from '../stand-ins/invented-facility.ts';
import { aPatient, bandOf } from './samples.ts';
import type { Ward } from './ward.ts';

/** Starts a stand-in hospital and links the ward to it, as its administrator would. It closes with the ward. */
export async function linkHospital(
  ward: Ward,
  options: HospitalOptions & { settings?: Partial<LinkForm> } = {},
) {
  const keysUrl = ward.url + toHttpRequest(getLinkKeys, { facilityId: ward.facility.id }).url;
  const hospital = await startHospital({ clock: ward.clock, keysUrl, ...options });
  const closeWard = ward.close;
  ward.close = () => closeWard().finally(hospital.close);
  await ward.as('admin').call(saveLink, { ...hospital.linkForm, ...options.settings });

  /** Runs the link's sweeps once, on whatever is due. */
  const sweep = async () => {
    for (const each of hospitalLink.sweeps ?? []) await each(ward.server.services);
  };

  /** Reads every patient now, without waiting for their turn, and sends the records that are due. */
  const sync = async () => {
    await ward.db
      .updateTable('hospitalLinks')
      .set({ nextPollAt: ward.clock.now(), censusAt: null })
      .execute();
    await ward.db.updateTable('hospitalReads').set({ dueAt: ward.clock.now() }).execute();
    // A server that sweeps by itself may have taken some of the reads.
    const unread = () =>
      ward.db
        .selectFrom('hospitalReads')
        .select('dueAt')
        .where((read) =>
          read.or([read('leasedUntil', 'is not', null), read('dueAt', '<=', ward.clock.now())]),
        )
        .executeTakeFirst();
    do await sweep();
    while (await unread());
  };

  /** Our patient for the hospital's, as they are now. */
  const ours = ({ person }: Pick<Visit, 'person'>) =>
    ward.run((ctx) => findKnown(ctx, ward.facility.id, person.id ?? ''));

  /** Like `ward.admit`, but at the hospital: the patient arrives through the real import. */
  const admit = async (wanted: Partial<Patient> & { unit?: UnitKey; nurse?: Who | null } = {}) => {
    const unitNurse = wanted.unit === 'maternity' ? 'maternityNurse' : 'nurse';
    const { unit = 'medical', nurse = unitNurse } = wanted;
    const details = aPatient({ admittedAt: ward.clock.now(), ...wanted });
    const visit = aVisit(unit, details, details.externalId ?? undefined);
    const allergies = details.allergies.map(({ substance }) => anAllergy(visit, substance));
    if (details.allergyStatus === 'none-known') allergies.push(anAllergy(visit));
    await hospital.put(...allergies, ...Object.values(visit));

    if (hospital.behaviour.isPerPatient) {
      await ward
        .as(unitNurse)
        .call(addPatientByBand, { unitId: ward.facility.unitIds[unit], scan: bandOf(details) });
    } else await sync();
    const patient = await ours(visit);
    if (!patient) throw new Error('The patient did not arrive from the hospital');
    if (nurse) await ward.assign(patient, nurse);
    return { patient, ...visit };
  };

  return { ...hospital, sweep, sync, ours, admit };
}

export type LinkedHospital = Awaited<ReturnType<typeof linkHospital>>;
