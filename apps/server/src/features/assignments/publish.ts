import type { Id } from '@bedside/clinical/fields';
import type { ShiftKey } from '@bedside/clinical/time';
import { WORKING_SET } from '@bedside/contract/feed';
import type { Context } from '../../context.ts';
import { ACCESS_CHANGED } from '../../feed/audiences.ts';

export async function publishAssignment(
  ctx: Context,
  { shiftDate, shift }: ShiftKey,
  assignment: { unitId: Id; patientId: Id; userId: Id },
): Promise<void> {
  await ctx.db
    .insertInto('assignments')
    .values({ ...assignment, shiftDate, shift, published: true })
    .onConflict((conflict) =>
      conflict
        .columns(['unitId', 'shiftDate', 'shift', 'published', 'patientId'])
        .doUpdateSet({ userId: assignment.userId }),
    )
    .execute();
  ctx.hint(`user:${assignment.userId}`, ACCESS_CHANGED);
  ctx.hint(`user:${assignment.userId}`, WORKING_SET);
}
