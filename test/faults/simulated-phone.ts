import { setTimeout as sleep } from 'node:timers/promises';
import { addMinutes, minutesBetween } from '@bedside/clinical/time';
import { type Chart, getChart } from '@bedside/contract/patients';
import { factSchema } from '@bedside/contract/records';
import type { TokenResponse } from '@bedside/contract/sign-in';
import { Queue } from '../../apps/mobile/src/sync/queue.ts';
import type { QueueEntry } from '../../apps/mobile/src/sync/queue-entry.ts';
import { ServerClock } from '../../apps/mobile/src/sync/server-clock.ts';
import { Session } from '../../apps/mobile/src/sync/session.ts';
import { isRefusal, ServerProblem, Transport, Unreachable } from '../../apps/mobile/src/sync/transport.ts';
import { type Disk, Vault } from '../../apps/mobile/src/sync/vault.ts';
import { FACILITY_CODE } from '../stand-ins/invented-facility.ts';
import { MemoryDisk, noCipher } from '../stand-ins/memory-disk.ts';
import { faultCounts } from './fault-counts.ts';
import type { Random } from './random.ts';
import { waitUntil } from './wait-until.ts';
import { buildNextRecord, type ExpectedRecord, RECORDS_PER_PATIENT } from './workload.ts';

const PHONE_FAULT_PERCENT = 2;
const MAX_CHART_AGE_MINUTES = 10;

interface PhoneOptions {
  serverUrl: string;
  patientIds: string[];
  random: Random;
  /** Stands in for single sign-on, as the next nurse to use the phone. */
  issueTokens: () => Promise<TokenResponse>;
}

/** One launch of the app's own sync code. After `kill`, nothing that it does reaches the disk. */
async function launchApp(disk: Disk, serverUrl: string, clockOffsetMs: number) {
  let isKilled = false;
  const write: Disk['write'] = (changes) => (isKilled ? new Promise(() => {}) : disk.write(changes));
  const vault = new Vault({ read: (prefix) => disk.read(prefix), write }, noCipher);
  const clock = new ServerClock(clockOffsetMs);
  const transport = new Transport(clock);
  const setup = { serverUrl, facilityCode: FACILITY_CODE };
  const session = await Session.restore({ vault, transport, clock }, setup);
  const queue = await Queue.restore(vault, transport);
  void queue.flush();
  const kill = () => {
    isKilled = true;
    queue.stop();
  };
  return { vault, clock, session, queue, kill };
}

export async function startPhone({ serverUrl, patientIds, random, issueTokens }: PhoneOptions) {
  const disk = new MemoryDisk();
  const confirmed: ExpectedRecord[] = [];
  let app = await launchApp(disk, serverUrl, 0);
  let cachedChart: Chart | undefined;

  const getUnsent = (): QueueEntry[] => app.queue.state.getState().entries.filter((one) => !one.receivedAt);
  const countPending = (): number => getUnsent().filter(({ failure }) => !failure).length;

  async function restartApp(): Promise<void> {
    app.kill();
    app = await launchApp(disk, serverUrl, app.clock.offsetMs);
    if (countPending() > 0) faultCounts['phone restarted with unsent records']++;
  }

  async function switchUser(tokens: TokenResponse): Promise<void> {
    await app.session.signOut();
    const signIn = { tokens, refreshAt: addMinutes(app.clock.now(), tokens.expires_in / 60 - 1) };
    await app.vault.write({ 'sign-in': signIn });
    app.session.state.setState({ signIn });
    if (countPending() > 0) faultCounts['user switched with unsent records']++;
  }

  /** Undefined while the server is unavailable, or the hospital's orders are too old to give a dose on. */
  async function getFreshChart(patientId: string): Promise<Chart | undefined> {
    const isUsable = () =>
      cachedChart?.patient.id === patientId &&
      minutesBetween(cachedChart.patient.hospitalReadAt ?? '', app.clock.now()) < MAX_CHART_AGE_MINUTES;
    if (isUsable()) return cachedChart;
    try {
      cachedChart = await app.session.call(getChart, { patientId });
    } catch (error) {
      const isTransient =
        error instanceof Unreachable || (error instanceof ServerProblem && !isRefusal(error));
      if (!isTransient) throw error;
    }
    return isUsable() ? cachedChart : undefined;
  }

  /** A record is confirmed when `queue.add` resolves, which is when the screens say that it is saved. */
  async function writeRecord(): Promise<void> {
    const patientIndex = Math.floor(confirmed.length / RECORDS_PER_PATIENT);
    const chart = await waitUntil(() => getFreshChart(patientIds[patientIndex] ?? ''));
    const { signIn } = app.session.state.getState();
    if (!signIn) throw new Error('A phone lost its sign-in');
    const { user, upload_grant: uploadGrant } = signIn.tokens;
    const history = confirmed.slice(patientIndex * RECORDS_PER_PATIENT);
    const record = buildNextRecord({ chart, history, userId: user.id, now: app.clock.now(), random });
    const fact = factSchema.parse(record.fact);

    disk.isFull = random.drawChance(PHONE_FAULT_PERCENT);
    try {
      await app.queue.add([{ fact }], {
        userId: user.id,
        userName: user.displayName,
        serverUrl,
        uploadGrant,
      });
      confirmed.push({ ...record, fact });
    } catch (error) {
      if (!disk.isFull) throw error;
      faultCounts['phone storage full']++;
    }
    disk.isFull = false;
  }

  await switchUser(await issueTokens());

  return {
    confirmed,
    getUnsent,
    countPending,

    /** Charts until `totalCount` records are confirmed, with restarts and changes of user in between. */
    async writeRecordsUpTo(totalCount: number): Promise<void> {
      // The app flushes when it comes to the foreground. Later retries are left to the queue's own timer.
      void app.queue.flush();
      await waitUntil(() => countPending() <= totalCount - confirmed.length);
      await app.queue.forgetReceivedBefore(app.clock.now());
      while (confirmed.length < totalCount) {
        await sleep(random.drawInteger(0, 50));
        const nextUserTokens = random.drawChance(PHONE_FAULT_PERCENT) && (await issueTokens());
        await writeRecord();
        if (nextUserTokens) await switchUser(nextUserTokens);
        if (random.drawChance(PHONE_FAULT_PERCENT)) await restartApp();
      }
    },
  };
}

export type SimulatedPhone = Awaited<ReturnType<typeof startPhone>>;
