import { emptyEntry } from '@bedside/clinical/drugs';
import type { MedOrder } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import { saveProducts } from '@bedside/server/features/formulary/store';
import type { Who } from '../stand-ins/invented-facility.ts';
import { aDose, type Entries } from './doses.ts';
import { anNdc, packCode } from './drugs.ts';
import type { Ward } from './ward.ts';

/** Puts a product in the formulary, and returns what its pack scans as. */
export async function stock(ward: Ward, name: string) {
  const ndc = anNdc();
  await ward.run((ctx) => saveProducts(ctx, ward.facility.id, [{ ...emptyEntry, name, barcodes: [ndc] }]));
  return packCode(ndc);
}

/** Gives a dose now, as a phone would. It reaches the server only when `send` is called. */
export async function giveOffline(
  ward: Ward,
  who: Who,
  patient: Patient,
  order: MedOrder,
  entries?: Entries,
) {
  const chart = await ward.as(who).chart(patient);
  const world = { ...chart, now: ward.clock.now(), userId: ward.facility.userIds[who] };
  const { id, body, occurredAt } = aDose(order, world, entries);
  const send = (changes: Partial<typeof body> = {}) =>
    ward.as(who).record(patient, 'dose', { ...body, ...changes }, { id, occurredAt });
  return { id, body, occurredAt, send };
}

export async function giveDose(...given: Parameters<typeof giveOffline>) {
  return (await giveOffline(...given)).send();
}

export async function getFlagCodes(ward: Ward, { id }: { id: string }) {
  const { flags } = await ward.db
    .selectFrom('records')
    .select('flags')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return flags.map(({ code }) => code);
}
