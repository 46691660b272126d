import getStream, { MaxBufferError } from 'get-stream';
import { z } from 'zod';
import { HospitalFailure } from './failure.ts';

const TIMEOUT_MS = 15_000;
const MAX_REPLY_MB = 10;
const MAX_WAIT_MS = 300_000;
const USUAL_WAIT_MS = 2000;

export interface Reply {
  status: number;
  headers: Headers;
  /** Undefined where it is empty or is not JSON. */
  body: unknown;
}

/** PostgreSQL refuses these characters, and one in a note must not stop a patient's orders. */
function storable(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : (value ?? undefined);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text, storable);
  } catch {
    return undefined;
  }
}

/** One request, bounded in time and size. It follows no redirect, which could lead credentials elsewhere. */
export async function exchange(
  url: URL | string,
  init: RequestInit & { signal: AbortSignal },
): Promise<Reply> {
  const signal = AbortSignal.any([init.signal, AbortSignal.timeout(TIMEOUT_MS)]);
  try {
    const { status, headers, body } = await fetch(url, { ...init, signal, redirect: 'manual' });
    const text = body ? await getStream(body, { maxBuffer: MAX_REPLY_MB * 1_000_000 }) : '';
    return { status, headers, body: parseJson(text) };
  } catch (error) {
    const traits = { isPassing: true, mayHaveArrived: true };
    if (error instanceof MaxBufferError) {
      throw new HospitalFailure('too-large', `The hospital's reply was over ${MAX_REPLY_MB} MB.`, traits);
    }
    if (signal.aborted) throw new HospitalFailure('timeout', 'The hospital did not answer in time.', traits);
    const code = z.object({ cause: z.object({ code: z.string() }) }).safeParse(error).data?.cause.code ?? '';
    if (/CERT|SIGNATURE/.test(code)) {
      throw new HospitalFailure('certificate', "The hospital's certificate is not trusted.", {
        isPassing: true,
      });
    }
    const mayHaveArrived = !['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'].includes(code);
    throw new HospitalFailure('unreachable', 'The hospital could not be reached.', {
      ...traits,
      mayHaveArrived,
    });
  }
}

/** From Retry-After, in seconds or as a date, or else from the reset time of a RateLimit header. */
function requestedWaitMs(headers: Headers): number | undefined {
  const asked = headers.get('retry-after') ?? /\b(?:t|reset)=(\d+)/.exec(headers.get('ratelimit') ?? '')?.[1];
  const waitMs = /^\d+$/.test(asked ?? '') ? Number(asked) * 1000 : Date.parse(asked ?? '') - Date.now();
  return waitMs > 0 ? Math.min(waitMs, MAX_WAIT_MS) : undefined;
}

const outcomeSchema = z.object({ issue: z.array(z.object({ expression: z.array(z.string()).default([]) })) });

/** Only the path of the field that it names, since an OperationOutcome's words can quote a patient's data. */
function faultyField(body: unknown): string {
  const paths = outcomeSchema.safeParse(body).data?.issue.flatMap(({ expression }) => expression) ?? [];
  const path = paths.find((each) => /^[A-Z]\w+(\.[a-z]\w*(\[\w+\])?){1,6}$/.test(each));
  return path ? `, at ${path}` : '';
}

/** `what` completes "The hospital refused …". */
export function refusal({ status, headers, body }: Reply, what: string): HospitalFailure {
  const passing = { status, isPassing: true, waitMs: requestedWaitMs(headers) };
  if (status === 429) {
    const waitMs = passing.waitMs ?? USUAL_WAIT_MS;
    return new HospitalFailure('busy', 'The hospital asked Bedside to slow down.', { ...passing, waitMs });
  }
  if (status >= 500 || status === 408) {
    const traits = { ...passing, mayHaveArrived: status !== 503 };
    return new HospitalFailure('hospital-error', `The hospital's system failed (error ${status}).`, traits);
  }
  if (status === 401) {
    return new HospitalFailure('credentials', "The hospital did not accept Bedside's credentials.", passing);
  }
  if (status === 409 || status === 412) {
    return new HospitalFailure('conflict', 'The hospital was changing the same record.', passing);
  }
  if (status < 400) {
    return new HospitalFailure(
      'moved',
      "The hospital's address leads elsewhere. Enter its new one.",
      passing,
    );
  }
  return new HospitalFailure(
    'refused',
    `The hospital refused ${what} (error ${status}${faultyField(body)}).`,
    {
      status,
    },
  );
}
