import { connect } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { Problem } from '../../problem.ts';

const RAW_PRINT_PORT = 9100;
const TIMEOUT_MS = 5000;

/** Raw TCP printing has no reply, so success means only that the printer took the job. */
export async function sendToPrinter(address: string, job: string): Promise<void> {
  const url = URL.parse(`tcp://${address}`);
  if (!url?.hostname) {
    throw new Problem(
      'upstream',
      "The label printer's address is not valid. Ask an administrator to correct it.",
    );
  }
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const socket = connect({ host, port: Number(url.port || RAW_PRINT_PORT) });
  try {
    await pipeline([job], socket, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  } catch {
    throw new Problem(
      'upstream',
      'The label printer does not answer. Check that it is switched on and connected, then print again.',
    );
  } finally {
    socket.destroy();
  }
}
