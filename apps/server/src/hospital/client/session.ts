import { MINUTE_MS } from '@bedside/clinical/time';
import type { Resource } from '@medplum/fhirtypes';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Services } from '../../context.ts';
import type { Link } from '../../features/hospital-link/settings.ts';
import { type AccessToken, requestToken } from './credentials.ts';
import { HospitalFailure } from './failure.ts';
import { exchange, refusal, type Reply } from './http.ts';

const REQUESTS_AT_ONCE = 16;
const REMEMBER_MINUTES = 5;
const REMEMBER_AT_MOST = 10_000;

export interface FhirRequest {
  method: 'GET' | 'POST' | 'PUT';
  /** Absolute, or relative to the hospital's address. */
  url: string;
  /** Completes "The hospital refused …". */
  what: string;
  headers?: Record<string, string>;
  body?: Resource | URLSearchParams;
}

/** What one node keeps for one hospital: its token, its pace, and answers that seldom change. */
export class Session {
  readonly base: URL;
  /** How far the hospital's clock is ahead of ours, by its Date header. */
  skewMs = 0;

  readonly #services: Services;
  readonly #link: Link;
  readonly #limit = pLimit(REQUESTS_AT_ONCE);
  readonly #remembered: LRUCache<string, Promise<unknown>>;
  #token: AccessToken | undefined;
  #renewal: Promise<AccessToken> | undefined;
  #pause: { untilMs: number; failure: HospitalFailure } | undefined;

  constructor(services: Services, link: Link) {
    this.#services = services;
    this.#link = link;
    this.base = new URL(link.settings.interfaceUrl.replace(/\/*$/, '/'));
    const perf = { now: () => this.#nowMs() };
    this.#remembered = new LRUCache({ max: REMEMBER_AT_MOST, ttlResolution: 0, perf });
  }

  /** Resolves only with a 2xx reply. */
  send(request: FhirRequest, signal: AbortSignal): Promise<Reply> {
    return this.#limit(async () => {
      if (this.#pause && this.#nowMs() < this.#pause.untilMs) throw this.#pause.failure;
      const token = await this.#currentToken();
      let reply = await this.#sendOnce(request, token, signal);
      if (reply.status === 401 && token) {
        token.renewAtMs = 0;
        reply = await this.#sendOnce(request, await this.#currentToken(), signal);
      }
      if (reply.status < 300) return reply;
      const failure = refusal(reply, request.what);
      if (failure.traits.waitMs) this.#pause = { untilMs: this.#nowMs() + failure.traits.waitMs, failure };
      throw failure;
    });
  }

  /** Shares one answer among all who ask within a few minutes. A failure is not kept. */
  remember<Value>(key: string, load: () => Promise<Value>, minutes = REMEMBER_MINUTES): Promise<Value> {
    const known = this.#remembered.get(key) as Promise<Value> | undefined;
    if (known) return known;
    const loading = load();
    this.#remembered.set(key, loading, { ttl: minutes * MINUTE_MS });
    loading.catch(() => this.#remembered.delete(key));
    return loading;
  }

  #nowMs(): number {
    return Date.parse(this.#services.clock.now());
  }

  async #currentToken(): Promise<AccessToken | undefined> {
    if (this.#link.settings.authMethod === 'none') return undefined;
    if (!this.#token || this.#token.renewAtMs <= this.#nowMs()) {
      this.#renewal ??= requestToken(this.#services, this.#link).finally(() => (this.#renewal = undefined));
      this.#token = await this.#renewal;
    }
    return this.#token;
  }

  async #sendOnce(
    { method, url, headers, body }: FhirRequest,
    token: AccessToken | undefined,
    signal: AbortSignal,
  ): Promise<Reply> {
    const target = new URL(url, this.base);
    if (target.origin !== this.base.origin) {
      const message = "The hospital's next page is at another address, which Bedside does not follow.";
      throw new HospitalFailure('other-origin', message, { isPassing: true });
    }
    const isResource = body !== undefined && !(body instanceof URLSearchParams);
    const reply = await exchange(target, {
      method,
      signal,
      body: isResource ? JSON.stringify(body) : body,
      headers: {
        accept: 'application/fhir+json',
        // Some servers answer a repeated search from a cache, which would hide a stopped order.
        'cache-control': 'no-cache',
        ...(isResource && { 'content-type': 'application/fhir+json' }),
        ...(token && { authorization: `Bearer ${token.value}` }),
        ...headers,
      },
    });
    this.skewMs = Date.parse(reply.headers.get('date') ?? '') - this.#nowMs() || 0;
    return reply;
  }
}
