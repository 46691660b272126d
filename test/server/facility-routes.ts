import { emptyEntry } from '@bedside/clinical/drugs';
import { shiftAt } from '@bedside/clinical/time';
import * as assignments from '@bedside/contract/assignments';
import { checkIn, getStaffing } from '@bedside/contract/board';
import * as formulary from '@bedside/contract/formulary';
import * as link from '@bedside/contract/hospital-link';
import { getMonitoring } from '@bedside/contract/monitoring';
import { forgetOrderSpelling, getOrderSpellings } from '@bedside/contract/orders';
import * as push from '@bedside/contract/push';
import { signOut, uploadSignOut } from '@bedside/contract/sign-in';
import { getStaff } from '@bedside/contract/staff';
import { bandOf, NOW, sampleFacility } from '../support/samples.ts';
import { ADMIN, CHARGE, CHARGE_AND_ADMIN, defineCase, NURSES, STAFF } from './route-case.ts';
import type { WardObjects } from './ward-objects.ts';

const { shiftDate, shift } = shiftAt(NOW, sampleFacility);
const entry = { ...emptyEntry, name: 'Digoxin 125 mcg tablet', barcodes: ['99999-0002-1'] };
const getShiftKey = ({ unitId }: WardObjects) => ({ unitId, shiftDate, shift });

function createPlanChange({ unitId, patientId, userIds }: WardObjects) {
  const plan = {
    chargeUserId: userIds.charge,
    nurseIds: [userIds.colleague],
    assignments: [{ patientId, userId: userIds.colleague }],
  };
  return { unitId, shiftDate, shift, version: 2, plan };
}

/** Routes that read or change staffing and the facility's settings. */
export const facilityRoutes = [
  defineCase(signOut, STAFF),
  defineCase(uploadSignOut, STAFF),
  defineCase(getStaff, STAFF),
  defineCase(getMonitoring, STAFF),
  defineCase(checkIn, NURSES),
  defineCase(getStaffing, CHARGE),

  defineCase(assignments.getShiftPlans, CHARGE, 'unit', getShiftKey),
  defineCase(assignments.getDosesDue, CHARGE, 'unit', getShiftKey),
  defineCase(assignments.saveShiftDraft, CHARGE, 'unit', createPlanChange),
  defineCase(assignments.publishShiftPlan, CHARGE, 'unit', createPlanChange),
  defineCase(assignments.getMyDuty, NURSES),
  defineCase(assignments.getCoverCandidates, NURSES),
  defineCase(assignments.askForCover, NURSES, 'unit', ({ userIds }) => ({ coverUserId: userIds.colleague })),
  defineCase(assignments.actOnCover, NURSES, 'unit', ({ coverId }) => ({ coverId, action: 'end' as const })),

  defineCase(formulary.getFormulary, STAFF, 'caller', () => ({ since: 0 })),
  defineCase(formulary.getProduct, CHARGE_AND_ADMIN, 'facility', ({ productId }) => ({ productId })),
  defineCase(formulary.addProduct, CHARGE_AND_ADMIN, 'caller', () => ({ entry })),
  defineCase(formulary.changeProduct, CHARGE_AND_ADMIN, 'facility', ({ productId }) => ({
    productId,
    version: 1,
    entry,
  })),
  defineCase(formulary.retireProduct, CHARGE_AND_ADMIN, 'facility', ({ productId }) => ({
    productId,
    version: 1,
  })),
  defineCase(formulary.importProducts, CHARGE_AND_ADMIN, 'caller', () => ({
    base64: btoa(`name,ndc\n${entry.name},99999-0002-1`),
    isDryRun: false,
  })),
  defineCase(formulary.getUnknownBarcodes, CHARGE_AND_ADMIN),
  defineCase(formulary.reviewBarcode, CHARGE_AND_ADMIN, 'facility', ({ productId }) => ({
    code: 'PACK-1',
    productId,
  })),
  defineCase(formulary.getUnreadNames, CHARGE_AND_ADMIN),
  defineCase(formulary.addDrugTerm, CHARGE_AND_ADMIN, 'caller', () => ({
    term: { kind: 'spelling' as const, name: 'digox', means: ['digoxin'] },
  })),
  defineCase(formulary.removeDrugTerm, CHARGE_AND_ADMIN, 'caller', () => ({ name: 'metop' })),
  defineCase(getOrderSpellings, CHARGE),
  defineCase(forgetOrderSpelling, CHARGE, 'caller', () => ({ kind: 'route' as const, spelling: 'gullet' })),

  defineCase(link.getLinkStatus, ADMIN),
  defineCase(link.saveLink, ADMIN, 'caller', ({ hospital }) => ({ ...hospital.linkForm, version: 1 })),
  defineCase(link.removeLink, ADMIN, 'caller', () => ({ version: 1 })),
  defineCase(link.testLink, ADMIN),
  defineCase(link.retryLinkFailure, ADMIN, 'caller', () => ({ kind: 'dose', code: 'refused' })),
  defineCase(link.getUnitLinks, NURSES),
  defineCase(link.declareDowntime, CHARGE, 'unit', ({ unitId }) => ({ unitId, reason: 'Upgrade' })),
  defineCase(link.endDowntime, CHARGE, 'unit', ({ unitId }) => ({ unitId })),
  defineCase(link.addPatientByBand, NURSES, 'unit', ({ unitId, hospitalPatient }) => ({
    unitId,
    scan: bandOf(hospitalPatient),
  })),

  defineCase(push.getPushStatus, NURSES),
  defineCase(push.registerDevice, NURSES, 'caller', () => ({ token: 'another-phone' })),
  defineCase(push.getPushGateway, ADMIN),
  defineCase(push.setPushGateway, ADMIN, 'caller', ({ gateway }) => ({
    address: gateway.address,
    credential: null,
    version: 1,
  })),
];
