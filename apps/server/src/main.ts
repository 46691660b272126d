import path from 'node:path';
import { runProgram } from './run-program.ts';
import { createServer } from './server.ts';
import { readSettings } from './settings.ts';

await runProgram(async () => {
  const { host, port, ...deps } = readSettings();
  const server = await createServer({
    ...deps,
    webRoot: path.join(import.meta.dirname, '../../mobile/dist'),
  });
  await server.http.listen({ host, port });
  server.startSweeping();
  deps.log.info({ host, port }, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
});
