import {
  isSameShift,
  responsibleNurses,
  shiftsInReach,
  type ShiftsInReach,
} from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import type { Day, Instant } from '@bedside/clinical/time';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { hideFromPlanner, type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import { toFacility } from '../facility/queries.ts';
import { selectPublished, type ShiftLists, toShiftLists } from './access.ts';
import { isSignedIn } from './people.ts';

type Bed = Pick<Patient, 'id' | 'unitId'>;

async function shiftsOfUnit(ctx: Context | CallerContext, unitId: Id): Promise<ShiftsInReach> {
  if ('caller' in ctx) return shiftsInReach(ctx.now, ctx.caller.facility);
  const facility = await ctx.db
    .selectFrom('facilities')
    .innerJoin('units', 'units.facilityId', 'facilities.id')
    .selectAll('facilities')
    .where('units.id', '=', unitId)
    .executeTakeFirstOrThrow();
  return shiftsInReach(ctx.now, toFacility(facility, ctx.now));
}

const selectChargeNurses = prepareQuery(
  (db, { unitId, shiftDates }: Placeholders<{ unitId: Id; shiftDates: Day[] }>) =>
    db
      .selectFrom('shiftTeams')
      .innerJoin('users', 'users.id', 'chargeUserId')
      .innerJoin('unitMembers', 'unitMembers.userId', 'users.id')
      .select(['shiftDate', 'shift', 'chargeUserId'])
      .where((team) => team.and({ published: true, active: true, role: 'charge' }))
      .where('shiftTeams.unitId', '=', unitId)
      .where('unitMembers.unitId', '=', unitId)
      .where('shiftDate', '=', sql<Day>`any(${hideFromPlanner(shiftDates, 'date[]')})`),
);

async function inCharge(ctx: Context, unitId: Id, { ended, current }: ShiftsInReach): Promise<Id[]> {
  const { shiftDates } = toShiftLists({ ended, current });
  const teams = await selectChargeNurses(ctx, { unitId, shiftDates });
  const team =
    teams.find((one) => isSameShift(one, current)) ?? teams.find((one) => ended && isSameShift(one, ended));
  return team ? [team.chargeUserId] : [];
}

/** Empty where nobody is. The outgoing charge nurse stays on through the handoff if no shift is published. */
export async function chargeNursesOnDuty(ctx: Context, unitId: Id): Promise<Id[]> {
  return inCharge(ctx, unitId, await shiftsOfUnit(ctx, unitId));
}

/** Everyone on a unit, charge nurses included. Where it has no staff, the facility's charge nurses. */
export async function nursesOfUnit({ db }: Context, unitId: Id): Promise<Id[]> {
  const active = db.selectFrom('users').select('users.id').where('active', '=', true);
  const members = await active
    .innerJoin('unitMembers', 'unitMembers.userId', 'users.id')
    .where('unitId', '=', unitId)
    .where('role', '<>', 'admin')
    .execute();
  if (members.length > 0) return members.map(({ id }) => id);
  const others = await active
    .where('facilityId', '=', db.selectFrom('units').select('facilityId').where('id', '=', unitId))
    .where('role', '=', 'charge')
    .execute();
  return others.map(({ id }) => id);
}

async function backUpOf(ctx: Context, unitId: Id, shifts: ShiftsInReach): Promise<Id[]> {
  const onDuty = await inCharge(ctx, unitId, shifts);
  return onDuty.length > 0 ? onDuty : nursesOfUnit(ctx, unitId);
}

/** The charge nurse on duty or, where nobody is, the whole unit. */
export async function backUpOfUnit(ctx: Context, unitId: Id): Promise<Id[]> {
  return backUpOf(ctx, unitId, await shiftsOfUnit(ctx, unitId));
}

const selectDuties = prepareQuery(
  (db, { patientIds, now, ...shifts }: Placeholders<ShiftLists & { patientIds: Id[]; now: Instant }>) =>
    selectPublished(db, shifts)
      .innerJoin('users as nurse', 'nurse.id', 'assignments.userId')
      .leftJoin('breakCovers', (join) =>
        join.onRef('breakCovers.userId', '=', 'nurse.id').on('state', '=', 'covering').on('endsAt', '>', now),
      )
      .leftJoin('users as cover', (join) =>
        join
          .onRef('cover.id', '=', 'coverUserId')
          .on('cover.active', '=', true)
          .on('cover.role', '<>', 'admin'),
      )
      .select(['patientId', 'assignments.userId', 'shiftDate', 'shift', 'assignments.acceptedAt', 'unitId'])
      .select(['cover.id as coverId', isSignedIn(sql`coalesce(cover.id, nurse.id)`, now).as('isSignedIn')])
      .where('patientId', '=', anyOf(patientIds))
      .where('endedAt', 'is', null)
      .where('nurse.active', '=', true)
      .where('nurse.role', '<>', 'admin'),
);

/** The same few queries for one patient of a facility as for a whole unit. */
export async function responsibleForEach(ctx: Context, patients: readonly Bed[]): Promise<Map<Id, Id[]>> {
  const [first] = patients;
  if (!first) return new Map();
  const shifts = await shiftsOfUnit(ctx, first.unitId);
  const patientIds = patients.map(({ id }) => id);
  const duties = await selectDuties(ctx, { ...toShiftLists(shifts), patientIds, now: ctx.now });

  const covers = new Map(
    duties.flatMap(({ userId, coverId }) => (coverId ? [[userId, coverId] as const] : [])),
  );
  const signedIn = new Set(
    duties.filter((duty) => duty.isSignedIn).map((duty) => duty.coverId ?? duty.userId),
  );
  const byBed = Map.groupBy(duties, ({ patientId, unitId }) => patientId + unitId);
  const responsible = new Map<Id, Id[]>();
  for (const [unitId, beds] of Map.groupBy(patients, (patient) => patient.unitId)) {
    const backUp = await backUpOf(ctx, unitId, shifts);
    for (const { id } of beds) {
      const team = { duties: byBed.get(id + unitId) ?? [], covers, signedIn, backUp };
      responsible.set(id, responsibleNurses(team, shifts));
    }
  }
  return responsible;
}

/** Who gets a patient's alerts and messages now. */
export async function responsibleFor(ctx: Context, patient: Bed): Promise<Id[]> {
  return (await responsibleForEach(ctx, [patient])).get(patient.id) ?? [];
}
