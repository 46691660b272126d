import { randomUUID } from 'node:crypto';
import { createLog } from '@bedside/server/log';
import { createServer, type FacilityServer, type ServerDeps } from '@bedside/server/server';
import { startHospital } from '../test/stand-ins/hospital/index.ts';
import { startIdentityProvider } from '../test/stand-ins/identity-provider.ts';
import { accounts } from '../test/stand-ins/invented-facility.ts';
import { startPrinter } from '../test/stand-ins/printer.ts';
import { publisher } from '../test/stand-ins/publisher.ts';
import { openWard } from './open-ward.ts';

export interface DevFacility {
  server: FacilityServer;
  /** The ZPL of every label that the stand-in printer has received, oldest first. */
  printedLabels: string[];
}

/** Starts the real server at `publicUrl` with every stand-in, and registers their shutdown in `resources`. */
export async function startFacility(
  resources: AsyncDisposableStack,
  deps: Pick<ServerDeps, 'databaseUrl' | 'publicUrl' | 'clock' | 'appOrigins' | 'webRoot'>,
): Promise<DevFacility> {
  const identityProvider = await startIdentityProvider(deps.publicUrl, accounts);
  resources.defer(identityProvider.close);
  const hospital = await startHospital({ clock: deps.clock });
  resources.defer(hospital.close);
  const printer = await startPrinter();
  resources.defer(() => void printer.switchOff());
  const server = await createServer({
    ...deps,
    serverSecret: randomUUID(),
    licencePublicKey: publisher.publicKey,
    log: createLog('warn'),
  });
  resources.defer(server.close);

  await openWard(server, identityProvider.settings, hospital, printer.address);
  const { hostname, port } = new URL(deps.publicUrl);
  await server.http.listen({ host: hostname, port: Number(port) });
  server.startSweeping();
  return { server, printedLabels: printer.labels };
}
