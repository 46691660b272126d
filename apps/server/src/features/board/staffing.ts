import { isUnreachable } from '@bedside/clinical/board';
import type { Id } from '@bedside/clinical/fields';
import { type Instant, nextShift, shiftAt } from '@bedside/clinical/time';
import type { Person } from '@bedside/contract/assignments';
import type { Staffing } from '@bedside/contract/board';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import { publishedIn } from '../assignments/access.ts';
import { openCovers } from '../assignments/break-cover.ts';
import { person } from '../assignments/people.ts';
import { loadPlans } from '../assignments/plans.ts';
import { chargeNursesOnDuty } from '../assignments/responsible.ts';

const upsertCheckIn = prepareQuery((db, { sessionId, at }: Placeholders<{ sessionId: Id; at: Instant }>) =>
  db
    .insertInto('checkIns')
    .values({ sessionId, at })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ at })),
);

export async function noteCheckIn(ctx: CallerContext): Promise<void> {
  await upsertCheckIn(ctx, { sessionId: ctx.caller.sessionId, at: ctx.now });
}

async function unreachableAmong({ db, now }: Context, nurses: Person[]): Promise<Staffing['unreachable']> {
  const byId = new Map(nurses.map((nurse) => [nurse.id, nurse]));
  const heard = await db
    .selectFrom('sessions')
    .leftJoin('checkIns', 'checkIns.sessionId', 'sessions.id')
    .select(['userId', sql<Instant>`max(coalesce(check_ins.at, started_at))`.as('at')])
    .where('userId', '=', anyOf([...byId.keys()]))
    .where('endedAs', 'is', null)
    .where('expiresAt', '>', now)
    .groupBy('userId')
    .execute();
  return [...byId.values()]
    .map((nurse) => ({ ...nurse, lastHeardAt: heard.find(({ userId }) => userId === nurse.id)?.at ?? null }))
    .filter(({ lastHeardAt }) => isUnreachable(lastHeardAt, now));
}

export async function staffingOf(ctx: CallerContext, unitId: Id): Promise<Staffing> {
  const { facility } = ctx.caller;
  const current = shiftAt(ctx.now, facility);
  const [duties, chargeUserIds, next] = await Promise.all([
    publishedIn(ctx, { current })
      .select(['patientId', person('assignments.userId').as('nurse')])
      .where((row) => row.and({ unitId, endedAt: null }))
      .execute(),
    chargeNursesOnDuty(ctx, unitId),
    loadPlans(ctx, { unitId, ...nextShift(current, facility) }),
  ]);
  const covers = await openCovers(ctx)
    .where('state', '=', 'covering')
    .where('userId', '=', anyOf(duties.map(({ nurse }) => nurse.id)))
    .execute();
  const assignments = duties.map((duty) => ({
    ...duty,
    cover: covers.find(({ nurse }) => nurse.id === duty.nurse.id)?.cover ?? null,
  }));
  return {
    unitId,
    chargeUserIds,
    isNextShiftPublished: next.published !== undefined,
    assignments,
    unreachable: await unreachableAmong(
      ctx,
      assignments.map(({ nurse, cover }) => cover ?? nurse),
    ),
  };
}
