import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { submitFact } from '@bedside/contract/records';
import { listen } from '../support/ports.ts';
import type { Cluster } from './cluster.ts';
import { faultCounts } from './fault-counts.ts';
import type { Random } from './random.ts';

const DROPPED_REPLY_PERCENT = 3;
const DUPLICATED_UPLOAD_PERCENT = 3;

async function forwardRequest(serverUrl: string, { method, url, headers }: IncomingMessage, body: Buffer) {
  const reply = await new Promise<IncomingMessage>((resolve, reject) => {
    request(serverUrl + url, { method, headers }, resolve)
      .on('error', reject)
      .end(body);
  });
  return { status: reply.statusCode ?? 502, headers: reply.headers, body: await buffer(reply) };
}

/** The one address that phones know. It drops some replies, and sends some uploads to both servers. */
export async function startLoadBalancer(cluster: Cluster, random: Random) {
  const events = new EventEmitter<{ upload: [serverUrl: string] }>();

  /** Null, like a rejection, closes the phone's connection without a reply. */
  async function getReply(incoming: IncomingMessage) {
    const body = await buffer(incoming);
    const [serverUrl, otherUrl] = random.shuffleItems(cluster.getUrls());
    if (!serverUrl) return null;
    const forwarding = forwardRequest(serverUrl, incoming, body);
    if (!incoming.url?.endsWith(submitFact.path)) return forwarding;

    events.emit('upload', serverUrl);
    if (otherUrl && random.drawChance(DUPLICATED_UPLOAD_PERCENT)) {
      forwardRequest(otherUrl, incoming, body).then(
        () => faultCounts['upload sent to both servers at once']++,
        () => undefined,
      );
    }
    const reply = await forwarding.catch(() => null);
    if (!reply && !cluster.getUrls().includes(serverUrl)) faultCounts['upload interrupted by a kill']++;
    if (reply?.status === 500) faultCounts['upload answered with 500']++;
    if (reply?.status !== 200 || !random.drawChance(DROPPED_REPLY_PERCENT)) return reply;
    faultCounts['upload reply dropped']++;
    return null;
  }

  const server = createServer(async (incoming, outgoing) => {
    const reply = await getReply(incoming).catch(() => null);
    if (reply) outgoing.writeHead(reply.status, reply.headers).end(reply.body);
    else outgoing.destroy();
  });

  return {
    url: await listen(server),
    /** Resolves while the last of the next `count` uploads is in flight, with the URL of its server. */
    async waitForUploads(count: number): Promise<string> {
      for (let index = 1; index < count; index++) await once(events, 'upload');
      const [serverUrl] = await once(events, 'upload');
      return serverUrl;
    },
  };
}

export type LoadBalancer = Awaited<ReturnType<typeof startLoadBalancer>>;
