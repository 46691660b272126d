import { planSchema } from '@bedside/clinical/assignments';
import { idSchema } from '@bedside/clinical/fields';
import { instantSchema, shiftKeySchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';

/** Who has which patient changed. Whatever follows from that is cached under this key. */
export const TEAM: Hint = 'team';
export const SHIFT_PLANS: Hint = `${TEAM}/plans`;

const SHIFT_PATH = '/api/units/:unitId/shifts/:shiftDate/:shift';
const unitShiftSchema = shiftKeySchema.extend({ unitId: idSchema });
export type UnitShift = z.infer<typeof unitShiftSchema>;

const savedPlanSchema = planSchema.extend({
  version: z.int(),
  savedByName: z.string(),
  savedAt: instantSchema,
});
export type SavedPlan = z.infer<typeof savedPlanSchema>;

export const getShiftPlans = endpoint({
  method: 'GET',
  path: SHIFT_PATH,
  summary: "A shift's draft and published assignments, and earlier ones to start from.",
  input: unitShiftSchema,
  output: z.object({
    draft: savedPlanSchema.optional(),
    published: savedPlanSchema.optional(),
    /** The latest shift before this one that was published. */
    lastShift: planSchema.optional(),
    /** The same shift of the day before. */
    yesterday: planSchema.optional(),
  }),
});
export type ShiftPlans = z.infer<typeof getShiftPlans.output>;

export const getDosesDue = endpoint({
  method: 'GET',
  path: `${SHIFT_PATH}/doses`,
  summary: 'How many doses each patient of the unit has still to get in a shift.',
  input: unitShiftSchema,
  output: z.object({ patients: z.array(z.object({ id: idSchema, doses: z.int() })) }),
});

const planChange = {
  method: 'POST',
  /** `version` is that of the plan that the user saw, or 0 if there was none. */
  input: unitShiftSchema.extend({ version: z.int().min(0), plan: planSchema }),
  output: z.object({ version: z.int() }),
} as const;

export const saveShiftDraft = endpoint({
  ...planChange,
  path: `${SHIFT_PATH}/draft`,
  summary: 'Save a draft of the assignments, which only charge nurses see.',
});

export const publishShiftPlan = endpoint({
  ...planChange,
  path: `${SHIFT_PATH}/publish`,
  summary: 'Publish the assignments of this shift or the next.',
});

export const personSchema = z.object({ id: idSchema, displayName: z.string() });
export type Person = z.infer<typeof personSchema>;

const breakCoverSchema = z.object({
  id: idSchema,
  nurse: personSchema,
  cover: personSchema,
  state: z.enum(['asked', 'declined', 'covering', 'ended']),
  acceptedAt: instantSchema.nullable(),
});
export type BreakCover = z.infer<typeof breakCoverSchema>;

export const getMyDuty = endpoint({
  method: 'GET',
  path: '/api/my-duty',
  summary:
    "The user's break cover, asked for or given, and those of their patients whom someone else answers for.",
  input: nothing,
  output: z.object({
    covers: z.array(breakCoverSchema),
    coveredPatients: z.array(z.object({ id: idSchema, nurseId: idSchema })),
    relievedPatientIds: z.array(idSchema),
  }),
});

export const getCoverCandidates = endpoint({
  method: 'GET',
  path: '/api/cover-candidates',
  summary: "Colleagues who could cover the user's break: on the same unit, signed in and not on a break.",
  input: nothing,
  output: z.object({ colleagues: z.array(personSchema.extend({ patients: z.int() })) }),
});

export const askForCover = endpoint({
  method: 'POST',
  path: '/api/break-covers',
  summary: "Ask a colleague to take the user's patients and alerts during a break.",
  input: z.object({ coverUserId: idSchema }),
  output: z.object({ id: idSchema }),
});

export const actOnCover = endpoint({
  method: 'POST',
  path: '/api/break-covers/:coverId',
  summary: 'Accept or decline a request for cover, or end it.',
  input: z.object({ coverId: idSchema, action: z.enum(['accept', 'decline', 'end']) }),
  output: nothing,
});
