import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { createLog } from '@bedside/server/log';
import { runProgram } from '@bedside/server/run-program';
import { createServer } from '@bedside/server/server';
import { systemClock } from '@bedside/server/services';
import { startHospital } from '../test/stand-ins/hospital/index.ts';
import { startIdentityProvider } from '../test/stand-ins/identity-provider.ts';
import { accounts } from '../test/stand-ins/invented-facility.ts';
import { createDatabase } from '../test/support/database.ts';
import { freePort } from '../test/support/ports.ts';
import { startBundler } from './bundler.ts';
import { openWard } from './open-ward.ts';
import { createTray } from './tray/serve.ts';

const { host } = parseArgs({ options: { host: { type: 'string', default: 'localhost' } } }).values;

await runProgram(async () => {
  await using running = new AsyncDisposableStack();
  const interrupted = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const database = running.adopt(await createDatabase('dev'), ({ drop }) => drop());
  console.log('Starting Bedside. The first time, bundling the app takes about a minute.');

  const [trayPort, serverPort, appPort] = [await freePort(3000), await freePort(8080), await freePort(8081)];
  const [serverUrl, appUrl] = [`http://${host}:${serverPort}`, `http://${host}:${appPort}`];
  const bundler = running.adopt(startBundler(appUrl, serverUrl), ({ stop }) => stop());
  const identityProvider = running.adopt(await startIdentityProvider(serverUrl, accounts), ({ close }) =>
    close(),
  );
  const hospital = running.adopt(await startHospital(), ({ close }) => close());
  const server = await createServer({
    databaseUrl: database.url,
    serverSecret: randomUUID(),
    publicUrl: serverUrl,
    appOrigins: [appUrl],
    clock: systemClock,
    log: createLog('warn'),
  });
  running.defer(server.close);
  await openWard(server, identityProvider.settings, hospital);
  await server.http.listen({ host, port: serverPort });
  server.startSweeping();

  await bundler.ready;
  const tray = createTray(server.services, appUrl).listen(trayPort, host);
  running.defer(() => tray.close().closeAllConnections());
  await once(tray, 'listening');
  console.log(`\nOpen http://${host}:${trayPort}\n`);
  await interrupted;
});
