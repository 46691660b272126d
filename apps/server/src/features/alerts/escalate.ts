import { afterDeadline } from '@bedside/clinical/alerts';
import type { Id } from '@bedside/clinical/fields';
import { type Context, type Services, transact } from '../../context.ts';
import { applyTransition } from './apply.ts';
import { selectAlerts } from './queries.ts';

async function escalateIfStillDue(ctx: Context, alertId: Id): Promise<void> {
  // Whoever holds the lock is answering the alert, or is another node doing this.
  const alert = await selectAlerts(ctx)
    .where('id', '=', alertId)
    .where('deadline', '<=', ctx.now)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (alert) await applyTransition(ctx, alert, afterDeadline(alert, ctx.now), null);
}

export async function escalateUnanswered(services: Services): Promise<void> {
  const due = await services.db
    .selectFrom('alerts')
    .select('id')
    .where('deadline', '<=', services.clock.now())
    .orderBy('deadline')
    .execute();
  for (const { id } of due) {
    // One alert that fails must not hold back the others.
    await transact(services, (ctx) => escalateIfStillDue(ctx, id)).catch((err: unknown) =>
      services.log.error({ err, alertId: id }, 'escalation failed'),
    );
  }
}
