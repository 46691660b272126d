import { normalisedCodes } from '@bedside/clinical/barcodes';
import { productEntrySchema } from '@bedside/clinical/drugs';
import type { ChartRecord } from '@bedside/clinical/records';
import { UNKNOWN_BARCODES, type UnknownBarcode } from '@bedside/contract/formulary';
import { sql } from 'kysely';
import type { CallerContext } from '../../context.ts';
import { findOrder } from '../orders/queries.ts';
import { loadFormulary } from './queries.ts';

export const OWN_SCAN = 'You scanned this barcode for a dose, so someone else must approve it.';

const MOST_LISTED = 200;

/** Lists the code of a pack that the med pass stopped as unknown. */
export async function noteUnknownScan(ctx: CallerContext, record: ChartRecord): Promise<void> {
  if (record.kind !== 'mismatch' || record.body.check !== 'drug' || record.body.cause !== 'unknown-code')
    return;
  const {
    id: recordId,
    patientId,
    userId,
    occurredAt: scannedAt,
    body: { scan, orderId },
  } = record;
  const facilityId = ctx.caller.facility.id;
  const code = productEntrySchema.shape.barcodes.element.safeParse(normalisedCodes(scan.code)[0]).data;
  const { products } = await loadFormulary(ctx.db, facilityId);
  if (!code || products.some(({ barcodes }) => barcodes.includes(code))) return;
  const order = patientId && orderId ? await findOrder(ctx, { patientId, orderId }) : undefined;
  await ctx.db
    .insertInto('unknownScans')
    .values({ recordId, facilityId, code, userId, scannedAt, orderedName: order?.drugName ?? null })
    .execute();
  ctx.hint(`facility:${facilityId}`, UNKNOWN_BARCODES);
}

export function listUnknownBarcodes({ db, caller }: CallerContext): Promise<UnknownBarcode[]> {
  return db
    .selectFrom('unknownScans')
    .innerJoin('users', 'users.id', 'userId')
    .select(({ fn }) => [
      'code',
      fn.max('scannedAt').as('lastScannedAt'),
      sql<number>`count(*)::integer`.as('scans'),
      sql<string[]>`array_agg(distinct display_name)`.as('scannedBy'),
      sql<string[]>`array_remove(array_agg(distinct ordered_name), null)`.as('orderedNames'),
      sql<boolean>`bool_or(user_id = ${caller.userId})`.as('isOwn'),
    ])
    .where('unknownScans.facilityId', '=', caller.facility.id)
    .groupBy('code')
    .having(sql<boolean>`not bool_and(is_dismissed)`)
    .orderBy('lastScannedAt', 'desc')
    .limit(MOST_LISTED)
    .execute();
}

/** Dismissed ones too, or dismissing would be a way to approve one's own. */
export async function codesScannedByCaller({ db, caller }: CallerContext): Promise<Set<string>> {
  const scans = await db
    .selectFrom('unknownScans')
    .select('code')
    .where('facilityId', '=', caller.facility.id)
    .where('userId', '=', caller.userId)
    .execute();
  return new Set(scans.map(({ code }) => code));
}

export async function dismissBarcode(ctx: CallerContext, code: string): Promise<void> {
  const facilityId = ctx.caller.facility.id;
  await ctx.db
    .updateTable('unknownScans')
    .set({ isDismissed: true })
    .where('facilityId', '=', facilityId)
    .where('code', '=', code)
    .execute();
  ctx.hint(`facility:${facilityId}`, UNKNOWN_BARCODES);
}
