import { checkDose, type DoseCheck } from './check-dose.ts';
import type { DoseTaken } from './given.ts';
import type { Attempt, Situation } from './situation.ts';

function toPendingDose({ order, attempt, dose, contents }: DoseCheck, { now }: Situation): DoseTaken {
  return {
    orderId: order.id,
    dueAt: attempt.dueAt,
    drugName: order.drugName,
    amount: dose,
    contents,
    givenAt: now,
    givenBy: null,
    isPending: true,
  };
}

/**
 * Checks doses that are confirmed together. `attempts` are in charting order, and each is checked as if
 * the scanned ones before it had been given, which is how the server will judge them.
 */
export function checkPass<PassAttempt extends Attempt>(
  attempts: readonly PassAttempt[],
  situation: Situation,
): (DoseCheck & { attempt: PassAttempt })[] {
  const pendingDoses: DoseTaken[] = [];
  return attempts.flatMap((attempt) => {
    const order = situation.chart.orders.find(({ id }) => id === attempt.orderId);
    if (!order) return [];
    const check = checkDose(order, attempt, situation, pendingDoses);
    if (attempt.packs.length > 0) pendingDoses.push(toPendingDose(check, situation));
    return [{ ...check, attempt }];
  });
}
