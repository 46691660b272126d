import { shiftsInReach } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import { policy } from '@bedside/clinical/policy';
import { addMinutes, type Instant, shiftAt } from '@bedside/clinical/time';
import { type actOnCover, type BreakCover, type Person, TEAM } from '@bedside/contract/assignments';
import type { InputOf } from '@bedside/contract/endpoint';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { CallerContext, Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { type Placeholders, prepareQuery, type ValueOrPlaceholder } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';
import { NotPermitted, Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { publishedIn } from './access.ts';
import { isSignedIn, person } from './people.ts';
import { lockAssignments } from './plans.ts';
import { hintNurses } from './publish.ts';

/** Those that have neither been ended nor lapsed. A declined one stays until the nurse who asked has seen it. */
export function openCovers({
  db,
  now,
}: {
  db: Context['db'];
  now: ValueOrPlaceholder<Instant>;
}): SelectQueryBuilder<Tables, 'breakCovers', BreakCover> {
  return db
    .selectFrom('breakCovers')
    .select(['id', 'state', 'acceptedAt'])
    .select([person('breakCovers.userId').as('nurse'), person('breakCovers.coverUserId').as('cover')])
    .where('state', '<>', 'ended')
    .where('endsAt', '>', now);
}

const selectUserCovers = prepareQuery((db, { userId, now }: Placeholders<{ userId: Id; now: Instant }>) =>
  openCovers({ db, now })
    .where((cover) => cover.or({ userId, coverUserId: userId }))
    .orderBy('askedAt'),
);

export function coversOf(ctx: Context, userId: Id): Promise<BreakCover[]> {
  return selectUserCovers(ctx, { userId, now: ctx.now });
}

async function unitsWorked(ctx: CallerContext, userId: Id): Promise<Id[]> {
  const rows = await publishedIn(ctx, shiftsInReach(ctx.now, ctx.caller.facility))
    .select('unitId')
    .distinct()
    .where((row) => row.and({ userId, endedAt: null }))
    .execute();
  return rows.map(({ unitId }) => unitId);
}

/** Cover gives access to patients, so only those who already work on the unit can be asked. */
export async function coverCandidates(ctx: CallerContext): Promise<(Person & { patients: number })[]> {
  const { db, now, caller } = ctx;
  const unitIds = anyOf(await unitsWorked(ctx, caller.userId));
  const working = publishedIn(ctx, { current: shiftAt(now, caller.facility) })
    .where('unitId', '=', unitIds)
    .where('endedAt', 'is', null);
  const members = db.selectFrom('unitMembers').select('userId').where('unitId', '=', unitIds);
  const onBreak = openCovers(ctx).clearSelect().select('userId').where('state', '=', 'covering');
  // Counted once for the shift. A subquery for each user reads all of that user's past assignments.
  const workloads = working
    .select(['userId', sql<number>`count(*)::integer`.as('patientCount')])
    .groupBy('userId');
  return db
    .selectFrom('users')
    .leftJoin(workloads.as('workloads'), 'workloads.userId', 'users.id')
    .select(['id', 'displayName', sql<number>`coalesce(patient_count, 0)`.as('patients')])
    .where('id', 'in', members.union(working.select('userId')))
    .where('id', '<>', caller.userId)
    .where('active', '=', true)
    .where('role', '<>', 'admin')
    .where(isSignedIn(sql.ref('users.id'), now))
    .where((user) => user.not(user.exists(onBreak.where('userId', '=', sql.ref<Id>('users.id')))))
    .orderBy('displayName')
    .execute();
}

export async function requestCover(
  ctx: CallerContext,
  { coverUserId }: { coverUserId: Id },
): Promise<{ id: Id }> {
  const { db, now, caller } = ctx;
  // Cover can cross units, so the whole facility's changes to it take turns.
  await lockAssignments(ctx, caller.facility.id);
  const covering = (await coversOf(ctx, caller.userId)).find(({ state }) => state === 'covering');
  if (covering?.nurse.id === caller.userId) throw new Problem('conflict', 'You are already on a break.');
  if (covering)
    throw new Problem('refused', `You are covering for ${covering.nurse.displayName}. Hand back first.`);
  if (!(await coverCandidates(ctx)).some(({ id }) => id === coverUserId))
    throw new Problem('refused', 'This colleague cannot cover for you now. Choose another.');

  await db
    .updateTable('breakCovers')
    .set({ state: 'ended', endsAt: now })
    .where('userId', '=', caller.userId)
    .where('endsAt', '>', now)
    .execute();
  const endsAt = addMinutes(shiftAt(now, caller.facility).endsAt, policy.team.handoffMinutes);
  const asked = await db
    .insertInto('breakCovers')
    .values({ userId: caller.userId, coverUserId, state: 'asked', askedAt: now, endsAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await announce(ctx, 'ask', caller.userId, coverUserId);
  return asked;
}

async function announce(ctx: CallerContext, action: string, userId: Id, coverUserId: Id): Promise<void> {
  const unitIds = await unitsWorked(ctx, userId);
  await audit(ctx, { action: `${action}-break-cover`, unitId: unitIds[0], detail: { userId, coverUserId } });
  hintNurses(ctx, [userId, coverUserId]);
  for (const unitId of unitIds) ctx.hint(`unit:${unitId}`, TEAM);
}

export async function answerCover(
  ctx: CallerContext,
  { coverId, action }: InputOf<typeof actOnCover>,
): Promise<void> {
  const { db, now, caller } = ctx;
  await lockAssignments(ctx, caller.facility.id);
  const row = await db.selectFrom('breakCovers').selectAll().where('id', '=', coverId).executeTakeFirst();
  const mayAct = row?.coverUserId === caller.userId || (action === 'end' && row?.userId === caller.userId);
  if (!row || !mayAct) throw new NotPermitted();

  const covers = await coversOf(ctx, caller.userId);
  const state = covers.find(({ id }) => id === coverId)?.state ?? 'ended';
  if (action === 'end' && state === 'ended') return;
  if (action !== 'end' && state !== 'asked') throw new Problem('conflict', 'This request is no longer open.');
  if (action === 'accept' && covers.some((own) => own.nurse.id === caller.userId && own.state === 'covering'))
    throw new Problem('refused', 'You are on a break yourself. End it first.');

  const changes = {
    accept: { state: 'covering', acceptedAt: now },
    decline: { state: 'declined' },
    end: { state: 'ended', endsAt: now },
  } as const;
  await db.updateTable('breakCovers').set(changes[action]).where('id', '=', coverId).execute();
  if (action === 'accept') await withdrawRequest(ctx, covers);
  await announce(ctx, action, row.userId, row.coverUserId);
}

/** Whoever takes on cover stays on the floor, or both nurses' patients could be left to nobody. */
async function withdrawRequest(ctx: CallerContext, covers: BreakCover[]): Promise<void> {
  const own = covers.find(({ nurse }) => nurse.id === ctx.caller.userId);
  if (own) await answerCover(ctx, { coverId: own.id, action: 'end' });
}
