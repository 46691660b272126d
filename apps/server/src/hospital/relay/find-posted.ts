import { isDeepStrictEqual } from 'node:util';
import { addMinutes, MINUTE_MS } from '@bedside/clinical/time';
import type { Observation } from '@medplum/fhirtypes';
import { can, whereOffered } from '../client/capabilities.ts';
import type { Hospital } from '../client/connect.ts';
import { type SearchParams, token } from '../client/fhir-client.ts';
import type { OutboundResource } from '../exports/exporter.ts';
import { referencedId } from '../points-at.ts';
import { ourIdentifierOf, RECORD_SYSTEM } from './identifier.ts';

function valuesOf({ component = [], ...observation }: Observation): unknown[] {
  return [observation, ...component].map(
    ({ valueQuantity, valueInteger }) => valueQuantity?.value ?? valueInteger,
  );
}

/** A flowsheet keeps no identifier of ours, and keeps times only to the minute. */
function isSameReading(posted: Observation, found: Observation): boolean {
  const minuteOf = ({ effectiveDateTime = '' }: Observation): number =>
    Math.floor(Date.parse(effectiveDateTime) / MINUTE_MS);
  const [coding] = posted.code.coding ?? [];
  return (
    ourIdentifierOf(found) === undefined &&
    minuteOf(posted) === minuteOf(found) &&
    (found.code?.coding ?? []).some(
      ({ system, code }) => system === coding?.system && code === coding?.code,
    ) &&
    isDeepStrictEqual(valuesOf(posted), valuesOf(found))
  );
}

function aroundReading({ code, effectiveDateTime }: Observation): SearchParams {
  const [{ system, code: value } = {}] = code.coding ?? [];
  return {
    code: system && value && token(system, value),
    date: effectiveDateTime && [
      `ge${addMinutes(effectiveDateTime, -1)}`,
      `le${addMinutes(effectiveDateTime, 1)}`,
    ],
  };
}

/** An equal reading that is known to be another record's copy does not show that this one arrived. */
async function findUnclaimedId(
  { services, facilityId }: Hospital,
  ids: string[],
): Promise<string | undefined> {
  if (ids.length === 0) return undefined;
  const claimed = await services.db
    .selectFrom('deliveredParts')
    .innerJoin('records', 'records.id', 'deliveredParts.originalId')
    .select('externalId')
    .where('facilityId', '=', facilityId)
    .where('resourceType', '=', 'Observation')
    .where('externalId', 'in', ids)
    .execute();
  return ids.find((id) => !claimed.some(({ externalId }) => externalId === id));
}

/** The hospital's id for a resource that we posted, or undefined if it never arrived. */
export async function findPosted(hospital: Hospital, posted: OutboundResource): Promise<string | undefined> {
  const { fhir, capabilities } = hospital;
  const type = posted.resourceType;
  const ours = ourIdentifierOf(posted) ?? '';
  const reading = type === 'Observation' && !can(capabilities, type, '?identifier') ? posted : undefined;
  const candidates = await fhir.search(type, {
    patient: referencedId('Patient', posted.subject),
    ...whereOffered(
      capabilities,
      type,
      reading ? aroundReading(reading) : { identifier: token(RECORD_SYSTEM, ours) },
    ),
  });
  const identified = candidates.find((found) => ourIdentifierOf(found) === ours);
  if (identified || !reading) return identified?.id;
  const equalReadingIds = candidates.flatMap((found) =>
    found.resourceType === 'Observation' && isSameReading(reading, found) ? (found.id ?? []) : [],
  );
  return findUnclaimedId(hospital, equalReadingIds);
}
