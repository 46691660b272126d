import { shiftAt } from '@bedside/clinical/time';
import { type Context, transact } from '@bedside/server/context';
import { publishShift } from '@bedside/server/features/assignments/publish';
import { loadFacility } from '@bedside/server/features/facility/queries';
import { saveLinkSettings } from '@bedside/server/features/hospital-link/settings';
import { listAdmitted } from '@bedside/server/features/patients/queries';
import type { IdentityProviderSettings } from '@bedside/server/features/sign-in/identity-provider';
import type { FacilityServer } from '@bedside/server/server';
import type { StandInHospital } from '../test/stand-ins/hospital/index.ts';
import {
  FACILITY_CODE,
  type InventedFacility,
  setUpFacility,
  type UnitKey,
  type Who,
} from '../test/stand-ins/invented-facility.ts';
import { inventedPatients } from './hospital/patients.ts';
import { inventedResources } from './hospital/resources.ts';

const teams: { unit: UnitKey; charge: Who; nurses: Who[] }[] = [
  { unit: 'medical', charge: 'charge', nurses: ['nurse', 'colleague'] },
  { unit: 'maternity', charge: 'maternityCharge', nurses: ['maternityNurse'] },
];

async function publishThisShift(ctx: Context, { id, unitIds, userIds }: InventedFacility): Promise<void> {
  const { shiftDate, shift } = shiftAt(ctx.now, await loadFacility(ctx, id));
  for (const { unit, charge, nurses } of teams) {
    const unitId = unitIds[unit];
    const assignments = (await listAdmitted(ctx, { unitIds: [unitId] })).flatMap((patient) => {
      const nurse = inventedPatients.find(({ mrn }) => mrn === patient.mrn)?.nurse;
      return nurse ? [{ patientId: patient.id, userId: userIds[nurse] }] : [];
    });
    const plan = { chargeUserId: userIds[charge], nurseIds: nurses.map((who) => userIds[who]), assignments };
    await publishShift(ctx, { unitId, shiftDate, shift }, plan, userIds[charge]);
  }
}

/** Sets up an empty facility, lets the real import bring in the invented hospital, and publishes this shift. */
export async function openWard(
  { services, sweep }: FacilityServer,
  identityProvider: IdentityProviderSettings,
  hospital: StandInHospital,
  printerAddress: string,
): Promise<void> {
  const facility = await transact(services, async (ctx) => {
    const created = await setUpFacility(ctx, identityProvider, FACILITY_CODE, printerAddress);
    await saveLinkSettings(ctx, created.id, hospital.linkForm);
    await hospital.put(...inventedResources(ctx.now, (await loadFacility(ctx, created.id)).zone));
    return created;
  });
  await sweep();
  await transact(services, (ctx) => publishThisShift(ctx, facility));
}
