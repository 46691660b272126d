import { exportAudit, getSafetyReport, searchAudit } from '@bedside/contract/audit';
import * as facility from '@bedside/contract/facility';
import { submitLicence } from '@bedside/contract/licence';
import * as staff from '@bedside/contract/staff';
import { TIME_ZONE } from '../stand-ins/invented-facility.ts';
import { sampleFacility } from '../support/samples.ts';
import { ADMIN, CHARGE_AND_ADMIN, defineCase } from './route-case.ts';

const { name, shiftTimes, wardTimes } = sampleFacility;
const days = { firstDay: '2027-01-01', lastDay: '2027-12-31' };
const unit = { name: '5 North', externalId: 'ward-5-north', printerAddress: null };
const user = {
  displayName: 'Ida Lund',
  authSubject: 'ida',
  role: 'nurse',
  badgeBarcode: 'STAFF-99001',
} as const;

/** Routes that manage the licence, units and users, and that read the audit trail. */
export const adminRoutes = [
  defineCase(submitLicence, ADMIN, 'caller', ({ licenceKey }) => ({ licenceKey })),
  defineCase(facility.getFacilitySettings, ADMIN),
  defineCase(facility.saveFacilitySettings, ADMIN, 'caller', () => ({
    name,
    shiftTimes,
    wardTimes,
    timeZone: TIME_ZONE,
    version: 1,
  })),
  defineCase(facility.getUnitSettings, ADMIN),
  defineCase(facility.addUnit, ADMIN, 'caller', () => unit),
  defineCase(facility.updateUnit, ADMIN, 'facility', ({ unitId }) => ({ ...unit, unitId, version: 1 })),
  defineCase(facility.printTestLabel, ADMIN, 'facility', ({ unitId }) => ({ unitId })),

  defineCase(staff.getUsers, ADMIN, 'caller', () => ({ search: 'nurse' })),
  defineCase(staff.getUser, ADMIN, 'facility', ({ userIds }) => ({ userId: userIds.colleague })),
  defineCase(staff.addUser, ADMIN, 'facility', ({ unitId }) => ({ ...user, unitIds: [unitId] })),
  defineCase(staff.updateUser, ADMIN, 'facility', ({ unitId, userIds }) => ({
    ...user,
    unitIds: [unitId],
    userId: userIds.colleague,
    active: false,
    version: 1,
  })),
  defineCase(staff.importStaff, ADMIN, 'caller', () => ({
    base64: btoa('name,subject,role,units,badge\nIda Lund,colleague,nurse,4 West Medical,STAFF-99001'),
    isDryRun: false,
  })),
  defineCase(staff.getUserSessions, ADMIN, 'facility', ({ userIds }) => ({ userId: userIds.colleague })),
  defineCase(staff.reportLostPhone, ADMIN, 'facility', ({ sessionId }) => ({ sessionId })),

  defineCase(searchAudit, CHARGE_AND_ADMIN, 'caller', () => days),
  defineCase(searchAudit, CHARGE_AND_ADMIN, 'caller', ({ patient, userIds }) => ({
    mrn: patient.mrn,
    staffId: userIds.nurse,
  })),
  defineCase(exportAudit, CHARGE_AND_ADMIN, 'caller', () => days),
  defineCase(getSafetyReport, CHARGE_AND_ADMIN, 'unit', ({ unitId }) => ({ unitId })),
];
