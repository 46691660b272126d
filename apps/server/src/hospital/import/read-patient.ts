import type { Patient } from '@bedside/clinical/patients';
import { type Instant, MINUTE_MS } from '@bedside/clinical/time';
import { sql } from 'kysely';
import { type Context, outsideTransaction, type Services, transact } from '../../context.ts';
import { loadFacility } from '../../features/facility/queries.ts';
import { dischargePatient } from '../../features/patients/stays.ts';
import { connect, type Hospital } from '../client/connect.ts';
import { asFailure, HospitalFailure } from '../client/failure.ts';
import { drain } from '../jobs.ts';
import { claimTurns, endTurn, holdTurn, readAtOnce, type Turn, type TurnResult } from './followed.ts';
import { encounterIdOf, findKnown, lockKnown, setHospitalReadAt } from './known-patients.ts';
import { formerIdsOf, mergePatient } from './merge.ts';
import { survivorOf } from './searches.ts';
import { allergies } from './sections/allergies.ts';
import { dosesElsewhere } from './sections/doses-elsewhere.ts';
import { labOrders } from './sections/lab-orders.ts';
import { mother } from './sections/mother.ts';
import { orders } from './sections/orders.ts';
import type { Inpatient, SaveSection } from './sections/section.ts';
import { storeStay } from './store-stay.ts';
import { type Belief, readWhereabouts } from './whereabouts.ts';

/** Stored in this order, since a dose refers to its order. */
const SECTIONS = [allergies, orders, dosesElsewhere, labOrders, mother];
const PATIENTS_AT_ONCE = 5;

/** Polls bring changes sooner. These reads catch what a poll cannot see, such as a deleted order. */
const READ_EVERY_MINUTES = { 'across-patients': 5, 'per-patient': 3, none: 2 };

const GONE: TurnResult = { againInMs: null, readAt: null };

/** Stores what was read, in one transaction. */
type Store = (ctx: Context) => Promise<TurnResult>;

interface ReadSection {
  isNeededForDoses: boolean;
  save: SaveSection | HospitalFailure | undefined;
}

function readSections(hospital: Hospital, inpatient: Inpatient): Promise<ReadSection[]> {
  return Promise.all(
    SECTIONS.map(async ({ isNeededForDoses, read }) => ({
      isNeededForDoses,
      save: await read(hospital, inpatient).catch((error: unknown) =>
        asFailure(error, hospital.services.log),
      ),
    })),
  );
}

async function saveSection(ctx: Context, patient: Patient, save: SaveSection): ReturnType<SaveSection> {
  await sql`savepoint section`.execute(ctx.db);
  return save(ctx, patient).catch(async (error: unknown) => {
    await sql`rollback to savepoint section`.execute(ctx.db);
    return asFailure(error, ctx.services.log);
  });
}

async function saveSections(
  ctx: Context,
  patient: Patient,
  sections: ReadSection[],
  beganAt: Instant,
): Promise<Omit<TurnResult, 'againInMs'>> {
  let [grave, lesser]: (HospitalFailure | undefined)[] = [];
  let isIncomplete = false;
  for (const { isNeededForDoses, save } of sections) {
    const outcome = typeof save === 'function' ? await saveSection(ctx, patient, save) : save;
    if (outcome === 'incomplete') isIncomplete = true;
    else if (outcome && isNeededForDoses) grave ??= outcome;
    else if (outcome) lesser ??= outcome;
  }
  if (grave) return { failure: grave, isOutage: true };
  if (isIncomplete) return { failure: lesser };
  await setHospitalReadAt(ctx, patient, beganAt);
  return { readAt: beganAt, failure: lesser };
}

/** Only "410 Gone" ends a stay. "404 Not Found" is also what a wrong address gives, for everyone at once. */
function whenMissing({ facilityId, externalId }: Turn, isAdmitted: boolean, error: unknown): Store {
  const status = error instanceof HospitalFailure && error.traits.status;
  if (status !== 410 && (status !== 404 || isAdmitted)) throw error;
  return async (ctx) => {
    const patient = await lockKnown(ctx, facilityId, externalId);
    if (patient) await dischargePatient(ctx, patient);
    return GONE;
  };
}

async function readFromHospital(hospital: Hospital, turn: Turn, scanned: Belief | undefined): Promise<Store> {
  const { services, settings, capabilities, fhir } = hospital;
  const { facilityId, externalId } = turn;
  const before = outsideTransaction(services);
  const known = await findKnown(before, facilityId, externalId);
  const admitted = known?.dischargedAt === null ? known : undefined;

  const person = await fhir
    .read('Patient', externalId)
    .catch((error: unknown) => whenMissing(turn, admitted !== undefined, error));
  if (typeof person === 'function') return person;
  const survivorId = survivorOf(externalId, person);
  if (survivorId) {
    const survivor = await fhir.read('Patient', survivorId);
    return async (ctx) => {
      await readAtOnce(ctx, facilityId, [survivor.id]);
      await mergePatient(ctx, hospital, externalId, survivor);
      return GONE;
    };
  }

  const held = admitted && { unitId: admitted.unitId, encounterId: await encounterIdOf(before, admitted) };
  const belief = scanned ? { ...scanned, encounterId: held?.encounterId ?? scanned.encounterId } : held;
  const { stay, former } = await readWhereabouts(hospital, externalId, belief);
  const facility = await loadFacility(before, facilityId);
  const formerIds = await formerIdsOf(hospital, person, stay?.encounter.id);
  const sections = stay ? await readSections(hospital, { facility, person, ...stay }) : [];

  return async (ctx) => {
    for (const formerId of formerIds) await mergePatient(ctx, hospital, formerId, person);
    const patient = await storeStay(ctx, { facility, settings, person, stay, former });
    if (!patient) return GONE;
    const againInMs = READ_EVERY_MINUTES[capabilities.changes] * MINUTE_MS * (1 - Math.random() / 4);
    return { againInMs, ...(await saveSections(ctx, patient, sections, before.now)) };
  };
}

/**
 * Reads all of one patient and then stores it. This is the only way in for the hospital's data, so an
 * older answer can never overwrite a newer one. `scanned` is where a nurse has just met their band.
 */
export async function readPatient(
  services: Services,
  turn: Turn,
  scanned?: Belief,
): Promise<HospitalFailure | undefined> {
  try {
    const store = await readFromHospital(await connect(services, turn.facilityId), turn, scanned);
    return await transact(services, async (ctx) => {
      if (!(await holdTurn(ctx, turn))) return undefined;
      const result = await store(ctx);
      await endTurn(ctx, turn, result);
      return result.failure;
    });
  } catch (error) {
    const failure = asFailure(error, services.log);
    const result = services.stopping.aborted
      ? { againInMs: 0 }
      : { againInMs: null, failure, isOutage: true };
    await endTurn(outsideTransaction(services), turn, result);
    return failure;
  }
}

export function readDuePatients(services: Services): Promise<void> {
  return drain(services, {
    atOnce: PATIENTS_AT_ONCE,
    claim: (count) => claimTurns(outsideTransaction(services), count),
    work: (turn) => readPatient(services, turn),
  });
}
