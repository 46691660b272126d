import { afterDischarge, afterTransfer } from '@bedside/clinical/alerts';
import type { Context } from '../../context.ts';
import type { StayChange } from '../../feature.ts';
import { lockPatient } from '../patients/queries.ts';
import { applyTransition } from './apply.ts';
import { lockUnresolved } from './queries.ts';
import { followRounds } from './rounds.ts';

export async function followStay(ctx: Context, { change, patient }: StayChange): Promise<void> {
  await lockPatient(ctx, patient.id);
  await followRounds(ctx, patient, null);
  for (const alert of await lockUnresolved(ctx, patient.id).execute()) {
    const transition =
      change === 'discharged' ? afterDischarge(alert) : afterTransfer(alert, patient.unitId, ctx.now);
    if (transition) await applyTransition(ctx, alert, transition, null);
  }
}
