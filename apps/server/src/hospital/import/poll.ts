import { addMinutes, latest, minutesBetween } from '@bedside/clinical/time';
import { HOSPITAL_LINK } from '@bedside/contract/hospital-link';
import type { Selectable, Updateable } from 'kysely';
import type { Services } from '../../context.ts';
import type { Tables } from '../../db/tables.ts';
import { connect, LEASE_MINUTES } from '../client/connect.ts';
import { asFailure } from '../client/failure.ts';
import { addMs, drain } from '../jobs.ts';
import { noticeChanges, takeCensus } from './changes.ts';
import { markAllDue } from './followed.ts';

const POLL_EVERY_MS = { 'across-patients': 5000, 'per-patient': 15_000, none: 15_000 };
const RETRY_MS = 10_000;
const CENSUS_EVERY_MINUTES = 1;
const CAPABILITIES_MINUTES = 60;
const FACILITIES_AT_ONCE = 8;

/** A commit slower than this is still caught, by the patient's next complete read. */
const OVERLAP_MINUTES = 2;
/** After a longer outage every patient is due for a complete read anyway. */
const LOOK_BACK_MINUTES = 6;

type Poll = Selectable<Tables['hospitalLinks']>;
type Outcome = Updateable<Tables['hospitalLinks']>;

function claim({ db, clock }: Services, count: number): Promise<Poll[]> {
  const now = clock.now();
  const due = db.selectFrom('hospitalLinks').select('facilityId').where('nextPollAt', '<=', now);
  return db
    .updateTable('hospitalLinks')
    .set({ nextPollAt: addMinutes(now, LEASE_MINUTES) })
    .where('facilityId', 'in', due.orderBy('nextPollAt').limit(count).forNoKeyUpdate().skipLocked())
    .returningAll()
    .execute();
}

async function lookForNews(services: Services, last: Poll): Promise<Outcome> {
  const polledAt = services.clock.now();
  const hospital = await connect(services, last.facilityId, CAPABILITIES_MINUTES);
  const from = latest(last.polledAt ?? polledAt, addMinutes(polledAt, -LOOK_BACK_MINUTES));
  const seen = await noticeChanges(hospital, addMinutes(from, -OVERLAP_MINUTES), new Set(last.seenChanges));
  const isCensusDue =
    last.censusAt === null || minutesBetween(last.censusAt, polledAt) >= CENSUS_EVERY_MINUTES;
  if (isCensusDue) await takeCensus(hospital);
  const nextPollAt = addMs(polledAt, POLL_EVERY_MS[hospital.capabilities.changes]);
  return {
    polledAt,
    censusAt: isCensusDue ? polledAt : last.censusAt,
    seenChanges: JSON.stringify(seen),
    nextPollAt: latest(nextPollAt, addMs(services.clock.now(), 1000)),
    outage: null,
  };
}

async function poll(services: Services, last: Poll): Promise<void> {
  const { db, clock, log, hints, stopping } = services;
  if (last.hasNewSettings) await markAllDue(services, last.facilityId);
  const outcome = await lookForNews(services, last).catch((error: unknown): Outcome => {
    if (stopping.aborted) return { nextPollAt: clock.now() };
    const failure = asFailure(error, log);
    return {
      outage: JSON.stringify({ since: last.outage?.since ?? clock.now(), cause: failure.toCause() }),
      nextPollAt: addMs(clock.now(), Math.max(RETRY_MS, failure.traits.waitMs ?? 0)),
    };
  });
  await db
    .updateTable('hospitalLinks')
    .set({ ...outcome, hasNewSettings: false })
    .where('facilityId', '=', last.facilityId)
    .where('nextPollAt', '=', last.nextPollAt)
    .execute();
  if (Boolean(outcome.outage) !== Boolean(last.outage))
    hints.publish(`facility:${last.facilityId}`, HOSPITAL_LINK);
}

/** Asks each hospital what has changed. It stores none of that: it only makes those patients due for a read. */
export function pollHospitals(services: Services): Promise<void> {
  return drain(services, {
    atOnce: FACILITIES_AT_ONCE,
    claim: (count) => claim(services, count),
    work: (last) => poll(services, last),
  });
}
