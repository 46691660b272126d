import type { HttpRequest } from '@bedside/contract/endpoint';
import { type ProblemCode, problemSchema, SERVER_TIME_HEADER } from '@bedside/contract/problem';
import { createStore } from 'zustand/vanilla';
import type { ServerClock } from './server-clock';

const TIMEOUT_MS = 10_000;

/** No answer came from our server. The request may or may not have taken effect. */
export class Unreachable extends Error {}

/** Our server answered with an error, whose message is written to be shown. */
export class ServerProblem extends Error {
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number, body: unknown) {
    const problem = problemSchema.safeParse(body).data;
    super(problem?.message);
    this.status = status;
    this.code = problem?.code ?? 'invalid';
    this.field = problem?.field;
  }
}

export function isProblem(error: unknown, code: ProblemCode): error is ServerProblem {
  return error instanceof ServerProblem && error.code === code;
}

/** True where the same request would get the same answer again. */
export function isRefusal(error: unknown): error is ServerProblem {
  return error instanceof ServerProblem && error.status < 500 && error.status !== 429;
}

export interface Request extends HttpRequest {
  serverUrl: string;
  token?: string;
  contentType?: string;
}

/** Starts timing a request, and returns how to stop. */
export type Trace = (request: HttpRequest) => (() => void) | undefined;

/** Every request to the facility server. Its replies set the clock and decide whether we are online. */
export class Transport {
  readonly state = createStore(() => ({ isOnline: true }));
  readonly #clock: ServerClock;
  readonly #trace: Trace | undefined;

  constructor(clock: ServerClock, trace?: Trace) {
    this.#clock = clock;
    this.#trace = trace;
  }

  async send(request: Request): Promise<unknown> {
    const endTrace = this.#trace?.(request);
    const reply = await this.#exchange(request).catch(() => null);
    endTrace?.();
    this.state.setState({ isOnline: reply !== null });
    if (!reply) throw new Unreachable();
    if (reply.status >= 400) throw new ServerProblem(reply.status, reply.body);
    return reply.body;
  }

  async #exchange(request: Request): Promise<{ status: number; body: unknown } | null> {
    const { serverUrl, url, method, body, token, contentType = 'application/json' } = request;
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': contentType }),
    };
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(serverUrl + url, { method, headers, body, signal: deadline.signal });
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      // A Wi-Fi sign-in page or a proxy can answer in the server's place, even with a 200.
      if (!serverTime) return null;
      this.#clock.set(serverTime);
      return { status: response.status, body: await response.json() };
    } finally {
      clearTimeout(timer);
    }
  }
}
