import { productsFor } from '@bedside/clinical/drugs';
import type { MedChart } from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import { policy } from '@bedside/clinical/policy';
import { addHours, type Instant } from '@bedside/clinical/time';
import type { CallerContext } from '../../context.ts';
import { loadCallerFormulary } from '../formulary/queries.ts';
import { ordersOf } from '../orders/queries.ts';
import { claimsOn } from './claims.ts';
import { dosesGivenElsewhere } from './doses-elsewhere.ts';

type Sections = Omit<MedChart, 'readAt' | 'patient' | 'records'>;

/** A discontinued order leaves the chart with its doses, unless it may have left a patch on or a bag up. */
function isStillWanted({ status, inactiveSince, routes, phases, drug }: MedOrder, now: Instant): boolean {
  if (status !== 'discontinued' || addHours(inactiveSince ?? now, policy.records.recentHours) > now)
    return true;
  return (
    drug.form === 'patch' ||
    routes.some((route) => route === 'transdermal' || route === 'topical') ||
    phases.some(({ dosing }) => dosing.kind === 'infusion')
  );
}

export async function loadSections(
  ctx: CallerContext,
  patients: Patient[],
): Promise<(patient: Patient) => Sections> {
  const ids = patients.map(({ id }) => id);
  const [all, claims, elsewhere, formulary] = await Promise.all([
    ordersOf(ctx, patients),
    claimsOn(ctx, ids),
    dosesGivenElsewhere(ctx, ids),
    loadCallerFormulary(ctx),
  ]);
  return ({ id }) => {
    const orders = all.filter((order) => order.patientId === id && isStillWanted(order, ctx.now));
    return {
      orders,
      products: productsFor(orders, formulary.products),
      doseClaims: claims.filter(({ patientId }) => patientId === id),
      dosesElsewhere: elsewhere.get(id) ?? [],
    };
  };
}
