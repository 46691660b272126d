import type { Id } from '@bedside/clinical/fields';
import type { Encounter } from '@medplum/fhirtypes';
import type { Bed } from '../../features/patients/stays.ts';
import type { Hospital } from '../client/connect.ts';
import { unlessGone } from '../client/failure.ts';
import { ofType } from '../client/fhir-client.ts';
import { loadWards, type Place, placeOf } from './places.ts';
import { patientIdOf, searchOfPatient } from './searches.ts';

export const OPEN_STATUSES = ['arrived', 'triaged', 'in-progress', 'onleave'];
const BEDDED_CLASSES = ['IMP', 'ACUTE', 'NONAC', 'OBSENC', 'SS', 'EMER'];

export interface Whereabouts {
  /** Undefined for a patient who is on none of our units. */
  stay?: { encounter: Encounter; bed: Bed };
  /** The Encounter of the stay that we had, as it is now. */
  former?: Encounter;
}

/** What we believe so far: a stay that we hold, or the unit on which a nurse has just scanned the band. */
export interface Belief {
  unitId: Id;
  encounterId: string | null;
}

export function isOpen({ status }: Encounter): boolean {
  return OPEN_STATUSES.includes(status);
}

/** Epic has class codes of its own, so their words count too. */
function isBedded({ class: kind }: Encounter): boolean {
  return (
    BEDDED_CLASSES.includes(kind?.code ?? '') || /inpatient|admission|hospital/i.test(kind?.display ?? '')
  );
}

/** Nobody is discharged only because a search left their Encounter out. */
async function encountersOf(
  hospital: Hospital,
  patientId: string,
  knownId?: string | null,
): Promise<Encounter[]> {
  const status = OPEN_STATUSES.join();
  const listed = ofType('Encounter', await searchOfPatient(hospital, 'Encounter', patientId, { status }));
  if (!knownId || listed.some(({ id }) => id === knownId)) return listed;
  const known = await hospital.fhir.read('Encounter', knownId).catch(unlessGone);
  return known && patientIdOf(known) === patientId ? [...listed, known] : listed;
}

export async function readWhereabouts(
  hospital: Hospital,
  patientId: string,
  belief?: Belief,
): Promise<Whereabouts> {
  const [wards, encounters] = await Promise.all([
    loadWards(hospital),
    encountersOf(hospital, patientId, belief?.encounterId),
  ]);
  const former = encounters.find(({ id }) => id === belief?.encounterId);

  /** Our belief stands unless the hospital contradicts it, which it cannot for a unit that has no Location. */
  const unitFor = (encounter: Encounter, place: Place): Id | null => {
    if (place.unitId || !belief || !(encounter === former || isBedded(encounter))) return place.unitId;
    return place.isElsewhere && wards.values().some((id) => id === belief.unitId) ? null : belief.unitId;
  };
  const stays = await Promise.all(
    encounters.filter(isOpen).map(async (encounter) => {
      const place = await placeOf(hospital, wards, encounter);
      const unitId = unitFor(encounter, place);
      const merits = [place.unitId !== null, isBedded(encounter)].map(Number).join('');
      const rank = `${merits} ${encounter.period?.start ?? ''} ${encounter.id}`;
      return unitId ? [{ encounter, bed: { unitId, room: place.room }, rank }] : [];
    }),
  );
  const [stay] = stays.flat().sort((a, b) => b.rank.localeCompare(a.rank));
  return { stay, former };
}
