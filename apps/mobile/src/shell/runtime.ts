import type { Id } from '@bedside/clinical/fields';
import type { Setup } from '@bedside/contract/sign-in';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Monitor } from '../monitoring/monitor';
import { onForeground, onNetworkChange } from '../platform/wake-events';
import { CameraSightings } from '../scanning/camera-sightings';
import { ScanRouter, type ScanSource } from '../scanning/scan-router';
import { Queue } from '../sync/queue';
import { ServerClock } from '../sync/server-clock';
import { Session } from '../sync/session';
import { Transport } from '../sync/transport';
import type { Vault } from '../sync/vault';
import { Presence } from './presence';

const TICK_MS = 10_000;
const CLOCK_OFFSET = 'clock-offset';
const OFFSET_WORTH_SAVING_MS = 2000;

/** What an entry point hands the app. */
export interface AppDeps {
  openVault: () => Promise<Vault>;
  newId: () => Id;
  /** What the sign-in screen starts with, until the phone has learnt its own. */
  setup: Setup;
  /** Beside the camera and the keyboard, which the app runs itself. */
  scanners?: ScanSource[];
}

/** The parts of the app that outlive every screen and every sign-in. */
export interface Runtime {
  vault: Vault;
  clock: ServerClock;
  transport: Transport;
  session: Session;
  queue: Queue;
  presence: Presence;
  monitor: Monitor;
  scans: ScanRouter;
  sightings: CameraSightings;
  camera: StoreApi<{ isOn: boolean }>;
  /** Changes whenever whatever shows the time should be drawn again. */
  ticks: StoreApi<number>;
  newId: () => Id;
}

export async function restoreRuntime({ openVault, newId, setup }: AppDeps): Promise<Runtime> {
  const vault = await openVault();
  const clock = new ServerClock((await vault.get<number>(CLOCK_OFFSET)) ?? 0);
  const monitor = new Monitor();
  const transport = new Transport(clock, monitor.trace);
  const presence = await Presence.restore(vault);
  return {
    vault,
    clock,
    transport,
    session: await Session.restore({ vault, transport, clock }, setup),
    queue: await Queue.restore(vault, transport),
    presence,
    monitor,
    scans: new ScanRouter(presence.touch),
    sightings: new CameraSightings(),
    camera: createStore<{ isOn: boolean }>(() => ({ isOn: false })),
    ticks: createStore(() => 0),
    newId,
  };
}

function keepTime({ vault, clock, transport, session, presence, ticks }: Runtime): (() => void)[] {
  const tick = (): void => {
    presence.checkIdle();
    void session.endIfExpired();
    void session.sendPendingSignOuts();
    ticks.setState((count) => count + 1);
  };
  let savedOffsetMs = Infinity;
  const onReply = (): void => {
    if (!clock.isVerified || Math.abs(clock.offsetMs - savedOffsetMs) < OFFSET_WORTH_SAVING_MS) return;
    savedOffsetMs = clock.offsetMs;
    vault.write({ [CLOCK_OFFSET]: savedOffsetMs }).catch(() => undefined);
    tick();
  };
  const timer = setInterval(tick, TICK_MS);
  return [() => clearInterval(timer), onForeground(tick), transport.state.subscribe(onReply)];
}

/** Whoever is signed in, and even if nobody is. */
function keepSending({ queue, session, transport }: Runtime): (() => void)[] {
  const flush = (): void => {
    void queue.flush();
    void session.sendPendingSignOuts();
  };
  flush();
  return [
    () => queue.stop(),
    session.state.subscribe(({ signIn, setup: { serverUrl } }) => {
      if (!signIn) return;
      const { user, upload_grant: uploadGrant } = signIn.tokens;
      void queue.replaceInvalidGrants({ userId: user.id, serverUrl, uploadGrant });
    }),
    onForeground(flush),
    onNetworkChange((isConnected) => (isConnected ? flush() : transport.state.setState({ isOnline: false }))),
    transport.state.subscribe((state, before) => {
      if (state.isOnline && !before.isOnline) flush();
    }),
  ];
}

/** Starts the runtime's timers and listeners, and returns how to stop them for good. */
export function startRuntime(runtime: Runtime, scanners: ScanSource[] = []): () => void {
  const stops = [
    ...keepTime(runtime),
    ...keepSending(runtime),
    ...scanners.map((source) => source(runtime.scans.report)),
    runtime.session.state.subscribe(({ signIn }) => {
      if (!signIn) runtime.presence.identify(null);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
