import { acceptHandoff, getHandoffs } from '@bedside/contract/handoff';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command, query } from '../../http/route.ts';
import { listHandoffs, takeOver } from './handoffs.ts';

export const handoff: ServerFeature = {
  routes: [
    query(getHandoffs, allow.nurses, async (ctx) => ({ handoffs: await listHandoffs(ctx) })),
    command(acceptHandoff, allow.nurses, takeOver),
  ],
  facts: { 'handoff-note': { needs: 'patient', judgeCorrection: () => ({}) } },
};
