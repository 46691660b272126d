import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { runProgram } from '@bedside/server/run-program';
import { systemClock } from '@bedside/server/services';
import { createDatabase } from '../test/support/database.ts';
import { freePort } from '../test/support/ports.ts';
import { startBundler } from './bundler.ts';
import { startFacility } from './start-facility.ts';
import { createTray } from './tray/serve.ts';

const { host } = parseArgs({ options: { host: { type: 'string', default: 'localhost' } } }).values;

await runProgram(async () => {
  await using resources = new AsyncDisposableStack();
  const interrupted = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const database = resources.adopt(await createDatabase('dev'), ({ drop }) => drop());
  console.log('Starting Bedside. The first time, bundling the app takes about a minute.');

  const [trayPort, serverPort, appPort] = [await freePort(3000), await freePort(8080), await freePort(8081)];
  const [serverUrl, appUrl] = [`http://${host}:${serverPort}`, `http://${host}:${appPort}`];
  const bundler = resources.adopt(startBundler(appUrl, serverUrl), ({ stop }) => stop());
  const facility = await startFacility(resources, {
    databaseUrl: database.url,
    publicUrl: serverUrl,
    appOrigins: [appUrl],
    clock: systemClock,
  });

  await bundler.ready;
  const tray = createTray(facility, appUrl).listen(trayPort, host);
  resources.defer(() => tray.close().closeAllConnections());
  await once(tray, 'listening');
  console.log(`\nOpen http://${host}:${trayPort}\n`);
  await interrupted;
});
