import Big from 'big.js';
import type { Decimal } from '../amounts/index.ts';
import { plainCode } from '../identification/index.ts';
import type { Instant } from '../time/index.ts';
import { type MilkAction, milkActionSchema } from './facts.ts';
import { isInStock, type MilkContainer } from './milk-stock.ts';

export type MilkProblem = 'discarded' | 'expired' | 'empty' | 'frozen';

/** `stock` is one mother's, so another mother's label finds nothing. */
export function containerWithLabel(
  scanned: string,
  stock: readonly MilkContainer[],
): MilkContainer | undefined {
  return stock.find(({ barcode }) => barcode === plainCode(scanned));
}

/** Why no milk can be taken from a container, or null if it can. */
export function milkProblem(container: MilkContainer, at: Instant): MilkProblem | null {
  if (container.isDiscarded) return 'discarded';
  if (at >= container.expiresAt) return 'expired';
  if (!isInStock(container)) return 'empty';
  return container.storage === 'frozen' ? 'frozen' : null;
}

export function holdsAtLeast(container: MilkContainer, volumeMl: Decimal): boolean {
  return new Big(container.volumeMl).gte(volumeMl);
}

export function allowedActions(container: MilkContainer, now: Instant): MilkAction[] {
  const { storage, isWarmed, isFortified } = container;
  const problem = milkProblem(container, now);
  const isAllowed: Record<MilkAction, boolean> = {
    refrigerate: !problem && storage === 'fresh' && !isWarmed,
    freeze: !problem && storage !== 'thawed' && !isWarmed && !isFortified,
    thaw: problem === 'frozen',
    warm: !problem && !isWarmed,
    fortify: !problem && !isFortified,
    discard: isInStock(container),
  };
  return milkActionSchema.options.filter((action) => isAllowed[action]);
}
