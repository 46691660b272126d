import { normalisedCodes } from '@bedside/clinical/barcodes';
import type { ProductEntry } from '@bedside/clinical/drugs';
import type { Id } from '@bedside/clinical/fields';
import type { CallerContext } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import type { ProductRow, StoredFormulary } from './queries.ts';
import { changeFormulary, lockFormulary, newProduct } from './store.ts';
import { codesScannedByCaller, dismissBarcode, OWN_SCAN } from './unknown-barcodes.ts';

interface Seen {
  productId: Id;
  version?: number;
}

export function requireProduct({ rows }: StoredFormulary, { productId, version }: Seen): ProductRow {
  const product = rows.find(({ id, isRetired }) => id === productId && !isRetired);
  if (!product) throw new Problem('not-found', 'This product is no longer in the formulary.');
  if (version !== undefined && version !== product.version) {
    throw new Problem('conflict', 'Someone else has changed this product. Open it again to see how.');
  }
  return product;
}

async function storeEntry(
  ctx: CallerContext,
  formulary: StoredFormulary,
  entry: ProductEntry,
  old?: ProductRow,
): Promise<Id> {
  const damaged = entry.barcodes.find((code) => normalisedCodes(code).length === 0);
  if (damaged) throw new Problem('invalid', `${damaged} is not a sound barcode. Scan it again.`);
  const product = { ...newProduct(entry, 'form', formulary.terms), ...(old && { id: old.id }) };
  const ownScans = await codesScannedByCaller(ctx);
  for (const code of product.entry.barcodes.filter((one) => !old?.entry.barcodes.includes(one))) {
    const owner = formulary.products.find(({ barcodes }) => barcodes.includes(code));
    if (owner) throw new Problem('conflict', `The barcode ${code} already belongs to ${owner.name}.`);
    if (ownScans.has(code)) throw new Problem('refused', OWN_SCAN);
  }
  await changeFormulary(ctx, ctx.caller.facility.id, { products: [product] });
  return product.id;
}

export async function saveEntry(ctx: CallerContext, entry: ProductEntry, seen?: Seen): Promise<void> {
  const formulary = await lockFormulary(ctx, ctx.caller.facility.id);
  const old = seen && requireProduct(formulary, seen);
  const productId = await storeEntry(ctx, formulary, entry, old);
  await audit(ctx, {
    action: old ? 'change-product' : 'add-product',
    detail: { productId, before: old?.entry, after: entry },
  });
}

export async function retire(ctx: CallerContext, seen: Seen): Promise<void> {
  const product = requireProduct(await lockFormulary(ctx, ctx.caller.facility.id), seen);
  await changeFormulary(ctx, ctx.caller.facility.id, {
    products: [{ ...product, source: 'form', isRetired: true }],
  });
  await audit(ctx, { action: 'retire-product', detail: { productId: product.id, name: product.entry.name } });
}

export async function settleBarcode(ctx: CallerContext, code: string, productId: Id | null): Promise<void> {
  if (!productId) {
    await dismissBarcode(ctx, code);
    return audit(ctx, { action: 'dismiss-barcode', detail: { code } });
  }
  const formulary = await lockFormulary(ctx, ctx.caller.facility.id);
  const product = requireProduct(formulary, { productId });
  await storeEntry(
    ctx,
    formulary,
    { ...product.entry, barcodes: [...product.entry.barcodes, code] },
    product,
  );
  await audit(ctx, { action: 'approve-barcode', detail: { code, productId, name: product.entry.name } });
}
