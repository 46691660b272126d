import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { startSession } from '@bedside/server/features/sign-in/sessions';
import { runProgram } from '@bedside/server/run-program';
import { startWard, type Ward } from '../support/ward.ts';
import { type Cluster, createCluster } from './cluster.ts';
import { populateFacility } from './facility.ts';
import { checkInvariants } from './invariants.ts';
import { startLoadBalancer } from './load-balancer.ts';
import { parseOptions, type RunOptions } from './options.ts';
import { Random } from './random.ts';
import { logProgress, printReport } from './report.ts';
import {
  dropSomeHospitalReplies,
  type Site,
  skipRetryDelays,
  waitUntilIdle,
  writeUnderFaults,
} from './scenario.ts';
import { startPhone } from './simulated-phone.ts';
import { RECORDS_PER_PATIENT } from './workload.ts';

const BASE_TIMEOUT_MS = 240_000;
const TIMEOUT_PER_RECORD_MS = 150;

async function startSite(ward: Ward, cluster: Cluster, options: RunOptions): Promise<Site> {
  const patientsPerPhone = Math.ceil(options.recordCount / options.phoneCount / RECORDS_PER_PATIENT);
  const size = { nurseCount: options.phoneCount * 2, patientCount: options.phoneCount * patientsPerPhone };
  const { hospital, nurseIds, patientIds } = await populateFacility(ward, size, options.hasConditionalCreate);
  await cluster.startMissingServers();
  const loadBalancer = await startLoadBalancer(cluster, new Random(options.seed, 'load balancer'));

  const startingPhones = Array.from({ length: options.phoneCount }, (_, index) => {
    let signInCount = 0;
    // Two nurses take turns with each phone, so that every switch changes the author.
    const getNextNurseId = () => nurseIds[index * 2 + (signInCount++ % 2)] ?? '';
    return startPhone({
      serverUrl: loadBalancer.url,
      patientIds: patientIds.slice(index * patientsPerPhone, (index + 1) * patientsPerPhone),
      random: new Random(options.seed, `phone ${index}`),
      issueTokens: () => ward.run((ctx) => startSession(ctx, getNextNurseId())),
    });
  });
  const phones = await Promise.all(startingPhones);
  return { ward, hospital, cluster, loadBalancer, phones, random: new Random(options.seed, 'site') };
}

async function runScenario(ward: Ward, cluster: Cluster, options: RunOptions): Promise<boolean> {
  const site = await startSite(ward, cluster, options);
  logProgress(
    `Writing ${options.recordCount} records from ${options.phoneCount} phones, with seed ${options.seed}`,
  );
  const removeFault = dropSomeHospitalReplies(site.hospital, new Random(options.seed, 'hospital'));
  await writeUnderFaults(site, options.recordCount);
  logProgress('Waiting for the queues and the outbox to drain');
  await waitUntilIdle(site);
  removeFault();
  await skipRetryDelays(site);
  const confirmed = site.phones.flatMap((phone) => phone.confirmed);
  return printReport(confirmed, await checkInvariants(site));
}

async function rejectOnTimeoutOrSignal(timeoutMs: number): Promise<never> {
  const signals = ['SIGINT', 'SIGTERM'].map((signal) => once(process, signal).then(() => signal));
  const cause = await Promise.race([sleep(timeoutMs, `its timeout of ${timeoutMs} ms`), ...signals]);
  throw new Error(`The run was stopped by ${cause}`);
}

await runProgram(async () => {
  const options = parseOptions();
  const ward = await startWard();
  const cluster = createCluster(ward, options.mutation);
  try {
    const hasPassed = await Promise.race([
      runScenario(ward, cluster, options),
      cluster.crashed,
      rejectOnTimeoutOrSignal(BASE_TIMEOUT_MS + options.recordCount * TIMEOUT_PER_RECORD_MS),
    ]);
    logProgress(hasPassed ? 'Passed' : 'FAILED');
    if (!hasPassed) process.exitCode = 1;
  } finally {
    await cluster.killAllServers();
    await ward.close();
  }
});
// The phones' retry timers and the load balancer would keep the process alive.
process.exit();
