import type { Id } from '@bedside/clinical/fields';
import { minutesBetween } from '@bedside/clinical/time';
import { HOSPITAL_LINK, type LinkSettings } from '@bedside/contract/hospital-link';
import type { Services } from '../../context.ts';
import { findLink, type Link } from '../../features/hospital-link/settings.ts';
import { type Capabilities, readCapabilities } from './capabilities.ts';
import { HospitalFailure } from './failure.ts';
import { FhirClient } from './fhir-client.ts';
import { Session } from './session.ts';

/** A job stops asking after half of its lease, so that it has ended before another node can take it up. */
export const LEASE_MINUTES = 1.5;
const JOB_MS = 45_000;

/** One facility's hospital, for the length of one job. */
export interface Hospital {
  services: Services;
  facilityId: Id;
  settings: LinkSettings;
  capabilities: Capabilities;
  fhir: FhirClient;
}

const sessions = new WeakMap<Services, Map<Id, { key: string; session: Session }>>();

function sessionFor(services: Services, link: Link, isNew: boolean): Session {
  const ofNode = sessions.get(services) ?? new Map<Id, { key: string; session: Session }>();
  const key = JSON.stringify([link.settings, link.sealedClientSecret, link.publicKey?.kid]);
  const known = ofNode.get(link.facilityId);
  if (known?.key === key && !isNew) return known.session;
  const session = new Session(services, link);
  sessions.set(services, ofNode.set(link.facilityId, { key, session }));
  return session;
}

async function discover({ db, clock, hints }: Services, link: Link, fhir: FhirClient): Promise<Capabilities> {
  const capabilities = await readCapabilities(fhir, clock.now()).catch((error: unknown) => {
    // A wrong address is the link's fault, so no record is given up on for it.
    if (error instanceof HospitalFailure) error.traits.isPassing = true;
    throw error;
  });
  await db
    .updateTable('hospitalLinks')
    .set({ capabilities: JSON.stringify(capabilities) })
    .where('facilityId', '=', link.facilityId)
    .where('version', '=', link.version)
    .execute();
  const hasChanged =
    String(capabilities.abilities.Encounter) !== String(link.capabilities?.abilities.Encounter);
  if (hasChanged) hints.publish(`facility:${link.facilityId}`, HOSPITAL_LINK);
  return capabilities;
}

/** Reads what the hospital offers again if that is older than `maxAgeMinutes`. At 0 it also signs in afresh. */
export async function connect(
  services: Services,
  facilityId: Id,
  maxAgeMinutes = Infinity,
): Promise<Hospital> {
  const signal = AbortSignal.any([services.stopping, AbortSignal.timeout(JOB_MS)]);
  const link = await findLink(services, facilityId);
  if (!link) throw new HospitalFailure('no-link', 'This facility has no hospital link.');
  const fhir = new FhirClient(sessionFor(services, link, maxAgeMinutes === 0), signal);
  const known = link.capabilities;
  const isFresh = known && Math.abs(minutesBetween(known.readAt, services.clock.now())) < maxAgeMinutes;
  const capabilities = isFresh ? known : await discover(services, link, fhir);
  return { services, facilityId, settings: link.settings, capabilities, fhir };
}
