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

/** The hospital's id for a resource that we posted, or undefined if it never arrived. */
export async function findPosted(
  { fhir, capabilities }: Hospital,
  posted: OutboundResource,
): Promise<string | undefined> {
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
  return candidates.find(
    (found) =>
      ourIdentifierOf(found) === ours ||
      (reading && found.resourceType === 'Observation' && isSameReading(reading, found)),
  )?.id;
}
