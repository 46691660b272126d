import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Sentry's envelope endpoint. It keeps the URL, headers and body of each request as one string. */
export async function startSentry() {
  const requests: string[] = [];
  const server = createServer(async (request, response) => {
    requests.push([request.url, ...request.rawHeaders, await text(request)].join('\n'));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    dsn: `http://publickey@127.0.0.1:${(server.address() as AddressInfo).port}/1`,
    getReceivedText: () => requests.join('\n'),
    close: () => server.close().closeAllConnections(),
  };
}
