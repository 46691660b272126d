import type { Id } from '@bedside/clinical/fields';
import type { Encounter, EncounterLocation } from '@medplum/fhirtypes';
import { can } from '../client/capabilities.ts';
import type { Hospital } from '../client/connect.ts';
import { unlessRefused } from '../client/failure.ts';
import { isResourceId } from '../client/fhir-client.ts';
import { referencedId } from '../points-at.ts';
import { searchAnyOf } from './searches.ts';

/** Bed, room, bay, ward, wing, building, site and more. */
const MAX_DEPTH = 10;

/** Our units, by the id of the hospital's Location for each. */
export type Wards = Map<string, Id>;

export interface Place {
  unitId: Id | null;
  room: string;
  /** True only where the hospital said in full where they are, and it is on none of our units. */
  isElsewhere: boolean;
}

export async function loadWards({ services, facilityId }: Hospital): Promise<Wards> {
  const units = await services.db
    .selectFrom('units')
    .select(['id', 'externalId'])
    .where('facilityId', '=', facilityId)
    .execute();
  return new Map(
    units.flatMap(({ id, externalId }) => (externalId ? [[externalId.replace(/^Location\//, ''), id]] : [])),
  );
}

/** The wards with the rooms and beds in them, any of which an Encounter may name. */
export function locationsWithin(hospital: Hospital, wards: Wards): Promise<string[]> {
  return hospital.fhir.session.remember(`within ${[...wards.keys()].join()}`, async () => {
    const all = new Set(wards.keys());
    let level = can(hospital.capabilities, 'Location', '?partof') ? [...all] : [];
    while (level.length > 0) {
      const parts = await searchAnyOf(
        hospital,
        'Location',
        'partof',
        level.map((id) => `Location/${id}`),
      );
      level = parts.flatMap(({ id }) => (isResourceId(id) && !all.has(id) ? [id] : []));
      for (const id of level) all.add(id);
    }
    return [...all];
  });
}

/** Climbs from a bed towards its ward. `names` are those on the way, largest first. */
async function climb(
  hospital: Hospital,
  wards: Wards,
  { location }: EncounterLocation,
): Promise<{ unitId?: Id; names: string[]; reachedTop?: boolean }> {
  const { fhir } = hospital;
  const names: string[] = [];
  let next = referencedId('Location', location);
  while (next !== undefined && names.length < MAX_DEPTH) {
    const id = next;
    if (wards.has(id)) return { unitId: wards.get(id), names };
    const found = await fhir.session.remember(`Location/${id}`, () =>
      fhir.read('Location', id).catch(unlessRefused),
    );
    if (!found) break;
    names.unshift(found.name ?? '');
    if (!found.partOf) return { names, reachedTop: true };
    next = referencedId('Location', found.partOf);
  }
  return { names };
}

/** "412" and "412-A" give "412-A", while "412" and "A" give "412 A". */
function writeRoom(names: string[]): string {
  return names.filter((name, index) => name && !names[index + 1]?.includes(name)).join(' ');
}

function isRoomOrBed({ physicalType }: EncounterLocation): boolean {
  return physicalType?.coding?.some(({ code }) => code === 'ro' || code === 'bd') ?? false;
}

/** A bed that is reserved counts after any that is in use: it is kept for a patient who is away at a scan. */
export async function placeOf(
  hospital: Hospital,
  wards: Wards,
  { location = [] }: Encounter,
): Promise<Place> {
  const nowMs = Date.parse(hospital.services.clock.now());
  const current = location.filter(({ period }) => !(Date.parse(period?.end ?? '') <= nowMs)).toReversed();
  const inUse = current.filter(({ status = 'active' }) => status === 'active');
  const named = writeRoom(
    inUse
      .filter(isRoomOrBed)
      .map((entry) => entry.location.display ?? '')
      .toReversed(),
  );

  let elsewhere: Place = { unitId: null, room: named, isElsewhere: false };
  for (const entries of [inUse, current.filter(({ status }) => status === 'reserved')]) {
    const climbs = await Promise.all(entries.map((entry) => climb(hospital, wards, entry)));
    const unitId = climbs.find((each) => each.unitId)?.unitId;
    const [deepest] = climbs
      .filter((each) => each.unitId === unitId)
      .sort((a, b) => b.names.length - a.names.length);
    const names = deepest?.names ?? [];
    if (unitId) return { unitId, room: writeRoom(names) || named, isElsewhere: false };
    if (deepest && entries === inUse) {
      const isElsewhere = climbs.every(({ reachedTop }) => reachedTop);
      elsewhere = { unitId: null, room: named || writeRoom(names.slice(-1)), isElsewhere };
    }
  }
  return elsewhere;
}
