import {
  actOnCover,
  askForCover,
  getCoverCandidates,
  getDosesDue,
  getMyDuty,
  getShiftPlans,
  publishShiftPlan,
  saveShiftDraft,
  TEAM,
} from '@bedside/contract/assignments';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { hintCareTeam } from '../../feed/audiences.ts';
import { command, query } from '../../http/route.ts';
import { answerCover, coverCandidates, requestCover } from './break-cover.ts';
import { readMyDuty } from './my-duty.ts';
import { countDosesDue, publishPlan, readShiftPlans, saveDraft } from './planning.ts';

export const assignments: ServerFeature = {
  routes: [
    query(getShiftPlans, allow.chargeNurses, readShiftPlans),
    query(getDosesDue, allow.chargeNurses, countDosesDue),
    command(saveShiftDraft, allow.chargeNurses, saveDraft),
    command(publishShiftPlan, allow.chargeNurses, publishPlan),

    query(getMyDuty, allow.nurses, readMyDuty),
    query(getCoverCandidates, allow.nurses, async (ctx) => ({ colleagues: await coverCandidates(ctx) })),
    command(askForCover, allow.nurses, requestCover),
    command(actOnCover, allow.nurses, answerCover),
  ],

  onStayChange: async (ctx, { patient, fromUnitId }) => {
    // On an admission too, so that a patient who comes back is not silently their last nurse's again.
    await ctx.db
      .updateTable('assignments')
      .set({ endedAt: ctx.now })
      .where((row) => row.and({ patientId: patient.id, endedAt: null }))
      .execute();
    hintCareTeam(ctx, patient, TEAM);
    ctx.hint(`unit:${fromUnitId}`, TEAM);
  },
};
