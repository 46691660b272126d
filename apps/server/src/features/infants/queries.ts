import type { Id } from '@bedside/clinical/fields';
import {
  isMilkOf,
  type MilkKind,
  milkKinds,
  milkMotherId,
  recordsStillNeeded,
} from '@bedside/clinical/infants';
import type { Patient } from '@bedside/clinical/patients';
import { type ChartRecord, isKind } from '@bedside/clinical/records';
import type { ChartSections } from '@bedside/contract/patients';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { selectPatients } from '../patients/queries.ts';
import { selectRecords } from '../records/queries.ts';

export async function milkRecordsOf(ctx: Context, motherIds: Id[]): Promise<ChartRecord<MilkKind>[]> {
  const records = await selectRecords(ctx)
    .where(sql`body ->> 'motherId'`, 'in', motherIds)
    .orderBy('records.receivedAt')
    .execute();
  return records.filter((record) => isKind(record, ...milkKinds));
}

/** The mothers and their babies, wherever they are and whether or not they have gone home. */
export function familiesOf(ctx: Context, motherIds: Id[]): Promise<Patient[]> {
  return selectPatients(ctx)
    .where((patient) => patient('patients.id', '=', anyOf(motherIds)).or('motherId', '=', anyOf(motherIds)))
    .orderBy('patients.name')
    .execute();
}

export async function loadInfantSections(
  ctx: Context,
  patients: Patient[],
): Promise<(patient: Patient) => Pick<ChartSections, 'relatives' | 'milkRecords'>> {
  const motherIds = patients.flatMap((patient) => milkMotherId(patient) ?? []);
  const [people, records] =
    motherIds.length > 0
      ? await Promise.all([familiesOf(ctx, motherIds), milkRecordsOf(ctx, motherIds)])
      : [[], []];
  return (patient) => {
    const motherId = milkMotherId(patient);
    if (motherId === null) return { relatives: [], milkRecords: [] };
    const relation = motherId === patient.id ? 'baby' : 'mother';
    const relatives = people.filter(
      (other) => (relation === 'baby' ? other.motherId : other.id) === motherId,
    );
    const hers = records.filter((record) => isMilkOf(motherId, record));
    return {
      relatives: relatives.map((relative) => ({ ...relative, relation })),
      // A twin's band is no part of this chart.
      milkRecords: recordsStillNeeded(hers, ctx.now).map((record) => ({ ...record, band: null })),
    };
  };
}
