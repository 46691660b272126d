import type { Id } from '../fields/index.ts';
import { policy } from '../policy/index.ts';
import {
  addMinutes,
  type Instant,
  type Shift,
  shiftAt,
  type ShiftCalendar,
  type ShiftKey,
} from '../time/index.ts';

export function isSameShift(a: ShiftKey, b: ShiftKey): boolean {
  return a.shiftDate === b.shiftDate && a.shift === b.shift;
}

/** The shift that is on and, around the change of shift, the one that just ended or is about to start. */
export interface ShiftsInReach {
  ended: Shift | null;
  current: Shift;
  coming: Shift | null;
}

export function shiftsInReach(now: Instant, calendar: ShiftCalendar): ShiftsInReach {
  const current = shiftAt(now, calendar);
  const neighbour = (minutes: number): Shift | null => {
    const shift = shiftAt(addMinutes(now, minutes), calendar);
    return isSameShift(shift, current) ? null : shift;
  };
  return {
    ended: neighbour(-policy.team.handoffMinutes),
    current,
    coming: neighbour(policy.team.handoffMinutes),
  };
}

/** A nurse who had a patient after this time may still be finishing their charting. */
export function handoffBefore(now: Instant): Instant {
  return addMinutes(now, -policy.team.handoffMinutes);
}

/** A published assignment. `acceptedAt` is when its nurse accepted the handoff. */
export interface Duty extends ShiftKey {
  userId: Id;
  acceptedAt: Instant | null;
}

/** Who could answer for one patient. Everyone in it has an active account. */
export interface CareTeam {
  duties: readonly Duty[];
  /** Who covers for each nurse who is on a break. */
  covers: ReadonlyMap<Id, Id>;
  signedIn: ReadonlySet<Id>;
  /** The charge nurse on duty, or whoever stands in where there is none. */
  backUp: readonly Id[];
}

/**
 * Who answers for a patient: their nurse or that nurse's break cover, and the outgoing nurse too until
 * the handoff is accepted. The back-up joins where this shift has no nurse, or none of them is signed in.
 */
export function responsibleNurses(team: CareTeam, shifts: ShiftsInReach): Id[] {
  const dutyIn = (shift: Shift | null): Duty | undefined =>
    team.duties.find((duty) => shift && isSameShift(duty, shift));
  const incoming = dutyIn(shifts.coming);
  const holder = incoming?.acceptedAt ? incoming : dutyIn(shifts.current);
  const outgoing = holder?.acceptedAt ? undefined : dutyIn(shifts.ended);
  const nurses = [holder, outgoing].flatMap((duty) =>
    duty ? (team.covers.get(duty.userId) ?? duty.userId) : [],
  );
  const isAttended = holder !== undefined && nurses.some((id) => team.signedIn.has(id));
  return [...new Set(isAttended ? nurses : [...nurses, ...team.backUp])];
}
