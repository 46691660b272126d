import {
  addDrugTerm,
  addProduct,
  changeProduct,
  getFormulary,
  getProduct,
  getUnknownBarcodes,
  getUnreadNames,
  importProducts,
  removeDrugTerm,
  retireProduct,
  reviewBarcode,
} from '@bedside/contract/formulary';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command, query } from '../../http/route.ts';
import { importRoute } from '../../imports/import-route.ts';
import { requireProduct, retire, saveEntry, settleBarcode } from './edit-products.ts';
import { productImporter } from './import-products.ts';
import { loadCallerFormulary, productOf } from './queries.ts';
import { addTerm, listUnreadNames, removeTerm } from './terms.ts';
import { listUnknownBarcodes, noteUnknownScan } from './unknown-barcodes.ts';

const keepers = allow.chargeNursesAndAdministrators;

export const formulary: ServerFeature = {
  routes: [
    query(getFormulary, allow.staff, async (ctx, { since }) => {
      const { version, rows, terms } = await loadCallerFormulary(ctx);
      const changed = rows.filter((row) => row.version > since);
      return {
        version,
        terms: version === since ? [] : terms,
        products: changed.filter((row) => !row.isRetired).map(productOf),
        retiredIds: changed.filter((row) => row.isRetired).map(({ id }) => id),
      };
    }),
    query(getProduct, keepers, async (ctx, seen) => requireProduct(await loadCallerFormulary(ctx), seen)),
    command(addProduct, keepers, (ctx, { entry }) => saveEntry(ctx, entry)),
    command(changeProduct, keepers, (ctx, { entry, ...seen }) => saveEntry(ctx, entry, seen)),
    command(retireProduct, keepers, retire),
    importRoute(importProducts, keepers, productImporter),

    query(getUnknownBarcodes, keepers, listUnknownBarcodes),
    command(reviewBarcode, keepers, (ctx, { code, productId }) => settleBarcode(ctx, code, productId)),

    query(getUnreadNames, keepers, listUnreadNames),
    command(addDrugTerm, keepers, (ctx, { term }) => addTerm(ctx, term)),
    command(removeDrugTerm, keepers, (ctx, { name }) => removeTerm(ctx, name)),
  ],
  onRecord: noteUnknownScan,
};
