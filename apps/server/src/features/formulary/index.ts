import { getFormulary } from '@bedside/contract/formulary';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { query } from '../../http/route.ts';
import { loadFormulary, productOf } from './queries.ts';

export const formulary: ServerFeature = {
  routes: [
    query(getFormulary, allow.staff, async ({ db, caller }, { since }) => {
      const { version, rows, terms } = await loadFormulary(db, caller.facility.id);
      const changed = rows.filter((row) => row.version > since);
      return {
        version,
        terms,
        products: changed.filter((row) => !row.isRetired).map(productOf),
        retiredIds: changed.filter((row) => row.isRetired).map(({ id }) => id),
      };
    }),
  ],
};
