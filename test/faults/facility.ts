import { addHours } from '@bedside/clinical/time';
import { createUser } from '@bedside/server/features/staff/users';
import { aMedicationRequest, anAllergy, aVisit, type Visit } from '../stand-ins/hospital/resources.ts';
import { anNdc } from '../support/drugs.ts';
import { linkHospital } from '../support/hospital.ts';
import { aPatient, NOW } from '../support/samples.ts';
import type { Ward } from '../support/ward.ts';

const STAFF_SYSTEM = 'https://hospital.example/staff';
const SEARCH_LAG_MS = 30_000;

const tablets = Object.entries({
  ondansetron: 4,
  famotidine: 20,
  loratadine: 10,
  melatonin: 3,
  simethicone: 80,
  bisacodyl: 5,
  acetaminophen: 325,
  baclofen: 10,
}).map(([ingredient, milligrams]) => ({ ingredient, milligrams, ndc: anNdc() }));

/** As needed, so that a dose can be given however long the run takes. */
function buildOrders(visit: Visit) {
  return tablets.map(({ ingredient, milligrams, ndc }) =>
    aMedicationRequest(visit, {
      medicationCodeableConcept: {
        text: `${ingredient} ${milligrams} mg tablet`,
        coding: [{ system: 'http://hl7.org/fhir/sid/ndc', code: ndc }],
      },
      dosageInstruction: [
        {
          route: { text: 'Oral' },
          asNeededBoolean: true,
          timing: { repeat: { frequency: 1, period: 8, periodUnit: 'h' } },
          doseAndRate: [{ doseQuantity: { value: milligrams, unit: 'mg' } }],
        },
      ],
    }),
  );
}

/** Links a hospital whose searches lag behind its writes, and imports its patients. */
export async function populateFacility(
  ward: Ward,
  size: { nurseCount: number; patientCount: number },
  hasConditionalCreate: boolean,
) {
  const hospital = await linkHospital(ward, {
    pageSize: 200,
    quirks: { hasConditionalCreate, searchLagMs: SEARCH_LAG_MS },
    settings: { staffSystem: STAFF_SYSTEM },
  });

  const nurseIds: string[] = [];
  for (let index = 0; index < size.nurseCount; index++) {
    const nurse = {
      authSubject: `nurse-${index}`,
      role: 'nurse' as const,
      displayName: `Nurse ${index}`,
      badgeBarcode: `STAFF-${90_000 + index}`,
      unitIds: [ward.facility.unitIds.medical],
    };
    const id = await ward.run((ctx) => createUser(ctx, ward.facility.id, nurse));
    const identifier = [{ system: STAFF_SYSTEM, value: nurse.authSubject }];
    await hospital.put({ resourceType: 'Practitioner', id, identifier });
    nurseIds.push(id);
  }

  for (let index = 0; index < size.patientCount; index++) {
    const visit = aVisit('medical', aPatient({ admittedAt: addHours(NOW, -3) }));
    await hospital.put(...Object.values(visit), anAllergy(visit), ...buildOrders(visit));
  }
  await hospital.sync();
  const patients = await ward.db.selectFrom('patients').select('id').orderBy('mrn').execute();
  return { hospital, nurseIds, patientIds: patients.map(({ id }) => id) };
}
