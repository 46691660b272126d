import { afterAction, type Alert } from '@bedside/clinical/alerts';
import type { actOnAlert } from '@bedside/contract/alerts';
import type { InputOf } from '@bedside/contract/endpoint';
import { visibleScope } from '../../access/policy.ts';
import type { CallerContext } from '../../context.ts';
import { NotPermitted, Problem } from '../../problem.ts';
import { applyTransition } from './apply.ts';
import { alertsIn } from './queries.ts';

function whatChanged({ state, history }: Alert): string {
  const last = history.at(-1);
  return last?.by && last.action === state
    ? `${last.by.displayName} has already ${state} this alert.`
    : 'This alert has just changed. Look at it again.';
}

export async function act(
  ctx: CallerContext,
  { alertId, action, version, note }: InputOf<typeof actOnAlert>,
): Promise<Alert> {
  const alert = await alertsIn(ctx, await visibleScope(ctx))
    .where('id', '=', alertId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotPermitted());
  if (alert.version !== version) throw new Problem('conflict', whatChanged(alert));
  const transition = afterAction(alert, action, ctx.caller.userId, ctx.now);
  if (transition) return applyTransition(ctx, alert, { ...transition, note }, ctx.caller);
  throw new Problem(
    'refused',
    alert.state === 'open' ? 'Acknowledge this alert first.' : `This alert is already ${alert.state}.`,
  );
}
