import { existsSync } from 'node:fs';
import path from 'node:path';
import { Problem } from './problem.ts';
import { runProgram } from './run-program.ts';
import { createServer } from './server.ts';
import { readListenerSettings, readSettings } from './settings.ts';

const webRoot = path.join(import.meta.dirname, '../../mobile/dist');

await runProgram(async () => {
  const settings = readSettings();
  const { host, port, ...http } = readListenerSettings(settings.publicUrl);
  if (!existsSync(webRoot))
    throw new Problem('invalid', 'The web app is not built. Run `npm run build` first.');

  const server = await createServer({ ...settings, ...http, webRoot });
  await server.http.listen({ host, port }).catch((error: unknown) => {
    throw new Problem('invalid', `Cannot listen on HOST ${host} and PORT ${port} (${String(error)}).`);
  });
  server.startSweeping();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => settings.log.info('stopped')));
  }
  // Node's default handler prints the whole error, and a database error can quote a row.
  process.on('uncaughtException', (err) => {
    settings.log.fatal({ err }, 'uncaught exception');
    process.exit(1);
  });
  settings.log.info({ host, port }, 'listening');
});
