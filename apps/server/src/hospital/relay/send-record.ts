import type { Id } from '@bedside/clinical/fields';
import type { FactKind } from '@bedside/clinical/records';
import { outsideTransaction } from '../../context.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import { selectRecords } from '../../features/records/queries.ts';
import { can } from '../client/capabilities.ts';
import type { Hospital } from '../client/connect.ts';
import { HospitalFailure } from '../client/failure.ts';
import type { Exporter, OutboundResource } from '../exports/exporter.ts';
import { exporters } from '../exports/index.ts';
import { partIdentifier } from './identifier.ts';
import { referencesFor } from './references.ts';
import { type Part, sendPart } from './send-part.ts';

export interface RecordVersion {
  recordId: Id;
  originalId: Id;
  version: number;
}

const plainNames: Record<OutboundResource['resourceType'], string> = {
  MedicationAdministration: 'doses',
  Observation: 'observations',
  Specimen: 'specimen collections',
};

function requireAccepted({ capabilities }: Hospital, resources: OutboundResource[]): void {
  const unwanted = resources.find(({ resourceType }) => !can(capabilities, resourceType, 'create'));
  if (!unwanted) return;
  const kind = plainNames[unwanted.resourceType];
  throw new HospitalFailure(
    'not-accepted',
    `The hospital does not accept ${kind} from Bedside. Chart it there too.`,
  );
}

const selectRecord = prepareQuery((db, { recordId }: Placeholders<{ recordId: Id }>) =>
  selectRecords({ db }).where('records.id', '=', recordId),
);

const selectKnownParts = prepareQuery((db, { originalId }: Placeholders<{ originalId: Id }>) =>
  db
    .selectFrom('deliveredParts')
    .select(['originalId', 'name', 'resourceType', 'externalId', 'posted', 'postedAt', 'sentVersion'])
    .where('originalId', '=', originalId),
);

async function partsOf(
  hospital: Hospital,
  { recordId, originalId, version }: RecordVersion,
): Promise<Part[]> {
  const ctx = outsideTransaction(hospital.services);
  const [[record], rows] = await Promise.all([
    selectRecord(ctx, { recordId }),
    selectKnownParts(ctx, { originalId }),
  ]);
  if (!record) throw new Error(`No record has the recordId ${recordId}`);
  const exporter = exporters[record.kind] as Exporter<FactKind> | undefined;
  if (!exporter) throw new Error(`No exporter writes records of kind ${record.kind}`);
  const exported = await exporter(record, await referencesFor(hospital, originalId), ctx);
  requireAccepted(hospital, Object.values(exported));

  const wanted = new Map(record.correction?.enteredInError ? [] : Object.entries(exported));
  const known = new Map(rows.map((row) => [row.name, row]));
  return [...new Set([...wanted.keys(), ...known.keys()])].map((name) => {
    const plain = wanted.get(name);
    const identifier = [partIdentifier(originalId, name), ...(plain?.identifier ?? [])];
    return { originalId, version, name, resource: plain && { ...plain, identifier }, known: known.get(name) };
  });
}

/** A resource that the hospital refuses stops only itself: the record's others are still sent. */
export async function sendRecord(hospital: Hospital, record: RecordVersion): Promise<void> {
  const parts = await partsOf(hospital, record);
  const refusals: HospitalFailure[] = [];
  for (const part of parts) {
    await sendPart(hospital, part).catch((error: unknown) => {
      if (!(error instanceof HospitalFailure) || error.traits.isPassing) throw error;
      refusals.push(error);
    });
  }
  const [first] = refusals;
  if (!first) return;
  if (refusals.length === parts.length) throw first;
  const sent = parts.length - refusals.length;
  throw new HospitalFailure(first.code, `Sent ${sent} of ${parts.length} values. ${first.message}`);
}
