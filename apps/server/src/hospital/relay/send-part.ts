import { isDeepStrictEqual } from 'node:util';
import type { Id } from '@bedside/clinical/fields';
import { type Selectable, sql } from 'kysely';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';
import { can } from '../client/capabilities.ts';
import type { Hospital } from '../client/connect.ts';
import { HospitalFailure } from '../client/failure.ts';
import { token } from '../client/fhir-client.ts';
import type { OutboundResource } from '../exports/exporter.ts';
import { findPosted } from './find-posted.ts';
import { partIdentifier } from './identifier.ts';

/** How long a POST whose reply was lost may take to show in the hospital's searches. */
const SETTLE_MS = 60_000;

type KnownPart = Selectable<Tables['deliveredParts']>;

/** One resource of one version of a record. */
export interface Part {
  originalId: Id;
  version: number;
  name: string;
  /** Undefined where this version withdraws it. */
  resource: OutboundResource | undefined;
  /** What earlier attempts and earlier versions left behind. */
  known: KnownPart | undefined;
}

function isConditional({ capabilities }: Hospital, type: OutboundResource['resourceType']): boolean {
  return can(capabilities, type, 'conditional-create') && can(capabilities, type, '?identifier');
}

async function forget({ services }: Hospital, { originalId, name }: Part): Promise<void> {
  await services.db
    .deleteFrom('deliveredParts')
    .where('originalId', '=', originalId)
    .where('name', '=', name)
    .execute();
}

type PartKey = Pick<Part, 'originalId' | 'name'>;

const updateSentPart = prepareQuery(
  (
    db,
    { version, externalId, ...key }: Placeholders<PartKey & { version: number; externalId: string | null }>,
  ) =>
    db
      .updateTable('deliveredParts')
      .set({
        sentVersion: version,
        externalId: sql`coalesce(${externalId}, external_id)`,
        // Without an `externalId`, what was posted is the only way to find the resource again.
        posted: sql`case when ${externalId}::text is null then posted end`,
      })
      .where((part) => part.and(key)),
);

async function markSent({ services }: Hospital, part: Part, externalId: string | undefined): Promise<void> {
  const { originalId, name, version } = part;
  await updateSentPart(services, { originalId, name, version, externalId: externalId || null });
}

const upsertIntent = prepareQuery(
  (
    db,
    {
      originalId,
      name,
      ...intent
    }: Placeholders<PartKey & Pick<KnownPart, 'resourceType' | 'postedAt'> & { posted: string }>,
  ) =>
    db
      .insertInto('deliveredParts')
      .values({ originalId, name, ...intent })
      .onConflict((conflict) =>
        conflict.columns(['originalId', 'name']).doUpdateSet({ ...intent, sentVersion: null }),
      ),
);

async function create(hospital: Hospital, part: Part, resource: OutboundResource): Promise<void> {
  const { originalId, name } = part;
  const { resourceType } = resource;
  const intent = { resourceType, posted: JSON.stringify(resource), postedAt: hospital.services.clock.now() };
  // Committed first, so that whoever takes over from a node killed mid-POST looks before it sends.
  await upsertIntent(hospital.services, { originalId, name, ...intent });

  const { system, value } = partIdentifier(originalId, name);
  const condition = isConditional(hospital, resourceType) ? { identifier: token(system, value) } : undefined;
  const externalId = await hospital.fhir.create(resource, condition).catch(async (error: unknown) => {
    if (!(error instanceof HospitalFailure)) throw error;
    if (!error.traits.mayHaveArrived && !part.known) await forget(hospital, part);
    if (error.traits.mayHaveArrived && !condition) error.traits.waitMs = SETTLE_MS;
    throw error;
  });
  await markSent(hospital, part, externalId);
}

/** Throws while a search that missed `known` may only be lagging, in which case a resend would double it. */
function requireSettled({ services }: Hospital, known: KnownPart): void {
  const waitMs = Date.parse(known.postedAt) + SETTLE_MS - Date.parse(services.clock.now());
  if (waitMs <= 0) return;
  const message = 'The hospital may already have this. Bedside will look again in a minute.';
  throw new HospitalFailure('unconfirmed', message, { isPassing: true, waitMs });
}

async function locate(hospital: Hospital, part: Part): Promise<string | undefined> {
  if (!part.known?.posted) return part.known?.externalId ?? undefined;
  if (can(hospital.capabilities, part.known.resourceType, 'search-type')) {
    const externalId = await findPosted(hospital, part.known.posted);
    const isResendSafe = part.version === 1 && isConditional(hospital, part.known.resourceType);
    if (externalId === undefined && !isResendSafe) requireSettled(hospital, part.known);
    return externalId;
  }
  // Nothing can tell us, so a person decides. Their Retry then sends it afresh.
  await forget(hospital, part);
  throw new HospitalFailure(
    'outcome-unknown',
    'Bedside cannot tell whether the hospital stored this. Look in its record, and retry only if it is missing.',
  );
}

/** Brings the hospital's copy of one resource up to this version, however often it is called. */
export async function sendPart(hospital: Hospital, part: Part): Promise<void> {
  const { resource, known } = part;
  if (known?.sentVersion && known.sentVersion >= part.version) return;

  const id = await locate(hospital, part);
  if (!known || id === undefined) return resource && create(hospital, part, resource);

  const hasArrived = resource && isDeepStrictEqual(known.posted, JSON.parse(JSON.stringify(resource)));
  if (part.version > 1 && !hasArrived) {
    if (!can(hospital.capabilities, known.resourceType, 'update')) {
      const message = 'The hospital does not accept corrections from Bedside. Correct it there too.';
      throw new HospitalFailure('not-accepted', message);
    }
    const current = await hospital.fhir.read(known.resourceType, id);
    await hospital.fhir.update(current, resource ?? { ...current, status: 'entered-in-error' });
  }
  await markSent(hospital, part, id);
}
