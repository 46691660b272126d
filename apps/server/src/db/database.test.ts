import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../../../../test/support/ports.ts';
import { connectOrExplain } from './database.ts';

/** One message of PostgreSQL's wire protocol, with a payload under 252 bytes. */
function encodeMessage(type: string, payload: string): Buffer {
  return Buffer.from([type.charCodeAt(0), 0, 0, 0, payload.length + 4, ...Buffer.from(payload)]);
}

test('a connection that is terminated in the packet that opens it fails its query, not the process', async () => {
  const [authenticated, ready] = [encodeMessage('R', '\0\0\0\0'), encodeMessage('Z', 'I')];
  const terminated = encodeMessage('E', 'SFATAL\0C57P01\0Mterminating connection\0\0');
  const server = createServer((socket) =>
    socket.once('data', () => socket.end(Buffer.concat([authenticated, ready, terminated]))),
  );
  onTestFinished(() => void server.close());
  const { host } = new URL(await listen(server));

  const client = await connectOrExplain(`postgres://user@${host}/database`);
  await expect(client.query('select 1')).rejects.toThrow('not queryable');
});
