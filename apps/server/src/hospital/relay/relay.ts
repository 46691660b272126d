import type { Id } from '@bedside/clinical/fields';
import { addMinutes, type Instant } from '@bedside/clinical/time';
import { RECORDS_FOR_REVIEW } from '@bedside/contract/records';
import { sql } from 'kysely';
import { type Context, outsideTransaction, type Services } from '../../context.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import { hintChart, hintRecord } from '../../feed/audiences.ts';
import { connect, LEASE_MINUTES } from '../client/connect.ts';
import { asFailure, type HospitalFailure } from '../client/failure.ts';
import { addMs, backOffMs, drain } from '../jobs.ts';
import { createLoadThrottle } from './load-throttle.ts';
import { type RecordVersion, sendRecord } from './send-record.ts';

const RECORDS_AT_ONCE = 8;
const LONGEST_WAIT_MS = 300_000;

interface Job extends RecordVersion {
  facilityId: Id;
  patientId: Id;
  unitId: Id;
  attempts: number;
  leasedUntil: Instant;
}

/**
 * A leased row is pending, with its next attempt at the lease's end: Retry leaves it alone, and it comes
 * back by itself if the node dies. A record's versions go one at a time, oldest first, but one that was
 * given up on does not hold back the correction that may mend it.
 */
const leaseJobs = prepareQuery(
  (db, { now, leasedUntil, count }: Placeholders<{ now: Instant; leasedUntil: Instant; count: number }>) => ({
    compile: () =>
      sql<Job>`
    with due as materialized (
      select record_id, original_id, version, facility_id, patient_id
      from deliveries join records on id = record_id
      where sync_state <> 'sent' and next_attempt_at <= ${now} and not exists (
        select from records other join deliveries its on its.record_id = other.id
        where other.original_id = records.original_id and other.id <> records.id
          and its.next_attempt_at is not null
          and (other.version < records.version or (its.sync_state = 'pending' and its.next_attempt_at > ${now}))
      )
      order by next_attempt_at limit ${count}
      for update of deliveries skip locked
    )
    update deliveries
    set sync_state = 'pending', attempts = attempts + 1, next_attempt_at = ${leasedUntil}
    from due join patients on patients.id = due.patient_id join stays on stays.id = patients.stay_id
    where deliveries.record_id = due.record_id
    returning due.*, unit_id, attempts, next_attempt_at as leased_until
  `.compile(db),
  }),
);

function claimJobs(services: Services, count: number): Promise<Job[]> {
  const now = services.clock.now();
  return leaseJobs(services, { now, leasedUntil: addMinutes(now, LEASE_MINUTES), count });
}

/** Earlier versions are settled too, since the hospital now holds what replaced them. */
const markSent = prepareQuery(
  (db, { originalId, version }: Placeholders<Omit<RecordVersion, 'recordId'>>) => {
    const versions = db.selectFrom('records').select('id').where('originalId', '=', originalId);
    return db
      .updateTable('deliveries')
      .set({ syncState: 'sent', cause: null, nextAttemptAt: null })
      .where('recordId', 'in', versions.where('version', '<=', version));
  },
);

async function markFailed({ db, now }: Context, job: Job, failure: HospitalFailure): Promise<void> {
  const waitMs = backOffMs(job.attempts, LONGEST_WAIT_MS, failure);
  await db
    .updateTable('deliveries')
    .set({
      syncState: 'failed',
      cause: JSON.stringify(failure.toCause()),
      nextAttemptAt: failure.traits.isPassing ? addMs(now, waitMs) : null,
    })
    .where('recordId', '=', job.recordId)
    .where('nextAttemptAt', '=', job.leasedUntil)
    .execute();
}

async function deliver(services: Services, job: Job): Promise<void> {
  const failure = await connect(services, job.facilityId)
    .then((hospital) => sendRecord(hospital, job))
    .catch((error: unknown) => asFailure(error, services.log));
  const ctx = outsideTransaction(services);
  await (failure ? markFailed(ctx, job, failure) : markSent(ctx, job));
  const patient = { id: job.patientId, unitId: job.unitId };
  const mayHaveFailedBefore = job.attempts > 1 || job.version > 1;
  if (failure || mayHaveFailedBefore) {
    hintChart(ctx, patient);
    ctx.hint(`unit:${job.unitId}`, RECORDS_FOR_REVIEW);
  } else {
    hintRecord(ctx, patient, { event: 'delivered', recordId: job.recordId });
  }
}

/** Drains the outbox to the hospital. A busy node serves phones first, and starts five records a second. */
export function relayRecords(services: Services): Promise<void> {
  const waitIfBusy = createLoadThrottle();
  return drain(services, {
    atOnce: RECORDS_AT_ONCE,
    claim: async (count) => claimJobs(services, (await waitIfBusy()) ? 1 : count),
    work: (job) => deliver(services, job),
  });
}
