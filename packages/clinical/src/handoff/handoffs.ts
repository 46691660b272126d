import { type Duty, handoffBefore, isSameShift, shiftsInReach } from '../assignments/index.ts';
import type { Id } from '../fields/index.ts';
import { type Instant, nextShift, type Shift, type ShiftCalendar } from '../time/index.ts';

export interface PastOrPresentDuty extends Duty {
  /** Set where the charge nurse gave the patient to someone else. */
  endedAt: Instant | null;
}

export interface Passing<D> {
  from: D | undefined;
  /** Undefined until the next shift is published. */
  to: D | undefined;
  /** From when it can be accepted. */
  opensAt: Instant;
}

/**
 * The handoff of one patient that concerns a nurse: one that has just happened, at the change of shift or
 * by reassignment, or else the next. `duties` are the patient's, those that ended first coming first.
 */
export function handoffFor<D extends PastOrPresentDuty>(
  userId: Id,
  duties: readonly D[],
  now: Instant,
  calendar: ShiftCalendar,
): Passing<D> | undefined {
  const { ended, current } = shiftsInReach(now, calendar);
  const dutyIn = (shift: Shift | null): D | undefined =>
    duties.find((duty) => shift && isSameShift(duty, shift) && duty.endedAt === null);
  const holder = dutyIn(current);
  const replaced = duties.findLast(
    (duty) =>
      isSameShift(duty, current) &&
      duty.endedAt !== null &&
      duty.endedAt > current.startsAt &&
      duty.endedAt > handoffBefore(now),
  );
  const arrivals = [dutyIn(ended), replaced]
    .filter((from) => from && from.userId !== holder?.userId)
    .map((from) => ({ from, to: holder, opensAt: handoffBefore(current.startsAt) }));
  const departure = {
    from: holder,
    to: dutyIn(nextShift(current, calendar)),
    opensAt: handoffBefore(current.endsAt),
  };
  return [...arrivals.reverse(), departure].find(
    ({ from, to }) => from?.userId !== to?.userId && (from?.userId === userId || to?.userId === userId),
  );
}
