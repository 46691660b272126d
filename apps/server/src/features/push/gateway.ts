import { type PushKind, pushKinds } from '@bedside/contract/push';
import { z } from 'zod';

export const GATEWAY_TIMEOUT_MS = 10_000;
/** After this a push would only mislead: the alert has been answered, or has escalated. */
export const PUSH_LIFE_MINUTES = 5;

const ticketsSchema = z.object({
  data: z.array(
    z.object({
      status: z.enum(['ok', 'error']),
      details: z.object({ error: z.string().max(100).optional() }).optional(),
    }),
  ),
});

export interface Push {
  token: string;
  kind: PushKind;
}

export interface GatewayAnswer {
  /** For the administrator. Null where the gateway took every push to a phone that it still knows. */
  failure: string | null;
  shouldRetry: boolean;
  goneTokens: string[];
}

function toMessage({ token, kind }: Push): object {
  return {
    to: token,
    ...pushKinds[kind],
    body: 'Open Bedside to see it.',
    data: { kind },
    channelId: kind,
    priority: 'high',
    interruptionLevel: 'time-sensitive',
    ttl: PUSH_LIFE_MINUTES * 60,
  };
}

export function failed(failure: string): GatewayAnswer {
  return { failure, shouldRetry: true, goneTokens: [] };
}

function readTickets(reply: unknown, pushes: Push[]): GatewayAnswer {
  const tickets = ticketsSchema.safeParse(reply).data?.data;
  if (tickets?.length !== pushes.length) return failed('The address does not answer like a push gateway.');
  const errors = tickets.map(({ status, details }) =>
    status === 'ok' ? null : (details?.error ?? 'no cause given'),
  );
  const refusal = errors.find((error) => error !== null && error !== 'DeviceNotRegistered');
  return {
    failure: refusal ? `The gateway refused a push (${refusal}).` : null,
    shouldRetry: false,
    goneTokens: pushes
      .filter((_, index) => errors[index] === 'DeviceNotRegistered')
      .map(({ token }) => token),
  };
}

/** Speaks Expo's push API, which takes up to 100 messages and answers with a ticket for each. */
export async function sendToGateway(
  { address, credential }: { address: string; credential: string | null },
  pushes: Push[],
  stopping: AbortSignal,
): Promise<GatewayAnswer> {
  const response = await fetch(address, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(credential && { authorization: `Bearer ${credential}` }),
    },
    body: JSON.stringify(pushes.map(toMessage)),
    redirect: 'manual',
    signal: AbortSignal.any([stopping, AbortSignal.timeout(GATEWAY_TIMEOUT_MS)]),
  }).catch(() => null);
  if (!response) return failed('The gateway did not answer.');
  const reply: unknown = await response.json().catch(() => null);
  if ([401, 403].includes(response.status)) return failed('The gateway refused the access token.');
  return response.ok
    ? readTickets(reply, pushes)
    : failed(`The gateway answered with error ${response.status}.`);
}
