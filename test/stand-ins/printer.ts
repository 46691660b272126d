import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { LABEL_MM } from '@bedside/clinical/labels';
import { listen } from '../support/ports.ts';

const require = createRequire(import.meta.url);

/** A network label printer: it takes raw ZPL on a TCP port, and answers nothing. */
export async function startPrinter() {
  const labels: string[] = [];
  const server = createServer(async (socket) => {
    const job = await text(socket).catch(() => '');
    labels.push(...(job.match(/\^XA.*?\^XZ/gs) ?? []));
  });
  const { host: address } = new URL(await listen(server));
  return { address, labels, switchOff: () => new Promise((closed) => server.close(closed)) };
}

/** The PNG of what a 203 dpi printer would print, drawn by an independent ZPL renderer. */
export async function renderZpl(zpl: string): Promise<Buffer> {
  // Its ES build is not marked as one, so test runners would transform all 8 MB of it.
  const { api } = await require('zpl-renderer-js').ready;
  return Buffer.from(await api.zplToBase64Async(zpl, LABEL_MM.width, LABEL_MM.height, 8), 'base64');
}
