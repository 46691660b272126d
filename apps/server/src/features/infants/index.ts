import { linkMother } from '@bedside/contract/infants';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command } from '../../http/route.ts';
import { infantRules } from './facts.ts';
import { linkByBands } from './link-by-bands.ts';
import { loadInfantSections } from './queries.ts';

export const infants: ServerFeature = {
  routes: [command(linkMother, allow.chargeNurses, linkByBands)],
  facts: infantRules,
  chartSections: loadInfantSections,
};
