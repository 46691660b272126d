import { type Context, transact } from './context.ts';

/** For a `facility` command: connects with the server's settings, runs one transaction and disconnects. */
export async function transactOnce<Result>(work: (ctx: Context) => Promise<Result>): Promise<Result> {
  // These load the whole server, which would double the start-up time of commands without a database.
  const { closeServices, openServices } = await import('./services.ts');
  const { readSettings } = await import('./settings.ts');
  const services = await openServices(readSettings(), new AbortController().signal);
  try {
    return await transact(services, work);
  } finally {
    await closeServices(services);
  }
}
