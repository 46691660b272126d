import type { GivenDose } from '@bedside/clinical/medications';
import type { Patient } from '@bedside/clinical/patients';
import { nextShift, shiftAt } from '@bedside/clinical/time';
import { actOnCover, askForCover, getShiftPlans, publishShiftPlan } from '@bedside/contract/assignments';
import { getWorkingSet } from '@bedside/contract/patients';
import { responsibleFor } from '@bedside/server/features/assignments/responsible';
import type { Who } from '../stand-ins/invented-facility.ts';
import { sampleFacility } from './samples.ts';
import type { Ward } from './ward.ts';

/** The medical unit's shift, as the API names it. */
export function unitShift(ward: Ward, which: 'this' | 'next' = 'this') {
  const current = shiftAt(ward.clock.now(), sampleFacility);
  const { shiftDate, shift } = which === 'this' ? current : nextShift(current, sampleFacility);
  return { unitId: ward.facility.unitIds.medical, shiftDate, shift };
}

export function aPlan({ facility: { userIds } }: Ward, ...pairs: [Patient, Who][]) {
  return {
    chargeUserId: userIds.charge,
    nurseIds: [...new Set(pairs.map(([, who]) => userIds[who]))],
    assignments: pairs.map(([{ id }, who]) => ({ patientId: id, userId: userIds[who] })),
  };
}

/** The medical unit's charge nurse publishes exactly these assignments. */
export async function publish(ward: Ward, which: 'this' | 'next', ...pairs: [Patient, Who][]) {
  const shift = unitShift(ward, which);
  const { draft, published } = await ward.as('charge').call(getShiftPlans, shift);
  const version = (draft ?? published)?.version ?? 0;
  await ward.as('charge').call(publishShiftPlan, { ...shift, version, plan: aPlan(ward, ...pairs) });
}

export async function startBreak(ward: Ward, who: Who, cover: Who) {
  await ward.tokensOf(cover);
  const { id } = await ward.as(who).call(askForCover, { coverUserId: ward.facility.userIds[cover] });
  await ward.as(cover).call(actOnCover, { coverId: id, action: 'accept' });
  return id;
}

export async function patientIdsOf(ward: Ward, who: Who) {
  return (await ward.as(who).call(getWorkingSet, {})).assignedPatientIds;
}

export async function whoAnswersFor(ward: Ward, patient: Patient) {
  const ids = await ward.run((ctx) => responsibleFor(ctx, patient));
  return Object.entries(ward.facility.userIds).flatMap(([who, id]) => (ids.includes(id) ? who : []));
}

/** A dose charted after an emergency, which the server flags for review. */
export const unscannedDose: GivenDose = {
  status: 'given',
  identifiedBy: 'unscanned',
  reason: 'Emergency',
  drugName: 'naloxone',
  doseGiven: '0.4',
  doseUnit: 'mg',
  route: 'intravenous',
  course: 'single',
  contents: [{ ingredient: 'naloxone', amount: { value: '0.4', unit: 'mg' } }],
  packs: [],
  overrides: {},
  ...{ orderId: null, orderVersion: null, dueAt: null, site: null, indication: null },
  ...{ witness: null, countsForMinutes: null, ordersReadAt: null },
};
