import { formSuitsRoute } from '../drugs/index.ts';
import type { MedOrder, Route } from '../orders/index.ts';
import type { Finding } from './findings.ts';
import type { Pack } from './pack-arithmetic.ts';

/** A bare "solution" or "syringe" does not say how it is given, and some injections are also given orally. */
const UNRESTRICTED_FORMS = ['liquid', 'injection'];

/** For "PO/IV", an oral liquid excludes IV. An order that leaves its pack no usual route is taken as written. */
function isExcludedByForm({ drug: { form } }: Pack, route: Route, orderedRoutes: Route[]): boolean {
  if (form === null || UNRESTRICTED_FORMS.includes(form)) return false;
  return !formSuitsRoute(form, route) && orderedRoutes.some((other) => formSuitsRoute(form, other));
}

function isModifiedReleaseTablet({ drug }: Pack): boolean {
  return drug.form === 'tablet' && drug.release !== 'immediate';
}

export function checkRoute({ routes }: MedOrder, route: Route | undefined, packs: Pack[]): Finding[] {
  if (route === undefined) return [{ code: 'no-route' }];
  if (!routes.includes(route)) return [{ code: 'wrong-route' }];
  if (packs.some((pack) => isExcludedByForm(pack, route, routes))) return [{ code: 'unsuitable-route' }];
  return route === 'enteral-tube' && packs.some(isModifiedReleaseTablet) ? [{ code: 'crushed-release' }] : [];
}
