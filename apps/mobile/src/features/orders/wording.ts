import type { Route } from '@bedside/clinical/orders';
import { defineStrings } from '../../shell/define-strings';

export { writeDosing, writeRange, writeSchedule } from '@bedside/clinical/orders';

const t = defineStrings('routes', {
  oral: 'By mouth',
  sublingual: 'Sublingual',
  buccal: 'Buccal',
  'enteral-tube': 'By tube',
  intravenous: 'IV',
  intramuscular: 'IM',
  subcutaneous: 'Subcut',
  intradermal: 'Intradermal',
  epidural: 'Epidural',
  intrathecal: 'Intrathecal',
  inhaled: 'Inhaled',
  nasal: 'Nasal',
  ophthalmic: 'Eye',
  otic: 'Ear',
  topical: 'Topical',
  transdermal: 'Transdermal',
  rectal: 'Rectal',
  vaginal: 'Vaginal',
  oromucosal: 'Mouth and throat',
  intracatheter: 'Into the catheter',
  'intra-arterial': 'Intra-arterial',
  'intra-articular': 'Into the joint',
  intraosseous: 'Intraosseous',
  intraperitoneal: 'Intraperitoneal',
  perineural: 'Nerve block',
  infiltration: 'Infiltration',
  irrigation: 'Irrigation',
  dialysis: 'Dialysis circuit',
});

export function routeLabel(route: Route): string {
  return t(route);
}

/** "By mouth / By tube" */
export function writeRoutes(routes: readonly Route[]): string {
  return routes.map(routeLabel).join(' / ');
}
