import { text } from '@bedside/clinical/fields';
import { instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';

export const PUSH: Hint = 'push';

/** All that a push can ever say. Each kind is also a notification channel on Android. */
export const pushKinds = {
  'critical-alert': { title: 'Critical alert', sound: 'alert_critical.wav' },
  'high-alert': { title: 'High-priority alert', sound: 'alert_high.wav' },
  alert: { title: 'Alert', sound: 'alert_medium.wav' },
  'urgent-message': { title: 'Urgent message', sound: 'alert_medium.wav' },
} as const;
export type PushKind = keyof typeof pushKinds;

export const getPushStatus = endpoint({
  method: 'GET',
  path: '/api/push',
  summary: 'Whether the facility sends pushes.',
  input: nothing,
  output: z.object({ isOn: z.boolean() }),
});

export const registerDevice = endpoint({
  method: 'POST',
  path: '/api/push/device',
  summary: "Send the user's pushes to this phone, until this sign-in ends or another takes the phone.",
  input: z.object({ token: text(500) }),
  output: nothing,
});

export const gatewayAddressSchema = text(500)
  .pipe(z.url('Type a whole address, starting with https://'))
  .refine(
    (address) => /^(https:\/\/[^/@]+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?)(\/|$)/i.test(address),
    'The address must start with https:// and hold no user name or password',
  );

export const gatewayCredentialSchema = text(2000).regex(
  /^[!-~]+$/,
  'An access token has no spaces or accented letters',
);

const gatewaySchema = z.object({
  /** Null while pushes are off. */
  address: z.string().nullable(),
  hasCredential: z.boolean(),
  /** Phones that are signed in and can take a push. */
  deviceCount: z.int(),
  lastSentAt: instantSchema.nullable(),
  /** Why the last push failed. Null if the gateway took it. */
  lastFailure: z.string().nullable(),
  version: z.int(),
});
export type PushGateway = z.infer<typeof gatewaySchema>;

export const getPushGateway = endpoint({
  method: 'GET',
  path: '/api/push/gateway',
  summary: "The facility's push gateway, without its credential, and how it last answered.",
  input: nothing,
  output: gatewaySchema,
});

export const setPushGateway = endpoint({
  method: 'POST',
  path: '/api/push/gateway',
  summary: 'Replace the push gateway and its credential. A null address turns pushes off.',
  input: z.object({
    address: gatewayAddressSchema.nullable(),
    credential: gatewayCredentialSchema.nullable(),
    version: z.int32(),
  }),
  output: gatewaySchema,
});
