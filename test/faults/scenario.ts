import { setTimeout as sleep } from 'node:timers/promises';
import { type Fault, faults } from '../stand-ins/hospital/index.ts';
import type { LinkedHospital } from '../support/hospital.ts';
import type { Ward } from '../support/ward.ts';
import type { Cluster } from './cluster.ts';
import { faultCounts } from './fault-counts.ts';
import type { LoadBalancer } from './load-balancer.ts';
import type { Random } from './random.ts';
import { logProgress } from './report.ts';
import type { SimulatedPhone } from './simulated-phone.ts';
import { waitUntil } from './wait-until.ts';

const RECORDS_PER_CYCLE = 2000;
/** Longer than a delivery's lease. Two of them pass a critical alert's deadline. */
const SITE_OUTAGE_MINUTES = 3;
const MAX_RECOVERY_ROUNDS = 8;
const DROPPED_HOSPITAL_REPLY_PERCENT = 3;
const HOSPITAL_WRITE = /^(POST|PUT) (Observation|MedicationAdministration)/;
const HOSPITAL_CREATE = /^POST (Observation|MedicationAdministration)$/;

export interface Site {
  ward: Ward;
  hospital: LinkedHospital;
  cluster: Cluster;
  loadBalancer: LoadBalancer;
  phones: SimulatedPhone[];
  random: Random;
}

/** The clock jumps only while no server runs, since a jump would expire the lease of a job still at work. */
async function endSiteOutage({ ward, cluster }: Site): Promise<void> {
  ward.clock.advanceMinutes(SITE_OUTAGE_MINUTES);
  await cluster.startMissingServers();
}

async function killServerDuringUpload({ cluster, loadBalancer }: Site): Promise<void> {
  await cluster.killServer(await loadBalancer.waitForUploads(1));
  await cluster.startMissingServers();
}

/** Kills both servers after the hospital has stored a resource, and before it replies. */
async function killServersDuringDelivery(site: Site): Promise<void> {
  const killed = Promise.withResolvers<void>();
  const storeThenKill: Fault = async (proceed) => {
    const reply = await proceed();
    if (reply.status !== 201 || site.cluster.getUrls().length === 0) return reply;
    removeFault();
    await site.cluster.killAllServers();
    faultCounts['hospital POST interrupted by a kill']++;
    killed.resolve();
    return null;
  };
  const removeFault = site.hospital.fail(HOSPITAL_CREATE, storeThenKill);
  await killed.promise;
  await endSiteOutage(site);
}

async function cutDatabaseRepeatedly({ cluster, random }: Site): Promise<void> {
  for (let cutIndex = 0; cutIndex < 5; cutIndex++) {
    await cluster.cutDatabaseConnections();
    await sleep(random.drawInteger(200, 600));
  }
}

async function failHospital({ hospital, random }: Site): Promise<void> {
  const rejectRequest = random.drawItem([
    faults.dropRequest,
    ...[429, 500, 503].map((s) => faults.status(s)),
  ]);
  const firstRejection = Promise.withResolvers<void>();
  const removeFault = hospital.fail(/./, (proceed) => {
    faultCounts['hospital request rejected']++;
    firstRejection.resolve();
    return rejectRequest(proceed);
  });
  await firstRejection.promise;
  await sleep(random.drawInteger(500, 1500));
  removeFault();
  hospital.revokeTokens();
  faultCounts['hospital outage']++;
}

const siteFaults = [killServerDuringUpload, killServersDuringDelivery, cutDatabaseRepeatedly, failHospital];

/** Returns the function that removes the fault. */
export function dropSomeHospitalReplies(hospital: LinkedHospital, random: Random): () => void {
  return hospital.fail(HOSPITAL_WRITE, async (proceed) => {
    const reply = await proceed();
    if (!reply.ok || !random.drawChance(DROPPED_HOSPITAL_REPLY_PERCENT)) return reply;
    faultCounts['hospital reply dropped after a write']++;
    return null;
  });
}

/** Splits the records into batches, and injects one site fault into the traffic of each batch. */
export async function writeUnderFaults(site: Site, recordCount: number): Promise<void> {
  const { phones, loadBalancer, random } = site;
  const cycleCount = Math.ceil(recordCount / RECORDS_PER_CYCLE);
  const schedule = Array.from({ length: cycleCount }, () => random.shuffleItems(siteFaults)).flat();
  const batchSize = recordCount / schedule.length;

  for (const [batchIndex, injectFault] of schedule.entries()) {
    const totalCount = Math.round(batchSize * (batchIndex + 1));
    const uploadsBeforeFault = random.drawInteger(Math.ceil(batchSize / 5), Math.ceil(batchSize / 2));
    logProgress(`Up to record ${totalCount}: ${injectFault.name}`);
    await Promise.all([
      loadBalancer.waitForUploads(uploadsBeforeFault).then(() => injectFault(site)),
      ...phones.map((phone, index) =>
        phone.writeRecordsUpTo(Math.floor((totalCount + index) / phones.length)),
      ),
    ]);
  }
}

/** Whether any delivery or escalation falls due by `instant`. */
async function hasWorkDue({ db }: Ward, instant: string): Promise<boolean> {
  const deliveries = db
    .selectFrom('deliveries')
    .innerJoin('records', 'records.id', 'recordId')
    .select('originalId as id')
    // A correction waits for the version that it corrects.
    .groupBy('originalId')
    .having(db.fn.max('nextAttemptAt'), '<=', instant);
  const alerts = db
    .selectFrom('alerts')
    .select('id')
    .where('state', '=', 'open')
    .where('deadline', '<=', instant);
  return (await deliveries.unionAll(alerts).limit(1).executeTakeFirst()) !== undefined;
}

/** Resolves once the phones have sent everything, and the servers have nothing that is due now. */
export async function waitUntilIdle({ ward, phones }: Site): Promise<void> {
  await waitUntil(() => phones.every((phone) => phone.countPending() === 0));
  await waitUntil(async () => !(await hasWorkDue(ward, ward.clock.now())));
}

async function hasLeasedDelivery({ db, clock }: Ward): Promise<boolean> {
  const pending = db.selectFrom('deliveries').select('recordId').where('syncState', '=', 'pending');
  return (await pending.where('nextAttemptAt', '>', clock.now()).limit(1).executeTakeFirst()) !== undefined;
}

/** Skips time until every lease, backoff and alert deadline has passed. Nobody presses Retry. */
export async function skipRetryDelays(site: Site): Promise<void> {
  for (let round = 0; round < MAX_RECOVERY_ROUNDS && (await hasWorkDue(site.ward, 'infinity')); round++) {
    logProgress(`Skipping ${SITE_OUTAGE_MINUTES} minutes`);
    await site.cluster.killAllServers();
    await endSiteOutage(site);
    await waitUntilIdle(site);
    // The killed servers' leases have expired, so any lease now belongs to a job that is running.
    await waitUntil(async () => !(await hasLeasedDelivery(site.ward)));
  }
}
