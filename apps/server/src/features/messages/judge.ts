import type { Id } from '@bedside/clinical/fields';
import type { Tag } from '@bedside/clinical/messages';
import { type Fact, type Judgement, refused } from '@bedside/clinical/records';
import type { CallerContext } from '../../context.ts';
import { listStaff } from '../staff/queries.ts';

/** What a tag or a message points at. Only an alert or a thread can be about a unit and no patient. */
interface Subject {
  patientId: Id | null;
  unitId?: Id;
}

async function findSubject({ db }: CallerContext, tag: Tag): Promise<Subject | undefined> {
  const { contextType, contextId, orderKind } = tag;
  if (contextType === 'patient') return { patientId: contextId };
  if (contextType === 'alert')
    return db
      .selectFrom('alerts')
      .select(['patientId', 'unitId'])
      .where('id', '=', contextId)
      .executeTakeFirst();
  const table = orderKind === 'lab' ? 'labOrders' : 'orders';
  return db.selectFrom(table).select('patientId').where('id', '=', contextId).executeTakeFirst();
}

/** The fact's own patient has been checked, so its subject must be that patient's, or the author's unit's. */
function belongsTo({ caller }: CallerContext, subject: Subject | undefined, fact: Fact): boolean {
  if (subject?.patientId !== fact.patientId) return false;
  return fact.patientId !== null || caller.unitIds.some((id) => id === subject.unitId);
}

export async function judgeThread(ctx: CallerContext, fact: Fact<'thread'>): Promise<Judgement> {
  if (!belongsTo(ctx, await findSubject(ctx, fact.body.tag), fact))
    return refused('unknown-subject', "What the message is about is not in this patient's chart.");
  const userIds = [...new Set(fact.body.to.userIds)];
  const known = await listStaff(ctx, ctx.caller.facility.id, userIds);
  return known.length === userIds.length
    ? {}
    : refused('unknown-addressee', 'The message is addressed to someone who does not work at this facility.');
}

export async function judgeMessage(ctx: CallerContext, fact: Fact<'message'>): Promise<Judgement> {
  const thread = await ctx.db
    .selectFrom('threads')
    .select(['patientId', 'unitId'])
    .where('id', '=', fact.body.threadId)
    .executeTakeFirst();
  return belongsTo(ctx, thread, fact) ? {} : refused('unknown-thread', 'This patient has no such thread.');
}
