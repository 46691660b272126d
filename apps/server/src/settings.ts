import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { isSafeAddress } from '@bedside/contract/sign-in';
import { z } from 'zod';
import { readEnvironment } from './environment.ts';
import type { HttpSettings } from './http/app.ts';
import { createLog } from './log.ts';
import { Problem } from './problem.ts';
import { type ServiceDeps, systemClock } from './services.ts';

const secretAdvice = 'set it to 32 or more random characters, such as the output of `openssl rand -hex 32`';
const secret = z.string(secretAdvice).min(32, secretAdvice);
const publicUrlAdvice = 'set it to the https:// address, without a path, at which phones reach this server';

const serviceSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'set it to postgres://USER:PASSWORD@HOST/DATABASE',
  }),
  SERVER_SECRET: secret,
  PUBLIC_URL: z
    .url({ error: publicUrlAdvice, abort: true })
    .refine((url) => isSafeAddress(url) && new URL(url).pathname === '/', publicUrlAdvice),
  SENTRY_DSN: z.url({ abort: true }).refine(isSafeAddress, 'it must start with https://').optional(),
  LICENCE_PUBLIC_KEY: z
    .string()
    .regex(/^[\w-]{43}$/, "set it to the publisher's public key, which has 43 characters")
    .optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'list IP addresses or CIDR ranges, with commas between',
);

const listenerSchema = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce.number('set it to a port number').int().min(1).max(65_535).default(8080),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddress))
    .optional(),
  METRICS_TOKEN: secret.optional(),
});

/** What the server and the `facility` command both need. */
export function readSettings(): ServiceDeps {
  const env = readEnvironment(serviceSchema);
  return {
    databaseUrl: env.DATABASE_URL,
    serverSecret: env.SERVER_SECRET,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    sentryDsn: env.SENTRY_DSN,
    licencePublicKey: env.LICENCE_PUBLIC_KEY,
    clock: systemClock,
    log: createLog(env.LOG_LEVEL),
  };
}

function readTls(certFile: string | undefined, keyFile: string | undefined): HttpSettings['tls'] {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile)
    throw new Problem('invalid', 'Set both TLS_CERT_FILE and TLS_KEY_FILE, or neither.');
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new Problem(
      'invalid',
      `TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key (${String(error)}).`,
    );
  }
}

export function readListenerSettings(publicUrl: string): HttpSettings & { host: string; port: number } {
  const env = readEnvironment(listenerSchema);
  const tls = readTls(env.TLS_CERT_FILE, env.TLS_KEY_FILE);
  const isEncrypted = Boolean(tls ?? env.TRUSTED_PROXIES);
  const host = env.HOST ?? (isEncrypted ? '0.0.0.0' : 'localhost');
  if (publicUrl.startsWith('https:') !== isEncrypted) {
    throw new Problem(
      'invalid',
      'An https:// PUBLIC_URL goes with TLS_CERT_FILE and TLS_KEY_FILE, or with TRUSTED_PROXIES for a proxy that does TLS.',
    );
  }
  if (!isEncrypted && !['localhost', '127.0.0.1', '::1'].includes(host)) {
    throw new Problem(
      'invalid',
      'HOST: without TLS or TRUSTED_PROXIES the server listens only on localhost.',
    );
  }
  return { host, port: env.PORT, tls, trustedProxies: env.TRUSTED_PROXIES, metricsToken: env.METRICS_TOKEN };
}
