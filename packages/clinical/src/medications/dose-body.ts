import Big from 'big.js';
import type { MedOrder } from '../orders/index.ts';
import { type Instant, LEAP_YEAR_MINUTES } from '../time/index.ts';
import type { DoseCheck } from './check-dose.ts';
import type { GivenDose, WithheldDose } from './facts.ts';
import { isCaution, openFindings } from './findings.ts';
import { isCounted } from './right-time.ts';

/** How any medication record names its order. */
export function aboutOrder({
  id,
  version,
  drugName,
}: MedOrder): Pick<WithheldDose, 'orderId' | 'orderVersion' | 'drugName'> {
  return { orderId: id, orderVersion: version, drugName };
}

export function countsForMinutes({ order, intervalMinutes }: DoseCheck): number | null {
  return order.phases.some(isCounted)
    ? LEAP_YEAR_MINUTES
    : intervalMinutes && Math.min(intervalMinutes, LEAP_YEAR_MINUTES);
}

/** The record of a dose from the med pass. Null while anything stands against it. */
export function doseBody(check: DoseCheck, ordersReadAt: Instant | null): GivenDose | null {
  const { attempt, dose, route, needs, findings, contents, course } = check;
  if (!dose || !route || openFindings(findings, attempt.overrides).length > 0) return null;
  return {
    ...aboutOrder(check.order),
    status: 'given',
    dueAt: attempt.dueAt,
    identifiedBy: attempt.packs.some(({ method }) => method === 'typed') ? 'typed' : 'scan',
    packs: attempt.packs,
    doseGiven: dose.value,
    doseUnit: dose.unit,
    contents,
    course,
    route,
    site: attempt.site?.trim() || null,
    indication: needs.indication ? (attempt.indication ?? null) : null,
    reason: null,
    overrides: Object.fromEntries(
      findings.filter(isCaution).map(({ code }) => [code, attempt.overrides[code]]),
    ),
    witness: needs.witness ? (attempt.witnessed?.witness ?? null) : null,
    countsForMinutes: countsForMinutes(check),
    ordersReadAt,
  };
}

export type DoseAmendment = Pick<GivenDose, 'doseGiven' | 'route' | 'site'>;

/** A correction can change what was entered, and never what was scanned. Another amount voids the witness. */
export function amendDose(dose: GivenDose, { doseGiven, route, site }: DoseAmendment): GivenDose {
  if (doseGiven === dose.doseGiven) return { ...dose, route, site };
  const contents = dose.contents.map(({ ingredient, amount }) => ({
    ingredient,
    amount: amount && {
      ...amount,
      value: new Big(amount.value).times(doseGiven).div(dose.doseGiven).round(8).toFixed(),
    },
  }));
  return { ...dose, doseGiven, route, site, contents, witness: null };
}
