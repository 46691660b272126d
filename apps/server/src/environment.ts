import { existsSync } from 'node:fs';
import type { z } from 'zod';
import { describeInvalid, Problem } from './problem.ts';

/** From the environment and, for what that leaves unset, from `.env`. An empty value is unset. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  if (existsSync('.env')) process.loadEnvFile();
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
  );
  if (!result.success) throw new Problem('invalid', describeInvalid(result.error));
  return result.data;
}
