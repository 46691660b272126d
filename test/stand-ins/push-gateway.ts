import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export const GATEWAY_CREDENTIAL = 'gateway-access-token';

interface Message {
  to: string;
  title: string;
}

/** The send endpoint of Expo's push API, written from its description. It delivers nothing. */
export async function startPushGateway() {
  const state = {
    received: [] as Message[],
    requestCount: 0,
    /** Tokens whose ticket is an error, with its code. */
    errors: new Map<string, string>(),
    fault: null as null | 'hang' | 'unavailable' | 'not-a-gateway',
  };
  const server = createServer(async (request, response) => {
    const messages = (await json(request)) as Message[];
    const answer = (status: number, body: unknown) =>
      void response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    state.requestCount++;
    if (state.fault === 'hang') return;
    if (state.fault === 'unavailable') return answer(503, { errors: [{ code: 'INTERNAL_SERVER_ERROR' }] });
    if (state.fault === 'not-a-gateway') return answer(200, 'Welcome');
    if (request.headers.authorization !== `Bearer ${GATEWAY_CREDENTIAL}`) {
      return answer(401, { errors: [{ code: 'UNAUTHORIZED' }] });
    }
    const data = messages.map((message) => {
      const error = state.errors.get(message.to);
      if (error) return { status: 'error', message: `${message.to} failed`, details: { error } };
      state.received.push(message);
      return { status: 'ok', id: randomUUID() };
    });
    answer(200, { data });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}/push/send`,
    close: () => server.close().closeAllConnections(),
  });
}
