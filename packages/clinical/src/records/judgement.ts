import { z } from 'zod';

/** `code` is for programs and reports. `message` is a sentence for a person, and names no patient. */
export const causeSchema = z.object({ code: z.string(), message: z.string() });
export type Cause = z.infer<typeof causeSchema>;

/** What the rules make of a fact. With nothing in any list, the fact is clean. */
export interface Judgement {
  /** No honest phone could have sent it. It stays out of the chart, and is held for the charge nurse. */
  refusals?: Cause[];
  /** The care happened but should not have. It is charted, flagged and alerted. */
  flags?: Cause[];
  /** A check that the nurse passed with a reason. It is charted, and audited as an override. */
  overrides?: Cause[];
}

export function combineJudgements(...judgements: Judgement[]): Required<Judgement> {
  return {
    refusals: judgements.flatMap((judgement) => judgement.refusals ?? []),
    flags: judgements.flatMap((judgement) => judgement.flags ?? []),
    overrides: judgements.flatMap((judgement) => judgement.overrides ?? []),
  };
}

export function refused(code: string, message: string): Judgement {
  return { refusals: [{ code, message }] };
}

export function flagged(code: string, message: string): Judgement {
  return { flags: [{ code, message }] };
}

export function overridden(code: string, reason: string): Judgement {
  return { overrides: [{ code, message: reason }] };
}
