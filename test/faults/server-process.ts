import { enableCompileCache, flushCompileCache } from 'node:module';
import { type MutationName, registerMutation } from './mutations.ts';

export interface ServerProcessOptions {
  databaseUrl: string;
  serverSecret: string;
  publicUrl: string;
  clockOffsetMs: number;
  mutation: MutationName | undefined;
}

const { clockOffsetMs, mutation, ...deps }: ServerProcessOptions = JSON.parse(
  process.env.SERVER_PROCESS_OPTIONS ?? '',
);
process.once('disconnect', () => process.exit());
enableCompileCache();
if (mutation) registerMutation(mutation);

const { createLog } = await import('@bedside/server/log');
const { createServer } = await import('@bedside/server/server');
// Node would write the cache on exit, which SIGKILL skips.
flushCompileCache();

const clock = { now: () => new Date(Date.now() + clockOffsetMs).toISOString() };
const server = await createServer({ ...deps, clock, log: createLog(process.env.LOG_LEVEL ?? 'silent') });
const url = await server.http.listen({ host: '127.0.0.1', port: 0 });
// The parent releases servers that start together at one instant, so that their sweeps race.
process.once('message', () => server.startSweeping(200));
process.send?.(url);
