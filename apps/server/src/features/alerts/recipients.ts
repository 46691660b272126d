import type { Alert, Reach } from '@bedside/clinical/alerts';
import type { Id } from '@bedside/clinical/fields';
import type { Context } from '../../context.ts';

export async function findRecipients(ctx: Context, alert: Alert): Promise<{ reach: Reach; userIds: Id[] }> {
  const members = await ctx.db
    .selectFrom('unitMembers')
    .select('userId')
    .where('unitId', '=', alert.unitId)
    .execute();
  return {
    reach: 'unit',
    userIds: members.map(({ userId }) => userId).filter((id) => id !== alert.calledBy),
  };
}
