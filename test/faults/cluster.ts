import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { connectOrExplain } from '@bedside/server/db/database';
import type { Ward } from '../support/ward.ts';
import { faultCounts } from './fault-counts.ts';
import type { MutationName } from './mutations.ts';
import type { ServerProcessOptions } from './server-process.ts';

const SERVER_COUNT = 2;
const APPLICATION_NAME = 'bedside-faults';

/** Two server processes on the ward's database. The ward's own server neither sweeps nor gets uploads. */
export function createCluster(ward: Ward, mutation: MutationName | undefined) {
  const processesByUrl = new Map<string, ChildProcess>();
  const crash = Promise.withResolvers<never>();

  async function startServer(): Promise<ChildProcess> {
    const databaseUrl = new URL(ward.deps.databaseUrl);
    databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
    const options: ServerProcessOptions = {
      databaseUrl: databaseUrl.href,
      serverSecret: ward.deps.serverSecret,
      publicUrl: ward.url,
      clockOffsetMs: Date.parse(ward.clock.now()) - Date.now(),
      mutation,
    };
    const child = fork(path.join(import.meta.dirname, 'server-process.ts'), {
      execArgv: [],
      env: { ...process.env, SERVER_PROCESS_OPTIONS: JSON.stringify(options) },
    });
    child.once('exit', (code, signal) => {
      if (!child.killed) crash.reject(new Error(`A server process exited unexpectedly: ${signal ?? code}`));
    });
    const [url] = await once(child, 'message');
    processesByUrl.set(url, child);
    return child;
  }

  async function killServer(url: string): Promise<void> {
    const child = processesByUrl.get(url);
    if (!child?.kill('SIGKILL')) return;
    processesByUrl.delete(url);
    await once(child, 'exit');
    faultCounts['server killed']++;
  }

  const getUrls = () => [...processesByUrl.keys()];

  return {
    /** Rejects if a server exits without having been killed. */
    crashed: crash.promise,
    getUrls,
    killServer,
    killAllServers: () => Promise.all(getUrls().map(killServer)),

    async startMissingServers(): Promise<void> {
      const missingCount = SERVER_COUNT - processesByUrl.size;
      const started = await Promise.all(Array.from({ length: missingCount }, startServer));
      for (const child of started) child.send('start-sweeping');
    },

    /** Terminates the two servers' connections to this run's database, and no others. */
    async cutDatabaseConnections(): Promise<void> {
      const client = await connectOrExplain(ward.deps.databaseUrl);
      const { rows } = await client.query<{ is_cut: boolean }>(
        `select pg_terminate_backend(pid) as is_cut from pg_stat_activity
         where datname = current_database() and application_name = $1`,
        [APPLICATION_NAME],
      );
      await client.end();
      faultCounts['database connection cut'] += rows.filter((row) => row.is_cut).length;
    },
  };
}

export type Cluster = ReturnType<typeof createCluster>;
