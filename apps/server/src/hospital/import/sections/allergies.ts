import { updatePatient } from '../../../features/patients/stays.ts';
import { readAllergies } from '../../allergies.ts';
import { can } from '../../client/capabilities.ts';
import { ofType } from '../../client/fhir-client.ts';
import { carriedAllergies } from '../known-patients.ts';
import { searchOfPatient } from '../searches.ts';
import type { Section } from './section.ts';

/** Where the hospital offers none, they stay "not assessed", and every dose says so. */
export const allergies: Section = {
  isNeededForDoses: true,
  read: async (hospital, { person }) => {
    if (!can(hospital.capabilities, 'AllergyIntolerance', 'search-type')) return undefined;
    const found = await searchOfPatient(hospital, 'AllergyIntolerance', person.id);
    const listed = readAllergies(ofType('AllergyIntolerance', found));
    const names = new Set(listed.allergies.map(({ substance }) => substance.toLowerCase()));

    return async (ctx, patient) => {
      const carried = (await carriedAllergies(ctx, patient)).filter(
        ({ substance }) => !names.has(substance.toLowerCase()),
      );
      const allergyStatus = carried.length > 0 ? 'listed' : listed.allergyStatus;
      await updatePatient(ctx, patient, { allergyStatus, allergies: [...listed.allergies, ...carried] });
    };
  },
};
