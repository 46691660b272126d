import { isDeepStrictEqual } from 'node:util';
import type { Id } from '@bedside/clinical/fields';
import type { MilkContainer } from '@bedside/clinical/infants';
import type { Context } from '../../context.ts';
import type { Tables } from '../../db/tables.ts';

function toRow(container: MilkContainer): Tables['milkContainers'] {
  const { id, motherId, barcode, expressedAt, storage, expiresAt, isDiscarded, volumeMl } = container;
  return { id, motherId, barcode, expressedAt, storage, expiresAt, volumeMl: isDiscarded ? '0' : volumeMl };
}

/** Writes the rows that differ. A container entered in error stays, empty, so that its code is never reused. */
export async function saveContainers({ db }: Context, motherId: Id, stock: MilkContainer[]): Promise<void> {
  const rows = await db.selectFrom('milkContainers').selectAll().where('motherId', '=', motherId).execute();
  const stored = new Map(rows.map((row) => [row.id, row]));
  const emptied = rows.map((row) => ({ ...row, volumeMl: '0' }));
  const wanted = new Map([...emptied, ...stock.map(toRow)].map((row) => [row.id, row]));
  for (const [id, row] of wanted) {
    if (isDeepStrictEqual(row, stored.get(id))) continue;
    await db
      .insertInto('milkContainers')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
  }
}
