import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

/** Listens on a port of the system's choosing, and gives the server's address. */
export async function listen(server: Server, host = '127.0.0.1'): Promise<string> {
  await once(server.listen(0, host), 'listening');
  return `http://${host}:${(server.address() as AddressInfo).port}`;
}

/** For a server that must know its own address before it listens. */
export async function freePort(preferred?: number): Promise<number> {
  // Below the range that the system hands out, where nothing else will take it in the meantime.
  const port = preferred ?? 10_100 + Math.floor(Math.random() * 22_000);
  const probe = createServer();
  try {
    await once(probe.listen(port, '127.0.0.1'), 'listening');
  } catch {
    return freePort();
  }
  await once(probe.close(), 'close');
  return port;
}
