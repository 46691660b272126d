import { addMinutes, type Instant } from '@bedside/clinical/time';
import {
  FEED_ACCESS_ENDED,
  FEED_HEARTBEAT_MS,
  FEED_PATH,
  FEED_TRY_AGAIN_LATER,
  feedHelloSchema,
  type FeedMessage,
  type Hint,
} from '@bedside/contract/feed';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { z } from 'zod';
import { authenticate, loadCaller } from '../access/authenticate.ts';
import { audiencesOf } from '../access/policy.ts';
import { type Caller, outsideTransaction, type Services } from '../context.ts';
import { Problem } from '../problem.ts';
import { ACCESS_CHANGED, type Audience } from './audiences.ts';
import type { AddressedHint } from './hint-bus.ts';
import { HintSender } from './hint-sender.ts';

const HELLO_TIMEOUT_MS = 10_000;
/** Shifts, sign-ins and licences also end by the clock, with nobody acting. */
const RECHECK_MINUTES = 5;
/**
 * A phone reads everything once it is admitted, and admissions wait in the same queue as
 * those reads. So after an outage this limit lets phones in only as fast as the node can serve them.
 */
const CONCURRENT_ADMISSION_COUNT = 8;

interface Subscriber {
  socket: WebSocket;
  hintSender: HintSender;
  sessionId: string;
  audiences: Audience[];
  recheckAt: Instant;
}

function send(socket: WebSocket, message: FeedMessage): void {
  socket.send(JSON.stringify(message));
}

function closeFor(socket: WebSocket, error: unknown): void {
  const isRefusal = error instanceof Problem || error instanceof SyntaxError || error instanceof z.ZodError;
  socket.close(isRefusal ? FEED_ACCESS_ENDED : FEED_TRY_AGAIN_LATER);
}

/** This node's open sockets, and which hints each may hear. */
class Subscribers {
  readonly #services: Services;
  readonly #all = new Set<Subscriber>();
  readonly #byAudience = new Map<Audience, Set<Subscriber>>();

  constructor(services: Services) {
    this.#services = services;
  }

  async admit(socket: WebSocket, hello: string): Promise<void> {
    const { token } = feedHelloSchema.parse(JSON.parse(hello));
    const ctx = outsideTransaction(this.#services);
    const caller = await authenticate(ctx, token, 'access');
    if (socket.readyState !== socket.OPEN) return;
    const hintSender = new HintSender((hints) => send(socket, { type: 'hints', hints }));
    const subscriber: Subscriber = {
      socket,
      hintSender,
      sessionId: caller.sessionId,
      audiences: [],
      recheckAt: ctx.now,
    };
    this.#all.add(subscriber);
    socket.once('close', () => {
      this.#all.delete(subscriber);
      this.#tune(subscriber, []);
    });
    await this.#grant(subscriber, caller);
    send(socket, { type: 'ready', subscribedAt: this.#services.clock.now() });
  }

  deliver(hints: AddressedHint[]): void {
    const bySubscriber = new Map<Subscriber, Set<Hint>>();
    for (const { audience, hint } of hints) {
      for (const subscriber of this.#byAudience.get(audience) ?? []) {
        bySubscriber.set(subscriber, (bySubscriber.get(subscriber) ?? new Set<Hint>()).add(hint));
      }
    }
    for (const [subscriber, own] of bySubscriber) {
      const sendHints = (): void => subscriber.hintSender.send([...own]);
      if (own.delete(ACCESS_CHANGED)) void this.#recheck(subscriber).then(sendHints);
      else sendHints();
    }
  }

  beat(): void {
    const now = this.#services.clock.now();
    for (const subscriber of this.#all) {
      send(subscriber.socket, { type: 'heartbeat' });
      if (subscriber.recheckAt <= now) void this.#recheck(subscriber);
    }
  }

  /** Phones read everything again when they reconnect, which covers hints that were missed. */
  dropAll(): void {
    for (const { socket } of this.#all) socket.close(FEED_TRY_AGAIN_LATER);
  }

  async #recheck(subscriber: Subscriber): Promise<void> {
    try {
      await this.#grant(
        subscriber,
        await loadCaller(outsideTransaction(this.#services), subscriber.sessionId),
      );
    } catch (error) {
      closeFor(subscriber.socket, error);
    }
  }

  async #grant(subscriber: Subscriber, caller: Caller): Promise<void> {
    const ctx = { ...outsideTransaction(this.#services), caller };
    const audiences = await audiencesOf(ctx);
    subscriber.recheckAt = addMinutes(ctx.now, RECHECK_MINUTES);
    if (this.#all.has(subscriber)) this.#tune(subscriber, audiences);
  }

  #tune(subscriber: Subscriber, audiences: Audience[]): void {
    for (const audience of subscriber.audiences) {
      const listeners = this.#byAudience.get(audience);
      listeners?.delete(subscriber);
      if (listeners?.size === 0) this.#byAudience.delete(audience);
    }
    subscriber.audiences = audiences;
    for (const audience of audiences) {
      this.#byAudience.set(
        audience,
        (this.#byAudience.get(audience) ?? new Set<Subscriber>()).add(subscriber),
      );
    }
  }
}

export async function serveFeed(app: FastifyInstance, services: Services): Promise<void> {
  const subscribers = new Subscribers(services);
  services.hints.on('hints', (hints) => subscribers.deliver(hints)).on('gap', () => subscribers.dropAll());
  const heartbeat = setInterval(() => subscribers.beat(), FEED_HEARTBEAT_MS);
  services.stopping.addEventListener('abort', () => clearInterval(heartbeat));

  const limitAdmissions = pLimit(CONCURRENT_ADMISSION_COUNT);
  await app.register(websocket, { options: { maxPayload: 4096 } });
  const options = { websocket: true, config: { access: 'checks-its-own' }, schema: { hide: true } } as const;
  app.get(FEED_PATH, options, (socket) => {
    const timeout = setTimeout(() => socket.close(FEED_ACCESS_ENDED), HELLO_TIMEOUT_MS).unref();
    socket.once('message', (hello: Buffer) => {
      clearTimeout(timeout);
      limitAdmissions(() => services.limitReads(() => subscribers.admit(socket, hello.toString()))).catch(
        (error: unknown) => closeFor(socket, error),
      );
    });
  });
}
