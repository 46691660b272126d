import { existsSync } from 'node:fs';
import { z } from 'zod';
import { describeInvalid } from './http/errors.ts';
import { createLog } from './log.ts';
import { Problem } from './problem.ts';
import { type ServiceDeps, systemClock } from './services.ts';

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'set it to postgres://USER:PASSWORD@HOST/DATABASE',
  }),
  SERVER_SECRET: z.string('set it to 32 or more random characters').min(32),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'set it to the address at which phones reach this server',
  }),
  HOST: z.string().default('localhost'),
  PORT: z.coerce.number().int().min(1).max(65_535).default(8080),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

export interface Settings extends ServiceDeps {
  host: string;
  port: number;
}

/** From the environment and, for what that leaves unset, from `.env`. */
export function readSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  const { data: env, error } = environmentSchema.safeParse(process.env);
  if (error) throw new Problem('invalid', describeInvalid(error));
  return {
    databaseUrl: env.DATABASE_URL,
    serverSecret: env.SERVER_SECRET,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    host: env.HOST,
    port: env.PORT,
    clock: systemClock,
    log: createLog(env.LOG_LEVEL),
  };
}
